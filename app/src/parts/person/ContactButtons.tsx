import { t } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import Mail from 'lucide/dist/esm/icons/mail.mjs';
import MessageCircle from 'lucide/dist/esm/icons/message-circle.mjs';
import Phone from 'lucide/dist/esm/icons/phone.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { addressesFor, WAYS } from '@/domain/contactLinks';
import type { Way } from '@/domain/contactLinks';
import type { ContactValues } from '@/domain/records';
import { canContactBy, contactBy } from '@/platform/contactApps/contactApps';
import { fixedKey } from '@/toolkit/queryKeys';
import { useHandOff } from '@/toolkit/useHandOff';
import { Button } from '@/ui/Button';
import { Box } from '@/ui/elements';
import type { IconShape } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';
import { useToast } from '@/ui/toast';
import { space } from '@/ui/tokens';

const BUTTONS: Record<Way, { icon: IconShape; label: () => string; failure: () => string }> = {
  call: {
    icon: Phone,
    label: () => t({ message: 'Call', context: 'verb: phone someone' }),
    failure: () => t`The call was not started.`,
  },
  text: {
    icon: MessageCircle,
    label: () => t({ message: 'Text', context: 'verb: send a text message' }),
    failure: () => t`The messages app did not open.`,
  },
  email: {
    icon: Mail,
    label: () => t({ message: 'E-mail', context: 'verb: write an e-mail' }),
    failure: () => t`The mail app did not open.`,
  },
};

async function possibleWays(): Promise<Way[]> {
  const possible = await Promise.all(WAYS.map(canContactBy));
  return WAYS.filter((_, index) => possible[index]);
}

// Asked again by each screen, since a mail account may have been set up meanwhile.
const WAYS_QUERY = { queryKey: fixedKey(canContactBy, []), queryFn: possibleWays, staleTime: 1000 };

/** For a screen's read to wait for, so that the buttons do not arrive after it. */
export const loadContactWays = (cache: QueryClient): Promise<void> => cache.prefetchQuery(WAYS_QUERY);

interface Props {
  contact: Pick<ContactValues, 'phone' | 'email'>;
  /** What a text or an e-mail starts with. */
  message?: string;
}

/** Call, Text and E-mail, each only when its field is filled and the device can do it. */
export function ContactButtons({ contact, message }: Props): ReactNode {
  const toast = useToast();
  const handOffs = { call: useHandOff(), text: useHandOff(), email: useHandOff() };
  const [asking, setAsking] = useState<Way | null>(null);
  const { data: possible = [] } = useQuery(WAYS_QUERY);
  const ways = possible.filter((way) => addressesFor(way, contact).length > 0);
  if (ways.length === 0) return null;

  function open(way: Way, address: string): void {
    setAsking(null);
    handOffs[way](() =>
      contactBy(way, address, message).catch(() => toast({ message: BUTTONS[way].failure() })),
    );
  }

  function choose(way: Way): void {
    const [first, ...others] = addressesFor(way, contact);
    if (others.length > 0) setAsking(way);
    else open(way, first!);
  }

  return (
    <Box style={styles.row}>
      {ways.map((way) => (
        <Button
          key={way}
          look="secondary"
          label={BUTTONS[way].label()}
          icon={BUTTONS[way].icon}
          style={styles.button}
          onPress={() => choose(way)}
        />
      ))}
      {asking && (
        <Sheet title={t`Which number?`} onClose={() => setAsking(null)}>
          {addressesFor(asking, contact).map((number, at) => (
            <Button
              key={at}
              look="secondary"
              label={number}
              icon={BUTTONS[asking].icon}
              onPress={() => open(asking, number)}
            />
          ))}
        </Sheet>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
