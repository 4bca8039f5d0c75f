import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { initialsOf } from '@/domain/people';
import { decorative } from '@/ui/decorative';
import { Box } from '@/ui/elements';
import { colorIndexOf, PERSON_COLORS } from '@/ui/personColors';
import { Picture } from '@/ui/Picture';
import { Text } from '@/ui/Text';
import { square, styleBy, useScheme } from '@/ui/theme';
import { CLIPPED, radius } from '@/ui/tokens';
import { useCover } from './usePhoto';
import type { Pictured } from './usePhoto';

interface Props {
  person: Pictured;
  size?: number;
  /** False shows the initials, though there is a photo. */
  photo?: boolean;
}

const Cover = ({ person, children }: { person: Pictured; children: ReactNode }): ReactNode => {
  const uri = useCover(person);
  return uri ? <Picture key={person.id} uri={uri} /> : children;
};

/** A person's first photo, or their initials in a colour of their own. Decoration only: the name stands beside it. */
export const Avatar = memo(function Avatar({ person, size = 44, photo = true }: Props): ReactNode {
  const colors = PERSON_COLORS[useScheme()][colorIndexOf(person.id)]!;
  const initials = (
    <Text
      strong
      allowFontScaling={false}
      style={[ink(colors), lettering(size)]}
      {...decorative(initialsOf(person.name))}
    />
  );
  return (
    <Box aria-hidden style={[styles.disc, square(size), ground(colors)]}>
      {photo && person.hasPhoto !== false ? <Cover person={person}>{initials}</Cover> : initials}
    </Box>
  );
});

type Colors = readonly [ground: string, ink: string];

const ground = styleBy(([backgroundColor]: Colors) => ({ backgroundColor }));
const ink = styleBy(([, color]: Colors) => ({ color }));
const lettering = styleBy((size: number) => ({ fontSize: size * 0.4, lineHeight: size * 0.6 }));

const styles = StyleSheet.create({
  disc: { ...CLIPPED, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
