import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { takenSideways } from '@test/support/pictures';
import { button, tab } from './steps';

export const textbox = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function pickPhotos(page: Page, ...files: Buffer[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photos').click()]);
  await chooser.setFiles(files.map((buffer, at) => ({ name: `${at}.jpg`, mimeType: 'image/jpeg', buffer })));
}

/** From any tab to the People tab, with a new contact whose fields are given by their labels. */
export async function addContact(page: Page, fields: Record<string, string>, photos: Buffer[] = []) {
  await tab(page, 'People').click();
  await button(page, 'Add contact').click();
  for (const [label, text] of Object.entries(fields)) await textbox(page, label).fill(text);
  if (photos.length > 0) {
    await pickPhotos(page, ...photos);
    await expect(button(page, `Photo ${photos.length}`)).toBeVisible();
  }
  await button(page, 'Save').click();
  await expect(button(page, 'Add contact')).toBeVisible();
}

/** From a profile, and back to it. */
export async function addNote(page: Page, text: string, flag?: 'Green flag' | 'Red flag') {
  await button(page, 'Add a note').click();
  await textbox(page, 'Note').fill(text);
  if (flag) await button(page, flag).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Add a note')).toBeVisible();
}

/** A real JPEG with a location, stored on its side. Upright, it is `top` above and white below. */
export async function cameraPhoto(page: Page, top = 'red') {
  const base64 = await page.evaluate((color) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2000, height: 1500 });
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, 2000, 1500);
    context.fillStyle = color;
    context.fillRect(0, 0, 1000, 1500);
    return canvas.toDataURL('image/jpeg').split(',')[1];
  }, top);
  return takenSideways(Buffer.from(base64, 'base64'));
}
