import {idField, timestampField} from '@aisleworks/domain/common/fields.js';
import {ORDER_STAGES} from '@aisleworks/domain/features/overview/figures.js';
import {OPEN_QUOTE_STATUSES} from '@aisleworks/domain/features/sales/quotes.js';
import {mapValues} from 'es-toolkit';
import {z} from 'zod';

export const orderStagesSchema = z.object(
  mapValues(ORDER_STAGES, stages => z.object(mapValues(stages, () => z.int()))),
);

export const lateCountsSchema = z.object({
  ...mapValues(ORDER_STAGES, () => z.int()),
  rentalUnits: z.int(),
});

export const shortagesSchema = z.object({itemCount: z.int()});

export const stockValueSchema = z.object({
  stockValue: z.number(),
  itemCount: z.int(),
});

export const quotePipelineSchema = z.object({
  stages: z.array(
    z.object({
      status: z.enum(OPEN_QUOTE_STATUSES),
      quoteCount: z.int(),
      total: z.number(),
    }),
  ),
});

export const dailyActivitySchema = z.object({
  days: z.array(
    z.object({
      date: z.iso.date(),
      receiptCount: z.int(),
      shipmentCount: z.int(),
    }),
  ),
});

export const activityRowSchema = z.object({
  id: idField,
  refId: idField,
  orderNumber: z.string(),
  partnerName: z.string(),
  userName: z.string(),
  itemCount: z.int(),
  occurredAt: timestampField,
  postedAt: timestampField,
});
