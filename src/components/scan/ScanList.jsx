import {Fragment, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import useScrollReset from '../../hooks/useScrollReset.js';
import CardList from '../CardList.jsx';
import Deferred from '../Deferred.jsx';

const MIN_ROW_HEIGHT = 76;

/**
 * A scan shifts rows, after which FlatList would render the edge of its window twice more. This list
 * therefore ends shortly below the viewport, and grows as it is scrolled.
 */
function GrowingList({
  listRecords,
  getKey,
  renderRecord,
  renderHeader,
  footer,
  empty,
  showsLastScanFirst,
  outcome,
}) {
  const {height} = useWindowDimensions();
  const [pageCount, setPageCount] = useState(1);
  const records = listRecords();
  const rowCount = pageCount * Math.ceil(height / MIN_ROW_HEIGHT);
  const isTruncated = records.length > rowCount;
  const scrollProps = useScrollReset(
    ['stock', 'prompt'].includes(outcome?.kind) && outcome,
  );

  return (
    <CardList
      {...scrollProps}
      records={records.slice(0, rowCount)}
      // React would move a row to the top by inserting all the rows above it again.
      getKey={(record, index) =>
        showsLastScanFirst && index === 0 ? 'first' : getKey(record)
      }
      // The key cancels a press that began on the cell's previous record.
      renderRecord={(record, index) => (
        <Fragment key={getKey(record)}>
          {renderRecord(record, index, records)}
        </Fragment>
      )}
      header={renderHeader?.(records)}
      footer={isTruncated ? null : footer}
      empty={empty}
      onEndReached={isTruncated ? () => setPageCount(pageCount * 2) : undefined}
      onEndReachedThreshold={0.5}
    />
  );
}

/**
 * The CardList of a scan task. It calls `listRecords()` and renders after the rest of the screen, so
 * that it does not delay a scan's feedback. Its press handlers can therefore be from an earlier
 * render, and must read the draft from `scan.getContext()` or from `scan.changeDraft`. With the
 * task's `outcome`, an item scan scrolls it to the top.
 */
export default function ScanList(props) {
  return (
    <Deferred>
      <GrowingList {...props} />
    </Deferred>
  );
}
