import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { becomes } from '@test/support/appState';
import { byBucket, matcher, readPane } from '@test/support/chartPixels';
import { device } from '@test/support/device';
import { drawnBy } from '@test/support/drawing';
import { addActivity } from '@test/support/journal';
import { mailApp } from '@test/support/mailApp';
import { press, renderApp, setPin } from '@test/support/renderApp';
import { JournalProvider } from '@/root/JournalProvider';

const both = (day, name, overall, chemistry = overall, satisfaction = overall) => ({
  kind: 'both',
  day,
  people: [name],
  rating: { overall, chemistry, satisfaction },
});

// Whether weeks start on Sunday or on Monday, 13 are plotted, and these fall in weeks 0, 5 and 11.
const THREE_WEEKS = [
  both('2026-08-26', 'Sam', 2),
  both('2026-09-30', 'Sam', 5),
  both('2026-11-11', 'Sam', 4),
];

const THREE_POINTS = byBucket(13, { 0: 2, 5: 5, 11: 4 });

async function openTrendsWith(activities) {
  await renderApp();
  await setPin();
  await screen.findByRole('tab', { name: 'Trends' });
  const { journal } = screen.UNSAFE_getByType(JournalProvider).props;
  for (const activity of activities) await act(() => addActivity(journal, activity));
  await press('Trends', 'tab');
  await press('3M');
  await screen.findByText('Your year');
}

const datesChart = () => screen.getByLabelText('Dates chart');
const in3M = () => waitFor(() => expect(datesChart().props['aria-valuemax']).toBe(12));

function decode(png) {
  const { CanvasKit } = global;
  const image = CanvasKit.MakeImageFromEncoded(png);
  const size = { width: image.width(), height: image.height() };
  const format = { colorType: CanvasKit.ColorType.RGBA_8888, alphaType: CanvasKit.AlphaType.Unpremul };
  return {
    ...size,
    data: image.readPixels(0, 0, { ...size, ...format, colorSpace: CanvasKit.ColorSpace.SRGB }),
  };
}

test('Acceptance 6: Dates chart, 3M', async () => {
  await openTrendsWith(THREE_WEEKS);
  await in3M();

  await waitFor(() => expect(datesChart().findAllByType('skPath').length).toBeGreaterThan(0));

  const readings = [];
  for (let week = 12; week >= 0; week--) {
    await act(async () =>
      fireEvent(datesChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
    );
    readings[week] = / · (\d\.\d) · /.exec(datesChart().props['aria-valuetext'])?.[1];
  }
  expect(readings.map((mean) => (mean ? Number(mean) : null))).toEqual(THREE_POINTS);

  await press('Show as table');
  expect(
    within(datesChart())
      .getAllByText(/^\d\.\d\d$/)
      .map(({ props }) => props.children),
  ).toEqual(['2.00', '5.00', '4.00']);
});

test('Acceptance 7: Compatibility ranking', async () => {
  await openTrendsWith(['2026-11-01', '2026-11-02'].flatMap((day) => [both(day, 'B', 3), both(day, 'A', 5)]));
  const [first, second] = within(screen.getByLabelText('Compatibility')).getAllByRole('button');
  expect(first).toHaveTextContent('A2 ratings5.0');
  expect(second).toHaveTextContent('B2 ratings3.0');
});

test('a timeframe draws the results once, and leaves the rest alone', async () => {
  await openTrendsWith([...THREE_WEEKS, both('2026-11-01', 'Ana', 3), both('2026-11-02', 'Ana', 4)]);
  await drawnBy(in3M);
  const drawn = await drawnBy(() => press('1Y').then(() => screen.findAllByText(/four full months/)));

  expect(['Answers', 'Charts', 'Compatibility', 'TabPage', 'Filters'].map(drawn.times)).toEqual([
    1, 1, 0, 0, 0,
  ]);
  expect(drawn.commits).toBeLessThanOrEqual(3);
  expect(drawn.renders).toBeLessThanOrEqual(280);
});

async function shareByMail() {
  mailApp().error = 'Another draft is open';
  await press('Share');
  await screen.findByText(/not shared.*Another draft is open/);

  mailApp().error = undefined;
  await press('Share');
  await waitFor(() => expect(mailApp().drafts).toHaveLength(1));
  const [{ recipients, attachments }] = mailApp().drafts;
  expect([recipients, attachments.length]).toEqual([[], 1]);
  return attachments[0];
}

async function shareBySheet() {
  await press('Share');
  await waitFor(() => expect(device.shared).toMatchObject([{ type: 'image/png' }]));
  return device.shared[0].bytes;
}

test('[platform] Acceptance 10: Share chart', async () => {
  await openTrendsWith(THREE_WEEKS);
  await in3M();
  const picture = decode(await (Platform.OS === 'ios' ? shareByMail() : shareBySheet()));
  expect(readPane(picture, 13, 'ratings')).toEqual(THREE_POINTS);
  expect(readPane(picture, 13, 'satisfaction')).toEqual(THREE_POINTS);
  expect(readPane(picture, 13, 'times')).toEqual(byBucket(13, { 0: 1, 5: 1, 11: 1 }, 0));
  const isInk = matcher(picture, 'text');
  expect(Array.from({ length: 200 }, (_, x) => isInk(x, 72)).filter(Boolean).length).toBeGreaterThan(10);
  // Neither way tells whether anything was sent.
  expect(screen.queryByText(/\bsent\b/i)).toBeNull();
});

test('[platform] with no mail account a picture goes to the share sheet, and with neither Share says why', async () => {
  mailApp().hasAccount = false;
  await openTrendsWith(THREE_WEEKS);
  await press(/^Your year/);
  await screen.findByText('The last 12 months');
  await press('Share');
  await waitFor(() => expect(device.shared).toMatchObject([{ type: 'image/png' }]));
  const picture = decode(device.shared[0].bytes);
  const isDay = matcher(picture, 'both');
  const upTo = (length) => Array.from({ length }, (_, at) => at);
  const inked = upTo(picture.height).flatMap((y) => upTo(picture.width).filter((x) => isDay(x, y)));
  // Three days and the legend's key, of some 310 pixels each.
  expect(Math.round(inked.length / 310)).toBe(4);

  device.hasShareSheet = false;
  await becomes('active');
  await screen.findByText(/set up a mail account/);
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('timeframes share the day on which the journal begins, until a write moves it', async () => {
  await openTrendsWith([both('2026-01-05', 'Sam', 3), ...THREE_WEEKS]);
  const { journal } = screen.UNSAFE_getByType(JournalProvider).props;
  const plotted = (months) => waitFor(() => expect(datesChart().props['aria-valuemax']).toBe(months - 1));
  const queries = jest.spyOn(journal, 'query');
  await press('1Y');
  await plotted(11);
  expect(queries).toHaveBeenCalledTimes(2);

  await press('Activities', 'tab');
  await act(() => addActivity(journal, both('2025-12-05', 'Sam', 3)));
  await press('Trends', 'tab');
  await plotted(12);
});
