import X from 'lucide/dist/esm/icons/x.mjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Icon } from './Icon';
import type { IconShape } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, ROW, space } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  icon: IconShape;
  title: string;
  detail?: string;
  onPress: () => void;
  dismissLabel: string;
  onDismiss: () => void;
}

/** A suggestion above a list, which can be followed or put away. */
export function DismissibleCard({ icon, title, detail, onPress, dismissLabel, onDismiss }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Touchable onPress={onPress} style={styles.message}>
        <Icon shape={icon} color="accent" />
        <View style={styles.texts}>
          <Text variant="detail" strong>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <IconButton label={dismissLabel} icon={X} color="muted" onPress={onDismiss} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  message: { ...ROW, flex: 1, minHeight: 52, paddingVertical: space.sm, paddingRight: 0 },
  texts: { flex: 1 },
}));
