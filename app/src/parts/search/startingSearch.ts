import { handOver } from '@/toolkit/handOver';

/** What the next Search screen opens with. */
export const startingSearch = handOver<string>();
