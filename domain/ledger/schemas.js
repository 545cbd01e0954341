import {z} from 'zod';
import {
  codeField,
  dateField,
  idField,
  makeOptional,
  palletCodeField,
  quantityField,
  timestampField,
} from '../common/fields.js';

export const stockLineSchema = z.object({
  itemId: idField,
  lotOrSerial: makeOptional(codeField),
  qty: quantityField,
});

/** A line that brings stock in, onto `palletCode` if given. Without `toBinId` it goes to the type's default bin. */
export const inboundLineSchema = stockLineSchema.extend({
  toBinId: makeOptional(idField),
  expiryDate: makeOptional(dateField),
  palletCode: makeOptional(palletCodeField),
});

/** A line that takes stock from `palletCode`, or else from the bin's loose stock and then its pallets. */
export const outboundLineSchema = stockLineSchema.extend({
  fromBinId: idField,
  palletCode: makeOptional(palletCodeField),
});

/** The last sync of the device that validated a transaction. */
const replicaPositionSchema = z.object({
  deviceId: idField,
  sequenceNumber: z.int().min(0),
  time: timestampField,
});

export function createTransactionSchema(type, shape) {
  return z.object({
    id: idField,
    type: z.literal(type),
    warehouseId: makeOptional(idField),
    createdAt: makeOptional(timestampField),
    replicaPosition: makeOptional(replicaPositionSchema),
    ...shape,
  });
}

export function createReferenceShape(refType) {
  return {refType: z.literal(refType).default(refType), refId: idField};
}
