import dayjs from 'dayjs';
import {range} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import BarChart from '../../../components/charts/BarChart.jsx';
import ChartLegend from '../../../components/charts/ChartLegend.jsx';
import ColumnChart from '../../../components/charts/ColumnChart.jsx';
import {tones} from '../../../utils/theme.js';

const SERIES_COLORS = [tones.info.accent, tones.success.accent];
const COLUMN_CHART_HEIGHT = 160;

/** Returns every month from the first of `rows` to the last, so that one without a row shows as a gap. */
function listMonths(rows) {
  const firstMonth = dayjs(rows[0].id);
  return range(dayjs(rows.at(-1).id).diff(firstMonth, 'month') + 1).map(index =>
    firstMonth.add(index, 'month').format('YYYY-MM'),
  );
}

/** Charts the `columns` (useColumns) of a report's `rows`: months as columns, and other rows as bars. */
export default function ReportChart({
  view: {groupBy, getLabel},
  rows,
  columns,
}) {
  const {t} = useTranslation('reports');
  const series = columns.map((column, index) => ({
    ...column,
    color: SERIES_COLORS[index],
  }));
  const label = t('chartLabel', {
    figure: columns[0].label,
    values: rows
      .map(row => `${getLabel(row)} ${columns[0].renderValue(row)}`)
      .join('; '),
  });
  return (
    <>
      <ChartLegend series={series} />
      {groupBy === 'month' ? (
        <ColumnChart
          label={label}
          height={COLUMN_CHART_HEIGHT}
          keys={listMonths(rows)}
          rows={rows}
          series={series}
          formatX={month => dayjs(month).format('MMM ’YY')}
        />
      ) : (
        <BarChart
          label={label}
          rows={rows}
          series={series}
          getLabel={getLabel}
        />
      )}
    </>
  );
}
