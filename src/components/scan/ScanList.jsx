import Deferred from '../Deferred.jsx';
import GrowingList from './GrowingList.jsx';

function TaskRows({
  listRecords,
  renderRecord,
  renderHeader,
  outcome,
  ...listProps
}) {
  const records = listRecords();
  return (
    <GrowingList
      {...listProps}
      records={records}
      scrollTrigger={['stock', 'prompt'].includes(outcome?.kind) && outcome}
      renderRecord={(record, index) => renderRecord(record, index, records)}
      header={renderHeader?.(records)}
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
      <TaskRows {...props} />
    </Deferred>
  );
}
