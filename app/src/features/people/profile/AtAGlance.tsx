import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import CalendarDays from 'lucide/dist/esm/icons/calendar-days.mjs';
import Clock from 'lucide/dist/esm/icons/clock.mjs';
import Handshake from 'lucide/dist/esm/icons/handshake.mjs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Day, SeeAgain } from '@/domain/records';
import { dayOf, shiftMonths } from '@/domain/time';
import type { Overview } from '@/journal/contacts/story';
import { joined, whenOf } from '@/parts/activity/wording';
import { Fact, Facts } from '@/parts/person/Fact';
import { Flags } from '@/parts/person/flags';
import { routes } from '@/toolkit/routes';
import { useNow } from '@/toolkit/useNow';
import { formatDay } from '@/ui/dates';
import { Group } from '@/ui/Group';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { daysAgo } from '@/wording/ago';
import { formatNumber } from '@/wording/numbers';

const ANSWERS: Record<SeeAgain, () => string> = {
  yes: () => t`You would see them again`,
  no: () => t`You would not see them again`,
  unsure: () => t`You are unsure about seeing them again`,
};

function Aside({ children }: { children: string }): ReactNode {
  return (
    <Text variant="detail" color="muted">
      {children}
    </Text>
  );
}

// Over less than this, the timeline shows the beginning without much scrolling.
const LONG_MONTHS = 3;

function countSince(count: number, first: Day): string {
  const month = formatDay(first, 'monthAndYear');
  return plural(count, { one: `# activity since ${month}`, other: `# activities since ${month}` });
}

function SoFar({ profile, today }: { profile: Overview; today: Day }): ReactNode {
  const { firstSeen, lastSeen, activityCount, averageRating, lastAnswer } = profile;
  if (!lastSeen) return <Text>{t`Not seen yet`}</Text>;
  const ago = daysAgo(lastSeen, today);
  const rating = averageRating && formatNumber(averageRating, 1);
  const average = rating ? t`Average rating ${rating}` : null;
  return (
    <>
      <Text>{t`Last seen ${ago}`}</Text>
      {firstSeen && firstSeen <= shiftMonths(lastSeen, -LONG_MONTHS) ? (
        <>
          <Aside>{countSince(activityCount, firstSeen)}</Aside>
          {average && <Aside>{average}</Aside>}
        </>
      ) : (
        <Aside>{joined(plural(activityCount, { one: '# activity', other: '# activities' }), average)}</Aside>
      )}
      {lastAnswer && <Aside>{ANSWERS[lastAnswer]()}</Aside>}
    </>
  );
}

function NextPlan({ plan, now }: { plan: NonNullable<Overview['nextPlan']>; now: number }): ReactNode {
  const when = daysAgo(plan.day, dayOf(now));
  return (
    <Touchable onPress={() => router.navigate(routes.activity(plan.id))} style={styles.plan}>
      <Fact mark={<Icon shape={CalendarDays} size={20} color="accent" />}>
        <Text color="accent" strong>
          {t({ message: `Next: ${when}`, comment: 'The next plan with a person, such as “in 3 days”' })}
        </Text>
        <Text variant="detail" color="muted" numberOfLines={2}>
          {joined(whenOf(plan, now), plan.place)}
        </Text>
      </Fact>
    </Touchable>
  );
}

/** What stands straight under the name: last seen, the next plan, how you met, and the flags. */
export function AtAGlance({ profile }: { profile: Overview }): ReactNode {
  const now = useNow();
  const { nextPlan, howMet, flags } = profile;
  return (
    <Group>
      <Facts>
        <Fact mark={<Icon shape={Clock} size={20} color="muted" />}>
          <SoFar profile={profile} today={dayOf(now)} />
        </Fact>
        {nextPlan && <NextPlan plan={nextPlan} now={now} />}
        {howMet ? (
          <Fact mark={<Icon shape={Handshake} size={20} color="muted" />}>
            <Text>{t`How you met: ${howMet}`}</Text>
          </Fact>
        ) : null}
        <Flags notes={flags} />
      </Facts>
    </Group>
  );
}

const styles = StyleSheet.create({ plan: { minHeight: TARGET } });
