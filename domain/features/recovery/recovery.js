import {mapValues} from 'es-toolkit';
import {z} from 'zod';
import {defineErrors} from '../../common/errors.js';
import {idField} from '../../common/fields.js';
import {ORDER_KINDS} from '../../common/orderKinds.js';
import {INVOICE_NUMBER_PREFIXES} from '../invoices/invoices.js';

export const CHECKPOINT_LENGTH = 10;
export const MAX_RESEND_SIZE = 100;

export const checkpointIdsField = z
  .array(idField)
  .max(CHECKPOINT_LENGTH)
  .optional()
  .describe(
    'The device’s last acknowledged transactions. If the server lacks one, it answers 409 DATABASE_RESTORED.',
  );

/** The series that invoices and credit notes take their numbers from. */
export const SERIES_PREFIXES = {
  salesOrder: ORDER_KINDS.salesOrder.numberPrefix,
  ...INVOICE_NUMBER_PREFIXES,
};

export const lastNumbersSchema = z.object(
  mapValues(SERIES_PREFIXES, () => z.int().min(0).max(999_999_999_999)),
);

/** Returns 42 for SO-00042 or its backorder SO-00042-B1, and 0 for a `number` outside `series`. */
export function parseSeriesNumber(series, number) {
  const pattern = new RegExp(
    `^${SERIES_PREFIXES[series]}-(\\d{5,12})(-B\\d+)?$`,
    'i',
  );
  return Number(pattern.exec(number)?.[1] ?? 0);
}

export const createRecoveryError = defineErrors({
  DATABASE_RESTORED: [
    409,
    'The server was restored from a backup. This device is sending its earlier work again.',
  ],
  INVOICING_PAUSED: [
    409,
    'The server was restored from a backup. Invoices and accounting exports wait until a manager confirms the last numbers issued, on Home.',
  ],
  NOT_PAUSED: [409, 'Another manager has already confirmed the numbers.'],
  NUMBER_ALREADY_ISSUED: [
    422,
    'Number {{lastNumber}} has been issued already. Enter that or a higher one.',
  ],
  PREDECESSOR_MISSING: [
    409,
    'An earlier action on its order has not been recorded yet.',
  ],
  REPLAY_INCOMPLETE: [409, 'The order no longer allows it in full.'],
  UNVERIFIED_WORK: [
    409,
    'A device says that this was recorded before the server was restored, but the backup is too old to prove it.',
  ],
  UNKNOWN_ORDER_NUMBER: [422, 'There is no {{label}} {{number}}.'],
});
