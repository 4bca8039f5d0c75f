import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { Refusal } from '@/domain/failure';
import type { Problem } from '@/domain/failure';
import type { Protection } from '@/domain/records';
import { isDay, wallOf } from '@/domain/time';
import { admitActivity, newActivity } from './admit';
import { bytesOf, type Content } from './content';
import { excerpt, skip, type FilePass } from './reading';
import { readOffset, readTime } from './spreadsheet/times';
import { libraries } from './libraries';

// An export is gigabytes of other records under a DTD that is not valid. So its bytes are only searched,
// and just the few records that are wanted go through an XML parser.

const WANTED = 'HKCategoryTypeIdentifierSexualActivity';
/** The part of it to search for: few other words in an export have an x. */
const CLUE = utf8fromStringLoose('xualActivity');
const RECORD = utf8fromStringLoose('<Record');
const NEW_LINE = 10;
const LONGEST_TAG = 2000;
const LONGEST_RECORD = 20_000;
const PROTECTION: Record<string, Protection> = { 0: 'no', 1: 'yes' };

/** `2026-10-13 22:00:00 +0100`. A phone that is set to the 12-hour clock may write `10:00:00 PM`. */
function readStamp(stamp: string): { startAt: number; day: string; time: string } {
  const [, day = '', clock = '', seconds, half = '', zone = ''] =
    /^(\S{10}) (\d\d?:\d\d):([0-5]\d)(\D{0,8}) ([+-]\d\d:?\d\d)$/.exec(stamp) ?? [];
  const time = readTime(clock + half)?.time ?? '';
  const wall = time && isDay(day) ? wallOf(day, time) + Number(seconds) * 1000 : NaN;
  return { startAt: wall - (readOffset(zone) ?? NaN) * 60_000, day, time };
}

function readRecord(pass: FilePass, xml: string, line: number): void {
  let record: Record<string, string> = {};
  let used = '';
  const parser = new libraries.SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    if (name === 'Record') record = attributes;
    else if (attributes.key === 'HKSexualActivityProtectionUsed') used = attributes.value ?? '';
  });
  try {
    parser.write(xml).close();
  } catch {
    return skip(pass, line, { code: 'damagedRecord' });
  }
  if (record.type !== WANTED) return;
  const { startDate = '', endDate = '' } = record;
  const { startAt, day, time } = readStamp(startDate);
  const endAt = readStamp(endDate).startAt;
  if (Number.isNaN(startAt)) return skip(pass, line, { code: 'notAStart', cell: excerpt(startDate) });
  admitActivity(
    pass,
    newActivity({
      line,
      // Health writes every record in the zone that the phone was in when it exported, so only instants are stable.
      source: `health ${startAt} ${endAt}`,
      remarks: [],
      kind: 'sex',
      startAt,
      day,
      time,
      durationMin: Math.round((endAt - startAt) / 60_000) || null,
      protection: PROTECTION[Number.parseInt(used)] ?? 'unknown',
    }),
  );
}

/** The record that `bytes` start with, or as much of it as there is. */
function recordIn(bytes: Uint8Array): string {
  const next = find(bytes, RECORD, 1);
  const text = utf8toStringLoose(bytes.subarray(0, next < 0 ? undefined : next));
  const tag = /^<(?:[^>"']|"[^"]*"|'[^']*')*>/.exec(text)?.[0];
  return tag?.endsWith('/>') ? tag : (/^[^]*?<\/Record\s*>/.exec(text)?.[0] ?? text);
}

/** Hops between the places of the word's first byte, which the engine finds far faster than a loop here could. */
function find(bytes: Uint8Array, word: Uint8Array, from: number): number {
  for (let at = bytes.indexOf(word[0]!, from); at >= 0; at = bytes.indexOf(word[0]!, at + 1)) {
    let length = 1;
    while (length < word.length && bytes[at + length] === word[length]) length++;
    if (length === word.length) return at;
  }
  return -1;
}

function countLines(bytes: Uint8Array): number {
  let count = 0;
  for (let at = bytes.indexOf(NEW_LINE); at >= 0; at = bytes.indexOf(NEW_LINE, at + 1)) count++;
  return count;
}

export async function readAppleHealth(pass: FilePass, content: Content): Promise<void> {
  const decoder = new libraries.encoding.TextDecoder(
    libraries.encoding.getBOMEncoding(await bytesOf(content, 3)) ?? 'utf-8',
  );
  let store = new Uint8Array(0);
  let held = 0;
  let line = 1;
  let done = 0;

  function hold(chunk: Uint8Array): void {
    const old = store.subarray(0, held);
    if (held + chunk.length > store.length)
      (store = new Uint8Array(held + chunk.length + LONGEST_RECORD)).set(old);
    store.set(chunk, held);
    held += chunk.length;
  }

  /** Reads the records that start before `limit`, and lets go of that part. */
  function consume(limit: number): void {
    const bytes = store.subarray(0, held);
    let counted = 0;
    for (let at = find(bytes, CLUE, 0); at >= 0; at = find(bytes, CLUE, at + 1)) {
      const near = Math.max(counted, at - LONGEST_TAG);
      const start = near + bytes.subarray(near, at).lastIndexOf(RECORD[0]!);
      if (start >= limit) break;
      if (start < near || find(bytes.subarray(start, at), RECORD, 0) !== 0) continue;
      line += countLines(bytes.subarray(counted, start));
      counted = start + 1;
      readRecord(pass, recordIn(bytes.subarray(start, start + LONGEST_RECORD)), line);
    }
    line += countLines(bytes.subarray(counted, limit));
    store.copyWithin(0, limit, held);
    held -= limit;
  }

  for await (const chunk of content.chunks()) {
    hold(decoder.encoding === 'utf-8' ? chunk : utf8fromStringLoose(decoder.decode(chunk, { stream: true })));
    if (held > 2 * LONGEST_RECORD) consume(held - LONGEST_RECORD);
    await pass.onProgress((done += chunk.length) / content.size);
  }
  const isWhole = find(store.subarray(0, held), utf8fromStringLoose('</HealthData'), 0) >= 0;
  consume(held);

  const { activities, skipped } = pass.reading;
  const cutShort: Problem = { code: 'healthCutShort' };
  if (activities.length + skipped.length === 0)
    throw new Refusal(isWhole ? { code: 'noSexInHealth' } : cutShort);
  if (!isWhole) skip(pass, line, cutShort);
}
