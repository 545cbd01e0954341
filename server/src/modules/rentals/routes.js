import {
  codeField,
  createRecordSchema,
  dateField,
  idField,
} from '@aisleworks/domain/fields.js';
import {enrolmentBatchSchema} from '@aisleworks/domain/rentals/enrolment.js';
import {
  isUnitOverdue,
  RENTAL_TYPES,
  rentalUnitInputSchema,
  UNIT_ACTIONS,
  UNIT_STATES,
} from '@aisleworks/domain/rentals/units.js';
import {resolveWarehouseId} from '@aisleworks/domain/roles.js';
import {kebabCase, pickBy} from 'es-toolkit';
import {z} from 'zod';
import {runInTransaction} from '../../database/connection.js';
import {
  createEnumListParameter,
  createPageSchema,
  pageQuerySchema,
} from '../../records/paging.js';
import {idParamsSchema} from '../../records/recordRoutes.js';
import {PDF_RESPONSE, sendPdf} from '../documents/sendPdf.js';
import {listLotHistory, lotHistoryEntrySchema} from '../lots/history.js';
import {getWarehouseToday} from '../warehouses/today.js';
import {buildHandoverNote} from './handoverNote.js';
import {rentalCheckoutRepository, rentalUnitRepository} from './repository.js';
import {
  applyUnitAction,
  enrolUnits,
  getUnitBySerial,
  lockUnit,
  removeUnit,
} from './service.js';

const config = {permission: 'rent'};
const serialParamsSchema = z.object({serial: codeField});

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

const listQuerySchema = pageQuerySchema.extend({
  warehouseId: idField.optional(),
  state: createEnumListParameter(UNIT_STATES),
  itemId: idField.optional(),
  customerId: idField.optional(),
  dueBefore: dateField.optional(),
  overdue: z.stringbool().optional(),
});

const ACTION_SUMMARIES = {
  extend: 'Change the due date of a unit that is out',
  renew: 'Set the warranty and subscription end dates of a unit',
  startRepair: 'Send an available unit to repair',
  finishRepair: 'Make a repaired unit available',
};

function applyFilters(query, filters, today) {
  const {warehouseId, itemId, customerId, state, dueBefore, overdue} = filters;
  query.where(pickBy({warehouseId, itemId, customerId}, Boolean));
  if (state) {
    query.whereIn('state', state);
  }
  if (dueBefore) {
    query.where('dueDate', '<', dueBefore);
  }
  if (overdue !== undefined) {
    query.whereRaw('COALESCE(dueDate < ?, FALSE) = ?', [today, overdue]);
  }
}

function presentUnit(unit, today) {
  return {...unit, overdue: isUnitOverdue(unit, today)};
}

export default function registerRentalRoutes(app) {
  const {db} = app;

  async function readUnit(user, serial) {
    const unit = await getUnitBySerial(db, user, serial);
    return presentUnit(unit, await getWarehouseToday(db, unit.warehouseId));
  }

  function addUnitRoute(method, suffix, schema, handler) {
    app.route({
      method,
      url: `/rental-units/:serial${suffix}`,
      config,
      schema: {
        params: serialParamsSchema,
        response: {200: unitSchema},
        ...schema,
      },
      handler,
    });
  }

  app.get('/rental-units', {
    config,
    schema: {
      summary: 'List rental units',
      querystring: listQuerySchema,
      response: {200: createPageSchema(unitSchema)},
    },
    async handler({user, query: filters}) {
      const warehouseId = resolveWarehouseId(user, filters.warehouseId);
      const today = await getWarehouseToday(db, warehouseId);
      const page = await rentalUnitRepository.listPage(db, filters, query =>
        applyFilters(query, {...filters, warehouseId}, today),
      );
      return {...page, data: page.data.map(unit => presentUnit(unit, today))};
    },
  });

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
      return readUnit(user, body.serial);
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

  addUnitRoute('GET', '', {summary: 'Read one rental unit'}, ({user, params}) =>
    readUnit(user, params.serial),
  );

  addUnitRoute(
    'DELETE',
    '',
    {summary: 'Remove a unit from the fleet', response: {204: z.null()}},
    async ({user, params}, reply) => {
      await runInTransaction(db, async trx =>
        removeUnit(trx, user, await lockUnit(trx, user, params.serial)),
      );
      return reply.code(204).send();
    },
  );

  addUnitRoute(
    'GET',
    '/history',
    {
      summary: 'List the movements, rentals, repairs and renewals of a unit',
      querystring: pageQuerySchema,
      response: {200: createPageSchema(lotHistoryEntrySchema)},
    },
    async ({user, params, query}) => {
      const {itemId, serial} = await getUnitBySerial(db, user, params.serial);
      return listLotHistory(db, {itemId, lotOrSerial: serial}, query);
    },
  );

  for (const [name, {schema}] of Object.entries(UNIT_ACTIONS)) {
    addUnitRoute(
      'POST',
      `/${kebabCase(name)}`,
      {summary: ACTION_SUMMARIES[name], body: schema},
      async ({user, params, body}) => {
        await runInTransaction(db, async trx => {
          const unit = await lockUnit(trx, user, params.serial);
          await applyUnitAction(trx, user, name, [{unit, values: body}]);
        });
        return readUnit(user, params.serial);
      },
    );
  }

  app.get('/rental-checkouts/:id/pdf', {
    config,
    schema: {
      summary:
        'Get the hand-over note of the rentalOut transaction with this id',
      params: idParamsSchema,
      response: PDF_RESPONSE,
    },
    async handler({user, params}, reply) {
      const checkout = await rentalCheckoutRepository.getById(db, params.id);
      resolveWarehouseId(user, checkout.warehouseId);
      return sendPdf(reply, await buildHandoverNote(db, checkout));
    },
  });
}
