import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { startingOn, tomorrow } from '@/domain/activityChanges';
import { blankDraft, draftOf } from '@/domain/activityDraft';
import { dayOf } from '@/domain/time';
import { findActivity } from '@/journal/activities/read';
import { findPerson, readSuggestions } from '@/journal/activities/suggestions';
import { loadCovers } from '@/parts/person/usePhoto';
import { randomId } from '@/platform/crypto/random';
import { Gone } from '@/toolkit/Loaded';
import { LoadedPage } from '@/toolkit/Page';
import { routes } from '@/toolkit/routes';
import { useJournal } from '@/toolkit/useJournal';
import { useJournalSnapshot } from '@/toolkit/useJournalQuery';
import { ActivityForm } from './ActivityForm';
import { startingDay } from '@/parts/activity/openEditor';

export function ActivityEditorScreen(): ReactNode {
  const { id, card } = useLocalSearchParams<{ id?: string; card?: string }>();
  const journal = useJournal();
  const route = routes.activityEditor({ id, card });

  const query = useJournalSnapshot(async (reader, now, cache) => {
    const [suggestions, stored, person] = await Promise.all([
      readSuggestions(reader, now),
      id ? findActivity(reader, id) : null,
      card ? findPerson(reader, card) : null,
    ]);
    await loadCovers(reader, cache, [...suggestions.people, ...(stored?.people ?? [])]);
    if (id) return stored && { suggestions, stored, initial: draftOf(stored) };
    const initial = person
      ? { ...blankDraft(randomId(), tomorrow(now)), people: [person] }
      : blankDraft(randomId(), startingOn(startingDay.take(journal) ?? dayOf(now), now));
    return { suggestions, stored, initial };
  });

  return (
    <LoadedPage query={query}>
      {(loaded) => (loaded ? <ActivityForm route={route} {...loaded} /> : <Gone draftRoute={route} />)}
    </LoadedPage>
  );
}
