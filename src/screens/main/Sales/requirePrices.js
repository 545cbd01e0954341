import {decimalField} from '@aisleworks/domain/common/fields.js';

/**
 * Returns `schema` with `priceField` required on each line. The API reads an absent price as the list
 * price, which would differ from the total that the form shows.
 */
export function requirePrices(schema, priceField = 'unitPrice') {
  return schema.superRefine(({lines = []}, context) => {
    lines.forEach((line, index) => {
      const [issue] =
        decimalField.safeParse(line[priceField]).error?.issues ?? [];
      if (issue) {
        context.addIssue({...issue, path: ['lines', index, priceField]});
      }
    });
  });
}
