import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

let dialog;

/** On iOS the picker is a view. */
export default function DateTimePicker(props) {
  return <View {...props} testID={`${props.mode ?? 'date'} picker`} />;
}

/** On Android it is a dialog, which closes once it is answered. */
export const DateTimePickerAndroid = {
  open: (props) => void (dialog = props),
  dismiss: async (mode) => void (dialog?.mode === mode && (dialog = undefined)),
};

/** Backs out of the picker that is showing. */
export async function cancelPicker() {
  if (Platform.OS === 'ios') return fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  const { onDismiss } = dialog;
  dialog = undefined;
  await act(async () => onDismiss?.());
}

/** Answers the picker that is showing. */
export async function pick(mode: 'date' | 'time' | 'datetime', date: Date) {
  const picker = Platform.OS === 'android' ? dialog : screen.getByTestId(`${mode} picker`).props;
  if (!picker || (picker.mode ?? 'date') !== mode) throw new Error(`No ${mode} picker is open`);
  dialog = undefined;
  const nativeEvent = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
  await act(async () => picker.onValueChange({ nativeEvent }, date));
}
