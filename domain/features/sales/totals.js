import Big from 'big.js';
import {compact, pick} from 'es-toolkit';
import {addFields} from '../../common/addFields.js';
import {
  addDecimals,
  applyDiscount,
  calculateTotal,
  getLineValue,
  MONEY_SCALE,
  multiplyDecimals,
  subtractDecimals,
  sumDecimals,
  sumLineValues,
} from '../../common/decimal.js';
import {formatPercent} from '../../common/format.js';
import {MAX_DECIMAL_SUM} from '../../common/limits.js';
import {addPackCount} from '../../common/packs.js';
import {listTaxes, sumTaxBases} from '../pricing/taxes.js';
import {createSalesError} from './errors.js';
import {deliverServices} from './services.js';

/** Returns `{qty, unitPrice, packQty, packPrice}` for a line of an opportunity, a quote, or a sales or purchase order. */
export function getLinePricing(line) {
  return {
    qty: line.qty ?? line.qtyOrdered,
    unitPrice: line.unitPrice ?? line.price ?? line.unitCost,
    ...(line.packQty && {
      packQty: line.packQty,
      packPrice: line.packPrice ?? line.packCost,
    }),
  };
}

/** Returns the unrounded price of one base unit of `line`, as a Big. */
export function getUnitValue(line) {
  return getLineValue({...getLinePricing(line), qty: 1});
}

/** Returns the rounded amount of `line` before its document's discount. An invoice's line states its own. */
export function getLineAmount(line) {
  return line.amount ?? calculateTotal([getLinePricing(line)]);
}

/** Returns a document's lines with the `qty` and `unitPrice` that it charges. A shipped order charges what it shipped. */
export function listChargedLines({lines, status}) {
  return lines.map(line =>
    addFields(line, {
      ...getLinePricing(line),
      ...(status === 'shipped' && {qty: line.qtyPicked}),
    }),
  );
}

/** Returns the fields with which a backorder continues the amounts of `order`. They are 0 on a device, which holds no prices. */
export function getBackorderAmounts(order) {
  const lines = deliverServices(order).map(line => ({
    ...line,
    qty: line.qtyPicked,
    unitPrice: line.unitPrice ?? 0,
  }));
  return {
    freightAmount: 0,
    priorValue: sumLineValues(lines, order.priorValue ?? 0).toFixed(),
    priorTaxBases: sumTaxBases(order, lines),
  };
}

function addLineAmounts({discountPct, priorValue}, chargedLines) {
  let cumulativeValue = Big(priorValue ?? 0);
  let cumulativeAmount = applyDiscount(cumulativeValue, discountPct);
  return chargedLines.map(line => {
    const value = getLineValue(line);
    const priorAmount = cumulativeAmount;
    cumulativeValue = cumulativeValue.plus(value);
    cumulativeAmount = applyDiscount(cumulativeValue, discountPct);
    return addFields(line, {
      amount: applyDiscount(value, 0),
      netAmount: subtractDecimals(cumulativeAmount, priorAmount),
    });
  });
}

/** Returns the `total` of `calculateTotals`, without the cost of the rest. */
export function calculateDocumentTotal(document) {
  return calculateTotal(
    listChargedLines(document),
    document.discountPct,
    document.priorValue ?? 0,
  );
}

/**
 * Returns every amount of a priced document. An order and its backorders add up to the order as a whole.
 * - `lines`: the charged lines, each with its rounded `amount`, and `netAmount`, its share of `total`.
 * - `total`, which is rounded once, and `subtotal`, the sum of the line amounts: subtotal - discount + rounding = total.
 * - `taxes` (see `listTaxes`) and their `taxAmount`: total + freightAmount + taxAmount = grandTotal.
 */
export function calculateTotals(document) {
  const lines = addLineAmounts(document, listChargedLines(document));
  return summarizeAmounts(
    addFields(document, {
      lines,
      taxes: listTaxes(document, lines),
    }),
  );
}

/** `calculateTotals` for a document that already has its `taxes` and the amounts of its `lines`. */
export function summarizeAmounts(document) {
  const {lines, taxes} = document;
  const subtotal = sumDecimals(lines, line => line.amount);
  const discountedSubtotal = applyDiscount(subtotal, document.discountPct);
  const total = sumDecimals(lines, line => line.netAmount);
  const freightAmount = document.freightAmount ?? 0;
  const taxAmount = sumDecimals(taxes, tax => tax.taxAmount);
  return {
    lines,
    subtotal,
    discount: subtractDecimals(subtotal, discountedSubtotal),
    rounding: subtractDecimals(total, discountedSubtotal),
    total,
    freightAmount,
    taxes,
    taxAmount,
    grandTotal: addDecimals(addDecimals(total, freightAmount), taxAmount),
  };
}

/** Returns a quote or a sales order with the amounts and pack counts that responses have. */
export function addDocumentTotals(document) {
  return addFields(document, {
    ...pick(calculateTotals(document), [
      'total',
      'freightAmount',
      'taxes',
      'taxAmount',
      'grandTotal',
    ]),
    lines: document.lines.map(addPackCount),
  });
}

/** Returns the `{kind, amount}` rows that lead from the line amounts of `totals` to the last row, which is `grandTotal`. They add up at `scale`. */
export function listTotalRows(totals, scale = MONEY_SCALE) {
  const {lines, total, taxes, grandTotal} = totals;
  const roundAmount = amount => multiplyDecimals(amount, 1, scale);
  const subtotal = sumDecimals(lines, line => roundAmount(line.amount));
  const [discount, freightAmount, totalBeforeTax] = [
    totals.discount,
    totals.freightAmount,
    addDecimals(total, totals.freightAmount),
  ].map(roundAmount);
  const adjustments = [
    {kind: 'discount', amount: -discount},
    {
      kind: 'rounding',
      amount: subtractDecimals(
        addDecimals(totalBeforeTax, discount),
        addDecimals(subtotal, freightAmount),
      ),
    },
    {kind: 'freight', amount: freightAmount},
  ].filter(({amount}) => amount !== 0);
  return compact([
    adjustments.length > 0 && {kind: 'subtotal', amount: subtotal},
    ...adjustments,
    {kind: 'totalBeforeTax', amount: totalBeforeTax},
    ...taxes.map(tax => ({kind: 'tax', amount: tax.taxAmount, tax})),
    taxes.length > 0 && {kind: 'grandTotal', amount: grandTotal},
  ]);
}

/** Returns "State tax 6.5%". A name that has the rate does not get it twice. */
export function formatTaxRate({name, ratePct}) {
  const rate = formatPercent(ratePct);
  return name.split(/[\s()]/).includes(rate) ? name : `${name} ${rate}`;
}

/** Throws a 422 when the sum of `lines` before discount exceeds MAX_DECIMAL_SUM. */
export function assertTotalInRange(lines) {
  if (calculateTotal(lines.map(getLinePricing)) > MAX_DECIMAL_SUM) {
    throw createSalesError('TOTAL_TOO_LARGE', {
      field: 'lines',
      maxTotal: MAX_DECIMAL_SUM.toLocaleString('en-US'),
    });
  }
}
