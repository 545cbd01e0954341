import {addDays} from '@aisleworks/domain/common/dates.js';
import {
  codeField,
  idField,
  timestampField,
} from '@aisleworks/domain/common/fields.js';
import {canSpanWarehouses} from '@aisleworks/domain/common/roles.js';
import {z} from 'zod';
import {balanceSchema} from '../../ledger/queries/balances.js';
import {listItemBalances} from '../../ledger/queries/itemBalances.js';
import {
  listLastCounts,
  sumSoldQty,
} from '../../ledger/queries/recordFigures.js';
import {warehouseRepository} from '../../warehouses/repository.js';
import {defineScopedRoute} from '../../warehouses/scopedRoute.js';
import {itemRepository} from '../repository.js';

const SALES_DAY_COUNT = 90;

async function readStockSummary(trx, {user, scope, record: item, query}) {
  const {lotOrSerial} = query;
  const stock = {itemId: item.id, ...(lotOrSerial && {lotOrSerial})};
  const otherWarehouses = canSpanWarehouses(user)
    ? await warehouseRepository.findWhere(trx, warehouses =>
        warehouses.whereNot({id: scope.warehouseId}).orderBy('name'),
      )
    : [];
  const otherIds = otherWarehouses.map(warehouse => warehouse.id);
  const otherStocks = await listItemBalances(
    trx,
    otherIds.map(warehouseId => ({item, warehouseId, lotOrSerial})),
  );
  return {
    soldQty: await sumSoldQty(
      trx,
      scope,
      stock,
      addDays(scope.today, 1 - SALES_DAY_COUNT),
    ),
    lastCounts: await listLastCounts(trx, stock, [
      scope.warehouseId,
      ...otherIds,
    ]),
    otherBalances: otherWarehouses.flatMap((warehouse, index) =>
      otherStocks[index].balances
        .filter(balance => !lotOrSerial || balance.lotOrSerial === lotOrSerial)
        .map(balance => ({
          ...balance,
          warehouseId: warehouse.id,
          warehouseName: warehouse.name,
        })),
    ),
    hasMoreBalances: otherStocks.some(other => other.hasMoreBalances),
  };
}

export default function registerStockSummaryRoutes(app) {
  app.get(
    '/items/:id/stock-summary',
    defineScopedRoute({
      summary: `Read an item's sales of ${SALES_DAY_COUNT} days, its last counts and, for a manager, its stock in other warehouses`,
      permission: 'lookup',
      repository: itemRepository,
      queryShape: {lotOrSerial: codeField.optional()},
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
        hasMoreBalances: z.boolean(),
      }),
      readReport: readStockSummary,
    }),
  );
}
