import { problemOf } from '@/domain/failure';
import type { Problem } from '@/domain/failure';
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
  problems: (Problem | string)[];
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
  const problems = new Set<Problem | string>();
  for (const file of files) {
    if (photos.length === room) {
      problems.add(`A contact can have up to ${MOST_PHOTOS} photos, so the rest were left out.`);
      break;
    }
    try {
      photos.push(await prepare(file));
    } catch (error) {
      problems.add(problemOf(error));
    }
  }
  return { photos, problems: [...problems] };
}

let interrupted: { ticket: string; picked: Picked } | undefined;

/** Keeps a pick whose editor was closed meanwhile, by a lock or by the system. */
export function holdPick(ticket: string, picked: Picked): void {
  interrupted = { ticket, picked };
}

export function claimPick(ticket: string): Picked | undefined {
  if (interrupted?.ticket !== ticket) return undefined;
  const { picked } = interrupted;
  interrupted = undefined;
  return picked;
}
