import {idField, timestampField} from '@aisleworks/domain/fields.js';
import {TRANSACTION_TYPES} from '@aisleworks/domain/stock/transactionTypes.js';
import {z} from 'zod';

export const storedTransactionSchema = z.looseObject({
  id: idField,
  type: z.enum(Object.keys(TRANSACTION_TYPES)),
  status: z.enum(['posted', 'held', 'declined', 'discarded']),
  warehouseId: idField,
  userId: idField,
  createdAt: timestampField,
  postedAt: timestampField,
});

/** The outcome of one transaction; `status` is the HTTP status of the equivalent single call. */
export const resultSchema = z.object({
  id: z.string().nullable(),
  status: z.int(),
  error: z.string().optional(),
  code: z.string().optional(),
  details: z.looseObject({}).optional(),
});

export const ledgerEntrySchema = z.looseObject({
  id: z.int(),
  txnId: idField,
  type: storedTransactionSchema.shape.type,
  lotOrSerial: z.string().nullable(),
  fromBinCode: z.string().nullable(),
  toBinCode: z.string().nullable(),
  qty: z.number(),
  qtyChange: z.number(),
  balanceAfter: z.number(),
  unitCost: z.number().optional(),
  refNumber: z.string().nullable(),
  reason: z.string().nullable(),
  reversedById: idField.nullable(),
  userName: z.string(),
  postedAt: timestampField,
});
