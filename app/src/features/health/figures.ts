import { plural, t } from '@lingui/core/macro';
import { COVERS } from '@/domain/clinic/cover';
import type { BarrierUse } from '@/domain/clinic/cover';
import type { Headcount, SexHistory, Times } from '@/domain/clinic/history';
import type { Day } from '@/domain/records';
import { formatDay } from '@/ui/dates';
import { daysAgo } from '@/wording/ago';
import { methodName } from '@/wording/health';
import { formatNumber } from '@/wording/numbers';
import { asParagraph } from '@/wording/lists';

// The figures for a clinic, in words. The page and the large view show the same ones.

export interface Figure {
  label: string;
  value: string;
  detail?: string;
  /** The activities behind it. */
  ids: string[];
}

const timesCount = ({ ids: { length: count } }: Times): string =>
  plural(count, { one: '# time', other: '# times' });

const rangeOf = ({ least, most }: Headcount): string =>
  least === most ? formatNumber(least) : `${formatNumber(least)}–${formatNumber(most)}`;

/** Who the partners are, where not all have a name. */
function whoIsCounted({ partners, unnamed, everyone }: SexHistory): string | undefined {
  const named = partners.filter(({ contact }) => contact).length;
  const deleted = partners.length - named;
  const nameless = unnamed.length;
  if (deleted + nameless === 0) return undefined;
  const sentences = [
    named > 0 && plural(named, { one: 'One partner is named.', other: '# partners are named.' }),
    deleted > 0 &&
      plural(deleted, {
        one: 'One was deleted, and still counts.',
        other: '# were deleted, and still count.',
      }),
    nameless > 0 &&
      (everyone.least === everyone.most
        ? t`One entry has a partner with no name.`
        : plural(nameless, {
            one: 'One entry names nobody, so there may be one more.',
            other: '# entries have a partner with no name, and each may be a different person.',
          })),
  ];
  return asParagraph(sentences.filter((sentence) => sentence !== false));
}

export const headlineFigures = (history: SexHistory): [Figure, Figure, Figure] => [
  {
    label: t({ message: 'Partners', context: 'sexual partners' }),
    value: rangeOf(history.everyone),
    detail: whoIsCounted(history),
    ids: history.everyone.ids,
  },
  { label: t`New partners`, value: rangeOf(history.newcomers), ids: history.newcomers.ids },
  {
    label: t({ message: 'Times', comment: 'How many times there was sex' }),
    value: formatNumber(history.all.ids.length),
    ids: history.all.ids,
  },
];

/** Says so when a later time may also have been without a barrier. */
function laterDoubt({ byCover: { noBarrier, unspecified, unknown } }: SexHistory): string | undefined {
  const latest = [unspecified.lastDay ?? '', unknown.lastDay ?? ''].sort()[1]!;
  if (latest <= (noBarrier.lastDay ?? '')) return undefined;
  const day = formatDay(latest);
  return t`It is not known whether there was a barrier on ${day}.`;
}

export function lastFigures(history: SexHistory, today: Day): Figure[] {
  const last = (label: string, { lastDay, ids }: Times, doubt?: string): Figure => ({
    label,
    value: lastDay
      ? formatDay(lastDay)
      : t({ message: 'None recorded', comment: 'No sex without a barrier' }),
    detail: [lastDay && daysAgo(lastDay, today), doubt].filter(Boolean).join('\n'),
    ids: ids.slice(0, 1),
  });
  return [
    last(t`Last sex`, history.all),
    last(t`Last without a barrier`, history.byCover.noBarrier, laterDoubt(history)),
  ];
}

const COVER_WORDS: Record<BarrierUse, () => Pick<Figure, 'label' | 'detail'>> = {
  barrier: () => ({ label: t`With a barrier` }),
  noBarrier: () => ({ label: t`Without a barrier` }),
  unspecified: () => ({
    label: t`Barrier not known`,
    detail: t`Protection was used, but whether it was a barrier is not recorded.`,
  }),
  unknown: () => ({ label: t`Protection unknown` }),
};

export const coverFigures = ({ byCover }: SexHistory): Figure[] =>
  COVERS.filter((cover) => byCover[cover].lastDay).map((cover) => ({
    ...COVER_WORDS[cover](),
    value: timesCount(byCover[cover]),
    ids: byCover[cover].ids,
  }));

export const methodFigures = (methods: SexHistory['otherMethods']): Figure[] =>
  methods.map(({ method, times }) => ({
    label: methodName(method),
    value: timesCount(times),
    ids: times.ids,
  }));
