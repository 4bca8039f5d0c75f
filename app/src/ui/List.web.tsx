import {
  defaultRangeExtractor,
  measureElement,
  observeElementRect,
  useVirtualizer,
} from '@tanstack/react-virtual';
import type { Range, VirtualItem } from '@tanstack/react-virtual';
import { memo, useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { afterFrame } from './afterFrame.web';
import { Box } from './elements';
import type { ListProps } from './List';
import { ReachedForEndContext } from './reachForEnd';
import { useTopOfTab } from './topOfTab';
import { useReachForEnd } from './useReachForEnd.web';

/** A guess for a row that was never drawn. Too high, it costs a second pass. Too low, it costs rows out of sight. */
const ROW_HEIGHT = 96;
/** Rows drawn beyond each edge of the screen. */
const AHEAD = 14;

/** The header, and the row that has the focus with those that Tab could go to from it, are drawn wherever they are. */
const keptRows = (focused: number): number[] => [0, ...[-2, -1, 0, 1, 2].map((step) => focused + step)];

const rowsOf = (range: Range, kept: number[]): number[] =>
  [...new Set([...kept, ...defaultRangeExtractor(range)])]
    .filter((row) => row >= 0 && row < range.count)
    .sort((a, b) => a - b);

let heights: Map<Element, number> | undefined;

/** Rows that were drawn together are measured together: placing one makes the browser lay the page out for the next. */
function heightOf(row: HTMLElement): number {
  if (!heights?.has(row)) {
    const rows = [...row.parentElement!.children] as HTMLElement[];
    heights = new Map(rows.map((each) => [each, each.offsetHeight]));
    queueMicrotask(() => (heights = undefined));
  }
  return heights.get(row)!;
}

type CellProps<T> = Pick<ListProps<T>, 'renderItem'> & { item: T; index: number };

// So that scrolling does not render the rows that stay.
const Cell = memo(function Cell<T>({ renderItem, ...row }: CellProps<T>): ReactNode {
  return renderItem(row);
}) as <T>(props: CellProps<T>) => ReactNode;

/**
 * FlashList reuses rows out of order, and a browser's Tab key and screen readers follow the page's order.
 * The keyboard is never dismissed: any scroll, even the list's own, would take the focus from a field.
 * The classes are in public/index.html.
 */
export function List<T>({ data, renderItem, keyExtractor, onEndReached, ...props }: ListProps<T>): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  // A glide to the top would be cut short by the rows that are measured on the way.
  useTopOfTab(() => scroller.current?.scroll(0, 0));
  const reached = useReachForEnd(scroller);
  const [kept, keep] = useState([0]);

  // Row 0 is the header.
  // eslint-disable-next-line react-hooks/incompatible-library -- about React Compiler, which is not used
  const rows = useVirtualizer<HTMLElement, HTMLElement>({
    count: data.length + 1,
    getItemKey: useCallback((row: number) => (row ? keyExtractor(data[row - 1]!) : 0), [data, keyExtractor]),
    rangeExtractor: useCallback((range: Range) => rowsOf(range, kept), [kept]),
    overscan: AHEAD,
    // A timer would end a scroll later, and might draw the list again under the screen that a tap has opened.
    useScrollendEvent: true,
    // So the first rows are in the first frame.
    initialRect: { width: 0, height: window.innerHeight },
    estimateSize: (row) => (row ? ROW_HEIGHT : 0),
    getScrollElement: () => scroller.current,
    // Under another screen everything measures nothing, and the list must not believe it.
    observeElementRect: (list, report) => observeElementRect(list, (rect) => rect.height > 0 && report(rect)),
    measureElement: (element, entry, list) =>
      (entry ? measureElement(element, entry, list) : heightOf(element)) ||
      (element.offsetParent ? 0 : (list.measurementsCache[list.indexFromElement(element)]?.size ?? 0)),
    directDomUpdates: true,
    directDomUpdatesMode: 'position',
  });

  // A header may fill the screen, so new rows wait until it is measured. That is still before the frame.
  const first = props.ListHeaderComponent && data[0] && keyExtractor(data[0]);
  const [measuredAbove, setMeasuredAbove] = useState<typeof first>();
  const isHeaderKnown = measuredAbove === first;
  useLayoutEffect(() => {
    if (isHeaderKnown) return;
    const header = rows.elementsCache.get(0);
    if (header?.offsetParent) rows.resizeItem(0, header.offsetHeight);
    setMeasuredAbove(first);
  }, [isHeaderKnown, first, rows]);

  // The rows in sight are drawn at once, and those ahead when there is time. Scrolling leaves none.
  const near = rows.getVirtualItems();
  const [due, setDue] = useState<ReadonlySet<VirtualItem['key']>>();
  const { startIndex = 0, endIndex = 0 } = rows.range ?? {};
  const isThere = ({ index, key }: VirtualItem): boolean =>
    kept.includes(index) || Boolean(rows.elementsCache.get(key)?.isConnected);
  const isDue = ({ index, key }: VirtualItem): boolean =>
    rows.isScrolling || (index >= startIndex && index <= endIndex) || Boolean(due?.has(key));
  const drawn = near.filter((row) => isThere(row) || (isHeaderKnown && isDue(row)));
  const isWhole = drawn.length === near.length;
  useEffect(
    () => (isWhole ? undefined : afterFrame(() => setDue(new Set(near.map(({ key }) => key))))),
    [isWhole, near],
  );

  const isNearEnd = endIndex + 2 * AHEAD >= data.length;
  const reportEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => void (isNearEnd && reportEnd()), [isNearEnd, data.length]);

  return (
    <div ref={scroller} className="box scroller">
      <Box style={props.contentContainerStyle}>
        <div ref={rows.containerRef} className="rows">
          <ReachedForEndContext value={reached}>
            {drawn.map(({ index, key }) => (
              <div
                key={key}
                ref={rows.measureElement}
                data-index={index}
                onFocus={() => index > 0 && keep(keptRows(index))}
              >
                {index > 0 ? (
                  <Cell item={data[index - 1]!} index={index - 1} renderItem={renderItem} />
                ) : (
                  <>
                    {props.ListHeaderComponent}
                    {data.length === 0 && props.ListEmptyComponent}
                  </>
                )}
              </div>
            ))}
          </ReachedForEndContext>
        </div>
      </Box>
    </div>
  );
}
