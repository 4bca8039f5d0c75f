import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLock } from '@/toolkit/useLock';
import { HeaderButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { COLUMN, space } from '@/ui/tokens';
import { useLanguage } from '@/toolkit/InLanguage';

/** Marks every screen of the example journal, and holds the way out. */
export function ExampleFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  useLanguage();
  const { lockNow } = useLock();
  const insets = useSafeAreaInsets();
  const beneathBar = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  return (
    <>
      <View
        role="banner"
        style={[styles.bar, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <View style={styles.column}>
          <Text variant="detail" style={styles.message}>
            {t`Made-up example. Nothing is kept.`}
          </Text>
          <HeaderButton
            label={t({ message: 'Leave', comment: 'Leaves the example journal' })}
            onPress={lockNow}
          />
        </View>
      </View>
      <SafeAreaInsetsContext value={beneathBar}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { alignItems: 'center', backgroundColor: colors.accentTint },
  column: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: COLUMN,
    paddingRight: space.xs,
  },
  message: { flexGrow: 1, flexBasis: '55%', paddingLeft: space.lg, paddingVertical: space.xs },
}));
