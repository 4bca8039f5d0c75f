import { plural, t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { Preview } from '@/transfer/import/preview';
import { say } from '@/wording/problems';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { ShortGroup } from './ShortGroup';

interface Props {
  name: string;
  preview: Preview;
  /** What is ticked, in words. */
  tally: string;
  hasItems: boolean;
}

function headlineOf({ preview, tally, hasItems }: Props): string {
  const open = preview.questions.filter(({ answer }) => answer === undefined).length;
  if (open > 0) return open > 1 ? t`A few questions first` : t`One question first`;
  if (tally) return tally;
  if (!hasItems) return t`Nothing new to add`;
  return preview.format === 'calendar'
    ? t({ message: 'Tick your dates', comment: 'Among calendar events' })
    : t`Nothing is ticked`;
}

export function Summary(props: Props): ReactNode {
  const { known, passedOver, skipped, activities, cards } = props.preview;
  const skips = skipped.length;
  const adjusted = [...activities, ...cards].filter(({ remarks }) => remarks.length > 0).length;
  const facts = [
    known > 0 && plural(known, { one: '# already in your journal', other: '# already in your journal' }),
    passedOver > 0 && plural(passedOver, { one: '# row is no activity', other: '# rows are no activities' }),
    skips > 0 && plural(skips, { one: '# skipped', other: '# skipped' }),
    adjusted > 0 &&
      plural(adjusted, {
        one: '# adjusted to fit, as noted below',
        other: '# adjusted to fit, as noted below',
      }),
  ];
  return (
    <Group padded>
      <Text variant="detail" color="muted" aria-live="polite">
        {`${props.name}\n`}
        <Text variant="title">{headlineOf(props)}</Text>
        {facts.filter(Boolean).map((fact) => `\n${fact}`)}
      </Text>
    </Group>
  );
}

export function SkippedRows({ skipped }: Pick<Preview, 'skipped'>): ReactNode {
  return (
    <ShortGroup
      title={t`Skipped`}
      footer={t`To add these, correct the file and choose it again. Nothing is added twice.`}
      more={t`Show more skipped`}
      first={8}
      items={skipped}
    >
      {({ line, reason }, index) => <Row key={index} title={t`Line ${line}`} detail={say(reason)} />}
    </ShortGroup>
  );
}
