import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTouchable } from './elements';
import type { TouchableProps } from './elements';
import { Icon } from './Icon';
import type { IconShape } from './Icon';
import type { ColorName } from './palettes';
import { Text } from './Text';
import { makeStyles, useColors } from './theme';
import { FLOATING_SHADOW, radius, space, TARGET } from './tokens';
import { useIsSlow } from './useIsSlow';

const LOOKS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'accentTint', ink: 'accent' },
  neutral: { ground: 'fill', ink: 'text' },
  danger: { ground: 'dangerTint', ink: 'danger' },
  plain: { ground: null, ink: 'accent' },
} satisfies Record<string, { ground: ColorName | null; ink: ColorName }>;

interface ButtonProps extends TouchableProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconShape;
  /** Takes no press, and soon shows a spinner. */
  busy?: boolean;
}

export function Button({
  label,
  look = 'primary',
  icon,
  busy,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { ground, ink } = LOOKS[look];
  const grounds = useGrounds();
  const isSlow = useIsSlow(busy);
  return useTouchable({
    'aria-label': label,
    'aria-busy': busy,
    onPress: () => busy || onPress(),
    ...rest,
    style: [styles.button, ground && grounds[ground], style],
    children: (
      <>
        {isSlow ? (
          <ActivityIndicator color={colors[ink]} aria-hidden />
        ) : (
          icon && <Icon shape={icon} size={20} color={ink} />
        )}
        <Text variant="headline" color={ink} centered style={styles.label}>
          {label}
        </Text>
      </>
    ),
  });
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconShape;
  color?: ColorName;
}

export function IconButton({ label, icon, color = 'accent', style, ...rest }: IconButtonProps): ReactNode {
  return useTouchable({
    'aria-label': label,
    ...rest,
    style: [styles.iconButton, style],
    children: <Icon shape={icon} color={color} />,
  });
}

/** A word as a button, at the end of a screen's header. */
export function HeaderButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return <Button look="plain" {...props} style={styles.header} />;
}

/** The room to leave under a list, so that its last row can scroll clear of a FloatingButton. */
export const FLOATING_CLEARANCE = 96;

export function FloatingButton({ label, icon, ...rest }: Omit<IconButtonProps, 'color'>): ReactNode {
  return useTouchable({
    'aria-label': label,
    ...rest,
    style: [styles.floating, useGrounds().accent],
    children: <Icon shape={icon} size={28} color="onAccent" />,
  });
}

const useGrounds = makeStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, backgroundColor]) => [name, { backgroundColor }])),
);

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  button: {
    ...CENTERED,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: 50,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  header: { minHeight: TARGET, paddingHorizontal: space.md },
  label: { flexShrink: 1, minWidth: 0 },
  iconButton: { ...CENTERED, width: TARGET, height: TARGET, borderRadius: radius.full },
  floating: {
    ...CENTERED,
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 58,
    height: 58,
    borderRadius: radius.full,
    boxShadow: FLOATING_SHADOW,
  },
});
