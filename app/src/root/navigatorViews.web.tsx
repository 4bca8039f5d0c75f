// The navigators' own views take a covered screen out of the layout, so that coming back lays it all out again, and
// they draw a change of tab three times. These keep a covered screen as it is. The class is in public/index.html.
import { memo, useLayoutEffect, useState } from 'react';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/ui/elements';
import type { StackView, TabBarProps, TabsView } from './navigatorViews';

interface LayerProps {
  route: object;
  isShown: boolean;
  render: () => ReactNode;
}

const Layer = memo(
  function Layer({ isShown, render }: LayerProps): ReactNode {
    return (
      <div className="layer" aria-hidden={!isShown || undefined}>
        {render()}
      </div>
    );
  },
  (before, after) => before.route === after.route && before.isShown === after.isShown,
);

interface LayersProps {
  state: { index: number; routes: { key: string }[] };
  descriptors: Record<string, Pick<LayerProps, 'render'>>;
  /** Leaves out a screen that was never shown. */
  lazy?: boolean;
}

function Layers({ state: { index, routes }, descriptors, lazy }: LayersProps): ReactNode {
  const shown = routes[index]!.key;
  const [seen, setSeen] = useState([shown]);
  if (lazy && !seen.includes(shown)) setSeen([...seen, shown]);
  // A browser would search the whole page, at each frame, for a place to put a caret that has been covered.
  useLayoutEffect(() => () => getSelection()?.removeAllRanges(), [shown]);
  return (
    <Box style={styles.fill}>
      {routes
        .filter(({ key }) => !lazy || seen.includes(key))
        .map((route) => (
          <Layer
            key={route.key}
            route={route}
            isShown={route.key === shown}
            render={descriptors[route.key]!.render}
          />
        ))}
    </Box>
  );
}

export const stackView: StackView = ({ state, descriptors }) => (
  <Layers state={state} descriptors={descriptors} />
);

export const tabsViewWith = (TabBar: ComponentType<TabBarProps>): TabsView =>
  function tabsView({ state, descriptors, navigation }) {
    return (
      <>
        <Layers state={state} descriptors={descriptors} lazy />
        <TabBar state={state} navigation={navigation as TabBarProps['navigation']} />
      </>
    );
  };

const styles = StyleSheet.create({ fill: { flex: 1, position: 'relative', zIndex: 0 } });
