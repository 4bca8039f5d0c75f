import fc from 'fast-check';
import { PAGE_SIZE } from '@/journal/activities/read';
import { FIRST_RANGE, followRows, withinRange } from './readRange';

const ROWS = Array.from({ length: 20_500 }, (_, index) => index);

test('every drawn row is read, and few others, wherever the list is scrolled or thrown', () => {
  const move = fc.oneof(fc.integer({ min: -30, max: 30 }), fc.integer({ min: -9000, max: 9000 }));
  fc.assert(
    fc.property(fc.array(move, { maxLength: 30 }), fc.integer({ min: 1, max: 45 }), (moves, height) => {
      let range = FIRST_RANGE;
      const noteDrawn = followRows((next) => (range = next));
      const drawn = new Map();
      let top = 0;
      for (const by of moves) {
        top = Math.min(20_000, Math.max(0, top + by));
        const rows = ROWS.slice(top, top + height);
        for (const [row, undraw] of drawn) if (!rows.includes(row) && undraw()) drawn.delete(row);
        for (const row of rows) if (!drawn.has(row)) drawn.set(row, noteDrawn(row));

        const read = withinRange(ROWS.slice(0, range.count), range);
        expect(rows.filter((row) => !read.includes(row))).toEqual([]);
        // Or else the list could not be scrolled on.
        expect(range.count).toBeGreaterThan(top + height);
        expect(read.length).toBeLessThanOrEqual(4 * PAGE_SIZE);
      }
    }),
    { seed: 4, numRuns: 60 },
  );
});
