import { t } from '@lingui/core/macro';
import { useScrollToTop } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide/dist/esm/icons/calendar-days.mjs';
import ChartLine from 'lucide/dist/esm/icons/chart-line.mjs';
import Users from 'lucide/dist/esm/icons/users.mjs';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Visited } from '@/toolkit/following';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { COLUMN, radius, space } from '@/ui/tokens';
import { TopOfTabContext } from '@/ui/topOfTab';
import { Touchable } from '@/ui/Touchable';
import { tabsViewWith } from './navigatorViews';
import type { TabBarProps } from './navigatorViews';

const TABS = [
  { name: 'index', title: () => t`Activities`, icon: CalendarDays },
  { name: 'people', title: () => t`People`, icon: Users },
  { name: 'trends', title: () => t`Trends`, icon: ChartLine },
];

function TabBar({ state, navigation }: TabBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  function press(name: string, selected: boolean): void {
    if (selected)
      navigation.emit({ type: 'tabPress', target: state.routes[state.index]!.key, canPreventDefault: true });
    else navigation.navigate(name);
  }

  return (
    <Box role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Box role="tablist" style={styles.tabs}>
        {TABS.map(({ name, title, icon }) => {
          const label = title();
          const selected = state.routes[state.index]?.name === name;
          const color = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => press(name, selected)}
              style={styles.tab}
            >
              <Box style={[styles.pill, selected && styles.selected]}>
                <Icon shape={icon} color={color} />
              </Box>
              <Text variant="caption" color={color} strong={selected} maxFontSizeMultiplier={1.6}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Box>
    </Box>
  );
}

const tabsView = tabsViewWith(TabBar);

function Scene({ children }: { children: ReactNode }): ReactNode {
  const [scrollers] = useState(() => new Set<() => void>());
  useScrollToTop(useRef({ scrollToTop: () => scrollers.forEach((scroll) => scroll()) }));
  return (
    <TopOfTabContext value={scrollers}>
      <Visited>{children}</Visited>
    </TopOfTabContext>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      layout={tabsView}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    // Equal widths, until large text needs more for a label.
    minWidth: 'auto',
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: space.xs,
    borderRadius: radius.md,
  },
  pill: { paddingHorizontal: space.lg, paddingVertical: 3, borderRadius: radius.full },
  selected: { backgroundColor: colors.accentTint },
}));
