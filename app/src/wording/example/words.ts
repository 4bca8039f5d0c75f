import { t } from '@lingui/core/macro';
import type { LifeWords } from '@/journal/example/life';

export const lifeWords = (): LifeWords => ({
  outings: {
    coffee: {
      tag: t({ message: 'coffee', context: 'a tag in the example journal' }),
      place: t`The corner café`,
    },
    drinks: {
      tag: t({ message: 'drinks', context: 'a tag in the example journal' }),
      place: t`The wine bar`,
    },
    dinner: {
      tag: t({ message: 'dinner', context: 'a tag in the example journal' }),
      place: t`The little Italian`,
    },
    cinema: {
      tag: t({ message: 'cinema', context: 'a tag in the example journal' }),
      place: t`The old cinema`,
    },
    walk: { tag: t({ message: 'walk', context: 'a tag in the example journal' }), place: t`Riverside park` },
    gig: {
      tag: t({ message: 'live music', context: 'a tag in the example journal' }),
      place: t`The jazz cellar`,
    },
    cooking: { tag: t({ message: 'cooking', context: 'a tag in the example journal' }), place: t`My place` },
  },
  moods: {
    massage: t({ message: 'massage', context: 'a tag in the example journal' }),
    morning: t({ message: 'morning', context: 'a tag in the example journal' }),
    tired: t({ message: 'tired', context: 'a tag in the example journal' }),
  },
  home: t`My place`,
  theirPlace: t`Their place`,
  firstDates: {
    poor: [
      t`Forty minutes late, and no apology.`,
      t`I was not asked a single question.`,
      t`It felt like a job interview.`,
      t`Mostly heard about an ex.`,
    ],
    fair: [
      t`Pleasant, but I felt no spark.`,
      t`Shy at first. It got easier towards the end.`,
      t`Good company, perhaps as a friend.`,
    ],
    good: [
      t`We talked until they closed.`,
      t`Easy from the first minute.`,
      t`I laughed so much that I missed my train.`,
    ],
  },
  laterDates: {
    poor: [t`Both on our phones half the time.`, t`The same argument again.`, t`I was glad to get home.`],
    fair: [
      t`Nice enough. We were both a bit worn out.`,
      t`Talked about work, mostly.`,
      t`A slow start, then it picked up.`,
      t`Quiet, but comfortable.`,
      t`Cut short by an early start tomorrow.`,
    ],
    good: [
      t`Lost all track of time.`,
      t`Made plans for the summer.`,
      t`Got soaked on the way back and didn’t mind.`,
      t`Heard the whole story of the year abroad.`,
      t`The book I mentioned was waiting for me, wrapped.`,
      t`Took the long way home.`,
      t`Told each other things we don’t usually tell.`,
    ],
  },
});
