import {decimalField} from '@aisleworks/domain/common/fields.js';
import {
  getNetPriceField,
  ORDER_LINE_NAMES,
} from '@aisleworks/domain/features/pricing/linePrices.js';

/**
 * Returns `schema` with `priceField` required on each line. The API reads an absent price as the list
 * price, which would differ from the total that the form shows.
 */
export function requirePrices(schema, priceField = 'unitPrice') {
  return schema.superRefine(({lines = []}, context) => {
    lines.forEach((line, index) => {
      const field = line.lineDiscountPct
        ? 'grossPrice'
        : getNetPriceField(line, {...ORDER_LINE_NAMES, unitPrice: priceField});
      const [issue] = decimalField.safeParse(line[field]).error?.issues ?? [];
      if (issue) {
        context.addIssue({...issue, path: ['lines', index, field]});
      }
    });
  });
}
