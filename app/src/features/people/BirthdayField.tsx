import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide/dist/esm/icons/chevron-down.mjs';
import { useState } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { partsOf } from '@/domain/birthdayParts';
import type { BirthdayParts } from '@/domain/birthdayParts';
import { Button } from '@/ui/Button';
import { formatDay } from '@/ui/dates';
import { Box } from '@/ui/elements';
import { Field } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Input, useInputStyles } from '@/ui/TextField';
import { textSize } from '@/ui/textSize';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface Props {
  value: BirthdayParts;
  problem?: string;
  onChange: (value: BirthdayParts) => void;
}

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

const monthName = (month: string): string => formatDay(`2000-${month}-15`, 'month');

/** Three parts, because a date picker insists on a year. The month goes by name, so no order can be misread. */
export function BirthdayField({ value, problem, onChange }: Props): ReactNode {
  const input = useInputStyles();
  const [choosing, setChoosing] = useState(false);
  const wrong = Boolean(problem);
  const chosenMonth = value.month && monthName(value.month);

  const digits = (part: 'day' | 'year'): Partial<ComponentProps<typeof Input>> => ({
    inputMode: 'numeric',
    wrong,
    value: value[part],
    onChangeText: (text) => onChange({ ...value, [part]: text }),
    style: styles.part,
  });

  function choose(changes: Partial<BirthdayParts>): void {
    setChoosing(false);
    onChange({ ...value, ...changes });
  }

  return (
    <Field label={t`Birthday`} problem={problem} hint={t`The year is optional.`}>
      <Box style={styles.row}>
        <Input label={t`Day of birth`} placeholder={t`Day`} maxLength={2} {...digits('day')} />
        <Touchable
          aria-label={chosenMonth ? t`Month of birth: ${chosenMonth}` : t`Month of birth`}
          onPress={() => setChoosing(true)}
          style={[input.box, wrong && input.wrong, styles.month]}
        >
          <Text color={value.month ? 'text' : 'muted'}>{chosenMonth || t`Month`}</Text>
          <Icon shape={ChevronDown} size={16} color="muted" />
        </Touchable>
        <Input label={t`Year of birth`} placeholder={t`Year`} maxLength={4} {...digits('year')} />
      </Box>
      {choosing && (
        <Sheet title={t`Month`} onClose={() => setChoosing(false)}>
          <Box style={styles.row}>
            {MONTHS.map((month) => (
              <Button
                key={month}
                label={monthName(month)}
                look={month === value.month ? 'primary' : 'neutral'}
                pressed={month === value.month}
                onPress={() => choose({ month })}
                style={styles.choice}
              />
            ))}
          </Box>
          <Button label={t`No birthday`} look="plain" onPress={() => choose(partsOf(null))} />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  part: { flexGrow: 1, width: textSize(68) },
  month: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  choice: { flexGrow: 1, width: textSize(88), maxWidth: '48%', minWidth: '30%' },
});
