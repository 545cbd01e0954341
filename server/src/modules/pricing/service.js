import {
  assertNotDeleted,
  createError,
} from '@aisleworks/domain/common/errors.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {getCustomerPrice} from '@aisleworks/domain/features/pricing/priceLists.js';
import {resolvePricedLine} from '@aisleworks/domain/features/pricing/resolveLine.js';
import {applyTaxCodes} from '@aisleworks/domain/features/pricing/taxes.js';
import {compact, keyBy, uniq} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {queryInChunks} from '../../database/bulk.js';
import {loadReference} from '../../records/references.js';
import {loadMoneyScale} from '../company/repository.js';
import {priceListRepository, taxCodeRepository} from './repository.js';

function findPricedItems(db, itemIds) {
  return queryInChunks(uniq(itemIds), ids =>
    db('items')
      .select('id', 'sku', 'deleted', 'unitPrice', 'taxCodeId')
      .whereIn('id', ids),
  );
}

/** Returns the `taxCodeName` and `priceListName` of an item or a partner, or throws a 422 for an unknown id. */
export async function loadPricingNames(db, record) {
  const loadName = async (repository, field) =>
    record[field]
      ? (await loadReference(db, repository, record[field], field)).name
      : null;
  return {
    taxCodeName: await loadName(taxCodeRepository, 'taxCodeId'),
    priceListName: await loadName(priceListRepository, 'priceListId'),
  };
}

/** Returns the price list `record` with checked items and a distinct `id` for each price. */
export async function completePriceList(db, record, before) {
  const {prices = []} = record;
  const itemsById = keyBy(
    await findPricedItems(
      db,
      prices.map(price => price.itemId),
    ),
    item => item.id,
  );
  const listedItemIds = new Set(before?.prices.map(price => price.itemId));
  const unclaimedIds = new Set(compact(prices.map(price => price.id)));
  return {
    ...record,
    priceCount: prices.length,
    prices: prices.map((price, index) => {
      const item = itemsById[price.itemId];
      const field = `prices.${index}.itemId`;
      if (!item) {
        throw createError('UNKNOWN_REFERENCE', {
          field,
          label: 'item',
          id: price.itemId,
        });
      }
      if (!listedItemIds.has(item.id)) {
        assertNotDeleted(item, field);
      }
      return {
        ...price,
        id: unclaimedIds.delete(price.id) ? price.id : createUuid(),
        sku: item.sku,
      };
    }),
  };
}

/** Returns the `{taxCodes, moneyScale}` of the company. */
export async function loadTaxSettings(db) {
  const [taxCodes, moneyScale] = await Promise.all([
    taxCodeRepository.findAll(db, 'name'),
    loadMoneyScale(db),
  ]);
  return {taxCodes, moneyScale};
}

/** Returns the prices of `itemIds` in `priceListIds`, by default in all lists. */
export function findListPrices(db, itemIds, priceListIds) {
  return queryInChunks(priceListIds?.length === 0 ? [] : uniq(itemIds), ids =>
    db('price_list_prices')
      .select('priceListId', 'itemId', 'minQty', 'unitPrice')
      .whereIn('itemId', ids)
      .modify(
        query => priceListIds && query.whereIn('priceListId', priceListIds),
      ),
  );
}

/** Loads `createSalesPricing` for `itemIds`: from `priceListIds`, by default from all lists. */
export async function loadSalesPricing(db, itemIds, priceListIds) {
  return createSalesPricing({
    items: await findPricedItems(db, itemIds),
    prices: await findListPrices(db, itemIds, priceListIds),
    ...(await loadTaxSettings(db)),
  });
}

/**
 * Returns `getUnitPrice(customer, {itemId, qty})`, `applyTaxes(customer, document)` and `resolveLine(customer, line,
 * context)`, which extends `resolvePricedLine`.
 */
export function createSalesPricing({items, prices, taxCodes, moneyScale}) {
  const itemsById = keyBy(items, item => item.id);
  const pricesByKey = indexRecords(
    prices,
    price => price.priceListId + price.itemId,
  );
  const getUnitPrice = ({priceListId}, {itemId, qty}) =>
    getCustomerPrice(
      {
        priceBreaks: pricesByKey.get(priceListId + itemId),
        itemPrice: itemsById[itemId].unitPrice,
      },
      qty,
    );
  return {
    getUnitPrice,
    resolveLine: (customer, line, context) => ({
      isService: context.item.kind === 'service',
      ...resolvePricedLine(line, {
        ...context,
        getUnitPrice: qty =>
          getUnitPrice(customer, {itemId: context.item.id, qty}),
      }),
    }),
    applyTaxes: (customer, document) =>
      applyTaxCodes(document, {
        customer,
        taxCodes,
        moneyScale,
        getItem: id => itemsById[id],
      }),
  };
}
