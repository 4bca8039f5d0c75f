import type { Stack } from 'expo-router';
import type { BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ComponentType } from 'react';

export type StackView = ComponentProps<typeof Stack>['layout'];
export type TabsView = ComponentProps<typeof Tabs>['layout'];
export type TabBarProps = Pick<BottomTabBarProps, 'state' | 'navigation'>;

// A phone keeps the navigators' own views, which are native.
export const stackView: StackView = undefined;
export const tabsViewWith = (_TabBar: ComponentType<TabBarProps>): TabsView => undefined;
