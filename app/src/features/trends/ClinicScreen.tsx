import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { namesOf } from '@/domain/activity';
import type { Day } from '@/domain/records';
import { countOf } from '@/domain/text';
import { dayOf } from '@/domain/time';
import { checkTestDay, protectedPercent, timesOf } from '@/domain/trends/protection';
import { setPreference } from '@/journal/preferences';
import { readSexHistory } from '@/journal/trends/partners';
import type { Encounters, Partner, SexHistory } from '@/journal/trends/partners';
import { Button } from '@/ui/Button';
import { formatDay } from '@/ui/dates';
import { Field } from '@/ui/Field';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Progress } from '@/ui/states';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { WhenInput } from '@/ui/WhenInput';
import { useFirstFew } from '@/ui/useFirstFew';
import { joined } from '@/parts/activity/wording';
import { ContactButtons } from '@/parts/person/ContactButtons';
import { Loaded } from '@/toolkit/Loaded';
import { Page } from '@/toolkit/Page';
import { routes } from '@/toolkit/routes';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal, usePreferences } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { useNow } from '@/toolkit/useNow';
import type { Reader } from '@/journal/store/access';
import { say } from '@/wording/problems';

function LastTest(): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const today = dayOf(useNow());
  const { lastTestDay } = usePreferences();
  // A browser reports each keystroke of a year, so what is typed is kept apart until it is a day.
  const [typed, setTyped] = useState(lastTestDay ?? '');
  const problemOf = (day: string): string | undefined => (day ? say(checkTestDay(day, today)) : undefined);

  async function change(day: string): Promise<void> {
    setTyped(day);
    if (problemOf(day)) return;
    if (!(await attempt(() => setPreference(journal, 'lastTestDay', day || null, Date.now()))))
      setTyped(lastTestDay ?? '');
  }

  return (
    <Group
      padded
      footer="A test can miss a recent infection, so a clinic may also ask about the weeks before it."
    >
      <Field label="Last test" problem={problemOf(typed)}>
        <WhenInput
          mode="date"
          label="Last test"
          value={typed}
          onChange={change}
          wrong={Boolean(problemOf(typed))}
        />
      </Field>
      <View style={styles.buttons}>
        <Button look="secondary" label="Tested today" onPress={() => change(today)} style={styles.button} />
        {typed ? (
          <Button look="neutral" label="Clear" onPress={() => change('')} style={styles.button} />
        ) : null}
      </View>
    </Group>
  );
}

function describe(encounters: Encounters): string {
  const { lastDay, no, unknown } = encounters;
  const times = [
    countOf(timesOf(encounters), 'time'),
    no > 0 && `${no} without protection`,
    unknown > 0 && `${unknown} ${no > 0 ? 'unknown' : 'with protection unknown'}`,
  ];
  return `Last on ${formatDay(lastDay!)}\n${times.filter(Boolean).join(', ')}`;
}

function protectionCounts({ yes, no, unknown }: Encounters): string {
  if (yes + no === 0) return 'Edit an activity to say whether protection was used.';
  const known = `${countOf(yes, 'time')} with and ${no} without.`;
  return unknown > 0 ? `${known} The share leaves out ${unknown} where it is unknown.` : known;
}

function PartnerRow({ partner }: { partner: Partner }): ReactNode {
  const { id, name, nickname, phone, email } = partner;
  return (
    <View>
      <Row
        title={nickname ? `${name} (${nickname})` : name}
        detail={describe(partner)}
        onPress={() => router.navigate(routes.contact(id))}
      />
      <View style={styles.reach}>
        <Text variant="detail" color="muted" selectable>
          {joined(phone, email) || 'No phone or e-mail saved'}
        </Text>
        <ContactButtons contact={partner} />
      </View>
    </View>
  );
}

function History({ since, all, partners, unnamed }: SexHistory & { since: Day | null }): ReactNode {
  const [shown, more] = useFirstFew(partners);
  const period = since ? `since ${formatDay(since)}` : 'in the whole journal';
  const percent = protectedPercent(all);
  if (timesOf(all) === 0) {
    return (
      <Text color="muted" centered>
        {`No sex is recorded ${period}.`}
      </Text>
    );
  }
  return (
    <>
      <Group padded title={`Protection ${period}`}>
        <View style={styles.share}>
          <Text variant="title">{percent === null ? 'Not recorded' : `${percent}% with protection`}</Text>
          {percent !== null && <Progress label="With protection" share={percent / 100} />}
          <Text variant="detail" color="muted">
            {protectionCounts(all)}
          </Text>
        </View>
      </Group>
      <Group title={`${countOf(partners.length, 'partner')} ${period}`}>
        {shown.map((partner) => (
          <PartnerRow key={partner.id} partner={partner} />
        ))}
        {more}
        {timesOf(unnamed) > 0 && <Row title={namesOf([])} detail={describe(unnamed)} />}
      </Group>
    </>
  );
}

const readSince = async (
  reader: Reader,
  since: string | null,
  now: number,
): Promise<SexHistory & { since: string | null }> => ({
  since,
  ...(await readSexHistory(reader, since ?? undefined, now)),
});

export function ClinicScreen(): ReactNode {
  const since = usePreferences().lastTestDay;
  const query = useJournalQuery(readSince, [since], { keepPrevious: true });
  return (
    <Page title="For a clinic visit">
      <LastTest />
      <Loaded query={query}>{(history) => <History {...history} />}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
  share: { gap: space.sm },
  reach: { gap: space.sm, marginTop: -space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});
