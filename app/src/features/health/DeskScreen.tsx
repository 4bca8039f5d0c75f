import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isMethod } from '@/domain/health';
import { readHealth } from '@/journal/health/history';
import type { Health } from '@/journal/health/history';
import { formatDay } from '@/ui/dates';
import { Group } from '@/ui/Group';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { LoadedPage, Page } from '@/toolkit/Page';
import { usePreferences } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { describeResults } from '@/wording/health';
import { coverFigures, headlineFigures, lastFigures, methodFigures } from './figures';
import type { Figure } from './figures';

function Large({ figures }: { figures: Omit<Figure, 'ids'>[] }): ReactNode {
  return (
    <Group>
      {figures.map(({ label, value, detail }) => (
        <View key={label} accessible style={styles.figure}>
          <View style={styles.line}>
            <Text variant="headline" style={styles.label}>
              {label}
            </Text>
            <Text variant="display" style={styles.value}>
              {value}
            </Text>
          </View>
          {detail ? <Text color="muted">{detail}</Text> : null}
        </View>
      ))}
    </Group>
  );
}

function DeskPage({ tests, period, history }: Health): ReactNode {
  const day = formatDay(period.from);
  // The owner's own words for a method may hold a name.
  const methods = methodFigures(history.otherMethods.filter(({ method }) => isMethod(method)));
  // Two, since the latest may be the one that is being taken now.
  const latest = tests.slice(0, 2).map((test, at) => ({
    label: at === 0 ? t`Last test` : t`The test before`,
    value: formatDay(test.day),
    detail: describeResults(test),
  }));
  return (
    <Page title={t`Since ${day}`}>
      <Large figures={headlineFigures(history)} />
      {history.all.lastDay && (
        <>
          <Large figures={lastFigures(history, period.anchor)} />
          <Large figures={[...coverFigures(history), ...methods]} />
        </>
      )}
      {latest.length > 0 && <Large figures={latest} />}
    </Page>
  );
}

/** The figures alone, for handing across a desk: nothing here has a name, or leads to one. */
export function DeskScreen(): ReactNode {
  const query = useJournalQuery(readHealth, [usePreferences().clinicLookBack]);
  return <LoadedPage query={query}>{(health) => <DeskPage {...health} />}</LoadedPage>;
}

const styles = StyleSheet.create({
  figure: { paddingHorizontal: space.lg, paddingVertical: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  label: { flexGrow: 1, flexBasis: 120, minWidth: '30%' },
  value: { maxWidth: '100%' },
});
