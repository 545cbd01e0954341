import {defineErrors} from '../../common/errors.js';

export const createProductionError = defineErrors({
  BOM_CYCLE: [409, 'An item cannot be made from itself: {{pathText}}.'],
  BOM_NOT_DRAFT: [
    409,
    'Revision {{revision}} of {{sku}} is {{status}} and cannot change. Start a new draft.',
  ],
  BOM_SUPERSEDED: [
    409,
    'The later revision {{currentRevision}} of {{sku}} is already released. Start a new draft.',
  ],
  NO_RELEASED_BOM: [409, '{{sku}} has no released bill of materials.'],
  WORK_ORDER_HAS_HISTORY: [
    409,
    '{{number}} has stock history and cannot be deleted.',
  ],
  OVER_ISSUE: [
    409,
    '{{qtyIssued}} of {{sku}} is more than the {{qtyRequired}} that {{number}} requires.',
  ],
  OVER_OUTPUT: [
    409,
    '{{qtyCompleted}} is more than the {{qtyPlanned}} planned for {{number}}.',
  ],
  PLAN_BELOW_OUTPUT: [
    409,
    '{{number}} has already made {{qtyCompleted}}. Plan at least that many.',
  ],
  NOT_ISSUED: [409, 'No {{stockName}} is issued to {{number}}.'],
  EXCEEDS_ISSUED: [
    409,
    'Only {{availableQty}} of {{stockName}} issued to {{number}}.',
  ],
  NO_COMPONENT_STOCK: [409, 'There is no {{stockName}} available to issue.'],
  COMPONENT_SHORT: [
    409,
    'This needs {{shortQty}} more {{sku}} than the recorded stock. Receive or count it first.',
  ],
  NO_OUTPUT: [409, 'Report some output before you complete {{number}}.'],
  NOT_ORDER_PRODUCT: [422, '{{number}} does not make {{sku}}.'],
  BIN_WITHOUT_COMPONENTS: [
    422,
    '{{binCode}} holds no component of {{number}}.',
  ],
  REQUIREMENT_LIMIT: [
    422,
    'Making this many {{sku}} would need more than {{limit}} of a component.',
  ],
});
