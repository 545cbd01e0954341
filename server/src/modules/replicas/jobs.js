import {evictOrders} from './evictOrders.js';

export default {
  name: 'evictOrders',
  intervalMs: 10_000,
  run: ({db}) => evictOrders(db),
};
