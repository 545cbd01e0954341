import {clamp, range, union} from 'es-toolkit';
import {useLayoutEffect, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import useStableCallback from '../../hooks/session/useStableCallback.js';
import {useRowHeight} from '../lists/TableRow.jsx';

/** The height of the header, the toolbar, the document's first fields, and the grid's first and last row. */
const RESERVED_HEIGHT = 340;
const MIN_ROW_COUNT = 6;
const OVERSCAN_ROW_COUNT = 6;

/**
 * Returns the `indexes` of the rows to mount in the ScrollView with `scrollProps`, and scrolls to `target`.
 * A FlatList would mount the target a frame later, and the keys typed meanwhile would be lost.
 */
export default function useRowWindow(rowCount, target) {
  const rowHeight = useRowHeight();
  const maxRowCount = Math.max(
    MIN_ROW_COUNT,
    Math.floor((useWindowDimensions().height - RESERVED_HEIGHT) / rowHeight),
  );
  const height = Math.min(rowCount, maxRowCount) * rowHeight;
  const scrollRef = useRef(null);
  const [reportedOffset, setOffset] = useState(0);
  const offset = clamp(reportedOffset, 0, rowCount * rowHeight - height);

  const revealRow = useStableCallback(index => {
    const y = Math.max(
      0,
      clamp(offset, (index + 1) * rowHeight - height, index * rowHeight),
    );
    setOffset(y);
    scrollRef.current.scrollTo({y, animated: false});
  });
  useLayoutEffect(() => revealRow(target.index), [revealRow, target]);

  const firstIndex = Math.floor(offset / rowHeight);
  const indexes = union(
    range(
      firstIndex - OVERSCAN_ROW_COUNT,
      firstIndex + maxRowCount + OVERSCAN_ROW_COUNT,
    ),
    [target.index],
  );
  return {
    indexes: indexes
      .filter(index => index >= 0 && index < rowCount)
      .sort((left, right) => left - right),
    offset,
    height,
    maxHeight: maxRowCount * rowHeight,
    scrollProps: {
      ref: scrollRef,
      style: {height, flexGrow: 0},
      contentContainerStyle: {height: rowCount * rowHeight},
      scrollEventThrottle: 16,
      onScroll: event => setOffset(event.nativeEvent.contentOffset.y),
    },
  };
}
