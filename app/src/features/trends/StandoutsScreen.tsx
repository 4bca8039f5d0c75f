import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { countOf } from '@/domain/text';
import { figure } from '@/domain/trends/figures';
import { FEWEST_DATES } from '@/domain/trends/standouts';
import type { Standout } from '@/domain/trends/standouts';
import { readStandouts } from '@/journal/trends/ratings';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/Text';
import { showActivities } from '@/parts/activity/selection';
import { Loaded } from '@/toolkit/Loaded';
import { Page } from '@/toolkit/Page';
import { useJournal } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { PLOTS } from './plot';

function StandoutGroup({ title, standouts }: { title: string; standouts: Standout[] }): ReactNode {
  const journal = useJournal();
  if (standouts.length === 0) return null;
  return (
    <Group title={title}>
      {standouts.map(({ name, tagId, spellings, mean, count }) => (
        <Row
          key={tagId ?? name}
          icon={tagId ? TagIcon : MapPin}
          title={name}
          value={figure(mean, 1)}
          detail={`${tagId ? 'Tag' : 'Place'} · ${countOf(count, 'rated date')}`}
          onPress={() =>
            showActivities(journal, {
              title: name,
              filter: { kinds: PLOTS.dates.kinds, tagId, places: spellings },
            })
          }
        />
      ))}
    </Group>
  );
}

export function StandoutsScreen(): ReactNode {
  const query = useJournalQuery(readStandouts, []);
  return (
    <Page title="Your best dates">
      <Loaded query={query}>
        {(found) =>
          found && found.better.length + found.worse.length > 0 ? (
            <>
              <Text color="muted">
                {`Your ${countOf(found.count, 'rated date')} average ${figure(found.mean, 1)}. These tags and places stand out, though they need not be the cause.`}
              </Text>
              <StandoutGroup title="Better than usual" standouts={found.better} />
              <StandoutGroup title="Worse than usual" standouts={found.worse} />
            </>
          ) : (
            <EmptyState
              icon={Star}
              title="Nothing stands out yet"
              message={`Give your dates tags and places. One shows here once ${FEWEST_DATES} or more of its dates are rated clearly above or below your average.`}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
