import {
  foldCase,
  getBalanceId,
  getLotId,
} from '@aisleworks/domain/common/codes.js';
import {
  addDecimals,
  MONEY_SCALE,
  multiplyDecimals,
  prorateDecimal,
  subtractDecimals,
  sumDecimals,
} from '@aisleworks/domain/common/decimal.js';
import {decimalField} from '@aisleworks/domain/common/fields.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {sumOpeningBalances} from '@aisleworks/domain/features/exchange/openingStock.js';
import {inboundLineSchema} from '@aisleworks/domain/ledger/schemas.js';
import {evaluateStockTransaction} from '@aisleworks/domain/transactions.js';
import {isNotNil} from 'es-toolkit';
import {mapInSlices} from '../../../../mapInSlices.js';
import {loadPostingState} from '../../../ledger/posting/loadPostingState.js';
import {matchStoredLotSpellings} from '../../../ledger/queries/balances.js';
import {findMovedBalanceIds} from '../../../ledger/queries/itemHistory.js';
import {
  findMovedItemIds,
  findOpeningEntries,
} from '../../../ledger/queries/openingStock.js';
import {sortByItemActivity} from '../../../ledger/queries/sortByItemActivity.js';
import {fillPendingTotals} from '../../../ledger/queries/stockTotals.js';
import {generateBatches, groupRows, listValues} from '../batches.js';
import {
  checkRowUnit,
  loadBinResolver,
  loadItemResolver,
} from '../references.js';
import {planCorrections} from './stockCorrections.js';
import {buildOpeningAdjustment, postOpeningMovements} from './stockPosting.js';

const ERROR_COLUMNS = {
  BIN_NOT_MANUAL: 'bin',
  EXPIRY_CONFLICT: 'expiryDate',
  SERIAL_QUANTITY: 'qty',
  STOCK_LIMIT: 'qty',
};

const rowSchema = inboundLineSchema
  .pick({lotOrSerial: true, expiryDate: true})
  .extend({qty: decimalField, unitCost: decimalField.nullish()});

export const getSkuKey = row => foldCase(row.sku ?? '');

const roundMoney = value => multiplyDecimals(value, 1, MONEY_SCALE);

/** Returns the balance that each valid row asks for. */
async function readTargets(rows, context) {
  const {report, user} = context;
  const resolveItem = await loadItemResolver(context, rows);
  const resolveBin = await loadBinResolver(context, rows);
  const claimBalance = report.createDuplicateCheck('stock');
  const lines = await mapInSlices(rows, row => {
    const item = resolveItem(row, 'sku');
    const bin = resolveBin(row, 'bin');
    const input = report.parseInput(row, rowSchema, row);
    checkRowUnit(report, row, item);
    return report.isAccepted(row)
      ? {itemId: item.id, binId: bin.id, ...input, row, item}
      : [];
  });
  return (await matchStoredLotSpellings(context.db, lines.flat())).flatMap(
    line => {
      const {row, lotOrSerial} = line;
      const id = getBalanceId(line);
      report.reviseSample(row, {lotOrSerial});
      return claimBalance(row, 'sku', `${row.sku} in ${row.bin}`, id)
        ? {id, ...line, warehouseId: user.warehouseId}
        : [];
    },
  );
}

async function loadLookups(targets, {db}) {
  const itemIds = listValues(targets, 'itemId');
  const openingBalances = sumOpeningBalances(
    await findOpeningEntries(db, itemIds),
  );
  const balances = [...targets, ...openingBalances];
  const movedItemIds = await findMovedItemIds(db, itemIds);
  return {
    // Outside the import's transaction, the item locks end with the statement that takes them.
    state: await loadPostingState(db, [buildOpeningAdjustment(balances)]),
    openingByItemId: indexRecords(openingBalances, ({itemId}) => itemId),
    movedItemIds,
    movedBalanceIds: await findMovedBalanceIds(
      db,
      balances.filter(({itemId}) => movedItemIds.has(itemId)),
    ),
  };
}

/** Applies the stock rules to a movement, and returns its ledger entry if they allow it. */
function evaluateMovement(
  {target, line},
  {state, movedBalanceIds},
  {user, report},
) {
  const {row, item, warehouseId} = target;
  if (movedBalanceIds.has(target.id)) {
    report.addError(row, 'qty', MESSAGES.stockMoved(target.storedQty));
    return null;
  }
  if (item.deleted) {
    report.addError(row, 'sku', MESSAGES.deleted(row.sku));
  }
  const {error, changes, entries} = evaluateStockTransaction(
    state,
    {type: 'adjust', isOpeningStock: true, warehouseId, lines: [line]},
    {user, now: new Date().toISOString()},
  );
  if (error) {
    report.addError(
      row,
      ERROR_COLUMNS[error.code] ?? 'lotOrSerial',
      error.message,
    );
    return null;
  }
  state.applyChanges(changes);
  return entries[0];
}

/** Checks the row of `target` against its balance after the import, and returns that balance's value. */
function checkOutcome(target, {addition, keptCost, state}, report) {
  const {row, item, qty, expiryDate} = target;
  if (qty === 0 || !report.isAccepted(row)) {
    return 0;
  }
  if (
    expiryDate &&
    state.get('lots', getLotId(target))?.expiryDate !== expiryDate
  ) {
    report.addError(row, 'expiryDate', MESSAGES.expiryDiffers);
  }
  const value = addDecimals(
    multiplyDecimals(subtractDecimals(qty, addition?.qty ?? 0), keptCost),
    addition?.valueChange ?? 0,
  );
  if (value === 0) {
    report.addWarning(row, MESSAGES.zeroCost);
  }
  if (
    isNotNil(row.fileTotal) &&
    roundMoney(row.fileTotal) !== roundMoney(value)
  ) {
    report.addWarning(
      row,
      MESSAGES.totalDiffers(item.sku, row.fileTotal, value),
    );
  }
  report.reviseSample(row, {
    sku: item.sku,
    bin: state.get('bins', target.binId).code,
    unitCost:
      addition?.qty === qty ? addition.unitCost : prorateDecimal(value, 1, qty),
  });
  return value;
}

/** Plans all rows of one item, because a corrected bin or cost affects its other balances. */
async function planItemStock(fileTargets, lookups, context) {
  const {targets, movements, averageCost} = planCorrections(
    fileTargets,
    lookups,
    context,
  );
  const additionsByTarget = new Map();
  let valueChange = 0;
  await mapInSlices(movements, movement => {
    const entry = evaluateMovement(movement, lookups, context);
    valueChange = addDecimals(valueChange, entry?.valueChange ?? 0);
    if (entry?.toBinId) {
      additionsByTarget.set(movement.target, entry);
    }
  });
  const isMoved = lookups.movedItemIds.has(fileTargets[0].itemId);
  const value = sumDecimals(fileTargets, target =>
    checkOutcome(
      target,
      {
        addition: additionsByTarget.get(target),
        keptCost: isMoved ? averageCost : (target.openingCost ?? 0),
        state: lookups.state,
      },
      context.report,
    ),
  );
  const changedTargets = targets.filter(target => target.isChanged);
  const createdCount = changedTargets.filter(
    ({storedQty}) => storedQty === 0,
  ).length;
  return {
    movements,
    value,
    valueChange,
    createdCount,
    updatedCount: changedTargets.length - createdCount,
    unchangedCount: fileTargets.filter(target => !target.isChanged).length,
  };
}

export async function planStock(rows, context) {
  // Otherwise, filling the totals of items that were just imported would wait for this import's locks.
  await fillPendingTotals(context.db);
  const plans = [];
  const groups = await groupRows(rows, getSkuKey);
  for await (const batch of generateBatches(groups, context.onProgress)) {
    const targets = await readTargets(batch.flat(), context);
    const lookups = await loadLookups(targets, context);
    await mapInSlices(
      indexRecords(targets, ({itemId}) => itemId).values(),
      async itemTargets =>
        plans.push(await planItemStock(itemTargets, lookups, context)),
    );
  }
  const sumField = field => sumDecimals(plans, plan => plan[field]);
  return {
    counts: {
      createdCount: sumField('createdCount'),
      updatedCount: sumField('updatedCount'),
      unchangedCount: sumField('unchangedCount'),
    },
    totals: {
      stockValue: roundMoney(sumField('value')),
      stockValueChange: roundMoney(sumField('valueChange')),
    },
    writeRecords: async onProgress =>
      postOpeningMovements(
        context.trx,
        context.user,
        await sortByItemActivity(
          context.db,
          plans.flatMap(plan => plan.movements),
          ({line}) => line.itemId,
        ),
        onProgress,
      ),
  };
}
