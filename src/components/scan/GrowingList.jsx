import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import useScrollReset from '../../hooks/scan/useScrollReset.js';
import CardList from '../layout/CardList.jsx';

// The first rows must overflow the viewport, or the list could not be scrolled to grow.
const MIN_ROW_HEIGHT = 76;
const MIN_TALL_ROW_HEIGHT = 140;

/**
 * A CardList that ends shortly below the viewport, and grows as it is scrolled. A scan changes its
 * rows, after which FlatList would render several viewports, and the edge of its window twice more.
 * It scrolls to the top whenever `scrollTrigger` changes to a truthy value. `hasTallRows` says that
 * every card has a quantity strip or buttons.
 */
export default function GrowingList({
  records,
  footer,
  scrollTrigger,
  hasTallRows,
  ...listProps
}) {
  const {height} = useWindowDimensions();
  const [pageCount, setPageCount] = useState(1);
  const rowHeight = hasTallRows ? MIN_TALL_ROW_HEIGHT : MIN_ROW_HEIGHT;
  const rowCount = pageCount * Math.ceil(height / rowHeight);
  const {ref, onScroll} = useScrollReset(scrollTrigger);

  // `onEndReached` is skipped when FlatList's window lags behind the scroll position.
  function handleScroll(event) {
    onScroll(event);
    const offset = Math.max(0, event.nativeEvent.contentOffset.y);
    setPageCount(1 + Math.ceil(offset / height));
  }

  return (
    <CardList
      {...listProps}
      ref={ref}
      onScroll={handleScroll}
      records={records.slice(0, rowCount)}
      footer={records.length > rowCount ? null : footer}
    />
  );
}
