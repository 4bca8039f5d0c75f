import type { ReactNode } from 'react';

import type { Preview } from '@/transfer/import/preview';
import { isSettled } from '@/transfer/import/reading';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { ShortGroup } from './ShortGroup';
import { say } from '@/wording/problems';

function headlineOf(preview: Preview, inWords: string): string {
  if (!isSettled(preview))
    return preview.questions.filter(({ answer }) => !answer).length > 1
      ? 'A few questions first'
      : 'One question first';
  if (inWords) return inWords;
  if (preview.activities.length + preview.cards.length === 0) return 'Nothing new to add';
  return preview.format === 'calendar' ? 'Tick your dates' : 'Nothing is ticked';
}

export function Summary({
  name,
  preview,
  inWords,
}: {
  name: string;
  preview: Preview;
  inWords: string;
}): ReactNode {
  const { known, skipped, activities, cards } = preview;
  const remarked = [...activities, ...cards].filter(({ remarks }) => remarks.length > 0).length;
  const facts = [
    known > 0 && `${known.toLocaleString('en')} already in your journal`,
    skipped.length > 0 && `${skipped.length.toLocaleString('en')} skipped`,
    remarked > 0 && `${remarked.toLocaleString('en')} adjusted to fit, as noted below`,
  ];
  return (
    <Group padded>
      <Text variant="detail" color="muted" aria-live="polite">
        {`${name}\n`}
        <Text variant="title">{headlineOf(preview, inWords)}</Text>
        {facts.filter(Boolean).map((fact) => `\n${fact}`)}
      </Text>
    </Group>
  );
}

export function SkippedRows({ skipped }: Pick<Preview, 'skipped'>): ReactNode {
  return (
    <ShortGroup
      title="Skipped"
      footer="To add these, correct the file and choose it again. Nothing is added twice."
      what="skipped"
      first={8}
      items={skipped}
    >
      {({ line, reason }, index) => <Row key={index} title={`Line ${line}`} detail={say(reason)} />}
    </ShortGroup>
  );
}
