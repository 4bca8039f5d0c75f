import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { BLANK_RATING, checkRatingDraft, RATING_DRAFT, scoresFor } from '@/domain/ratingDraft';
import type { RatingDraft } from '@/domain/ratingDraft';
import { SEE_AGAIN } from '@/domain/records';
import type { Activity } from '@/domain/records';
import { rateActivity, setCancelled } from '@/journal/activities/write';
import { DraftField, DraftText } from '@/toolkit/editor/binding';
import { EditorPage } from '@/toolkit/editor/EditorPage';
import { useMayDiscard } from '@/toolkit/editor/LeaveGuard';
import { useEditor } from '@/toolkit/editor/useEditor';
import { routes } from '@/toolkit/routes';
import { useUndoable } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { Button, HeaderButton } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Group } from '@/ui/Group';
import { Segmented } from '@/ui/Segmented';
import { answerName } from '@/wording/activities';
import { ActivityDetails } from '../ActivityDetails';
import { ActivityHeading } from '../ActivityHeading';
import { StarsFields } from './StarsFields';

/** A way on without a rating. If its write fails, the form stays. */
interface WayOut {
  label: string;
  write?: () => Promise<boolean>;
  go: () => void;
}

interface Props {
  title: string;
  activity: Activity;
  /** In the header: Edit, or Skip. */
  aside: WayOut;
  /** Under the form. */
  later?: WayOut;
  onRated: (rating: RatingDraft) => void;
  onCancelled: () => void;
}

export function RateForm({ title, activity, aside, later, onRated, onCancelled }: Props): ReactNode {
  const journal = useJournal();
  const undoable = useUndoable();
  const editor = useEditor<RatingDraft>({
    route: routes.rate(activity.id),
    initial: activity.rating ?? BLANK_RATING,
    schema: RATING_DRAFT,
    check: (draft) => checkRatingDraft(draft, activity),
    save: (draft, saving) =>
      rateActivity(saving, activity.id, { ...draft, overall: draft.overall! }, Date.now()),
    onSaved: onRated,
  });
  const mayDiscard = useMayDiscard(editor);

  const didNotHappen: WayOut = {
    label: t`It didn't happen`,
    write: () => undoable(t`Marked as cancelled`, () => setCancelled(journal, activity.id, true, Date.now())),
    go: onCancelled,
  };
  const buttonOf = ({ label, write, go }: WayOut): { label: string; onPress: () => Promise<void> } => ({
    label,
    async onPress() {
      if ((await mayDiscard()) && (!write || (await write())) && !editor.hasLeft()) editor.leave(go);
    },
  });
  const question = t`Would see again`;
  const answers = SEE_AGAIN.map((value) => ({ value, label: answerName(value) }));

  return (
    <EditorPage editor={editor} title={title} actions={<HeaderButton {...buttonOf(aside)} />}>
      <ActivityHeading activity={activity} />
      <Group padded>
        <StarsFields editor={editor} scores={scoresFor(activity)} />
        {!activity.solo && (
          <Field label={question}>
            <DraftField editor={editor} name="seeAgain">
              {({ value, onChange }) => (
                <Segmented
                  label={question}
                  options={answers}
                  value={value}
                  // The question is optional, so a second tap takes the answer back.
                  onChange={(answer) => onChange(answer === value ? null : answer)}
                />
              )}
            </DraftField>
          </Field>
        )}
        <DraftText editor={editor} name="note" label={t`Note`} multiline placeholder={t`Optional`} />
      </Group>
      <ActivityDetails activity={activity} />
      {!activity.rating && (
        <Group>
          <Button look="plain" {...buttonOf(didNotHappen)} />
          {later && <Button look="plain" {...buttonOf(later)} />}
        </Group>
      )}
    </EditorPage>
  );
}
