import {createQuestion, createTaskError} from './errors.js';
import {isSscc} from './gtin.js';
import {listKnownLots} from './knownLots.js';
import {isLabel, isProductLabel, readLabelFields} from './labelFields.js';

/** Symbologies that hold serials far more often than a bare GTIN. */
const TEXT_SYMBOLOGIES = ['code-39', 'code-128', 'data-matrix', 'qr-code'];

/** One in ten numbers has a valid check digit, so short numbers and a run of equally long ones pass. */
function looksLikeOtherBarcode(
  {lastItemId, lastLotOrSerial},
  item,
  {kind, value, format, symbology},
) {
  const continuesSeries =
    lastItemId === item.id &&
    lastLotOrSerial?.length === value.length &&
    /^\d+$/.test(lastLotOrSerial);
  const isGtin =
    format === 'gtin' &&
    (value.length > 8
      ? !TEXT_SYMBOLOGIES.includes(symbology)
      : /^(ean|upc)/.test(symbology));
  return (
    kind === 'pallet' ||
    ((isGtin || isSscc(value)) && !continuesSeries) ||
    /^https?:\/\//i.test(value)
  );
}

/** Returns true when `resolution` names bins or items by their own code. */
export function isBinOrItemCode(resolution) {
  const {kind, isLotMatch} = resolution.matches?.[0] ?? resolution;
  return kind === 'bin' || (kind === 'item' && !isLotMatch);
}

function readLabel({item, packQty, linkCharacter}, resolution, details) {
  const {value, fields} = resolution;
  const values = readLabelFields(
    {item, packQty: resolution.packQty ?? packQty},
    fields,
  );
  const isOfOtherProduct = isProductLabel(resolution)
    ? resolution.item?.id !== item.id
    : Boolean(linkCharacter && fields.linkCharacter) &&
      linkCharacter !== fields.linkCharacter;
  if (
    !isOfOtherProduct &&
    (item.tracking === 'none' || Object.keys(values).length > 0)
  ) {
    return {values};
  }
  if (values.lotOrSerial) {
    return {
      values,
      question: createQuestion('OTHER_PRODUCT_LABEL', {...details, ...values}),
    };
  }
  // A long serial can be a valid element string by chance.
  if (/^\w+$/.test(value)) {
    return {
      values: {lotOrSerial: value},
      question: createQuestion('OTHER_BARCODE', details),
    };
  }
  throw createTaskError('LABEL_WITHOUT_LOT', details);
}

function findTextQuestion(draft, item, resolution, knownLots, details) {
  // The items of one delivery often share a new lot number.
  const otherLot = knownLots.find(
    lot => !(lot.isNew && lot.item.tracking === item.tracking),
  );
  if (isBinOrItemCode(resolution)) {
    return createQuestion('BIN_OR_ITEM_CODE', details);
  }
  if (otherLot) {
    return createQuestion('OTHER_ITEM_LOT', {
      ...details,
      otherSku: otherLot.item.sku,
    });
  }
  if (resolution.format === 'invalid') {
    return createQuestion('INVALID_LABEL', details);
  }
  return looksLikeOtherBarcode(draft, item, resolution)
    ? createQuestion('OTHER_BARCODE', details)
    : undefined;
}

/**
 * Reads `resolution` as the answer to `prompt`. Returns `{values, question}`: `values` as from
 * `readLabelFields`, and a question when the code is probably something else. Throws a DomainError
 * when it certainly is.
 */
export function readLotCode(task, context, prompt, resolution) {
  const {value} = resolution;
  const item = context.state.get('items', prompt.itemId);
  const details = {
    field: 'lotOrSerial',
    value,
    sku: item.sku,
    tracking: item.tracking,
  };
  const values = {lotOrSerial: value};
  const knownLots = listKnownLots(task, context, value);
  if (knownLots.some(lot => lot.item.id === item.id)) {
    return {values};
  }
  const {kind} = resolution.matches?.[0] ?? resolution;
  if (['document', 'carton', 'tote'].includes(kind)) {
    throw createTaskError('DOCUMENT_AS_LOT', details);
  }
  return isLabel(resolution)
    ? readLabel({...prompt, item}, resolution, details)
    : {
        values,
        question: findTextQuestion(
          context.draft,
          item,
          resolution,
          knownLots,
          details,
        ),
      };
}
