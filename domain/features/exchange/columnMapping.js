import {mapValues, maxBy, memoize, pickBy} from 'es-toolkit';
import {IMPORT_COLUMNS} from './entities.js';
import {IMPORT_FORMATS} from './importFormats.js';
import {MESSAGES} from './messages.js';

/** The header is looked for in this many rows at the top of a file. */
export const HEADER_SEARCH_ROW_COUNT = 30;
export const MAX_COLUMN_COUNT = 500;

function getHeaderKey(header) {
  return header
    .toLowerCase()
    .replace('%', 'pct')
    .replace('quantity', 'qty')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function listFormats(entity) {
  return Object.entries(IMPORT_FORMATS).filter(
    ([, format]) => format.entity === entity,
  );
}

function getEntityHeaders(entity) {
  return mapValues(IMPORT_COLUMNS[entity], ({aliases}, name) => [
    name,
    ...aliases,
  ]);
}

const getKnownHeaderKeys = memoize(
  entity =>
    new Set(
      [
        getEntityHeaders(entity),
        ...listFormats(entity).map(([, format]) => format.headers),
      ]
        .flatMap(headers => Object.values(headers).flat())
        .map(getHeaderKey),
    ),
);

/**
 * Rates how much the strings `cells` resemble the header of `entity`: by known names, and then by
 * having more words than a title. One known name among unknown ones may be data, so it is ignored.
 */
export function scoreHeader(entity, cells) {
  const keys = cells.map(getHeaderKey).filter(Boolean);
  const knownCount = new Set(
    keys.filter(key => getKnownHeaderKeys(entity).has(key)),
  ).size;
  const hasKnownNames = knownCount > 1 || knownCount === keys.length;
  const wordCount = keys.filter(key => /^\p{L}/u.test(key)).length;
  return (hasKnownNames ? knownCount * 10 : 0) + Math.min(wordCount, 3);
}

/** Returns the one of `sheets` (`[{name, rows}]`) that is named after `entity`, or else has the best header. */
export function selectSheet(entity, sheets) {
  const scoreSheet = ({rows}) =>
    Math.max(
      ...rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(cells =>
        scoreHeader(
          entity,
          cells.map(cell => String(cell ?? '')),
        ),
      ),
    );
  return (
    sheets.find(({name}) => getHeaderKey(name) === getHeaderKey(entity)) ??
    maxBy(sheets, scoreSheet)
  );
}

/** Returns a distinct name for each of the strings `cells`, or '' where the cell is empty. */
function listHeaderNames(cells) {
  return cells.map((cell, index) =>
    cell && cells.indexOf(cell) < index ? `${cell} (${index + 1})` : cell,
  );
}

/**
 * Matches the header `cells` to the columns of `entity`. `options.mapping` is `{column: header or
 * null}`, and a column in `options.fixedValues` takes no header.
 *
 * @returns `{formatName, headers, mapping, errors}`; `mapping` is `{column: header}` and `errors` is
 *   `[{column, error}]`.
 */
export function mapColumns(entity, cells, options = {}) {
  const {fixedValues = {}} = options;
  const overrides = {...options.mapping, ...mapValues(fixedValues, () => null)};
  const headers = listHeaderNames(cells);
  const keys = cells.map(getHeaderKey);
  const findHeader = candidates =>
    candidates
      .map(name => headers[keys.indexOf(getHeaderKey(name))])
      .find(Boolean);
  const [formatName = null, format] =
    listFormats(entity).find(([, candidate]) =>
      candidate.signature.every(column =>
        findHeader(candidate.headers[column]),
      ),
    ) ?? [];
  const candidatesByColumn = format?.headers ?? getEntityHeaders(entity);
  const matches = {...mapValues(candidatesByColumn, findHeader), ...overrides};
  for (const [column, {sharesHeaderWith}] of Object.entries(
    IMPORT_COLUMNS[entity],
  )) {
    const header = matches[column];
    const remappedColumn = [column, sharesHeaderWith].find(
      name => !overrides[name],
    );
    if (header && header === matches[sharesHeaderWith] && remappedColumn) {
      matches[remappedColumn] = findHeader(
        candidatesByColumn[remappedColumn].filter(
          name => getHeaderKey(name) !== getHeaderKey(header),
        ),
      );
    }
  }
  const mapping = pickBy(matches, Boolean);

  function findError(column) {
    const header = mapping[column];
    if (!IMPORT_COLUMNS[entity][column]?.type) {
      return MESSAGES.invalidChoice(Object.keys(IMPORT_COLUMNS[entity]));
    }
    if (!header) {
      const {isRequired, alternative} = IMPORT_COLUMNS[entity][column];
      return (
        isRequired &&
        !mapping[alternative] &&
        !(column in fixedValues) &&
        MESSAGES.missingRequiredColumn(column)
      );
    }
    if (overrides[column]) {
      return !headers.includes(header) && MESSAGES.missingColumn(header);
    }
    return (
      keys.lastIndexOf(getHeaderKey(header)) > headers.indexOf(header) &&
      MESSAGES.repeatedHeader(header)
    );
  }

  const errors = Object.keys({...IMPORT_COLUMNS[entity], ...overrides})
    .map(column => ({column, error: findError(column)}))
    .filter(({error}) => error);
  return {formatName, headers, mapping, errors};
}
