import { BLANK_ACTIVITY, BLANK_CONTACT, STATUSES } from '@/domain/records';
import { startOn } from '@/domain/time';
import { findActivity } from '@/journal/activities/read';
import { deleteActivity, rateActivity, saveActivity } from '@/journal/activities/write';
import { deleteContact, saveContact } from '@/journal/contacts/write';
import { deleteTest, saveTest, setTold } from '@/journal/health/write';
import { deleteNote, saveNote } from '@/journal/notes/write';
import { photoIdsOf, storeDraftPhotos } from '@/journal/photos';
import { deleteTag, mergeTags } from '@/journal/tags';
import { exportActivities } from '@/transfer/export/csv';
import { exportTests } from '@/transfer/export/tests';
import { exportPeople } from '@/transfer/export/vcard';
import { mergePeople } from '../support/contacts';
import { NOW } from '../support/journal';

export const EXPORTS = [exportActivities, exportPeople, exportTests];

const NAMES = ['Sam', 'Sam', 'Ana', 'Лена'];
const TAGS = ['walk', 'gig', 'Été'];
const PHOTO = { image: new Uint8Array([1]), thumbnail: new Uint8Array([2]) };

/** What the owner did, on either device. Each text that they write is `v` and its time, so the later is the greater. */
export function newHistory() {
  let now = NOW;
  const ids = new Set();
  return {
    tick: () => (now += 1001),
    newId: () => [...ids.add((ids.size + 1).toString(16).padStart(20, 'a'))].at(-1),
    ids,
    /** The people who were on an activity when its notes got each text. */
    peopleAt: new Map(),
  };
}

async function pick(journal, table, number) {
  const rows = await journal.all(`select * from ${table} order by ${table === 'tags' ? 'nameKey' : 'id'}`);
  return rows[number % rows.length];
}

/** An edit of one record of a table, which does nothing while the table is empty. */
const onOneOf =
  (table, edit) =>
  async (journal, history, [number, ...picks]) => {
    const row = await pick(journal, table, number);
    if (row) await edit(journal, row, { history, picks, now: history.tick() });
  };

async function writeActivity(journal, history, stored, [one, other, tag]) {
  const now = history.tick();
  const chosen = [
    await pick(journal, 'contacts', one),
    other % 3 ? null : await pick(journal, 'contacts', other / 3),
  ];
  const people = [...new Map(chosen.filter(Boolean).map((person) => [person.id, person])).values()];
  const tagNames = TAGS.filter((_, index) => tag & (1 << index));
  history.peopleAt.set(`v${now}`, [...people.map(({ id }) => id), ...stored.deletedPeople]);
  await saveActivity(journal, { ...stored, people, tagNames, notes: `v${now}` }, now);
}

const writeTest = (journal, id, now) =>
  saveTest(
    journal,
    { id, day: '2026-10-01', results: [{ infection: 'HIV', result: 'negative' }], note: `v${now}` },
    now,
  );

const writeNote = (journal, id, contactId, now) =>
  saveNote(journal, { id, contactId, day: '2026-11-01', flag: 'green', text: `v${now}` }, now);

export const EDITS = {
  async addPerson(journal, history, [name, status, photos]) {
    const now = history.tick();
    const photoIds = await storeDraftPhotos(journal, photos % 3 ? [] : [PHOTO], now);
    const values = { name: NAMES[name % 4], status: STATUSES[status % 3], notes: `v${now}` };
    await saveContact(journal, { ...BLANK_CONTACT, id: history.newId(), ...values, photoIds }, now);
  },
  editPerson: onOneOf('contacts', async (journal, person, { now }) => {
    const photoIds = await photoIdsOf(journal, person.id);
    await saveContact(journal, { ...person, notes: `${person.notes} v${now}`.trim(), photoIds }, now);
  }),
  mergePeople: onOneOf('contacts', async (journal, kept, { picks, now }) => {
    const other = await pick(journal, 'contacts', picks[0]);
    if (other.id !== kept.id) await mergePeople(journal, kept.id, other.id, now);
  }),
  deletePerson: onOneOf('contacts', (journal, { id }) => deleteContact(journal, id)),

  addActivity(journal, history, [day, ...picks]) {
    const start = startOn(`2026-11-0${1 + (day % 3)}`, '19:00');
    const blank = {
      ...BLANK_ACTIVITY,
      ...start,
      id: history.newId(),
      kind: 'both',
      cost: 12.5,
      rating: null,
    };
    return writeActivity(journal, history, blank, picks);
  },
  editActivity: onOneOf('activities', async (journal, { id }, { history, picks }) =>
    writeActivity(journal, history, await findActivity(journal, id), picks),
  ),
  rate: onOneOf('activities', (journal, { id }, { now }) =>
    rateActivity(
      journal,
      id,
      { overall: 4, chemistry: 3, satisfaction: 5, seeAgain: null, note: `v${now}` },
      now,
    ),
  ),
  deleteActivity: onOneOf('activities', (journal, { id }) => deleteActivity(journal, id)),

  mergeTags: onOneOf('tags', async (journal, kept, { picks }) => {
    const other = await pick(journal, 'tags', picks[0]);
    if (other.id !== kept.id) await mergeTags(journal, kept.id, other.id);
  }),
  deleteTag: onOneOf('tags', (journal, { id }) => deleteTag(journal, id)),

  addNote: onOneOf('contacts', (journal, { id }, { history, now }) =>
    writeNote(journal, history.newId(), id, now),
  ),
  editNote: onOneOf('notes', (journal, { id, contactId }, { now }) => writeNote(journal, id, contactId, now)),
  deleteNote: onOneOf('notes', (journal, { id }) => deleteNote(journal, id)),

  addTest: (journal, history) => writeTest(journal, history.newId(), history.tick()),
  editTest: onOneOf('tests', (journal, { id }, { now }) => writeTest(journal, id, now)),
  tell: onOneOf('tests', async (journal, { id }, { picks, now }) => {
    const person = await pick(journal, 'contacts', picks[0]);
    if (person) await setTold(journal, id, person.id, true, now);
  }),
  deleteTest: onOneOf('tests', (journal, { id }) => deleteTest(journal, id)),
};
