import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { UiProvider } from '@/ui/UiProvider';
import { mailApp } from '@test/support/mailApp';
import { press } from '@test/support/renderApp';
import { ContactButtons } from './ContactButtons';

const openURL = jest.mocked(Linking.openURL);

beforeEach(() => {
  jest.useFakeTimers();
  openURL.mockClear();
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
  render(
    <QueryClientProvider client={new QueryClient()}>
      <UiProvider>
        <ContactButtons contact={{ phone: '555-1234 / 555-9876', email: 'sam@example.com' }} />
      </UiProvider>
    </QueryClientProvider>,
  );
});

test('a double tap on E-mail opens one draft, and a later tap another', async () => {
  await press('E-mail');
  await press('E-mail');
  expect(mailApp().drafts).toHaveLength(1);
  jest.advanceTimersByTime(1000);
  await press('E-mail');
  expect(mailApp().drafts).toHaveLength(2);
});

test('with two stored numbers, Call asks which', async () => {
  await press('Call');
  expect(openURL).not.toHaveBeenCalled();
  await press('555-9876');
  expect(openURL.mock.calls).toEqual([['tel:5559876']]);
});
