import type { Role } from 'react-native';

/** What a control needs beside its role, on this platform. A phone calls a button that stays down selected. */
export const controlProps = (_role: Role, _onPress: () => void, pressed?: boolean): object =>
  pressed === undefined ? {} : { 'aria-selected': pressed };
