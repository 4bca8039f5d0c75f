import { configure } from '@testing-library/react-native';
import { discardDevice, newDevice } from './device';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Skia's own mock draws nothing. Here a picture is really drawn, by CanvasKit, with Inter for the system's fonts.
jest.mock('@shopify/react-native-skia', () => {
  const mock = jest.requireActual('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit);
  const { Skia } = mock;
  const font = jest
    .requireActual('node:fs')
    .readFileSync('node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
  const fonts = Skia.TypefaceFontProvider.Make();
  fonts.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(font)), 'sans-serif');
  const make = Skia.ParagraphBuilder.Make.bind(Skia.ParagraphBuilder);
  Skia.ParagraphBuilder.Make = (style = {}) => make(style, fonts);
  const { drawAsPicture } = jest.requireActual('@shopify/react-native-skia/lib/module/renderer/Offscreen');
  return { ...mock, drawAsPicture };
});

// The preset's own mock would take the fake's place.
jest.unmock('expo-file-system/legacy');

// The router's test library puts this mock in Reanimated's place, and it lacks one part that the app uses.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated/mock'),
  LayoutAnimationConfig: ({ children }) => children,
}));

// @exodus/bytes takes a Buffer, which a phone lacks, to mean that TextDecoder knows more than UTF-8.
const { Buffer: nodeBuffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/utf8.js');
globalThis.Buffer = nodeBuffer;

// Nothing is laid out here, so FlashList is told the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

// The faked clock runs at its real pace. Left to itself, Testing Library would rush it while real work is under way.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
configure({ asyncUtilTimeout: 20_000 });

// React takes a stack for each element that it makes, and Jest's hundred frames make that slow.
Error.stackTraceLimit = 12;

beforeEach(newDevice);
afterAll(discardDevice);
