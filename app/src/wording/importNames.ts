import { plural, t } from '@lingui/core/macro';
import type { NoteLabel, NoteWords } from '@/domain/imported';
import type { Tally } from '@/journal/imports/undo';
import { scoreName } from './activities';
import { formatList } from './lists';

export const NOTE_LABELS: Record<NoteLabel, () => string> = {
  Place: () => t`Place`,
  Tag: () => t`Tag`,
  Invited: () => t({ message: 'Invited', comment: 'The guests of a calendar event' }),
  Protection: () => t`Protection`,
  Methods: () => t({ message: 'Methods', comment: 'Of protection or contraception' }),
  Overall: () => scoreName('overall'),
  Chemistry: () => scoreName('chemistry'),
  Satisfaction: () => scoreName('satisfaction'),
  'See again': () => t({ message: 'See again', comment: 'Whether one would see someone again' }),
  Nickname: () => t`Nickname`,
  Phone: () => t`Phone`,
  'E-mail': () => t({ message: 'E-mail', context: 'an address' }),
  Birthday: () => t`Birthday`,
  'How you met': () => t`How you met`,
  Photo: () => t`Photo`,
  'Works at': () => t({ message: 'Works at', comment: 'Before the name of an employer' }),
  Job: () => t({ message: 'Job', comment: 'A job title on a contact card' }),
  Role: () => t({ message: 'Role', comment: 'At work, on a contact card' }),
  Address: () => t({ message: 'Address', comment: 'A postal address' }),
  Website: () => t`Website`,
  Messaging: () => t({ message: 'Messaging', comment: 'An account in a chat app' }),
  Profile: () => t({ message: 'Profile', comment: 'On a social network' }),
  Anniversary: () => t`Anniversary`,
  Date: () => t({ message: 'Date', context: 'a calendar day' }),
  Related: () => t({ message: 'Related', comment: 'A relative or partner, on a contact card' }),
};

export const noteLabel = (label: NoteLabel): string => NOTE_LABELS[label]();

export const NOTE_WORDS: NoteWords = {
  line(label, value) {
    const name = noteLabel(label);
    return t({ message: `${name}: ${value}`, comment: 'A detail and its value, as a line in the notes' });
  },
  column: (letters) => t`Column ${letters}`,
};

/** Such as `420 activities and 16 people`. */
export function tallyInWords({ activities, contacts, notes, tests, changes }: Tally): string {
  const parts = [
    activities > 0 && plural(activities, { one: '# activity', other: '# activities' }),
    contacts > 0 && plural(contacts, { one: '# person', other: '# people' }),
    notes > 0 && plural(notes, { one: '# note', other: '# notes' }),
    tests > 0 && plural(tests, { one: '# test', other: '# tests' }),
    changes > 0 && plural(changes, { one: '# change', other: '# changes' }),
  ];
  return formatList(parts.filter((part) => part !== false));
}
