import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {assertTotalInRange} from '@aisleworks/domain/features/sales/totals.js';
import {buildItemLines} from '../items/lines.js';
import {loadSalesReferences} from './loadSalesReferences.js';

/**
 * Applies `changes` to an opportunity, quote or sales order (`before`, null for a new one) and
 * validates its customer, items and total. A blank `shipTo` becomes the customer's address.
 */
export async function mergeSalesChanges(
  trx,
  repository,
  before,
  changes,
  {getLineDefaults, references} = {},
) {
  const {getCustomer, getItem} =
    references ?? (await loadSalesReferences(trx, [{before, changes}]));
  const record = {...before, ...changes};
  const isSameCustomer = record.customerId === before?.customerId;
  const customer = getCustomer(record.customerId, 'customerId', {
    allowDeleted: isSameCustomer,
  });
  if (changes.lines) {
    record.lines = await buildItemLines(trx, repository, {
      lines: changes.lines,
      previousLines: before?.lines,
      getDefaults: getLineDefaults,
      allowsServices: true,
      getItem,
    });
    assertTotalInRange(record.lines);
  }
  const shipTo = isSameCustomer ? record.shipTo : changes.shipTo;
  return {
    ...record,
    customerName: customer.name,
    shipTo: getAddressLines(shipTo).length > 0 ? shipTo : customer.address,
  };
}
