import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { asksProtection } from '@/domain/activityDraft';
import type { ActivityDraft } from '@/domain/activityDraft';
import { PROTECTIONS } from '@/domain/records';
import { DraftField, useDraft } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';
import { Box } from '@/ui/elements';
import { Field } from '@/ui/Field';
import { Segmented } from '@/ui/Segmented';
import { space } from '@/ui/tokens';
import { answerName } from '@/wording/activities';
import { MethodsField } from './MethodsField';

export function ProtectionFields({ editor }: { editor: Editor<ActivityDraft> }): ReactNode {
  if (!useDraft(editor, asksProtection)) return null;
  const label = t`Protection used`;
  const options = PROTECTIONS.map((value) => ({ value, label: answerName(value) }));
  return (
    <Box style={styles.fields}>
      <Field label={label} inline>
        <Box style={styles.answers}>
          <DraftField editor={editor} name="protection">
            {({ value, onChange }) => (
              <Segmented label={label} options={options} value={value ?? 'unknown'} onChange={onChange} />
            )}
          </DraftField>
        </Box>
      </Field>
      <MethodsField editor={editor} />
    </Box>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.xs }, answers: { flexGrow: 1, maxWidth: '100%' } });
