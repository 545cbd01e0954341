import {OPEN_QUOTE_STATUSES} from '@aisleworks/domain/features/sales/quotes.js';
import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';

export const QUOTE_STAGES = [...OPEN_QUOTE_STATUSES, 'converted'];
export const SALES_ORDER_STAGES = [...UNSHIPPED_STATUSES, 'shipped'];
