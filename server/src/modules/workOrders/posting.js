import {listHeldComponents} from '@aisleworks/domain/production/output.js';
import {inheritHolds} from '../lots/holds.js';
import {workOrderRepository} from './repository.js';

/** Stores the holds that output lots inherit from the components of their work order. */
async function writeRecords(trx, {state, postings}) {
  const outputs = postings.filter(({stored}) => stored.type === 'output');
  for (const {stored, revisions} of outputs) {
    const {after: order} = revisions.find(({id}) => id === stored.refId);
    const components = listHeldComponents(state, order);
    if (components.length > 0) {
      await inheritHolds(trx, components, stored.entries);
    }
  }
}

export default {repository: workOrderRepository, writeRecords};
