import {isNotNil} from 'es-toolkit';
import {z} from 'zod';
import {makeOptional, quantityField} from '../../common/fields.js';
import {MAX_BULK_RECORD_COUNT} from '../../common/limits.js';

export const DEFAULT_BATCH_LIMITS = {maxOrderCount: 8};

/** What one cart carries. Each order has one tote. */
export const BATCH_LIMITS_SHAPE = {
  maxOrderCount: makeOptional(z.int().min(1).max(MAX_BULK_RECORD_COUNT)),
  maxQty: makeOptional(quantityField),
  maxWeightKg: makeOptional(quantityField),
};

export function hasBatchLimit(limits) {
  return Object.keys(BATCH_LIMITS_SHAPE).some(name => isNotNil(limits[name]));
}

export const batchLimitsSchema = z
  .object(BATCH_LIMITS_SHAPE)
  .refine(hasBatchLimit, {
    path: ['maxOrderCount'],
    error: 'Enter at least one limit.',
  });
