import User from 'lucide/dist/esm/icons/user.mjs';
import Users from 'lucide/dist/esm/icons/users.mjs';
import type { ReactNode } from 'react';
import type { ActivityState } from '@/domain/activity';
import type { Activity } from '@/domain/records';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import { makeStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { Avatar } from '../person/Avatar';
import { KindBadge } from './kinds';

const SIZE = 40;

interface Props {
  activity: Activity;
  state: ActivityState;
  /** Shows neither a photo nor the kind. */
  discreet: boolean;
}

/** The first person of an activity, with its kind at the corner. */
export function Portrait({ activity: { people, kind, someoneElse }, state, discreet }: Props): ReactNode {
  const styles = useStyles();
  const [person] = people;
  return (
    <Box style={styles.portrait}>
      {person ? (
        <Avatar person={person} size={SIZE} photo={!discreet} />
      ) : (
        <Icon shape={someoneElse ? Users : User} size={20} color="muted" />
      )}
      {!discreet && <KindBadge kind={kind} state={state} size={22} style={styles.kind} />}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  portrait: {
    position: 'relative',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
  kind: { position: 'absolute', right: -7, bottom: -7, backgroundColor: colors.surface },
}));
