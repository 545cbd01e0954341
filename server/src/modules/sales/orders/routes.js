import {containsValues} from '@aisleworks/domain/common/containsValues.js';
import {idField} from '@aisleworks/domain/common/fields.js';
import {addPackCount} from '@aisleworks/domain/common/packs.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {
  buildLinePrices,
  ORDER_LINE_NAMES,
} from '@aisleworks/domain/features/pricing/linePrices.js';
import {
  SALES_ORDER_ACTIONS,
  SALES_ORDER_STATUSES,
  salesOrderInputSchema,
} from '@aisleworks/domain/features/sales/salesOrders.js';
import {isNil} from 'es-toolkit';
import {z} from 'zod';
import {
  BOOLEAN_FILTER,
  CODE_FILTER,
  createDateFilters,
  createEnumFilter,
  createLineItemFilter,
  createTimestampFilters,
  defineFilters,
  DUE_BEFORE_FILTER,
  ID_FILTER,
} from '../../../records/filters.js';
import {registerRecordRoutes} from '../../../records/recordRoutes.js';
import {
  presentNewSalesOrders,
  presentSalesOrders,
  salesOrderSchema,
} from './presentation.js';
import {QUEUE_ACTIONS, registerPriorityImpactRoute} from './queueActions.js';
import {salesOrderRepository} from './repository.js';
import {
  cancelSalesOrder,
  completeServiceOrder,
  createSalesOrder,
  createSalesOrders,
  getUnpickedQtyByItemId,
  updateSalesOrder,
} from './service.js';

/** A line can also be stated by its pack count, and by its price before its discount. */
function containsOrderInput(order, input) {
  const lines = order.lines.map((line, index) => {
    const {lineDiscountPct, grossPrice} = input.lines[index] ?? {};
    const statesGrossPrice =
      line.lineDiscountPct && lineDiscountPct && isNil(grossPrice);
    return {
      ...addPackCount(line),
      ...(statesGrossPrice &&
        buildLinePrices(
          line.grossPrice,
          {packQty: line.packQty},
          ORDER_LINE_NAMES,
        )),
    };
  });
  return containsValues({...order, lines}, input);
}

export default function registerSalesOrderRoutes(app) {
  registerRecordRoutes(app, {
    path: '/sales-orders',
    repository: salesOrderRepository,
    readPermission: 'viewSalesOrders',
    writePermission: 'sell',
    inputSchema: salesOrderInputSchema,
    recordSchema: salesOrderSchema,
    ...defineFilters({
      status: createEnumFilter(SALES_ORDER_STATUSES),
      number: CODE_FILTER,
      customerId: ID_FILTER,
      itemId: createLineItemFilter(salesOrderRepository),
      isHeld: BOOLEAN_FILTER,
      isPrioritized: BOOLEAN_FILTER,
      isShort: {
        schema: z.stringbool(),
        applyFilter: (query, isShort) =>
          query.where('id', isShort ? 'in' : 'not in', rows =>
            rows
              .select('refId')
              .from('reservations')
              .whereRaw('qty < qtyNeeded'),
          ),
      },
      dueBefore: DUE_BEFORE_FILTER,
      ...createDateFilters('due', 'dueDate'),
      ...createTimestampFilters('created', 'createdAt'),
      ...createTimestampFilters('shipped', 'shippedAt'),
    }),
    presentRecords: (db, user, orders) => presentSalesOrders(db, orders),
    createRecord: createSalesOrder,
    createRecords: createSalesOrders,
    presentNewRecords: presentNewSalesOrders,
    listLockedIds: ({lines}) => lines.map(line => line.itemId),
    updateRecord: updateSalesOrder,
    replaceableStatuses: SALES_ORDER_ACTIONS.replace,
    containsInput: containsOrderInput,
    actions: {
      cancel: {run: cancelSalesOrder},
      complete: {run: completeServiceOrder},
      ...QUEUE_ACTIONS,
    },
  });
  registerPriorityImpactRoute(app);

  app.get('/sales-demand', {
    config: {permission: 'sell'},
    schema: {
      summary:
        'Read the quantity still to pick for unshipped sales orders, by item id',
      querystring: z.object({
        warehouseId: idField.optional(),
        excludedOrderId: idField.optional(),
        itemsOfOrderId: idField.optional(),
        itemId: idField.optional(),
      }),
      response: {200: z.record(z.string(), z.number())},
    },
    handler: ({user, query}) =>
      getUnpickedQtyByItemId(
        app.db,
        resolveWarehouseId(user, query.warehouseId),
        query,
      ),
  });
}
