import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { literal, lookUp } from '../catalogue';
import type { Catalogue } from '../catalogue';

export interface Walk {
  catalogue: Catalogue;
  /** Rewrites what the owner types or imports. */
  own?: (text: string) => string;
  /** Called at each screen. */
  look: (screen: string) => Promise<unknown>;
}

/** A string is an English message, and stands for the whole of its translation. */
type Words = string | RegExp;

export type Guide = ReturnType<typeof guideOf>;

/** Steps that are written in English, and taken in any language. */
export function guideOf(page: Page, { catalogue, own = (text) => text, look }: Walk) {
  const whole = (words: Words) =>
    typeof words === 'string' ? new RegExp(`^${lookUp(catalogue, words)}$`) : words;
  const choose = (role: Parameters<Page['getByRole']>[0], name: Words) =>
    page
      .getByRole(role, { name: whole(name) })
      .first()
      .click();
  const press = (name: Words) => choose('button', name);
  const text = (words: Words) => page.getByText(whole(words)).filter({ visible: true }).first();

  async function at(screen: string, sign: Words) {
    await expect(text(sign), screen).toBeVisible();
    await expect(page.getByLabel(whole('Loading')).filter({ visible: true })).toHaveCount(0);
    await look(screen);
  }

  return {
    page,
    own,
    choose,
    press,
    text,
    at,
    /** The message, with anything after it, as in the name of a row that has a detail. */
    starting: (english: string) => new RegExp(`^${lookUp(catalogue, english)}`),
    /** The message, anywhere in a text. */
    holding: (english: string, values = {}) => new RegExp(lookUp(catalogue, english, values)),
    /** The owner's own words, anywhere in a text. */
    typed: (words: string) => new RegExp(literal(own(words))),
    fill: (label: string, value: string) =>
      page.getByLabel(whole(label)).and(page.locator('input:visible, textarea:visible')).last().fill(value),
    async visit(opener: Words, screen: string, sign: Words, closer = 'Back') {
      await press(opener);
      await at(screen, sign);
      await press(closer);
    },
    async pick(opener: string, file: Parameters<Page['setInputFiles']>[1]) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(opener)]);
      await chooser.setFiles(file);
    },
  };
}
