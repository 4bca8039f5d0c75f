import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lastNight, tomorrow } from '@/domain/activityDraft';
import type { ActivityDraft } from '@/domain/activityDraft';
import { Chip, Chips } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { space } from '@/ui/tokens';
import { WhenInput } from '@/ui/WhenInput';
import { useDraftField } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';

interface Props {
  editor: Editor<ActivityDraft>;
  shortcuts: boolean;
}

export function WhenField({ editor, shortcuts }: Props): ReactNode {
  const { change } = editor;
  const day = useDraftField(editor, 'day');
  const time = useDraftField(editor, 'time');
  return (
    <Field label="When" problem={day.problem ?? time.problem}>
      <View style={styles.row}>
        <View style={styles.day}>
          <WhenInput
            mode="date"
            label="Day"
            value={day.value}
            wrong={Boolean(day.problem)}
            onChange={day.onChange}
          />
        </View>
        <View style={styles.time}>
          <WhenInput
            mode="time"
            label="Time"
            value={time.value}
            wrong={Boolean(time.problem)}
            onChange={time.onChange}
          />
        </View>
      </View>
      {shortcuts && (
        <Chips>
          <Chip label="Last night" icon={RotateCcw} onPress={() => change(lastNight(Date.now()))} />
          <Chip label="Tomorrow" icon={Sunrise} onPress={() => change(tomorrow(Date.now()))} />
        </Chips>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  day: { flexGrow: 3, maxWidth: '100%' },
  time: { flexGrow: 2, maxWidth: '100%' },
});
