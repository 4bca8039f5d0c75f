import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Box } from './elements';
import { Chip } from './Chip';
import type { IconShape } from './Icon';
import { ChoiceRow } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Input } from './TextField';
import { space } from './tokens';

export interface MenuOption<T> {
  value: T;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface MenuProps<T> {
  label: string;
  options: readonly MenuOption<T>[];
  value: T;
  onChange: (value: T) => void;
  /** For a long menu: the options that a typed name leaves. `options` then needs only the first and the chosen. */
  find?: (typed: string) => MenuOption<T>[];
}

interface Props<T> extends MenuProps<T> {
  icon: IconShape;
  /** Such as "Filter by tag". It makes this a filter, which shows `label` while its first option, of no filter, is chosen. */
  title?: string;
  onOpen?: () => void;
}

const MOST_FOUND = 40;

function Menu<T>({ label, options, value, onChange, find }: MenuProps<T>): ReactNode {
  const [typed, setTyped] = useState('');
  const found = find?.(typed) ?? options;
  const shown = find ? found.slice(0, MOST_FOUND) : found;
  return (
    <>
      {find && (
        <Input label={t`Find by name`} placeholder={t`Find by name`} value={typed} onChangeText={setTyped} />
      )}
      <Box role="radiogroup" aria-label={label} style={{ marginHorizontal: -space.lg }}>
        {shown.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            detail={option.detail}
            leading={option.leading}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Box>
      {shown.length < found.length && (
        <Text variant="caption" color="muted">
          {plural(found.length - shown.length, {
            one: '# more. Type a name to find one.',
            other: '# more. Type a name to find one.',
          })}
        </Text>
      )}
    </>
  );
}

/** A chip that shows one choice, and opens the others in a sheet. */
export function MenuChip<T>({ icon, title: filterTitle, onOpen, ...menu }: Props<T>): ReactNode {
  const { label, options, value } = menu;
  const [open, setOpen] = useState(false);
  const filter = filterTitle === undefined ? undefined : true;
  const title = filterTitle ?? label;
  const idle = filter && value === options[0]?.value;
  const chosen = idle ? undefined : options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={chosen ?? label}
        aria-label={
          chosen ? t({ message: `${label}: ${chosen}`, comment: 'A menu, and what is chosen in it' }) : title
        }
        icon={icon}
        pressed={filter && !idle}
        onPress={() => {
          onOpen?.();
          setOpen(true);
        }}
      />
      {open && (
        <Sheet title={title} tall={Boolean(menu.find)} onClose={() => setOpen(false)}>
          <Menu
            {...menu}
            onChange={(picked) => {
              setOpen(false);
              menu.onChange(picked);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
