import {
  foldCase,
  getBalanceId,
  getLotId,
} from '@aisleworks/domain/common/codes.js';
import {subtractDecimals} from '@aisleworks/domain/common/decimal.js';
import {decimalField} from '@aisleworks/domain/common/fields.js';
import {
  createImportError,
  MESSAGES,
} from '@aisleworks/domain/features/exchange/messages.js';
import {getBalanceQty} from '@aisleworks/domain/ledger/availability.js';
import {inboundLineSchema} from '@aisleworks/domain/ledger/schemas.js';
import {evaluateStockTransaction} from '@aisleworks/domain/transactions.js';
import {chunk} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {loadPostingState} from '../../../ledger/posting/loadPostingState.js';
import {postAllOrThrow} from '../../../ledger/posting/postStockTransactions.js';
import {
  BALANCE_KEY_COLUMNS,
  findBalances,
  getBalanceKey,
} from '../../../ledger/queries/balances.js';
import {findMovedBalanceIds} from '../../../ledger/queries/itemHistory.js';
import {generateBatches, groupRows} from '../batches.js';
import {loadBinResolver, loadItemResolver} from '../references.js';

const IMPORT_REASON = 'Imported opening stock';
const LINES_PER_TRANSACTION = 100;
const ERROR_COLUMNS = {
  BIN_NOT_MANUAL: 'bin',
  EXPIRY_CONFLICT: 'expiryDate',
  SERIAL_QUANTITY: 'qty',
  STOCK_LIMIT: 'qty',
};

const rowSchema = inboundLineSchema
  .pick({lotOrSerial: true, expiryDate: true})
  .extend({qty: decimalField, unitCost: decimalField.nullish()});

function buildAdjustment(lines) {
  return {
    id: createUuid(),
    type: 'adjust',
    reason: IMPORT_REASON,
    isOpeningStock: true,
    lines,
  };
}

/** Returns the line that takes a balance from `storedQty` to `qty`. */
function buildLine({
  itemId,
  binId,
  lotOrSerial,
  expiryDate,
  unitCost,
  qty,
  storedQty,
}) {
  const change = subtractDecimals(qty, storedQty);
  return change > 0
    ? {
        itemId,
        lotOrSerial,
        expiryDate,
        qty: change,
        toBinId: binId,
        unitCost: unitCost ?? undefined,
      }
    : {itemId, lotOrSerial, expiryDate, qty: -change, fromBinId: binId};
}

/** Returns the balance that each valid row asks for. */
async function readTargets(rows, context) {
  const {report} = context;
  const resolveItem = await loadItemResolver(context, rows);
  const resolveBin = await loadBinResolver(context, rows);
  const claimBalance = report.createDuplicateCheck('stock');
  return rows.flatMap(row => {
    const item = resolveItem(row, 'sku');
    const bin = resolveBin(row, 'bin');
    const input = report.parseInput(row, rowSchema, row);
    if (!report.isAccepted(row)) {
      return [];
    }
    const target = {
      row,
      itemId: item.id,
      binId: bin.id,
      isItemDeleted: item.deleted,
      ...input,
    };
    return claimBalance(
      row,
      'sku',
      `${row.sku} in ${row.bin}`,
      getBalanceId(target),
    )
      ? [target]
      : [];
  });
}

/** Returns the `targets` that differ from their balance, after applying the stock rules to each. */
async function checkTargets(targets, {db, pool, user, report}) {
  // Outside the import's transaction, the item locks end with the statement that takes them.
  const state = await loadPostingState(pool, [buildAdjustment(targets)]);
  for (const target of targets) {
    target.storedQty = getBalanceQty(state, target);
  }
  const changedTargets = targets.filter(
    ({qty, storedQty}) => qty !== storedQty,
  );
  const movedIds = await findMovedBalanceIds(db, changedTargets);
  const now = new Date().toISOString();
  for (const target of changedTargets) {
    if (movedIds.has(getBalanceId(target))) {
      report.addError(target.row, 'qty', MESSAGES.stockMoved(target.storedQty));
      continue;
    }
    if (target.isItemDeleted) {
      report.addError(target.row, 'sku', MESSAGES.deleted(target.row.sku));
    }
    const {error, changes} = evaluateStockTransaction(
      state,
      {type: 'adjust', lines: [buildLine(target)]},
      {user, now},
    );
    if (error) {
      report.addError(
        target.row,
        ERROR_COLUMNS[error.code] ?? 'lotOrSerial',
        error.message,
      );
    } else {
      state.applyChanges(changes);
    }
  }
  for (const target of targets.filter(
    ({row, qty, expiryDate}) => qty && expiryDate && report.isAccepted(row),
  )) {
    if (state.get('lots', getLotId(target))?.expiryDate !== target.expiryDate) {
      report.addError(target.row, 'expiryDate', MESSAGES.expiryDiffers);
    }
  }
  return changedTargets;
}

async function writeTargets(trx, user, targets) {
  await postAllOrThrow(
    trx,
    user,
    chunk(targets.map(buildLine), LINES_PER_TRANSACTION).map(buildAdjustment),
  );
  // A scan may have changed a balance between the check and the lock.
  const balances = await findBalances(trx, query =>
    query.whereIn(BALANCE_KEY_COLUMNS, targets.map(getBalanceKey)),
  );
  const qtyById = new Map(balances.map(({id, qty}) => [id, qty]));
  if (
    targets.some(
      target => (qtyById.get(getBalanceId(target)) ?? 0) !== target.qty,
    )
  ) {
    throw createImportError('IMPORT_CONFLICT');
  }
}

export async function planStock(rows, context) {
  // The rows of one lot or serial stay in one batch, where the stock rules see them together.
  const groups = await groupRows(
    rows,
    row =>
      `${foldCase(row.sku ?? '')}\n${row.lotOrSerial ?? foldCase(row.bin ?? '')}`,
  );
  const targets = [];
  let updatedCount = 0;
  for await (const batch of generateBatches(groups, context.onProgress)) {
    const batchTargets = await readTargets(batch.flat(), context);
    for (const {row, ...target} of await checkTargets(batchTargets, context)) {
      targets.push(target);
      updatedCount += target.storedQty > 0 ? 1 : 0;
    }
  }
  return {
    counts: {
      createdCount: targets.length - updatedCount,
      updatedCount,
      unchangedCount: rows.length - targets.length,
    },
    async writeRecords(trx, onProgress) {
      for await (const batch of generateBatches(targets, onProgress)) {
        await writeTargets(trx, context.user, batch);
      }
    },
  };
}
