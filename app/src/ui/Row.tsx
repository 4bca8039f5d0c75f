import Check from 'lucide/dist/esm/icons/check.mjs';
import ChevronRight from 'lucide/dist/esm/icons/chevron-right.mjs';
import type { ReactNode } from 'react';
import { Box } from './elements';
import { Icon } from './Icon';
import type { IconShape } from './Icon';
import type { ColorName } from './palettes';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, ROW, space } from './tokens';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

interface RowProps extends Partial<Omit<TouchableProps, 'children'>> {
  title: string;
  detail?: string;
  /** Shown at the end, or under the title when there is no room. */
  value?: string;
  icon?: IconShape;
  color?: ColorName;
  leading?: ReactNode;
  /** In place of the chevron that a row gets when it can be pressed. Null for nothing. */
  trailing?: ReactNode;
}

/** A row of a Group. Its name is all the text that it shows. */
export function Row({
  title,
  detail,
  value,
  icon,
  color,
  leading,
  trailing,
  onPress,
  ...rest
}: RowProps): ReactNode {
  const styles = useStyles();
  const name = (
    <Text color={color} style={detail || value ? styles.wrapping : styles.alone}>
      {title}
    </Text>
  );
  const content = (
    <>
      {icon && <Icon shape={icon} color={color ?? (onPress ? 'accent' : 'muted')} />}
      {leading}
      {detail || value ? (
        <Box style={styles.texts}>
          {value ? (
            <Box style={styles.line}>
              {name}
              <Text color="muted" style={styles.wrapping}>
                {value}
              </Text>
            </Box>
          ) : (
            name
          )}
          {detail ? (
            <Text variant="detail" color="muted">
              {detail}
            </Text>
          ) : null}
        </Box>
      ) : (
        name
      )}
      {trailing === undefined ? onPress && <Icon shape={ChevronRight} size={18} color="outline" /> : trailing}
    </>
  );
  if (!onPress) return <Box style={styles.row}>{content}</Box>;
  return (
    <Touchable onPress={onPress} {...rest} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface ChoiceRowProps extends Omit<RowProps, 'trailing' | 'role'> {
  role: 'radio' | 'checkbox' | 'switch';
  checked: boolean;
  onPress: () => void;
}

/** A row that is on or off as a whole, so that all of it is the target. */
export function ChoiceRow({ checked, ...rest }: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  const mark =
    rest.role === 'switch' ? (
      <Box style={[styles.track, checked && styles.trackOn]}>
        <Box style={styles.thumb} />
      </Box>
    ) : (
      <Box style={[styles.box, rest.role === 'radio' && styles.round, checked && styles.boxOn]}>
        {checked && <Icon shape={Check} size={16} color="onAccent" />}
      </Box>
    );
  return <Row {...rest} aria-checked={checked} trailing={mark} />;
}

const useStyles = makeStyles((colors) => ({
  row: { ...ROW, minHeight: 52 },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  alone: { flex: 1, minWidth: 0 },
  wrapping: { maxWidth: '100%' },
  track: { width: 48, padding: 2, borderRadius: radius.full, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 25, height: 25, borderRadius: radius.full, backgroundColor: colors.surface },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: 6,
  },
  round: { borderRadius: radius.full },
  boxOn: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
