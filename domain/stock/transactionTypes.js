import {z} from 'zod';
import {parseInput} from '../errors.js';
import {extendRecord} from '../extendRecord.js';
import pack from '../fulfilment/pack.js';
import pick from '../fulfilment/pick.js';
import shipment from '../fulfilment/shipment.js';
import unpack from '../fulfilment/unpack.js';
import unpick from '../fulfilment/unpick.js';
import productionTypes from '../production/transactionTypes.js';
import receipt from '../purchasing/receipt.js';
import rentalTypes from '../rentals/transactionTypes.js';
import returnTypes from '../returns/transactionTypes.js';
import adjust from './adjust.js';
import count from './count.js';
import {createReversalType} from './reversal.js';
import transfer from './transfer.js';

const FORWARD_TYPES = {
  receipt,
  transfer,
  adjust,
  count,
  pick,
  unpick,
  pack,
  unpack,
  shipment,
  ...productionTypes,
  ...rentalTypes,
  ...returnTypes,
};

/**
 * The handler of each transaction type:
 * - `schema`: the zod schema of the transaction.
 * - `permission`: a permission name, or a function from the transaction to one.
 * - `applyEffects(posting, transaction)`: writes the effects to the Posting, or throws a DomainError.
 * - `isReversible`, and `reverseEffects(posting, original)` when a reversal must also restore an order.
 * - `defaultBinKind`: the system bin that receives lines without `toBinId`, or a function from the
 *   transaction to it.
 * - `listImpliedLines(state, transaction)`: stock that `applyEffects` touches beyond `transaction.lines`,
 *   so that the server locks and loads it. `state` holds the referenced order.
 */
export const TRANSACTION_TYPES = {
  ...FORWARD_TYPES,
  reversal: createReversalType(FORWARD_TYPES),
};

/** Returns a handler property that is either a constant or a function of the transaction. */
export function getTypeOption(transaction, name) {
  const option = TRANSACTION_TYPES[transaction.type]?.[name];
  return typeof option === 'function' ? option(transaction) : option;
}

/** Reads item fields at the top level of `input` as a transaction with one line. */
export function normalizeLines(input) {
  const isSingleLine = input?.itemId !== undefined && input.lines === undefined;
  return isSingleLine ? extendRecord(input, {lines: [input]}) : input;
}

/** Validates the result of `normalizeLines`. */
export const stockTransactionSchema = z.discriminatedUnion(
  'type',
  Object.values(TRANSACTION_TYPES).map(type => type.schema),
  `Use one of: ${Object.keys(TRANSACTION_TYPES).join(', ')}.`,
);

export function parseStockTransaction(input) {
  return parseInput(stockTransactionSchema, normalizeLines(input));
}
