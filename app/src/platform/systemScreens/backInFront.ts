import { AppState } from 'react-native';

/** Settles when the app next comes to the front. */
export const backInFront = (): Promise<void> =>
  new Promise((resolve) => {
    const changes = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      changes.remove();
      resolve();
    });
  });
