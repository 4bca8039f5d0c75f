import type { ReactNode } from 'react';
import type { Piece } from '@/domain/search';
import { useWords } from '@/ui/elements';
import { makeStyles } from '@/ui/theme';

const Match = ({ text }: { text: string }): ReactNode =>
  useWords({ children: text, style: useStyles().match });

/** Goes inside a Text, whose size it takes. */
export const Highlighted = ({ pieces }: { pieces: readonly Piece[] }): ReactNode =>
  pieces.map(({ text, matched }, index) => (matched ? <Match key={index} text={text} /> : text));

const useStyles = makeStyles((colors) => ({
  match: { fontWeight: '700', color: colors.accent, backgroundColor: colors.accentTint },
}));
