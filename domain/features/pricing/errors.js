import {defineErrors} from '../../common/errors.js';

export const createPricingError = defineErrors({
  TAX_CODE_IN_USE: [
    409,
    'A customer or an item still has this tax code. Give them another one first.',
  ],
  PRICE_LIST_IN_USE: [
    409,
    'A customer still has this price list. Give them another one first.',
  ],
  UNKNOWN_PACK: [422, '{{sku}} has no pack named “{{packName}}”.'],
  PACK_REQUIRED: [422, 'Name the pack, because {{sku}} has no default one.'],
  PACK_MISMATCH: [
    422,
    '{{packName}} holds {{packQty}} of {{sku}}, which does not match this quantity.',
  ],
  PACK_OUT_OF_RANGE: [
    422,
    'This is too large or too small for a pack of {{packQty}}.',
  ],
  PRICE_MISMATCH: [
    422,
    'The prices given for {{sku}} do not match each other. Give only one.',
  ],
});
