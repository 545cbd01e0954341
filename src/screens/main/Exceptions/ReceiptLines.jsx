import {addDecimals, getRemainder} from '@aisleworks/domain/common/decimal.js';
import {listReceiveRows} from '@aisleworks/domain/features/purchasing/receiveTask.js';
import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import CollapsedLines from '../../../components/base/CollapsedLines.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../../utils/format.js';

/** Returns one row per item of the receipt, those that exceed the order first. */
function listApprovalRows(order, receipt) {
  const rows = listReceiveRows(order, receipt)
    .filter(row => row.draftQty > 0)
    .map(row => ({
      ...row,
      excessQty: getRemainder(
        addDecimals(row.qtyReceived, row.draftQty),
        row.qtyOrdered,
      ),
    }));
  return sortBy(rows, [row => row.excessQty === 0]);
}

/** The lines of a receipt that awaits approval, beside what was ordered and received. */
export default function ReceiptLines({receipt, hasOrder}) {
  const {t} = useTranslation('receive');
  const {state} = useWarehouse();
  // The replica lacks an order that was closed long ago.
  const orderQuery = useResource(
    hasOrder && `/purchase-orders/${receipt.refId}`,
  );
  const order = hasOrder
    ? orderQuery.data
    : {
        lines: [],
        supplierName: state.get('suppliers', receipt.supplierId)?.name,
      };
  const describeItem = item =>
    item ? joinDetails(item.name, item.sku) : t('common:lines.deletedItem');
  const renderRow = row => (
    <>
      <AppText>{describeItem(state.get('items', row.itemId))}</AppText>
      <QuantityStrip
        values={[
          [t('ordered'), row.qtyOrdered],
          [t('received'), row.qtyReceived],
          [t('thisReceipt'), row.draftQty],
          [t('common:status.over'), row.excessQty],
        ]}
      />
    </>
  );
  return order ? (
    <>
      <KeyValueRow
        label={t('common:fields.supplierName')}
        value={order.supplierName}
      />
      <CollapsedLines
        lines={listApprovalRows(order, receipt)}
        renderLine={renderRow}
      />
    </>
  ) : (
    <QueryStatus query={orderQuery} />
  );
}
