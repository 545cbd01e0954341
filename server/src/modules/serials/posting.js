import {foldCase} from '@aisleworks/domain/common/codes.js';
import {listIncomingSerials} from '@aisleworks/domain/features/serials/shippedSerials.js';
import {isSerialItem} from '@aisleworks/domain/ledger/tracking.js';
import {findHandler} from '@aisleworks/domain/transactions.js';
import {findSerialTotals} from '../ledger/queries/serialTotals.js';
import {findShippingOrders} from './repository.js';

/** Loads the orders that shipped an incoming serial. A serial without a lot record is new, and costs no query. */
async function loadShippingOrders(trx, {state, transactions}) {
  const lines = transactions
    .filter(
      transaction =>
        findHandler(transaction).schema.shape.shippedSerialsConfirmed,
    )
    .flatMap(transaction => transaction.lines);
  const lots = listIncomingSerials(state, lines).flatMap(line =>
    state.find('lots', 'foldedCode', foldCase(line.lotOrSerial)),
  );
  return lots.length > 0
    ? {salesOrders: await findShippingOrders(trx, lots, state)}
    : {};
}

/** Loads the totals that decide whether the serials which leave are reserved for another order. */
async function loadSerialTotals(trx, {state, transactions}) {
  const itemIds = transactions
    .filter(transaction => findHandler(transaction).takesReservedStock)
    .flatMap(({lines}) => lines.map(line => line.itemId))
    .filter(itemId => isSerialItem(state, itemId));
  return {serialTotals: await findSerialTotals(trx, new Set(itemIds))};
}

export default [
  {loadRecords: loadShippingOrders},
  {loadRecords: loadSerialTotals},
];
