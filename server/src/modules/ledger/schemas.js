import {idField, timestampField} from '@aisleworks/domain/common/fields.js';
import {
  ENTRY_CATEGORIES,
  TRANSACTION_STATUSES,
} from '@aisleworks/domain/ledger/records.js';
import {TRANSACTION_TYPES} from '@aisleworks/domain/transactions.js';
import {z} from 'zod';

export const storedTransactionSchema = z.looseObject({
  id: idField,
  type: z.enum(TRANSACTION_TYPES),
  status: z.enum(TRANSACTION_STATUSES),
  warehouseId: idField,
  userId: idField,
  createdAt: timestampField,
  occurredAt: timestampField,
  postedAt: timestampField,
});

/** The outcome of one transaction; `status` is the HTTP status of the equivalent single call. */
export const resultSchema = z.object({
  id: z.string().nullable(),
  status: z.int(),
  error: z.string().optional(),
  code: z.string().optional(),
  details: z.looseObject({}).optional(),
  acknowledgement: z.string().optional(),
});

export const ledgerEntrySchema = z.looseObject({
  id: z.int(),
  txnId: idField,
  type: storedTransactionSchema.shape.type,
  category: z.enum(ENTRY_CATEGORIES),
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
  occurredAt: timestampField,
  postedAt: timestampField,
});

export const valuationTotalsSchema = z.object({
  openingValue: z.number(),
  inValue: z.number(),
  outValue: z.number(),
  closingValue: z.number(),
});

export const valuationRowSchema = z.object({
  itemId: idField,
  sku: z.string(),
  itemName: z.string(),
  uom: z.string(),
  openingQty: z.number(),
  inQty: z.number(),
  outQty: z.number(),
  closingQty: z.number(),
  ...valuationTotalsSchema.shape,
});
