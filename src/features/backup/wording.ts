import { countOf } from '@/domain/text';

export const sizeOf = (bytes: number): string =>
  bytes < 999_500 ? `${Math.round(bytes / 1000)} kB` : `${(bytes / 1e6).toFixed(1)} MB`;

export const holdings = (activities: number, people: number, photos: number): string =>
  `${countOf(activities, 'activity', 'activities')}, ${countOf(people, 'person', 'people')} and ${countOf(photos, 'photo')}`;
