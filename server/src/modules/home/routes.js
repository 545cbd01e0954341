import {hasReadPermission} from '@aisleworks/domain/common/roles.js';
import {z} from 'zod';
import {loadModuleExports} from '../../loadModules.js';
import {loadWarehouseScope} from '../warehouses/scope.js';

export default async function registerWorkCountRoutes(app) {
  const {db} = app;
  // Each module's `counts.js` exports `{name, permission, selectRows(db, user, today)}`, or a list of them.
  const counters = await loadModuleExports('counts.js');

  async function countRows({name, selectRows}, user, today) {
    const {rowCount} = await db
      .from(selectRows(db, user, today).as('counted'))
      .count({rowCount: '*'})
      .first();
    return [name, rowCount];
  }

  app.get('/work-counts', {
    config: {permission: 'lookup'},
    schema: {
      summary: 'Count the open work that the replica does not hold',
      response: {200: z.record(z.string(), z.int())},
    },
    async handler({user}) {
      const {today} = await loadWarehouseScope(db, user);
      const permittedCounters = counters.filter(counter =>
        hasReadPermission(user, counter.permission),
      );
      return Object.fromEntries(
        await Promise.all(
          permittedCounters.map(counter => countRows(counter, user, today)),
        ),
      );
    },
  });
}
