import {z} from 'zod';
import {createValidationError, parseInput} from './common/errors.js';
import {indexRecords} from './common/indexRecords.js';
import {evaluateTransaction} from './ledger/evaluateTransaction.js';
import {createReversalHandler} from './ledger/reversal.js';
import {FEATURES} from './registry.js';

const HANDLERS_BY_TYPE = indexRecords(
  [
    ...FEATURES.flatMap(feature => feature.handlers ?? []),
    createReversalHandler(findHandler),
  ],
  handler => handler.schema.shape.type.value,
);

export const TRANSACTION_TYPES = [...HANDLERS_BY_TYPE.keys()];

/** The fields of a flat stock transaction, which every type accepts even where it has no use for them. */
const COMMON_FIELDS = [
  'itemId',
  'fromBinId',
  'toBinId',
  'lotOrSerial',
  'qty',
  'refType',
  'refId',
  'userId',
  'syncState',
  'error',
];

const getRefType = handler => handler.schema.shape.refType.unwrap().value;

/** Returns the handler (ledger/evaluateTransaction.js) of `type`. Of several, `refType` selects one. */
export function findHandler({type, refType}) {
  const handlers = HANDLERS_BY_TYPE.get(type) ?? [];
  return handlers.length > 1
    ? handlers.find(handler => getRefType(handler) === refType)
    : handlers[0];
}

function createTypeSchema(handlers) {
  return handlers.length === 1
    ? handlers[0].schema
    : z.discriminatedUnion(
        'refType',
        handlers.map(handler =>
          handler.schema.safeExtend({refType: z.literal(getRefType(handler))}),
        ),
        `Use one of: ${handlers.map(getRefType).join(', ')}.`,
      );
}

/** Reads item fields at the top level of `input` as a transaction with one line. */
export function normalizeLines(input) {
  const isSingleLine = input?.itemId !== undefined && input.lines === undefined;
  return isSingleLine ? {...input, lines: [input]} : input;
}

/** Validates the result of `normalizeLines`. */
export const stockTransactionSchema = z.discriminatedUnion(
  'type',
  [...HANDLERS_BY_TYPE.values()].map(createTypeSchema),
  `Use one of: ${TRANSACTION_TYPES.join(', ')}.`,
);

/** Parses a transaction that this program built or stored. Fields that its type lacks are dropped. */
export function parseStockTransaction(input) {
  return parseInput(stockTransactionSchema, normalizeLines(input));
}

/** Returns the paths of the values that `input` has and `output` lacks. */
function listDroppedPaths(input, output) {
  if (typeof input !== 'object' || input === null) {
    return [];
  }
  return Object.keys(input).flatMap(key => {
    if (Object.hasOwn(output, key)) {
      return listDroppedPaths(input[key], output[key]).map(path => [
        key,
        ...path,
      ]);
    }
    return COMMON_FIELDS.includes(key) ? [] : [[key]];
  });
}

/** Parses a transaction from a request. A field that its type lacks is a 422. */
export function parseSubmittedTransaction(input) {
  const transaction = parseStockTransaction(input);
  const paths = listDroppedPaths(
    input,
    input.lines ? transaction : {...transaction.lines?.[0], ...transaction},
  );
  if (paths.length > 0) {
    const message = `A transaction of type ${transaction.type} has no such field.`;
    throw createValidationError(paths.map(path => ({path, message})));
  }
  return transaction;
}

/** `evaluateTransaction` with the handler of the parsed `transaction`. */
export function evaluateStockTransaction(state, transaction, context) {
  return evaluateTransaction(
    findHandler(transaction),
    state,
    transaction,
    context,
  );
}
