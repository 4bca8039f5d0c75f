import { t } from '@lingui/core/macro';
import FlagIcon from 'lucide/dist/esm/icons/flag.mjs';
import FlagTriangleRight from 'lucide/dist/esm/icons/flag-triangle-right.mjs';
import type { ReactNode } from 'react';
import type { Flag, Note } from '@/domain/records';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import type { IconShape } from '@/ui/Icon';
import type { ColorName } from '@/ui/palettes';
import { ReadOn } from '@/ui/ReadOn';
import { useFirstFew } from '@/ui/useFirstFew';
import { Fact } from './Fact';

/** They differ in shape too, for those who cannot tell red from green. */
export const FLAG_LOOKS: Record<Flag, { shape: IconShape; color: ColorName; filled: boolean }> = {
  green: { shape: FlagIcon, color: 'good', filled: false },
  red: { shape: FlagTriangleRight, color: 'danger', filled: true },
};

export const flagName = (flag: Flag): string =>
  flag === 'green'
    ? t({ message: 'Green flag', comment: 'A good sign in a person' })
    : t({ message: 'Red flag', comment: 'A warning sign in a person' });

export function FlagMark({ flag, size = 20 }: { flag: Flag; size?: number }): ReactNode {
  return (
    <Box accessible role="img" aria-label={flagName(flag)}>
      <Icon {...FLAG_LOOKS[flag]} size={size} />
    </Box>
  );
}

const FLAGS_AT_FIRST = 4;

export function Flags({ notes }: { notes: readonly Note[] }): ReactNode {
  const [shown, more] = useFirstFew(notes, FLAGS_AT_FIRST);
  return (
    <>
      {shown.map(({ id, flag, text }) => (
        <Fact key={id} mark={<FlagMark flag={flag!} />}>
          <ReadOn text={text} length={70} />
        </Fact>
      ))}
      {more}
    </>
  );
}
