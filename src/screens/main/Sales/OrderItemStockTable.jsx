import {MAX_ID_LIST_LENGTH} from '@aisleworks/domain/common/limits.js';
import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {isStockLine} from '@aisleworks/domain/features/sales/services.js';
import {keyBy, sortBy, uniqBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {getValueLabels} from '../../../components/lists/columns.jsx';
import {LINE_ITEM_COLUMNS} from '../../../components/pages/itemColumns.js';
import {getItemRoute} from '../../../components/pages/itemRoutes.js';
import QueryTable from '../../../components/pages/QueryTable.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useLayout from '../../../hooks/session/useLayout.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';

function ItemFigureTable({order: {lines, warehouseId}}) {
  const {t} = useTranslation();
  const itemLines = uniqBy(
    sortBy(lines.filter(isStockLine), [
      line => Number(line.qtyReserved >= line.qtyOrdered),
    ]),
    line => line.itemId,
  );
  const listedLines = itemLines.slice(0, MAX_ID_LIST_LENGTH);
  const query = useResource('/availability', {
    params: {warehouseId, itemIds: listedLines.map(line => line.itemId).join()},
    pollingInterval: usePollingInterval(true),
  });
  const outlooksByItemId = keyBy(
    query.data?.data ?? [],
    outlook => outlook.itemId,
  );
  const records = listedLines.map(({itemId, sku, itemName}) => ({
    itemId,
    sku,
    itemName,
    ...outlooksByItemId[itemId],
  }));
  return (
    <QueryTable
      title={t(
        itemLines.length > listedLines.length
          ? 'sales:order.firstItemStock'
          : 'sales:order.itemStock',
        {itemCount: listedLines.length},
      )}
      query={{...query, data: query.data && records}}
      initialRowCount={10}
      columns={[
        ...LINE_ITEM_COLUMNS,
        ...Object.entries(getValueLabels('lines.figures')).map(
          ([name, label]) => ({name, label, type: 'number'}),
        ),
      ]}
      getRoute={getItemRoute}
    />
  );
}

/** The warehouse's figures for the items of an unshipped `order`, short ones first. On a phone, a line opens them. */
export default function OrderItemStockTable({order}) {
  const {isWide} = useLayout();
  return isWide &&
    UNSHIPPED_STATUSES.includes(order.status) &&
    order.lines.some(isStockLine) ? (
    <ItemFigureTable order={order} />
  ) : null;
}
