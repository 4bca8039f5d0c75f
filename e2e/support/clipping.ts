import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

function findClipped() {
  // What scrolls sideways, such as a row of photos, is meant to run past the edge.
  const scrollsSideways = (element) => getComputedStyle(element).overflow === 'auto hidden';
  const isInRow = (element) => element && (scrollsSideways(element) || isInRow(element.parentElement));
  const clipped = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (
      !text.textContent.trim() ||
      !text.parentElement.checkVisibility({ visibilityProperty: true, opacityProperty: true })
    )
      continue;
    if (text.parentElement.closest('textarea')) continue;
    // Text that is cut short on purpose ends in an ellipsis, and opens a page that has it whole.
    if (getComputedStyle(text.parentElement).textOverflow === 'ellipsis') continue;
    // Words, since a space at the end of a line hangs outside it.
    const boxes = [...text.textContent.matchAll(/\S+/g)].flatMap((word) => {
      const range = new Range();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      return [...range.getClientRects()];
    });
    let scrollsDown = false;
    for (let holder = text.parentElement; holder; holder = holder.parentElement) {
      if (scrollsSideways(holder)) break;
      const { overflowX, overflowY } = getComputedStyle(holder);
      scrollsDown ||= overflowY === 'auto';
      if (overflowX === 'visible' && !holder.matches('button, [role=radio], [role=tab], [role=cell]'))
        continue;
      const edge = holder.getBoundingClientRect();
      const outside = ({ left, right, top, bottom }) =>
        left < edge.left - 1 ||
        right > edge.right + 1 ||
        (!scrollsDown && (top < edge.top - 2 || bottom > edge.bottom + 2));
      if (boxes.some(outside)) clipped.push(text.textContent);
    }
  }
  for (const control of document.querySelectorAll('button, input, textarea, [role=radio], [role=img]')) {
    const { left, right } = control.getBoundingClientRect();
    const past = left < -1 || right > innerWidth + 1;
    if (past && control.checkVisibility({ visibilityProperty: true }) && !isInRow(control.parentElement))
      clipped.push(control.outerHTML.slice(0, 80));
  }
  return [...new Set(clipped)];
}

/** Fails on text that runs out of its control or is cut off, and on a control that runs off the screen. */
export const expectNothingClipped = (page: Page, screen: string) =>
  expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findClipped), { message: screen, intervals: [20, 100], timeout: 3000 })
    .toEqual([]);
