import {createError, parseInput} from '@aisleworks/domain/common/errors.js';
import {idField} from '@aisleworks/domain/common/fields.js';
import {
  assertPermission,
  getReadPermission,
  hasPermission,
  listRoles,
} from '@aisleworks/domain/common/roles.js';
import {createAuthenticator} from '../modules/auth/tokens.js';
import {omitHiddenFields} from '../records/hiddenFields.js';

const READ_METHODS = ['GET', 'HEAD'];

export function getBearerToken({headers}) {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

/** Returns `user` in the warehouse that `header` names. An accountant's other roles apply only in their own. */
function applySelectedWarehouse(user, header) {
  if (!header || !hasPermission(user, 'audit')) {
    return user;
  }
  const warehouseId = parseInput(idField, header);
  return warehouseId === user.warehouseId || hasPermission(user, 'manage')
    ? {...user, warehouseId}
    : {...user, warehouseId, role: 'accountant', additionalRoles: []};
}

/**
 * Requires every route to declare `config.permission` (`public`, or a permission of roles.js),
 * enforces it before the body is read, and removes costs and prices that the roles may not see.
 * A GET route needs only the matching read permission.
 */
export function registerAccessControl(app) {
  const authenticateToken = createAuthenticator(app.floorDb);
  app.decorateRequest('user', null);
  app.decorateRequest('token', null);

  app.addHook('onRoute', ({method, url, config}) => {
    if (!config?.permission) {
      throw new Error(`Route ${method} ${url} must declare config.permission`);
    }
  });

  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const {permission, acceptsRevokedBadges} = request.routeOptions.config;
    if (permission === 'public') {
      return;
    }
    request.token = getBearerToken(request);
    const user =
      request.token &&
      (await app.commitMonitor.runUnlessStalled(() =>
        authenticateToken(request.token),
      ));
    if (!user || (user.isRevoked && !acceptsRevokedBadges)) {
      throw createError('UNAUTHENTICATED');
    }
    const isRead = READ_METHODS.includes(request.method);
    const actingUser = applySelectedWarehouse(
      user,
      request.headers['x-warehouse-id'],
    );
    assertPermission(
      actingUser,
      isRead ? getReadPermission(permission) : permission,
    );
    const isAuditing =
      listRoles(user).includes('accountant') &&
      (isRead || permission === 'account');
    request.user = isAuditing ? {...actingUser, isAuditing} : actingUser;
  });

  app.addHook('preSerialization', async ({user}, reply, payload) =>
    user ? omitHiddenFields(user, payload) : payload,
  );
}
