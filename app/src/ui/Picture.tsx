import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  fit?: 'cover' | 'contain';
}

/** Fills its parent, which carries the name. React Native's own Image would keep it in memory past a lock. */
export function Picture({ uri, fit = 'cover' }: PictureProps): ReactNode {
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      contentFit={fit}
      accessible={false}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  );
}
