import { composed } from './reading';
import { libraries } from './libraries';
import type { FileText } from './text';

// The line syntax that vCard and iCalendar share. The libraries for them give no line numbers, and throw
// away the whole file for one bad value or for vCard 2.1.

export interface Property {
  name: string;
  /** Upper-case names. The bare words of vCard 2.1 are gathered under TYPE. */
  parameters: Record<string, string | undefined>;
  value: string;
}

export interface Component {
  name: string;
  line: number;
  properties: Property[];
  /** The parts of a zone or an event, such as STANDARD or VALARM. */
  parts: Component[];
  isWhole: boolean;
}

const HEAD = /^(?:[\w-]+\.)?([\w-]+)((?:;(?:[^:"]|"[^"]*"){0,2000})?):/;

function unfold(text: string): string[] {
  const unfolded: string[] = [];
  // iOS 5 ends a line with two carriage returns.
  const lines = text.split(/\r{0,2}\n|\r/);
  const padding = /BEGIN:\w+([ \t]*)/i.exec(text)?.[1] ?? '';
  const lineAt = (index: number): string => {
    const line = lines[index] ?? '';
    return padding && line.endsWith(padding) ? line.slice(0, -padding.length) : line;
  };
  for (let index = 0; index < lines.length; index++) {
    const pieces = [lineAt(index)];
    const isQuotedPrintable = /^[^:]*QUOTED-PRINTABLE/i.test(lineAt(index));
    for (; index + 1 < lines.length; index++) {
      const next = lineAt(index + 1);
      if (isQuotedPrintable && pieces.at(-1)?.endsWith('=') && !/^END:V/i.test(next)) {
        pieces.push(pieces.pop()!.slice(0, -1), next);
      } else if (/^[ \t]/.test(next)) pieces.push(next.slice(1));
      else if (next) break;
    }
    unfolded.push(pieces.join(''));
  }
  return unfolded;
}

function decodeQuotedPrintable(value: string, charset: string | undefined): string {
  const known = libraries.encoding.normalizeEncoding(charset ?? 'utf-8');
  const encoding = known && known !== 'replacement' ? known : 'utf-8';
  // Printable ASCII goes along, because it can be the second byte of a Japanese or Chinese letter.
  return value.replace(/[ -~]+/g, (run) => {
    const bytes = run.replace(/=([0-9a-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
    return libraries.encoding.legacyHookDecode(
      Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)),
      encoding,
    );
  });
}

function propertyOf(text: string): Property | undefined {
  const [head, name = '', list = ''] = HEAD.exec(text) ?? [];
  if (!head) return undefined;
  const parameters: Property['parameters'] = {};
  for (const [, word = '', value] of list.matchAll(/;([^;=]*)(?:=((?:[^;"]|"[^"]*")*))?/g)) {
    const key = value === undefined ? 'TYPE' : word.toUpperCase();
    parameters[key] = [parameters[key], (value ?? word).replaceAll('"', '')].filter(Boolean).join(',');
  }
  const value = text.slice(head.length);
  return {
    name: name.toUpperCase(),
    parameters,
    value: /QUOTED-PRINTABLE/i.test(list) ? decodeQuotedPrintable(value, parameters.CHARSET) : value,
  };
}

/** The text from the BEGIN of one card, calendar, zone or event to that of the next. */
interface Block {
  name: string;
  line: number;
  /** About how much of the file is before it. */
  share: number;
  text: string;
}

const BEGINNING =
  /(?:^\s*|[\r\n])(BEGIN: ?(?!STANDARD|DAYLIGHT|VALARM|VLOCATION|VRESOURCE|PARTICIPANT)([\w-]+))(?=[^\w-])/gi;

/** One at a time, so that a large file is never held whole, as text or as properties. */
export function* blocksOf(text: FileText): Iterable<Block> {
  let [name, line, rest] = ['', 1, ''];
  for (const [piece, share] of text) {
    rest += piece;
    let from = 0;
    for (const match of rest.matchAll(BEGINNING)) {
      const at = match.index + match[0].length - match[1]!.length;
      const before = rest.slice(from, at);
      // The block that the last piece left open is found again at the start.
      if (name && at > 0) yield { name, line, share, text: before };
      line += before.match(/\r{0,2}\n|\r/g)?.length ?? 0;
      [name, from] = [match[2]!.toUpperCase(), at];
    }
    rest = rest.slice(from);
  }
  if (name) yield { name, line, share: 1, text: rest };
}

export function componentIn({ name, line, text }: Block): Component {
  const component: Component = { name, line, properties: [], parts: [], isWhole: false };
  let open = component;
  let last: Property | undefined;
  for (const content of unfold(text).slice(1)) {
    const property = propertyOf(content.trimStart());
    if (!property) {
      // A line break that its writer did not escape, or base64 that is not indented.
      if (last && content.trim()) last.value += `\n${content}`;
      continue;
    }
    last = undefined;
    if (property.name === 'BEGIN') {
      open = { name: property.value.trim().toUpperCase(), line, properties: [], parts: [], isWhole: false };
      component.parts.push(open);
    } else if (property.name !== 'END') open.properties.push((last = property));
    else if (property.value.trim().toUpperCase() === name) return { ...component, isWhole: true };
    else open = component;
  }
  return component;
}

export const propertiesNamed = ({ properties }: Component, name: string): Property[] =>
  properties.filter((property) => property.name === name);

export const firstOf = ({ properties }: Component, name: string): Property | undefined =>
  properties.find((property) => property.name === name);

/** V8 keeps all of a text for as long as any slice of it. */
const copyOf = (slice: string): string => (slice.length > 12 ? JSON.parse(JSON.stringify(slice)) : slice);

/** To the letter, as Export wrote it. */
export const exactText = (value: string): string =>
  copyOf(value)
    .replace(/\\([nN\\,;:"])/g, (_, letter: string) => (letter.toLowerCase() === 'n' ? '\n' : letter))
    .replace(/\r\n?/g, '\n')
    .replaceAll('\0', '');

export const unescapeText = (value: string): string => composed(exactText(value)).trim();

export const textIn = (component: Component, name: string): string =>
  unescapeText(firstOf(component, name)?.value ?? '');

const SHORTEST_UID = 8;

/** What a card or an event is known by after it has changed. A file that is written by hand may count 1, 2, 3. */
export const anchorOf = (uid: string, name: string): string | undefined =>
  uid.length >= SHORTEST_UID ? uid : (uid && `${uid} ${name}`) || undefined;
