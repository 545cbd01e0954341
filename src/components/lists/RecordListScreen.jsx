import {useNavigation, useRoute} from '@react-navigation/native';
import {pickBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import usePagedList from '../../hooks/records/usePagedList.js';
import useResource from '../../hooks/records/useResource.js';
import useLayout from '../../hooks/session/useLayout.js';
import useModuleEntries from '../../hooks/session/useModuleEntries.js';
import usePollingInterval from '../../hooks/session/usePollingInterval.js';
import useSession from '../../hooks/session/useSession.js';
import AppButton from '../base/AppButton.jsx';
import Card from '../base/Card.jsx';
import CardList from '../layout/CardList.jsx';
import Screen from '../layout/Screen.jsx';
import {BulkRunContext} from './BulkButton.jsx';
import BulkRunDialog from './BulkRunDialog.jsx';
import {useColumns} from './columns.jsx';
import ListToolbar from './ListToolbar.jsx';
import PagedTable from './PagedTable.jsx';
import RecordSummary from './RecordSummary.jsx';
import TableFooter from './TableFooter.jsx';
import useBulkRun from './useBulkRun.js';
import useListView from './useListView.js';
import useSelection from './useSelection.js';

/**
 * The list route `url` as cards on a phone and, with `columns` (columns.jsx), as a table in a wide window.
 *
 * - `presets`, the chips: `[{value, label, params, sort, count, empty, isSecondary}]`. A table shows a
 *   secondary one only while it is chosen. `hasDeletedFilter` adds Active and Deleted around them.
 * - `filters`: `[{name, label}]`, each with `options`, a list route `url`, or `isDateRange`, and optionally
 *   a `permission`. commonFilters.js has those that lists share.
 * - A record opens `getRoute(record)`, which is `[screen, params]`, or calls `onRowPress(record)`.
 * - `renderRecord(record)` replaces the card that the columns give.
 * - `createAction` is `{label, onPress}`, for users with `createPermission`; `footer` adds other buttons, and `header` precedes the records.
 * - `describeCount({count, qty})` names the number of records. Rows can be selected when a module fills the
 *   slot `<screen>BulkActions`.
 * - `getTotals(firstPage, params)` replaces the request for totals. `renderButtons` takes the same, and adds to `footer`.
 * - `scanPanel` is pinned above the controls.
 * - `isPolled` reloads the list while it is open.
 */
export default function RecordListScreen({
  title,
  subtitle,
  url,
  params,
  keepOffline,
  isPolled,
  isSearchable = true,
  searchLabel,
  columns: declaredColumns,
  presets: declaredPresets = [],
  hasDeletedFilter,
  filters: declaredFilters = [],
  defaultSort,
  getTotals,
  renderButtons,
  scanPanel,
  getKey = record => record.id,
  getRoute,
  onRowPress,
  renderRecord,
  describeCount,
  createAction: declaredCreateAction,
  createPermission = 'lookup',
  header,
  footer,
  empty,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isOnline, isPermitted} = useSession();
  const {isWide} = useLayout();
  const columns = useColumns(declaredColumns);
  const hasTable = isWide && columns.length > 0;
  const presets = hasDeletedFilter
    ? [
        {value: 'active', label: t('record.active')},
        ...declaredPresets,
        {value: 'deleted', label: t('status.deleted'), params: {deleted: true}},
      ]
    : declaredPresets;

  const filters = declaredFilters.filter(
    ({permission}) => !permission || isPermitted(permission),
  );
  const view = useListView({columns, presets, filters, defaultSort});
  const {preset, sort} = view;
  const narrowingParams = pickBy(
    {...view.filterParams, search: view.params.search?.trim()},
    Boolean,
  );
  const matchParams = {...params, ...preset?.params, ...narrowingParams};
  const listParams = {...matchParams, sort};
  const pollingInterval = usePollingInterval(isPolled);
  const query = usePagedList(url, {
    params: listParams,
    keepOffline,
    pollingInterval,
  });
  const totalsQuery = useResource(hasTable && !getTotals && url, {
    params: {...matchParams, totals: true, limit: 1},
    pollingInterval,
  });
  const totals = getTotals
    ? query.firstPage && getTotals(query.firstPage, matchParams)
    : totalsQuery.data?.totals;

  const bulkSlotName = `${useRoute().name}BulkActions`;
  const isSelectable = useModuleEntries(bulkSlotName).length > 0;
  const bulk = useBulkRun();
  const selection = useSelection({
    url,
    params: listParams,
    totalCount: totals?.count,
    getKey,
    getName: record => record[columns[0].name],
  });

  const emptyProps = (Object.keys(narrowingParams).length === 0 &&
    (preset?.empty ?? (preset === presets[0] && empty))) || {
    icon: 'magnify',
    title: t('noMatches'),
  };
  const createAction = isPermitted(createPermission) && declaredCreateAction;
  const actions = (createAction || footer || renderButtons) && (
    <>
      {footer}
      {renderButtons?.(query.firstPage, matchParams)}
      {createAction && (
        <AppButton icon="plus" disabled={!isOnline} {...createAction} />
      )}
    </>
  );

  function renderDefaultCard(record) {
    const route = getRoute?.(record);
    return (
      <Card
        onPress={
          route
            ? () => navigation.navigate(...route)
            : onRowPress && (() => onRowPress(record))
        }>
        <RecordSummary columns={view.columns} record={record} />
      </Card>
    );
  }

  return (
    <Screen
      hasList
      isFullWidth
      title={title}
      subtitle={subtitle}
      toolbar={
        (isWide || isSearchable || presets.length + columns.length > 0) && (
          <>
            {scanPanel}
            <ListToolbar
              view={view}
              searchLabel={isSearchable && (searchLabel ?? t('search'))}
              presets={presets}
              filters={filters}
              columns={columns}
              exportProps={{title, url, params: listParams}}
              actions={isWide && actions}
            />
            {hasTable && header}
          </>
        )
      }
      footer={!isWide && actions}>
      {hasTable ? (
        <PagedTable
          label={title}
          columns={view.columns}
          query={query}
          getKey={getKey}
          getRoute={getRoute}
          onRowPress={onRowPress}
          sort={sort}
          onSort={nextSort => view.updateView({sort: nextSort})}
          selection={isSelectable ? selection : undefined}
          empty={emptyProps}
          footer={
            <BulkRunContext value={bulk.startRun}>
              <TableFooter
                columns={view.columns}
                totals={totals}
                describeCount={describeCount}
                selection={selection}
                bulkSlotName={bulkSlotName}
              />
            </BulkRunContext>
          }
        />
      ) : (
        <CardList
          hasColumns
          query={query}
          getKey={getKey}
          header={header}
          renderRecord={renderRecord ?? renderDefaultCard}
          empty={emptyProps}
        />
      )}
      {bulk.run && <BulkRunDialog {...bulk} />}
    </Screen>
  );
}
