import { plural, t } from '@lingui/core/macro';
import UserRound from 'lucide/dist/esm/icons/user-round.mjs';
import type { ComponentProps, ReactNode } from 'react';
import type { PartnerContact, Times } from '@/domain/clinic/history';
import { formatDay } from '@/ui/dates';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { makeStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { Avatar } from '@/parts/person/Avatar';
import { distinctName } from '@/parts/person/distinction';
import { useDiscreet } from '@/toolkit/useJournal';

const AVATAR = 36;

export const partnerName = (contact: PartnerContact | null): string =>
  contact ? distinctName(contact) : t`A deleted contact`;

export const unnamedName = (someoneElse: boolean): string =>
  someoneElse ? t`Someone else` : t`Nobody recorded`;

export function describeTimes({ ids: { length: count }, lastDay }: Times): string {
  const day = formatDay(lastDay!);
  return plural(count, { one: `Once, on ${day}`, other: `# times, last on ${day}` });
}

/** A row with a partner's picture, or a blank one for a partner with no name. */
export function PartnerRow({
  contact,
  ...rest
}: { contact: PartnerContact | null } & ComponentProps<typeof Row>): ReactNode {
  const styles = useStyles();
  const discreet = useDiscreet();
  const picture = contact ? (
    <Avatar person={contact} size={AVATAR} photo={!discreet} />
  ) : (
    <Box style={styles.blank}>
      <Icon shape={UserRound} size={20} color="muted" />
    </Box>
  );
  return <Row leading={picture} {...rest} />;
}

const useStyles = makeStyles((colors) => ({
  blank: {
    width: AVATAR,
    height: AVATAR,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
}));
