import type { Day } from '@/domain/records';
import { DAY_MS, wallOf } from '@/domain/time';

/**
 * The id of the test that an older journal's one "last test" day becomes. The migration and Restore give the same, so
 * the test is not doubled. It is scrambled because an id shows in a URL.
 */
export const firstTestId = (day: Day): string =>
  (((wallOf(day) / DAY_MS) * 2654435761) % 2 ** 32).toString(16).padStart(8, '0');
