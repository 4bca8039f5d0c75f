import { CACHE_FOLDER, storage } from '@/platform/database/storage.web';

/** Deletes backups that were on their way in or out. A browser's picker and other downloads leave no copy. */
export const sweepCache = (): Promise<void> => storage.erase(CACHE_FOLDER);
