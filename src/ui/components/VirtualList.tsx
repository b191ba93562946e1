import { clamp, range } from 'es-toolkit';
import { useEffect, useImperativeHandle, useLayoutEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { target } from '../theme/metrics';
import { Scrubber } from './Scrubber';

// Browsers cap an element's height, so the scroll view holds one stretch of the list, which moves when an end nears.
const stretchRows = 10_000;
const nearEndRows = 200;
const spareRows = 8;
const scrubberFromRows = 200;

/** What a list of this length takes from its rows' width. */
export const scrubberWidth = (count: number): number => (count < scrubberFromRows ? 0 : target);

export interface VirtualListHandle {
  /** Brings a row to the middle, unless it is in view. */
  reveal(index: number): void;
}

interface Props {
  ref?: Ref<VirtualListHandle>;
  label: string;
  count: number;
  rowAt: (index: number) => ReactNode;
  rowHeight?: number;
  /** Tells a paged source which row is at the top. */
  onTopRow?: (index: number) => void;
}

/** Rows of one height, of which only those in view exist. Its cost does not depend on `count`. */
export function VirtualList({ ref, label, count, rowAt, rowHeight = target, onTopRow }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [height, setHeight] = useState(0);
  const [jump, setJump] = useState({ stretchStart: 0, y: 0 });
  const [scrolledTo, setScrolledTo] = useState(0);

  const rowsInView = height / rowHeight;
  const lastTop = Math.max(0, count - rowsInView);
  const lastStart = Math.max(0, count - stretchRows);
  const stretchStart = Math.min(jump.stretchStart, lastStart);
  const top = Math.floor(Math.min(scrolledTo, lastTop));

  function jumpTo(row: number): void {
    const start = clamp(Math.floor(row - stretchRows / 2), 0, lastStart);
    setJump({ stretchStart: start, y: (row - start) * rowHeight });
    setScrolledTo(Math.floor(row));
  }

  function follow(y: number): void {
    const row = Math.max(0, y / rowHeight);
    const nearsEnd = row < nearEndRows ? stretchStart > 0 : row > stretchRows - nearEndRows && stretchStart < lastStart;
    if (nearsEnd) jumpTo(stretchStart + row);
    else setScrolledTo(Math.floor(stretchStart + row));
  }

  useLayoutEffect(() => scroller.current?.scrollTo({ y: jump.y, animated: false }), [jump]);
  useEffect(() => onTopRow?.(top), [onTopRow, top]);
  useImperativeHandle(ref, () => ({
    reveal(index) {
      if (index <= top || index + 1 > top + rowsInView)
        jumpTo(clamp(Math.ceil(index - Math.max(0, rowsInView - 1) / 2), 0, lastTop));
    },
  }));

  const shown = range(
    Math.max(stretchStart, top - spareRows),
    Math.min(count, Math.ceil(top + rowsInView) + spareRows),
  );
  return (
    <View
      role="group"
      aria-label={label}
      style={styles.list}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={count < scrubberFromRows}
        contentContainerStyle={{ height: Math.min(count, stretchRows) * rowHeight }}
        onScroll={(event) => follow(event.nativeEvent.contentOffset.y)}
      >
        {shown.map((index) => (
          <View key={index} style={[styles.row, { top: (index - stretchStart) * rowHeight, height: rowHeight }]}>
            {rowAt(index)}
          </View>
        ))}
      </ScrollView>
      {count >= scrubberFromRows && (
        <Scrubber height={height} fraction={top / lastTop} onMove={(fraction) => jumpTo(fraction * lastTop)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, flexDirection: 'row' },
  row: { position: 'absolute', left: 0, right: 0 },
});
