import { duringSystemScreen } from '../systemScreens/systemScreens';

/** False when the browser has no share sheet for this, or will not open it. */
export async function offerToShareSheet(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  return duringSystemScreen(() => navigator.share(data)).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}
