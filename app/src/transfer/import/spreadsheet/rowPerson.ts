import type { ImportedContact } from '@/domain/imported';
import { STATUSES } from '@/domain/records';
import { dayOf } from '@/domain/time';
import { addToNotes } from '../admit';
import { blankContact, setAddresses, setDetail } from '../contactDetails';
import { dayIn } from './dateOrder';
import { matchesOf, type Column } from './fields';
import type { Layout } from './layout';
import type { Row } from './table';
import { isNothing } from './words';

/** Outlook writes `0/0/00` for no date. */
const isEmpty = (cell: string): boolean => isNothing(cell) || /^0+[./-]0+[./-]0+$/.test(cell);

function birthdayIn(cell: string, { dateIn, dateOrder }: Layout, now: number): string {
  if (/^--\d\d-\d\d$/.test(cell)) return cell;
  const day = dayIn(dateIn(cell), dateOrder);
  // A year of two digits is taken for this century's until it is known to be a birthday.
  if (day) return day > dayOf(now) && !/\d{4}/.test(cell) ? day.replace(/^20/, '19') : day;
  // With no year, only a month in words says which number is the day.
  const yearless = /\p{L}/u.test(cell) ? dayIn(dateIn(`${cell} 2000`), dateOrder) : undefined;
  return yearless ? yearless.replace('2000', '-') : cell;
}

/** Google joins several values with three colons. The likeliest heading, such as Mobile, comes first. */
const valuesIn = (row: Row, columns: Column[]): string[] =>
  columns
    .map((column) => ({ column, rank: matchesOf(column.heading)[0]?.rank ?? 0 }))
    .sort((a, b) => a.rank - b.rank)
    .flatMap(({ column }) => row.cells[column.index]!.split(':::').map((value) => value.trim()))
    .filter(Boolean);

export const nonEmptyIn = (row: Row, columns: Column[]): Column[] =>
  columns.filter(({ index }) => !isEmpty(row.cells[index] ?? ''));

/** The contact that a row tells of. A column that is none of a contact's fields goes into their notes. */
export function readPerson(row: Row, layout: Layout, name: string, now: number): ImportedContact {
  const { words } = layout;
  const columns = nonEmptyIn(row, layout.personal);
  const under = (wanted: Column['field']): Column[] => columns.filter(({ field }) => field === wanted);
  const contact = blankContact(
    row.line,
    under('notes')
      .map(({ index }) => row.cells[index])
      .join('\n'),
  );
  setAddresses(contact, words, {
    phones: valuesIn(row, under('phone')),
    emails: valuesIn(row, under('email')),
  });
  for (const { field, index, heading } of columns) {
    const cell = row.cells[index]!;
    const status = field === 'status' && STATUSES.find((known) => known === cell.toLowerCase());
    if (field === 'nickname' || field === 'howMet') setDetail(contact, words, field, cell);
    else if (field === 'birthday') setDetail(contact, words, field, birthdayIn(cell, layout, now), cell);
    else if (status) contact.status = status;
    else if (field !== 'notes' && field !== 'phone' && field !== 'email')
      addToNotes(contact, `${heading}: ${cell}`);
  }
  contact.name = name || contact.email || contact.phone || contact.nickname;
  return contact;
}
