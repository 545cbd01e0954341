import dayjs from 'dayjs';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import EmptyState from '../../../components/base/EmptyState.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import ColumnChart from '../../../components/charts/ColumnChart.jsx';
import Columns from '../../../components/layout/Columns.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import {joinDetails} from '../../../utils/format.js';
import {tones} from '../../../utils/theme.js';

const DATE_FORMATS = {week: 'D MMM', month: 'MMM YY'};

/** The charts of `query`, which reads `/count-accuracy` by `period`. */
export default function AccuracyCharts({query, period}) {
  const {t} = useTranslation('counts');
  const formatAmount = useMoneyFormatter();
  const formatX = date => dayjs(date).format(DATE_FORMATS[period]);
  const charts = [
    {
      field: 'accuracyPct',
      tone: 'success',
      formatY: value => t('percent', {value}),
    },
    query.data?.totals.shrinkageValue !== undefined && {
      field: 'shrinkageValue',
      tone: 'danger',
      formatY: value => formatAmount(value),
    },
  ];

  function renderChart({field, tone, formatY}) {
    const rows = query.data.data.map(row => ({...row, id: row.startDate}));
    const descriptions = rows.flatMap(({id, [field]: value}) =>
      value === null ? [] : `${formatX(id)}: ${formatY(value)}`,
    );
    return (
      <Card
        key={field}
        title={t(`${field}.title`)}
        subtitle={t(`${field}.hint`)}>
        <ColumnChart
          label={joinDetails(t(`${field}.title`), ...descriptions)}
          keys={rows.map(row => row.id)}
          rows={rows}
          series={[{name: field, color: tones[tone].accent}]}
          formatX={formatX}
          formatY={formatY}
        />
      </Card>
    );
  }

  const totals = query.data?.totals;
  if (totals && !totals.lineCount && !totals.shrinkageValue) {
    return (
      <Card>
        <EmptyState
          icon="chart-bar"
          title={t('noResults')}
          message={t('noResultsHint')}
        />
      </Card>
    );
  }
  return query.data ? (
    <Columns>{compact(charts).map(renderChart)}</Columns>
  ) : (
    <QueryStatus query={query} />
  );
}
