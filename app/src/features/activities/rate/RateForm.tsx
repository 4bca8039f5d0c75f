import type { ReactNode } from 'react';
import { BLANK_RATING, checkRatingDraft, RATING_DRAFT } from '@/domain/ratingDraft';
import type { RatingDraft } from '@/domain/ratingDraft';
import { SEE_AGAIN } from '@/domain/records';
import type { Activity } from '@/domain/records';
import { rateActivity, setCancelled } from '@/journal/activities/write';
import { Button, HeaderButton } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Group } from '@/ui/Group';
import { Segmented } from '@/ui/Segmented';
import { DraftField, DraftText } from '@/toolkit/editor/binding';
import { EditorPage } from '@/toolkit/editor/EditorPage';
import { useMayDiscard } from '@/toolkit/editor/LeaveGuard';
import { routes } from '@/toolkit/routes';
import { useAttempt } from '@/toolkit/useAttempt';
import { useEditor } from '@/toolkit/editor/useEditor';
import { useJournal } from '@/toolkit/useJournal';
import { ActivityHeading } from '../ActivityHeading';
import { ANSWER_NAMES } from '@/parts/activity/wording';
import { StarsFields } from './StarsFields';

const SEE_AGAIN_OPTIONS = SEE_AGAIN.map((value) => ({ value, label: ANSWER_NAMES[value] }));

interface Props {
  title: string;
  activity: Activity;
  /** The other way on, in the header: Edit, or Skip. */
  aside: { label: string; go: () => void };
  onRated: () => void;
  onCancelled: () => void;
}

export function RateForm({ title, activity, aside, onRated, onCancelled }: Props): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const editor = useEditor<RatingDraft>({
    route: routes.rate(activity.id),
    initial: activity.rating ?? BLANK_RATING,
    schema: RATING_DRAFT,
    check: (draft) => checkRatingDraft(draft, activity),
    save: (draft) => rateActivity(journal, activity.id, { ...draft, overall: draft.overall! }, Date.now()),
    onSaved: onRated,
  });
  const mayDiscard = useMayDiscard(editor);

  async function cancel(): Promise<void> {
    if (!(await mayDiscard())) return;
    if (await attempt(() => setCancelled(journal, activity.id, true, Date.now()))) editor.leave(onCancelled);
  }

  return (
    <EditorPage
      editor={editor}
      title={title}
      actions={
        <HeaderButton
          label={aside.label}
          onPress={async () => (await mayDiscard()) && editor.leave(aside.go)}
        />
      }
    >
      <ActivityHeading activity={activity} />
      <Group padded>
        <StarsFields kind={activity.kind} editor={editor} />
        <Field label="Would see again">
          <DraftField editor={editor} name="seeAgain">
            {(field) => <Segmented label="Would see again" options={SEE_AGAIN_OPTIONS} {...field} />}
          </DraftField>
        </Field>
        <DraftText editor={editor} name="note" label="Note" multiline placeholder="Optional" />
      </Group>
      {!activity.rating && <Button label="It didn't happen" look="plain" onPress={cancel} />}
    </EditorPage>
  );
}
