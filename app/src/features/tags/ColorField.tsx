import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TAG_COLORS } from '@/domain/tags';
import { Dot } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { makeStyles } from '@/ui/theme';
import { radius, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

type ColorKey = keyof typeof TAG_COLORS;

const NAMES: Record<ColorKey, () => string> = {
  teal: () => t({ message: 'Teal', context: 'a colour' }),
  amber: () => t({ message: 'Amber', context: 'a colour' }),
  green: () => t({ message: 'Green', context: 'a colour' }),
  orange: () => t({ message: 'Orange', context: 'a colour' }),
  rose: () => t({ message: 'Rose', context: 'a colour' }),
  sky: () => t({ message: 'Sky', context: 'a colour' }),
  brown: () => t({ message: 'Brown', context: 'a colour' }),
  slate: () => t({ message: 'Slate', context: 'a colour' }),
};

export function ColorField({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Field label={t`Colour`}>
      <View role="radiogroup" aria-label={t`Colour`} style={styles.swatches}>
        {Object.entries(TAG_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={NAMES[name as ColorKey]()}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, color === value && styles.chosen]}
          >
            <Dot color={color} size={32} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  chosen: { borderWidth: 2, borderColor: colors.text },
}));
