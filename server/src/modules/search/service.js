import {hasReadPermission} from '@aisleworks/domain/common/roles.js';
import {
  createTextMatcher,
  RANKS,
} from '@aisleworks/domain/features/search/matching.js';
import {groupBy, keyBy, sortBy, uniqBy} from 'es-toolkit';
import {
  applyPattern,
  applySearch,
  escapeLikePattern,
} from '../../records/search.js';

/** A scan stops at this many matches, so that a common word costs no more than a rare one. */
export const MAX_CANDIDATE_COUNT = 100;

/** Returns matching rows of `source`, among them its exact and prefix matches. */
async function findCandidates(db, user, {selectRows, columns}, search) {
  // Some codes are stored with a binary collation.
  const selectCandidates = () =>
    selectRows(db, user)
      .select(columns.map(column => ({[getAlias(column)]: column})))
      .limit(MAX_CANDIDATE_COUNT);
  const findByPattern = pattern =>
    selectCandidates().modify(applyPattern, columns, pattern);

  const rows = await selectCandidates().modify(applySearch, columns, search);
  if (rows.length < MAX_CANDIDATE_COUNT) {
    return rows;
  }
  const pattern = escapeLikePattern(search);
  const prefixRows = await findByPattern(`${pattern}%`);
  const exactRows =
    prefixRows.length < MAX_CANDIDATE_COUNT ? [] : await findByPattern(pattern);
  return [...exactRows, ...prefixRows, ...rows];
}

function getAlias(column) {
  return column.split('.').at(-1);
}

async function findMatches(db, user, source, search) {
  const matchTexts = createTextMatcher(search);
  const rows = await findCandidates(db, user, source, search);
  return rows.map(row => ({
    id: source.getId(row),
    // The collation equates more letters than `matchTexts` does.
    rank: RANKS.partial,
    matchedText: null,
    ...matchTexts(source.columns.map(column => row[getAlias(column)])),
  }));
}

async function searchKind(db, user, sources, {search, limit}) {
  const [{kind, findRecords}] = sources;
  const matchLists = await Promise.all(
    sources.map(source => findMatches(db, user, source, search)),
  );
  const matches = uniqBy(
    sortBy(matchLists.flat(), ['rank']),
    ({id}) => id,
  ).slice(0, limit);
  const records = await findRecords(
    db,
    matches.map(({id}) => id),
  );
  const recordsById = keyBy(records, ({id}) => id);
  return matches.flatMap(({id, ...match}) =>
    recordsById[id] ? {kind, ...match, record: recordsById[id]} : [],
  );
}

/** Returns up to `query.limit` results of each kind that `user` may see, best matches first. */
export async function searchRecords(db, user, sources, query) {
  const sourcesByKind = groupBy(
    sources.filter(source => hasReadPermission(user, source.permission)),
    source => source.kind,
  );
  const resultLists = await Promise.all(
    Object.values(sourcesByKind).map(group =>
      searchKind(db, user, group, query),
    ),
  );
  return sortBy(resultLists.flat(), ['rank']);
}
