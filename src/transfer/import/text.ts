import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { ask, type Job } from './reading';

const OLDER_ENCODINGS = {
  'windows-1252': 'Western',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  macintosh: 'Older Mac',
  shift_jis: 'Japanese',
  gbk: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  'euc-kr': 'Korean',
  'utf-8': 'UTF-8',
};

/** Western text has no run of accented letters, and no symbol inside a word. */
const NOT_WESTERN = /[\u00c0-\u00ff]{3}|[\u0080-\u009f]|[ƒ†‡ˆ‰‹›˜¤¦¨¬¯¸Ž£¹³][a-z]|[a-z][ƒ†‡ˆ‰‹˜¤¦¨¬¯¸ŽŸ‘¿¹³]/;
/** UTF-8 as it looks when read as Western. */
const MISREAD_UTF8 = /[ÂÃ][\u00a0-\u00bf]|â€|ï¿½|ðŸ/;

/** A file's text. One that is not Unicode does not say what it is, so the owner is shown the choices. */
export function textOf(job: Job, bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes, 'utf-8');
  if (!text.includes('\ufffd')) return text;
  const western = legacyHookDecode(bytes, 'windows-1252');
  if (western === text || western.includes('ï¿½')) return text;
  const word = /[a-z]{0,12}[^\0-\x7f][^\0-\x20,;:"]{0,12}/i.exec(western);
  const sample = word ? bytes.subarray(word.index, word.index + word[0].length) : bytes;
  const encoding = ask(job, {
    id: 'encoding',
    text: 'Which of these is spelled right?',
    options: Object.entries(OLDER_ENCODINGS).map(([value, name]) => ({
      value,
      label: `${legacyHookDecode(sample, value)} (${name})`,
    })),
    answer: NOT_WESTERN.test(western) || MISREAD_UTF8.test(western) ? undefined : 'windows-1252',
  });
  return legacyHookDecode(bytes, encoding ?? 'windows-1252');
}
