import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide/dist/esm/icons/chevron-left.mjs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Box } from './elements';
import { AboveKeyboard } from './keyboard';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { makeStyles, styleBy } from './theme';
import { COLUMN, space, TARGET } from './tokens';

export interface ScreenProps {
  title?: string;
  /** With it, the header has Back and a small title. Without, the title is large. */
  onBack?: () => void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard: the main action. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** True when a tab bar beneath already keeps clear of the home bar. */
  aboveTabs?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  actions,
  footer,
  scroll = true,
  aboveTabs,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, left, right, bottom: homeBar } = useSafeAreaInsets();
  const bottom = aboveTabs ? 0 : homeBar;
  return (
    <Box role="main" style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Box style={styles.column}>
        {title || onBack ? (
          <Box style={[styles.header, !onBack && styles.largeHeader]}>
            {onBack && <IconButton label={t`Back`} icon={ChevronLeft} onPress={onBack} />}
            <Text
              variant={onBack ? 'headline' : 'display'}
              heading={title ? 1 : undefined}
              centered={Boolean(onBack)}
              style={onBack && title ? styles.title : styles.largeTitle}
            >
              {title}
            </Text>
            <Box style={[styles.actions, onBack && styles.atEnd]}>{actions}</Box>
          </Box>
        ) : null}
        {scroll ? (
          <Scroller style={[styles.content, clearOf(footer ? 0 : bottom)]}>{children}</Scroller>
        ) : (
          <Box style={[styles.fill, !footer && { marginBottom: bottom }]}>{children}</Box>
        )}
        {footer ? (
          <AboveKeyboard>
            <Box style={[styles.footer, { paddingBottom: bottom + space.md }]}>{footer}</Box>
          </AboveKeyboard>
        ) : null}
      </Box>
    </Box>
  );
}

const clearOf = styleBy((homeBar: number) => ({ paddingBottom: homeBar + space.xl }));

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', maxWidth: COLUMN },
  // A long word in large text sends the actions to a line of their own.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: space.xs,
  },
  largeHeader: { paddingLeft: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  title: { flexGrow: 1, flexBasis: 2 * TARGET, maxWidth: '100%' },
  largeTitle: { flexGrow: 1, maxWidth: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center', minWidth: TARGET, justifyContent: 'flex-end' },
  atEnd: { marginLeft: 'auto', flexWrap: 'wrap', maxWidth: '100%' },
  fill: { flex: 1, position: 'relative' },
  content: { flexGrow: 1, gap: space.xl - space.xs, paddingHorizontal: space.lg, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colors.ground,
  },
}));
