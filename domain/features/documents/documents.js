import {z} from 'zod';
import {emailField, makeOptional, noteField} from '../../common/fields.js';
import {SALES_ORDER_ACTIONS} from '../sales/salesOrders.js';

export const PICK_LIST_STATUSES = SALES_ORDER_ACTIONS.pick;
export const PACKING_SLIP_STATUSES = ['packed', 'shipped'];

export const documentEmailSchema = z.object({
  to: emailField,
  message: makeOptional(noteField),
});
