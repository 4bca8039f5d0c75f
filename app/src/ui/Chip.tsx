import Check from 'lucide/dist/esm/icons/check.mjs';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { Box, useTouchable } from './elements';
import type { TouchableProps } from './elements';
import { Icon } from './Icon';
import type { IconShape } from './Icon';
import { Text } from './Text';
import { makeStyles, styleBy } from './theme';
import { radius, space, TARGET } from './tokens';
import { useSteady } from './useSteady';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Quieter text after the label. */
  detail?: string;
  /** Puts the detail under the label, for one as long as a sentence. */
  stacked?: boolean;
  icon?: IconShape;
  /** Before the label, such as a photo. A tick takes its place while the chip is `pressed`. A new element redraws the chip. */
  leading?: ReactNode;
}

const DrawnChip = memo(function DrawnChip({
  label,
  detail,
  stacked,
  icon,
  leading,
  ...rest
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { pressed } = rest;
  const ink = pressed ? 'onAccent' : 'text';
  const shape = pressed ? Check : icon;
  const mark = shape && <Icon shape={shape} size={16} color={pressed ? ink : 'accent'} />;
  return useTouchable({
    'aria-label': detail ? `${label}, ${detail}` : label,
    ...rest,
    style: styles.target,
    children: (
      <Box style={[styles.chip, pressed && styles.on]}>
        {leading ? (
          // What the tick replaces keeps its room, so that the chips do not shift under a thumb.
          <Box style={styles.slot}>
            <Box style={pressed && styles.unseen}>{leading}</Box>
            {pressed && <Box style={styles.tick}>{mark}</Box>}
          </Box>
        ) : (
          mark
        )}
        <Text variant="detail" color={ink} style={styles.label}>
          {detail ? (
            <>
              {label}
              <Text
                variant="caption"
                color={pressed ? ink : 'muted'}
              >{`${stacked ? '\n' : '  '}${detail}`}</Text>
            </>
          ) : (
            label
          )}
        </Text>
      </Box>
    ),
  });
});

/** A small choice or shortcut. Pass `pressed` for one that stays on. It is left alone when a neighbour changes. */
export function Chip(props: ChipProps): ReactNode {
  return <DrawnChip {...props} onPress={useSteady(props.onPress)} />;
}

export function Chips({ children }: { children: ReactNode }): ReactNode {
  return <Box style={useStyles().chips}>{children}</Box>;
}

/** A small disc in any colour, such as a tag's. */
export function Dot({ color, size = 8 }: { color: string; size?: number }): ReactNode {
  return <Box style={[disc(size), { backgroundColor: color }]} />;
}

const disc = styleBy((size: number) => ({ width: size, height: size, borderRadius: radius.full }));

const useStyles = makeStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingLeft: space.md - 2,
    paddingRight: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.fill,
  },
  slot: { position: 'relative', minWidth: 16, alignItems: 'center', justifyContent: 'center' },
  unseen: { opacity: 0 },
  tick: { position: 'absolute' },
  on: { backgroundColor: colors.accent },
  label: { flexShrink: 1, minWidth: 0 },
}));
