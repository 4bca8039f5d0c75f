import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { stayAway } from '@test/support/appState';
import { device } from '@test/support/device';
import { photoApps, pickResult } from '@test/support/photoApps';
import { jpegFrame, shownSize, takenSideways } from '@test/support/pictures';
import { fill, press, renderApp, restartApp, setPin, unlock } from '@test/support/renderApp';
import * as photos from '@/journal/photos';

const PHOTO = takenSideways(jpegFrame(4000, 3000));

beforeEach(async () => {
  await renderApp();
  await setPin();
  await press('People', 'tab');
  await press('Add contact');
  await fill('Name', 'Sam');
});

const pictures = () =>
  screen.queryAllByTestId('picture', { includeHiddenElements: true }).map(({ props }) => props);

test('refused access is explained, with a way to the settings, and the contact still saves', async () => {
  photoApps().allowed = { library: false, camera: false };
  await press('Add photos');
  expect(await screen.findByText(/not allowed to see your photos/)).toBeOnTheScreen();
  await press('Camera');
  expect(await screen.findByText(/not allowed to use the camera/)).toBeOnTheScreen();
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Sam' })).toBeOnTheScreen();
});

test('ten photos are taken, drawn from one read with no cache, and gone from the screen at a lock', async () => {
  const readPhotos = jest.spyOn(photos, 'readPhotos');
  photoApps().picks = Array(11).fill(PHOTO);
  await press('Add photos');
  await waitFor(() => expect(pictures()).toHaveLength(10));
  expect(screen.getByText(/the rest were left out/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
  expect(readPhotos).toHaveBeenCalledTimes(1);
  const [{ source, cachePolicy }] = pictures();
  expect(cachePolicy).toBe('none');
  expect(shownSize(Buffer.from(source.uri.split(',')[1], 'base64'))).toEqual({ width: 240, height: 320 });

  await stayAway(90);
  await screen.findByRole('button', { name: 'Unlock' });
  expect(pictures()).toEqual([]);
  await unlock();
  await waitFor(() => expect(pictures()).toHaveLength(10));
});

test('a photo taken while the system ended the app, or while it locked, reaches its draft', async () => {
  photoApps().picks = new Promise(() => undefined);
  await press('Camera');
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  photoApps().pending = pickResult([PHOTO]);
  await restartApp();
  await unlock();
  await waitFor(() => expect(pictures()).toHaveLength(1));
  expect(screen.getByDisplayValue('Sam')).toBeOnTheScreen();

  let comeBack;
  photoApps().picks = new Promise((resolve) => (comeBack = resolve));
  await press('Camera');
  await stayAway(600);
  await screen.findByRole('button', { name: 'Unlock' });
  await act(async () => comeBack([PHOTO]));
  await unlock();
  await waitFor(() => expect(pictures()).toHaveLength(2));
});

test('a photo that cannot be stored says why, and the draft stays', async () => {
  photoApps().picks = [PHOTO];
  device.writeError = 'database or disk is full';
  await press('Add photos');
  expect(await screen.findByText(/No photo was added. The device is out of space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Sam')).toBeOnTheScreen();
});
