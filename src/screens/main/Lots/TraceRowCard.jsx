import {getLotRestriction} from '@aisleworks/domain/ledger/availability.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import RestrictionBadge from '../../../components/base/RestrictionBadge.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeLot} from '../../../utils/describeStock.js';
import {
  formatDate,
  formatQtyWithUnit,
  formatTimestamp,
  joinDetails,
} from '../../../utils/format.js';
import TracedLotCard from './TracedLotCard.jsx';

function formatRowQty(row, field = 'qty') {
  return formatQtyWithUnit(row[field], row.uom);
}

function describeOrderRow(row) {
  return {
    title: row.customerName,
    route: row.warrantyClaimId
      ? ['WarrantyClaim', {id: row.warrantyClaimId}]
      : ['SalesOrder', {id: row.salesOrderId}],
    values: {
      order: row.number,
      cartons: row.cartons.map(carton => carton.number).join(', '),
    },
  };
}

/** Per list of a trace: `{title, status, route, values}`; the keys of `values` name their labels. */
const ROW_DESCRIBERS = {
  shipments(row) {
    const description = describeOrderRow(row);
    const hasReturns = row.qtyReturned > 0;
    Object.assign(description.values, {
      shipped: formatTimestamp(row.shippedAt),
      tracking: joinDetails(row.carrier, row.trackingNo),
      returned: hasReturns && formatRowQty(row, 'qtyReturned'),
      atCustomer: hasReturns && formatRowQty(row, 'qtyAtCustomer'),
    });
    return description;
  },
  stagedOrders(row) {
    const {values, ...description} = describeOrderRow(row);
    return {
      ...description,
      status: row.status,
      values: {...values, notShipped: formatRowQty(row)},
    };
  },
  rentals: row => ({
    title: row.customerName,
    status: row.state,
    values: {dueDate: formatDate(row.dueDate)},
  }),
  balances: (row, t) => ({
    title: row.warehouseName
      ? joinDetails(row.binCode, row.warehouseName)
      : t('common:status.in_transit'),
    values: {pallet: row.palletCode},
  }),
  receipts: row => ({
    title: row.supplierName,
    route: ['PurchaseOrder', {id: row.purchaseOrderId}],
    values: {
      order: row.number,
      received: formatTimestamp(row.receivedAt),
      returned: row.qtyReturned > 0 && formatRowQty(row, 'qtyReturned'),
    },
  }),
  workOrders: (row, t) => ({
    title: row.number,
    status: row.status,
    route: ['WorkOrder', {id: row.id}],
    values: {
      relation: t(`trace.directions.${row.direction}`),
      untracked: row.qtyUntracked > 0 && formatRowQty(row, 'qtyUntracked'),
    },
  }),
};

/** One `row` of the list `listName` of a trace. */
export default function TraceRowCard({listName, row}) {
  const {t} = useTranslation('lots');
  const navigation = useNavigation();
  const {today} = useWarehouse();
  const {itemId, lotOrSerial} = row;
  if (listName === 'lots') {
    return (
      <TracedLotCard
        lot={row}
        onPress={() => navigation.push('Trace', {itemId, lotOrSerial})}
      />
    );
  }
  const {title, status, route, values} = ROW_DESCRIBERS[listName](row, t);
  return (
    <Card
      title={title}
      subtitle={joinDetails(row.itemName, describeLot(row, {lotOrSerial}))}
      trailing={status ? <StatusBadge status={status} /> : formatRowQty(row)}
      onPress={route && (() => navigation.push(...route))}>
      {Object.entries(values).map(([name, value]) => (
        <KeyValueRow
          key={name}
          label={t(`trace.fields.${name}`)}
          value={value}
        />
      ))}
      <RestrictionBadge code={getLotRestriction(row, today)} />
    </Card>
  );
}
