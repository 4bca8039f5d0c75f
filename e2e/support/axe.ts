import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** What axe finds on screen against WCAG 2.2 at levels A and AA, and against its own best practices. */
export async function accessibilityFaults(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const runOnly = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];
    const options = { runOnly, preload: false, resultTypes: ['violations' as const], selectors: false };
    const results = await (window as unknown as { axe: typeof axe }).axe.run(options);
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
  });
}

export const expectAccessible = async (page: Page) => expect(await accessibilityFaults(page)).toEqual([]);
