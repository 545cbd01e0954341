import {addDays} from '@aisleworks/domain/common/dates.js';
import {idField, timestampField} from '@aisleworks/domain/common/fields.js';
import {canSpanWarehouses} from '@aisleworks/domain/common/roles.js';
import {z} from 'zod';
import {
  balanceSchema,
  findItemBalances,
} from '../../ledger/queries/balances.js';
import {
  listLastCounts,
  sumSoldQty,
} from '../../ledger/queries/recordFigures.js';
import {warehouseRepository} from '../../warehouses/repository.js';
import {defineScopedRoute} from '../../warehouses/scopedRoute.js';
import {itemRepository} from '../repository.js';

const SALES_DAY_COUNT = 90;

async function readStockSummary(trx, {user, scope, record: {id}}) {
  const otherWarehouses = canSpanWarehouses(user)
    ? await warehouseRepository.findWhere(trx, query =>
        query.whereNot({id: scope.warehouseId}).orderBy('name'),
      )
    : [];
  const otherIds = otherWarehouses.map(warehouse => warehouse.id);
  const balances =
    otherIds.length > 0 ? await findItemBalances(trx, otherIds, [id]) : [];
  return {
    soldQty: await sumSoldQty(
      trx,
      scope,
      id,
      addDays(scope.today, 1 - SALES_DAY_COUNT),
    ),
    lastCounts: await listLastCounts(trx, id, [scope.warehouseId, ...otherIds]),
    otherBalances: otherWarehouses.flatMap(warehouse =>
      balances
        .filter(balance => balance.warehouseId === warehouse.id)
        .map(({sortKey, ...balance}) => ({
          ...balance,
          warehouseName: warehouse.name,
        })),
    ),
  };
}

export default function registerStockSummaryRoutes(app) {
  app.get(
    '/items/:id/stock-summary',
    defineScopedRoute({
      summary: `Read an item's sales of ${SALES_DAY_COUNT} days, its last counts and, for a manager, its stock in other warehouses`,
      permission: 'lookup',
      repository: itemRepository,
      responseSchema: z.object({
        soldQty: z.number(),
        lastCounts: z.array(
          z.object({binId: idField, countedAt: timestampField}),
        ),
        otherBalances: z.array(
          balanceSchema.extend({
            warehouseId: idField,
            warehouseName: z.string(),
          }),
        ),
      }),
      readReport: readStockSummary,
    }),
  );
}
