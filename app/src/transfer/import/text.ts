import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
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

/** What Western text does not hold, and other encodings do when they are read as Western. */
const NOT_WESTERN = /[^\0-\x7fÀ-üœ‘’“”–—…•€£°«»¡¿´½\xa0]|[À-ÿ]{3}|[ÂÃâïð][\xa0-¿€]|[a-z][‘¿]|£[a-z]/;

/** A file that is not Unicode does not say what it is, so its encoding is one of the preview's questions. */
function askEncoding(job: Job, bytes: Uint8Array): string | undefined {
  const western = legacyHookDecode(bytes, 'windows-1252');
  const word = /[a-z]{0,12}[^\0-\x7f][^\0-\x20,;:"]{0,12}/i.exec(western)!;
  const sample = bytes.subarray(word.index, word.index + word[0].length);
  return ask(job, {
    id: 'encoding',
    text: 'Which of these is spelled right?',
    options: Object.entries(OLDER_ENCODINGS).map(([value, name]) => ({
      value,
      label: `${legacyHookDecode(sample, value)} (${name})`,
    })),
    answer: NOT_WESTERN.test(western) ? undefined : 'windows-1252',
  });
}

export function textOf(job: Job, bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes);
  if (!text.includes('\ufffd') || getBOMEncoding(bytes)) return text;
  return legacyHookDecode(bytes, askEncoding(job, bytes));
}
