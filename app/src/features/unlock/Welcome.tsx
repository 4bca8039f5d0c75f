import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { Mark } from './Mark';

interface Props {
  /** In place of the app's icon. */
  picture?: ReactNode;
  title: string;
  message?: string;
}

/** The head of a screen that stands in front of the journal. */
export function Welcome({ picture = <Mark />, title, message }: Props): ReactNode {
  return (
    <View style={styles.head}>
      {picture}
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
