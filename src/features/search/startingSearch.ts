import { handOver } from '../shell/handOver';

/** What the next Search screen opens with. */
export const startingSearch = handOver<string>();
