import {addFields} from '@aisleworks/domain/common/addFields.js';
import {foldCase} from '@aisleworks/domain/common/codes.js';
import {defineErrors} from '@aisleworks/domain/common/errors.js';
import {
  hasPermission,
  resolveWarehouseId,
} from '@aisleworks/domain/common/roles.js';
import {
  assertItemKindValid,
  resolveItemPacks,
} from '@aisleworks/domain/features/items/itemRules.js';
import {itemRecord} from '@aisleworks/domain/features/items/items.js';
import {getAverageCost} from '@aisleworks/domain/ledger/valuation.js';
import {pickBy, uniq} from 'es-toolkit';
import {mapInSlices} from '../../mapInSlices.js';
import {assertBarcodesAvailable} from '../../records/barcodes.js';
import {ITEM_USAGES} from '../../records/openWork.js';
import {assertUnique, loadReference} from '../../records/references.js';
import {createRecord, updateRecord} from '../../records/saveRecords.js';
import {findUsedIds} from '../../records/usages.js';
import {findValuations} from '../ledger/queries/balances.js';
import {listItemBalances} from '../ledger/queries/itemBalances.js';
import {findItemIdsWithHistory} from '../ledger/queries/itemHistory.js';
import {supplierRepository} from '../partners/repository.js';
import {loadPricingNames} from '../pricing/service.js';
import {loadItemFigures} from '../reservations/itemFigures.js';
import {listWarehouseScopes} from '../warehouses/scope.js';
import {itemRepository} from './repository.js';

/** Fields that cannot change once the item has ledger entries. */
const LEDGER_LOCKED_FIELDS = ['kind', 'tracking', 'uom'];

const createItemError = defineErrors({
  ITEM_HAS_HISTORY: [
    409,
    'Tracking and unit of measure cannot change, because {{sku}} has stock history.',
  ],
  ITEM_KIND_IN_USE: [
    409,
    '{{sku}} has stock history or is in open work, so it cannot change between goods and a service. Create a new item.',
  ],
  ITEM_UNIT_IN_USE: [
    409,
    'The unit of measure cannot change while a bill of materials, an open order, a quote or an opportunity uses {{sku}}.',
  ],
});

/** Returns a Map from item id to the DomainError that refuses its entry in `revisions`, `[{before, changes}]`. */
export async function findLockedFieldErrors(db, revisions) {
  const findLockedField = changes =>
    LEDGER_LOCKED_FIELDS.find(field => field in changes);
  const affectedRevisions = revisions.filter(({changes}) =>
    findLockedField(changes),
  );
  const idsWithHistory = await findItemIdsWithHistory(
    db,
    affectedRevisions.map(({before}) => before),
  );
  const usedIds = await findUsedIds(
    db,
    ITEM_USAGES,
    affectedRevisions
      .filter(({changes}) => 'uom' in changes || 'kind' in changes)
      .map(({before}) => before.id),
  );
  const errorsByItemId = new Map();
  for (const {before, changes} of affectedRevisions) {
    const {id, sku} = before;
    if ('kind' in changes && (idsWithHistory.has(id) || usedIds.has(id))) {
      errorsByItemId.set(
        id,
        createItemError('ITEM_KIND_IN_USE', {field: 'kind', sku}),
      );
    } else if (idsWithHistory.has(id)) {
      errorsByItemId.set(
        id,
        createItemError('ITEM_HAS_HISTORY', {
          field: findLockedField(changes),
          sku,
        }),
      );
    } else if (usedIds.has(id)) {
      errorsByItemId.set(
        id,
        createItemError('ITEM_UNIT_IN_USE', {field: 'uom', sku}),
      );
    }
  }
  return errorsByItemId;
}

/** Returns `input` with the defaults of a new item. */
export function buildItem(input) {
  const item = addFields(itemRecord.defaults, input);
  item.barcode ??= item.sku;
  return item;
}

async function completeItem(trx, before, changes) {
  const item = buildItem({...before, ...changes});
  assertItemKindValid(item);
  Object.assign(
    item,
    resolveItemPacks(item, before),
    await loadPricingNames(trx, item),
  );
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
  const changedItem = await completeItem(trx, item, changes);
  const errorsByItemId = await findLockedFieldErrors(trx, [
    {
      before: item,
      changes: pickBy(changes, (value, field) => value !== item[field]),
    },
  ]);
  if (errorsByItemId.has(item.id)) {
    throw errorsByItemId.get(item.id);
  }
  return updateRecord(trx, user, itemRepository, item, changedItem);
}

/**
 * Returns the item of each of `requests` (`[{item, user, warehouseId, lotOrSerial}]`) with the results of
 * `listItemBalances` and `loadItemFigures`, and the company-wide `averageCost`. `allScopes` is from `listWarehouseScopes`.
 */
export async function presentItems(db, requests, allScopes) {
  const itemIds = uniq(requests.map(({item}) => item.id));
  const warehouseIds = uniq(requests.map(request => request.warehouseId));
  const needsCosts = requests.some(({user}) =>
    hasPermission(user, 'viewCosts'),
  );
  const scopes = allScopes.filter(scope =>
    warehouseIds.includes(scope.warehouseId),
  );
  const [stocks, valuations, ...figureGetters] = await Promise.all([
    listItemBalances(db, requests),
    needsCosts ? findValuations(db, itemIds) : [],
    ...scopes.map(scope => loadItemFigures(db, scope, itemIds)),
  ]);
  const valuationsById = new Map(valuations.map(row => [row.id, row]));
  return mapInSlices(requests.entries(), ([index, {item, warehouseId}]) =>
    addFields(item, {
      averageCost: getAverageCost(
        valuationsById.get(item.id) ?? {qty: 0},
        item,
      ),
      ...figureGetters[
        scopes.findIndex(scope => scope.warehouseId === warehouseId)
      ]?.(item.id),
      ...stocks[index],
    }),
  );
}

export async function addItemStock(db, user, items, filters) {
  const warehouseId = resolveWarehouseId(user, filters.warehouseId);
  return presentItems(
    db,
    items.map(item => ({item, user, warehouseId})),
    await listWarehouseScopes(db),
  );
}
