/**
 * Returns `{...record, ...fields}`, for code that runs per row. In Node 20, each literal that starts with a
 * spread and then adds keys gets a hidden class of its own, which only a full garbage collection frees.
 */
export function addFields(record, fields) {
  return {__proto__: Object.prototype, ...record, ...fields};
}
