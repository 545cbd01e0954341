import {groupBy, isNil, keyBy, pick, sortBy, uniqBy} from 'es-toolkit';
import {z} from 'zod';
import {
  addDecimals,
  calculateTotal,
  getLineValue,
  getRemainder,
  prorateDecimal,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal.js';
import {createError, defineErrors} from '../../common/errors.js';
import {
  createLinesField,
  idField,
  makeOptional,
  noteField,
  quantityField,
} from '../../common/fields.js';
import {formatQty} from '../../common/format.js';
import {distributeQty} from '../../ledger/lines.js';
import {FREIGHT_FIELD} from '../pricing/pricingFields.js';
import {calculateTax} from '../pricing/taxes.js';
import {summarizeAmounts} from '../sales/totals.js';
import {INVOICE_AMOUNT_FIELDS} from './invoices.js';

const createCreditError = defineErrors({
  CREDIT_LIMIT: [
    409,
    'Only {{remainder}} of {{name}} is left to credit on {{number}}.',
  ],
  NOTHING_TO_CREDIT: [422, 'Enter a quantity or an amount to credit.'],
});

export const creditAmountField = FREIGHT_FIELD.schema.unwrap();

export const creditLineShape = {
  id: idField,
  qty: makeOptional(quantityField),
  amount: makeOptional(creditAmountField.positive()),
};

/** The arguments of `refine` for an object of `creditLineShape`. */
export const CREDIT_LINE_RULE = [
  ({qty, amount}) => isNil(qty) !== isNil(amount),
  {path: ['amount'], message: 'Enter either a quantity or an amount.'},
];

const creditLineSchema = z.object(creditLineShape).refine(...CREDIT_LINE_RULE);

export const creditNoteInputSchema = z.object({
  reason: noteField,
  lines: createLinesField(creditLineSchema, 0)
    .refine(
      lines => uniqBy(lines, line => line.id).length === lines.length,
      'List each line once.',
    )
    .default([]),
  freightAmount: makeOptional(creditAmountField),
});

/** Returns `invoice` with what its `creditNotes` leave to credit of it and of each line. */
export function addCreditableAmounts(invoice, creditNotes) {
  const creditedLinesById = groupBy(
    creditNotes.flatMap(note => note.lines),
    line => line.id,
  );
  const subtractCredits = field =>
    subtractDecimals(
      invoice[field],
      sumDecimals(creditNotes, note => note[field]),
    );
  return {
    ...invoice,
    creditableFreight: subtractCredits('freightAmount'),
    creditableTotal: subtractCredits('grandTotal'),
    lines: invoice.lines.map(line => {
      const credits = creditedLinesById[line.id] ?? [];
      return {
        ...line,
        creditableQty: subtractDecimals(
          line.qty,
          sumDecimals(credits.filter(credit => !credit.isAllowance)),
        ),
        creditableAmount: subtractDecimals(
          line.netAmount,
          sumDecimals(credits, credit => credit.netAmount),
        ),
      };
    }),
  };
}

/** Returns the credit of all that is left of the creditable `invoice`. */
export function buildFullCredit({lines, creditableFreight}) {
  return {
    lines: lines
      .filter(line => line.creditableAmount > 0)
      .map(({id, creditableQty}) => ({id, qty: creditableQty})),
    freightAmount: creditableFreight,
  };
}

/** Throws unless the creditable `invoice` covers `credit`, a parsed `creditNoteInputSchema`. */
export function assertCreditable(invoice, {lines, freightAmount}) {
  if (lines.length === 0 && !freightAmount) {
    throw createCreditError('NOTHING_TO_CREDIT');
  }
  const assertCovered = (value, remainder, name) => {
    if (value > remainder) {
      throw createCreditError('CREDIT_LIMIT', {
        number: invoice.number,
        remainder: formatQty(remainder),
        name,
      });
    }
  };
  const linesById = keyBy(invoice.lines, line => line.id);
  lines.forEach(({id, qty, amount}, index) => {
    const line = linesById[id];
    if (!line) {
      throw createError('UNKNOWN_REFERENCE', {
        field: `lines.${index}.id`,
        label: 'invoice line',
        id,
      });
    }
    assertCovered(
      qty,
      line.creditableAmount && line.creditableQty,
      line.description,
    );
    assertCovered(
      amount,
      line.creditableAmount,
      `the amount for ${line.description}`,
    );
  });
  assertCovered(freightAmount, invoice.creditableFreight, 'the freight');
}

/** Returns the `{id, qty}` to credit for a return's ledger `entries`, without what has been credited already. */
export function matchReturnedLines(invoice, entries) {
  const lines = invoice.lines.map(line => ({...line, qty: 0}));
  const linesByItemId = groupBy(lines, line => line.itemId);
  for (const {itemId, refLineId, qty} of entries) {
    const {portions} = distributeQty(
      qty,
      sortBy(linesByItemId[itemId] ?? [], [line => line.id !== refLineId]),
      line => subtractDecimals(line.creditableQty, line.qty),
    );
    for (const portion of portions) {
      portion.target.qty = addDecimals(portion.target.qty, portion.qty);
    }
  }
  return lines
    .filter(line => line.qty > 0)
    .map(line => pick(line, ['id', 'qty']));
}

/** The cumulative quantity is rounded, and the last unit takes what is left, so the credits add up to the line. */
function getAmountOfQty(line, qty, discountPct) {
  const priorValue = getLineValue({
    ...line,
    qty: subtractDecimals(line.qty, line.creditableQty),
  });
  return qty === line.creditableQty
    ? line.creditableAmount
    : Math.min(
        line.creditableAmount,
        calculateTotal([{...line, qty}], discountPct, priorValue),
      );
}

/** A credit note has no discount of its own, so its prices are net of the invoice's. */
function buildCreditLine(line, credit, discountPct) {
  const {qty} = credit;
  const amount = credit.amount ?? getAmountOfQty(line, qty, discountPct);
  const getNetPrice = price =>
    price && prorateDecimal(price, subtractDecimals(100, discountPct), 100);
  return {
    ...pick(line, ['id', 'itemId', 'sku', 'description', 'taxCodeId']),
    ...(qty
      ? {
          ...pick(line, ['uom', 'packName', 'packQty']),
          qty,
          unitPrice: getNetPrice(line.unitPrice),
          packPrice: getNetPrice(line.packPrice),
        }
      : {isAllowance: true, uom: '', qty: 1, unitPrice: amount}),
    amount,
    netAmount: amount,
  };
}

function listCreditTaxes(invoice, creditNotes, lines, freightAmount) {
  const priorTaxesById = groupBy(
    creditNotes.flatMap(note => note.taxes),
    tax => tax.taxCodeId,
  );
  const chargesById = groupBy(
    [...lines, {taxCodeId: invoice.taxCodeId, netAmount: freightAmount}],
    charge => charge.taxCodeId,
  );
  return invoice.taxes
    .map(tax => {
      const sumPrior = field =>
        sumDecimals(priorTaxesById[tax.taxCodeId] ?? [], prior => prior[field]);
      const taxableAmount = sumDecimals(
        chargesById[tax.taxCodeId] ?? [],
        charge => charge.netAmount,
      );
      const cumulativeAmount = addDecimals(
        sumPrior('taxableAmount'),
        taxableAmount,
      );
      const cumulativeTax =
        cumulativeAmount < tax.taxableAmount
          ? Math.min(tax.taxAmount, calculateTax(tax, cumulativeAmount))
          : tax.taxAmount;
      // The lines' rounded shares of a code can differ from its `taxableAmount` by a cent.
      const isLastCredit =
        taxableAmount === sumCreditableAmount(invoice, tax.taxCodeId);
      return {
        ...tax,
        taxableAmount,
        taxAmount: getRemainder(
          isLastCredit ? tax.taxAmount : cumulativeTax,
          sumPrior('taxAmount'),
        ),
      };
    })
    .filter(tax => tax.taxableAmount > 0 || tax.taxAmount > 0);
}

function sumCreditableAmount(invoice, taxCodeId) {
  return addDecimals(
    sumDecimals(
      invoice.lines.filter(line => line.taxCodeId === taxCodeId),
      line => line.creditableAmount,
    ),
    invoice.taxCodeId === taxCodeId ? invoice.creditableFreight : 0,
  );
}

/** Returns the credit note for `credit`, which the creditable `invoice` covers after its `creditNotes`. */
export function buildCreditNote(invoice, creditNotes, credit) {
  const linesById = keyBy(invoice.lines, line => line.id);
  const lines = credit.lines.map(line =>
    buildCreditLine(linesById[line.id], line, invoice.discountPct),
  );
  const freightAmount = credit.freightAmount ?? 0;
  const taxes = listCreditTaxes(invoice, creditNotes, lines, freightAmount);
  return {
    ...pick(invoice, [
      'warehouseId',
      'sourceType',
      'sourceId',
      'sourceNumber',
      'customerId',
      'customerName',
      'customerReference',
      'billTo',
      'periodStart',
      'periodEnd',
      'taxCodeId',
    ]),
    ...pick(summarizeAmounts({lines, freightAmount, taxes}), [
      ...INVOICE_AMOUNT_FIELDS,
      'lines',
      'taxes',
    ]),
    creditedInvoiceId: invoice.id,
    creditedInvoiceNumber: invoice.number,
    discountPct: 0,
    note: credit.reason,
  };
}
