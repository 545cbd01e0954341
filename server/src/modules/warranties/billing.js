import {
  MONEY_SCALE,
  prorateDecimal,
} from '@aisleworks/domain/common/decimal.js';
import {matchReturnedLines} from '@aisleworks/domain/features/invoices/creditNotes.js';
import {createRecoveryError} from '@aisleworks/domain/features/recovery/recovery.js';
import {getClaimSourceKey} from '@aisleworks/domain/features/warranties/claims.js';
import {createWarrantyError} from '@aisleworks/domain/features/warranties/errors.js';
import {sumQtyBy} from '@aisleworks/domain/ledger/lines.js';
import {compact} from 'es-toolkit';
import {creditInvoice} from '../invoices/creditNotes.js';
import {presentInvoices} from '../invoices/presentation.js';
import {invoiceRepository} from '../invoices/repository.js';
import {issueInvoices} from '../invoices/service.js';
import {customerRepository} from '../partners/repository.js';
import {loadSalesPricing} from '../pricing/service.js';
import {soldUnitRepository} from './repository.js';

const describeClaim = ({number, serial, resolution}) =>
  compact([`Claim ${number}, serial ${serial}`, resolution]).join(': ');

/** Invoices the lines of a closed `claim` outside the cover, at its customer's prices, and `labourAmount`. */
export async function invoiceClaim(
  trx,
  user,
  claim,
  {labourAmount, originalNumber},
) {
  if (claim.isCovered || (claim.lines.length === 0 && !labourAmount)) {
    return;
  }
  const customer = await customerRepository.getById(trx, claim.customerId);
  const qtyByItemId = sumQtyBy(claim.lines, line => line.itemId);
  const {getUnitPrice} = await loadSalesPricing(
    trx,
    [...qtyByItemId.keys()],
    compact([customer.priceListId]),
  );
  const itemLines = [...qtyByItemId].map(([itemId, qty]) => ({
    itemId,
    qty,
    unitPrice: getUnitPrice(customer, {itemId, qty}),
  }));
  await issueInvoices(trx, user, [
    {
      sourceKey: getClaimSourceKey(claim.id),
      originalNumber,
      sourceType: 'warrantyClaim',
      sourceId: claim.id,
      sourceNumber: claim.number,
      warehouseId: claim.warehouseId,
      customerId: claim.customerId,
      note: describeClaim(claim),
      lines: compact([
        ...itemLines,
        labourAmount && {
          description: 'Labour',
          qty: 1,
          unitPrice: labourAmount,
        },
      ]),
    },
  ]);
}

/** See invoices/deferral.js. */
export const REPLACEMENT_ISSUER = {
  types: ['claimReplacement'],
  listItemLines: ({details}) => details.claim.lines,
  async issueDocuments(trx, sources) {
    for (const {user, details, originalNumber} of sources) {
      await invoiceClaim(trx, user, details.claim, {originalNumber});
    }
  },
};

/** Credits the unit of `claim`, or `amount` of it, on the invoice that charged for it. Returns the credit note's id. */
export async function creditClaimedUnit(trx, user, claim, amount) {
  const unit = await soldUnitRepository.getById(trx, claim.soldUnitId);
  const [invoice] = await presentInvoices(
    trx,
    await invoiceRepository.findByColumn(trx, 'sourceKey', [unit.invoiceKey]),
  );
  // A sold unit lacks its invoice only while that is deferred.
  if (!invoice) {
    throw createRecoveryError('INVOICING_PAUSED');
  }
  const [credit] = matchReturnedLines(invoice, [
    {itemId: unit.itemId, refLineId: unit.orderLineId, qty: 1},
  ]);
  const line = invoice.lines.find(({id}) => id === credit?.id);
  if (!line?.creditableAmount) {
    throw createWarrantyError('UNIT_CREDITED', {number: invoice.number});
  }
  const maxAmount = prorateDecimal(line.netAmount, 1, line.qty, MONEY_SCALE);
  if (amount > maxAmount) {
    throw createWarrantyError('UNIT_CREDIT_LIMIT', {
      field: 'amount',
      maxAmount,
    });
  }
  const {id} = await creditInvoice(trx, user, invoice.id, {
    reason: describeClaim(claim),
    lines: [amount ? {id: line.id, amount} : credit],
  });
  return id;
}
