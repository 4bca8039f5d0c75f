import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '@/ui/Touchable';
import { StoredPhoto } from '@/parts/person/StoredPhoto';
import { PhotoControls, photoName } from './PhotoControls';

interface Props {
  ids: readonly string[];
  startAt?: number;
  /** The frame's size, where that is known before it is measured. */
  likelySize?: { width: number; height: number };
  /** With it, photos fill the frame and can be pressed. Without, each is shown whole. */
  onOpen?: (at: number) => void;
}

/** Fills its parent with photos that turn by a swipe or by buttons. Only those at hand are read in full. */
export function PhotoPager({ ids, startAt = 0, likelySize, onOpen }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [size, setSize] = useState(likelySize ?? { width: 0, height: 0 });
  const [current, setCurrent] = useState(startAt);

  function turnTo(at: number): void {
    setCurrent(at);
    scroller.current?.scrollTo({ x: at * size.width, animated: false });
  }

  return (
    <View
      style={styles.fill}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => Math.hypot(width - size.width, height - size.height) > 0.5 && setSize({ width, height })}
    >
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        tabIndex={onOpen ? undefined : 0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onContentSizeChange={() => turnTo(current)}
        onScroll={({ nativeEvent }) =>
          setCurrent(Math.round(nativeEvent.contentOffset.x / (size.width || 1)))
        }
      >
        {ids.map((id, at) => {
          const label = photoName(at, ids.length);
          const photo = (
            <StoredPhoto id={id} sharp={Math.abs(at - current) <= 1} fit={onOpen ? 'cover' : 'contain'} />
          );
          return onOpen ? (
            <Touchable key={id} aria-label={label} onPress={() => onOpen(at)} style={size}>
              {photo}
            </Touchable>
          ) : (
            <View key={id} accessible role="img" aria-label={label} style={size}>
              {photo}
            </View>
          );
        })}
      </ScrollView>
      <PhotoControls current={current} count={ids.length} turnTo={turnTo} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
