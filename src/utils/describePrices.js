import {
  formatLineQty,
  formatPriceUnit,
} from '@aisleworks/domain/common/packs.js';
import {getLinePricing} from '@aisleworks/domain/features/sales/totals.js';
import {isNil, maxBy} from 'es-toolkit';
import i18n from '../locales/i18n.js';
import {formatQty} from './format.js';

/** Returns the net price of a document's line: "$0.45", or for a pack "$10.00 / case". */
export function describeLinePrice(line, formatAmount) {
  const pricing = getLinePricing(line);
  return pricing.packQty
    ? `${formatAmount(pricing.packPrice)} / ${formatPriceUnit({...line, ...pricing})}`
    : formatAmount(pricing.unitPrice);
}

export function describeLineDiscount(
  {lineDiscountPct, grossPrice},
  formatAmount,
) {
  return lineDiscountPct
    ? i18n.t('pricing:lineDiscount', {
        pct: formatQty(lineDiscountPct),
        price: formatAmount(grossPrice),
      })
    : '';
}

export function describePaymentTerms({paymentDays}) {
  return isNil(paymentDays)
    ? null
    : i18n.t('pricing:paymentDays', {count: paymentDays});
}

/** Returns `qty` in the largest of the item's packs that it fills, or '' when it fills none. */
export function describeItemPacks({packs = [], uom}, qty) {
  const pack = maxBy(
    packs.filter(other => other.qty <= qty),
    other => other.qty,
  );
  return pack
    ? formatLineQty(qty, {packName: pack.name, packQty: pack.qty, uom})
    : '';
}
