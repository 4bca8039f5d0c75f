import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/ui/elements';
import { space } from '@/ui/tokens';

/** One line of what is known of a person, after its icon. */
export function Fact({ mark, children }: { mark: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Box style={styles.fact}>
      <Box style={styles.mark}>{mark}</Box>
      <Box style={styles.texts}>{children}</Box>
    </Box>
  );
}

/** Facts stand closer together than a group's rows. */
export const Facts = ({ children }: { children: ReactNode }): ReactNode => (
  <Box style={styles.facts}>{children}</Box>
);

const styles = StyleSheet.create({
  facts: { gap: space.md, padding: space.lg },
  fact: { flexDirection: 'row', gap: space.md },
  mark: { paddingTop: 2 },
  texts: { flex: 1 },
});
