import {memoize, partition} from 'es-toolkit';
import {sumDecimals} from '../../common/decimal.js';
import {indexRecords} from '../../common/indexRecords.js';
import {listUsableStock} from '../../ledger/availability.js';
import {isBulkBin} from '../../ledger/bins.js';
import {deductQty, mergeLines} from '../../ledger/lines.js';
import {getReservationId} from '../../ledger/reservations.js';

/** Takes up to `qty` from `sources`, or from those in `binId`, by lowering their `qty`. Returns `[{target, qty}]`. */
export function takeStock(sources, qty, binId) {
  return deductQty(
    qty,
    binId ? sources.filter(source => source.binId === binId) : sources,
  );
}

/** Returns `{orderId, itemId, binId, qty}` for the pending orders of `batch`, in walking order. */
export function listPlannedLines({stops, pendingOrders}) {
  const orderIds = new Set(pendingOrders.map(({orderId}) => orderId));
  return stops.flatMap(({binId, lines}) =>
    lines
      .filter(line => orderIds.has(line.orderId))
      .map(line => ({...line, binId})),
  );
}

/** Returns a Map from item id to the planned lines, each with `batchId`, of all batches in `state`. */
const indexAssignedLines = memoize(
  state =>
    indexRecords(
      state
        .list('pickBatches')
        .flatMap(batch =>
          listPlannedLines(batch).map(line =>
            Object.assign(line, {batchId: batch.id}),
          ),
        ),
      line => line.itemId,
    ),
  {cache: new WeakMap()},
);

/** Takes from an item's `sources` what the batches other than `excludedBatchId` will pick. */
export function subtractAssignedStock(
  state,
  sources,
  {itemId, excludedBatchId},
) {
  for (const {batchId, orderId, binId, qty} of indexAssignedLines(state).get(
    itemId,
  ) ?? []) {
    const reservation = state.get(
      'reservations',
      getReservationId({refId: orderId, itemId}),
    );
    if (batchId !== excludedBatchId && reservation) {
      takeStock(sources, Math.min(qty, reservation.qty), binId);
    }
  }
}

export function isInBulk(state, {binId}) {
  return isBulkBin(state.get('bins', binId) ?? {});
}

/** Returns copies of the `sources` outside bulk storage, less what other batches may take there instead of from bulk. */
export function listSpareStock(state, sources, {itemId, excludedBatchId}) {
  const spareSources = sources
    .filter(source => !isInBulk(state, source))
    .map(source => ({...source}));
  subtractAssignedStock(state, spareSources, {itemId, excludedBatchId});
  takeStock(
    spareSources,
    sumDecimals(
      (indexAssignedLines(state).get(itemId) ?? []).filter(
        line => line.batchId !== excludedBatchId && isInBulk(state, line),
      ),
    ),
  );
  return spareSources;
}

/**
 * Returns `assignBins(reservation)`, which returns the `[{orderId, itemId, binId, qty}]` to pick it from. It
 * assigns no unit twice, none that a batch in `state` has, and none of a balance that `isExcluded`.
 * The lines of an item with such a balance have `avoidsShortBin`, because devices do not know of it.
 */
export function createBinAssigner(state, today, isExcluded) {
  const getSources = memoize(itemId => {
    const [excludedSources, sources] = partition(
      listUsableStock(state, itemId, today),
      balance => isExcluded(balance),
    );
    subtractAssignedStock(state, sources, {itemId});
    return {
      sources,
      lineFields: excludedSources.length > 0 && {avoidsShortBin: true},
    };
  });
  return ({refId: orderId, itemId, qty}) =>
    mergeLines(
      takeStock(getSources(itemId).sources, qty).map(portion => ({
        orderId,
        itemId,
        binId: portion.target.binId,
        qty: portion.qty,
        ...getSources(itemId).lineFields,
      })),
      line => line.binId,
    );
}
