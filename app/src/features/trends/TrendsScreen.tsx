import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Stethoscope from 'lucide/dist/esm/icons/stethoscope.mjs';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { readTrends } from '@/journal/trends/charts';
import type { ScopedTrends } from '@/journal/trends/charts';
import { readMatches } from '@/journal/trends/ranking';
import type { Ranking } from '@/journal/trends/ranking';
import { isNarrowed, readEnds } from '@/journal/trends/scope';
import { Loaded } from '@/toolkit/Loaded';
import { routes } from '@/toolkit/routes';
import { TabPage } from '@/toolkit/TabPage';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Later } from '@/ui/Later';
import { Answers } from './Answers';
import { Charts } from './chart/Charts';
import { Compatibility } from './Compatibility';
import { Controls } from './Controls';
import { FurtherPages } from './FurtherPages';
import { NotEnoughData } from './NotEnoughData';
import { useScopedRead } from './useScopedRead';

function NothingYet({ filtered }: { filtered: boolean }): ReactNode {
  const solo = useJournalQuery(readEnds, [{ solo: true }]).data?.lastDays.sex;
  if (filtered) return <NotEnoughData message={t`Nothing that has happened matches these filters.`} />;
  if (solo) return <NotEnoughData message={t`To see your solo entries, choose Just me under Person.`} />;
  return (
    <NotEnoughData
      message={t`Log and rate a few dates. This page will show whether they are improving, how often you have sex, and who is a good match.`}
    >
      <Button look="plain" label={t`Log a date`} onPress={() => router.navigate(routes.activityEditor())} />
    </NotEnoughData>
  );
}

// While the next timeframe is read the last stays up, and need not be drawn again.
const Results = memo(function Results({ trends, matches }: { trends: ScopedTrends; matches: Ranking }) {
  if (!trends.lastDays.dates && !trends.lastDays.sex)
    return <NothingYet filtered={isNarrowed(trends.scope)} />;
  return (
    <>
      <Answers trends={trends} matches={matches} />
      <Charts trends={trends} />
      <Later>
        <FurtherPages trends={trends} severalPeople={matches.people > 1} />
        <Compatibility ranking={matches.ranking} />
      </Later>
    </>
  );
});

function ReadResults(): ReactNode {
  const trendsQuery = useScopedRead(readTrends);
  const matchesQuery = useJournalQuery(readMatches, []);
  return (
    <Loaded query={trendsQuery}>
      {(trends) => (
        <Loaded query={matchesQuery}>{(matches) => <Results trends={trends} matches={matches} />}</Loaded>
      )}
    </Loaded>
  );
}

export function TrendsScreen(): ReactNode {
  return (
    <TabPage title={t`Trends`}>
      <Controls>
        <Chip label={t`Health`} icon={Stethoscope} onPress={() => router.navigate(routes.health)} />
      </Controls>
      <ReadResults />
    </TabPage>
  );
}
