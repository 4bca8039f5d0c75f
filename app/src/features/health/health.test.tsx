import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { BLANK_CONTACT } from '@/domain/records';
import { saveContact } from '@/journal/contacts/write';
import { JournalProvider } from '@/root/JournalProvider';
import { routes } from '@/toolkit/routes';
import { stayAway } from '@test/support/appState';
import { calendarApp } from '@test/support/calendarApp';
import { addActivity } from '@test/support/journal';
import { mailApp } from '@test/support/mailApp';
import { press, renderApp, setPin, unlock } from '@test/support/renderApp';

const openHealth = () => act(async () => router.navigate(routes.health));

test('a message and a reminder give no result away, and a lock during a call loses no tick', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
  await renderApp();
  await setPin();
  await screen.findByRole('tab', { name: 'Trends' });
  const { journal } = screen.UNSAFE_getByType(JournalProvider).props;
  const ana = { ...BLANK_CONTACT, id: 'ana', name: 'Ana', email: 'ana@example.com', photoIds: [] };
  await act(async () => {
    await saveContact(journal, ana, Date.now());
    await addActivity(journal, { kind: 'sex', day: '2026-06-01', people: ['Ana'] });
    await addActivity(journal, { kind: 'sex', day: '2026-11-01', people: [], someoneElse: true });
  });

  await openHealth();
  await press('Add test');
  await press('Syphilis');
  await press('Positive', 'radio');
  await press('Save');
  await press('How often do you test?');
  await press('Every 6 months', 'radio');
  await press(/^Add to my calendar/);
  await waitFor(() => expect(calendarApp().forms).toMatchObject([{ title: 'Appointment' }]));
  expect(JSON.stringify(calendarApp().forms)).toMatch(/2027-05-1[78]/);

  await press(/^Who to tell/);
  await screen.findByText('0 of 1 told');
  await press('6 months');
  await press('E-mail');
  await waitFor(() => expect(mailApp().drafts).toMatchObject([{ body: expect.stringContaining('tested') }]));
  expect(JSON.stringify([mailApp().drafts, calendarApp().forms])).not.toMatch(/syphilis|positive/i);
  await press('Told: Ana', 'checkbox');
  await screen.findByText('1 of 2 told');

  await stayAway(600);
  await unlock();
  await openHealth();
  // Later tests hide neither the list nor, behind Show more, the one test that it belongs to.
  for (const count of [1, 2]) {
    await press('Add test');
    await press('Save');
    await waitFor(() => expect(screen.getAllByText('No results recorded')).toHaveLength(count));
  }
  await press(/1 of 2 told/);
  await press(/^Told: Someone else/, 'checkbox');
  expect(await screen.findByText('Everyone has been told')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});
