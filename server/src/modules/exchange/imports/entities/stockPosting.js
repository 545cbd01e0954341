import {getBinStockId} from '@aisleworks/domain/common/codes.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {createImportError} from '@aisleworks/domain/features/exchange/messages.js';
import {sumQtyBy} from '@aisleworks/domain/ledger/lines.js';
import {chunk, partition} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {postAllOrThrow} from '../../../ledger/posting/postStockTransactions.js';
import {
  BIN_STOCK_KEY_COLUMNS,
  findBalances,
  getLotKey,
} from '../../../ledger/queries/balances.js';
import {generateBatches, ROWS_PER_WRITE} from '../batches.js';

const IMPORT_REASON = 'Imported opening stock';
const LINES_PER_TRANSACTION = 100;

export function buildOpeningAdjustment(lines, warehouseId) {
  return {
    id: createUuid(),
    type: 'adjust',
    warehouseId,
    reason: IMPORT_REASON,
    isOpeningStock: true,
    lines,
  };
}

/** A transaction has one warehouse and names a serial once, so removals get their own, and come first. */
function buildAdjustments(movements) {
  return partition(movements, ({line}) => line.fromBinId)
    .flatMap(group => [
      ...indexRecords(group, ({target}) => target.warehouseId),
    ])
    .flatMap(([warehouseId, group]) =>
      chunk(group, LINES_PER_TRANSACTION).map(part =>
        buildOpeningAdjustment(
          part.map(({line}) => line),
          warehouseId,
        ),
      ),
    );
}

/** A scan may have changed a balance between the check and the lock. */
async function assertBalances(trx, targets) {
  const balances = await findBalances(trx, query =>
    query.whereIn(
      BIN_STOCK_KEY_COLUMNS,
      targets.map(target => [...getLotKey(target), target.binId]),
    ),
  );
  const qtyById = sumQtyBy(balances, getBinStockId);
  if (targets.some(({id, qty}) => (qtyById.get(id) ?? 0) !== qty)) {
    throw createImportError('IMPORT_CONFLICT');
  }
}

/** Posts `movements`: `[{target, line}]`, with each item's removals before its additions. */
export async function postOpeningMovements(trx, user, movements, onProgress) {
  const lastMovementsByTarget = new Map(
    movements.map(movement => [movement.target, movement]),
  );
  for await (const batch of generateBatches(
    movements,
    onProgress,
    ROWS_PER_WRITE,
  )) {
    await postAllOrThrow(trx, user, buildAdjustments(batch));
    await assertBalances(
      trx,
      batch
        .filter(
          movement => lastMovementsByTarget.get(movement.target) === movement,
        )
        .map(({target}) => target),
    );
  }
}
