import {differenceBy, differenceWith, isEqual, uniqBy} from 'es-toolkit';
import {z} from 'zod';
import {defineErrors} from '../../common/errors.js';
import {
  codeField,
  makeOptional,
  packNameField,
  quantityField,
} from '../../common/fields.js';
import {findPack} from '../../common/packs.js';
import {createPricingError} from '../pricing/errors.js';

// A pack's barcodes are those of the item's `barcodes` whose `packQty` is its `qty`.

export const MAX_BARCODE_COUNT = 50;
const MAX_PACK_COUNT = MAX_BARCODE_COUNT;

const createItemRuleError = defineErrors({
  SERVICE_WITH_STOCK_SETTING: [
    422,
    'A service has no stock, so it cannot be tracked or have a reorder point.',
  ],
  TOO_MANY_BARCODES: [
    422,
    `Use at most ${MAX_BARCODE_COUNT} extra barcodes, including those of packs.`,
  ],
});

function checkDistinctNames(packs, context) {
  packs.forEach((pack, index) => {
    if (findPack({packs}, pack.name) !== pack) {
      context.addIssue({
        code: 'custom',
        path: [index, 'name'],
        message: 'Another pack has this name.',
      });
    }
  });
}

export const packsField = z
  .array(
    z.object({
      name: packNameField,
      qty: quantityField,
      barcode: makeOptional(codeField),
    }),
  )
  .max(MAX_PACK_COUNT, {
    error: `Use at most ${MAX_PACK_COUNT} packs.`,
    abort: true,
  })
  .superRefine(checkDistinctNames);

/** Returns `item` with the `barcode` of each pack moved to `barcodes`. */
export function mergePackBarcodes(item) {
  const {packs = [], barcodes = []} = item;
  const packBarcodes = packs.flatMap(({barcode, qty}) =>
    barcode ? {barcode, packQty: qty} : [],
  );
  return {
    ...item,
    packs: packs.map(({name, qty}) => ({name, qty})),
    barcodes: [
      ...differenceBy(barcodes, packBarcodes, entry => entry.barcode),
      ...packBarcodes,
    ],
  };
}

/** The inverse of `mergePackBarcodes`: each pack takes its last barcode. */
export function splitPackBarcodes(item) {
  const barcodes = [...item.barcodes];
  const packs = item.packs.map(pack => {
    const index = barcodes.findLastIndex(({packQty}) => packQty === pack.qty);
    return {
      ...pack,
      barcode: index < 0 ? '' : barcodes.splice(index, 1)[0].barcode,
    };
  });
  return {...item, packs, barcodes};
}

/** Returns `packs`, and a pack for each new barcode whose quantity has none. */
function addBarcodePacks({packs, barcodes}, before) {
  const newPacks = differenceWith(barcodes, before?.barcodes ?? [], isEqual)
    .map(({packQty}) => ({name: `Pack of ${packQty}`, qty: packQty}))
    .filter(
      ({name, qty}) =>
        qty !== 1 &&
        !findPack({packs}, name) &&
        !packs.some(pack => pack.qty === qty),
    );
  return [...packs, ...uniqBy(newPacks, pack => pack.qty)].slice(
    0,
    MAX_PACK_COUNT,
  );
}

/** A default is cleared when its pack is removed. */
function resolveDefaultPack(item, packs, before, field) {
  const packName = item[field];
  const pack = findPack({packs}, packName);
  if (packName && !pack && packName !== before?.[field]) {
    throw createPricingError('UNKNOWN_PACK', {field, sku: item.sku, packName});
  }
  return pack?.name ?? null;
}

/** Returns the packs, barcodes and default packs to store for `input`, a new item or the whole edit of `before`. */
export function resolveItemPacks(input, before) {
  const {packs, barcodes} = mergePackBarcodes({
    packs: input.packs,
    barcodes: input.barcodes,
  });
  if (barcodes.length > MAX_BARCODE_COUNT) {
    throw createItemRuleError('TOO_MANY_BARCODES', {field: 'packs'});
  }
  const allPacks = addBarcodePacks({packs, barcodes}, before);
  return {
    packs: allPacks,
    barcodes,
    purchasePackName: resolveDefaultPack(
      input,
      allPacks,
      before,
      'purchasePackName',
    ),
    salesPackName: resolveDefaultPack(input, allPacks, before, 'salesPackName'),
  };
}

export function assertItemKindValid({kind, tracking = 'none', reorderPoint}) {
  if (kind === 'service' && (tracking !== 'none' || reorderPoint > 0)) {
    throw createItemRuleError('SERVICE_WITH_STOCK_SETTING', {field: 'kind'});
  }
}
