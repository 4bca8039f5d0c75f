import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { lastNight, movedTo, tomorrow } from '@/domain/activityChanges';
import type { When, ActivityDraft } from '@/domain/activityDraft';
import type { Editor } from '@/toolkit/editor/useEditor';
import { useDraftField } from '@/toolkit/editor/binding';
import { Chip } from '@/ui/Chip';
import { Box } from '@/ui/elements';
import { Field } from '@/ui/Field';
import { space } from '@/ui/tokens';
import { WhenInput } from '@/ui/WhenInput';

export function WhenField({
  editor,
  shortcuts,
}: {
  editor: Editor<ActivityDraft>;
  shortcuts: boolean;
}): ReactNode {
  const day = useDraftField(editor, 'day');
  const time = useDraftField(editor, 'time');
  const move = (when: Partial<When>): void => editor.change(movedTo(when));
  return (
    <Field label={t`When`} problem={day.problem ?? time.problem} inline={shortcuts}>
      {shortcuts && (
        <Box style={styles.shortcuts}>
          <Chip label={t`Last night`} onPress={() => move(lastNight(Date.now()))} />
          <Chip label={t`Tomorrow`} onPress={() => move(tomorrow(Date.now()))} />
        </Box>
      )}
      <Box style={styles.row}>
        <Box style={styles.day}>
          <WhenInput
            mode="date"
            label={t`Day`}
            value={day.value}
            wrong={Boolean(day.problem)}
            onChange={(picked) => picked !== day.value && move({ day: picked })}
          />
        </Box>
        <Box style={styles.time}>
          <WhenInput
            mode="time"
            label={t({ message: 'Time', context: 'of day' })}
            value={time.value}
            wrong={Boolean(time.problem)}
            onChange={(picked) => picked !== time.value && move({ time: picked })}
          />
        </Box>
      </Box>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  shortcuts: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  day: { flexGrow: 3, maxWidth: '100%' },
  time: { flexGrow: 2, maxWidth: '100%' },
});
