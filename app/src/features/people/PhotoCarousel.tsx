import { t } from '@lingui/core/macro';
import X from 'lucide/dist/esm/icons/x.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/Button';
import { Overlay } from '@/ui/Overlay';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

const WIDEST = 420;
const SHAPE = 8 / 7;

/** A profile's photos. Pressing one shows it over the whole screen. */
export function PhotoCarousel({ ids }: { ids: readonly string[] }): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const width = Math.min(WIDEST, useWindowDimensions().width - 2 * space.lg);
  const [viewed, view] = useState<number | null>(null);
  return (
    <View style={styles.frame}>
      <PhotoPager key={ids.join()} ids={ids} likelySize={{ width, height: width / SHAPE }} onOpen={view} />
      {viewed !== null && (
        <Overlay label={t`Photos`} onClose={() => view(null)}>
          <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom + space.sm }]}>
            <IconButton
              label={t`Close`}
              icon={X}
              color="text"
              onPress={() => view(null)}
              style={styles.close}
            />
            <PhotoViewer ids={ids} startAt={viewed} />
          </View>
        </Overlay>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    width: '100%',
    maxWidth: WIDEST,
    aspectRatio: SHAPE,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  viewer: { flex: 1, backgroundColor: colors.ground },
  close: { alignSelf: 'flex-end', margin: space.xs },
}));
