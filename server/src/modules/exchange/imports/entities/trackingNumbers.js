import {foldCase} from '@aisleworks/domain/common/codes.js';
import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {shipmentDetailsSchema} from '@aisleworks/domain/features/fulfilment/shipment.js';
import {assignTrackingNumbers} from '@aisleworks/domain/features/fulfilment/trackingNumber.js';
import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import {partition, pick} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {postAllOrThrow} from '../../../ledger/posting/postStockTransactions.js';
import {findLotsInAnyCase} from '../../../ledger/queries/balances.js';
import {salesOrderRepository} from '../../../sales/orders/repository.js';
import {groupRows, listValues} from '../batches.js';
import {planRecords} from '../planRecords.js';

const trackingSchema = shipmentDetailsSchema.pick({
  carrier: true,
  trackingNo: true,
});

const getOrderKey = row => foldCase(row.number ?? '');

async function loadOrders(db, rows) {
  const salesOrders = await salesOrderRepository.findByColumn(
    db,
    'number',
    listValues(rows, 'number'),
  );
  return RecordStore.from({
    salesOrders,
    warehouses: await db('warehouses').select('id', 'timeZone'),
    lots: await findLotsInAnyCase(
      db,
      salesOrders.flatMap(order =>
        order.status === 'packed' ? order.pickedStock : [],
      ),
    ),
  });
}

function findOrderConflict(state, order) {
  const {number, status, isHeld, pickedStock, warehouseId} = order;
  if (status !== 'packed') {
    return status !== 'shipped' && MESSAGES.notPacked(number);
  }
  const today = getDateInZone(
    Date.now(),
    state.get('warehouses', warehouseId).timeZone,
  );
  return (
    (isHeld ||
      pickedStock.some(stock => getStockRestriction(state, stock, today))) &&
    MESSAGES.cannotShip(number)
  );
}

/** Takes one row per carton. It ships packed orders, and corrects the carrier and numbers of shipped ones. */
export async function planTrackingNumbers(rows, context) {
  const {db, user, report} = context;
  const claimParcel = report.createDuplicateCheck('tracking number');
  const shipmentsByOrderId = new Map();

  function readParcels(orderRows, order) {
    const parcels = [];
    for (const row of orderRows) {
      const carrier = row.carrier ?? parcels[0]?.carrier ?? order.carrier;
      const parcel = report.parseInput(row, trackingSchema, {...row, carrier});
      if (
        !parcel ||
        !claimParcel(
          row,
          'trackingNo',
          row.trackingNo,
          order.id + row.trackingNo,
        )
      ) {
        continue;
      }
      if (parcels.length < order.cartons.length) {
        parcels.push(parcel);
      } else {
        report.addConflict(
          row,
          'trackingNo',
          MESSAGES.noCartonLeft(order.number),
        );
      }
    }
    return parcels;
  }

  function planOrder(state, orderRows) {
    const [row] = orderRows;
    const [order] = state.find('salesOrders', 'number', getOrderKey(row));
    const conflict = order
      ? findOrderConflict(state, order)
      : MESSAGES.unknown('sales order', row.number);
    if (conflict) {
      orderRows.forEach(other => report.addConflict(other, 'number', conflict));
      return null;
    }
    const parcels = readParcels(orderRows, order);
    if (parcels.length === 0) {
      return null;
    }
    const values = {
      status: 'shipped',
      carrier: parcels[0].carrier,
      ...assignTrackingNumbers(
        order,
        parcels.map(parcel => parcel.trackingNo),
      ),
    };
    if (order.status === 'packed') {
      report.addWarning(row, MESSAGES.shipsOrder);
      shipmentsByOrderId.set(order.id, {
        id: createUuid(),
        type: 'shipment',
        warehouseId: order.warehouseId,
        refId: order.id,
        ...pick(values, ['carrier', 'trackingNo', 'cartons']),
      });
    }
    return {row, before: order, values};
  }

  const groups = await groupRows(
    rows.filter(row => row.number && row.trackingNo),
    getOrderKey,
  );
  return planRecords(groups, context, {
    repository: salesOrderRepository,
    async prepareBatch(batch) {
      const state = await loadOrders(db, batch.flat());
      return orderRows => planOrder(state, orderRows);
    },
    async postWrites(trx, writes) {
      const [shipments, corrections] = partition(writes, ({id}) =>
        shipmentsByOrderId.has(id),
      );
      await postAllOrThrow(
        trx,
        user,
        shipments.map(({id}) => shipmentsByOrderId.get(id)),
      );
      return corrections;
    },
  });
}
