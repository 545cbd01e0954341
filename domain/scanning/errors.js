import {defineErrors} from '../common/errors.js';

export const createTaskError = defineErrors({
  UNKNOWN_CODE: [422, '{{value}}'],
  UNEXPECTED_CODE: [422, '{{value}} cannot be used here.'],
  BIN_REQUIRED: [422, 'Scan the bin before the items.'],
  PICK_BIN_REQUIRED: [422, 'Scan bin {{binCode}} before the item.'],
  WRONG_BIN: [422, 'You scanned {{scannedCode}}. Go to {{binCode}}.'],
  WRONG_ITEM: [422, 'You scanned {{scannedSku}}. Pick {{sku}}.'],
  ITEM_FULLY_PICKED: [
    422,
    'You already have enough {{scannedSku}}. Put this one back.',
  ],
  NOTHING_TO_PICK: [422, 'There is nothing more to pick for this order.'],
  BIN_IN_PROGRESS: [
    422,
    'Confirm or clear the work in {{binCode}} before you scan another bin.',
  ],
});
