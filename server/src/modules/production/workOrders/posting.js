import {
  listConsumableLines,
  listHeldComponents,
} from '@aisleworks/domain/features/production/output.js';
import {uniq} from 'es-toolkit';
import {queryInChunks} from '../../../database/bulk.js';
import {findReservations} from '../../ledger/queries/reservations.js';
import {inheritHolds} from '../../lots/holds.js';
import {binRepository} from '../../warehouses/bins/repository.js';
import {findReleasedBoms} from '../boms/repository.js';
import {workOrderRepository} from './repository.js';

/** Stores the holds that output lots inherit from the components of their work order. */
async function writeRecords(trx, {state, postings}) {
  const outputs = postings.filter(
    ({storedTransaction}) => storedTransaction.type === 'output',
  );
  for (const {storedTransaction, revisions} of outputs) {
    const {after: order} = revisions.find(
      ({id}) => id === storedTransaction.refId,
    );
    const components = listHeldComponents(state, order);
    if (components.length > 0) {
      await inheritHolds(trx, components, storedTransaction.entries);
    }
  }
}

/** Loads the bins and reservations that decide which stock an output may consume. */
async function loadBackflushRecords(trx, {state, transactions}) {
  const itemIds = uniq(
    transactions
      .filter(({type}) => type === 'output')
      .flatMap(transaction => listConsumableLines(state, transaction))
      .map(line => line.itemId),
  );
  return {
    bins: await binRepository.findByIds(
      trx,
      itemIds
        .flatMap(itemId => state.find('balances', 'itemId', itemId))
        .map(balance => balance.binId),
    ),
    reservations: await queryInChunks(itemIds, ids =>
      findReservations(trx, query => query.whereIn('itemId', ids)),
    ),
  };
}

async function loadRecords(trx, {state, transactions}) {
  const drafts = state
    .list('workOrders')
    .filter(({status}) => status === 'draft');
  const bomsByItemId = await findReleasedBoms(
    trx,
    drafts.map(order => order.itemId),
  );
  return {
    bomRevisions: [...bomsByItemId.values()],
    ...(await loadBackflushRecords(trx, {state, transactions})),
  };
}

export default {repository: workOrderRepository, loadRecords, writeRecords};
