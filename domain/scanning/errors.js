import {defineErrors} from '../common/errors.js';

export const createTaskError = defineErrors({
  UNKNOWN_CODE: [422, '{{value}}'],
  EMPTY_TOTE: [422, 'No picked order is in {{value}}.'],
  UNEXPECTED_CODE: [422, '{{value}} cannot be used here.'],
  ITEM_REQUIRED: [
    422,
    'This barcode names no item. Scan the one with the item first.',
  ],
  PREVIOUS_ACTION_UNSAVED: [
    409,
    'The last action was not saved, so the scans after it did not count. Finish it, then repeat them.',
  ],
  DOCUMENT_AS_LOT: [
    422,
    '{{value}} is the number of an order or carton, not a {{tracking}} number.',
  ],
  LABEL_WITHOUT_LOT: [
    422,
    'This barcode holds no {{tracking}} number of {{sku}}.',
  ],
  UNIT_MISMATCH: [
    422,
    'The label states {{qty}} {{uom}}, but {{sku}} is kept in {{itemUom}}. Type the quantity.',
  ],
  BIN_REQUIRED: [422, 'Scan the bin before the items.'],
  PICK_BIN_REQUIRED: [422, 'Scan bin {{binCode}} before the item.'],
  WRONG_BIN: [422, 'You scanned {{scannedCode}}. Go to {{binCode}}.'],
  WRONG_ITEM: [422, 'You scanned {{scannedSku}}. Pick {{sku}}.'],
  ITEM_FULLY_PICKED: [
    422,
    'You already have enough {{scannedSku}}. Put this one back.',
  ],
  NOTHING_TO_PICK: [422, 'There is nothing more to pick for this order.'],
  PALLET_ALREADY_SCANNED: [
    422,
    'Pallet {{palletCode}} has already been scanned, and is not counted again.',
  ],
  PALLET_IN_PROGRESS: [
    422,
    'Confirm or clear these scans before you go on to another bin or pallet.',
  ],
  SAME_PALLET: [422, 'The stock is already on pallet {{palletCode}}.'],
  BIN_IN_PROGRESS: [
    422,
    'Confirm or clear the work in {{binCode}} before you scan another bin.',
  ],
});

/** A question is a refusal that the user can overrule. */
export const createQuestion = defineErrors({
  OTHER_PRODUCT_LABEL: [
    422,
    '{{lotOrSerial}} is from the label of a product other than {{sku}}.',
  ],
  OTHER_ITEM_LOT: [
    422,
    '{{value}} is a lot or serial of {{otherSku}}, not of {{sku}}.',
  ],
  BIN_OR_ITEM_CODE: [422, 'This is the code of a bin or an item.'],
  OTHER_BARCODE: [
    422,
    '{{value}} looks like a product number, a pallet number or a web address.',
  ],
  INVALID_LABEL: [422, '{{value}} looks like a damaged or misprinted label.'],
  FRACTIONAL_PIECES: [
    422,
    '{{sku}} is counted in {{uom}}, and {{qty}} is not a whole number.',
  ],
  QUANTITY_REPLACED: [
    422,
    'You already have {{scannedQty}} of {{stockName}}. Saving makes it {{qty}} in total.',
  ],
  PENDING_SCAN: [
    422,
    'Your scan of {{sku}} has no {{tracking}} number yet, so it is not counted.',
  ],
  UNUSED_BIN: [
    422,
    'You scanned {{binCode}} but no goods after it, so nothing goes there.',
  ],
  RESTRICTED_TRANSFER: [
    409,
    '{{reason}}\n\nIt cannot be used in {{toWarehouseName}} either.',
  ],
  NOT_SENT_YET: [
    409,
    'This device does not know yet that {{warehouseName}} sent {{stockName}}. The receipt goes into stock as soon as their dispatch is recorded.',
  ],
  RESTRICTED_RESTOCK: [
    409,
    '{{reason}}\n\nBack on the shelf it still cannot be used, and it could be taken by mistake.',
  ],
});
