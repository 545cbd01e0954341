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

/**
 * The list of a screen that scans change. Each of `rows` has a `key`, and the `outcome` of an item scan
 * scrolls to the top. With `renderSectionTitle(section)`, rows of the same `section` must be adjacent.
 */
export default function ScanList({
  rows,
  renderRow,
  renderSectionTitle,
  outcome,
  ...listProps
}) {
  return (
    <GrowingList
      {...listProps}
      records={renderSectionTitle ? insertTitleRows(rows) : rows}
      scrollTrigger={
        ['stock', 'prompt', 'pallet'].includes(outcome?.kind) && outcome
      }
      getKey={row => (row.isTitle ? row.section : row.key)}
      renderRecord={row =>
        row.isTitle ? renderSectionTitle(row.section) : renderRow(row)
      }
    />
  );
}
