import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/ui/theme';
import { Mark } from './Mark';

/** All that the app switcher gets to see. */
export function Cover(): ReactNode {
  return (
    <View testID="cover" style={useStyles().cover}>
      <Mark />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: colors.ground },
}));
