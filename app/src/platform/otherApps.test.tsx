import { Linking, Platform, Share } from 'react-native';
import { startOn } from '@/domain/time';
import { becomes } from '@test/support/appState';
import { calendarApp } from '@test/support/calendarApp';
import { device, savedFiles } from '@test/support/device';
import { mailApp } from '@test/support/mailApp';
import { filesAt } from '../../../scripts/files';
import { addToCalendar } from './calendar/calendar';
import { canContactBy, contactBy } from './contactApps/contactApps';
import { newStandaloneDatabase } from './database/standalone';
import { pickFile } from './files/pickFile';
import { saveFile } from './files/saveFile';
import { canSharePicture, sharePicture } from './sharing/sharePicture';
import { shareText } from './sharing/shareText';
import { systemScreenAllowanceMs } from './systemScreens/systemScreens';

const ios = Platform.OS === 'ios';
const bytesOf = (text) => new Uint8Array(Buffer.from(text));
const saved = () => savedFiles().map(({ name, bytes }) => `${name} ${bytes}`);
const copies = () => filesAt(device.folder).filter((file) => /[\\/](cache|inbox)[\\/]/.test(file));
const openURL = jest.mocked(Linking.openURL);

beforeEach(() => {
  openURL.mockClear();
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
});

describe('[platform] saving a file', () => {
  const csv = (text) => ({ name: 'diary.csv', type: 'text/csv', bytes: bytesOf(text) });

  test('it is kept in the chosen folder, over nothing, and leaves no plain copy', async () => {
    for (const text of ['one', 'two', 'three']) expect(await saveFile(csv(text))).toBe('kept');
    expect(saved()).toEqual(['diary-2.csv two', 'diary-3.csv three', 'diary.csv one']);
    expect(copies()).toEqual([]);
  });

  test('backing out, a full disk and the share sheet never count as kept', async () => {
    expect(await saveFile(csv('a'), 'share')).toBe('unknown');
    device.writeError = 'ENOSPC';
    await expect(saveFile(csv('a'))).rejects.toRefuse(/out of space/);
    device.picksFolder = false;
    expect(await saveFile(csv('a'))).toBe('notKept');
    expect(saved()).toEqual([]);
  });

  test('a backup can be saved again and again, and keeps its own name', async () => {
    const backup = await newStandaloneDatabase('diary.bak');
    await backup.fill([bytesOf('sealed')]);
    for (const to of ['folder', 'folder', 'share']) await backup.save(to);
    expect(saved()).toEqual(['diary-2.bak sealed', 'diary.bak sealed']);
    expect(device.shared).toMatchObject([{ name: 'diary.bak' }]);
  });
});

test('[platform] a file in a cloud drive has its size, is read in any order, and leaves no copy', async () => {
  device.chosenFile = { name: 'dates.csv', content: '0123456789', inCloud: true };
  const file = await pickFile();
  expect(file).toMatchObject({ name: 'dates.csv', size: 10 });
  expect([await file.read(7, 9), await file.read(0, 2)]).toEqual([bytesOf('789'), bytesOf('01')]);
  expect(copies()).toEqual([]);
  file.close();
});

describe('[platform] adding to the calendar', () => {
  const event = (time) => ({
    id: 'a',
    title: 'Appointment',
    durationMin: 90,
    ...startOn('2026-11-19', time),
  });
  const onIos = (version) => ios && jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  test("it opens the system's form, asks for no permission, and claims only what it is told", async () => {
    onIos('17.0');
    expect(await addToCalendar(event('19:30'))).toBe(ios ? 'added' : 'unknown');
    calendarApp().saves = false;
    expect(await addToCalendar(event('19:30'))).toBe(ios ? 'notAdded' : 'unknown');
    expect(calendarApp().asked).toBe(false);
    expect(calendarApp().forms[0]).toEqual({
      title: 'Appointment',
      startDate: new Date('2026-11-19T19:30Z'),
      endDate: new Date('2026-11-19T21:00Z'),
      allDay: false,
      ...(ios && { alarms: [{ relativeOffset: -60 }] }),
    });
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('a whole day stays that day in %s', async (zone) => {
    setTimeZone(zone);
    await addToCalendar(event(null));
    const [{ startDate, allDay }] = calendarApp().forms;
    const days = [startDate.getDate(), startDate.getUTCDate()];
    setTimeZone('UTC');
    expect([allDay, ...days]).toEqual([true, 19, 19]);
  });
});

if (ios)
  test('iOS 16 asks for the calendar first, and a refusal says what to do', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue('16.4');
    const event = { id: 'a', title: 'Appointment', ...startOn('2026-11-19', null) };
    expect(await addToCalendar(event)).toBe('added');
    calendarApp().allows = false;
    await expect(addToCalendar(event)).rejects.toRefuse(/Allow it in the phone's settings/);
  });

describe('[platform] mail and messages', () => {
  const picture = { name: 'chart.png', type: 'image/png', bytes: bytesOf('png') };

  test("an e-mail reaches a mail app, with or without an account in Apple's Mail", async () => {
    for (const hasAccount of [true, false]) {
      mailApp().hasAccount = hasAccount;
      expect(await canContactBy('email')).toBe(true);
      await contactBy('email', 'sam@example.com', 'Hi & bye\n?');
    }
    const link = ['mailto:sam@example.com?body=Hi%20%26%20bye%0D%0A%3F'];
    expect(openURL.mock.calls).toEqual(ios ? [link] : [link, link]);
    expect(mailApp().drafts).toMatchObject(
      ios ? [{ recipients: ['sam@example.com'], body: 'Hi & bye\n?' }] : [],
    );
  });

  test('a text carries its message as the system expects, and a call carries none', async () => {
    await contactBy('text', '+44 7700 900123', 'a&b \ud83d');
    await contactBy('call', '+44 7700 900123', 'a&b');
    expect(openURL.mock.calls).toEqual([
      [`sms:+447700900123${ios ? '&' : '?'}body=a%26b%20%EF%BF%BD`],
      ['tel:+447700900123'],
    ]);
  });

  test('a picture goes to the composer where that works, else to the share sheet', async () => {
    await sharePicture(picture, 'My chart');
    expect([mailApp().drafts.length, device.shared.length]).toEqual(ios ? [1, 0] : [0, 1]);
    mailApp().hasAccount = false;
    expect(await canSharePicture()).toBe(true);
    await sharePicture(picture, 'My chart');
    expect(device.shared.at(-1)).toEqual({ ...picture, bytes: Buffer.from('png') });
    device.hasShareSheet = false;
    expect(await canSharePicture()).toBe(false);
  });

  test('a draft is shared without waiting on the sheet, and auto-lock allows for it until the owner is back', async () => {
    let close;
    const closed = new Promise((resolve) => (close = resolve));
    const share = jest.spyOn(Share, 'share').mockReturnValue(ios ? closed : Promise.resolve({}));
    expect(await shareText('At eight')).toBe('opened');
    expect(share).toHaveBeenCalledWith({ message: 'At eight' });
    expect(systemScreenAllowanceMs()).toBeGreaterThan(0);
    close();
    await becomes('background', 'active');
    expect(systemScreenAllowanceMs()).toBe(0);
  });
});
