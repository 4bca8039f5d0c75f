import { QueryClientProvider, QueryObserver } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BLANK_CONTACT } from '@/domain/records';
import { deleteContact, saveContact } from '@/journal/contacts/write';
import { ALL_LIVE } from '@/toolkit/queryKeys';
import { drawnBy } from '@test/support/drawing';
import { press, renderApp, setPin } from '@test/support/renderApp';
import { generateJournal } from '../../../bench/generateJournal';
import { JournalProvider } from './JournalProvider';

const SIZE = { seed: 1, activities: 300, people: 40, photos: 40, photoBytes: 3000 };

const arriving = (go, sign) =>
  drawnBy(async () => {
    await go();
    await screen.findAllByText(sign);
  });

test('People, a profile and Trends are each drawn once, and covered screens stay still', async () => {
  await renderApp();
  await setPin();
  const { journal } = screen.UNSAFE_getByType(JournalProvider).props;
  await act(() => generateJournal(journal, { ...SIZE, now: Date.now() }));
  await arriving(async () => undefined, 'Planned');

  // The limits are a little above what is drawn today, with React Native's own components counted.
  const people = await arriving(() => press('People', 'tab'), /last seen/);
  const rows = screen.getAllByText(/last seen/);
  expect(['PersonRow', 'Picture'].map(people.times)).toEqual([rows.length, rows.length]);
  expect(['ActivityRow', 'ActivityIndicator'].map(people.times)).toEqual([0, 0]);
  expect(people.renders).toBeLessThanOrEqual(1200);
  expect(people.commits).toBeLessThanOrEqual(18);

  const profile = await arriving(() => act(async () => fireEvent.press(rows[0])), 'Plan a date');
  expect(['ProfileHeader', 'PersonRow', 'ActivityIndicator'].map(profile.times)).toEqual([1, 0, 0]);
  await press('Back');

  const trends = await arriving(() => press('Trends', 'tab'), 'Compatibility');
  expect(['Charts', 'PersonRow', 'ActivityIndicator'].map(trends.times)).toEqual([1, 0, 0]);
  expect(trends.commits).toBeLessThanOrEqual(6);
});

test('by the time that a write is announced, nothing that was read before it counts as fresh', async () => {
  await renderApp();
  await setPin();
  await screen.findByText(/No activities yet/);
  const { journal } = screen.UNSAFE_getByType(JournalProvider).props;
  const cache = screen.UNSAFE_getByType(QueryClientProvider).props.client.getQueryCache();
  let marks;
  journal.subscribe(() => {
    marks = cache.findAll({ queryKey: ALL_LIVE }).map(({ state }) => state.isInvalidated);
  });
  await act(() => journal.write(async () => undefined));
  expect(new Set(marks)).toEqual(new Set([true]));
});

test('a covered screen reads nothing after an addition, but catches up at once after a deletion', async () => {
  await renderApp();
  await setPin();
  const { journal } = screen.UNSAFE_getByType(JournalProvider).props;
  const add = (name) =>
    drawnBy(() =>
      act(() => saveContact(journal, { ...BLANK_CONTACT, id: name, name, photoIds: [] }, Date.now())),
    );
  const listed = () =>
    ['Ada', 'Bea', 'Cy'].filter((name) => screen.queryByText(name, { includeHiddenElements: true }));
  await add('Ada');
  await arriving(() => press('People', 'tab'), 'Ada');
  await arriving(() => press('Settings'), 'Back up');

  await add('Bea');
  expect(listed()).toEqual(['Ada']);

  await drawnBy(() => act(() => deleteContact(journal, 'Ada')));
  expect(listed()).toEqual(['Bea']);

  await act(() => jest.advanceTimersByTimeAsync(1000));
  await add('Cy');
  expect(listed()).toEqual(['Bea']);

  await arriving(() => press('Back'), 'Cy');
  expect(listed()).toEqual(['Bea', 'Cy']);
});

test('a screen that comes back as a write is announced, as after Save, is read once', async () => {
  await renderApp();
  await setPin();
  await screen.findByText(/No activities yet/);
  const { journal } = screen.UNSAFE_getByType(JournalProvider).props;
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  const queryFn = jest.fn(async () => (await journal.select('contacts')).map(({ name }) => name));
  const beneath = new QueryObserver(client, { queryKey: [...ALL_LIVE, 'beneath'], queryFn, initialData: [] });
  journal.subscribe(() => beneath.subscribe(() => undefined));

  const ada = { ...BLANK_CONTACT, id: 'Ada', name: 'Ada', photoIds: [] };
  await drawnBy(() => act(() => saveContact(journal, ada, Date.now())));
  expect(beneath.getCurrentResult().data).toEqual(['Ada']);
  expect(queryFn).toHaveBeenCalledTimes(1);
});
