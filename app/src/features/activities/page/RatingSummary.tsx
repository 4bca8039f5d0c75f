import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Activity } from '@/domain/records';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Stars } from '@/ui/Stars';
import { routes } from '@/toolkit/routes';
import { SCORE_NAMES, scoresFor } from '../rate/StarsFields';
import { ANSWER_NAMES } from '@/parts/activity/wording';

export function RatingSummary({ activity: { id, kind, rating } }: { activity: Activity }): ReactNode {
  return (
    <Group>
      {scoresFor(kind).map((score) => {
        const stars = rating?.[score];
        return (
          stars && <Row key={score} title={SCORE_NAMES[score]} trailing={<Stars value={stars} size={20} />} />
        );
      })}
      {rating?.seeAgain && <Row title="Would see again" value={ANSWER_NAMES[rating.seeAgain]} />}
      {rating?.note ? <Row title={rating.note} /> : null}
      <Row
        title={rating ? 'Change rating' : 'Rate'}
        color="accent"
        onPress={() => router.navigate(routes.rate(id))}
      />
    </Group>
  );
}
