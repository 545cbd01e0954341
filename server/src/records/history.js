import {timestampField} from '@aisleworks/domain/common/fields.js';
import {getUserName} from '@aisleworks/domain/common/users.js';
import {getHiddenFields} from '@aisleworks/domain/records.js';
import {groupBy, isEqual, pick, union, zip} from 'es-toolkit';
import {z} from 'zod';
import {insertRows} from '../database/bulk.js';
import {fetchPage} from './paging.js';

export const historyEntrySchema = z.object({
  id: z.int(),
  version: z.int(),
  action: z.enum(['created', 'updated']),
  userName: z.string().nullable(),
  createdAt: timestampField,
  changes: z.array(
    z.object({
      field: z.string(),
      line: z.string().optional(),
      oldValue: z.unknown(),
      newValue: z.unknown(),
    }),
  ),
});

// History is read by people, so a reference appears as its lookup (supplierName) instead of its id.
const UNTRACKED_FIELD_PATTERN =
  /^(id|version|createdAt|updatedAt|queueKey|taxRates|costRemainder)$|Id$/;

function diffFields(fields, before, after) {
  const changes = [];
  for (const field of fields) {
    const oldValue = before?.[field] ?? null;
    const newValue = after?.[field] ?? null;
    if (
      oldValue !== newValue &&
      !UNTRACKED_FIELD_PATTERN.test(field) &&
      !isEqual(oldValue, newValue)
    ) {
      changes.push({field, oldValue, newValue});
    }
  }
  return changes;
}

function diffChildren({columns, historyLabel}, oldChildren, newChildren) {
  const [oldGroups, newGroups] = [oldChildren, newChildren].map(
    children =>
      new Map(Object.entries(groupBy(children, child => child[historyLabel]))),
  );
  return union([...oldGroups.keys()], [...newGroups.keys()]).flatMap(line =>
    zip(oldGroups.get(line) ?? [], newGroups.get(line) ?? [])
      .flatMap(([before, after]) => diffFields(columns, before, after))
      .filter(change => change.oldValue || change.newValue)
      .map(change => ({line, ...change})),
  );
}

/** Returns the user-visible differences as `[{field, line, oldValue, newValue}]`. */
export function diffRecords(repository, before, after) {
  return [
    ...diffFields(
      [...repository.columns, ...Object.keys(repository.lookups)],
      before,
      after,
    ),
    ...Object.entries(repository.children).flatMap(([field, child]) =>
      child.historyLabel
        ? diffChildren(child, before[field], after[field])
        : [],
    ),
  ];
}

function buildHistoryRow(repository, {before, after, user}) {
  return {
    collection: repository.collection,
    recordId: after.id,
    version: after.version,
    action: before ? 'updated' : 'created',
    changes: JSON.stringify(
      before ? diffRecords(repository, before, after) : [],
    ),
    userName: user && getUserName(user),
    createdAt: new Date(after.updatedAt),
  };
}

/** Such records have equal entries, and no client can repeat their creation, so they need no `editId`. */
function isBulkCreation(revisions) {
  return (
    revisions.length > 1 &&
    revisions.every(
      ({hasGeneratedId, user}) => hasGeneratedId && user === revisions[0].user,
    )
  );
}

/** Writes an entry for each of `revisions`, which were saved together. A bulk creation's entries share one row. */
export async function writeHistory(trx, repository, revisions) {
  if (isBulkCreation(revisions)) {
    const entry = buildHistoryRow(repository, revisions[0]);
    await insertRows(trx, 'record_creations', [
      {
        ...pick(entry, ['collection', 'userName', 'createdAt']),
        recordIds: JSON.stringify(revisions.map(({after}) => after.id)),
      },
    ]);
  } else {
    await insertRows(
      trx,
      'record_history',
      revisions.map(revision => buildHistoryRow(repository, revision)),
    );
  }
}

export async function listHistory(db, user, {collection}, record, pageQuery) {
  const query = db.select(Object.keys(historyEntrySchema.shape)).fromRaw(
    `(SELECT id, version, action, userName, createdAt, changes FROM record_history
        WHERE collection = :collection AND recordId = :id
      UNION ALL SELECT 0, 1, 'created', userName, createdAt, '[]' FROM record_creations
        WHERE collection = :collection AND createdAt = :createdAt AND LOCATE(:id, recordIds)
     ) AS entries`,
    {collection, id: record.id, createdAt: new Date(record.createdAt)},
  );
  const page = await fetchPage(
    query,
    {columns: ['id'], direction: 'desc'},
    pageQuery,
  );
  const hiddenFields = getHiddenFields(user);
  const data = page.data.map(entry => ({
    ...entry,
    changes: JSON.parse(entry.changes).filter(
      change => !hiddenFields.includes(change.field),
    ),
  }));
  return {...page, data};
}
