import { t } from '@lingui/core/macro';
import type { Detail } from '@/domain/merge';
import { formatBirthday } from '@/ui/dates';

const LINES: Record<Detail, (value: string) => string> = {
  name: (name) => t`Also entered as: ${name}`,
  nickname: (nickname) => t`Other nickname: ${nickname}`,
  phone: (phone) => t`Other phone: ${phone}`,
  email: (email) => t`Other e-mail: ${email}`,
  birthday(stored) {
    const birthday = formatBirthday(stored);
    return t`Other birthday: ${birthday}`;
  },
  howMet: (howMet) => t({ message: `Also met: ${howMet}`, comment: 'A second answer to “How you met”' }),
};

/** What a merge writes into the notes for a detail that differed. */
export const mergedLine = (detail: Detail, value: string): string => LINES[detail](value);
