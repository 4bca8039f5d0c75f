/** How many stored activities of one key a record is held against. */
export const MOST_CANDIDATES = 20;

/** Pairs each record with at most one stored activity, and each of those with at most one record. */
export class Pairs<Entry> {
  readonly idOf = new Map<Entry, string>();
  readonly taken = new Set<string>();

  constructor(public left: Entry[]) {}

  /** Pairs those that are left with the first of their key that fits, and returns them. */
  by<T extends { id: string }>(
    stored: Map<string, T[]>,
    keyOf: (record: Entry) => string | undefined,
    fits: (record: Entry, candidate: T) => boolean = () => true,
  ): Entry[] {
    const paired: Entry[] = [];
    if (stored.size === 0) return paired;
    const passed = new Map<T[], number>();
    this.left = this.left.filter((record) => {
      const key = keyOf(record);
      const list = key ? stored.get(key) : undefined;
      if (!list) return true;
      let from = passed.get(list) ?? 0;
      while (from < list.length && this.taken.has(list[from]!.id)) from++;
      passed.set(list, from);
      const found = list
        .slice(from, from + MOST_CANDIDATES)
        .find((each) => !this.taken.has(each.id) && fits(record, each));
      if (!found) return true;
      this.idOf.set(record, found.id);
      this.taken.add(found.id);
      paired.push(record);
      return false;
    });
    return paired;
  }
}
