import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import 'expo-router/testing-library';
import { Root } from '@/root/Root';
import { NOW, PIN } from './defaults';
import { closeDatabases } from './device';

jest.mock('expo-router/_ctx', () => ({
  ctx: jest.requireActual('expo-router/testing-library').getMockContext('app/src/app'),
}));

/** The app loads these as the PIN is typed. Compiling them on a busy machine would use up the wait for the journal. */
function loadScreens() {
  jest.requireActual('@/root/behindLock');
  const { ctx } = jest.requireMock('expo-router/_ctx');
  for (const file of ctx.keys()) ctx(file);
}

/** Starts the real app on this test's device. The clock runs on from `now`, and Jest's timer calls move it. */
export async function renderApp({ now = NOW as string | number } = {}) {
  loadScreens();
  jest.useFakeTimers({ now: new Date(now) });
  const app = render(<Root />);
  await act(async () => undefined);
  return app;
}

/** Ends the app and starts it again on the same device. */
export async function restartApp({ now = Date.now() as string | number } = {}) {
  screen.unmount();
  await closeDatabases();
  return renderApp({ now });
}

/** Presses a control, once it is there and enabled. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  // A handler that waits for a dialog returns a promise, which must not be awaited here.
  await act(async () => void fireEvent.press(control));
}

export async function fill(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function submit(name: string) {
  await press(name);
  await waitFor(() => expect(screen.queryAllByRole('button', { name }).length).toBe(0));
}

/** Goes through First run to an open journal. */
export async function setPin(pin = PIN) {
  await fill('PIN', pin);
  await fill('Confirm PIN', pin);
  await submit('Set PIN');
}

/** Goes through the Lock screen to an open journal. */
export async function unlock(pin = PIN) {
  await screen.findByRole('button', { name: 'Unlock' });
  await fill('PIN', pin);
  await submit('Unlock');
}
