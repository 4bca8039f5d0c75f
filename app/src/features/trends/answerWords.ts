import { plural, select, t } from '@lingui/core/macro';
import type { Day } from '@/domain/records';
import { DAYS_A_MONTH, daysBetween } from '@/domain/time';
import { LOWEST_BEST_SCORE } from '@/domain/trends/bestMatch';
import { tenths } from '@/domain/trends/figures';
import type { FrequencyLevel } from '@/domain/trends/frequencyChange';
import { rateAWeek } from '@/domain/trends/rhythm';
import type { Trends } from '@/domain/trends/trends';
import type { Ranking } from '@/journal/trends/ranking';
import { formatDay } from '@/ui/dates';
import { daysAgo } from '@/wording/ago';
import { formatList } from '@/wording/lists';
import { apartFromNamesakes, formatMean } from './figureWords';

// "Getting better", "getting worse", "more frequent" and "less frequent" appear only where a change is claimed.

export interface Answer {
  headline: string;
  /** Whole sentences. */
  figures: string[];
}

/** In days. A gap of three times the usual is told from here on, even if it is no change yet. */
const SHORTEST_LONG_GAP = 14;

/** A change is dated to within a week or two, so it is said no more exactly than that. */
function roughly(day: Day, today: Day): { part: 'early' | 'middle' | 'late'; month: string } {
  const date = Number(day.slice(8));
  return {
    part: date <= 10 ? 'early' : date <= 20 ? 'middle' : 'late',
    month: formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'longMonth' : 'monthAndYear'),
  };
}

export function ratingAnswer({ dates: { finding }, lastDays, span, today }: Trends): Answer {
  if (finding.verdict === 'nothing') {
    const when = daysAgo(lastDays.dates ?? today, today);
    return lastDays.dates && lastDays.dates < span.from
      ? { headline: t`No dates in this timeframe`, figures: [t`The last one was ${when}.`] }
      : { headline: t`No rated dates in this timeframe`, figures: [t`Rate your dates to see how they go.`] };
  }
  if (finding.verdict === 'changed') {
    const { part, month } = roughly(finding.later.from, today);
    const [now, before] = [formatMean(finding.later.mean), formatMean(finding.earlier.mean)];
    return {
      headline:
        finding.direction === 'up' ? t`Your dates are getting better` : t`Your dates are getting worse`,
      figures: [
        select(part, {
          early: `Rated ${now} since early ${month}, and ${before} before.`,
          late: `Rated ${now} since late ${month}, and ${before} before.`,
          other: `Rated ${now} since mid-${month}, and ${before} before.`,
        }),
      ],
    };
  }
  if (finding.verdict === 'tooEarly') {
    const { missing } = finding;
    return {
      headline: t`Too early to tell how your dates are going`,
      figures: [plural(missing, { one: 'Rate # more date.', other: 'Rate # more dates.' })],
    };
  }
  const { level, lean } = finding;
  const headline = t`No clear change in your dates`;
  if (lean) {
    const [now, before] = [formatMean(lean.later.mean), formatMean(lean.earlier.mean)];
    const { count } = lean.later;
    const figures = plural(count, {
      one: `Your last date was rated ${now}, after ${before} before.`,
      other: `Your last # dates average ${now}, after ${before} before.`,
    });
    return { headline, figures: [figures, t`That could still be chance.`] };
  }
  const [{ count }, mean] = [level, formatMean(level.mean)];
  return {
    headline,
    figures: [plural(count, { one: `# date, rated ${mean}.`, other: `# dates, rated ${mean} on average.` })],
  };
}

/** Per week, or per month or year where that would be less than one. */
function rateOf({ count, days }: FrequencyLevel): { per: 'week' | 'month' | 'year'; rate: number } {
  const aWeek = rateAWeek(count, days);
  const [weekly, monthly] = [tenths(aWeek), Math.round((aWeek * DAYS_A_MONTH) / 7)];
  if (weekly >= 1) return { per: 'week', rate: weekly };
  if ((aWeek * DAYS_A_MONTH) / 7 >= 1) return { per: 'month', rate: monthly };
  return { per: 'year', rate: Math.max(1, Math.round((aWeek * 365) / 7)) };
}

function rateNow(level: FrequencyLevel): string {
  const { per, rate } = rateOf(level);
  if (per === 'week')
    return plural(rate, {
      one: 'About once a week.',
      2: 'About twice a week.',
      other: 'About # times a week.',
    });
  if (per === 'month')
    return plural(rate, {
      one: 'About once a month.',
      2: 'About twice a month.',
      other: 'About # times a month.',
    });
  return plural(rate, {
    one: 'About once a year.',
    2: 'About twice a year.',
    other: 'About # times a year.',
  });
}

function rateBefore(level: FrequencyLevel): string {
  const { per, rate } = rateOf(level);
  if (level.count === 0) return t({ message: 'Before that, none.', comment: 'No sex' });
  if (per === 'week') return plural(rate, { one: 'Before that, # a week.', other: 'Before that, # a week.' });
  if (per === 'month')
    return plural(rate, { one: 'Before that, # a month.', other: 'Before that, # a month.' });
  return plural(rate, { one: 'Before that, # a year.', other: 'Before that, # a year.' });
}

function noneFor(days: number): string {
  const [weeks, months] = [Math.floor(days / 7), Math.round(days / DAYS_A_MONTH)];
  return days < 2 * DAYS_A_MONTH
    ? plural(weeks, { one: 'None in # week.', other: 'None in # weeks.' })
    : plural(months, { one: 'None in # month.', other: 'None in # months.' });
}

function frequencyHeadline(direction: 'up' | 'down', since: Day, today: Day): string {
  const { part, month } = roughly(since, today);
  return direction === 'up'
    ? select(part, {
        early: `Sex has been more frequent since early ${month}`,
        late: `Sex has been more frequent since late ${month}`,
        other: `Sex has been more frequent since mid-${month}`,
      })
    : select(part, {
        early: `Sex has been less frequent since early ${month}`,
        late: `Sex has been less frequent since late ${month}`,
        other: `Sex has been less frequent since mid-${month}`,
      });
}

export function frequencyAnswer({ sex: { finding }, lastDays, today }: Trends): Answer {
  const lastDay = lastDays.sex ?? today;
  if (finding.verdict === 'nothing') {
    const when = daysAgo(lastDay, today);
    return { headline: t`No sex in this timeframe`, figures: [t`The last time was ${when}.`] };
  }
  if (finding.verdict === 'changed') {
    const { direction, earlier, later } = finding;
    const stopped = later.count === 0;
    return {
      headline: frequencyHeadline(direction, stopped ? lastDay : later.from, today),
      figures: [stopped ? noneFor(daysBetween(lastDay, today)) : rateNow(later), rateBefore(earlier)],
    };
  }
  const { count } = finding.level;
  if (finding.verdict === 'tooEarly') {
    const weeks = Math.ceil(finding.missing / 7);
    return {
      headline: t`Too early to tell how often you have sex`,
      figures: [
        plural(weeks, { one: 'Keep logging for # more week.', other: 'Keep logging for # more weeks.' }),
      ],
    };
  }
  const [when, since] = [daysAgo(lastDay, today), daysBetween(lastDay, today)];
  const isLongGap = since >= SHORTEST_LONG_GAP && since > (3 * finding.level.days) / count;
  return {
    headline: t`No clear change in how often you have sex`,
    figures: [
      // Fewer than three are too few for a rate, so they are counted.
      count < 3
        ? plural(count, {
            one: 'Once in this timeframe.',
            2: 'Twice in this timeframe.',
            other: '# times in this timeframe.',
          })
        : rateNow(finding.level),
      ...(isLongGap ? [t`The last time was ${when}.`] : []),
    ],
  };
}

export function matchAnswer({ ranking, best }: Ranking): Answer {
  const [first] = best;
  if (!first) {
    const score = formatMean(LOWEST_BEST_SCORE);
    return {
      headline: t`No best match at the moment`,
      figures: [t`Nobody you still want to see scores ${score} or more.`],
    };
  }
  const named = best.map((person) => {
    const [name, detail] = [person.name, apartFromNamesakes(person, ranking)];
    return detail
      ? t({ message: `${name} (${detail})`, comment: 'A name, and a nickname or how you met' })
      : name;
  });
  const [name, names, score, { rated }] = [named[0]!, formatList(named), formatMean(first.score), first];
  const outranked = tenths(ranking[0]!.score) > tenths(first.score);
  return {
    headline: best.length === 1 ? t`${name} suits you best` : t`${names} suit you best`,
    figures: [
      best.length === 1
        ? plural(rated, { one: `Scores ${score} from # rating.`, other: `Scores ${score} from # ratings.` })
        : t`They tie at ${score}.`,
      ...(outranked ? [t`That is the highest of those you still want to see.`] : []),
    ],
  };
}
