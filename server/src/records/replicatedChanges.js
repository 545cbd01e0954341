import {
  narrowToReplica,
  projectRecord,
} from '@aisleworks/domain/common/defineRecord.js';
import {RECORD_TYPES} from '@aisleworks/domain/records.js';
import {compact, groupBy, isEqual, keyBy} from 'es-toolkit';
import {describeColumns} from './rows.js';

const REPLICATED_TYPES = keyBy(
  RECORD_TYPES.filter(type => type.replicaPermission).map(type =>
    narrowToReplica(type),
  ),
  type => type.collection,
);

/** By collection, the lookups through which replicated records copy its fields. */
const COPYING_LOOKUPS = groupBy(
  Object.values(REPLICATED_TYPES).flatMap(type =>
    Object.values(describeColumns(type).lookups),
  ),
  ([, collection]) => collection,
);

/** Returns the feed key for records of `collection` whose fields changed that other records copy. */
export function getLookupFeedKey(collection) {
  return `${collection}.lookups`;
}

const REPLICATED_FEED_KEYS = new Set([
  ...Object.keys(REPLICATED_TYPES),
  ...Object.keys(COPYING_LOOKUPS).map(getLookupFeedKey),
]);

export function isReplicatedChange({collection}) {
  return REPLICATED_FEED_KEYS.has(collection);
}

/** Returns the feed keys under which a revision is published. Devices learn only of fields that they hold. */
export function listFeedKeys(collection, {before, after}) {
  if (!before) {
    return [collection];
  }
  const type = REPLICATED_TYPES[collection];
  const changesLookup = COPYING_LOOKUPS[collection]?.some(([, , ...fields]) =>
    fields.some(field => before[field] !== after[field]),
  );
  return compact([
    !(
      type && isEqual(projectRecord(type, before), projectRecord(type, after))
    ) && collection,
    changesLookup && getLookupFeedKey(collection),
  ]);
}
