import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import useResource from '../../hooks/records/useResource.js';
import useModuleContext from '../../hooks/scan/useModuleContext.js';
import usePollingInterval from '../../hooks/session/usePollingInterval.js';
import Card, {CardGridContext} from '../base/Card.jsx';
import EmptyState from '../base/EmptyState.jsx';
import QueryStatus from '../base/QueryStatus.jsx';
import RecordTable from '../lists/RecordTable.jsx';

const POLL_INTERVAL_MS = 30_000;

/**
 * The first `rowCount` records of some open work. `panel` declares:
 * - `textKey`, the i18next key of its `title` and `empty` texts, and the empty state's `icon`.
 * - `listRecords({state, today, warehouseId})`, or a list route's `url` and `params`.
 * - `listColumns(context)` and `getRoute(record, context)`, with the context of useModuleContext.
 * - `listRoute`, the `[screen, params]` that shows all of the work, or `getListRoute(records)`.
 */
export default function WorkPanel({panel, rowCount = 6}) {
  const {
    textKey,
    icon,
    listRecords,
    url,
    params,
    listColumns,
    getRoute,
    listRoute,
  } = panel;
  const navigation = useNavigation();
  const context = useModuleContext();
  const {t, state, today, warehouseId} = context;
  const query = useResource(useIsFocused() && url, {
    params: {...params, limit: rowCount},
    keepOffline: true,
    pollingInterval: usePollingInterval(true, POLL_INTERVAL_MS),
  });
  const replicaRecords = useMemo(
    () => listRecords?.({state, today, warehouseId}).slice(0, rowCount),
    [listRecords, state, today, warehouseId, rowCount],
  );
  const records = replicaRecords ?? query.data?.data;
  const title = t(`${textKey}.title`);
  return records?.length > 0 ? (
    <CardGridContext value>
      <RecordTable
        title={title}
        action={{
          label: t('home:viewAll'),
          onPress: () =>
            navigation.navigate(...(listRoute ?? panel.getListRoute(records))),
        }}
        columns={listColumns(context)}
        records={records}
        getRoute={record => getRoute(record, context)}
      />
    </CardGridContext>
  ) : (
    <Card title={title} style={styles.placeholder}>
      {records ? (
        <EmptyState icon={icon} message={t(`${textKey}.empty`)} />
      ) : (
        <QueryStatus query={query} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({placeholder: {flexGrow: 1}});
