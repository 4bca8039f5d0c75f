import { readFileSync } from 'node:fs';
import { formatter } from '@lingui/format-po';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import type { Page } from '@playwright/test';

/** By their ids. */
export type Catalogue = Record<string, { message: string; parts: any[] }>;

export function catalogueOf(language: string): Catalogue {
  const entries = formatter().parse(readFileSync(`app/src/wording/catalogues/${language}.po`, 'utf8'), null);
  return Object.fromEntries(
    Object.entries(entries).map(([id, { message, translation }]) => [
      id,
      { message, parts: compileMessage(translation || message) },
    ]),
  );
}

export const literal = (text: string) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&').replace(/\s/g, '\\s');

const choicesOf = ([, , choices = {}]) => Object.entries(choices).filter(([name]) => name !== 'offset');

function patternOf(parts: any[], values: Record<string, string>): string {
  const patterns = parts.map((part) => {
    if (typeof part === 'string') return part === '#' ? '.+' : literal(part);
    const choices = choicesOf(part).map(([, choice]) => patternOf(choice, values));
    if (choices.length > 0) return `(?:${choices.join('|')})`;
    return part[0] in values ? literal(values[part[0]]) : '.+';
  });
  return patterns.join('');
}

/** The pattern of an English message's translations, one for each context. A plural is named by one of its forms. */
export function lookUp(catalogue: Catalogue, english: string, values: Record<string, string> = {}): string {
  const found = Object.values(catalogue).filter(
    ({ message }) => message === english || message.includes(` {${english}}`),
  );
  if (found.length === 0) throw new Error(`No message is “${english}”. Has \`npm run messages\` been run?`);
  return `(?:${found.map(({ parts }) => patternOf(parts, values)).join('|')})`;
}

/** "PIN" as "ＰＩＮ": still readable, and no longer of the Latin letters that bare English is made of. */
export const widen = (text: string) =>
  text.replace(/[a-z]/gi, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));

const widenParts = (parts: any[]) =>
  parts.map((part) => {
    if (typeof part === 'string') return widen(part);
    const choices = choicesOf(part).map(([name, choice]) => [name, widenParts(choice)]);
    return choices.length > 0 ? [part[0], part[1], Object.fromEntries(choices)] : part;
  });

/** Serves a pseudo-language in Japanese's place: Japanese itself, with not one Latin letter left in it. */
export async function servePseudoLanguage(page: Page): Promise<Catalogue> {
  const entries = Object.entries(catalogueOf('ja')).map(
    ([id, { message, parts }]) => [id, { message, parts: widenParts(parts) }] as const,
  );
  const messages = JSON.stringify(Object.fromEntries(entries.map(([id, { parts }]) => [id, parts])));
  await page.route('**/ja-*.js', async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replace(/JSON\.parse\(".*"\)/s, () => messages);
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
  return Object.fromEntries(entries);
}
