import {getOpenDate} from '@aisleworks/domain/features/journal/periods.js';
import {listRevenueLines, takeUnbookedDocumentIds} from './revenueSource.js';
import {addToRollup, markItemsStale} from './tables.js';

const BATCH_SIZE = 500;

/** Adds a batch of unbooked revenue documents to the sales rollup. Returns true when none is left. */
export async function bookRevenue(trx, firstOpenDate) {
  const documentIds = await takeUnbookedDocumentIds(trx, BATCH_SIZE);
  if (documentIds.length === 0) {
    return true;
  }
  const changes = (await listRevenueLines(trx, documentIds)).map(line => ({
    ...line,
    bookedOn: getOpenDate(line.date, firstOpenDate),
  }));
  await addToRollup(trx, 'rollup_sales', changes);
  await markItemsStale(
    trx,
    changes.filter(({itemId}) => itemId),
  );
  return documentIds.length < BATCH_SIZE;
}
