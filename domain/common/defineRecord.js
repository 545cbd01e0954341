import {mapValues, pickBy} from 'es-toolkit';
import {z} from 'zod';
import {hasReadPermission} from './roles.js';

/**
 * A field declares any of:
 * - `schema`: validates it as input. A field without one is set by the server.
 * - `defaultValue`: its value in a new record.
 * - `type`: `boolean`, `json`, `jsonList`, `timestamp`, `optionalCode` or `amount`, when its column needs a conversion.
 * - `lookup`: `[foreignKey, collection, field]`, when it is read from another record.
 * - `child`: a `defineFields` result, when it is a list with its own table.
 * - `isComputed`: it is added to responses and not stored.
 * - `replica`: whether devices hold it, or the permission of those that do.
 * - `permission`: responses omit it for users without this permission.
 * - `importColumn`: `{type, aliases, isRequired, name}`; `name` defaults to the field's.
 */
export function defineFields(fields) {
  const collectOption = option =>
    Object.fromEntries(
      Object.entries(fields)
        .map(([name, field]) => [name, field[option]])
        .filter(([, value]) => value !== undefined),
    );
  return {
    fields,
    inputSchema: z.object(collectOption('schema')),
    defaults: collectOption('defaultValue'),
  };
}

function assertReplicaDeclared(path, {fields}) {
  for (const [name, {replica, permission, isComputed, child}] of Object.entries(
    fields,
  )) {
    // Replicas stay on shared devices, so they hold no restricted field, whatever the user's role.
    if (permission || isComputed ? replica : replica === undefined) {
      throw new TypeError(
        `Field ${path}.${name} must declare exactly one of replica and permission, unless it is computed`,
      );
    }
    if (replica && child) {
      assertReplicaDeclared(`${path}.${name}`, child);
    }
  }
}

/**
 * Declares a record type: `collection`; `label`, its name in messages; `fields`; `isWarehouseScoped`;
 * `warehouseFields`, when it belongs to more warehouses than that of `warehouseId`;
 * `feedKey`, when its changes are published under another collection;
 * and `replicaPermission`, when the devices of users with that permission hold it.
 */
export function defineRecord(definition) {
  if (definition.replicaPermission) {
    assertReplicaDeclared(definition.collection, definition);
  }
  return {...definition, ...defineFields(definition.fields)};
}

/** Returns `definition` with only the fields that `user`'s devices hold, by default any device. */
export function narrowToReplica(definition, user) {
  const fields = pickBy(
    definition.fields,
    ({replica}) =>
      replica === true ||
      (replica && (!user || hasReadPermission(user, replica))),
  );
  return {
    ...definition,
    fields: mapValues(fields, field =>
      field.child
        ? {...field, child: narrowToReplica(field.child, user)}
        : field,
    ),
  };
}

/** Returns the values that `record` has for the fields of `definition`. An absent value is null. */
export function projectRecord({fields}, record) {
  return mapValues(fields, ({child}, name) =>
    child
      ? record[name].map(line => projectRecord(child, line))
      : (record[name] ?? null),
  );
}
