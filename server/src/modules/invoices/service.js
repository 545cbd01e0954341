import {createError} from '@aisleworks/domain/common/errors.js';
import {
  buildOrderInvoice,
  calculateInvoiceAmounts,
} from '@aisleworks/domain/features/invoices/invoices.js';
import {applyTaxCodes} from '@aisleworks/domain/features/pricing/taxes.js';
import {assertTotalInRange} from '@aisleworks/domain/features/sales/totals.js';
import {uniqBy} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {loadReferences} from '../../records/references.js';
import {customerRepository} from '../partners/repository.js';
import {loadTaxSettings} from '../pricing/service.js';
import {lockInvoicingState} from './invoicingState.js';
import {assertNoOpenPause, hasReissuedNumber} from './pauses.js';
import {invoiceRepository} from './repository.js';
import {loadShipmentCustomers} from './shipmentCustomers.js';
import {
  lockInvoicedItems,
  lockInvoiceSeries,
  omitTakenNumbers,
  storeInvoices,
} from './storeInvoices.js';

/** Returns `getCustomer(document)`. A deleted customer still owes what it got. */
async function loadCustomers(trx, documents) {
  const getReference = await loadReferences(
    trx,
    customerRepository,
    documents.map(({customerId}) => customerId),
  );
  return ({customerId}) =>
    getReference(customerId, 'customerId', {allowDeleted: true});
}

const copyCustomer = ({name, address}) => ({
  customerName: name,
  billTo: address,
});

function describeLine(line, itemsById) {
  const item = itemsById[line.itemId];
  if (line.itemId && !item) {
    throw createError('UNKNOWN_REFERENCE', {label: 'item', id: line.itemId});
  }
  return {
    ...line,
    id: line.id ?? createUuid(),
    sku: item?.sku,
    description: line.description ?? item?.name,
    uom: line.uom ?? item?.uom ?? '',
  };
}

function assertDraft({sourceKey, lines}) {
  const isValid = line =>
    line.qty > 0 && line.unitPrice >= 0 && (line.itemId || line.description);
  if (!sourceKey || lines.length === 0 || !lines.every(isValid)) {
    throw new RangeError(
      `A draft needs a sourceKey and lines with qty > 0, unitPrice >= 0 and an itemId or description, received sourceKey ${sourceKey}`,
    );
  }
  assertTotalInRange(lines);
}

/**
 * Issues an invoice for each of `drafts` whose `sourceKey` has none, with its customer's tax codes and terms.
 * `user` may be null when every draft has a `warehouseId`. A draft has:
 * - `sourceKey`: at most 128 characters that name what is billed, such as `subscription:<id>:<periodStart>`.
 * - `customerId`, and `lines`: `[{itemId, description, qty, unitPrice, uom}]`. A line needs `itemId` or
 *   `description`; the item supplies the default `description` and `uom`.
 * - Optional: `warehouseId`; `sourceType`, `sourceId` and `sourceNumber`, the record that the invoice links to;
 *   `periodStart`, `periodEnd`; `occurredOn`, a date, by default today; `customerReference`, `shipTo`, `note`,
 *   `discountPct`, `freightAmount`, `paymentDays` and `originalNumber` (see `omitTakenNumbers`).
 *
 * It throws INVOICING_PAUSED after a restore, until a manager has confirmed the last numbers.
 *
 * @returns the invoice of each draft, in order. `isNew` is false for one that existed.
 */
export async function issueInvoices(trx, user, drafts) {
  if (drafts.length === 0) {
    return [];
  }
  drafts.forEach(assertDraft);
  const getCustomer = await loadCustomers(trx, drafts);
  const {taxCodes, moneyScale} = await loadTaxSettings(trx);
  const itemsById = await lockInvoicedItems(
    trx,
    drafts.flatMap(draft => draft.lines),
  );
  assertNoOpenPause((await lockInvoicingState(trx)).pauses);
  await lockInvoiceSeries(trx, 'invoice');
  const existingInvoices = await invoiceRepository.findByColumn(
    trx,
    'sourceKey',
    drafts.map(draft => draft.sourceKey),
  );
  const invoicesByKey = new Map(
    existingInvoices.map(invoice => [
      invoice.sourceKey,
      {...invoice, isNew: false},
    ]),
  );

  const documents = uniqBy(
    await omitTakenNumbers(trx, drafts),
    draft => draft.sourceKey,
  )
    .filter(draft => !invoicesByKey.has(draft.sourceKey))
    .map(({originalNumber, ...draft}) => {
      const customer = getCustomer(draft);
      const lines = draft.lines.map(line =>
        describeLine({...line, id: null}, itemsById),
      );
      return {
        ...draft,
        ...copyCustomer(customer),
        ...calculateInvoiceAmounts(
          applyTaxCodes(
            {...draft, lines},
            {customer, taxCodes, moneyScale, getItem: id => itemsById[id]},
          ),
        ),
        number: originalNumber,
        warehouseId: draft.warehouseId ?? user.warehouseId,
        paymentDays: draft.paymentDays ?? customer.paymentDays,
        user,
      };
    });
  for (const invoice of await storeInvoices(trx, 'invoice', documents)) {
    invoicesByKey.set(invoice.sourceKey, {...invoice, isNew: true});
  }
  return drafts.map(draft => invoicesByKey.get(draft.sourceKey));
}

/** Issues the invoices of `shipments`, `[{order, user, items, originalNumber}]`, whose orders are shipped. See deferral.js. */
export async function invoiceShippedOrders(trx, shipments) {
  if (shipments.length === 0) {
    return;
  }
  const itemsById = await lockInvoicedItems(
    trx,
    shipments.flatMap(({order, items}) => (items ? [] : order.lines)),
  );
  for (const {items} of shipments) {
    items?.forEach(item => (itemsById[item.id] = item));
  }
  const [{company, pauses}, customersById] = await Promise.all([
    lockInvoicingState(trx),
    loadShipmentCustomers(
      trx,
      shipments.map(({order}) => order.customerId),
    ),
  ]);
  assertNoOpenPause(pauses);
  await storeInvoices(
    trx,
    'invoice',
    shipments.map(({order, user, originalNumber}) => ({
      ...buildOrderInvoice(
        {
          ...order,
          lines: order.lines.map(line => describeLine(line, itemsById)),
        },
        {
          hasInvoiceSeries:
            company.hasInvoiceSeries || hasReissuedNumber(pauses, order),
        },
      ),
      ...(originalNumber && {number: originalNumber}),
      ...copyCustomer(customersById.get(order.customerId)),
      user,
    })),
  );
}
