import { Linking } from 'react-native';
import { phoneUrl } from '@/domain/contactLinks';
import type { Way } from '@/domain/contactLinks';
import { canComposeMail, composeMail } from '../mail/mail';

/** Whether this device can do it at all. Asking can itself fail, which counts as no. */
export const canContactBy = (way: Way): Promise<boolean> =>
  way === 'email' ? canComposeMail() : Linking.canOpenURL(phoneUrl(way, '0')).catch(() => false);

/** Hands over to the phone's dialler, messages or mail. Rejects when that does not open. */
export async function contactBy(way: Way, address: string): Promise<void> {
  await (way === 'email' ? composeMail({ to: address }) : Linking.openURL(phoneUrl(way, address)));
}
