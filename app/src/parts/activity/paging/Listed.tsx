import { createContext, use, useEffect } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Activity } from '@/domain/records';
import type { Entry } from '@/journal/activities/read';
import { Box } from '@/ui/elements';
import { ReachedForEndContext } from '@/ui/reachForEnd';
import type { NoteDrawn } from './readRange';

export interface Pages {
  activities: Record<number, Activity> | undefined;
  noteDrawn: NoteDrawn;
  listAll: () => void;
}

/** Around a list, with the `pages` of its `useLongList`. */
export const PagesContext = createContext<Pages | null>(null);

/** An entry, with its place among the list's entries. */
export type ListPlace = Entry & { index: number };

/** An entry's activity. After a jump down the list, a row is blank until its page has been read. */
export function Listed({
  place: { index, position },
  children,
}: {
  place: ListPlace;
  children: (activity: Activity) => ReactNode;
}): ReactNode {
  const { activities, noteDrawn, listAll } = use(PagesContext)!;
  const reachedForEnd = use(ReachedForEndContext);
  useEffect(() => void (reachedForEnd && listAll()), [reachedForEnd, listAll]);
  useEffect(() => noteDrawn(index), [noteDrawn, index]);
  const activity = activities?.[position];
  return activity ? children(activity) : <Box style={styles.blank} />;
}

const styles = StyleSheet.create({ blank: { height: 80 } });
