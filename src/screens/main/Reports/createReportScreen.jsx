import {pick, pickBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import PeriodButton, {
  usePeriod,
} from '../../../components/form/PeriodButton.jsx';
import {createChoiceFilter} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../../utils/format.js';
import {GROUPINGS} from './groupings.js';
import ReportSummary from './ReportSummary.jsx';

function ReportScreen({report, navigation, route}) {
  const {t} = useTranslation('reports');
  const {state, warehouse} = useWarehouse();
  const {period, periodLabel} = usePeriod(report.getDefaultPeriod);
  const {name, url, views, isPerWarehouse} = report;
  const viewNames = Object.keys(views);
  const viewName =
    viewNames.find(other => other === route.params?.filter) ?? viewNames[0];
  const getView = groupBy => ({
    ...GROUPINGS[groupBy],
    ...views[groupBy],
    groupBy,
  });
  const view = getView(viewName);
  const periodParams = report.getDefaultPeriod && period;
  const filters = [
    ...(report.listFilters?.(state) ?? []),
    ...(isPerWarehouse
      ? [
          {
            ...createChoiceFilter({
              name: 'allWarehouses',
              label: t('filters.allWarehouses'),
              valueLabels: {true: t('allWarehouses')},
            }),
            permission: 'audit',
          },
        ]
      : []),
  ];
  const params = {
    ...pickBy(
      pick(
        route.params ?? {},
        filters.map(filter => filter.name),
      ),
      Boolean,
    ),
    ...periodParams,
  };
  const addLabel = column => ({
    label: t(`figures.${column.labelName ?? column.name}`),
    ...column,
  });
  const figures = report.figures.map(addLabel);

  function openNextView(row) {
    const rowParams = view.getParams(row, period);
    if (rowParams) {
      navigation.push(route.name, {
        ...params,
        ...rowParams,
        filter: view.nextView,
      });
    }
  }

  return (
    <RecordListScreen
      key={viewName}
      title={t(`reports.${name}.title`)}
      subtitle={joinDetails(
        periodParams && periodLabel,
        isPerWarehouse && !params.allWarehouses
          ? warehouse.name
          : t('allWarehouses'),
      )}
      url={url}
      params={periodParams}
      isSearchable={false}
      presets={
        viewNames.length > 1
          ? viewNames.map(value => ({
              value,
              label: t(`views.${value}`),
              params: {groupBy: value},
              sort: views[value].sort,
            }))
          : []
      }
      filters={filters}
      columns={[
        ...view.listColumns(),
        ...(view.details ?? []).map(addLabel),
        ...figures.map(figure => ({
          ...figure,
          isSortable: !view.hasFixedOrder,
        })),
      ]}
      getKey={report.getKey}
      getRoute={
        view.getRoute &&
        (row =>
          view.getRoute(row, {...params, ...view.getParams?.(row, period)}))
      }
      onRowPress={view.nextView && openNextView}
      header={
        <ReportSummary
          report={report}
          view={getView(report.chartView ?? viewName)}
          params={params}
          figures={figures}
        />
      }
      footer={periodParams && <PeriodButton period={period} />}
      empty={{
        icon: report.icon,
        title: t(`reports.${name}.empty`),
        message: periodParams && t([`reports.${name}.emptyHint`, 'emptyHint']),
      }}
    />
  );
}

/**
 * Returns the `screens` entry of a report, whose texts are `reports:reports.<name>`. Besides `screen`,
 * `permission`, `icon` and the list route `url`, a report has:
 *
 * - `figures`: its columns. `chartFigures` names those in the chart, by default all.
 * - `views`, by value of `groupBy`: each extends its entry in GROUPINGS with `details` (further columns),
 *   `sort` or `hasFixedOrder`, and the drill-down, which is `nextView` or `getRoute(row, params)`.
 * - Optionally `getDefaultPeriod(today)`, `listFilters(state)`, `isPerWarehouse`, `getKey(row)`, a fixed
 *   `chartView`, and `pageAmounts`, `{field: labelKey}`, for amounts that a page has beside its rows.
 */
export default function createReportScreen(report) {
  // React Navigation warns about a function that is named `component`.
  const BoundReportScreen = props => (
    <ReportScreen report={report} {...props} />
  );
  return {
    name: report.screen,
    component: BoundReportScreen,
    parentScreen: 'Reports',
    permission: report.permission,
  };
}
