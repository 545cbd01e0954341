import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import useScrollReset from '../../hooks/useScrollReset.js';
import CardList from '../CardList.jsx';

/** A list of shorter rows reaches its end at once, and so grows without being scrolled. */
const TYPICAL_ROW_HEIGHT = 140;

/**
 * A CardList that ends shortly below the viewport, and grows as it is scrolled. A scan changes its
 * rows, after which FlatList would render several viewports, and the edge of its window twice more.
 * It scrolls to the top whenever `scrollTrigger` changes to a truthy value.
 */
export default function GrowingList({
  records,
  footer,
  scrollTrigger,
  ...listProps
}) {
  const {height} = useWindowDimensions();
  const [pageCount, setPageCount] = useState(1);
  const rowCount = pageCount * Math.ceil(height / TYPICAL_ROW_HEIGHT);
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
