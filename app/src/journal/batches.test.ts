import fc from 'fast-check';
import { emptyJournal } from '@test/support/journal';
import { rowsOf } from './batches';

test('a value that every row has is stored as it would be from each', async () => {
  const journal = await emptyJournal();
  const rows = ['a', 'b'].map((id) => ({ id, filled: '["half \ud83d"]', createdAt: 1_795_003_215_015 }));
  await journal.write((writer) => writer.create('imports', rows));
  expect(await journal.all('select id, filled, createdAt, typeof(createdAt) type from imports')).toEqual(
    rows.map((row) => ({ ...row, filled: '["half \ufffd"]', type: 'integer' })),
  );
});

test('rows that pass as JSON keep their text and numbers, with half an emoji replaced', async () => {
  const awkward = fc.string({
    unit: fc.constantFrom(...'\\"\'u[]{d8 \né🙂', '\ud83d', '\\ud83d', 'null', '1e3'),
  });
  const texts = fc.sample(awkward, { seed: 1, numRuns: 60 });
  const numbers = [0, 12.5, 0.07, 99_999_999.99, 1_795_003_215_015];
  const journal = await emptyJournal();
  const rows = texts.map((filled, at) => ({ id: `${at}`, filled, createdAt: numbers[at % numbers.length] }));
  await journal.write((writer) => writer.create('imports', rows));
  const expected = rows.map((row) => ({ ...row, filled: row.filled.toWellFormed() }));
  expect(await rowsOf(journal, 'imports', ['id', 'filled', 'createdAt'])).toEqual(expected);
  expect(await journal.all('select id, filled, createdAt from imports order by rowid')).toEqual(expected);
});
