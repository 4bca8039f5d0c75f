import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { byBucket, readChart } from '@test/support/chartPixels';
import { addActivity } from '@test/support/journal';
import { mailApp } from '@test/support/mailApp';
import { press, renderApp, setPin } from '@test/support/renderApp';
import { JournalProvider } from '@/root/JournalProvider';

// Skia's own mock draws nothing. Here a picture is really drawn, by CanvasKit, in the real font.
jest.mock('@shopify/react-native-skia', () => {
  const mock = jest.requireActual('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit);
  const font = jest
    .requireActual('node:fs')
    .readFileSync('node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
  return {
    ...mock,
    drawAsPicture: jest.requireActual('@shopify/react-native-skia/lib/module/renderer/Offscreen')
      .drawAsPicture,
    loadData: async (_, read) => read(mock.Skia.Data.fromBytes(font)),
  };
});

const both = (day, name, overall, chemistry = overall, satisfaction = overall) => ({
  kind: 'both',
  day,
  people: [name],
  rating: { overall, chemistry, satisfaction },
});

// 3M has 14 weeks. Whether they start on Sunday or on Monday, these fall in weeks 1, 6 and 12, counted from 0.
const THREE_WEEKS = [
  both('2026-08-26', 'Sam', 2),
  both('2026-09-30', 'Sam', 5),
  both('2026-11-11', 'Sam', 4),
];

async function openTrendsWith(activities) {
  await renderApp();
  await setPin();
  await screen.findByRole('tab', { name: 'Trends' });
  const { journal } = screen.UNSAFE_getByType(JournalProvider).props;
  for (const activity of activities) await act(() => addActivity(journal, activity));
  await press('Trends', 'tab');
  await press('3M');
  await screen.findByText('Compatibility');
}

const datesChart = () => screen.getByLabelText('Dates chart');
const in3M = () => waitFor(() => expect(datesChart().props['aria-valuemax']).toBe(13));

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
  await act(async () => fireEvent(datesChart(), 'layout', { nativeEvent: { layout: { width: 324 } } }));
  await waitFor(() => expect(datesChart().findAllByType('skPath').length).toBeGreaterThan(0));

  const readings = [];
  for (let week = 13; week >= 0; week--) {
    await act(async () =>
      fireEvent(datesChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
    );
    readings[week] = /: ([\d.]+) average/.exec(datesChart().props['aria-valuetext'])?.[1];
  }
  expect(readings.map((mean) => (mean ? Number(mean) : null))).toEqual(byBucket(14, { 1: 2, 6: 5, 12: 4 }));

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

test('Acceptance 10: Share chart', async () => {
  await openTrendsWith(THREE_WEEKS);
  await in3M();
  mailApp().error = 'Another draft is open';
  await press('Share');
  await screen.findByText(/No draft was opened.*Another draft is open/);

  mailApp().error = undefined;
  await press('Share');
  await waitFor(() => expect(mailApp().drafts).toHaveLength(1));
  const [{ recipients, attachments }] = mailApp().drafts;
  expect([recipients, attachments.length]).toEqual([[], 1]);
  const picture = decode(attachments[0]);
  expect(readChart(picture, 14).stars('date')).toEqual(byBucket(14, { 1: 2, 6: 5, 12: 4 }));
  expect(readChart(picture, 14, 1).bars()).toEqual(byBucket(14, { 1: 1, 6: 1, 12: 1 }, 0));
  // Android answers "sent" whatever happened.
  expect(screen.queryByText(/\bsent\b/i)).toBeNull();
});

test('with no mail account, Share is disabled and says why', async () => {
  mailApp().hasAccount = false;
  await openTrendsWith(THREE_WEEKS);
  await screen.findByText(/set up a mail account/);
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});
