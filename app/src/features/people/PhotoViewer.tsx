import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { StoredPhoto } from '@/parts/person/StoredPhoto';
import { PhotoControls, photoName } from './PhotoControls';

/** Fills its parent with whole photos, which a pinch or a double tap zooms and a swipe turns. */
export function PhotoViewer({ ids, startAt }: { ids: readonly string[]; startAt: number }): ReactNode {
  const gallery = useRef<GalleryRefType>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [current, setCurrent] = useState(startAt);

  function turnTo(at: number): void {
    setCurrent(at);
    gallery.current?.setIndex(at);
  }

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <Gallery
        ref={gallery}
        data={[...ids]}
        keyExtractor={(id) => id}
        initialIndex={startAt}
        windowSize={3}
        maxScale={4}
        tapOnEdgeToItem={false}
        onIndexChange={setCurrent}
        renderItem={(id, at) => (
          <View
            accessible
            role="img"
            aria-label={photoName(at, ids.length)}
            aria-hidden={at !== current}
            style={size}
          >
            <StoredPhoto id={id} sharp fit="contain" />
          </View>
        )}
      />
      <PhotoControls current={current} count={ids.length} turnTo={turnTo} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
