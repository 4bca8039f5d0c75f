import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  ACTIVITY_DRAFT,
  canBeRated,
  checkActivityDraft,
  entryOf,
  hasStars,
  lossFromSaving,
} from '@/domain/activityDraft';
import type { ActivityDraft } from '@/domain/activityDraft';
import { KINDS } from '@/domain/records';
import type { Activity } from '@/domain/records';
import type { Suggestions } from '@/journal/activities/suggestions';
import { saveActivity } from '@/journal/activities/write';
import { Button } from '@/ui/Button';
import { useConfirm } from '@/ui/confirm';
import { Group } from '@/ui/Group';
import { Segmented } from '@/ui/Segmented';
import { space } from '@/ui/tokens';
import { useDraft } from '@/toolkit/editor/binding';
import { EditorPage } from '@/toolkit/editor/EditorPage';
import { goBack } from '@/toolkit/routes';
import type { EditorRoute } from '@/toolkit/routes';
import { useEditor } from '@/toolkit/editor/useEditor';
import { useJournal } from '@/toolkit/useJournal';
import { useNow } from '@/toolkit/useNow';
import { KIND_ICONS } from '@/parts/activity/kinds';
import { StarsFields } from '../rate/StarsFields';
import { useActivityScreens } from '../useActivityScreens';
import { useDeleteActivity } from '../useDeleteActivity';
import { DetailFields } from './DetailFields';
import { PeopleField } from './PeopleField';
import { WhenField } from './WhenField';

const KIND_LABELS = { date: 'Date', sex: 'Sex', both: 'Both' };
const KIND_OPTIONS = KINDS.map((kind) => ({
  value: kind,
  label: KIND_LABELS[kind],
  icon: KIND_ICONS[kind],
  color: kind,
}));
const NO_STARS = { overall: null, chemistry: null, satisfaction: null };

export interface ActivityFormProps {
  route: EditorRoute;
  initial: ActivityDraft;
  /** Null for a new activity. */
  stored: Activity | null;
  suggestions: Suggestions;
}

export function ActivityForm({ route, initial, stored, suggestions }: ActivityFormProps): ReactNode {
  const journal = useJournal();
  const confirm = useConfirm();
  const now = useNow();
  const countScreens = useActivityScreens(initial.id);
  const deleteActivity = useDeleteActivity(initial.id);
  const backToList = (): void => (countScreens() > 1 ? router.dismiss(countScreens()) : goBack());

  const editor = useEditor({
    route,
    initial,
    schema: ACTIVITY_DRAFT,
    check: (draft) => checkActivityDraft(draft, stored, Date.now()),
    async save(draft) {
      const loss = lossFromSaving(draft, stored, Date.now());
      const question = {
        title: 'Save and remove?',
        message: loss,
        action: 'Save anyway',
        cancel: 'Keep editing',
        destructive: true,
      };
      if (loss && !(await confirm(question))) return false;
      await saveActivity(journal, entryOf(draft, stored, Date.now()), Date.now());
      return true;
    },
    onSaved: backToList,
  });
  const { change } = editor;
  const kind = useDraft(editor, (draft) => draft.kind);
  const rateable = useDraft(editor, (draft) => canBeRated(draft, stored, now));
  const starred = useDraft(editor, hasStars);

  return (
    <EditorPage editor={editor} title={stored ? 'Edit activity' : 'New activity'}>
      <View style={{ gap: space.md }}>
        <Segmented label="Type" options={KIND_OPTIONS} value={kind} onChange={(kind) => change({ kind })} />
        <Group padded>
          <PeopleField editor={editor} recent={suggestions.people} last={stored ? null : suggestions.last} />
          <WhenField editor={editor} shortcuts={!stored} />
          {rateable && (
            <View>
              <StarsFields kind={kind} editor={editor} />
              {starred && <Button label="Clear stars" look="plain" onPress={() => change(NO_STARS)} />}
            </View>
          )}
        </Group>
      </View>
      <DetailFields editor={editor} suggestions={suggestions} />
      {stored && (
        <Button
          label="Delete"
          look="danger"
          onPress={async () => (await deleteActivity()) && editor.leave(backToList)}
        />
      )}
    </EditorPage>
  );
}
