import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SCORES } from '@/domain/ratingDraft';
import type { ActivityPage } from '@/journal/activities/page';
import { routes } from '@/toolkit/routes';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Stars } from '@/ui/Stars';
import { answerName, scoreName } from '@/wording/activities';
import { useMarkEnded } from '../useMarkEnded';

export function RatingSummary({ activity: { id, people, rating }, notEnded }: ActivityPage): ReactNode {
  const markEnded = useMarkEnded();
  return (
    <Group>
      {SCORES.map((score) => {
        const stars = rating?.[score];
        return (
          stars && <Row key={score} title={scoreName(score)} trailing={<Stars value={stars} size={20} />} />
        );
      })}
      {rating?.seeAgain && <Row title={t`Would see again`} value={answerName(rating.seeAgain)} />}
      {rating?.seeAgain === 'no' &&
        notEnded.map((person) => (
          <Row
            key={person.id}
            title={t`Mark ended`}
            value={people.length > 1 ? person.name : undefined}
            color="accent"
            trailing={null}
            onPress={() => markEnded([person])}
          />
        ))}
      {rating?.note ? <Row title={rating.note} /> : null}
      <Row
        title={rating ? t`Change rating` : t({ message: 'Rate', context: 'give stars' })}
        color="accent"
        onPress={() => router.navigate(routes.rate(id))}
      />
    </Group>
  );
}
