import {allocateAfterExpiry} from './queries/expiryAllocation.js';
import {cacheValueTotals} from './queries/valueTotals.js';

export default [
  {
    name: 'cacheValueTotals',
    intervalMs: 15 * 60_000,
    run: ({db}) => cacheValueTotals(db),
  },
  {
    name: 'allocateAfterExpiry',
    intervalMs: 15_000,
    run: ({db}) => allocateAfterExpiry(db),
  },
];
