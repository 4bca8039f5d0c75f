import { byId } from '@/domain/grouping';
import type { Rows } from '../tables';
import { changesTo, laterOfEach } from './changes';
import type { Changes } from './changes';
import type { Contents, RecordTable } from './contents';

/** Records that only take their later edit, and then follow the people and activities that they name. */
type SimpleTable = Exclude<RecordTable, 'contacts' | 'tags' | 'activities' | 'ratings'>;

/** Gives the columns that a merge changes in a record's later version. `versions` are those of both sides. */
type Follow<Row> = (later: Row, versions: Row[], idOf: (id: string) => string) => Partial<Row>;

const FOLLOW: { [T in SimpleTable]: Follow<Rows[T]> } = {
  notes: ({ contactId }, _, idOf) => ({ contactId: idOf(contactId) }),
  // Someone who was told on either side has been told.
  tests(later, versions, idOf) {
    const told = [later, ...versions].flatMap((test) => JSON.parse(test.told) as string[]);
    return { told: JSON.stringify([...new Set(told.map(idOf))]) };
  },
};

function mergeTable<T extends SimpleTable>(
  table: T,
  sides: [Contents, Contents],
  idOf: (id: string) => string,
): Changes<Rows[T]> {
  const [ours, theirs] = sides.map((side) => side[table]) as [Rows[T][], Rows[T][]];
  const [here, there] = [byId(ours), byId(theirs)];
  const merged = [...laterOfEach<Rows[T]>(ours, theirs).values()].map((later) => {
    const versions = [here.get(later.id), there.get(later.id)].filter((row) => row !== undefined);
    const changes = Object.entries(FOLLOW[table](later, versions, idOf));
    const isSame = changes.every(([name, value]) => Reflect.get(later, name) === value);
    return isSame ? later : { ...later, ...Object.fromEntries(changes) };
  });
  return changesTo(ours, merged);
}

export const mergeSimpleRecords = (
  sides: [Contents, Contents],
  idOf: (id: string) => string,
): { [T in SimpleTable]: Changes<Rows[T]> } =>
  Object.fromEntries(
    (Object.keys(FOLLOW) as SimpleTable[]).map((table) => [table, mergeTable(table, sides, idOf)]),
  ) as never;
