import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { File, Paths } from 'expo-file-system';
import { device, discardDevice, newDevice } from '@test/support/device';
import { photoApps, pickResult } from '@test/support/photoApps';
import { jpegFrame, LOCATION, shownSize, takenSideways } from '@test/support/pictures';
import { say } from '@/wording/problems';
import { sweepCache } from '../cache/cache';
import { heldPick } from './picked';
import { pickPhotos } from './pickPhotos';
import { preparePhoto } from './preparePhoto';

beforeEach(newDevice);
afterAll(discardDevice);

const pick = (room = 10, ticket = 'one') => pickPhotos({ source: 'library', room, ticket });

const picturesInCache = () =>
  readdirSync(join(device.folder, 'cache'), { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );

test('a picked photo is encoded again, smaller and without its location, and no plain copy stays', async () => {
  photoApps().picks = [takenSideways(jpegFrame(4000, 3000))];
  const [{ image, thumbnail }] = (await pick()).photos;
  expect([shownSize(image), shownSize(thumbnail)]).toEqual([
    { width: 1200, height: 1600 },
    { width: 240, height: 320 },
  ]);
  expect(Buffer.from(image).includes(LOCATION)).toBe(false);
  expect(picturesInCache()).toEqual([]);
});

test('bytes are prepared like a file, and a small picture is not enlarged', async () => {
  expect(shownSize((await preparePhoto(jpegFrame(90, 60))).image)).toEqual({ width: 90, height: 60 });
  await expect(preparePhoto(Buffer.from('hello'))).rejects.toRefuse('not a picture');
  expect(picturesInCache()).toEqual([]);
});

test('each file that is left out has its cause, and the others are kept', async () => {
  const good = jpegFrame(8, 8);
  photoApps().picks = [Buffer.from('hello'), good, Buffer.alloc(50 * 2 ** 20 + 1), good, good];
  const { photos, problems } = await pick(2);
  expect(photos).toHaveLength(2);
  expect(problems.map((problem) => say(problem)).join(' ')).toMatch(
    /not a picture.*over 50 MB.*up to 10 photos/,
  );
  expect(picturesInCache()).toEqual([]);
});

test('a sweep spares a pick that is under way, and nothing else', async () => {
  new File(Paths.cache, 'export.csv').write('Sam');
  photoApps().picks = [jpegFrame(8, 8), jpegFrame(9, 9)];
  const onChosen = () => void sweepCache();
  expect((await pickPhotos({ source: 'library', room: 2, ticket: 'one', onChosen })).photos).toHaveLength(2);
  expect(picturesInCache()).toEqual([]);
});

test('a pick that outlived the app survives the sweep, and goes only to the draft that asked last', async () => {
  new File(Paths.cache, 'ticket').write('last');
  photoApps().pending = pickResult([jpegFrame(8, 8)]);
  await sweepCache();
  expect(readdirSync(join(device.folder, 'cache'))).toEqual([]);
  expect(heldPick('earlier')).toBeUndefined();
  expect((await heldPick('last')).photos).toHaveLength(1);
});
