import {getLotId, getNaturalSortKey} from '@aisleworks/domain/common/codes.js';
import {
  reconcileLot,
  sumFlows,
} from '@aisleworks/domain/features/lots/reconciliation.js';
import {groupBy, keyBy, sortBy, uniqBy} from 'es-toolkit';
import {lockItems} from '../../ledger/queries/lockItems.js';
import {findLocatedBalances} from '../../ledger/queries/lotFlows.js';
import {findDescribedLots, getDescribedLot} from '../repository.js';
import {setHolds} from '../service.js';
import {listClaimShipments} from './claimShipments.js';
import {
  getLotNames,
  listRentals,
  listShipments,
  listStagedOrders,
} from './destinations.js';
import {findPurchaseOrderHeaders, findWorkOrderHeaders} from './repository.js';
import {deductSettledUnits} from './settledUnits.js';
import {addFlows, walkWorkOrders} from './walk.js';

async function loadOrigin(db, stock) {
  const {itemId, lotOrSerial} = await getDescribedLot(db, stock);
  const [origin] = await addFlows(db, [
    {itemId, lotOrSerial, direction: 'origin', level: 0},
  ]);
  return origin;
}

/** Returns `lots` with their names, hold and `balances`, ordered by level, SKU and code. */
async function describeLots(db, lots) {
  const descriptionsById = keyBy(await findDescribedLots(db, lots), getLotId);
  const balancesByLotId = groupBy(
    await findLocatedBalances(db, lots),
    getLotId,
  );
  const describedLots = lots.map(lot => ({
    ...lot,
    ...descriptionsById[getLotId(lot)],
    balances: balancesByLotId[getLotId(lot)] ?? [],
    sortKey: getNaturalSortKey(lot.lotOrSerial),
  }));
  return sortBy(describedLots, ['level', 'sku', 'sortKey']);
}

async function listReceipts(db, lots) {
  const receivedLots = lots.flatMap(lot => {
    const flows = lot.flows.filter(flow => flow.refType === 'purchaseOrder');
    return Object.entries(groupBy(flows, flow => flow.refId)).map(
      ([purchaseOrderId, orderFlows]) => ({lot, purchaseOrderId, orderFlows}),
    );
  });
  const orders = await findPurchaseOrderHeaders(
    db,
    receivedLots.map(({purchaseOrderId}) => purchaseOrderId),
  );
  const ordersById = keyBy(orders, order => order.id);
  return receivedLots.map(({lot, purchaseOrderId, orderFlows}) => {
    const {id, ...order} = ordersById[purchaseOrderId];
    const {qtyReceived, qtyReturnedToSuppliers} = sumFlows(orderFlows);
    return {
      ...getLotNames(lot),
      ...order,
      purchaseOrderId,
      receivedAt: sortBy(orderFlows, ['occurredAt'])[0].occurredAt,
      qty: qtyReceived,
      qtyReturned: qtyReturnedToSuppliers,
    };
  });
}

/** `qtyUntracked` is output without lots or serials, at which a forward trace ends. */
async function listWorkOrders(db, workOrders) {
  const headers = await findWorkOrderHeaders(
    db,
    workOrders.map(({id}) => id),
  );
  const headersById = keyBy(headers, header => header.id);
  const rows = workOrders.map(({flows, ...workOrder}) => ({
    ...workOrder,
    ...headersById[workOrder.id],
    qtyUntracked: sumFlows(flows.filter(flow => !flow.lotOrSerial)).qtyProduced,
  }));
  return sortBy(rows, ['level', 'number']);
}

/**
 * Traces `{itemId, lotOrSerial}` in both directions across all warehouses. `trx` is a snapshot.
 * Receipts are those of the lot and of what it was made from. Shipments, staged orders, rentals and
 * balances are those of the affected stock: the lot and everything made from it.
 */
export async function traceLot(trx, stock) {
  const origin = await loadOrigin(trx, stock);
  const forward = await walkWorkOrders(trx, origin, 'forward');
  const backward = await walkWorkOrders(trx, origin, 'backward');
  const lots = await describeLots(
    trx,
    uniqBy([origin, ...forward.lots, ...backward.lots], getLotId),
  );
  const sourceIds = new Set([origin, ...backward.lots].map(getLotId));
  const affectedLots = lots.filter(lot => lot.direction !== 'backward');
  return {
    lots: lots.map(({flows, balances, sortKey, ...lot}) => ({
      ...lot,
      ...reconcileLot(flows, balances),
    })),
    receipts: await listReceipts(
      trx,
      lots.filter(lot => sourceIds.has(getLotId(lot))),
    ),
    workOrders: await listWorkOrders(
      trx,
      uniqBy([...forward.workOrders, ...backward.workOrders], ({id}) => id),
    ),
    shipments: await deductSettledUnits(trx, [
      ...(await listShipments(trx, affectedLots)),
      ...(await listClaimShipments(trx, affectedLots)),
    ]),
    stagedOrders: await listStagedOrders(trx, affectedLots),
    rentals: await listRentals(trx, affectedLots),
    balances: affectedLots.flatMap(lot =>
      lot.balances.map(balance => ({
        ...getLotNames(lot),
        ...balance,
        expiryDate: lot.expiryDate,
        holdReason: lot.holdReason,
      })),
    ),
  };
}

/** Places or lifts the hold on a lot and everything made from it. Returns the number that changed. */
export async function setAffectedHolds(trx, user, stock, hold) {
  const lockedItemIds = new Set();
  // The walk is repeated until all of its items were locked before it began, so that a posting
  // which commits meanwhile cannot add a lot of those items that the hold misses.
  for (;;) {
    const origin = await loadOrigin(trx, stock);
    const lots = [
      origin,
      ...(await walkWorkOrders(trx, origin, 'forward')).lots,
    ];
    const itemIds = lots.map(lot => lot.itemId);
    if (itemIds.every(itemId => lockedItemIds.has(itemId))) {
      return setHolds(trx, user, lots, hold);
    }
    await lockItems(trx, itemIds);
    itemIds.forEach(itemId => lockedItemIds.add(itemId));
  }
}
