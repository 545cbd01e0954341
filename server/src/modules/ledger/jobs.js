import {allocateAfterExpiry} from './queries/expiryAllocation.js';

export default [
  {
    name: 'allocateAfterExpiry',
    intervalMs: 15_000,
    run: ({db}) => allocateAfterExpiry(db),
  },
];
