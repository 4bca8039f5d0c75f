import { handOver } from '@/toolkit/handOver';

/** The words that the next Search screen opens with. Any one of them finds a record. */
export const startingSearch = handOver<readonly string[]>();
