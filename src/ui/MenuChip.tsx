import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import type { IconShape } from './Icon';
import { ChoiceRow } from './Row';
import type { Option } from './Segmented';
import { Sheet } from './Sheet';
import { space } from './tokens';

interface Props<T> {
  label: string;
  icon: IconShape;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** A chip that shows one choice, and opens the others in a sheet. */
export function MenuChip<T>({ label, icon, options, value, onChange }: Props<T>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label ?? '';
  return (
    <>
      <Chip label={chosen} aria-label={`${label}: ${chosen}`} icon={icon} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label} style={{ marginHorizontal: -space.lg }}>
            {options.map((option) => (
              <ChoiceRow
                key={option.label}
                role="radio"
                title={option.label}
                checked={option.value === value}
                onPress={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
