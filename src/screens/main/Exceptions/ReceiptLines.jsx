import {addDecimals, getRemainder} from '@aisleworks/domain/common/decimal.js';
import {listReceiveRows} from '@aisleworks/domain/features/purchasing/receiveTask.js';
import {keyBy, sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import CollapsedLines from '../../../components/base/CollapsedLines.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import useResource from '../../../hooks/records/useResource.js';
import {joinDetails} from '../../../utils/format.js';

/** Returns one row per item of the receipt, those that exceed the order first. */
function listApprovalRows(order, receipt) {
  const orderLinesByItemId = keyBy(order.lines, line => line.itemId);
  const rows = listReceiveRows(order, receipt)
    .filter(row => row.draftQty > 0)
    .map(row => ({
      ...orderLinesByItemId[row.itemId],
      ...row,
      excessQty: getRemainder(
        addDecimals(row.qtyReceived, row.draftQty),
        row.qtyOrdered,
      ),
    }));
  return sortBy(rows, [row => row.excessQty === 0]);
}

/** The lines of a receipt that awaits approval, beside what was ordered and received. */
export default function ReceiptLines({receipt}) {
  const {t} = useTranslation('receive');
  // The replica lacks an order that was closed long ago.
  const orderQuery = useResource(`/purchase-orders/${receipt.refId}`);
  const renderRow = row => (
    <>
      <AppText>{joinDetails(row.itemName, row.sku)}</AppText>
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
  return orderQuery.data ? (
    <>
      <KeyValueRow
        label={t('common:fields.supplierName')}
        value={orderQuery.data.supplierName}
      />
      <CollapsedLines
        lines={listApprovalRows(orderQuery.data, receipt)}
        renderLine={renderRow}
      />
    </>
  ) : (
    <QueryStatus query={orderQuery} />
  );
}
