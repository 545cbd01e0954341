import {createError} from '@aisleworks/domain/common/errors.js';
import {ORDER_KINDS} from '@aisleworks/domain/common/orderKinds.js';
import {without} from 'es-toolkit';
import {selectByKeys} from '../database/bulk.js';

/** Returns a Map from the id of each order that `references` (`[{refType, refId}]`) name to its number. */
export async function findOrderNumbers(db, references) {
  const numbersById = new Map();
  for (const [refType, {table}] of Object.entries(ORDER_KINDS)) {
    const ids = references.flatMap(
      reference => (reference.refType === refType && reference.refId) || [],
    );
    const rows = await selectByKeys(
      db,
      `SELECT id, number FROM ${table} WHERE id IN (?)`,
      new Set(ids),
    );
    rows.forEach(({id, number}) => numbersById.set(id, number));
  }
  return numbersById;
}

/** Throws a 409 when an order of a kind other than `refType` has `id`. Reservations and ledger entries are found by that id alone. */
export async function assertOrderIdUnused(db, refType, id) {
  const references = without(Object.keys(ORDER_KINDS), refType).map(
    otherType => ({refType: otherType, refId: id}),
  );
  if ((await findOrderNumbers(db, references)).size > 0) {
    throw createError('DUPLICATE_RECORD');
  }
}
