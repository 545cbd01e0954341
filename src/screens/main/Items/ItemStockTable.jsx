import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {keyBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import RecordTable from '../../../components/lists/RecordTable.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDate} from '../../../utils/format.js';
import {listBalanceColumns} from './balanceColumns.jsx';

/** The replica's `balances` of an item, followed by those of other warehouses from its stock `summary`. */
export default function ItemStockTable({
  balances,
  lotOrSerial,
  summary,
  getRoute,
}) {
  const {t} = useTranslation('items');
  const {state, today, warehouse} = useWarehouse();
  const otherBalances =
    summary?.otherBalances.filter(
      balance => !lotOrSerial || balance.lotOrSerial === lotOrSerial,
    ) ?? [];
  const rows = [
    ...balances.map(balance => ({
      ...balance,
      warehouseName: warehouse.name,
      isLocal: true,
    })),
    ...otherBalances,
  ];
  const countsByBinId = keyBy(summary?.lastCounts ?? [], count => count.binId);

  function formatLastCount({binId}) {
    const countedAt = countsByBinId[binId]?.countedAt;
    return (
      countedAt && formatDate(getDateInZone(countedAt, warehouse.timeZone))
    );
  }

  return (
    <RecordTable
      title={t('tabs.stock')}
      records={rows}
      initialRowCount={6}
      columns={[
        otherBalances.length > 0 && {name: 'warehouseName', width: 140},
        {name: 'binCode', label: t('bin'), type: 'code'},
        rows.some(formatLastCount) && {
          name: 'countedAt',
          label: t('counted'),
          width: 120,
          render: formatLastCount,
        },
        ...listBalanceColumns({state, today}, rows),
      ]}
      getRoute={row => row.isLocal && getRoute(row)}
      emptyMessage={t('noStock')}
    />
  );
}
