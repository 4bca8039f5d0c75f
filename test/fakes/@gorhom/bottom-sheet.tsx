import { useImperativeHandle } from 'react';
import { ScrollView, View } from 'react-native';

/** Always fully up, since nothing is laid out here. As in the library, it is one accessible element unless told not to be. */
export default function BottomSheet({
  ref,
  accessible = true,
  enablePanDownToClose = false,
  handleComponent: Handle,
  footerComponent: Footer,
  onClose,
  children,
}) {
  useImperativeHandle(ref, () => ({ expand() {} }));
  return (
    <View testID="sheet" {...{ onDragAway: enablePanDownToClose ? onClose : undefined }}>
      <Handle />
      <View accessible={accessible}>
        {children}
        {Footer && <Footer />}
      </View>
    </View>
  );
}

export const BottomSheetScrollView = ScrollView;
export const BottomSheetFooter = View;
