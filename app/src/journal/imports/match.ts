import { differences } from '@/domain/fields';
import type {
  Identity,
  ImportedNote,
  ImportedRecords,
  ImportedTest,
  NoteWords,
  OnProgress,
} from '@/domain/imported';
import type { Fields } from '@/domain/fields';
import { nameKey } from '@/domain/text';
import type { Reader } from '../store/access';
import { fromStored, TABLES } from '../tables';
import type { Directory } from './directory';
import { withMarks } from './fingerprints';
import { matchActivities } from './matchActivities';
import type { ActivityMatch } from './matchActivities';
import { matchCards } from './matchCards';
import type { CardMatch } from './matchCards';

interface ExportedMatch {
  key: string;
  /** The journal has another version of it. */
  isChange: boolean;
  /** That version is the older one. */
  isSafe: boolean;
}

export type NoteMatch = ImportedNote & ExportedMatch;
export type TestMatch = ImportedTest & ExportedMatch;

/** What of a file is not in the journal yet, or is there in another version. */
export interface Matches {
  activities: ActivityMatch[];
  cards: CardMatch[];
  notes: NoteMatch[];
  tests: TestMatch[];
  /** How many of the file's records are there already. */
  known: number;
  /** The ids of the contacts who have a photo. */
  pictured: Set<string>;
}

async function matchExported<T extends { identity: Identity }>(
  reader: Reader,
  table: 'notes' | 'tests',
  records: T[],
): Promise<(T & ExportedMatch)[]> {
  if (records.length === 0) return [];
  const fields: Fields = TABLES[table].values;
  const rows = new Map((await reader.select(table)).map((row) => [row.id, row]));
  return records.flatMap((record) => {
    const { id, changedAt } = record.identity;
    const row = rows.get(id);
    if (row && differences(fields, fromStored(fields, row), record).length === 0) return [];
    return {
      ...record,
      key: `${table} ${id}`,
      isChange: Boolean(row),
      isSafe: !row || changedAt > row.updatedAt,
    };
  });
}

const HASHING_SHARE = 0.7;

export async function matchImport(
  reader: Reader,
  records: ImportedRecords,
  options: { directory: Directory; now: number; words: NoteWords; onProgress: OnProgress },
): Promise<Matches> {
  const { directory, words, onProgress } = options;
  const whileHashing: OnProgress = (share) => onProgress(share * HASHING_SHARE);
  const photos =
    records.contacts.length > 0
      ? await reader.all<{ contactId: string }>('select distinct contactId from photos')
      : [];
  const pictured = new Set(photos.map(({ contactId }) => contactId));
  const cards = matchCards(await withMarks(records.contacts, 'card', whileHashing), {
    directory,
    pictured,
    words,
    byNameAlone: records.activities.length > 0,
  });

  // Where a spreadsheet tells of its people too, a name on its rows is the contact whom it tells of.
  const cardIds = new Map<string | number, string>(
    cards.flatMap(
      ({ line, name, id }) =>
        [
          [line, id],
          [nameKey(name), id],
        ] as const,
    ),
  );
  for (const activity of cards.length > 0 ? records.activities : []) {
    activity.people = activity.people.map(({ name, id }) => ({
      name,
      id: id ?? cardIds.get(activity.contactLine ?? nameKey(name)),
    }));
  }
  const activities = await matchActivities(
    reader,
    await withMarks(records.activities, 'activity', whileHashing),
    {
      ...options,
      onProgress: (share) => onProgress(HASHING_SHARE + share * (1 - HASHING_SHARE)),
    },
  );

  const keptId = (id: string): string => directory.byId.get(id)?.id ?? id;
  const matches = {
    activities,
    cards: cards.filter(({ isKnown }) => !isKnown),
    notes: await matchExported(
      reader,
      'notes',
      records.notes.map((note) => ({ ...note, contactId: keptId(note.contactId) })),
    ),
    tests: await matchExported(
      reader,
      'tests',
      records.tests.map((test) => ({ ...test, told: [...new Set(test.told.map(keptId))] })),
    ),
  };
  const lengthOf = (lists: unknown[][]): number => lists.reduce((count, { length }) => count + length, 0);
  const known =
    lengthOf([records.activities, cards, records.notes, records.tests]) - lengthOf(Object.values(matches));
  return { ...matches, known, pictured };
}
