/** Returns a Map from each `getKey(record)` to its records, in first-seen order. */
export function indexRecords(records, getKey) {
  const groups = new Map();
  for (const record of records) {
    const key = getKey(record);
    if (groups.has(key)) {
      groups.get(key).push(record);
    } else {
      groups.set(key, [record]);
    }
  }
  return groups;
}
