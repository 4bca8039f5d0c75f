import { phoneUrl, textUrl } from '@/domain/contactLinks';
import type { Way } from '@/domain/contactLinks';
import { mailtoUrl } from '../mail/formats';

/** A browser does not tell which kinds of link have an app behind them. */
export const canContactBy = async (_way: Way): Promise<boolean> => true;

export async function contactBy(way: Way, address: string, message?: string): Promise<void> {
  const separator = /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? '&' : '?';
  // Web mail would take the journal's place in this tab.
  if (way === 'email') window.open(mailtoUrl({ to: address, body: message }), '_blank', 'noopener');
  // A new tab would stay behind after the lock, with the number in its bar.
  else window.open(way === 'call' ? phoneUrl(way, address) : textUrl(address, message, separator), '_self');
}
