import { addUp } from '@/domain/trends/totals';

/** A day's totals, from the overall ratings of its dates and its count of sex. */
export const dayWith = (day: string, ratings: number[] = [], sex = 0) => ({
  ...addUp([]),
  day,
  dates: ratings.length,
  ratedDates: ratings.length,
  overallSum: ratings.reduce((sum, stars) => sum + stars, 0),
  overallSquares: ratings.reduce((sum, stars) => sum + stars ** 2, 0),
  sex,
});
