import {foldCase} from '@aisleworks/domain/codes.js';
import {sumDecimals} from '@aisleworks/domain/decimal.js';
import {defineErrors} from '@aisleworks/domain/errors.js';
import {hasPermission, resolveWarehouseId} from '@aisleworks/domain/roles.js';
import {getAverageCost} from '@aisleworks/domain/stock/valuation.js';
import {groupBy, keyBy} from 'es-toolkit';
import {assertUnique, loadReference} from '../../records/references.js';
import {createRecord, updateRecord} from '../../records/saveRecords.js';
import {findItemBalances, findValuations} from '../ledger/balances.js';
import {supplierRepository} from '../partners/repository.js';
import {assertBarcodesAvailable} from './barcodes.js';
import {itemRepository} from './repository.js';

/** Fields that cannot change once the item has ledger entries. */
export const LEDGER_LOCKED_FIELDS = ['tracking', 'uom'];

export const createItemError = defineErrors({
  ITEM_HAS_HISTORY: [
    409,
    'Tracking and unit of measure cannot change, because {{sku}} has stock history.',
  ],
});

/** Returns `input` with the defaults of a new item. */
export function buildItem(input) {
  return {
    barcodes: [],
    rfidEpc: null,
    uom: 'EA',
    tracking: 'none',
    reorderPoint: 0,
    unitCost: 0,
    unitPrice: 0,
    supplierId: null,
    leadTimeDays: 0,
    currentRevision: 0,
    deleted: false,
    ...input,
    barcode: input.barcode ?? input.sku,
  };
}

async function completeItem(trx, before, changes) {
  const item = buildItem({...before, ...changes});
  await assertUnique(trx, itemRepository, item, {
    field: 'sku',
    label: 'SKU',
    where: {skuKey: foldCase(item.sku)},
  });
  await assertUnique(trx, itemRepository, item, {
    field: 'rfidEpc',
    label: 'RFID tag',
  });
  await assertBarcodesAvailable(trx, [item]);
  const allowDeleted = item.supplierId === before?.supplierId;
  const supplier =
    item.supplierId &&
    (await loadReference(
      trx,
      supplierRepository,
      item.supplierId,
      'supplierId',
      {allowDeleted},
    ));
  return {...item, supplierName: supplier?.name ?? null};
}

export async function createItem(trx, user, input) {
  return createRecord(
    trx,
    user,
    itemRepository,
    await completeItem(trx, null, input),
  );
}

export async function updateItem(trx, user, item, changes) {
  const changed = await completeItem(trx, item, changes);
  const field = LEDGER_LOCKED_FIELDS.find(name => changed[name] !== item[name]);
  if (
    field &&
    (await trx('ledger_entries').where({itemId: item.id}).first('id'))
  ) {
    throw createItemError('ITEM_HAS_HISTORY', {field, sku: item.sku});
  }
  return updateRecord(trx, user, itemRepository, item, changed);
}

/** Adds `onHand`, `balances` in one warehouse and the company-wide `averageCost` to `items`. */
export async function addItemStock(db, user, items, {warehouseId}) {
  const itemIds = items.map(item => item.id);
  const [balances, valuations] = await Promise.all([
    findItemBalances(db, resolveWarehouseId(user, warehouseId), itemIds),
    hasPermission(user, 'viewCosts') ? findValuations(db, itemIds) : [],
  ]);
  const balancesByItemId = groupBy(balances, balance => balance.itemId);
  const valuationsById = keyBy(valuations, valuation => valuation.id);
  return items.map(item => ({
    ...item,
    averageCost: getAverageCost(valuationsById[item.id] ?? {qty: 0}, item),
    onHand: sumDecimals(balancesByItemId[item.id] ?? []),
    balances: balancesByItemId[item.id] ?? [],
  }));
}
