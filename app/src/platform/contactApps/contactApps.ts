import { Linking, Platform } from 'react-native';
import { phoneUrl, textUrl } from '@/domain/contactLinks';
import type { Way } from '@/domain/contactLinks';
import { compose, hasComposer } from '../mail/composer';
import { mailtoUrl } from '../mail/formats';

function urlFor(way: Way, address: string, message?: string): string {
  if (way === 'email') return mailtoUrl({ to: address, body: message });
  return way === 'call'
    ? phoneUrl(way, address)
    : textUrl(address, message, Platform.OS === 'ios' ? '&' : '?');
}

const usesComposer = async (way: Way): Promise<boolean> => way === 'email' && hasComposer();

/** Whether this device can do it at all. Asking can itself fail, which counts as no. */
export const canContactBy = async (way: Way): Promise<boolean> =>
  (await usesComposer(way)) || Linking.canOpenURL(urlFor(way, way === 'email' ? '' : '0')).catch(() => false);

/** Hands over to the dialler, messages or mail, with a message ready to edit. Rejects when that does not open. */
export async function contactBy(way: Way, address: string, message?: string): Promise<void> {
  if (await usesComposer(way)) await compose({ to: address, body: message });
  else await Linking.openURL(urlFor(way, address, message));
}
