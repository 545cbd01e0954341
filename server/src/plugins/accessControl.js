import {createError, parseInput} from '@aisleworks/domain/common/errors.js';
import {idField} from '@aisleworks/domain/common/fields.js';
import {
  assertPermission,
  hasPermission,
} from '@aisleworks/domain/common/roles.js';
import {createAuthenticator} from '../modules/auth/tokens.js';
import {omitHiddenFields} from '../records/hiddenFields.js';

/**
 * Requires every route to declare `config.permission` (`public`, or a permission of roles.js),
 * enforces it before the body is read, and removes costs and prices that the role may not see.
 */
export function registerAccessControl(app) {
  const authenticateToken = createAuthenticator(app.db);
  app.decorateRequest('user', null);
  app.decorateRequest('token', null);

  app.addHook('onRoute', ({method, url, config}) => {
    if (!config?.permission) {
      throw new Error(`Route ${method} ${url} must declare config.permission`);
    }
  });

  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const {permission} = request.routeOptions.config;
    if (permission === 'public') {
      return;
    }
    request.token = /^Bearer (\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    const user = request.token && (await authenticateToken(request.token));
    if (!user) {
      throw createError('UNAUTHENTICATED');
    }
    assertPermission(user, permission);
    const selectedWarehouseId =
      hasPermission(user, 'manage') && request.headers['x-warehouse-id'];
    request.user = selectedWarehouseId
      ? {...user, warehouseId: parseInput(idField, selectedWarehouseId)}
      : user;
  });

  app.addHook('preSerialization', async ({user}, reply, payload) =>
    user ? omitHiddenFields(user, payload) : payload,
  );
}
