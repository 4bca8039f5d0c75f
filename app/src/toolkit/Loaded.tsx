import { t } from '@lingui/core/macro';
import { useFocusEffect } from 'expo-router';
import CircleAlert from 'lucide/dist/esm/icons/circle-exclamation-point.mjs';
import { useCallback } from 'react';
import type { ReactNode } from 'react';
import { explain } from '@/wording/problems';
import { Button } from '@/ui/Button';
import { EmptyState, Loading } from '@/ui/states';
import { goBack } from './routes';
import { useJournal } from './useJournal';

export interface LoadedProps<T> {
  query: { data: T | undefined; error: Error | null; isFetching: boolean; refetch: () => unknown };
  children: (data: T) => ReactNode;
}

/** A null from the cache means "no such record", which an Undo may since have changed: wait for the new read. */
export const isReady = <T,>(query: LoadedProps<T>['query']): query is typeof query & { data: T } =>
  !query.error && query.data !== undefined && !(query.data === null && query.isFetching);

/** A read's result, or that it is under way or has failed. A failure is never shown as an empty journal. */
export function Loaded<T>({ query, children }: LoadedProps<T>): ReactNode {
  if (query.error) {
    return (
      <EmptyState icon={CircleAlert} title={t`This could not be read`} message={explain(query.error)}>
        <Button label={t`Try again`} look="plain" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return isReady(query) ? children(query.data) : <Loading />;
}

/** Leaves a screen whose record is not in this journal. A message would hint that there is another. */
export function Gone({ draftRoute }: { draftRoute?: string }): ReactNode {
  const { drafts } = useJournal();
  useFocusEffect(
    useCallback(() => {
      if (draftRoute) drafts.drop(draftRoute);
      goBack();
    }, [drafts, draftRoute]),
  );
  return null;
}
