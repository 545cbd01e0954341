import {cloneDeep, isPlainObject} from 'es-toolkit';
import {get, set} from 'es-toolkit/compat';
import {encodeCursor} from '../../../server/src/records/paging.js';

// Around the lengths of the text fields and of their columns.
const TEXT_LENGTHS = [
  16, 32, 40, 64, 128, 200, 255, 256, 1000, 2000, 4000, 70_000,
];
// These grow when they are lowercased, uppercased, encoded or escaped.
const GROWING_CHARACTERS = ['x', 'İ', 'ß', '€', '"'];

const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\r\nb',
    '\ud800',
    '📦',
    '\u202eabc',
    '%',
    '\\',
    '?',
    ':id',
    "' OR '1'='1",
  ],
  ...[
    '__proto__',
    'constructor',
    '{{label}}',
    '=1+1',
    '<b>',
    ']C101',
    '\u001d',
    '3034'.padEnd(24, 'F'),
  ],
  ...TEXT_LENGTHS.flatMap(length =>
    GROWING_CHARACTERS.map(character => character.repeat(length)),
  ),
];
const NUMBERS = [
  -1,
  0,
  1e-7,
  0.0001,
  0.5,
  65_536,
  999_999_999,
  2 ** 31,
  2 ** 53 - 1,
  1e21,
  1e308,
  '1',
  'NaN',
];
const DATES = [
  '0000-00-00',
  '0000-01-01',
  '0001-01-01',
  '1000-01-01',
  '1900-01-01',
  '2999-12-31',
  '2027-02-30',
  '9999-12-31',
];
const TIMESTAMPS = DATES.flatMap(date => [
  `${date}T00:00:00+14:00`,
  `${date}T23:59:59.9999-12:00`,
]);
const CURSORS = [
  null,
  [],
  {key: [{}], checksum: 0},
  {beforeId: 2 ** 53 - 1, balance: 1e308},
  {scope: '', loadedAt: 1e308, feed: {sequenceNumber: -1, createdAt: 0}},
].map(encodeCursor);
const OTHER_TYPES = [
  undefined,
  null,
  true,
  [],
  [null],
  [[]],
  {},
  {length: 1},
  7,
  'text',
];

/** Returns the paths of all values in `value`, at any depth. */
export function listPaths(value) {
  return Array.isArray(value) || isPlainObject(value)
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listPaths(child).map(path => [key, ...path]),
      ])
    : [];
}

/** Returns invalid and extreme values of the type of `value`. `ids` name records of every kind. */
export function listInvalidValues(value, ids = []) {
  if (Array.isArray(value)) {
    return [[], [...value, ...value]];
  }
  const valueLists = [
    [/^[\d.]+$/, NUMBERS],
    [/^\d{4}-\d\d-\d\d$/, DATES],
    [/^\d{4}-\d\d-\d\dT/, TIMESTAMPS],
    [/^[\da-f-]{36}$/, [crypto.randomUUID(), `${value}`.toUpperCase(), ...ids]],
  ];
  return ['object', 'boolean'].includes(typeof value)
    ? OTHER_TYPES
    : (valueLists.find(([pattern]) => pattern.test(value))?.[1] ?? TEXTS);
}

/** Returns a copy of `request` with a random invalid value at `path`. */
export function corruptRequest(request, path, {random, ids}) {
  const sameTypeValues =
    path.at(-1) === 'cursor'
      ? CURSORS
      : listInvalidValues(get(request, path), ids);
  const value = random.drawElement(
    random.drawBoolean(0.75) ? sameTypeValues : OTHER_TYPES,
  );
  return set(
    cloneDeep(request),
    path,
    path[0] === 'body' ? value : `${value}`.toWellFormed(),
  );
}
