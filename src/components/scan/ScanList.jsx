import Deferred from '../Deferred.jsx';
import GrowingList from './GrowingList.jsx';

/** A title inside a section's first row would be mounted again whenever a scan removes that row. */
function insertTitleRows(records) {
  const rows = [];
  for (const record of records) {
    if (record.section !== rows.at(-1)?.section) {
      rows.push({isTitle: true, section: record.section});
    }
    rows.push(record);
  }
  return rows;
}

function TaskRows({
  listRecords,
  getKey,
  renderRecord,
  renderSectionTitle,
  renderHeader,
  outcome,
  ...listProps
}) {
  const records = listRecords();
  return (
    <GrowingList
      {...listProps}
      records={renderSectionTitle ? insertTitleRows(records) : records}
      scrollTrigger={['stock', 'prompt'].includes(outcome?.kind) && outcome}
      getKey={row => (row.isTitle ? row.section : getKey(row))}
      renderRecord={row =>
        row.isTitle ? renderSectionTitle(row.section) : renderRecord(row)
      }
      header={renderHeader?.(records)}
    />
  );
}

/**
 * The CardList of a scan task. It calls `listRecords()` and renders after the rest of the screen, so
 * that it does not delay a scan's feedback. Its press handlers can therefore be from an earlier
 * render, and must read the draft from `scan.getContext()` or from `scan.changeDraft`. With the
 * task's `outcome`, an item scan scrolls it to the top. With `renderSectionTitle(section)`, records
 * of the same `section` must be adjacent, and get that title. A new `resetKey` starts a new list.
 */
export default function ScanList({resetKey, ...props}) {
  return (
    <Deferred>
      <TaskRows key={resetKey} {...props} />
    </Deferred>
  );
}
