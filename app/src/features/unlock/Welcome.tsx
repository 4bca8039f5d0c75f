import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { Mark } from './Mark';

/** The head of a screen that stands in front of the journal. */
export function Welcome({ title, message }: { title: string; message?: string }): ReactNode {
  return (
    <View style={styles.head}>
      <Mark />
      <Text variant="title" heading={1} centered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text variant="detail" color="muted" centered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { alignSelf: 'center', width: '100%', maxWidth: 340, gap: space.sm, paddingTop: space.xl },
  title: { marginTop: space.sm },
});
