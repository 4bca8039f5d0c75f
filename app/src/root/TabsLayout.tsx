import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { COLUMN, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

const TABS = [
  { name: 'index', label: 'Activities', icon: CalendarDays },
  { name: 'people', label: 'People', icon: Users },
  { name: 'trends', label: 'Trends', icon: ChartLine },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const color = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && styles.selected]}>
                <Icon shape={icon} color={color} />
              </View>
              <Text variant="caption" color={color} strong={selected} maxFontSizeMultiplier={1.6}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

// A browser only stacks the other tabs behind, where the Tab key would still reach them.
const OUT_OF_REACH = Platform.select<object>({ web: { visibility: 'hidden' } });

function Scene({ children }: { children: ReactNode }): ReactNode {
  return <View style={[{ flex: 1 }, !useIsFocused() && OUT_OF_REACH]}>{children}</View>;
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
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
