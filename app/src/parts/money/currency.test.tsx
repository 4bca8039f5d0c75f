import { screen } from '@testing-library/react-native';
import { JournalProvider } from '@/root/JournalProvider';
import { fill, press, renderApp, setPin } from '@test/support/renderApp';

test('the currency is settled by the first cost that is saved, and not by one that is discarded', async () => {
  await renderApp();
  await setPin();
  const { journal } = screen.UNSAFE_getByType(JournalProvider).props;
  async function typeCost() {
    await press('Add activity');
    await press('Someone else');
    await fill('Cost', '12');
    await screen.findByText(/^\$12/);
  }

  await typeCost();
  await press('Back');
  await press('Discard');
  await screen.findByText(/No activities yet/);
  expect(journal.preferences().currency).toBeNull();

  await typeCost();
  await press('Save');
  await screen.findByText(/^Saved for/);
  expect(journal.preferences().currency).toBe('USD');
});
