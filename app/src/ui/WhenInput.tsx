import { t } from '@lingui/core/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { dayOf, startOn, timeOf } from '@/domain/time';
import { region } from '@/platform/region/region';
import { Button } from './Button';
import { dateLocale, formatDay, formatTime } from './dates';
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

// The system's picker shows an instant in the device's zone, which the engine's Date may have wrong.
const MODES = {
  // Any day on which no clocks change will do to carry a time.
  time: { toStart: (time: string) => startOn('2001-01-10', time), at: timeOf, format: formatTime },
  date: { toStart: (day: string) => startOn(day, null), at: dayOf, format: (day: string) => formatDay(day) },
};

/** A day or a time, chosen in the system's own picker. */
export function WhenInput({ mode, label, value, onChange, wrong }: WhenInputProps): ReactNode {
  const styles = useInputStyles();
  const scheme = useScheme();
  const { accent } = useColors();
  const [shown, setShown] = useState<Date | null>(null);
  const { toStart, at, format } = MODES[mode];
  const text = value ? format(value) : t({ message: 'Not set', context: 'a day or a time' });

  // Android's dialog is a window of its own, which would stay open over the Lock screen.
  useEffect(() => {
    if (Platform.OS === 'android')
      return () => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
  }, [mode]);

  function open(): void {
    Keyboard.dismiss();
    const date = new Date(value ? toStart(value).startAt : Date.now());
    if (Platform.OS === 'ios') return setShown(date);
    DateTimePickerAndroid.open({
      mode,
      value: date,
      is24Hour: region().uses24Hours,
      onValueChange: (_, picked) => onChange(at(picked.getTime())),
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
            // A locale would also override the 24-hour switch.
            locale={mode === 'date' ? dateLocale() : undefined}
            themeVariant={scheme}
            accentColor={accent}
            style={{ alignSelf: 'center' }}
            onValueChange={(_, picked) => setShown(picked)}
          />
          <Button
            label={t`Done`}
            onPress={() => {
              onChange(at(shown.getTime()));
              setShown(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
