/**
 * Returns a copy of `record` with `fields` added. For code that runs per request or per row: in
 * Node 20, `{...record, newField}` creates a hidden class per object, which takes several times as
 * long and is freed only by a full garbage collection.
 */
export function extendRecord(record, ...fields) {
  return Object.assign({}, record, ...fields);
}
