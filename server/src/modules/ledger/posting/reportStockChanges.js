import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import {PICKABLE_BIN_KINDS} from '@aisleworks/domain/ledger/bins.js';
import {reportQueueChanges, requestAllocation} from '../queries/allocation.js';

/** Returns what `entries` add to, and take from, the pickable bins of each warehouse. */
function listPickableChanges(state, entries) {
  const getWarehouseId = binId => {
    const bin = state.get('bins', binId);
    return PICKABLE_BIN_KINDS.includes(bin?.kind) && bin.warehouseId;
  };
  return entries.flatMap(({itemId, lotOrSerial, fromBinId, toBinId, qty}) => {
    const [fromId, toId] = [fromBinId, toBinId].map(getWarehouseId);
    return [
      {warehouseId: fromId, itemId, lotOrSerial, usableQty: -qty},
      {warehouseId: toId, itemId, lotOrSerial, usableQty: qty},
    ].filter(({warehouseId}) => warehouseId && fromId !== toId);
  });
}

function isRestricted(state, change) {
  const {timeZone} = state.get('warehouses', change.warehouseId);
  return (
    change.lotOrSerial &&
    getStockRestriction(state, change, getDateInZone(Date.now(), timeZone))
  );
}

/** Tells the allocation how posted `entries`, and the edits of `lots`, change the usable stock. */
export async function reportStockChanges(trx, state, {entries, lots}) {
  const changes = listPickableChanges(state, entries);
  reportQueueChanges(trx, changes);
  // Restricted stock does not count as reported, and a lot can get a past expiry date without moving.
  await requestAllocation(
    trx,
    [...changes.filter(change => isRestricted(state, change)), ...lots].map(
      ({itemId}) => itemId,
    ),
  );
}
