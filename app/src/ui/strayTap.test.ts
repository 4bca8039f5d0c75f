import { isStrayTap } from './strayTap';

const HERE = { pageX: 100, pageY: 700 };

test.each([
  ['on another control at the same spot', 'save', { pageX: 103, pageY: 698 }, 150, true],
  ['that a browser counts as a double click', 'save', { ...HERE, detail: 2 }, 150, true],
  ['that a browser counts as a new click', 'save', { ...HERE, detail: 1 }, 150, false],
  ['on the same control, as in the PIN 1122', 'edit', HERE, 150, false],
  ['on the next key', 'save', { pageX: 144, pageY: 700 }, 150, false],
  ['after a look at the new screen', 'save', HERE, 400, false],
  ['by keyboard or screen reader', 'save', {}, 150, false],
])('a second tap %s', (_, control, tap, wait, stray) => {
  isStrayTap('edit', { ...HERE, detail: 1 }, 0);
  expect(isStrayTap(control, tap, wait)).toBe(stray);
});
