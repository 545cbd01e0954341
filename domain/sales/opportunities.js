import {z} from 'zod';
import {
  codeField,
  createLinesField,
  decimalField,
  idField,
  makeOptional,
  nameField,
  noteField,
  quantityField,
} from '../fields.js';
import {hasPermission} from '../roles.js';
import {createSalesError} from './errors.js';
import {calculateTotals} from './totals.js';

export const WON_STAGE = 'Closed Won';

/** The stages that the app offers. `stage` is free text, so that a CRM's own stages are kept. */
export const OPPORTUNITY_STAGES = [
  'Prospecting',
  'Qualification',
  'Proposal',
  'Negotiation',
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
  return ownerId === user.id || hasPermission(user, 'manage');
}

export function assertOpportunityAccess(user, {ownerId}) {
  if (!hasOpportunityAccess(user, ownerId)) {
    throw createSalesError('OTHER_OWNER');
  }
}

export const opportunityLineSchema = z.object({
  itemId: idField,
  qty: quantityField,
  price: makeOptional(decimalField),
});

export const opportunityInputSchema = z.object({
  name: nameField,
  customerId: idField,
  stage: codeField.optional(),
  externalId: makeOptional(codeField),
  ownerId: makeOptional(idField),
  amount: makeOptional(decimalField),
  note: makeOptional(noteField),
  lines: createLinesField(opportunityLineSchema, 0).optional(),
});
