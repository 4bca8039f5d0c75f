import BottomSheet, { BottomSheetFooter, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, use, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announceOnly, RevealContext } from './reveal';
import { ClearOfKeyboard } from './keyboard';
import { Overlay } from './Overlay';
import { SheetHeader } from './SheetHeader';
import type { SheetProps } from './SheetHeader';
import { makeStyles } from './theme';
import { COLUMN, radius, space } from './tokens';

const LEAVING_MS = 200;
const WHOLE_HEIGHT = ['100%'];

// The library takes its handle and footer as components, and mounts each anew unless it stays the same one.
const PartsContext = createContext<{ header: ReactNode; footer: ReactNode }>({ header: null, footer: null });

function Handle(): ReactNode {
  return (
    <>
      <View style={useStyles().grabber} />
      {use(PartsContext).header}
    </>
  );
}

function Footer(props: BottomSheetFooterProps): ReactNode {
  return <BottomSheetFooter {...props}>{use(PartsContext).footer}</BottomSheetFooter>;
}

function Panel({ title, onClose, tall, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  function onDraggedAway(): void {
    onClose();
    // Closing may only have asked whether to discard an edit. If it did close, the sheet is gone by then.
    setTimeout(() => sheet.current?.expand(), LEAVING_MS);
  }

  const parts = {
    header: <SheetHeader title={title} onClose={onClose} />,
    footer: (
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[styles.content, styles.surface, { paddingBottom: bottom + space.md }]}
      >
        {footer}
      </View>
    ),
  };

  return (
    <PartsContext value={parts}>
      <BottomSheet
        ref={sheet}
        // Or else a screen reader takes the whole sheet for one control.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableDynamicSizing={!tall}
        snapPoints={tall ? WHOLE_HEIGHT : undefined}
        topInset={top + space.xxl}
        // A sideways drag belongs to the content.
        activeOffsetY={[-8, 8]}
        handleComponent={Handle}
        footerComponent={footer ? Footer : undefined}
        backgroundComponent={null}
        containerStyle={{ marginHorizontal: Math.max(0, (width - COLUMN) / 2) }}
        style={[styles.sheet, styles.surface]}
        onClose={onDraggedAway}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: (footer ? footerHeight : bottom) + space.lg },
          ]}
        >
          <RevealContext value={announceOnly}>{children}</RevealContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </PartsContext>
  );
}

/** A dialog that slides up from the bottom, in reach of a thumb, and can be dragged away. Render it to show it. */
export function Sheet(props: SheetProps): ReactNode {
  const styles = useStyles();
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <Animated.View
        entering={FadeIn.duration(LEAVING_MS)}
        exiting={FadeOut.duration(LEAVING_MS)}
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={props.onClose}
      />
      <ClearOfKeyboard>
        <Animated.View exiting={SlideOutDown.duration(LEAVING_MS)} style={styles.stage}>
          <Panel {...props} />
        </Animated.View>
      </ClearOfKeyboard>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: { flex: 1, pointerEvents: 'box-none' },
  surface: { backgroundColor: colors.surface },
  sheet: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  grabber: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radius.full,
    backgroundColor: colors.line,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
}));
