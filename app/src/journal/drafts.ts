import type { Connection } from '@/platform/database/connection';

/** What open editors hold, by each editor's route, so that a lock or a crash loses nothing typed. */
export interface Drafts {
  /** Stores plain data shortly after the last change. */
  keep(route: string, data: unknown): void;
  drop(route: string): void;
  find<T>(route: string): T | undefined;
  /** Oldest first. */
  routes(): string[];
  /** Stores now whatever is waiting. */
  flush(): Promise<void>;
}

const TYPING_PAUSE_MS = 400;

export async function loadDrafts(connection: Connection): Promise<Drafts> {
  const stored = await connection.all<{ route: string; data: string }>('select * from drafts order by rowid');
  const drafts = new Map<string, unknown>(stored.map(({ route, data }) => [route, JSON.parse(data)]));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsaved = false;

  async function flush(): Promise<void> {
    clearTimeout(timer);
    if (!unsaved) return;
    unsaved = false;
    const rows = [...drafts].map(([route, data]) => [route, JSON.stringify(data)]);
    try {
      await connection.run([
        ['delete from drafts', [[]]],
        ['insert into drafts (route, data) values (?, ?)', rows],
      ]);
    } catch {
      // The editor still holds the text, and its Save will report the cause. The next flush tries again.
      unsaved = true;
    }
  }

  return {
    keep(route, data) {
      drafts.set(route, data);
      unsaved = true;
      clearTimeout(timer);
      timer = setTimeout(flush, TYPING_PAUSE_MS);
    },
    drop(route) {
      if (!drafts.delete(route)) return;
      unsaved = true;
      void flush();
    },
    find: <T>(route: string) => drafts.get(route) as T | undefined,
    routes: () => [...drafts.keys()],
    flush,
  };
}
