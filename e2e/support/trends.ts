import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import type { Pixels } from '@test/support/chartPixels';
import { button } from './steps';

export async function openTrends(page: Page, timeframe?: string) {
  await page.getByRole('tab', { name: 'Trends' }).click();
  if (timeframe) await button(page, timeframe).click();
}

export const chart = (page: Page, title: 'Dates' | 'Sex') =>
  page.getByRole('slider', { name: `${title} chart` });

export const ranked = (page: Page) => page.getByRole('list', { name: 'Compatibility' }).getByRole('listitem');

/** A table's cells, without its heading. */
export const cellsOf = (page: Page, name: string) =>
  page
    .getByRole('table', { name })
    .evaluate((table) =>
      [...table.querySelectorAll('[role=row]')]
        .slice(1)
        .map((row) => [...row.children].map((cell) => cell.textContent)),
    );

export async function decodePng(page: Page, png: Buffer): Promise<Pixels> {
  const { base64, ...size } = await page.evaluate(async (encoded) => {
    const bytes = Uint8Array.from(atob(encoded), (letter) => letter.charCodeAt(0));
    const image = await createImageBitmap(new Blob([bytes], { type: 'image/png' }));
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    let binary = '';
    for (let at = 0; at < data.length; at += 8192)
      binary += String.fromCharCode(...data.subarray(at, at + 8192));
    return { width, height, base64: btoa(binary) };
  }, png.toString('base64'));
  return { ...size, data: Buffer.from(base64, 'base64') };
}

export const drawnPixels = async (page: Page, title: 'Dates' | 'Sex') =>
  decodePng(page, await chart(page, title).screenshot());

export const answers = (page: Page) => page.getByRole('list', { name: 'Answers' }).getByRole('listitem');

/** Presses Share, and reads the draft that the browser is given. */
export async function shareDraft(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share').click()]);
  const message = readFileSync(await download.path(), 'utf8');
  const png = Buffer.from(/image\/png.*?\r\n\r\n([^-]+)/s.exec(message)![1], 'base64');
  return { name: download.suggestedFilename(), message, png };
}
