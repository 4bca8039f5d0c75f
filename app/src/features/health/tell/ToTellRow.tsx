import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Circle from 'lucide/dist/esm/icons/circle.mjs';
import CircleCheck from 'lucide/dist/esm/icons/circle-check.mjs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PartnerContact } from '@/domain/clinic/history';
import { setTold } from '@/journal/health/write';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { ContactButtons } from '@/parts/person/ContactButtons';
import { routes } from '@/toolkit/routes';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { PartnerRow } from '../PartnerRow';
import { useShowCounted } from '../useShowCounted';

export interface ToTell {
  /** What the tick is kept under: a partner's id, or that of an entry with no name. */
  id: string;
  contact: PartnerContact | null;
  name: string;
  when: string;
  activityIds: string[];
}

interface Props {
  person: ToTell;
  testId: string;
  isTold: boolean;
  message: string;
}

export function ToTellRow({ person, testId, isTold, message }: Props): ReactNode {
  const { id, contact, name, when, activityIds } = person;
  const journal = useJournal();
  const attempt = useAttempt();
  const showEntries = useShowCounted();
  const canReach = contact && Boolean(contact.phone || contact.email);
  const who = contact ? name : `${name}, ${when}`;

  return (
    <>
      <Box style={styles.line}>
        <Box style={styles.person}>
          <PartnerRow
            contact={contact}
            title={name}
            detail={contact && !canReach ? `${when}\n${t`No phone or e-mail saved`}` : when}
            trailing={null}
            onPress={() => (contact ? router.navigate(routes.contact(id)) : showEntries(name, activityIds))}
          />
        </Box>
        <Touchable
          role="checkbox"
          aria-label={t`Told: ${who}`}
          aria-checked={isTold}
          onPress={() => void attempt(() => setTold(journal, testId, id, !isTold, Date.now()))}
          style={styles.tick}
        >
          <Icon shape={isTold ? CircleCheck : Circle} size={26} color={isTold ? 'accent' : 'outline'} />
          <Text variant="caption" color={isTold ? 'accent' : 'muted'} strong={isTold}>
            {t({ message: 'Told', comment: 'A tick: this partner has been told of a test result' })}
          </Text>
        </Touchable>
      </Box>
      {canReach && (
        <Box style={styles.reach}>
          <ContactButtons contact={contact} message={message} />
        </Box>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  person: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  tick: {
    minWidth: TARGET + space.xl,
    minHeight: TARGET,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.md,
  },
  reach: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
