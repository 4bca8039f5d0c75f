import { ask } from './questions';
import type { FilePass } from './reading';
import { libraries } from './libraries';

export const ENCODINGS = [
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'macintosh',
  'shift_jis',
  'gb18030',
  'big5',
  'euc-kr',
  'utf-8',
] as const;

/** chardet names the standard that a Windows code page extends, when a file uses nothing beyond it. */
const CODE_PAGES: Record<string, string> = {
  'iso-8859-2': 'windows-1250',
  'iso-8859-7': 'windows-1253',
  'iso-8859-8': 'windows-1255',
};
/** By a few names chardet cannot tell one Latin code page from another, and most such files are Western. */
const WESTERN_ODDS = 2;
const SAMPLE_BYTES = 20_000;

/** A file that is not Unicode does not say what it is, so the preview shows one of its words in each encoding. */
function askEncoding(pass: FilePass, bytes: Uint8Array): string | undefined {
  const { legacyHookDecode, normalizeEncoding } = libraries.encoding;
  const from = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - 200);
  const sample = bytes.subarray(from, from + SAMPLE_BYTES);
  const [likely] = libraries
    .analyse(sample)
    .map(({ name, confidence }) => {
      const standard = normalizeEncoding(name) ?? '';
      const encoding = ENCODINGS.find((each) => each === (CODE_PAGES[standard] ?? standard));
      return { encoding, weight: encoding === ENCODINGS[0] ? confidence * WESTERN_ODDS : confidence };
    })
    .filter(({ encoding }) => encoding)
    .sort((a, b) => b.weight - a.weight);
  const word = /[a-z]{0,12}[^\0-\x7f][^\0-\x20,;:"]{0,12}/i.exec(legacyHookDecode(sample, 'windows-1252'))!;
  const letters = sample.subarray(word.index, word.index + word[0].length);
  return ask(pass, {
    id: 'encoding',
    topic: 'encoding',
    options: ENCODINGS.map((value) => ({ value, text: legacyHookDecode(letters, value) })),
    answer: likely?.encoding ?? ENCODINGS[0],
  });
}

/** A file's text a piece at a time, each with the share of the file before it. It can be gone through again. */
export type FileText = Iterable<[piece: string, share: number]>;

const PIECE_BYTES = 256 * 1024;

const decoded = (bytes: Uint8Array, encoding: string, fatal = false): FileText => ({
  *[Symbol.iterator]() {
    const decoder = new libraries.encoding.TextDecoder(encoding, { fatal });
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      const piece = decoder.decode(bytes.subarray(at, at + PIECE_BYTES), {
        stream: at + PIECE_BYTES < bytes.length,
      });
      yield [piece.replaceAll('\0', ''), at / bytes.length];
    }
  },
});

function isUtf8(bytes: Uint8Array): boolean {
  try {
    // Each piece is let go as soon as it is known to decode.
    Array.from(decoded(bytes, 'utf-8', true), () => undefined);
    return true;
  } catch {
    return false;
  }
}

export const textOf = (pass: FilePass, bytes: Uint8Array): FileText =>
  decoded(
    bytes,
    libraries.encoding.getBOMEncoding(bytes) ?? (isUtf8(bytes) ? 'utf-8' : askEncoding(pass, bytes)!),
  );
