import { emptyJournal, NOW } from '@test/support/journal';
import { BLANK_CONTACT } from '@/domain/records';
import { saveContact } from '../contacts/write';
import { listPersonChoices } from './suggestions';

test('people to choose from are in the order of the alphabet, whatever their accents', async () => {
  const journal = await emptyJournal();
  for (const name of ['Zoë', 'Émile', 'ana']) {
    await saveContact(journal, { ...BLANK_CONTACT, id: name, name, photoIds: [] }, NOW);
  }
  expect((await listPersonChoices(journal)).map(({ name }) => name)).toEqual(['ana', 'Émile', 'Zoë']);
});
