import {refreshCountClasses} from './classification.js';

export default {
  name: 'refreshCountClasses',
  intervalMs: 15 * 60_000,
  run: ({db}) => refreshCountClasses(db),
};
