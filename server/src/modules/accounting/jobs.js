import {refreshBillSummaries} from './billSummaries.js';

export default [
  {
    name: 'refreshBillSummaries',
    intervalMs: 10 * 60_000,
    run: ({db}) => refreshBillSummaries(db, {timeoutMs: 5000}),
  },
];
