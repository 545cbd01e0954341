import {timestampField} from '@aisleworks/domain/common/fields.js';
import {getUserName} from '@aisleworks/domain/common/users.js';
import {getHiddenFields} from '@aisleworks/domain/records.js';
import {groupBy, isEqual, union, zip} from 'es-toolkit';
import {z} from 'zod';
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
  return fields
    .map(field => ({
      field,
      oldValue: before?.[field] ?? null,
      newValue: after?.[field] ?? null,
    }))
    .filter(
      ({field, oldValue, newValue}) =>
        !isEqual(oldValue, newValue) && !UNTRACKED_FIELD_PATTERN.test(field),
    );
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

export function buildHistoryRow(repository, {before, after, user}) {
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

export async function listHistory(db, user, repository, recordId, pageQuery) {
  const query = db('record_history')
    .select(Object.keys(historyEntrySchema.shape))
    .where({collection: repository.collection, recordId});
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
