import BookText from 'lucide-react-native/icons/book-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { makeStyles } from '@/ui/theme';

/** The app's plain emblem. */
export function Mark(): ReactNode {
  return (
    <View style={useStyles().tile}>
      <Icon shape={BookText} size={32} color="onAccent" />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: { alignSelf: 'center', padding: 14, borderRadius: 16, backgroundColor: colors.accent },
}));
