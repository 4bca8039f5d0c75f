import type { Page } from '@playwright/test';

/** E-mail addresses, files' names, currencies' codes, the app's name, and the people in the backup fixture. */
const UNTRANSLATED = /\S+@example\.com|[\w-]*\.(bak|csv|vcf)|\b(GBP|JPY|Diary)\b|Ana、Ben、Émile、Sam/g;

/** Whatever is shown or read aloud in Latin letters. In the pseudo-language that is only what no message gave. */
export async function bareEnglish(page: Page) {
  const texts = await page.evaluate(() => {
    const spoken = ['label', 'valuetext', 'description', 'roledescription'].map((name) => `aria-${name}`);
    const shown = [...document.body.querySelectorAll('*')].filter((element) => element.checkVisibility());
    return shown.flatMap((element) => [
      ...[...element.childNodes].flatMap((node) => (node instanceof Text ? node.data : [])),
      ...[...spoken, 'placeholder', 'title', 'alt'].map((name) => element.getAttribute(name) ?? ''),
      element.matches('textarea, input:not([type=password])') ? (element as HTMLInputElement).value : '',
    ]);
  });
  return [...new Set(texts.filter((text) => /[a-z]/i.test(text.replace(UNTRANSLATED, ''))))];
}
