import { createContext, use, useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Text } from './Text';
import { useAnnounced } from './useAnnounced';

/** How a field asks the screen around it to scroll it into view. */
export const RevealContext = createContext<(field: View) => void>(() => undefined);

export interface FieldProps {
  label: string;
  problem?: string;
  hint?: string;
}

interface Props extends FieldProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above a control, and its problem or hint beneath. The control names itself. */
export function Field({ label, problem, hint, style, children }: Props): ReactNode {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  useAnnounced(problem);
  const wrong = Boolean(problem);
  useEffect(() => {
    if (wrong && view.current) reveal(view.current);
  }, [wrong, reveal]);

  return (
    <View ref={view} collapsable={false} style={[styles.field, style]}>
      <Text variant="detail" color="muted" strong>
        {label}
      </Text>
      {children}
      {problem ? (
        <Text key="problem" variant="detail" color="danger" role="alert" aria-live="assertive">
          {problem}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
