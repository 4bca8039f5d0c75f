/** An error whose message is written for the journal's owner: it names the cause, and can be shown. */
export class Refusal extends Error {
  override name = 'Refusal';
}

/** What to tell the owner about any error. */
export function explain(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  const detail = error instanceof Error ? error.message : String(error);
  if (/disk is full|SQLITE_FULL|quota|ENOSPC|no space/i.test(detail)) {
    return 'The device is out of space. Free some, then try again.';
  }
  if (/malformed|not a database/i.test(detail)) {
    return `A file is damaged (${detail}). If this goes on, a backup is the way back.`;
  }
  return `The device reported a problem (${detail}). Try again.`;
}
