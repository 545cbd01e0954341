import {
  assertNotDeleted,
  assertStatus,
} from '@aisleworks/domain/common/errors.js';
import {assertOrderQuantity} from '@aisleworks/domain/features/items/orderQuantity.js';
import {createProductionError} from '@aisleworks/domain/features/production/errors.js';
import {
  assertPlanCoversOutput,
  assertRequirementLimit,
  buildComponents,
  getQtyToIssue,
  scaleComponents,
  WORK_ORDER_ACTIONS,
  workOrderRecord,
} from '@aisleworks/domain/features/production/workOrders.js';
import {getQueueKey} from '@aisleworks/domain/ledger/reservations.js';
import {assertStockItem} from '@aisleworks/domain/ledger/tracking.js';
import {
  loadReference,
  resolveOrderNumber,
} from '../../../records/references.js';
import {
  createRecord,
  deleteRecord,
  updateRecord,
} from '../../../records/saveRecords.js';
import {itemRepository} from '../../items/repository.js';
import {ensureItemsLocked} from '../../ledger/queries/lockItems.js';
import {findOrderTransactions} from '../../ledger/queries/transactions.js';
import {findReleasedBoms} from '../boms/repository.js';
import {workOrderRepository} from './repository.js';

async function buildOrder(trx, before, changes) {
  const order = {...workOrderRecord.defaults, ...before, ...changes};
  const {sku, name, uom, tracking, kind} = await loadReference(
    trx,
    itemRepository,
    order.itemId,
    'itemId',
    {
      allowDeleted: order.itemId === before?.itemId,
    },
  );
  assertStockItem({sku, kind}, 'itemId');
  assertOrderQuantity({sku, tracking}, order.qtyPlanned, 'qtyPlanned');
  Object.assign(order, {
    sku,
    itemName: name,
    uom,
    components: scaleComponents(order, order.qtyPlanned),
  });
  assertRequirementLimit(order);
  order.number = await resolveOrderNumber(trx, workOrderRepository, {
    before,
    order,
  });
  return order;
}

export async function createWorkOrder(trx, user, input) {
  await ensureItemsLocked(trx, [input.itemId]);
  return createRecord(
    trx,
    user,
    workOrderRepository,
    await buildOrder(trx, null, input),
  );
}

export async function updateWorkOrder(trx, user, order, changes) {
  const changesItem = changes.itemId && changes.itemId !== order.itemId;
  assertStatus(order, WORK_ORDER_ACTIONS[changesItem ? 'changeItem' : 'edit']);
  assertPlanCoversOutput(order, changes.qtyPlanned);
  return updateRecord(
    trx,
    user,
    workOrderRepository,
    order,
    await buildOrder(trx, order, changes),
  );
}

/** Fixes the BOM revision and the required quantities. */
export async function releaseWorkOrder(trx, user, order) {
  assertStatus(order, WORK_ORDER_ACTIONS.release);
  const {id, sku} = await loadReference(
    trx,
    itemRepository,
    order.itemId,
    'itemId',
  );
  const bom = (await findReleasedBoms(trx, [id])).get(id);
  if (!bom) {
    throw createProductionError('NO_RELEASED_BOM', {sku});
  }
  const componentItems = await itemRepository.findByIds(
    trx,
    bom.lines.map(line => line.componentItemId),
  );
  componentItems.forEach(item => assertNotDeleted(item));
  const components = buildComponents(bom.lines, order.qtyPlanned);
  assertRequirementLimit({sku, components});
  return updateRecord(trx, user, workOrderRepository, order, {
    status: 'released',
    // A draft's age gives it no claim on stock.
    queueKey: getQueueKey({id: order.id, createdAt: new Date().toISOString()}),
    bomRevisionId: bom.id,
    revision: bom.revision,
    components,
  });
}

/** Returns an order without issued stock or output to draft. */
export function unreleaseWorkOrder(trx, user, order) {
  assertStatus(order, WORK_ORDER_ACTIONS.unrelease);
  return updateRecord(
    trx,
    user,
    workOrderRepository,
    order,
    workOrderRecord.defaults,
  );
}

export async function deleteWorkOrder(trx, user, order) {
  assertStatus(order, WORK_ORDER_ACTIONS.delete);
  if ((await findOrderTransactions(trx, [order.id])).length > 0) {
    throw createProductionError('WORK_ORDER_HAS_HISTORY', {
      number: order.number,
    });
  }
  return deleteRecord(trx, user, workOrderRepository, order);
}

/** Adds `qtyRemaining`, and gives each draft the components that a release would fix now. */
export async function presentWorkOrders(db, user, orders) {
  const isDraft = order => order.status === 'draft';
  const boms = await findReleasedBoms(
    db,
    orders.filter(isDraft).map(order => order.itemId),
  );
  return orders.map(order => {
    const components = isDraft(order)
      ? buildComponents(boms.get(order.itemId)?.lines ?? [], order.qtyPlanned)
      : order.components;
    return {
      ...order,
      components: components.map(component => ({
        ...component,
        qtyRemaining: getQtyToIssue(component),
      })),
    };
  });
}
