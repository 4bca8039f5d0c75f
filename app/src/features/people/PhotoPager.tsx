import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { StoredPhoto } from '@/parts/person/StoredPhoto';

interface Props {
  ids: readonly string[];
  startAt?: number;
  /** With it, photos fill the frame and can be pressed. Without, each is shown whole. */
  onOpen?: (at: number) => void;
}

/** Fills its parent with photos that turn by a swipe or by buttons. Only those at hand are read in full. */
export function PhotoPager({ ids, startAt = 0, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [current, setCurrent] = useState(startAt);

  function turnTo(at: number): void {
    setCurrent(at);
    scroller.current?.scrollTo({ x: at * size.width, animated: false });
  }

  const turnBy = (step: number): void => turnTo((current + step + ids.length) % ids.length);

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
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
          const label = `Photo ${at + 1} of ${ids.length}`;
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
      {ids.length > 1 && (
        <View style={styles.controls}>
          <IconButton label="Previous photo" icon={ChevronLeft} color="text" onPress={() => turnBy(-1)} />
          <Text variant="caption" strong aria-live="polite">{`${current + 1} / ${ids.length}`}</Text>
          <IconButton label="Next photo" icon={ChevronRight} color="text" onPress={() => turnBy(1)} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
