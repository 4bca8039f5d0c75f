import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide/dist/esm/icons/pencil.mjs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { readWhoToTell } from '@/journal/health/history';
import type { WhoToTell } from '@/journal/health/history';
import { formatDay } from '@/ui/dates';
import { Box } from '@/ui/elements';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Progress } from '@/ui/states';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { Gone } from '@/toolkit/Loaded';
import { LoadedPage, Page } from '@/toolkit/Page';
import { routes } from '@/toolkit/routes';
import { usePreferences } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { ListGroup } from '../ListGroup';
import { LookBackPicker } from '../LookBackPicker';
import { describeTimes, partnerName, unnamedName } from '../PartnerRow';
import { useMessage } from './message';
import { progressOf } from './progress';
import { ToTellRow } from './ToTellRow';
import type { ToTell } from './ToTellRow';

const everyoneIn = ({ partners, unnamed }: WhoToTell['history']): ToTell[] => [
  ...partners.map(({ id, contact, times }) => ({
    id,
    contact,
    name: partnerName(contact),
    when: describeTimes(times),
    activityIds: times.ids,
  })),
  ...unnamed.map(({ id, day, someoneElse }) => ({
    id,
    contact: null,
    name: unnamedName(someoneElse),
    when: formatDay(day),
    activityIds: [id],
  })),
];

function WhoToTellPage(found: WhoToTell): ReactNode {
  const { test, period, history } = found;
  const message = useMessage();
  const everyone = everyoneIn(history);
  const toldIds = new Set(test.told);
  const { line, share } = progressOf(found);
  const day = formatDay(test.day);

  return (
    <Page title={t`Who to tell`}>
      <Group padded>
        <Box style={styles.progress}>
          <Text variant="title" role="status">
            {line}
          </Text>
          {everyone.length > 0 && <Progress label={line} share={share} />}
          <Text variant="detail" color="muted">
            {t`Your partners in the time before your test on ${day}, and since.`}
          </Text>
        </Box>
        <LookBackPicker period={period} preference="tellLookBack" />
      </Group>
      <ListGroup title={t({ message: 'Partners', context: 'sexual partners' })} items={everyone}>
        {(person) => (
          <ToTellRow person={person} testId={test.id} isTold={toldIds.has(person.id)} message={message} />
        )}
      </ListGroup>
      {everyone.some(({ contact }) => contact) && (
        <Group
          title={t`Your message`}
          footer={t`Text and E-mail open with it. Nothing is sent until you send it there.`}
        >
          <Text variant="detail" selectable style={styles.message}>
            {message}
          </Text>
          <Row
            icon={Pencil}
            color="accent"
            title={t`Edit the message`}
            trailing={null}
            onPress={() => router.navigate(routes.messageEditor)}
          />
        </Group>
      )}
    </Page>
  );
}

export function WhoToTellScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJournalQuery(readWhoToTell, [id, usePreferences().tellLookBack], { keepPrevious: true });
  return (
    <LoadedPage query={query}>{(found) => (found ? <WhoToTellPage {...found} /> : <Gone />)}</LoadedPage>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  message: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
