import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
});

/** Reports each state in turn, as the system would. */
export async function becomes(...statuses: AppStateStatus[]) {
  for (const status of statuses) {
    AppState.currentState = status;
    await act(async () => [...listeners].forEach((listener) => listener(status)));
  }
}

/** The phone sleeps meanwhile, so only the wall clock moves. */
export async function stayAway(seconds: number) {
  await becomes('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
  await becomes('active');
}
