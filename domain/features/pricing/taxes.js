import {
  addDecimals,
  applyDiscount,
  MONEY_SCALE,
  prorateDecimal,
  subtractDecimals,
  sumLineValues,
} from '../../common/decimal.js';

// A document's `taxCodeId` applies to its freight and to each line without a `taxCodeId` of its own.
// `taxRates` copies those codes, so that a later change of a code does not change the document.
// In a currency without cents, a rate also has the `scale` of its amounts.

/** Returns `document` with the codes of `customer` and of its items, at the current rates of `taxCodes`. */
export function applyTaxCodes(
  document,
  {customer, taxCodes, getItem, moneyScale},
) {
  const getCodeId = record =>
    (!customer?.isTaxExempt && record?.taxCodeId) || null;
  const taxCodeId = getCodeId(customer);
  const lines = document.lines.map(line => ({
    ...line,
    taxCodeId: getCodeId(getItem(line.itemId)),
  }));
  const usedIds = new Set([taxCodeId, ...lines.map(line => line.taxCodeId)]);
  const taxRates = taxCodes
    .filter(({id}) => usedIds.has(id))
    .map(({id, name, ratePct, accountingName}) => ({
      taxCodeId: id,
      name,
      ratePct,
      accountingName,
      ...(moneyScale < MONEY_SCALE && {scale: moneyScale}),
    }));
  return {...document, taxCodeId, taxRates, lines};
}

export function calculateTax({ratePct, scale = MONEY_SCALE}, taxableAmount) {
  return prorateDecimal(taxableAmount, ratePct, 100, scale);
}

const EMPTY_TAX_BASE = {value: '0', freightAmount: 0};

/**
 * Returns by tax code id what `document` and the earlier orders of its backorder chain charge: the unrounded
 * `value` of the lines before discount, as a string, and `freightAmount`.
 */
export function sumTaxBases(
  {taxCodeId, taxRates, priorTaxBases, freightAmount},
  chargedLines,
) {
  const bases = {...priorTaxBases};
  for (const {taxCodeId: id} of taxRates ?? []) {
    const priorBase = bases[id] ?? EMPTY_TAX_BASE;
    bases[id] = {
      value: sumLineValues(
        chargedLines.filter(line => (line.taxCodeId ?? taxCodeId) === id),
        priorBase.value,
      ).toFixed(),
      freightAmount: addDecimals(
        priorBase.freightAmount,
        (id === taxCodeId && freightAmount) || 0,
      ),
    };
  }
  return bases;
}

/** Returns the `taxRates` that apply to any amount, with `taxableAmount` and `taxAmount`, which is rounded once. */
export function listTaxes(document, chargedLines) {
  const {taxRates, priorTaxBases, discountPct} = document;
  const bases = sumTaxBases(document, chargedLines);
  const getTaxableAmount = ({value, freightAmount} = EMPTY_TAX_BASE) =>
    addDecimals(applyDiscount(value, discountPct), freightAmount);

  return (taxRates ?? [])
    .map(rate => {
      const amount = getTaxableAmount(bases[rate.taxCodeId]);
      const priorAmount = getTaxableAmount(priorTaxBases?.[rate.taxCodeId]);
      return {
        ...rate,
        taxableAmount: subtractDecimals(amount, priorAmount),
        taxAmount: subtractDecimals(
          calculateTax(rate, amount),
          calculateTax(rate, priorAmount),
        ),
      };
    })
    .filter(tax => tax.taxableAmount > 0);
}
