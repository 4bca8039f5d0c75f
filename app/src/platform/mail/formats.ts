import { toBase64 } from '@exodus/bytes/base64.js';
import { forUrl } from '@/domain/contactLinks';
import { recipientsOf } from './draft';
import type { Attachment, MailDraft } from './draft';

export function mailtoUrl(draft: MailDraft): string {
  const to = recipientsOf(draft).map((address) => address.split('@').map(encodeURIComponent).join('@'));
  const query = Object.entries({
    subject: draft.subject?.replace(/\s+/g, ' '),
    body: draft.body?.replace(/\r?\n/g, '\r\n'),
  }).flatMap(([name, value]) => (value ? [`${name}=${forUrl(value)}`] : []));
  return `mailto:${to.join()}${query.length > 0 ? '?' : ''}${query.join('&')}`;
}

/** Plain words stay readable. Anything else becomes encoded words, short enough for a header's line. */
function headerText(text: string): string {
  if (/^[\w ,.:]{0,60}$/.test(text)) return text;
  return (text.replace(/\s+/g, ' ').match(/.{1,9}/gu) ?? [])
    .map((piece) => `=?UTF-8?B?${toBase64(new TextEncoder().encode(piece))}?=`)
    .join('\r\n ');
}

// No line of base64 can hold it, since base64 has no dash.
const BOUNDARY = 'next-part';

/** An .eml file that a mail app opens as a draft. */
export function unsentMessage(draft: MailDraft, { name, type, bytes }: Attachment): string {
  return [
    'X-Unsent: 1',
    ...recipientsOf(draft).map((address) => `To: ${address}`),
    `Subject: ${headerText(draft.subject ?? '')}`,
    'MIME-Version: 1.0',
    `Content-Type: multipart/mixed; boundary="${BOUNDARY}"`,
    '',
    `--${BOUNDARY}`,
    'Content-Type: text/plain; charset=utf-8',
    '',
    '',
    `--${BOUNDARY}`,
    `Content-Type: ${type}; name="${name}"`,
    `Content-Disposition: attachment; filename="${name}"`,
    'Content-Transfer-Encoding: base64',
    '',
    ...(toBase64(bytes).match(/.{1,76}/g) ?? []),
    '',
    `--${BOUNDARY}--`,
    '',
  ].join('\r\n');
}
