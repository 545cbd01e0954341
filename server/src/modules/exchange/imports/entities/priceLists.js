import {nameField} from '@aisleworks/domain/common/fields.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {
  getPriceBreakKey,
  listPriceSchema,
  MAX_PRICE_COUNT,
  PRICE_COUNT_MESSAGE,
} from '@aisleworks/domain/features/pricing/priceLists.js';
import {pick} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {priceListRepository} from '../../../pricing/repository.js';
import {groupRows, listValues} from '../batches.js';
import {planRecords} from '../planRecords.js';
import {getNameKey, loadNameIndex} from '../recordIndexes.js';
import {loadItemResolver} from '../references.js';

const rowSchema = listPriceSchema
  .pick({minQty: true, unitPrice: true})
  .extend({priceList: nameField});

/** A row adds or changes the price of its item and minimum quantity. The list's other prices stay. */
function planPriceList(report, group, before, resolveItem) {
  const claimBreak = report.createDuplicateCheck('SKU and minimum quantity');
  const pricesByKey = new Map(
    before?.prices.map(price => [getPriceBreakKey(price), price]),
  );
  for (const row of group) {
    const item = resolveItem(row, 'sku');
    const input = report.parseInput(row, rowSchema, {
      ...row,
      minQty: row.minQty ?? undefined,
    });
    if (!item || !input) {
      continue;
    }
    const price = {
      itemId: item.id,
      sku: item.sku,
      ...pick(input, ['minQty', 'unitPrice']),
    };
    const key = getPriceBreakKey(price);
    if (item.deleted && !pricesByKey.has(key)) {
      report.addError(row, 'sku', MESSAGES.deleted(item.sku));
    } else if (pricesByKey.size === MAX_PRICE_COUNT && !pricesByKey.has(key)) {
      report.addError(row, 'priceList', PRICE_COUNT_MESSAGE);
    } else if (claimBreak(row, 'sku', item.sku, key)) {
      pricesByKey.set(key, {
        id: createUuid(),
        ...pricesByKey.get(key),
        ...price,
      });
      report.reviseSample(row, price);
    }
  }
  const [row] = group;
  return {
    row,
    before,
    values: {
      name: before?.name ?? row.priceList,
      prices: [...pricesByKey.values()],
      priceCount: pricesByKey.size,
    },
  };
}

export async function planPriceLists(rows, context) {
  const groups = await groupRows(rows, row => getNameKey(row.priceList ?? ''));
  return planRecords(groups, context, {
    repository: priceListRepository,
    async prepareBatch(batch) {
      const batchRows = batch.flat();
      const resolveItem = await loadItemResolver(context, batchRows);
      const findByName = await loadNameIndex(
        context,
        priceListRepository,
        listValues(batchRows, 'priceList'),
      );
      return group =>
        planPriceList(
          context.report,
          group,
          findByName(group[0].priceList ?? '')[0],
          resolveItem,
        );
    },
  });
}
