import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {chunk, groupBy} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {insertRows} from '../src/database/bulk.js';

export {refuseRollback as down} from '../src/database/ddl.js';

const ITEMS_PER_QUERY = 200;

function findSalesEntries(db, itemIds) {
  return db({entry: 'ledger_entries'})
    .join('sales_orders', 'sales_orders.id', 'entry.refId')
    .join('warehouses', 'warehouses.id', 'entry.warehouseId')
    .select(
      'type',
      'txnId',
      'entry.warehouseId',
      'itemId',
      'lotOrSerial',
      'refId',
      'refLineId',
      'customerId',
      'shippedAt',
      'timeZone',
    )
    .whereIn('itemId', itemIds)
    .whereIn('type', ['shipment', 'return'])
    .whereNot({lotOrSerial: ''})
    .orderBy('entry.id');
}

/** Returns a row for each shipment in the `entries` of one serial, which are in posting order. */
function buildUnitRows(entries) {
  const shipments = entries.filter(({type}) => type === 'shipment');
  function getStatus(shipment) {
    if (
      entries.some(
        ({type, refId}) => type === 'return' && refId === shipment.refId,
      )
    ) {
      return 'returned';
    }
    return shipment === shipments.at(-1) ? 'withCustomer' : 'resold';
  }
  return shipments.map(shipment => ({
    id: createUuid(),
    txnId: shipment.txnId,
    warehouseId: shipment.warehouseId,
    itemId: shipment.itemId,
    serial: shipment.lotOrSerial,
    serialText: shipment.lotOrSerial,
    status: getStatus(shipment),
    customerId: shipment.customerId,
    salesOrderId: shipment.refId,
    orderLineId: shipment.refLineId,
    invoiceKey: `salesOrder:${shipment.refId}`,
    shippedAt: shipment.shippedAt,
    warrantyStart: getDateInZone(shipment.shippedAt, shipment.timeZone),
  }));
}

/** Records the serials that have been shipped. They have no term until their item gets one. */
export async function up(db) {
  const itemIds = await db('items').where({tracking: 'serial'}).pluck('id');
  for (const ids of chunk(itemIds, ITEMS_PER_QUERY)) {
    const entriesBySerial = groupBy(
      await findSalesEntries(db, ids),
      entry => entry.itemId + entry.lotOrSerial,
    );
    await insertRows(
      db,
      'sold_units',
      Object.values(entriesBySerial).flatMap(buildUnitRows),
      ['txnId'],
    );
  }
  if (await db('sold_units').first('id')) {
    await db('companies').update({hasSoldSerials: true});
  }
}
