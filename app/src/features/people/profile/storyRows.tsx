import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import CalendarDays from 'lucide/dist/esm/icons/calendar-days.mjs';
import NotebookPen from 'lucide/dist/esm/icons/notebook-pen.mjs';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { stateOf } from '@/domain/activity';
import { cutShort } from '@/domain/cutShort';
import type { Activity, Note } from '@/domain/records';
import { openActivity, StateMark } from '@/parts/activity/ActivityRow';
import { KindBadge } from '@/parts/activity/kinds';
import { Box } from '@/ui/elements';
import { TagList } from '@/parts/activity/TagList';
import { joined, whenOf } from '@/parts/activity/wording';
import { FlagMark } from '@/parts/person/flags';
import { routes } from '@/toolkit/routes';
import { useNow } from '@/toolkit/useNow';
import { Icon } from '@/ui/Icon';
import type { IconShape } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, ROW, TITLE_LINE } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { whoOf } from '@/wording/activities';

const BADGE = 36;
/** Its row opens the rest. */
const SHOWN_LENGTH = 180;

const Words = ({ text }: { text: string | undefined }): ReactNode =>
  text?.trim() ? <Text variant="detail">{cutShort(text, SHOWN_LENGTH) ?? text.trim()}</Text> : null;

function PlainBadge({ shape }: { shape: IconShape }): ReactNode {
  return (
    <Box style={useStyles().badge}>
      <Icon shape={shape} size={BADGE / 2} color="muted" />
    </Box>
  );
}

/** An activity on its person's profile, where the day leads and the name goes without saying. */
export const TogetherRow = memo(function TogetherRow({
  activity,
  contactId,
  discreet,
}: {
  activity: Activity;
  contactId: string;
  discreet: boolean;
}): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const state = stateOf(activity, now);
  const { kind, place, notes, rating, tags, someoneElse } = activity;
  const people = activity.people.filter(({ id }) => id !== contactId);
  const others = people.length > 0 || someoneElse ? whoOf({ people, someoneElse }) : '';
  const setting = !discreet && joined(others && t`Also there: ${others}`, place);
  return (
    <Touchable onPress={() => openActivity(activity, state)} style={styles.row}>
      {discreet ? <PlainBadge shape={CalendarDays} /> : <KindBadge kind={kind} state={state} size={BADGE} />}
      <Box style={styles.texts}>
        <Box style={styles.top}>
          <Text variant="detail" strong color={state === 'cancelled' ? 'muted' : 'text'} style={styles.when}>
            {whenOf(activity, now)}
          </Text>
          <StateMark activity={activity} state={state} />
        </Box>
        {setting ? (
          <Text variant="detail" color="muted" numberOfLines={2}>
            {setting}
          </Text>
        ) : null}
        {!discreet && (
          <>
            <Words text={notes} />
            <Words text={rating?.note} />
            <TagList tags={tags} />
          </>
        )}
      </Box>
    </Touchable>
  );
});

export const NoteRow = memo(function NoteRow({
  note: { id, day, flag, text },
  discreet,
}: {
  note: Note;
  discreet: boolean;
}): ReactNode {
  const styles = useStyles();
  const when = whenOf({ day, time: null }, useNow());
  return (
    <Touchable onPress={() => router.navigate(routes.noteEditor({ id }))} style={styles.row}>
      {flag && !discreet ? (
        <Box style={[styles.badge, styles[flag]]}>
          <FlagMark flag={flag} size={BADGE / 2} />
        </Box>
      ) : (
        <PlainBadge shape={NotebookPen} />
      )}
      <Box style={styles.texts}>
        <Text variant="detail" strong>
          {when}
        </Text>
        <Words text={discreet ? t({ message: 'Note', context: 'noun: a line about a person' }) : text} />
      </Box>
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { ...ROW, alignItems: 'flex-start' },
  texts: { flex: 1, gap: 2, alignSelf: 'center' },
  top: TITLE_LINE,
  when: { maxWidth: '100%' },
  badge: {
    width: BADGE,
    height: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.fill,
  },
  green: { backgroundColor: colors.goodTint },
  red: { backgroundColor: colors.dangerTint },
}));
