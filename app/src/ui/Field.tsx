import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Text } from './Text';

export type Reveal = (field: View, problem: string) => void;

export const announceOnly: Reveal = (_, problem) => AccessibilityInfo.announceForAccessibility(problem);

/** How a field asks the screen around it to scroll it into view, and to have its problem read out. */
export const RevealContext = createContext(announceOnly);

/** Changes each time that a form is refused, so that a problem which was there already is shown again. */
export const RefusalsContext = createContext(0);

export interface FieldProps {
  label: string;
  problem?: string;
  hint?: string;
}

interface Props extends FieldProps {
  /** The label and the control share a line where there is room. */
  inline?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above a control, and its problem or hint beneath. The control names itself. */
export function Field({ label, problem, hint, inline, style, children }: Props): ReactNode {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  const wrong = Boolean(problem);
  const refusals = wrong ? use(RefusalsContext) : 0;
  const show = useEffectEvent(() => problem && view.current && reveal(view.current, problem));
  // Not when only its words change, as they may at each key.
  useEffect(() => {
    if (wrong) show();
  }, [wrong, refusals]);

  return (
    <View ref={view} collapsable={false} style={[styles.field, inline && styles.inline, style]}>
      <Text variant="detail" color="muted" strong>
        {label}
      </Text>
      {children}
      {problem ? (
        // A browser reads an alert out when it is new.
        <Text key={`problem ${refusals}`} variant="detail" color="danger" role="alert" aria-live="assertive">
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

const styles = StyleSheet.create({
  field: { gap: 6 },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
});
