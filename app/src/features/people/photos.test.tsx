import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { becomes, stayAway } from '@test/support/appState';
import { device } from '@test/support/device';
import { photoApps, pickResult } from '@test/support/photoApps';
import { jpegFrame, shownSize, takenSideways } from '@test/support/pictures';
import { fill, press, renderApp, restartApp, setPin, unlock } from '@test/support/renderApp';
import * as photos from '@/journal/photos';
import { holdPick } from '@/platform/photos/picked';
import { filesAt } from '../../../../scripts/files';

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

const plainPhotos = () => filesAt(`${device.folder}/cache`).filter((file) => /\.jpe?g$/.test(file));

/** Opens the camera, which Android's library will never report back from. */
async function leaveForCamera() {
  photoApps().picks = new Promise(() => undefined);
  await press('Camera');
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  await becomes('background');
}

test('a photo that the end of the app took with it is said to be lost', async () => {
  let comeBack;
  photoApps().picks = new Promise((resolve) => (comeBack = resolve));
  await press('Camera');
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  // A new process knows of no pick.
  holdPick('', undefined);
  await restartApp();
  comeBack([]);
  await unlock();
  expect(await screen.findByText(/the photo did not reach it/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Sam')).toBeOnTheScreen();
});

if (Platform.OS === 'android')
  describe('[platform] when Android destroys the window during a pick', () => {
    test('the photo that it kept reaches its draft, and a later pick says why it cannot open', async () => {
      await leaveForCamera();
      photoApps().pending = pickResult([PHOTO]);
      // The app's code runs on, and its new window opens locked.
      await stayAway(600);
      await unlock();
      await waitFor(() => expect(pictures()).toHaveLength(1));
      expect(plainPhotos()).toEqual([]);
      await press('Add photos');
      expect(await screen.findByText(/close Diary fully/)).toBeOnTheScreen();
    });

    test("a photo that it did not keep is said to be lost, and the camera's file is swept", async () => {
      await leaveForCamera();
      pickResult([PHOTO]);
      await becomes('active');
      await act(() => jest.advanceTimersByTimeAsync(31_000));
      expect(await screen.findByText(/the photo did not reach it/)).toBeOnTheScreen();
      expect(plainPhotos()).toEqual([]);
    });
  });

test('a photo opens in a viewer that zooms, and that a lock takes away', async () => {
  photoApps().picks = [PHOTO, PHOTO];
  await press('Add photos');
  await waitFor(() => expect(pictures()).toHaveLength(2));
  await press('Save');
  await press(/^Sam/);
  await press('Photo 2 of 2');
  expect(screen.UNSAFE_getByType(Gallery).props.maxScale).toBeGreaterThan(1);
  await press('Previous photo');
  expect(await screen.findByRole('img', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
  await stayAway(90);
  await screen.findByRole('button', { name: 'Unlock' });
  expect(pictures()).toEqual([]);
});

test('[platform] a photo taken while the app locked reaches its draft', async () => {
  let comeBack;
  photoApps().picks = new Promise((resolve) => (comeBack = resolve));
  await press('Camera');
  await stayAway(600);
  await screen.findByRole('button', { name: 'Unlock' });
  await act(async () => comeBack([PHOTO]));
  await unlock();
  await waitFor(() => expect(pictures()).toHaveLength(1));
});

test('a photo that cannot be stored says why, and the draft stays', async () => {
  photoApps().picks = [PHOTO];
  device.writeError = 'database or disk is full';
  await press('Add photos');
  expect(await screen.findByText(/No photo was added. The device is out of space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Sam')).toBeOnTheScreen();
});
