import {useTranslation} from 'react-i18next';
import RecordTable from '../../../components/lists/RecordTable.jsx';
import {listSampleColumns} from './sampleColumns.js';

// Estimates, in pixels.
const CHARACTER_WIDTH = 7.5;
const CELL_PADDING = 24;
const MAX_COLUMN_WIDTH = 200;

function fitColumn(column, rows) {
  const characterCount = Math.max(
    column.label.length,
    ...rows.map(row => column.render(row).length),
  );
  const width = Math.min(
    characterCount * CHARACTER_WIDTH + CELL_PADDING,
    MAX_COLUMN_WIDTH,
  );
  return {...column, width, minWidth: width};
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
