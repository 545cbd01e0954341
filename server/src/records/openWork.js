import {OPEN_WORK_ORDER_STATUSES} from '@aisleworks/domain/features/production/workOrders.js';
import {OPEN_PURCHASE_ORDER_STATUSES} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {PICK_UP_STATUSES} from '@aisleworks/domain/features/rentals/bookings.js';
import {OUT_STATES} from '@aisleworks/domain/features/rentals/units.js';
import {OPEN_QUOTE_STATUSES} from '@aisleworks/domain/features/sales/quotes.js';
import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {OPEN_TRANSFER_STATUSES} from '@aisleworks/domain/features/transfers/transferOrders.js';

// The usages (see usages.js) of each type of master record.

const BOMS = {
  kind: 'boms',
  table: 'bom_revisions',
  statuses: ['draft', 'released'],
  nameColumn: '(SELECT sku FROM items WHERE items.id = bom_revisions.itemId)',
};
const SALES_ORDERS = {
  kind: 'salesOrders',
  table: 'sales_orders',
  statuses: UNSHIPPED_STATUSES,
  permission: 'sell',
};
const QUOTES = {
  kind: 'quotes',
  table: 'quotes',
  statuses: OPEN_QUOTE_STATUSES,
  permission: 'sell',
};
const OPPORTUNITIES = {
  kind: 'opportunities',
  table: 'opportunities',
  statuses: ['open'],
  nameColumn: 'name',
};
const PURCHASE_ORDERS = {
  kind: 'purchaseOrders',
  table: 'purchase_orders',
  statuses: ['draft', ...OPEN_PURCHASE_ORDER_STATUSES],
  permission: 'purchase',
};
const WORK_ORDERS = {
  kind: 'workOrders',
  table: 'work_orders',
  statuses: ['draft', ...OPEN_WORK_ORDER_STATUSES],
};
const RENTAL_UNITS = {
  kind: 'rentalUnits',
  table: 'rental_units',
  statusColumn: 'state',
  statuses: OUT_STATES,
  nameColumn: 'serial',
  permission: 'rent',
};
const RENTAL_BOOKINGS = {
  kind: 'rentalBookings',
  table: 'rental_bookings',
  statuses: PICK_UP_STATUSES,
  permission: 'rent',
};
const SUBSCRIPTIONS = {
  kind: 'subscriptions',
  table: 'subscriptions',
  statuses: ['active'],
  permission: 'sell',
};

export const ITEM_USAGES = [
  BOMS,
  {
    ...BOMS,
    kind: 'parentBoms',
    lines: ['bom_lines', 'bomRevisionId'],
    column: 'componentItemId',
  },
  {...SALES_ORDERS, lines: ['sales_order_lines', 'orderId']},
  {...PURCHASE_ORDERS, lines: ['purchase_order_lines', 'orderId']},
  WORK_ORDERS,
  {
    ...WORK_ORDERS,
    kind: 'parentWorkOrders',
    lines: ['work_order_components', 'orderId'],
  },
  {
    kind: 'transferOrders',
    table: 'transfer_orders',
    statuses: OPEN_TRANSFER_STATUSES,
    lines: ['transfer_order_lines', 'orderId'],
  },
  {...QUOTES, lines: ['quote_lines', 'quoteId']},
  {...OPPORTUNITIES, lines: ['opportunity_lines', 'opportunityId']},
  RENTAL_UNITS,
  {...RENTAL_BOOKINGS, lines: ['rental_booking_lines', 'bookingId']},
  {...SUBSCRIPTIONS, lines: ['subscription_lines', 'subscriptionId']},
].map(usage => ({column: 'itemId', ...usage}));

export const CUSTOMER_USAGES = [
  SALES_ORDERS,
  QUOTES,
  OPPORTUNITIES,
  RENTAL_UNITS,
  RENTAL_BOOKINGS,
  SUBSCRIPTIONS,
].map(usage => ({...usage, column: 'customerId'}));

export const SUPPLIER_USAGES = [{...PURCHASE_ORDERS, column: 'supplierId'}];
