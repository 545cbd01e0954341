// After a restore, the database does not know the last numbers issued, so invoicing pauses until a manager states them.
// A pause's `lostAt`, the posting time of a lost transaction, lies between the backup and the restore.
import {ORDER_KINDS} from '@aisleworks/domain/common/orderKinds.js';
import {
  createRecoveryError,
  parseSeriesNumber,
} from '@aisleworks/domain/features/recovery/recovery.js';
import {mapValues} from 'es-toolkit';
import {lockCounter, setCounter} from '../../database/counters.js';
import {runSql} from '../../database/runSql.js';

const COUNTER_NAMES = {
  salesOrder: ORDER_KINDS.salesOrder.table,
  invoice: 'invoices',
  creditNote: 'creditNotes',
};
const SERIES_NAMES = Object.keys(COUNTER_NAMES);

export const isPauseOpen = pause => !pause.confirmedAt;

/** Returns all pauses, oldest first. In a transaction, the shared lock delays a confirmation until it ends. */
export async function listPauses(db) {
  const rows = await runSql(
    db,
    'SELECT * FROM invoicing_pauses ORDER BY id LOCK IN SHARE MODE',
  );
  return rows.map(row => ({...row, lastNumbers: JSON.parse(row.lastNumbers)}));
}

export function assertNoOpenPause(pauses) {
  if (pauses.some(isPauseOpen)) {
    throw createRecoveryError('INVOICING_PAUSED');
  }
}

export async function assertInvoicingActive(db) {
  assertNoOpenPause(await listPauses(db));
}

/** Returns true when `order` was created after a restore, with a number that a lost order's invoice may have. */
export function hasReissuedNumber(pauses, {number, createdAt}) {
  const value = parseSeriesNumber('salesOrder', number);
  return (
    value > 0 &&
    pauses.some(
      ({lostAt, lastNumbers}) =>
        new Date(createdAt) > lostAt && value <= lastNumbers.salesOrder,
    )
  );
}

/** Returns the highest number of each series that is known to be issued. */
export async function readLastNumbers(db) {
  const rows = await db('counters').whereIn(
    'name',
    Object.values(COUNTER_NAMES),
  );
  return mapValues(
    COUNTER_NAMES,
    name => rows.find(row => row.name === name)?.value ?? 0,
  );
}

/** Raises each series' counter to at least its value in `lastNumbers`. */
export async function raiseCounters(trx, lastNumbers) {
  for (const [series, name] of Object.entries(COUNTER_NAMES)) {
    if (lastNumbers[series] > (await lockCounter(trx, name))) {
      await setCounter(trx, name, lastNumbers[series]);
    }
  }
}

/**
 * Pauses invoicing for `lostClaims`, those of genuine acknowledgements whose transactions the database lacks.
 * A late device starts no second pause for the same restore, unless it disproves the confirmed numbers.
 */
export async function pauseInvoicing(trx, lostClaims) {
  const numbers = lostClaims.flatMap(claims => [
    claims.refNumber,
    claims.documentNumber,
    ...Object.values(claims.checkInNumbers ?? {}),
  ]);
  const provenNumbers = mapValues(COUNTER_NAMES, (name, series) =>
    Math.max(...numbers.map(number => parseSeriesNumber(series, number))),
  );
  const lostAt = new Date(
    Math.max(...lostClaims.map(({postedAt}) => Date.parse(postedAt))),
  );
  const lastPause = (await listPauses(trx)).at(-1);
  const isCovered =
    lastPause &&
    (isPauseOpen(lastPause) ||
      (lostAt < lastPause.detectedAt &&
        SERIES_NAMES.every(
          series => provenNumbers[series] <= lastPause.lastNumbers[series],
        )));
  if (!isCovered) {
    await trx('invoicing_pauses').insert({lostAt, detectedAt: new Date()});
  }
  await raiseCounters(trx, provenNumbers);
}
