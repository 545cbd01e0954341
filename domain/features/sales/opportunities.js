import {defineFields, defineRecord} from '../../common/defineRecord.js';
import {
  codeField,
  createLinesField,
  decimalField,
  idField,
  makeOptional,
  nameField,
  noteField,
  quantityField,
} from '../../common/fields.js';
import {hasPermission} from '../../common/roles.js';
import {createItemLookups} from '../../common/sharedFields.js';
import {createUserNameLookup} from '../../common/users.js';
import {createSalesError} from './errors.js';
import {calculateTotals} from './totals.js';

export const WON_STAGE = 'Closed Won';
export const LAST_OPEN_STAGE = 'Negotiation';

/** The stages that the app offers. `stage` is free text, so that a CRM's own stages are kept. */
export const OPPORTUNITY_STAGES = [
  'Prospecting',
  'Qualification',
  'Proposal',
  LAST_OPEN_STAGE,
  WON_STAGE,
  'Closed Lost',
];

export const OPPORTUNITY_STATUSES = ['open', 'won', 'lost'];

export const OPPORTUNITY_DEFAULTS = {stage: OPPORTUNITY_STAGES[0], lines: []};

/** Returns `won` or `lost` for stages such as "Closed Won" and "lost", and otherwise `open`. */
export function getOpportunityStatus({stage}) {
  return (
    /^(?:closed[\W_]*)?(won|lost)$/.exec(stage.toLowerCase())?.[1] ?? 'open'
  );
}

/** Returns the sum of the lines, or the estimated `amount` while there are none. */
export function getOpportunityAmount({lines, amount}) {
  return lines.length > 0 ? calculateTotals({lines}).total : (amount ?? 0);
}

export function hasOpportunityAccess(user, ownerId) {
  return (
    ownerId === user.id ||
    hasPermission(user, 'manage') ||
    Boolean(user.isAuditing)
  );
}

export function assertOpportunityAccess(user, {ownerId}) {
  if (!hasOpportunityAccess(user, ownerId)) {
    throw createSalesError('OTHER_OWNER');
  }
}

const lineFields = defineFields({
  id: {schema: idField.optional()},
  itemId: {schema: idField},
  qty: {schema: quantityField},
  price: {schema: makeOptional(decimalField), permission: 'viewPrices'},
  ...createItemLookups(),
  listPrice: {
    lookup: ['itemId', 'items', 'unitPrice'],
    permission: 'viewPrices',
  },
});

export const opportunityRecord = defineRecord({
  collection: 'opportunities',
  label: 'opportunity',
  fields: {
    name: {schema: nameField},
    externalId: {schema: makeOptional(codeField)},
    customerId: {schema: idField},
    customerName: {lookup: ['customerId', 'customers', 'name']},
    ownerId: {schema: makeOptional(idField)},
    ownerName: {lookup: createUserNameLookup('ownerId')},
    stage: {schema: codeField.optional()},
    amount: {schema: makeOptional(decimalField), permission: 'viewPrices'},
    note: {schema: makeOptional(noteField)},
    lines: {
      schema: createLinesField(lineFields.inputSchema, 0).optional(),
      child: lineFields,
    },
  },
});

export const opportunityLineSchema = lineFields.inputSchema;
export const opportunityInputSchema = opportunityRecord.inputSchema;
