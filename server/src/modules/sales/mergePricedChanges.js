import {getPaymentDays} from '@aisleworks/domain/features/pricing/pricingFields.js';
import {assertDiscountAllowed} from '@aisleworks/domain/features/sales/discount.js';
import {compact} from 'es-toolkit';
import {loadReference} from '../../records/references.js';
import {customerRepository} from '../partners/repository.js';
import {loadSalesPricing} from '../pricing/service.js';
import {mergeSalesChanges} from './mergeSalesChanges.js';

/**
 * `mergeSalesChanges` for a quote or a sales order, whose lines have `fieldNames` (linePrices.js) and start with
 * `lineDefaults`. It prices the lines and limits the discount. Given lines or a new customer bring the current tax rates.
 */
export async function mergePricedChanges(
  trx,
  user,
  {repository, before, changes, fieldNames, lineDefaults},
) {
  const {customerId, lines} = {...before, ...changes};
  const isSamePartner = customerId === before?.customerId;
  const customer = await loadReference(
    trx,
    customerRepository,
    customerId,
    'customerId',
    {allowDeleted: true},
  );
  const pricing = await loadSalesPricing(
    trx,
    lines.map(line => line.itemId),
    compact([customer.priceListId]),
  );
  const document = await mergeSalesChanges(
    trx,
    repository,
    before,
    changes,
    (line, item, storedLine) => ({
      ...lineDefaults,
      ...pricing.resolveLine(customer, line, {item, storedLine, fieldNames}),
    }),
  );
  assertDiscountAllowed(user, before, document, line =>
    pricing.getUnitPrice(customer, {
      itemId: line.itemId,
      qty: line[fieldNames.qty],
    }),
  );
  return {
    ...(isSamePartner && !changes.lines
      ? document
      : pricing.applyTaxes(customer, document)),
    paymentDays: getPaymentDays({
      before,
      changes,
      partner: customer,
      isSamePartner,
    }),
  };
}
