import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { cutShort } from '@/domain/cutShort';
import { Text } from './Text';
import { TARGET } from './tokens';
import { Touchable } from './Touchable';

/** The owner's text, cut to about this many characters until it is pressed. */
export function ReadOn({ text, length = 110 }: { text: string; length?: number }): ReactNode {
  const [opened, setOpened] = useState<string | null>(null);
  const start = opened === text ? null : cutShort(text, length);
  if (start === null) return <Text selectable>{text.trim()}</Text>;
  return (
    <Touchable onPress={() => setOpened(text)} style={styles.target}>
      <Text>
        {`${start} `}
        <Text color="accent" strong>
          {t({ message: 'Read on', comment: 'Shows the rest of a text that was cut short' })}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: TARGET } });
