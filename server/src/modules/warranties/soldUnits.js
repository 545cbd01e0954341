import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {getOrderSourceKey} from '@aisleworks/domain/features/invoices/invoices.js';
import {getClaimSourceKey} from '@aisleworks/domain/features/warranties/claims.js';
import {pick} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {insertRows} from '../../database/bulk.js';
import {publishChanges} from '../../records/changeFeed.js';
import {buildRow} from '../../records/rows.js';
import {endOwnerships, soldUnitRepository} from './repository.js';

const INHERITED_FIELDS = [
  'salesOrderId',
  'orderLineId',
  'invoiceKey',
  'warrantyStart',
  'warrantyMonths',
];

/** Sets the flag by which devices show warranties. The company's version stays, so an open form can still be saved. */
async function enableWarranties(trx) {
  const company = await trx('companies')
    .where({hasSoldSerials: false})
    .first('id');
  if (company) {
    await trx('companies')
      .where({id: company.id})
      .update({hasSoldSerials: true});
    await publishChanges(trx, [
      {warehouseId: null, collection: 'companies', id: company.id},
    ]);
  }
}

/** Stores a unit with `fields` for each of the `entries` of `transaction`. */
async function insertUnits(trx, state, transaction, entries, fields) {
  const {id: txnId, warehouseId, occurredAt} = transaction;
  const {timeZone} = state.get('warehouses', warehouseId);
  // A serial that came back other than by a return still has its previous owner.
  await endOwnerships(trx, entries, 'resold');
  await insertRows(
    trx,
    soldUnitRepository.table,
    entries.map(({itemId, lotOrSerial, refLineId}) =>
      buildRow(
        {
          id: createUuid(),
          txnId,
          warehouseId,
          itemId,
          serial: lotOrSerial,
          status: 'withCustomer',
          orderLineId: refLineId,
          shippedAt: occurredAt,
          warrantyStart: getDateInZone(occurredAt, timeZone),
          warrantyMonths: state.get('items', itemId).warrantyMonths,
          ...fields,
        },
        soldUnitRepository,
      ),
    ),
  );
  await enableWarranties(trx);
}

/** Records the owners of the serials that a posted `transaction` ships or takes back. */
export async function recordSales(trx, state, transaction) {
  const listSerialEntries = category =>
    transaction.entries.filter(
      entry =>
        entry.category === category &&
        state.get('items', entry.itemId).tracking === 'serial',
    );
  await endOwnerships(trx, listSerialEntries('customerReturn'), 'returned');
  const entries = listSerialEntries('sale');
  if (entries.length > 0) {
    const order = state.get('salesOrders', transaction.refId);
    await insertUnits(trx, state, transaction, entries, {
      customerId: order.customerId,
      salesOrderId: order.id,
      invoiceKey: getOrderSourceKey(order.id),
    });
  }
}

/** Gives the customer of `claim` the serial of `transaction`. A paid one starts a warranty of its own. */
export async function recordReplacement(trx, state, transaction, claim) {
  const unit = await soldUnitRepository.getById(trx, claim.soldUnitId);
  await endOwnerships(
    trx,
    [{itemId: unit.itemId, lotOrSerial: unit.serial}],
    'replaced',
  );
  await insertUnits(trx, state, transaction, transaction.entries, {
    customerId: claim.customerId,
    replacedSerial: claim.serial,
    ...(claim.isCovered
      ? pick(unit, INHERITED_FIELDS)
      : {invoiceKey: getClaimSourceKey(claim.id)}),
  });
}
