import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { SaxesParser } from 'saxes';
import { Refusal } from '@/domain/failure';
import type { Protection } from '@/domain/records';
import { admitActivity, BLANK_ACTIVITY } from './admit';
import { bytesOf, type Content } from './content';
import { refuseIfMore } from './limits';
import { quoted, type Job } from './reading';

// An export is gigabytes of other records under a DTD that is not valid. So the text is only searched,
// and just the few records that are wanted go through an XML parser.

const WANTED = 'HKCategoryTypeIdentifierSexualActivity';
const LONGEST_TAG = 2000;
const LONGEST_RECORD = 20_000;
const PROTECTION: Record<string, Protection> = { 0: 'no', 1: 'yes' };

/** `2026-10-13 22:00:00 +0100` as an instant, or NaN. */
const instantOf = (stamp: string): number =>
  Date.parse(stamp.replace(/^(\S{10}) (\S{8}) ([+-]\d\d):?(\d\d)$|^.*$/s, '$1T$2$3:$4'));

function readRecord(job: Job, xml: string, line: number): void {
  const skip = (reason: string): void => refuseIfMore(job.reading.skipped.push({ line, reason }), 'faults');
  let record: Record<string, string> = {};
  let used = '';
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    if (name === 'Record') record = attributes;
    else if (attributes.key === 'HKSexualActivityProtectionUsed') used = attributes.value ?? '';
  });
  try {
    // Copied, because a slice of a string keeps the whole chunk that it came from in memory.
    parser.write(JSON.parse(JSON.stringify(xml))).close();
  } catch {
    return skip('This record is damaged.');
  }
  if (record.type !== WANTED) return;
  const { startDate = '', endDate = '' } = record;
  const startAt = instantOf(startDate);
  if (Number.isNaN(startAt)) return skip(`The start ${quoted(startDate)} is not a date and time.`);
  admitActivity(job, {
    ...BLANK_ACTIVITY,
    line,
    // Health writes every record in the zone that the phone was in when it exported, so only instants are stable.
    source: `health ${startAt} ${instantOf(endDate)}`,
    remarks: [],
    kind: 'sex',
    startAt,
    day: startDate.slice(0, 10),
    time: startDate.slice(11, 16),
    durationMin: Math.round((instantOf(endDate) - startAt) / 60_000) || null,
    protection: PROTECTION[Number.parseInt(used)] ?? 'unknown',
    people: [],
    tags: [],
  });
}

/** Where the record that starts at `start` ends, or -1 when the text stops first. */
function endOfRecord(text: string, start: number): number {
  const window = text.slice(start, start + LONGEST_RECORD);
  const tag = /^<(?:[^>"']|"[^"]*"|'[^']*')*>/.exec(window)?.[0];
  if (tag?.endsWith('/>')) return start + tag.length;
  const end = /<\/Record\s*>/.exec(window);
  return end ? start + end.index + end[0].length : -1;
}

function countLines(text: string, from: number, to: number): number {
  let count = 0;
  for (let at = text.indexOf('\n', from); at >= 0 && at < to; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

export async function readHealth(job: Job, content: Content): Promise<void> {
  const decoder = new TextDecoder(getBOMEncoding(await bytesOf(content, 3)) ?? 'utf-8');
  let text = '';
  let line = 1;
  let done = 0;

  /** Reads the records before `limit`, which lie whole in the text, and lets go of that part. */
  function consume(limit: number): void {
    let counted = 0;
    for (let at = text.indexOf(WANTED); at >= 0; at = text.indexOf(WANTED, Math.max(counted, at + 1))) {
      const near = Math.max(0, at - LONGEST_TAG);
      const start = near + text.slice(near, at).lastIndexOf('<');
      if (start >= limit) break;
      if (start < counted || !text.startsWith('<Record', start)) continue;
      line += countLines(text, counted, start);
      const end = Math.max(endOfRecord(text, start), start + 1);
      readRecord(job, text.slice(start, end), line);
      counted = start + 1;
    }
    line += countLines(text, counted, limit);
    text = text.slice(limit);
  }

  for await (const chunk of content.chunks()) {
    text += decoder.decode(chunk, { stream: true });
    if (text.length > 2 * LONGEST_RECORD) consume(text.length - LONGEST_RECORD);
    await job.onProgress((done += chunk.length) / content.size);
  }
  const isWhole = text.includes('</HealthData');
  consume(text.length);

  const { activities, skipped } = job.reading;
  const cutShort = 'This Health export is cut short, so records may be missing. Export it again.';
  if (activities.length + skipped.length === 0) {
    throw new Refusal(
      isWhole ? 'This Health export has no sexual activity in it, so there is nothing to add.' : cutShort,
    );
  }
  if (!isWhole) skipped.push({ line, reason: cutShort });
}
