// These work from dumps and the history alone, and share no code with the merge.

const textsIn = (text) => text.match(/v\d+/g) ?? [];
const idsOf = (rows) => rows.map(({ id }) => id).sort();

/** Gives one name to all the ids that these dumps know to be one person. */
export function personsIn(dumps) {
  const merges = dumps.flatMap(({ absorbed }) => absorbed);
  return (id) => {
    const same = new Set([id]);
    for (const each of same)
      for (const { id: gone, intoId } of merges)
        if (each === gone || each === intoId) same.add(gone).add(intoId);
    return [...same].sort()[0];
  };
}

const peopleOn = (dump, activity) => [
  ...dump.activityPeople
    .filter(({ activityId }) => activityId === activity.id)
    .map(({ contactId }) => contactId),
  ...JSON.parse(activity.deletedPeople),
];

/** Each record's id with the latest text that any of these rows has for it. */
function latestTexts(rows, key, text) {
  const latest = {};
  for (const row of rows) if (!(latest[row[key]] > row[text])) latest[row[key]] = row[text];
  return latest;
}

export function expectNothingLost(sides, after, history) {
  const personOf = personsIn(sides);
  const all = (table) => sides.flatMap((side) => side[table]);
  for (const [table, key, text] of [
    ['activities', 'id', 'notes'],
    ['ratings', 'activityId', 'note'],
    ['notes', 'id', 'text'],
  ])
    expect(latestTexts(after[table], key, text)).toEqual(latestTexts(all(table), key, text));
  for (const table of ['tests', 'photos'])
    expect(idsOf(after[table])).toEqual([...new Set(idsOf(all(table)))]);

  expect(new Set(idsOf(after.contacts).map(personOf))).toEqual(new Set(idsOf(all('contacts')).map(personOf)));
  for (const contact of all('contacts')) {
    const isLatest = all('contacts').every(
      (row) => row.id !== contact.id || row.updatedAt <= contact.updatedAt,
    );
    const wasMerged = all('absorbed').some(
      (row) => row.id === contact.id && row.updatedAt >= contact.updatedAt,
    );
    const holder = after.contacts.find(({ id }) => personOf(id) === personOf(contact.id));
    if (isLatest && !wasMerged)
      expect(textsIn(holder.notes)).toEqual(expect.arrayContaining(textsIn(contact.notes)));
  }

  for (const activity of after.activities) {
    const people = peopleOn(after, activity).map(personOf);
    const latest = sides.flatMap((side) =>
      side.activities.filter(({ notes }) => notes === activity.notes).flatMap((row) => peopleOn(side, row)),
    );
    const typed = history.peopleAt.get(activity.notes).map(personOf);
    expect(people).toEqual(
      expect.arrayContaining(latest.map(personOf).filter((person) => typed.includes(person))),
    );
  }
  for (const test of all('tests')) {
    const kept = after.tests.find(({ id }) => id === test.id);
    expect(JSON.parse(kept.told).map(personOf)).toEqual(
      expect.arrayContaining(JSON.parse(test.told).map(personOf)),
    );
    if (test.updatedAt > kept.updatedAt) expect(kept.note).toBe(test.note);
  }
  for (const note of after.notes) {
    const owners = all('notes')
      .filter(({ id }) => id === note.id)
      .map(({ contactId }) => personOf(contactId));
    expect(owners).toContain(personOf(note.contactId));
  }
}

export function expectNothingDoubled(dump, history) {
  const personOf = personsIn([dump]);
  const [contacts, tags, activities] = [dump.contacts, dump.tags, dump.activities].map(idsOf);
  const strangers = [dump.contacts, dump.activities, dump.notes, dump.tests].flatMap(idsOf);
  expect(strangers.filter((id) => !history.ids.has(id))).toEqual([]);
  expect(new Set(contacts.map(personOf)).size).toBe(contacts.length);
  for (const activity of dump.activities) {
    const people = peopleOn(dump, activity).map(personOf);
    expect(people).toEqual([...new Set(people)]);
    expect(
      JSON.parse(activity.deletedPeople).filter((id) => contacts.map(personOf).includes(personOf(id))),
    ).toEqual([]);
  }
  for (const { contactId } of [...dump.activityPeople, ...dump.notes, ...dump.photos])
    expect(contacts).toContain(contactId);
  for (const { tagId } of dump.activityTags) expect(tags).toContain(tagId);
  for (const { activityId } of [...dump.activityPeople, ...dump.activityTags, ...dump.ratings])
    expect(activities).toContain(activityId);
}

/** What the owner would see of a journal. */
export function shownIn(dump) {
  const personOf = personsIn([dump]);
  const tagName = ({ tagId }) => dump.tags.find(({ id }) => id === tagId).name;
  return {
    people: dump.contacts.map(({ id, name, status, notes }) => [personOf(id), name, status, notes]).sort(),
    activities: dump.activities.map((activity) => [
      activity.notes,
      activity.cost,
      peopleOn(dump, activity).map(personOf).sort(),
      dump.activityTags
        .filter(({ activityId }) => activityId === activity.id)
        .map(tagName)
        .sort(),
    ]),
    ratings: dump.ratings.map(({ activityId, note }) => [activityId, note]).sort(),
    notes: dump.notes.map(({ contactId, text }) => [personOf(contactId), text]),
    tests: dump.tests.map(({ note, told }) => [note, [...new Set(JSON.parse(told).map(personOf))].sort()]),
    photos: dump.photos.map(({ id, contactId }) => [id, personOf(contactId)]),
  };
}
