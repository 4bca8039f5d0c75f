import { t } from '@lingui/core/macro';
import ShieldCheck from 'lucide/dist/esm/icons/shield-check.mjs';
import type { ReactNode } from 'react';
import { checkInAfter } from '@/domain/activity';
import type { Activity } from '@/domain/records';
import { whenOf } from '@/parts/activity/wording';
import { shareText } from '@/platform/sharing/shareText';
import { useHandOff } from '@/toolkit/useHandOff';
import { formatTime } from '@/ui/dates';
import { Row } from '@/ui/Row';
import { useToast } from '@/ui/toast';
import { whoOf } from '@/wording/activities';
import { explain } from '@/wording/problems';

/** Who, where, when, and when to expect word. Never the kind, notes, tags or ratings. */
function messageOf(activity: Activity, now: number): string {
  const { place } = activity;
  const who = whoOf({ people: activity.people });
  const when = whenOf(activity, now);
  const checkIn = checkInAfter(activity);
  const time = checkIn.day === activity.day ? formatTime(checkIn.time) : whenOf(checkIn, now);
  return [
    t`Just so you know where I’ll be.`,
    activity.people.length > 0 && t`Who: ${who}`,
    place && t`Where: ${place}`,
    t`When: ${when}`,
    t`I’ll check in by ${time}. If you don’t hear from me, please call.`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function TellAFriend({ activity }: { activity: Activity }): ReactNode {
  const toast = useToast();
  const handOff = useHandOff();

  async function tell(): Promise<void> {
    try {
      const outcome = await shareText(messageOf(activity, Date.now()));
      if (outcome === 'copied') toast({ message: t`Copied. Paste it into a message to your friend.` });
    } catch (error) {
      const cause = explain(error);
      toast({ message: t`Nothing was shared. ${cause}` });
    }
  }

  return (
    <Row
      icon={ShieldCheck}
      title={t`Tell a friend`}
      detail={t`Who, where, when and a time to check in`}
      trailing={null}
      onPress={() => handOff(tell)}
    />
  );
}
