import {allocateAfterExpiry} from './queries/expiryAllocation.js';
import {fillPendingTotals} from './queries/stockTotals.js';

export default [
  {
    name: 'allocateAfterExpiry',
    intervalMs: 15_000,
    run: ({db}) => allocateAfterExpiry(db),
  },
  {
    name: 'fillPendingTotals',
    intervalMs: 15_000,
    run: ({db}) => fillPendingTotals(db),
  },
];
