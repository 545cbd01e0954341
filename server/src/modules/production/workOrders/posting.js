import {listHeldComponents} from '@aisleworks/domain/features/production/output.js';
import {inheritHolds} from '../../lots/holds.js';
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

async function loadRecords(trx, {state}) {
  const drafts = state
    .list('workOrders')
    .filter(({status}) => status === 'draft');
  const bomsByItemId = await findReleasedBoms(
    trx,
    drafts.map(order => order.itemId),
  );
  return {bomRevisions: [...bomsByItemId.values()]};
}

export default {repository: workOrderRepository, loadRecords, writeRecords};
