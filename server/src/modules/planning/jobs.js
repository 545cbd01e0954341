import {listWarehouseScopes} from '../warehouses/scope.js';
import {refreshShortItems} from './shortItems.js';

/** Keeps small the number of changes that a request has to apply. */
export default {
  name: 'refreshShortItems',
  intervalMs: 30_000,
  async run({db}) {
    for (const scope of await listWarehouseScopes(db)) {
      await refreshShortItems(db, scope);
    }
  },
};
