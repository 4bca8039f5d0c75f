import { countOf } from '@/domain/text';

export const sizeOf = (bytes: number): string =>
  bytes < 999_000 ? `${Math.ceil(bytes / 1000)} kB` : `${(bytes / 1e6).toFixed(1)} MB`;

export function holdings(activities: number, people: number, photos: number): string {
  const [first, second] = [
    countOf(activities, 'activity', 'activities'),
    countOf(people, 'person', 'people'),
  ];
  return photos > 0 ? `${first}, ${second} and ${countOf(photos, 'photo')}` : `${first} and ${second}`;
}
