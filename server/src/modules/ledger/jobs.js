import {cacheValueTotals} from './queries/valueTotals.js';

export default {
  name: 'cacheValueTotals',
  intervalMs: 15 * 60_000,
  run: ({db}) => cacheValueTotals(db),
};
