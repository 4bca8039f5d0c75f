export function indexBy<T>(rows: readonly T[], key: keyof T): Map<string, T> {
  const index = new Map<string, T>();
  for (const row of rows) index.set(row[key] as string, row);
  return index;
}

export const byId = <T extends { id: string }>(rows: readonly T[]): Map<string, T> => indexBy(rows, 'id');

export function groupBy<T>(rows: readonly T[], keyOf: (row: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return groups;
}
