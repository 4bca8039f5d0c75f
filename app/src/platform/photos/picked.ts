import { problemOf } from '@/domain/failure';
import { MOST_PHOTOS } from '@/domain/photos';
import type { Photo } from '@/domain/photos';

export type PhotoSource = 'library' | 'camera';

export interface PickRequest {
  source: PhotoSource;
  /** How many more photos there is room for. */
  room: number;
  /** A random id that the asking draft keeps, by which it alone can claim a pick that was interrupted. */
  ticket: string;
  /** The owner is back, and the slow part begins. */
  onChosen?: () => void;
}

export interface Picked {
  photos: Photo[];
  /** Why any file was left out. */
  problems: ReturnType<typeof problemOf>[];
  /** What the owner refused access to. */
  denied?: PhotoSource;
}

/** One at a time, since a decoded photo is large. A file that is refused does not cost the others. */
export async function prepareEach<T>(
  files: readonly T[],
  room: number,
  prepare: (file: T) => Promise<Photo>,
): Promise<Picked> {
  const photos: Photo[] = [];
  const problems: Picked['problems'] = [];
  for (const file of files) {
    if (photos.length === room) {
      problems.push({ code: 'photosLeftOut', most: MOST_PHOTOS });
      break;
    }
    try {
      photos.push(await prepare(file));
    } catch (error) {
      problems.push(problemOf(error));
    }
  }
  return { photos, problems };
}

let held: { ticket: string; picking: Promise<Picked> } | undefined;

/** Keeps the latest pick until its draft has it, since a lock or the system may close the editor meanwhile. */
export function holdPick(ticket: string, picking: Promise<Picked>): void {
  held = { ticket, picking };
}

/** Undefined when the pick ended with the app. */
export const heldPick = (ticket: string): Promise<Picked> | undefined =>
  held?.ticket === ticket ? held.picking : undefined;

export function releasePick(ticket: string): void {
  if (held?.ticket === ticket) held = undefined;
}
