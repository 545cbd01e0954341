import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {MAX_LINE_COUNT} from '@aisleworks/domain/common/limits.js';
import {calculateShortfall} from '@aisleworks/domain/features/planning/shortfall.js';
import {chunk} from 'es-toolkit';
import {queryInChunks} from '../../database/bulk.js';
import {runInSnapshot, runInTransaction} from '../../database/transactions.js';
import {createTransferOrder} from '../transfers/service.js';
import {listSuggestions, lockPlanning} from './drafts.js';
import {selectPositions} from './repository.js';
import {sortRowsBySku} from './service.js';
import {addSuggestedTransfers} from './warehouseLevels.js';

/** Creates one transfer order per source warehouse for the suggestions that `request` (`draftRequestSchema`) selects. */
export async function orderSuggestedTransfers(db, user, scope, request) {
  const plannedRows = await runInSnapshot(db, trx =>
    listSuggestions(trx, scope, request),
  );
  const demandQtyByItemId = new Map(
    plannedRows.map(row => [row.position.itemId, row.componentDemandQty]),
  );
  // Reserving needs current rows instead of a snapshot, so the positions are read again under the lock.
  return runInTransaction(db, async trx => {
    await lockPlanning(trx, scope);
    const positions = await queryInChunks(demandQtyByItemId.keys(), itemIds =>
      selectPositions(trx, scope, itemIds),
    );
    const rows = await addSuggestedTransfers(
      trx,
      scope,
      positions.map(position =>
        calculateShortfall(position, demandQtyByItemId.get(position.itemId)),
      ),
    );
    const rowsBySourceId = indexRecords(
      sortRowsBySku(rows).filter(row => row.suggestedTransfer),
      row => row.suggestedTransfer.warehouseId,
    );
    const transferOrders = [];
    for (const [warehouseId, sourceRows] of rowsBySourceId) {
      for (const orderRows of chunk(sourceRows, MAX_LINE_COUNT)) {
        const {id, number} = await createTransferOrder(trx, user, {
          warehouseId,
          toWarehouseId: scope.warehouseId,
          lines: orderRows.map(row => ({
            itemId: row.position.itemId,
            qtyOrdered: row.suggestedTransfer.qty,
          })),
        });
        transferOrders.push({id, number});
      }
    }
    return {transferOrders};
  });
}
