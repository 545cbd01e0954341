import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import useScrollReset from '../../hooks/useScrollReset.js';
import CardList from '../CardList.jsx';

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
  const isTruncated = records.length > rowCount;
  return (
    <CardList
      {...useScrollReset(scrollTrigger)}
      {...listProps}
      records={records.slice(0, rowCount)}
      footer={isTruncated ? null : footer}
      onEndReached={isTruncated ? () => setPageCount(pageCount * 2) : undefined}
      onEndReachedThreshold={0.5}
    />
  );
}
