import { amountIn, checkAmount } from '@/domain/money';
import type { Activity, ActivityValues, RatingValues, Start } from '@/domain/records';
import { wallOf } from '@/domain/time';
import { joinIds, joinNames, splitIds, splitNames } from './csvCells';
import { readProtection, typedMethods } from './import/spreadsheet/names';
import { readCancelled, readSeeAgain, readTick } from './import/spreadsheet/words';

interface Headed {
  /** As Export writes it. */
  heading: string;
  /** Other headings that people give it, likeliest first, in lower case. */
  alsoHeaded: string;
}

/** A column that holds one field, whatever the rest of the file says. */
interface FieldColumn<T> extends Headed {
  /** Not called for null, which is an empty cell. */
  write(value: T): string;
  /** Not called for an empty cell. A cell for which it gives undefined goes into the notes. */
  read(cell: string, file: { isExport: boolean }): T | undefined;
}

/** A column that import/spreadsheet reads together with others, or by the habits of the whole file. */
interface JointColumn extends Headed {
  cellOf(activity: Activity): string | number | null | undefined;
}

type JointValue = keyof Start | 'kind' | 'durationMin' | 'place' | 'notes';
type JointRating = 'overall' | 'chemistry' | 'satisfaction' | 'note';
type OwnValues = Omit<ActivityValues, JointValue> & Omit<RatingValues, JointRating>;
type FieldColumns = { [Name in keyof OwnValues]: FieldColumn<NonNullable<OwnValues[Name]>> };

const tick = (heading: string, alsoHeaded = '', read = readTick): FieldColumn<boolean> => ({
  heading,
  alsoHeaded,
  write: (isSo) => (isSo ? 'yes' : ''),
  read,
});

/** With `UTC` in front, since a spreadsheet would take a bare `+01:00` for a formula. */
function offsetOf(start: Start): string {
  const minutes = wallOf(start.day, start.time ?? '12:00') / 60_000 - Math.floor(start.startAt / 60_000);
  const clock = new Date(Math.abs(minutes) * 60_000).toISOString().slice(11, 16);
  return `UTC${minutes < 0 ? '-' : '+'}${clock}`;
}

/**
 * The columns of the journal's spreadsheet, in the order that Export writes them. A new field of an activity or a
 * rating gets one entry at the end, under the field's name, and is then exported and imported.
 */
export const CSV_COLUMNS = {
  date: {
    heading: 'Date',
    alsoHeaded:
      'when, date time, datetime, start date, started, day, start, starts, start at, when was it, when was the date, timestamp, datum, wann, fecha, data, jour, дата, 日付, 日期',
    cellOf: ({ day }) => day,
  },
  time: {
    heading: 'Time',
    alsoHeaded:
      'start time, time of day, start, starts, from, hour, at, uhrzeit, zeit, heure, hora, ora, tijd, godzina, время, 時間, 时间',
    cellOf: ({ time }) => time,
  },
  kind: {
    heading: 'Type',
    alsoHeaded: 'kind, activity, category, what, event, typ, art, tipo, тип',
    cellOf: ({ kind }) => kind,
  },
  people: {
    heading: 'People',
    alsoHeaded:
      'person, who, partner, partners, with, with whom, who with, who was it, who was it with, who was the date with, who did you see, who did you meet, whom, contact, contacts, match, companion, name, names, full name, first name, given name, guy, girl, wer, mit, mit wem, vorname, qui, avec, avec qui, prenom, nom, personne, partenaire, quien, con, con quien, pareja, nombre, persona, chi, con chi, quem, com quem, nome, wie, met wie, naam, kto, z kim, кто, с кем, имя, 名前, 相手',
    cellOf: ({ people }) => joinNames(people.map(({ name }) => name)),
  },
  place: {
    heading: 'Place',
    alsoHeaded:
      'where, location, venue, spot, restaurant, address, where was it, where did you go, ort, wo, lieu, ou, lugar, donde, luogo, dove, onde, local, miejsce, waar, место, где, 場所',
    cellOf: ({ place }) => place,
  },
  duration: {
    heading: 'Duration',
    alsoHeaded:
      'length, how long, how long was it, how long did it last, time spent, minutes, mins, min, hours, hrs, dauer, duree, duracion, durata, duur',
    cellOf: ({ durationMin }) => durationMin,
  },
  tags: {
    heading: 'Tags',
    alsoHeaded: 'tag, labels, label, keywords, categories, etiquetas',
    cellOf: ({ tags }) => joinNames(tags.map(({ name }) => name)),
  },
  notes: {
    heading: 'Notes',
    alsoHeaded:
      'note, comments, comment, description, details, remarks, thoughts, memo, summary, anything else, notizen, notiz, kommentar, commentaire, commentaires, notas, comentarios, заметки, メモ',
    cellOf: ({ notes }) => notes,
  },
  protection: {
    heading: 'Protection',
    alsoHeaded:
      'protected, condom, condoms, safe sex, did you use protection, did you use a condom, schutz, kondom, proteccion',
    write: String,
    read: readProtection,
  },
  overall: {
    heading: 'Overall',
    alsoHeaded:
      'rating, score, stars, rate, grade, how was it, how did it go, bewertung, puntuacion, valoracion, voto, cijfer, ocena, оценка, 評価',
    cellOf: ({ rating }) => rating?.overall,
  },
  chemistry: {
    heading: 'Chemistry',
    alsoHeaded: 'spark, connection, attraction, chemie, quimica',
    cellOf: ({ rating }) => rating?.chemistry,
  },
  satisfaction: {
    heading: 'Satisfaction',
    alsoHeaded: 'sex rating, sex score, pleasure, zufriedenheit, satisfaccion',
    cellOf: ({ rating }) => rating?.satisfaction,
  },
  seeAgain: {
    heading: 'See again',
    alsoHeaded:
      'would see again, seeagain, again, see them again, meet again, go again, would you go again, second date, another date, repeat',
    write: String,
    read: readSeeAgain,
  },
  offset: { heading: 'Offset', alsoHeaded: 'utc offset', cellOf: offsetOf },
  cancelled: tick('Cancelled', 'canceled', readCancelled),
  ratingNote: { heading: 'Rating note', alsoHeaded: 'rating notes', cellOf: ({ rating }) => rating?.note },
  methods: {
    heading: 'Methods',
    alsoHeaded: 'method, contraception, birth control, verhutung',
    write: joinNames,
    read: (cell, { isExport }) => (isExport ? splitNames(cell) : typedMethods(cell)),
  },
  solo: tick('Solo', 'just me'),
  someoneElse: tick('Someone else'),
  deletedPeople: { heading: 'Deleted people', alsoHeaded: '', write: joinIds, read: splitIds },
  ratingSkipped: tick('Rating skipped'),
  cost: {
    heading: 'Cost',
    alsoHeaded:
      'price, spent, how much did you spend, how much did it cost, amount, bill, kosten, preis, cout, prix, coste, precio, custo, 費用',
    write: String,
    read: (cell) => [amountIn(cell)].find((amount) => !checkAmount(amount)),
  },
} satisfies FieldColumns & Record<string, JointColumn | FieldColumn<unknown>>;

export type CsvField = keyof typeof CSV_COLUMNS;

const COLUMNS = Object.entries<JointColumn | FieldColumn<unknown>>(CSV_COLUMNS);

export const FIELD_COLUMNS = COLUMNS.filter(([, column]) => 'read' in column) as [
  keyof OwnValues,
  FieldColumn<unknown>,
][];

export const CSV_HEADINGS = COLUMNS.map(([, { heading }]) => heading);

/** Every version of Export has begun with these. */
export const FIRST_HEADINGS = CSV_HEADINGS.slice(0, 16);

export function cellsOf(activity: Activity): string[] {
  const values: Record<string, unknown> = { ...activity, ...activity.rating };
  return COLUMNS.map(([name, column]) => {
    if ('cellOf' in column) return String(column.cellOf(activity) ?? '');
    return (values[name] ?? null) === null ? '' : column.write(values[name]);
  });
}
