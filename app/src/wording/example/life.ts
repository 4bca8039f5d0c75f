import { t } from '@lingui/core/macro';
import type { TestValues } from '@/domain/records';
import type { Acquaintance, Life } from '@/journal/example/life';
import { datingApps } from '../datingApps';

/* eslint lingui/no-unlocalized-strings: ["error", { ignore: ["^[a-z]\\S*$", "^HIV$", "^\\d", "^\\+44 "] }] -- Stored codes, addresses and numbers. */

const allClear = (): TestValues['results'] =>
  ['chlamydia', 'gonorrhoea', 'HIV', 'syphilis'].map((infection) => ({ infection, result: 'negative' }));

/** Two years: a run of first dates, a relationship that fades, more first dates, and a new one that is going well. */
export function exampleLife(): Life {
  const [friends, party, climbing] = [t`Through friends`, t`At a party`, t`Climbing club`];
  const [hinge, tinder, bumble] = datingApps();
  const robin = t({ message: 'Robin', context: 'a first name for any gender' });
  const fizzled = (name: string, howMet: string, ...dates: [number, number][]): Acquaintance => ({
    contact: { name, howMet, status: 'ended' },
    dates,
    seeAgain: dates.at(-1)![1] < 3 ? 'no' : 'unsure',
  });
  return {
    soloAWeek: 0.25,
    people: [
      fizzled(t({ message: 'Chris', context: 'a first name for any gender' }), tinder, [726, 2]),
      fizzled(t({ message: 'Dana', context: 'a first name for any gender' }), hinge, [712, 3], [700, 3]),
      fizzled(t({ message: 'Kai', context: 'a first name for any gender' }), tinder, [691, 1]),
      fizzled(
        t({ message: 'Jules', context: 'a first name for any gender' }),
        party,
        [676, 4],
        [668, 3],
        [655, 2],
      ),
      fizzled(t({ message: 'Nico', context: 'a first name for any gender' }), bumble, [649, 3]),
      {
        contact: {
          name: t({ message: 'Alex', context: 'a first name for any gender' }),
          howMet: hinge,
          status: 'ended',
          phone: '+44 7700 900412',
        },
        dates: [[630, 4]],
        spells: [
          {
            from: 624,
            to: 470,
            datesAWeek: [1.6, 1.2],
            sexAWeek: [1.5, 2],
            stars: [4.2, 3.8],
            methods: ['condom'],
          },
          {
            from: 469,
            to: 350,
            datesAWeek: [1.1, 0.6],
            sexAWeek: [1.5, 0.3],
            stars: [3.5, 2.1],
            methods: ['condom'],
          },
        ],
        seeAgain: 'no',
        notes: [
          [590, t`Makes me laugh like nobody else.`, 'green'],
          [420, t`Goes silent for days after a disagreement.`, 'red'],
          [348, t`We ended it, kindly.`],
        ],
      },
      fizzled(t({ message: 'Toni', context: 'a first name for any gender' }), tinder, [290, 2]),
      fizzled(t({ message: 'Sasha', context: 'a first name for any gender' }), bumble, [268, 3], [257, 2]),
      fizzled(t({ message: 'Andrea', context: 'a first name for any gender' }), tinder, [241, 2]),
      {
        contact: {
          name: t({ message: 'Morgan', context: 'a first name for any gender' }),
          howMet: friends,
          status: 'paused',
          phone: '+44 7700 900238',
        },
        dates: [[226, 4]],
        spells: [
          {
            from: 220,
            to: 180,
            datesAWeek: [1, 1],
            sexAWeek: [0.8, 0.8],
            stars: [3.6, 3.4],
            methods: ['condom'],
          },
        ],
        seeAgain: 'unsure',
        notes: [[178, t`Working abroad for a year. We said we would keep in touch.`]],
      },
      fizzled(t({ message: 'Lou', context: 'a first name for any gender' }), hinge, [166, 2]),
      {
        contact: { name: t({ message: 'Yuki', context: 'a first name for any gender' }), howMet: bumble },
        dates: [
          [151, 3],
          [139, 3],
        ],
        seeAgain: 'unsure',
      },
      {
        contact: { name: t({ message: 'Eli', context: 'a first name for any gender' }), howMet: tinder },
        dates: [[128, 2]],
      },
      {
        contact: {
          name: robin,
          howMet: climbing,
          phone: '+44 7700 900517',
          email: 'robin@example.com',
          birthday: '1993-05-06',
          notes: t`Vegetarian. Has a dog called Miso.`,
        },
        dates: [
          [104, 4],
          [96, 4],
        ],
        spells: [
          {
            from: 90,
            to: 1,
            datesAWeek: [1.5, 2.6],
            sexAWeek: [1.6, 2.6],
            stars: [4.1, 4.7],
            methods: ['condom'],
          },
        ],
        seeAgain: 'yes',
        plan: 2,
        notes: [
          [80, t`Remembers the small things that I say.`, 'green'],
          [41, t`Always about twenty minutes late.`, 'red'],
          [6, t`Has a job interview next week. Ask how it went.`],
        ],
      },
      {
        contact: {
          name: t({ message: 'Noor', context: 'a first name for any gender' }),
          howMet: friends,
          phone: '+44 7700 900871',
        },
        dates: [
          [58, 3],
          [37, 4],
        ],
        seeAgain: 'yes',
        notes: [[37, t`Wants to see the photography exhibition.`]],
      },
      {
        contact: {
          name: t({ message: 'Sam', context: 'a first name for any gender' }),
          howMet: hinge,
          phone: '+44 7700 900123',
        },
        dates: [[12, 4]],
        seeAgain: 'yes',
        notes: [[12, t`Kind to the waiter when our order went wrong.`, 'green']],
      },
      {
        contact: { name: t({ message: 'Ari', context: 'a first name for any gender' }), howMet: party },
        plan: 5,
        notes: [[3, t`Plays the cello. Doesn’t drink.`]],
      },
    ],
    tests: [
      { daysAgo: 640, results: allClear(), note: '' },
      { daysAgo: 330, results: allClear(), note: '' },
      { daysAgo: 170, results: allClear(), note: '' },
      { daysAgo: 45, results: allClear(), note: t`${robin} and I went together.` },
    ],
  };
}
