import {idField} from '../../common/fields.js';
import {
  createReferenceShape,
  createTransactionSchema,
} from '../../ledger/schemas.js';
import {SALES_ORDER_ACTIONS} from '../sales/salesOrders.js';
import {createFulfilmentError} from './errors.js';

export default {
  schema: createTransactionSchema('unpack', {
    ...createReferenceShape('salesOrder'),
    cartonId: idField,
  }),
  permission: 'fulfil',

  applyEffects(posting, transaction) {
    const order = posting.getOrder(transaction, SALES_ORDER_ACTIONS.unpack);
    const cartons = order.cartons.filter(
      carton => carton.id !== transaction.cartonId,
    );
    if (cartons.length === order.cartons.length) {
      throw createFulfilmentError('UNKNOWN_CARTON', {number: order.number});
    }
    const status = order.status === 'packed' ? 'packing' : order.status;
    posting.state.put('salesOrders', {...order, cartons, status});
  },
};
