import { useState } from 'react';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const REMOVE = Platform.select({
  web: 'Clear this site’s data in the browser’s settings, then load it again.',
  default: 'Remove Diary from this phone, then install it again.',
});

/** Explains the way back. It offers no button, since anyone holding the phone could press it. */
export function ForgotPin(): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <>
      {/* Named by its text, so that nothing but the field has "PIN" in a label. */}
      <Button label="Forgot PIN?" aria-label={undefined} look="plain" onPress={() => setShown(true)} />
      {shown && (
        <Sheet title="The way back" onClose={() => setShown(false)}>
          <Text>
            Your PIN is the key to your journal, so nobody can reset it. With a backup file and its passphrase
            you can start again:
          </Text>
          <Text>1. {REMOVE} This deletes the journal that is here.</Text>
          <Text>2. On the first screen, choose Restore and set a new PIN.</Text>
          <Text color="muted">
            Without a backup, keep the app. The journal is still here for when the PIN comes back to you.
          </Text>
        </Sheet>
      )}
    </>
  );
}
