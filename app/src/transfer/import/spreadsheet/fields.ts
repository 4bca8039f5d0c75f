import { fold } from '@/domain/text';

export interface Row {
  line: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  rows: Row[];
}

export const MOST_COLUMNS = 256;

/** What a column can hold: its label, then the headings that people give it, likeliest first and without accents. */
const FIELDS = {
  date: [
    'Date',
    'date, when, date time, datetime, start date, started, day, start, starts, start at, when was it, when was the date, timestamp, datum, wann, fecha, data, jour, дата, 日付, 日期',
  ],
  time: [
    'Time',
    'time, start time, time of day, start, starts, from, hour, at, uhrzeit, zeit, heure, hora, ora, tijd, godzina, время, 時間, 时间',
  ],
  end: ['End time', 'end time, end, ends, ended, until, finish'],
  kind: ['Type', 'type, kind, activity, category, what, event, typ, art, tipo, тип'],
  sex: ['Sex (yes or no)', 'sex, had sex, slept together, hookup, hooked up, intimate, intimacy'],
  people: [
    'People',
    'people, person, who, partner, partners, with, with whom, who with, who was it, who was it with, who did you see, who did you meet, whom, contact, contacts, match, companion, name, names, full name, first name, guy, girl, wer, mit, mit wem, vorname, qui, avec, avec qui, prenom, nom, personne, partenaire, quien, con, con quien, pareja, nombre, persona, chi, con chi, quem, com quem, nome, wie, met wie, naam, kto, z kim, кто, с кем, имя, 名前, 相手',
  ],
  surname: [
    'Last name',
    'last name, surname, family name, nachname, nom de famille, apellido, apellidos, cognome, achternaam',
  ],
  place: [
    'Place',
    'place, where, location, venue, spot, restaurant, address, where was it, where did you go, ort, wo, lieu, ou, lugar, donde, luogo, dove, onde, local, miejsce, waar, место, где, 場所',
  ],
  duration: [
    'Duration',
    'duration, length, how long, time spent, minutes, mins, min, hours, hrs, dauer, duree, duracion, durata, duur',
  ],
  tags: ['Tags', 'tags, tag, labels, label, keywords, categories, etiquetas'],
  notes: [
    'Notes',
    'notes, note, comments, comment, description, details, remarks, thoughts, memo, summary, notizen, notiz, kommentar, commentaire, commentaires, notas, comentarios, заметки, メモ',
  ],
  protection: ['Protection', 'protection, protected, condom, condoms, safe sex, schutz, kondom, proteccion'],
  overall: [
    'Overall',
    'overall, rating, score, stars, rate, grade, how was it, how did it go, bewertung, puntuacion, valoracion, voto, cijfer, ocena, оценка, 評価',
  ],
  chemistry: ['Chemistry', 'chemistry, spark, connection, attraction, chemie, quimica'],
  satisfaction: [
    'Satisfaction',
    'satisfaction, sex rating, sex score, pleasure, zufriedenheit, satisfaccion',
  ],
  seeAgain: [
    'See again',
    'see again, would see again, seeagain, again, see them again, meet again, second date, another date, repeat',
  ],
  ratingNote: ['Rating note', 'rating note, rating notes'],
  cancelled: ['Cancelled', 'cancelled, canceled'],
  offset: ['Offset from UTC', 'offset, utc offset'],
  other: ['Notes, under its heading', ''],
  omitted: ['Leave out', ''],
} as const;

export type Field = keyof typeof FIELDS;

export const FIELD_CHOICES = Object.entries(FIELDS).map(([value, [label]]) => ({
  value: value as Field,
  label,
}));

export interface Column {
  /** Its key in the answers. */
  id: string;
  index: number;
  heading: string;
  example: string;
  field: Field;
}

export interface Match {
  field: Field;
  /** Lower is likelier. */
  rank: number;
}

const MATCHES = new Map<string, Match[]>();
for (const { value: field } of FIELD_CHOICES) {
  FIELDS[field][1].split(', ').forEach((words, rank) => {
    if (words) MATCHES.set(fold(words), [...(MATCHES.get(fold(words)) ?? []), { field, rank }]);
  });
}

/** `Rating (out of 10)`, `Partner 2` and `startDate` as `rating`, `partner` and `start date`. */
const wordsOf = (heading: string): string =>
  fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[([].*|out of|'s\b|\b[dmy]{1,4}([/.-][dmy]{1,4}){2}|hh:mm/g, ' ')
    .replace(/[\s!-@[-`{-~–—★☆⭐]+/g, ' ')
    .replace(/ (and|to)(?= |$)/g, '')
    .trim();

/** The fields that a heading may mean. */
export function matchesOf(heading: string): Match[] {
  if (heading.length > 80) return [];
  const words = wordsOf(heading);
  const core = words
    .replace(/^((my|their|the|date|activity|event|of) )+/, '')
    .replace(
      / (name|names|rating|score|level|used|of (date|activity|event|meeting)|(in )?(minutes|mins?|hours|hrs))$/,
      '',
    );
  // `Place rating` rates the place, and is not one.
  const isRating = / (rating|score)$/.test(words);
  const loose = (MATCHES.get(core) ?? []).filter(
    ({ field }) => !isRating || /overall|chemistry|satisfaction/.test(field),
  );
  return MATCHES.get(words) ?? loose.map(({ field, rank }) => ({ field, rank: rank + 0.5 }));
}

export const fieldsNamedIn = (cells: string[]): number =>
  new Set(cells.slice(0, MOST_COLUMNS).flatMap((cell) => matchesOf(cell)[0]?.field ?? [])).size;
