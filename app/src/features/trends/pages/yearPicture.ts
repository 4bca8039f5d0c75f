import { t } from '@lingui/core/macro';
import { KINDS } from '@/domain/records';
import { kindsIn } from '@/domain/trends/year';
import type { Month } from '@/domain/trends/year';
import { isNarrowed } from '@/journal/trends/scope';
import type { Year } from '@/journal/trends/year';
import { joined } from '@/parts/activity/wording';
import { formatDay } from '@/ui/dates';
import type { Palette } from '@/ui/palettes';
import { kindName } from '@/wording/activities';
import { dayShape, dayShapes, ground, rounded } from '../drawing/paths';
import type { Label, Mark, Scene } from '../drawing/scene';
import { monthsName, yearFigures, yearName } from './yearFigures';

const WIDTH = 540;
const MARGIN = 28;
const INNER = WIDTH - 2 * MARGIN;
const PADDING = 22;
const CELL = 13.5;
const FIGURE = { width: INNER / 3, height: 72 };
const MONTH = { width: 7 * CELL + (INNER - 2 * PADDING - 28 * CELL) / 3, height: 6 * CELL + 32 };

const label = (
  text: string,
  x: number,
  y: number,
  rest: Pick<Label, 'size' | 'color' | 'room' | 'bold'>,
): Label => ({
  type: 'label',
  text,
  x,
  y,
  ...rest,
});

function monthMarks({ from, cells }: Month, left: number, top: number, colors: Palette): Mark[] {
  return [
    label(formatDay(from, 'month'), left + 2, top + 12, {
      size: 13,
      bold: true,
      color: colors.muted,
      room: 7 * CELL,
    }),
    ...[null, ...KINDS].map((kind): Mark => ({
      type: 'shape',
      d: dayShapes(cells, kind, CELL, left, top + 20),
      color: colors[kind ?? 'line'],
    })),
  ];
}

/** Twelve months as a poster, in the colours that the owner sees it in. */
export function yearPicture(year: Year, colors: Palette): Scene {
  const figures = yearFigures(year);
  const cardTop = 124 + Math.ceil(figures.length / 3) * FIGURE.height;
  const card = { left: MARGIN, top: cardTop, width: INNER, height: 3 * MONTH.height + 2 * PADDING + 18 };
  const height = cardTop + card.height + MARGIN;
  const small = { size: 14, color: colors.muted, room: FIGURE.width - 32 };
  const subtitle = joined(monthsName(year), isNarrowed(year.scope) && t`Filtered`);
  const legendAt = cardTop + card.height - PADDING;

  const marks: Mark[] = [
    ground(WIDTH, height, colors.ground),
    label(yearName(year), MARGIN, 66, { size: 36, bold: true, color: colors.text, room: INNER }),
    label(subtitle, MARGIN, 92, { ...small, size: 15, room: INNER }),
    ...figures.flatMap(({ name, value, color = 'text' }, index) => {
      const [x, y] = [MARGIN + (index % 3) * FIGURE.width, 136 + Math.floor(index / 3) * FIGURE.height];
      return [
        label(name, x, y, small),
        label(value, x, y + 35, { ...small, size: 34, bold: true, color: colors[color] }),
      ];
    }),
    { type: 'shape', d: rounded(card, 20), color: colors.surface },
    ...year.months.flatMap((month, index) =>
      monthMarks(
        month,
        MARGIN + PADDING + (index % 4) * MONTH.width,
        cardTop + PADDING + Math.floor(index / 4) * MONTH.height,
        colors,
      ),
    ),
    ...kindsIn(year.months).flatMap((kind, index): Mark[] => {
      const x = MARGIN + PADDING + index * MONTH.width;
      return [
        { type: 'shape', d: dayShape(kind, x + CELL / 2, legendAt - 4.5, CELL), color: colors[kind] },
        label(kindName(kind), x + 20, legendAt, {
          ...small,
          size: 13,
          room: (kind === 'both' ? 1.8 : 1) * MONTH.width - 26,
        }),
      ];
    }),
  ];
  return { width: WIDTH, height, marks };
}
