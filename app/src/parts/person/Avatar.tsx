import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { initialsOf } from '@/domain/people';
import type { Person } from '@/domain/records';
import { decorative } from '@/ui/decorative';
import { Picture } from '@/ui/Picture';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { useCover } from './usePhoto';

/** A person's first photo, or their initials. Decoration only: the name stands beside it. */
export const Avatar = memo(function Avatar({
  person,
  size = 44,
}: {
  person: Person;
  size?: number;
}): ReactNode {
  const styles = useStyles();
  const uri = useCover(person);
  const letters = { fontSize: size * 0.4, lineHeight: size * 0.6 };
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {uri ? (
        <Picture key={person.id} uri={uri} />
      ) : (
        <Text
          strong
          color="accent"
          allowFontScaling={false}
          style={letters}
          {...decorative(initialsOf(person.name))}
        />
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.accentTint,
  },
}));
