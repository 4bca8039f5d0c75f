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
import type { Editor } from '@/toolkit/useEditor';

interface Props {
  editor: Editor<ActivityDraft>;
  shortcuts: boolean;
}

export function WhenField({ editor: { draft, problems, change }, shortcuts }: Props): ReactNode {
  return (
    <Field label="When" problem={problems.day ?? problems.time}>
      <View style={styles.row}>
        <View style={styles.day}>
          <WhenInput
            mode="date"
            label="Day"
            value={draft.day}
            wrong={Boolean(problems.day)}
            onChange={(day) => change({ day })}
          />
        </View>
        <View style={styles.time}>
          <WhenInput
            mode="time"
            label="Time"
            value={draft.time}
            wrong={Boolean(problems.time)}
            onChange={(time) => change({ time })}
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
