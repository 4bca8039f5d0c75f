import { catalogueFaults } from '../scripts/catalogueFaults';

const PLURAL = '{count, plural, one {# date with {name}} other {# dates with {name}}}';
const SELECT = '{unit, select, day {Yesterday} other {Earlier}}';

test.each([
  [PLURAL, '{count, plural, other {{name}と#回}}', undefined],
  [PLURAL, '', 'missing'],
  [PLURAL, '{count, plural, other {#回}}', 'placeholders differ'],
  [PLURAL, '{count, plural, other {{Name}と#回}}', 'placeholders differ'],
  [PLURAL, '{count, plural, other {{name}と#回}', 'not valid ICU'],
  [SELECT, '{unit, select, day {Gestern} other {Früher}}', undefined],
  [SELECT, '{unit, select, Tag {Gestern} other {Früher}}', 'placeholders differ'],
])('%s as "%s" is %s', (message, translation, fault) => {
  expect(catalogueFaults({ a: { message } }, { a: { translation } })).toEqual(
    fault ? [`${fault}: ${message}`] : [],
  );
});

test('a reworded message is missing, and its old translation unused', () => {
  const catalogue = { old: { message: 'Store', translation: 'Speichern' } };
  expect(catalogueFaults({ new: { message: 'Save' } }, catalogue)).toEqual([
    'missing: Save',
    'unused: Store',
  ]);
});
