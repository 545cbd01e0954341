import {
  createRecordSchema,
  dateField,
  idField,
  idListField,
} from '@aisleworks/domain/common/fields.js';
import {
  bookedQtyField,
  BOOKING_STATUSES,
  bookingInputSchema,
  OPEN_BOOKING_STATUSES,
} from '@aisleworks/domain/features/rentals/bookings.js';
import {TIMELINE_DAY_COUNT} from '@aisleworks/domain/features/rentals/timeline.js';
import {z} from 'zod';
import {
  createDateFilters,
  createEnumFilter,
  createLineItemFilter,
  defineFilters,
  ID_FILTER,
} from '../../records/filters.js';
import {createPageSchema, pageQuerySchema} from '../../records/paging.js';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {rentalBookingRepository} from '../rentals/repository.js';
import {loadWarehouseScope} from '../warehouses/scope.js';
import {quoteBooking} from './availability.js';
import {
  cancelBooking,
  createBooking,
  presentBookings,
  updateBooking,
} from './service.js';
import {itemTimelineSchema, listItemTimelines} from './timeline.js';

const permission = 'rent';
const MAX_TIMELINE_ITEM_COUNT = 100;

const pricedLineSchema = z.looseObject({
  itemId: idField,
  sku: z.string(),
  qty: z.int(),
  amount: z.number(),
});
const PRICE_SHAPE = {dayCount: z.int(), total: z.number()};

const bookingSchema = createRecordSchema(bookingInputSchema, {
  ...PRICE_SHAPE,
  number: z.string(),
  status: z.enum(BOOKING_STATUSES),
  customerName: z.string(),
  shortQty: z
    .int()
    .describe(
      'The units that it lacks, because others are overdue, in repair or on hold.',
    ),
  lines: z.array(
    pricedLineSchema.extend({qtyPickedUp: z.int(), qtyReturned: z.int()}),
  ),
  invoices: z.array(
    z.looseObject({id: idField, number: z.string(), grandTotal: z.number()}),
  ),
});

const availabilityQuerySchema = z.object({
  startDate: dateField,
  endDate: dateField,
  itemIds: idListField,
  quantities: z
    .string()
    .transform(list => list.split(',').map(Number))
    .pipe(z.array(bookedQtyField))
    .optional()
    .describe('One per item, separated by commas. The default is 1.'),
  bookingId: idField
    .optional()
    .describe('A booking that is being edited, whose own units count as free.'),
  warehouseId: idField.optional(),
});

export default function registerBookingRoutes(app) {
  const {db} = app;

  // Rental clerks quote and settle rentals. No route here has a sales price or a cost.
  app.addHook('onRequest', async request => {
    request.user = {...request.user, seesAllFields: true};
  });

  registerRecordRoutes(app, {
    path: '/rental-bookings',
    repository: rentalBookingRepository,
    readPermission: permission,
    writePermission: permission,
    inputSchema: bookingInputSchema,
    recordSchema: bookingSchema,
    ...defineFilters({
      status: createEnumFilter(BOOKING_STATUSES, {open: OPEN_BOOKING_STATUSES}),
      customerId: ID_FILTER,
      itemId: createLineItemFilter(rentalBookingRepository),
      ...createDateFilters('start', 'startDate'),
      ...createDateFilters('end', 'endDate'),
    }),
    presentRecords: presentBookings,
    createRecord: createBooking,
    updateRecord: updateBooking,
    actions: {cancel: {run: cancelBooking}},
  });

  const createHandler =
    loadResponse =>
    async ({user, query}) =>
      loadResponse(
        db,
        await loadWarehouseScope(db, user, query.warehouseId),
        query,
      );

  app.get('/rental-availability', {
    config: {permission},
    schema: {
      summary:
        'Read the free units, the price and the first free dates for a booking',
      querystring: availabilityQuerySchema,
      response: {
        200: z.object({
          ...PRICE_SHAPE,
          lines: z.array(pricedLineSchema.extend({freeQty: z.int()})),
          isAvailable: z.boolean(),
          freeDates: z
            .object({startDate: z.string(), endDate: z.string()})
            .nullable(),
        }),
      },
    },
    handler: createHandler(quoteBooking),
  });

  app.get('/rental-timeline', {
    config: {permission},
    schema: {
      summary: `List ${TIMELINE_DAY_COUNT} days of each fleet item's units and bookings`,
      querystring: pageQuerySchema.extend({
        limit: z.coerce
          .number()
          .int()
          .min(1)
          .max(MAX_TIMELINE_ITEM_COUNT)
          .default(10),
        from: dateField.optional().describe('Today, unless it is later.'),
        warehouseId: idField.optional(),
      }),
      response: {200: createPageSchema(itemTimelineSchema)},
    },
    handler: createHandler(listItemTimelines),
  });
}
