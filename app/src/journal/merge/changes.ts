import { byId } from '@/domain/grouping';
import type { ImportMarks, Stamps } from '../tables';
import type { Absorbed } from './absorbed';
import { valueFieldsOf } from './contents';
import type { RecordTable } from './contents';

/** What a merge does to one table. */
export interface Changes<Row> {
  added: Row[];
  updated: Row[];
  removedIds: string[];
}

/** What turns our rows into the merged ones. A row that stays as it is must be the very same object. */
export function changesTo<Row extends { id: string }>(ours: Row[], merged: Iterable<Row>): Changes<Row> {
  const changes: Changes<Row> = { added: [], updated: [], removedIds: [] };
  const left = byId(ours);
  for (const row of merged) {
    const before = left.get(row.id);
    if (before !== row) (before ? changes.updated : changes.added).push(row);
    left.delete(row.id);
  }
  return { ...changes, removedIds: [...left.keys()] };
}

/** The two sides' people, or their tags, brought together. */
export interface Union<Row> {
  rows: Map<string, Row>;
  /** What an id of either side has become. One that neither side has stays as it is. */
  idOf: (id: string) => string;
  /** Those of either side that became one with another. */
  merges: Absorbed[];
}

type Versioned = { id: string } & Stamps & Pick<ImportMarks, 'importId'>;

/** Whether a record is still just as an import made it, and so holds nothing that its file does not. */
export const isAsImported = (row: Versioned): boolean =>
  row.importId !== null && row.updatedAt === row.createdAt;

/** Whether a record came from one of the app's own exports, which gave it the id that it had there. */
export const keptItsId = (row: Versioned & ImportMarks): boolean =>
  row.createdAt === 0 || Boolean(row.fingerprint?.startsWith('id:'));

/** Whether a photo of this time came with an imported contact's card, which made them or filled them in later. */
export const isFromCard = (photoTime: number, contact: Versioned & ImportMarks): boolean =>
  photoTime === contact.createdAt || (contact.fingerprint !== null && photoTime === contact.updatedAt);

/** Whether one version of a record is only the other, exported and imported again. */
export const isExportedCopy = (row: Versioned, other: Versioned): boolean =>
  isAsImported(row) && row.importId !== other.importId;

/** The later edit. Of two equally late, an exported copy gives way, since a file keeps less than a backup. */
function laterOf<Row extends Versioned>(ours: Row | undefined, theirs: Row): Row {
  if (!ours || theirs.updatedAt > ours.updatedAt) return theirs;
  const givesWay = isExportedCopy(ours, theirs) && !isExportedCopy(theirs, ours);
  return givesWay && theirs.updatedAt === ours.updatedAt ? theirs : ours;
}

/** Every record of either side by its id, each in its later version. */
export function laterOfEach<Row extends Versioned>(ours: Row[], theirs: Row[]): Map<string, Row> {
  const rows = byId(ours);
  for (const row of theirs) rows.set(row.id, laterOf(rows.get(row.id), row));
  return rows;
}

/** The fields in which two rows of a table differ. SQL gives yes and no as 1 and 0. */
export function fieldsThatDiffer(table: RecordTable, a: object, b: object): string[] {
  const fields = valueFieldsOf(table);
  const names: string[] = [];
  for (const name in fields) {
    const [one, other] = [Reflect.get(a, name), Reflect.get(b, name)];
    if (one !== other && (fields[name]!.column !== 'boolean' || !one !== !other)) names.push(name);
  }
  return names;
}
