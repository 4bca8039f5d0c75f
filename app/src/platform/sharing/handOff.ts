/** Where something that was shared went. No system says reliably whether it was then sent. */
export type HandOff = 'opened' | 'downloaded' | 'copied';
