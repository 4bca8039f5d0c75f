import { phoneUrl } from '@/domain/contactLinks';
import type { Way } from '@/domain/contactLinks';
import { composeMail } from '../mail/mail';

/** A browser does not tell which kinds of link have an app behind them. */
export const canContactBy = async (_way: Way): Promise<boolean> => true;

export async function contactBy(way: Way, address: string): Promise<void> {
  if (way === 'email') await composeMail({ to: address });
  // In this tab: a new one would stay behind after the lock, with the number in its bar.
  else window.open(phoneUrl(way, address), '_self');
}
