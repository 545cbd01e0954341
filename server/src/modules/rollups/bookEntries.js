import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {getBookingDate} from '@aisleworks/domain/features/journal/periods.js';
import {
  listStockChanges,
  SALES_CATEGORIES,
} from '@aisleworks/domain/features/journal/stockChanges.js';
import {getEntryCost} from '@aisleworks/domain/ledger/entries.js';
import {insertRows} from '../../database/bulk.js';
import {findRollupEntries} from '../ledger/queries/rollupSource.js';
import {addStockChanges, addToRollup, markItemsStale} from './tables.js';
import {loadTimeZonesById} from './timeZones.js';
import {takeUnreadEntryIds} from './unreadEntries.js';

const BATCH_SIZE = 1000;

async function addToJournal(trx, entries) {
  const valuedEntries = entries.filter(
    ({valueChange, priceVariance}) => valueChange || priceVariance,
  );
  await insertRows(
    trx,
    'rollup_entries',
    valuedEntries.map(({id, bookedOn, category, priceVariance}) => ({
      bookedOn,
      entryId: id,
      category,
      hasVariance: priceVariance !== 0,
    })),
  );
  await addToRollup(
    trx,
    'rollup_journal_days',
    valuedEntries.map(({bookedOn, category, valueChange, priceVariance}) => ({
      bookedOn,
      category,
      valueChange,
      priceVariance,
      entryCount: 1,
      varianceCount: priceVariance ? 1 : 0,
    })),
  );
}

/** A delivery has the date of the work, also in a closed period. A reversal has that of its original. */
function listDeliveries(entries, timeZonesById) {
  return entries.flatMap(entry => {
    const refId = {sale: entry.refId, purchase: entry.refLineId}[
      entry.category
    ];
    const isCorrection = entry.category === 'purchase' && entry.fromLocation;
    return refId
      ? {
          refId,
          deliveredOn: getDateInZone(
            entry.originalOccurredAt ?? entry.occurredAt,
            timeZonesById[entry.warehouseId],
          ),
          deliveredQty: isCorrection ? -entry.qty : entry.qty,
        }
      : [];
  });
}

function listSalesCosts(entries) {
  return entries
    .filter(({category}) => SALES_CATEGORIES.includes(category))
    .map(entry => ({
      ...entry,
      orderId: entry.category === 'paidRepair' ? null : entry.refId,
      // The sold quantity comes with the revenue.
      qty: 0,
      costOfSales: -getEntryCost(entry),
    }));
}

/** Adds a batch of unread ledger entries to the rollups. Returns true when none is left. */
export async function bookEntries(trx, firstOpenDate) {
  const ids = await takeUnreadEntryIds(trx, BATCH_SIZE);
  const entries = await findRollupEntries(trx, ids);
  const timeZonesById = await loadTimeZonesById(trx);
  for (const entry of entries) {
    entry.bookedOn = getBookingDate(
      entry.occurredAt,
      timeZonesById[entry.warehouseId],
      firstOpenDate,
    );
  }
  await addToJournal(trx, entries);
  await addStockChanges(
    trx,
    entries.flatMap(entry => {
      const {itemId, itemCategory, bookedOn} = entry;
      return listStockChanges(entry).map(change =>
        Object.assign(change, {itemId, itemCategory, bookedOn}),
      );
    }),
  );
  await addToRollup(
    trx,
    'rollup_deliveries',
    listDeliveries(entries, timeZonesById),
  );
  await addToRollup(trx, 'rollup_sales', listSalesCosts(entries));
  await markItemsStale(trx, entries);
  return ids.length < BATCH_SIZE;
}
