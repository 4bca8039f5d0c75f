import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { Piece } from '@/domain/search';
import { makeStyles } from '@/ui/theme';

/** Goes inside a Text, whose size it takes. */
export function Highlighted({ pieces }: { pieces: readonly Piece[] }): ReactNode {
  const styles = useStyles();
  return pieces.map(({ text, matched }, index) =>
    matched ? (
      <NativeText key={index} style={styles.match}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

const useStyles = makeStyles((colors) => ({
  match: { fontWeight: '700', color: colors.accent, backgroundColor: colors.accentTint },
}));
