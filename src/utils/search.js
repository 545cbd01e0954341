import {escapeRegExp} from 'es-toolkit';

/** Returns the records for which every word of `search` occurs in one of `getTexts(record)`. */
export function filterBySearch(records, search, getTexts) {
  const patterns = search
    .split(/\s+/)
    .filter(Boolean)
    .map(word => new RegExp(escapeRegExp(word), 'i'));
  if (patterns.length === 0) {
    return records;
  }
  return records.filter(record => {
    const texts = getTexts(record);
    return patterns.every(pattern =>
      texts.some(text => text && pattern.test(text)),
    );
  });
}
