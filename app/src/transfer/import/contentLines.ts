import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { refuseIfMore } from './limits';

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

const PARTS = new Set(['STANDARD', 'DAYLIGHT', 'VALARM', 'VLOCATION', 'VRESOURCE', 'PARTICIPANT']);
const HEAD = /^(?:[\w-]+\.)?([\w-]+)((?:;(?:[^:"]|"[^"]*"){0,2000})?):/;

function* unfold(text: string): Iterable<{ line: number; text: string }> {
  // iOS 5 ends a line with two carriage returns.
  const lines = text.split(/\r{0,2}\n|\r/);
  const padding = /BEGIN:\w+([ \t]*)/i.exec(text)?.[1] ?? '';
  const lineAt = (index: number): string => {
    const line = lines[index] ?? '';
    return padding && line.endsWith(padding) ? line.slice(0, -padding.length) : line;
  };
  for (let index = 0; index < lines.length; index++) {
    const line = index + 1;
    const pieces = [lineAt(index)];
    const isQuotedPrintable = /^[^:]*QUOTED-PRINTABLE/i.test(lineAt(index));
    for (; index + 1 < lines.length; index++) {
      const next = lineAt(index + 1);
      if (isQuotedPrintable && pieces.at(-1)?.endsWith('=') && !/^END:V/i.test(next)) {
        pieces.push(pieces.pop()!.slice(0, -1), next);
      } else if (/^[ \t]/.test(next)) pieces.push(next.slice(1));
      else if (next) break;
    }
    yield { line, text: pieces.join('') };
  }
}

function decodeQuotedPrintable(value: string, charset: string | undefined): string {
  const known = normalizeEncoding(charset ?? 'utf-8');
  const encoding = known && known !== 'replacement' ? known : 'utf-8';
  // Printable ASCII goes along, because it can be the second byte of a Japanese or Chinese letter.
  return value.replace(/[ -~]+/g, (run) => {
    const bytes = run.replace(/=([0-9a-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
    return legacyHookDecode(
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

/** Every card, calendar, zone and event, in the order in which they begin. */
export function componentsOf(text: string): Component[] {
  const components: Component[] = [];
  let open: Component[] = [];
  let last: Property | undefined;
  for (const { line, text: content } of unfold(text)) {
    const property = propertyOf(content.trimStart());
    if (!property) {
      // A line break that its writer did not escape, or base64 that is not indented.
      if (last && content.trim()) last.value += `\n${content}`;
      continue;
    }
    last = undefined;
    const name =
      property.name === 'BEGIN' || property.name === 'END' ? property.value.trim().toUpperCase() : '';
    if (property.name === 'BEGIN') {
      const component = { name, line, properties: [], parts: [], isWhole: false };
      if (PARTS.has(name)) open[0]?.parts.push(component);
      else refuseIfMore(components.push(component), 'entries');
      open = PARTS.has(name) ? [...open.slice(0, 1), component] : [component];
    } else if (property.name !== 'END') open.at(-1)?.properties.push((last = property));
    else if (open.at(-1)?.name === name) open.pop()!.isWhole = true;
    else if (open[0]?.name === name) open.splice(0)[0]!.isWhole = true;
  }
  return components;
}

export const allOf = ({ properties }: Component, name: string): Property[] =>
  properties.filter((property) => property.name === name);

export const firstOf = ({ properties }: Component, name: string): Property | undefined =>
  properties.find((property) => property.name === name);

export const unescapeText = (value: string): string =>
  value
    .replace(/\\([nN\\,;:"])/g, (_, letter: string) => (letter.toLowerCase() === 'n' ? '\n' : letter))
    .replace(/\r\n?/g, '\n')
    .replaceAll('\0', '')
    .normalize('NFC')
    .trim();

export const textIn = (component: Component, name: string): string =>
  unescapeText(firstOf(component, name)?.value ?? '');
