import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import type { ImportedActivity, ImportedContact } from '@/domain/imported';
import type { PickedFile } from '@/platform/files/pickedFile';
import { readImport } from '@/transfer/import/readImport';
import { isSettled, type Answers, type Format, type Question } from '@/transfer/import/reading';

const USAGE = 'Usage: npm run -s inspect -- FILE [--answer ID=VALUE]...';

function openFile(path: string): PickedFile {
  const descriptor = openSync(path, 'r');
  return {
    name: basename(path),
    size: fstatSync(descriptor).size,
    async read(start, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, length, start));
    },
    close: () => closeSync(descriptor),
  };
}

const activityJson = (activity: ImportedActivity, format: Format): object => ({
  day: activity.day,
  time: activity.time,
  kind: activity.kind,
  people: activity.people,
  place: activity.place,
  tags: activity.tags,
  notes: activity.notes,
  overall: activity.rating?.overall ?? null,
  chemistry: activity.rating?.chemistry ?? null,
  satisfaction: activity.rating?.satisfaction ?? null,
  seeAgain: activity.rating?.seeAgain ?? null,
  ratingNote: activity.rating?.note ?? '',
  durationMin: activity.durationMin,
  protection: activity.protection,
  cancelled: activity.cancelled,
  // A spreadsheet's instants depend on the zone that it is read in.
  ...(format !== 'spreadsheet' && { startAt: new Date(activity.startAt).toISOString() }),
});

const contactJson = ({ line, source, remarks, photos, ...values }: ImportedContact): object => ({
  ...values,
  photos: photos.length,
});

const asText = ({ id, text, options }: Question): string =>
  [
    text,
    ...options.map(
      ({ value, label }) => `  --answer ${id}=${/\s/.test(value) ? `'${value}'` : value}  (${label})`,
    ),
  ].join('\n');

async function inspect(path: string, answers: Answers): Promise<void> {
  const file = openFile(path);
  const reading = await readImport(file, { now: Date.now(), answers }).finally(file.close);
  const { activities, contacts, skipped, questions, columns } = reading;
  if (!isSettled(reading))
    throw new Error(
      questions
        .filter(({ answer }) => !answer)
        .map(asText)
        .join('\n'),
    );
  const changed = [...activities, ...contacts].flatMap(({ line, remarks }) =>
    remarks.map((reason) => ({ line, reason })),
  );
  const json = {
    activities: activities.map((activity) => activityJson(activity, reading.format)),
    contacts: contacts.map(contactJson),
    skipped,
    changed,
  };
  console.log(JSON.stringify(json, null, 2));
  for (const question of questions.filter(({ id }) => !answers[id])) {
    console.error(`Read as ${question.answer}. ${asText(question)}`);
  }
  for (const { id, heading } of columns.filter(({ field }) => field === 'other')) {
    console.error(
      `“${heading}” matches nothing, so it went into the notes. To change that: --answer ${id}=FIELD`,
    );
  }
  if (activities.length + contacts.length === 0) {
    throw new Error(
      `Nothing can be added. ${skipped[0] ? `Line ${skipped[0].line}: ${skipped[0].reason}` : ''}`,
    );
  }
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { answer: { type: 'string', multiple: true } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const answers = Object.fromEntries((values.answer ?? []).map((pair) => pair.split(/=(.*)/s, 2)));
  // npm runs scripts from the project's root, wherever it was called.
  process.chdir(process.env.INIT_CWD ?? '.');
  await inspect(positionals[0]!, answers);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
