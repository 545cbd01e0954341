import {OPEN_WORK_ORDER_STATUSES} from '../production/workOrders.js';
import {OPEN_PURCHASE_ORDER_STATUSES} from '../purchasing/purchaseOrders.js';
import {UNSHIPPED_STATUSES} from '../sales/salesOrders.js';

export const ACTIVITY_TYPES = ['receipt', 'shipment'];
export const ACTIVITY_DAY_COUNT = 7;

function createStages(statuses) {
  return Object.fromEntries(statuses.map(status => [status, [status]]));
}

/** The statuses that each stage counts. A stage's name is the `status` filter of its list. */
export const ORDER_STAGES = {
  salesOrders: createStages(UNSHIPPED_STATUSES),
  purchaseOrders: {draft: ['draft'], open: OPEN_PURCHASE_ORDER_STATUSES},
  workOrders: createStages(['draft', ...OPEN_WORK_ORDER_STATUSES]),
};
