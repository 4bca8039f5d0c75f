import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconShape } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Quieter text after the label. */
  detail?: string;
  icon?: IconShape;
  /** Before the label, such as a photo. A tick takes its place while the chip is `pressed`. */
  leading?: ReactNode;
}

/** A small choice or shortcut. Pass `pressed` for one that stays on. */
export function Chip({ label, detail, icon, leading, ...rest }: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = rest.pressed ? 'onAccent' : 'text';
  return (
    <Touchable aria-label={detail ? `${label}, ${detail}` : label} {...rest} style={styles.target}>
      <View style={[styles.chip, rest.pressed && styles.on]}>
        {(leading || icon || rest.pressed) && (
          // What the tick replaces keeps its room, so that the chips do not shift under a thumb.
          <View style={styles.slot}>
            <View style={rest.pressed && styles.unseen}>
              {leading ?? (icon && <Icon shape={icon} size={16} color="accent" />)}
            </View>
            {rest.pressed && (
              <View style={styles.tick}>
                <Icon shape={Check} size={16} color={ink} />
              </View>
            )}
          </View>
        )}
        <Text variant="detail" color={ink} style={styles.label}>
          {label}
          {detail ? (
            <Text variant="caption" color={rest.pressed ? ink : 'muted'}>{`  ${detail}`}</Text>
          ) : null}
        </Text>
      </View>
    </Touchable>
  );
}

export function Chips({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().chips}>{children}</View>;
}

/** A small disc in any colour, such as a tag's. */
export function Dot({ color, size = 8 }: { color: string; size?: number }): ReactNode {
  return <View style={{ width: size, height: size, borderRadius: radius.full, backgroundColor: color }} />;
}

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
  slot: { minWidth: 16, alignItems: 'center', justifyContent: 'center' },
  unseen: { opacity: 0 },
  tick: { position: 'absolute' },
  on: { backgroundColor: colors.accent },
  label: { flexShrink: 1, minWidth: 0 },
}));
