import {
  createRecordSchema,
  idField,
  timestampField,
} from '@aisleworks/domain/common/fields.js';
import {
  DELIVERY_STATUSES,
  EVENT_TYPES,
  FAILURE_REASONS,
  TEST_EVENT_TYPE,
  webhookInputSchema,
} from '@aisleworks/domain/features/integrations/webhooks.js';
import {z} from 'zod';

export const webhookSchema = createRecordSchema(webhookInputSchema, {
  pendingCount: z.int(),
  failedCount: z.int(),
});

export const secretSchema = z.object({secret: z.string()});

export const deliverySchema = z.object({
  id: idField,
  webhookId: idField,
  eventType: z.enum([...EVENT_TYPES, TEST_EVENT_TYPE]),
  status: z.enum(DELIVERY_STATUSES),
  attemptCount: z.int(),
  createdAt: timestampField,
  nextAttemptAt: timestampField.nullable(),
  lastAttemptAt: timestampField.nullable(),
  responseStatus: z.int().nullable(),
  failureReason: z.enum(FAILURE_REASONS).nullable(),
});

export const deliveryDetailSchema = deliverySchema.extend({body: z.string()});
