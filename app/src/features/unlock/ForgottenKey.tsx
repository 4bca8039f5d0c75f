import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

/** Explains the way back without a PIN or passphrase. It has no button to erase, which anyone could press. */
export function ForgottenKey({ label, why }: { label: string; why: string }): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <>
      {/* Named by its text, so that nothing but the field has "PIN" in a label. */}
      <Button label={label} aria-label={undefined} look="plain" onPress={() => setShown(true)} />
      {shown && (
        <Sheet title={t`The way back`} onClose={() => setShown(false)}>
          <Text>{why}</Text>
          <Text>{t`With a backup file and the passphrase of that file, you can start again:`}</Text>
          <Text>
            {Platform.OS === 'web'
              ? t`1. Clear this site’s data in the browser’s settings, then load it again. This deletes the journal that is here.`
              : t`1. Remove Diary from this phone, then install it again. This deletes the journal that is here.`}
          </Text>
          <Text>{t`2. On the first screen, choose Restore and set a new PIN.`}</Text>
          <Text color="muted">{t`Without a backup, keep the app. The journal is still here for when you remember.`}</Text>
        </Sheet>
      )}
    </>
  );
}
