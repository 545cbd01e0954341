import {clamp} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import RecordTable from '../../../components/lists/RecordTable.jsx';
import {listSampleColumns} from './sampleColumns.js';

// Estimates, in pixels.
const LABEL_CHARACTER_WIDTH = 6.2;
const VALUE_CHARACTER_WIDTH = 8.2;
const CELL_PADDING = 20;
const MIN_COLUMN_WIDTH = 48;
const MAX_COLUMN_WIDTH = 200;
/** A wider column wraps its text before the table scrolls sideways. */
const MAX_RESERVED_WIDTH = 115;

function fitColumn(column, rows) {
  const textWidth = Math.max(
    column.label.length * LABEL_CHARACTER_WIDTH,
    ...rows.map(row => column.render(row).length * VALUE_CHARACTER_WIDTH),
  );
  const width = clamp(
    textWidth + CELL_PADDING,
    MIN_COLUMN_WIDTH,
    MAX_COLUMN_WIDTH,
  );
  return {...column, width, minWidth: Math.min(width, MAX_RESERVED_WIDTH)};
}

/** The first `rows` of a file of `entity` as they will be stored, for a wide window. */
export default function SampleTable({entity, rows}) {
  const {t} = useTranslation('exchange');
  const columns = [
    {
      name: 'rowNumber',
      label: t('outcome.rowNumber'),
      isBold: true,
      render: row => String(row.rowNumber),
    },
    ...listSampleColumns(entity, rows),
  ];
  return (
    <RecordTable
      wrapsText
      title={t('outcome.sampleTitle')}
      records={rows}
      columns={columns.map(column => fitColumn(column, rows))}
    />
  );
}
