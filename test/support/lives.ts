import { seeded } from '@/domain/seeded';

// Three kinds of owner, for fillWithLife.

const NAMES =
  'Sam Ana Émile Ben Lena Priya Noah Zoë Kenji Maya Tomás Ida Omar Chloé Finn Misaki Ravi Søren Lucy Jo Ines Dev Hugo Tess Ali Nina Leo Cara Jon Sam'.split(
    ' ',
  );

function firstDates() {
  const dice = seeded(3);
  const people = NAMES.map((name, index) => {
    const [daysAgo, stars] = [300 - 10 * index + dice.between(-3, 3), dice.pick([1, 2, 2, 3, 3, 3, 4, 4, 5])];
    const again = stars > 3 && daysAgo > 12 ? [[daysAgo - 8, stars - dice.between(0, 1)]] : [];
    return {
      contact: {
        name,
        howMet: dice.pick(['Hinge', 'Hinge', 'Tinder', 'Tinder', 'Bumble', 'Through friends']),
        status: stars < 3 && dice.chance(0.6) ? 'ended' : 'active',
      },
      dates: [[daysAgo, stars], ...again],
      seeAgain: stars > 3 ? 'yes' : stars < 3 ? 'no' : undefined,
      notes:
        stars === 1
          ? [[daysAgo, 'Rude to the staff.', 'red']]
          : stars === 5
            ? [[daysAgo, 'Really listens.', 'green']]
            : [],
      plan: index === 27 ? 3 : undefined,
    };
  });
  return { people };
}

const onePartner = () => ({
  soloAWeek: 0.5,
  people: [
    {
      contact: { name: 'Maya', howMet: 'At work', phone: '+44 7700 900111', birthday: '1992-11-27' },
      spells: [
        {
          from: 730,
          to: 151,
          datesAWeek: [1.5, 0.8],
          sexAWeek: [3, 2.6],
          stars: [4.3, 4],
          methods: ['pill'],
        },
        {
          from: 150,
          to: 9,
          datesAWeek: [0.8, 0.7],
          sexAWeek: [0.7, 0.5],
          stars: [3.7, 3.6],
          methods: ['pill'],
        },
      ],
      plan: 9,
      notes: [
        [140, 'New job, with long hours.'],
        [20, 'Would love a weekend by the sea.'],
      ],
    },
  ],
});

function fourPartners() {
  const partner = (name, howMet, from, aWeek, stars, methods, plan?) => ({
    contact: { name, howMet, phone: `+44 7700 900${from}` },
    dates: [[from + 5, 4]],
    spells: [{ from, to: 2, datesAWeek: [aWeek, aWeek], sexAWeek: [aWeek, aWeek], stars, methods }],
    seeAgain: 'yes',
    plan,
  });
  const results = (chlamydia) => [
    { infection: 'chlamydia', result: chlamydia },
    { infection: 'HIV', result: 'negative' },
  ];
  return {
    people: [
      partner('Jo', 'Through friends', 540, 0.9, [4.2, 4.3], ['PrEP'], 1),
      partner('Ravi', 'Feeld', 400, 0.5, [4.4, 3], ['condom', 'PrEP']),
      partner('Tess', 'Feeld', 260, 0.6, [3.4, 4.6], ['condom'], 4),
      partner('Omar', 'At a party', 120, 0.4, [3.6, 3.6], []),
    ],
    tests: [
      { daysAgo: 190, results: results('negative'), note: '' },
      { daysAgo: 98, results: results('negative'), note: '' },
      { daysAgo: 4, results: results('positive'), note: 'A week of doxycycline.' },
    ],
  };
}

export const LIVES = { firstDates: firstDates(), onePartner: onePartner(), fourPartners: fourPartners() };
