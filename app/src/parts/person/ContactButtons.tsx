import { useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addressFor, WAYS } from '@/domain/contactLinks';
import type { Way } from '@/domain/contactLinks';
import type { ContactValues } from '@/domain/records';
import { canContactBy, contactBy } from '@/platform/contactApps/contactApps';
import { Button } from '@/ui/Button';
import type { IconShape } from '@/ui/Icon';
import { useToast } from '@/ui/toast';
import { space } from '@/ui/tokens';
import { fixedKey } from '@/toolkit/queryKeys';

const BUTTONS: Record<Way, { label: string; icon: IconShape; failure: string }> = {
  call: { label: 'Call', icon: Phone, failure: 'The call was not started.' },
  text: { label: 'Text', icon: MessageCircle, failure: 'The messages app did not open.' },
  email: { label: 'E-mail', icon: Mail, failure: 'The mail app did not open.' },
};

async function possibleWays(): Promise<Way[]> {
  const possible = await Promise.all(WAYS.map(canContactBy));
  return WAYS.filter((_, index) => possible[index]);
}

/** Call, Text and E-mail, each only when its field is filled and the device can do it. */
export function ContactButtons({ contact }: { contact: Pick<ContactValues, 'phone' | 'email'> }): ReactNode {
  const toast = useToast();
  // Asked again by each screen, since a mail account may have been set up meanwhile.
  const { data: possible = [] } = useQuery({
    queryKey: fixedKey(canContactBy, []),
    queryFn: possibleWays,
    staleTime: 0,
  });
  const ways = possible.filter((way) => addressFor(way, contact));
  if (ways.length === 0) return null;
  return (
    <View style={styles.row}>
      {ways.map((way) => {
        const { label, icon, failure } = BUTTONS[way];
        return (
          <Button
            key={way}
            look="secondary"
            label={label}
            icon={icon}
            style={styles.button}
            onPress={() => contactBy(way, addressFor(way, contact)).catch(() => toast({ message: failure }))}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
