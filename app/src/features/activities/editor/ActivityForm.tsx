import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ACTIVITY_DRAFT, checkActivityDraft, entryOf } from '@/domain/activityDraft';
import type { ActivityDraft } from '@/domain/activityDraft';
import { lossesFromSaving } from '@/domain/activityLosses';
import type { Activity } from '@/domain/records';
import type { Suggestions } from '@/journal/activities/suggestions';
import { saveActivity } from '@/journal/activities/write';
import { whenOf } from '@/parts/activity/wording';
import { EditorPage } from '@/toolkit/editor/EditorPage';
import { useEditor } from '@/toolkit/editor/useEditor';
import { goBack } from '@/toolkit/routes';
import type { EditorRoute } from '@/toolkit/routes';
import { useCurrency } from '@/toolkit/useCurrency';
import { Button } from '@/ui/Button';
import { useConfirm } from '@/ui/confirm';
import { Box } from '@/ui/elements';
import { Group } from '@/ui/Group';
import { useToast } from '@/ui/toast';
import { space } from '@/ui/tokens';
import { lossesInWords } from '@/wording/editors';
import { useActivityScreens } from '../useActivityScreens';
import { useDeleteActivity } from '../useDeleteActivity';
import { CancelledField } from './CancelledField';
import { DetailFields } from './DetailFields';
import { HowMetFields } from './HowMetFields';
import { KindField } from './KindField';
import { PeopleField } from './PeopleField';
import { ProtectionFields } from './ProtectionFields';
import { RatingFields } from './RatingFields';
import { WhenField } from './WhenField';

interface Props {
  route: EditorRoute;
  initial: ActivityDraft;
  /** Null for a new activity. */
  stored: Activity | null;
  suggestions: Suggestions;
}

export function ActivityForm({ route, initial, stored, suggestions }: Props): ReactNode {
  const confirm = useConfirm();
  const toast = useToast();
  const currency = useCurrency();
  const countScreens = useActivityScreens(initial.id);
  const deleteActivity = useDeleteActivity(initial.id);
  const backToList = (): void => (countScreens() > 1 ? router.dismiss(countScreens()) : goBack());

  async function mayLose(draft: ActivityDraft): Promise<boolean> {
    const losses = lossesFromSaving(draft, stored, Date.now());
    if (losses.length === 0) return true;
    return confirm({
      title: t`Save and remove?`,
      message: lossesInWords(losses),
      action: t`Save anyway`,
      cancel: t`Keep editing`,
      destructive: true,
    });
  }

  const editor = useEditor({
    route,
    initial,
    schema: ACTIVITY_DRAFT,
    check: (draft) => checkActivityDraft(draft, stored, Date.now()),
    async save(draft, journal) {
      if (!(await mayLose(draft))) return false;
      const entry = entryOf(draft, stored, Date.now());
      await saveActivity(journal, entry, Date.now(), currency);
      // Its row may be out of sight: on another day, behind a filter, or far down the list.
      const when = whenOf(entry, Date.now());
      toast({ message: t({ message: `Saved for ${when}`, comment: 'The day and time of an activity' }) });
      return true;
    },
    onSaved: backToList,
  });

  return (
    <EditorPage editor={editor} title={stored ? t`Edit activity` : t`New activity`}>
      <Box style={styles.essentials}>
        <KindField editor={editor} />
        {stored?.cancelled && <CancelledField editor={editor} />}
        <Group padded>
          <PeopleField editor={editor} suggestions={suggestions} stored={stored} />
          <HowMetFields editor={editor} answers={suggestions.howMet} />
          <ProtectionFields editor={editor} />
          <WhenField editor={editor} shortcuts={!stored} />
          <RatingFields editor={editor} stored={stored} />
        </Group>
      </Box>
      <DetailFields editor={editor} suggestions={suggestions} />
      {stored && (
        <Button
          label={t`Delete`}
          look="danger"
          onPress={async () => (await deleteActivity()) && editor.leave(backToList)}
        />
      )}
    </EditorPage>
  );
}

const styles = StyleSheet.create({ essentials: { gap: space.md } });
