import {
  codeField,
  createRecordSchema,
  dateField,
  idField,
} from '@aisleworks/domain/common/fields.js';
import {enrolmentBatchSchema} from '@aisleworks/domain/features/rentals/enrolment.js';
import {
  expectedUnitSchema,
  RENTAL_TYPES,
  rentalUnitInputSchema,
  UNIT_ACTIONS,
  UNIT_STATES,
} from '@aisleworks/domain/features/rentals/units.js';
import {kebabCase} from 'es-toolkit';
import {z} from 'zod';
import {runInTransaction} from '../../database/transactions.js';
import {defineWarehouseListRoute} from '../../records/listRoute.js';
import {createPageSchema, pageQuerySchema} from '../../records/paging.js';
import {listLotHistory, lotHistoryEntrySchema} from '../lots/history.js';
import {loadWarehouseScope} from '../warehouses/scope.js';
import {
  applyUnitAction,
  enrolUnits,
  getUnitBySerial,
  lockUnit,
  removeUnit,
} from './service.js';
import {presentUnit, UNIT_LIST} from './unitList.js';

const config = {permission: 'rent'};
const serialParamsSchema = z.object({serial: codeField});

const unitQuerySchema = z.object({
  itemId: idField
    .optional()
    .describe('Needed when several items have a unit with this serial.'),
});

const getUnitKey = ({params, query}) => ({
  serial: params.serial,
  itemId: query.itemId,
});

const unitSchema = createRecordSchema(rentalUnitInputSchema, {
  sku: z.string(),
  state: z.enum(UNIT_STATES),
  checkoutId: idField.nullable(),
  customerId: idField.nullable(),
  customerName: z.string().nullable(),
  rentalType: z.enum(RENTAL_TYPES).nullable(),
  dueDate: dateField.nullable(),
  conditionNote: z.string().nullable(),
  overdue: z.boolean(),
});

const ACTION_SUMMARIES = {
  extend: 'Change the due date of a unit that is out',
  renew: 'Set the warranty and subscription end dates of a unit',
  startRepair: 'Send an available unit to repair',
  finishRepair: 'Make a repaired unit available',
};

export default function registerRentalRoutes(app) {
  const {db} = app;

  async function readUnit(user, unitKey) {
    const unit = await getUnitBySerial(db, user, unitKey);
    const {today} = await loadWarehouseScope(db, user, unit.warehouseId);
    return presentUnit(unit, today);
  }

  function addUnitRoute(method, suffix, schema, handler) {
    app.route({
      method,
      url: `/rental-units/:serial${suffix}`,
      config,
      schema: {
        params: serialParamsSchema,
        querystring: unitQuerySchema,
        response: {200: unitSchema},
        ...schema,
      },
      handler,
    });
  }

  app.get(
    '/rental-units',
    defineWarehouseListRoute(db, {
      ...config,
      ...UNIT_LIST,
      recordSchema: unitSchema,
    }),
  );

  app.post('/rental-units', {
    config,
    schema: {
      summary: 'Enrol a stocked serial in the fleet',
      body: rentalUnitInputSchema,
      response: {201: unitSchema},
    },
    async handler({user, body}, reply) {
      await runInTransaction(db, trx => enrolUnits(trx, user, [body]));
      reply.code(201);
      return readUnit(user, body);
    },
  });

  app.post('/rental-units/batch', {
    config,
    schema: {
      summary: 'Enrol several stocked serials, all or none',
      body: enrolmentBatchSchema,
      response: {201: z.object({createdCount: z.int()})},
    },
    async handler({user, body}, reply) {
      await runInTransaction(db, trx => enrolUnits(trx, user, body.units));
      reply.code(201);
      return {createdCount: body.units.length};
    },
  });

  addUnitRoute(
    'GET',
    '',
    {summary: 'Read one rental unit'},
    ({user, params, query}) => readUnit(user, getUnitKey({params, query})),
  );

  addUnitRoute(
    'DELETE',
    '',
    {summary: 'Remove a unit from the fleet', response: {204: z.null()}},
    async ({user, params, query}, reply) => {
      await runInTransaction(db, async trx =>
        removeUnit(
          trx,
          user,
          await lockUnit(trx, user, getUnitKey({params, query})),
        ),
      );
      return reply.code(204).send();
    },
  );

  addUnitRoute(
    'GET',
    '/history',
    {
      summary: 'List the movements, rentals, repairs and renewals of a unit',
      querystring: pageQuerySchema.extend(unitQuerySchema.shape),
      response: {200: createPageSchema(lotHistoryEntrySchema)},
    },
    async ({user, params, query}) => {
      const {itemId, serial} = await getUnitBySerial(
        db,
        user,
        getUnitKey({params, query}),
      );
      return listLotHistory(db, {itemId, lotOrSerial: serial}, query);
    },
  );

  for (const [name, {schema}] of Object.entries(UNIT_ACTIONS)) {
    addUnitRoute(
      'POST',
      `/${kebabCase(name)}`,
      {
        summary: ACTION_SUMMARIES[name],
        body: schema.extend({expected: expectedUnitSchema.optional()}),
      },
      async ({user, params, query, body: {expected, ...values}}) => {
        await runInTransaction(db, async trx => {
          const unit = await lockUnit(trx, user, getUnitKey({params, query}));
          await applyUnitAction(trx, user, name, [{unit, values, expected}]);
        });
        return readUnit(user, getUnitKey({params, query}));
      },
    );
  }
}
