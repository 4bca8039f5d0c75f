import { t } from '@lingui/core/macro';
import type { Day } from '@/domain/records';
import { daysBetween, shiftDay } from '@/domain/time';
import { lengthOf } from '@/domain/trends/frame';
import { meanOverall, meanSatisfaction } from '@/domain/trends/totals';
import type { Chart, Period } from '@/domain/trends/totals';
import type { Trends } from '@/domain/trends/trends';
import type { ColorName, Palette } from '@/ui/palettes';
import { scoreName } from '@/wording/activities';
import { formatNumber } from '@/wording/numbers';
import { dashes, rule } from '../drawing/paths';
import type { Rect, Label, Mark } from '../drawing/scene';
import { CHART_COLORS } from '../figureWords';
import { shortName } from '../periodNames';

export const PLOT_HEIGHTS = { dates: 144, sex: 216 };

/** The room for the axes' labels. It is fixed, so that a touch can be placed without asking the drawing. */
export const GUTTERS = { left: 24, top: 8, bottom: 22 };

const LABEL_SIZE = 11;
const LABEL_SPACING = 76;
const WIDEST_BAR = 22;
const UNIT_DAYS = { day: 1, week: 7, month: 365 / 12, quarter: 365 / 4 };

/** A plot starts where the journal does. */
export const plotted = ({ buckets, firstDay }: Trends): Trends['buckets'] =>
  buckets.filter(({ to }) => to >= firstDay);

export const timesName = (): string => t({ message: 'Times', comment: 'How many times' });

export interface Key {
  label: string;
  color: ColorName;
  shape: 'bar' | 'point' | 'dashes';
}

export function legendOf(chart: Chart): Key[] {
  const average: Key = { label: t`Average`, color: 'text', shape: 'dashes' };
  if (chart === 'dates') return [{ label: t`Rating, 1 to 5`, color: 'date', shape: 'point' }, average];
  return [
    { label: t`Satisfaction, 1 to 5`, color: 'muted', shape: 'point' },
    { label: timesName(), color: 'sex', shape: 'bar' },
    average,
  ];
}

/** The levels that the answer speaks of: one on each side of a change, or else one throughout. */
function averagesOf(trends: Trends, chart: Chart): (Period & { value: number })[] {
  const { finding } = trends[chart];
  if (finding.verdict === 'nothing') return [];
  const levels =
    finding.verdict === 'changed'
      ? [finding.earlier, finding.later]
      : [{ ...trends.recorded, ...finding.level }];
  return levels.map((level) => ({
    ...level,
    value: 'mean' in level ? level.mean : (level.count / level.days) * UNIT_DAYS[trends.unit],
  }));
}

/** Half of the count axis, a round number. */
function countStep(highest: number): number {
  const step = Math.max(1, Math.ceil(highest / 2));
  const round = step > 50 ? 25 : step > 8 ? 5 : 1;
  return Math.ceil(step / round) * round;
}

/** One chart in this box. Satisfaction has a pane of its own above the bars, so that each has one axis. */
export function plotMarks(trends: Trends, chart: Chart, whole: Rect, colors: Palette): Mark[] {
  const buckets = plotted(trends);
  const [left, right] = [whole.left + GUTTERS.left, whole.left + whole.width];
  const [top, bottom] = [whole.top + GUTTERS.top, whole.top + whole.height - GUTTERS.bottom];
  const column = (right - left) / buckets.length;
  const radius = Math.max(2, Math.min(4, column / 3));
  const color = colors[CHART_COLORS[chart]];
  const pane = (from: number, to: number): Rect => ({
    left,
    top: from,
    width: right - left,
    height: to - from,
  });
  const label = (text: string, x: number, y: number, anchor: Label['anchor']): Label => ({
    type: 'label',
    text,
    x,
    y,
    anchor,
    size: LABEL_SIZE,
    color: colors.muted,
  });

  function grid(box: Rect, ticks: number[]): Mark[] {
    const ys = ticks.map((_, at) => Math.floor(box.top + box.height * (1 - at / (ticks.length - 1))) + 0.5);
    return [
      { type: 'shape', d: ys.map((y) => rule(left, right, y)).join(''), color: colors.line, stroke: 1 },
      ...ticks.map((tick, at) => label(formatNumber(tick), left - 6, ys[at]! + 4, 'end')),
    ];
  }

  function xOf(day: Day): number {
    const index = buckets.findIndex(({ to }) => to >= day);
    const bucket = buckets[index];
    if (!bucket) return right;
    return left + column * (index + Math.max(0, daysBetween(bucket.from, day)) / lengthOf(bucket));
  }

  function averages(box: Rect, least: number, most: number): Mark {
    const d = averagesOf(trends, chart).map(({ from, to, value }) => {
      const y = box.top + box.height * (1 - (value - least) / (most - least));
      return dashes(xOf(from), to === trends.today ? right : xOf(shiftDay(to, 1)), y);
    });
    return { type: 'shape', d: d.join(''), color: colors.text, stroke: 1.25, opacity: 0.7 };
  }

  const stars = (meanOf: typeof meanOverall): (number | null)[] =>
    buckets.map(meanOf).map((mean) => mean && (mean - 1) / 4);

  // Counted back from the latest, whose label ends at the edge.
  const every = Math.ceil(LABEL_SPACING / column);
  const periods = buckets.flatMap(({ from }, index) => {
    const x = left + (index + 0.5) * column;
    if ((buckets.length - 1 - index) % every !== 0) return [];
    const atEdge = right - x < 28;
    return label(shortName(from, trends.unit), atEdge ? right : x, bottom + 18, atEdge ? 'end' : 'middle');
  });

  if (chart === 'dates') {
    const box = pane(top, bottom);
    const line: Mark = { type: 'line', box, heights: stars(meanOverall), size: radius, color };
    return [...grid(box, [1, 2, 3, 4, 5]), averages(box, 1, 5), line, ...periods];
  }

  const parting = Math.round(top + 0.34 * (bottom - top));
  const [above, below] = [pane(top + 14, parting), pane(parting + 34, bottom)];
  const shown = averagesOf(trends, chart).filter(({ to }) => to >= buckets[0]!.from);
  const step = countStep(Math.max(...buckets.map(({ sex }) => sex), ...shown.map(({ value }) => value)));
  const counts = buckets.map(({ sex }) => sex / (2 * step));
  return [
    label(scoreName('satisfaction'), whole.left, above.top - 11, 'start'),
    ...grid(above, [1, 3, 5]),
    { type: 'line', box: above, heights: stars(meanSatisfaction), size: radius * 0.75, color: colors.muted },
    { ...label(timesName(), whole.left, below.top - 11, 'start'), color },
    ...grid(below, [0, step, 2 * step]),
    { type: 'bars', box: below, heights: counts, size: Math.min(WIDEST_BAR, column * 0.66), color },
    averages(below, 0, 2 * step),
    ...periods,
  ];
}
