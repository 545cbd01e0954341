import {
  createRecordSchema,
  idField,
  timestampField,
} from '@aisleworks/domain/common/fields.js';
import {
  BOM_STATUSES,
  bomInputSchema,
  bomLineSchema,
} from '@aisleworks/domain/features/production/boms.js';
import {z} from 'zod';
import {
  runInSnapshot,
  runInTransaction,
} from '../../../database/transactions.js';
import {
  createEnumFilter,
  createTimestampFilters,
  defineFilters,
  ID_FILTER,
  ITEM_CATEGORY_FILTER,
} from '../../../records/filters.js';
import {createPageSchema, pageQuerySchema} from '../../../records/paging.js';
import {
  idParamsSchema,
  registerRecordRoutes,
} from '../../../records/recordRoutes.js';
import {itemRepository} from '../../items/repository.js';
import {bomRepository} from './repository.js';
import {
  createBomDraft,
  deleteBomDraft,
  releaseBomDraft,
  updateBomDraft,
} from './service.js';
import {listParentItems, listTreeNodes} from './structure.js';

const itemNameShape = {sku: z.string(), itemName: z.string()};

const recordSchema = createRecordSchema(bomInputSchema, {
  ...itemNameShape,
  revision: z.int(),
  status: z.enum(BOM_STATUSES),
  releasedAt: timestampField.nullable(),
  lines: z.array(bomLineSchema.extend({id: idField, ...itemNameShape}).loose()),
});

const treeNodeSchema = z.object({
  itemId: idField,
  ...itemNameShape,
  uom: z.string(),
  unitCost: z.number().optional(),
  lines: z.array(bomLineSchema),
});

const parentItemSchema = bomLineSchema.extend({
  itemId: idField,
  ...itemNameShape,
  bomRevisionId: idField,
  revision: z.int(),
});

export default function registerBomRoutes(app) {
  const {db} = app;

  registerRecordRoutes(app, {
    path: '/bom-revisions',
    repository: bomRepository,
    readPermission: 'produce',
    writePermission: 'manage',
    inputSchema: bomInputSchema,
    recordSchema,
    ...defineFilters({
      status: createEnumFilter(BOM_STATUSES),
      itemId: ID_FILTER,
      category: ITEM_CATEGORY_FILTER,
      ...createTimestampFilters('released', 'releasedAt'),
    }),
    createRecord: createBomDraft,
    updateRecord: updateBomDraft,
    deleteRecord: deleteBomDraft,
    actions: {release: {run: releaseBomDraft}},
  });

  app.post('/items/:id/bom-revisions', {
    config: {permission: 'manage'},
    schema: {
      summary:
        'Draft a BOM revision of one item, by default from its released lines',
      params: idParamsSchema,
      body: bomInputSchema.omit({itemId: true}).partial().nullish(),
      response: {201: recordSchema},
    },
    async handler({user, params, body}, reply) {
      const item = await itemRepository.getById(db, params.id);
      const {id} = await runInTransaction(db, trx =>
        createBomDraft(trx, user, {...body, itemId: item.id}),
      );
      reply.code(201);
      return bomRepository.getById(db, id);
    },
  });

  app.get('/items/:id/bom-revisions', {
    config: {permission: 'produce'},
    schema: {
      summary: 'List the BOM revisions of one item, newest first',
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: {200: createPageSchema(recordSchema)},
    },
    async handler({params, query: pageQuery}) {
      const item = await itemRepository.getById(db, params.id);
      return bomRepository.listPage(db, pageQuery, query =>
        query.where({itemId: item.id}),
      );
    },
  });

  app.get('/items/:id/where-used', {
    config: {permission: 'produce'},
    schema: {
      summary: 'List the items whose released BOM contains one item',
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: {200: createPageSchema(parentItemSchema)},
    },
    async handler({params, query}) {
      const item = await itemRepository.getById(db, params.id);
      return listParentItems(db, item.id, query);
    },
  });

  app.get('/bom-revisions/:id/tree', {
    config: {permission: 'produce'},
    schema: {
      summary: 'Read all levels of one BOM revision, with rolled-up costs',
      params: idParamsSchema,
      response: {
        200: z.object({itemId: idField, nodes: z.array(treeNodeSchema)}),
      },
    },
    handler: ({params}) =>
      runInSnapshot(db, async trx => {
        const bom = await bomRepository.getById(trx, params.id);
        return {itemId: bom.itemId, nodes: await listTreeNodes(trx, bom)};
      }),
  });
}
