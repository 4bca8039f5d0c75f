import { Children, Fragment, isValidElement } from 'react';
import type { ReactNode } from 'react';
import { Box } from './elements';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface GroupProps {
  title?: string;
  footer?: string;
  /** For fields and free content: padding and gaps, in place of lines between rows. */
  padded?: boolean;
  children: ReactNode;
}

/** One section of a grouped list. */
export function Group({ title, footer, padded, children }: GroupProps): ReactNode {
  const styles = useStyles();
  return (
    <Box style={styles.section}>
      {title ? <GroupTitle>{title}</GroupTitle> : null}
      <Box style={[styles.group, padded && styles.padded]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && !padded && <Box style={styles.line} />}
            {child}
          </Fragment>
        ))}
      </Box>
      {footer ? (
        <Text variant="caption" color="muted" style={styles.inset}>
          {footer}
        </Text>
      ) : null}
    </Box>
  );
}

export function GroupTitle({ children }: { children: string }): ReactNode {
  return (
    <Text variant="detail" color="muted" strong heading={2} style={useStyles().inset}>
      {children}
    </Text>
  );
}

interface GroupItemProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's slice of a group, for a long list that draws only the rows in view. */
export function GroupItem({ first, last, children }: GroupItemProps): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.item, first && styles.first, last && styles.last]}>
      {!first && <Box style={styles.line} />}
      {children}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  section: { gap: space.sm },
  inset: { paddingHorizontal: space.lg },
  group: { backgroundColor: colors.surface, borderRadius: radius.md },
  padded: { padding: space.lg, gap: space.lg },
  line: { height: 1, marginLeft: space.lg, backgroundColor: `${colors.line}B3` },
  item: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
}));
