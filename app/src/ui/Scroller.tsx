import { useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScrollView } from 'react-native';
import type { BoxProps } from './elements';
import { FormScrollView } from './keyboard';
import { Revealing, ROOM_ABOVE_FIELD } from './reveal';
import { useTopOfTab } from './topOfTab';

export type ScrollerProps = Pick<BoxProps, 'style' | 'children'>;

/** A screen's content. It scrolls the field in use clear of the keyboard, and a wrong one into view. */
export function Scroller({ style, children }: ScrollerProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollTo = (y: number): void => scroller.current?.scrollTo({ y: Math.max(0, y), animated: true });
  useTopOfTab(() => scrollTo(0));

  function show(field: View): void {
    if (content.current) field.measureLayout(content.current, (_, y) => scrollTo(y - ROOM_ABOVE_FIELD));
  }

  return (
    <FormScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      tabIndex={0}
    >
      <View ref={content} collapsable={false} style={style}>
        <Revealing show={show}>{children}</Revealing>
      </View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
