import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Linking } from 'react-native';
import { urlFor } from '@/domain/reach';
import type { Way } from '@/domain/reach';
import { duringTrip } from '@/platform/trips/trips';

/** Whether this device can do it at all. Asking can itself fail, which counts as no. */
export const canReach = (way: Way): Promise<boolean> =>
  (way === 'email' ? isAvailableAsync() : Linking.canOpenURL(urlFor(way, '0'))).catch(() => false);

/** Hands over to the phone's dialler, messages or mail. Rejects when that does not open. */
export async function reach(way: Way, address: string): Promise<void> {
  if (way === 'email') await duringTrip(() => composeAsync({ recipients: [address] }));
  else await Linking.openURL(urlFor(way, address));
}
