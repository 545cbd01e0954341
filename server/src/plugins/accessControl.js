import {createError, parseInput} from '@aisleworks/domain/common/errors.js';
import {idField} from '@aisleworks/domain/common/fields.js';
import {
  assertPermission,
  hasPermission,
} from '@aisleworks/domain/common/roles.js';
import {getHiddenFields} from '@aisleworks/domain/records.js';
import {isPlainObject, memoize} from 'es-toolkit';
import {createAuthenticator} from '../modules/auth/tokens.js';

const getHiddenFieldSet = memoize(role => new Set(getHiddenFields({role})));

function omitFieldsDeep(value, hiddenFields) {
  if (Array.isArray(value)) {
    return value.map(element => omitFieldsDeep(element, hiddenFields));
  }
  if (!isPlainObject(value)) {
    return value;
  }
  const visibleFields = {};
  for (const field in value) {
    if (!hiddenFields.has(field)) {
      visibleFields[field] = omitFieldsDeep(value[field], hiddenFields);
    }
  }
  return visibleFields;
}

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

  app.addHook('preSerialization', async ({user}, reply, payload) => {
    const hiddenFields = user && getHiddenFieldSet(user.role);
    return hiddenFields?.size > 0
      ? omitFieldsDeep(payload, hiddenFields)
      : payload;
  });
}
