import { checkEmail } from '@/domain/checks';
import { refuseIf } from '@/domain/failure';

export interface Attachment {
  /** Chosen by the app, never typed: it goes into a path and a header as it is. */
  name: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface MailDraft {
  to?: string;
  subject?: string;
  body?: string;
}

/** None or one. Refuses whatever a mail app could read as a list or as a further header. */
export function recipientsOf({ to = '' }: MailDraft): string[] {
  refuseIf(checkEmail(to));
  return to.trim() ? [to.trim()] : [];
}
