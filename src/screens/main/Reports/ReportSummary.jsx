import {MAX_PAGE_SIZE} from '@aisleworks/domain/common/limits.js';
import {getTotalFigure} from '@aisleworks/domain/features/reports/figures.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import {useColumns} from '../../../components/lists/columns.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useLayout from '../../../hooks/session/useLayout.js';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import {metrics} from '../../../utils/theme.js';
import ReportChart from './ReportChart.jsx';

const MAX_BAR_COUNT = 8;

/** The totals and the chart above a report's rows. The list below shows the loading, empty and error states. */
export default function ReportSummary({report, view, params, figures}) {
  const {t} = useTranslation('reports');
  const {isWide} = useLayout();
  const formatAmount = useMoneyFormatter();
  const columns = useColumns(figures);
  const {groupBy, sort} = view;
  const limit = groupBy === 'month' ? MAX_PAGE_SIZE : MAX_BAR_COUNT;
  const {data: page} = useResource(report.url, {
    params: {...params, groupBy, sort, limit, totals: true},
  });
  if (!page?.data.length) {
    return null;
  }

  const chartColumns =
    report.chartFigures?.flatMap(name =>
      columns.filter(column => column.name === name),
    ) ?? columns;
  return (
    <View style={[styles.summary, isWide && styles.wideSummary]}>
      <Card style={isWide && styles.totals}>
        {columns
          .filter(({isHidden}) => !isHidden)
          .map(({name, label, formatCell}) => (
            <KeyValueRow
              key={name}
              isEmphasized={name === chartColumns[0].name}
              label={label}
              value={formatCell(getTotalFigure(page.totals, name))}
            />
          ))}
        {Object.entries(report.pageAmounts ?? {}).map(([field, labelKey]) => (
          <KeyValueRow
            key={field}
            label={t(labelKey)}
            value={formatAmount(page[field])}
          />
        ))}
        <AppText variant="caption">{t(`reports.${report.name}.note`)}</AppText>
      </Card>
      <Card style={isWide && styles.chart}>
        <ReportChart view={view} rows={page.data} columns={chartColumns} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: metrics.gap},
  wideSummary: {flexDirection: 'row'},
  totals: {width: 320},
  chart: {flex: 1},
});
