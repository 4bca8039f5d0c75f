import fc from 'fast-check';
import { KINDS, PROTECTIONS, SEE_AGAIN } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { shiftDay } from '@/domain/time';

const AWKWARD = [...`=+-@'",;|\\% \té寿🙂aZ1`, ' | ', 'SUM(A1)', 'no', 'N/A'];

const anyText = (...more: string[]) =>
  fc.string({ unit: fc.constantFrom(...AWKWARD, ...more), maxLength: 6 });

/** Short enough for a tag, and spaced as an editor would store it. */
const anyName = anyText()
  .map((text) => text.replace(/\s+/g, ' ').slice(0, 24).toWellFormed().trim())
  .filter(Boolean);

const names = fc.uniqueArray(anyName, { selector: nameKey, maxLength: 3 });
const stars = fc.integer({ min: 1, max: 5 });

/** Past activities with awkward text, for `addActivity`. */
export const anyEntries = fc.array(
  fc.record({
    kind: fc.constantFrom(...KINDS),
    day: fc.nat(9000).map((days) => shiftDay('2026-11-17', -days)),
    time: fc.constantFrom(null, '00:00', '02:30', '19:45', '23:59'),
    durationMin: fc.option(fc.integer({ min: 1, max: 1440 })),
    place: anyText(),
    notes: anyText('\n'),
    protection: fc.option(fc.constantFrom(...PROTECTIONS)),
    cancelled: fc.boolean(),
    someoneElse: fc.boolean(),
    ratingSkipped: fc.boolean(),
    deletedPeople: fc.subarray(['12345678901234567890', 'a1']),
    methods: names,
    people: names,
    tags: names,
    rating: fc.option(
      fc.record({
        overall: stars,
        chemistry: fc.option(stars),
        satisfaction: fc.option(stars),
        seeAgain: fc.constantFrom(...SEE_AGAIN, null),
        note: anyText('\n'),
      }),
    ),
  }),
  { minLength: 1, maxLength: 8 },
);
