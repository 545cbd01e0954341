import {
  createTextMatcher,
  RANKS,
} from '@aisleworks/domain/features/search/matching.js';
import {chunk, delay} from 'es-toolkit';

const CHUNK_SIZE = 4000;

/**
 * Resolves with results like those of `GET /search`, from the records in `state` of the `kinds` that have
 * `listTexts(record)`. It yields to the event loop between chunks, and rejects when `signal` aborts.
 */
export async function searchReplica(state, kinds, {search, limit, signal}) {
  const matchTexts = createTextMatcher(search);
  const results = [];
  for (const {kind, listTexts, listRecords} of kinds.filter(
    entry => entry.listTexts,
  )) {
    const resultsByRank = Object.values(RANKS).map(() => []);
    for (const records of chunk(
      listRecords?.(state) ?? state.list(kind),
      CHUNK_SIZE,
    )) {
      await delay(0, {signal});
      for (const record of records) {
        const match = !record.deleted && matchTexts(listTexts(record));
        if (match && resultsByRank[match.rank].length < limit) {
          resultsByRank[match.rank].push({kind, ...match, record});
        }
      }
    }
    results.push(...resultsByRank.flat().slice(0, limit));
  }
  return results;
}
