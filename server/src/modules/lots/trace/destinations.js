import {getLotId} from '@aisleworks/domain/common/codes.js';
import {subtractDecimals} from '@aisleworks/domain/common/decimal.js';
import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {summarizeStock} from '@aisleworks/domain/features/fulfilment/staging.js';
import {sumFlowsByOrder} from '@aisleworks/domain/features/lots/reconciliation.js';
import {rentalUnitRecord} from '@aisleworks/domain/features/rentals/units.js';
import {findFleetUnit} from '@aisleworks/domain/ledger/availability.js';
import {groupBy, keyBy, pick, sortBy} from 'es-toolkit';
import Repository from '../../../records/Repository.js';
import {findPickingOrderIds} from '../../ledger/queries/lotFlows.js';
import {salesOrderRepository} from '../../sales/orders/repository.js';
import {namedLotSchema} from '../schemas.js';

const LOT_NAME_FIELDS = Object.keys(namedLotSchema.shape);

export function getLotNames(lot) {
  return pick(lot, LOT_NAME_FIELDS);
}

function filterByBinKind(lots, kind) {
  return lots.filter(lot => lot.balances.some(({binKind}) => binKind === kind));
}

/** Returns the sales orders by id, each with the lines of its cartons grouped by lot id. */
async function loadOrdersById(db, ids) {
  const orders = await salesOrderRepository.findByIds(db, ids);
  const indexedOrders = orders.map(order => ({
    ...order,
    cartonLinesByLotId: groupBy(
      order.cartons.flatMap(({number, lines}) =>
        lines.map(line => ({...line, number})),
      ),
      getLotId,
    ),
  }));
  return keyBy(indexedOrders, order => order.id);
}

function describeOrderedLot(order, lot, qty) {
  const cartonLines = order.cartonLinesByLotId[getLotId(lot)] ?? [];
  return {
    ...getLotNames(lot),
    ...pick(order, ['number', 'status', 'customerId', 'customerName']),
    salesOrderId: order.id,
    qty,
    cartons: cartonLines.map(line => pick(line, ['number', 'qty'])),
  };
}

/** Returns one row per shipped order and lot. `qtyAtCustomer` is net of the customer's returns. */
export async function listShipments(db, lots) {
  const shippedLots = lots.flatMap(lot =>
    sumFlowsByOrder(lot.flows, 'salesOrder').map(totals => ({lot, totals})),
  );
  const ordersById = await loadOrdersById(
    db,
    shippedLots.map(({totals}) => totals.refId),
  );
  const shipments = shippedLots.map(({lot, totals}) => {
    const {refId, qtyShipped, qtyReturnedByCustomers} = totals;
    const order = ordersById[refId];
    return {
      ...describeOrderedLot(order, lot, qtyShipped),
      ...pick(order, [
        'warehouseId',
        'shippedAt',
        'shipTo',
        'carrier',
        'trackingNo',
      ]),
      qtyReturned: qtyReturnedByCustomers,
      qtyAtCustomer: subtractDecimals(qtyShipped, qtyReturnedByCustomers),
    };
  });
  return sortBy(shipments, ['customerName', 'number']);
}

/** Returns one row per unshipped order and lot that is picked or packed for it. */
export async function listStagedOrders(db, lots) {
  const stagedLots = filterByBinKind(lots, 'staging');
  const lotsById = keyBy(stagedLots, getLotId);
  const ordersById = await loadOrdersById(
    db,
    await findPickingOrderIds(db, stagedLots),
  );
  return Object.values(ordersById).flatMap(order =>
    summarizeStock(order.pickedStock).flatMap(stock => {
      const lot = lotsById[getLotId(stock)];
      return lot ? describeOrderedLot(order, lot, stock.qty) : [];
    }),
  );
}

/** Returns one row per serial of `lots` that is out with a customer as a rental unit. */
export async function listRentals(db, lots) {
  const rentedLots = filterByBinKind(lots, 'atCustomer');
  const units = await new Repository(rentalUnitRecord).findByColumn(
    db,
    'serial',
    rentedLots.map(lot => lot.lotOrSerial),
  );
  const state = RecordStore.from({rentalUnits: units});
  return rentedLots.map(lot => ({
    ...getLotNames(lot),
    ...pick(findFleetUnit(state, lot), [
      'warehouseId',
      'customerId',
      'customerName',
      'state',
      'rentalType',
      'dueDate',
    ]),
  }));
}
