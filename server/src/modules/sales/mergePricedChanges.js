import {getPaymentDays} from '@aisleworks/domain/features/pricing/pricingFields.js';
import {assertDiscountAllowed} from '@aisleworks/domain/features/sales/discount.js';
import {loadSalesReferences} from './loadSalesReferences.js';
import {mergeSalesChanges} from './mergeSalesChanges.js';

/**
 * `mergeSalesChanges` for a quote or a sales order, whose lines have `fieldNames` (linePrices.js) and start with
 * `lineDefaults`. It prices the lines and limits the discount. Given lines or a new customer bring the current tax rates.
 */
export async function mergePricedChanges(
  trx,
  user,
  {repository, before, changes, fieldNames, lineDefaults, references},
) {
  references ??= await loadSalesReferences(trx, [{before, changes}]);
  const {getCustomer, pricing} = references;
  const {customerId} = {...before, ...changes};
  const isSamePartner = customerId === before?.customerId;
  const customer = getCustomer(customerId, 'customerId', {allowDeleted: true});
  const document = await mergeSalesChanges(trx, repository, before, changes, {
    references,
    getLineDefaults: (line, item, storedLine) => ({
      ...lineDefaults,
      ...pricing.resolveLine(customer, line, {item, storedLine, fieldNames}),
    }),
  });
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
