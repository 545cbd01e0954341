import {uniq} from 'es-toolkit';
import {v5 as createNameBasedUuid} from 'uuid';
import {narrowToReplica} from './common/defineRecord.js';
import {PROTOCOL_VERSION} from './common/protocol.js';
import {hasPermission} from './common/roles.js';
import {
  balanceRecord,
  entryRecord,
  lotRecord,
  reservationRecord,
  valuationRecord,
} from './ledger/records.js';
import {FEATURES} from './registry.js';

export const RECORD_TYPES = [
  entryRecord,
  valuationRecord,
  reservationRecord,
  balanceRecord,
  lotRecord,
  ...FEATURES.flatMap(feature => feature.records ?? []),
];

function listFields(path, {fields}) {
  return Object.entries(fields).flatMap(([name, field]) => [
    {...field, name, path: `${path}.${name}`},
    ...(field.child ? listFields(`${path}.${name}`, field.child) : []),
  ]);
}

const RESTRICTED_FIELDS = RECORD_TYPES.flatMap(type =>
  listFields(type.collection, type),
).filter(field => field.permission);

/** Returns the names of the response fields, at any depth, that are removed for `user`. */
export function getHiddenFields(user) {
  return uniq(
    RESTRICTED_FIELDS.filter(
      field => !user.seesAllFields && !hasPermission(user, field.permission),
    ).map(field => field.name),
  );
}

/** Returns a digest that changes with the set of replicated fields. */
export function getReplicaFormatVersion(recordTypes) {
  const declarations = recordTypes
    .filter(type => type.replicaPermission)
    .flatMap(type =>
      listFields(
        `${type.collection}:${type.replicaPermission}`,
        narrowToReplica(type),
      ),
    )
    .map(({path, replica}) => `${path}:${replica}`);
  return createNameBasedUuid(
    `${PROTOCOL_VERSION},${declarations.sort()}`,
    createNameBasedUuid.URL,
  );
}

/** A stored replica or a sync cursor of another version is discarded, and the replica reloaded. */
export const REPLICA_FORMAT_VERSION = getReplicaFormatVersion(RECORD_TYPES);
