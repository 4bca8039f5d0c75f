import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

/** The app's plain icon. */
export function Mark(): ReactNode {
  return (
    <Image source={require('../../../assets/icon.png')} fadeDuration={0} aria-hidden style={styles.icon} />
  );
}

const styles = StyleSheet.create({ icon: { alignSelf: 'center', width: 64, height: 64, borderRadius: 16 } });
