import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { dateOf, dayOf, startOn, timeOf } from '@/domain/time';
import { region } from '@/platform/region/region';
import { Button } from './Button';
import { formatDay, formatTime } from './dates';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useInputStyles } from './TextField';
import { useColors, useScheme } from './theme';
import { Touchable } from './Touchable';

export interface WhenInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`, and '' for none. */
  value: string;
  onChange: (value: string) => void;
  wrong?: boolean;
}

const MODES = {
  // Any day on which no clocks change will do to carry a time.
  time: {
    toDate: (time: string) => new Date(startOn('2001-01-10', time).startAt),
    fromDate: (date: Date) => timeOf(date.getTime()),
    format: formatTime,
  },
  date: { toDate: (day: string) => dateOf(day), fromDate: dayOf, format: (day: string) => formatDay(day) },
};

/** A day or a time, chosen in the system's own picker. */
export function WhenInput({ mode, label, value, onChange, wrong }: WhenInputProps): ReactNode {
  const styles = useInputStyles();
  const scheme = useScheme();
  const { accent } = useColors();
  const [shown, setShown] = useState<Date | null>(null);
  const { toDate, fromDate, format } = MODES[mode];
  const text = value ? format(value) : 'Not set';

  // Android's dialog is a window of its own, which would stay open over the Lock screen.
  useEffect(() => {
    if (Platform.OS === 'android')
      return () => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
  }, [mode]);

  function open(): void {
    Keyboard.dismiss();
    const date = value ? toDate(value) : new Date();
    if (Platform.OS === 'ios') return setShown(date);
    DateTimePickerAndroid.open({
      mode,
      value: date,
      is24Hour: region().uses24Hours,
      onValueChange: (_, picked) => onChange(fromDate(picked)),
    });
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={open}
        style={[styles.box, { justifyContent: 'center' }, wrong && styles.wrong]}
      >
        <Text color={value ? 'text' : 'muted'}>{text}</Text>
      </Touchable>
      {shown && (
        <Sheet title={label} onClose={() => setShown(null)}>
          <DateTimePicker
            mode={mode}
            value={shown}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={scheme}
            accentColor={accent}
            style={{ alignSelf: 'center' }}
            onValueChange={(_, picked) => setShown(picked)}
          />
          <Button
            label="Done"
            onPress={() => {
              onChange(fromDate(shown));
              setShown(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
