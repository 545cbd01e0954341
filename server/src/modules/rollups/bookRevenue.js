import {getBookingDate} from '@aisleworks/domain/features/journal/periods.js';
import {keyBy} from 'es-toolkit';
import {insertRows, selectByKeys} from '../../database/bulk.js';
import {lockCounter, setCounter} from '../../database/counters.js';
import {listRevenueLines, selectRevenueDocuments} from './revenueSource.js';
import {addToRollup, markItemsStale} from './tables.js';
import {loadTimeZonesById} from './timeZones.js';
import {MAX_COMMIT_DELAY_MS} from './unreadEntries.js';

const BATCH_SIZE = 500;

/** Holds the latest `postedAt` of a booked document, in ms. */
const CURSOR_COUNTER = 'rollupRevenue';

async function takeUnbookedDocuments(trx, warehouseIds) {
  const lastPostedTime = await lockCounter(trx, CURSOR_COUNTER);
  const documents = await trx
    .from(selectRevenueDocuments(trx).as('documents'))
    .whereIn('warehouseId', warehouseIds)
    .where('postedAt', '>', new Date(lastPostedTime - MAX_COMMIT_DELAY_MS))
    .whereRaw(
      '(SELECT 1 FROM rollup_revenue_documents WHERE documentId = id) IS NULL',
    )
    .orderBy('postedAt')
    .limit(BATCH_SIZE);
  if (documents.length > 0) {
    await insertRows(
      trx,
      'rollup_revenue_documents',
      documents.map(({id}) => ({documentId: id})),
    );
    await setCounter(
      trx,
      CURSOR_COUNTER,
      Math.min(Math.max(lastPostedTime, documents.at(-1).postedAt), Date.now()),
    );
  }
  return documents;
}

/** Adds a batch of unbooked revenue documents to the sales rollup. Returns true when none is left. */
export async function bookRevenue(trx, firstOpenDate) {
  const timeZonesById = await loadTimeZonesById(trx);
  const documents = await takeUnbookedDocuments(
    trx,
    Object.keys(timeZonesById),
  );
  if (documents.length === 0) {
    return true;
  }
  const documentsById = keyBy(documents, ({id}) => id);
  const lines = await listRevenueLines(trx, Object.keys(documentsById));
  const itemsById = keyBy(
    await selectByKeys(
      trx,
      'SELECT id, category FROM items WHERE id IN (?)',
      new Set(lines.map(({itemId}) => itemId)),
    ),
    ({id}) => id,
  );
  const changes = lines.map(line => {
    const {warehouseId, occurredAt} = documentsById[line.documentId];
    return {
      ...line,
      warehouseId,
      itemCategory: itemsById[line.itemId]?.category,
      bookedOn: getBookingDate(
        occurredAt,
        timeZonesById[warehouseId],
        firstOpenDate,
      ),
    };
  });
  await addToRollup(trx, 'rollup_sales', changes);
  await markItemsStale(
    trx,
    changes.filter(({itemId}) => itemId),
  );
  return documents.length < BATCH_SIZE;
}
