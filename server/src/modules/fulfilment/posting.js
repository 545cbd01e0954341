import {foldCase} from '@aisleworks/domain/common/codes.js';
import {getQtyToPick} from '@aisleworks/domain/features/fulfilment/pick.js';
import {getBackorderPrefix} from '@aisleworks/domain/features/fulfilment/shipment.js';
import {queryInChunks} from '../../database/bulk.js';
import {escapeLikePattern} from '../../records/search.js';
import {loadBatchMemberships} from './batchProgress.js';

export default {
  async prefetchRecords(trx, {transactions}) {
    await loadBatchMemberships(
      trx,
      transactions.flatMap(({type, refId}) => (type === 'pick' ? refId : [])),
    );
  },

  /** Loads the numbers that the backorder of a short shipment must avoid. */
  async loadRecords(trx, {state, transactions}) {
    const shortOrders = transactions
      .filter(({type}) => type === 'shipment')
      .map(({refId}) => state.get('salesOrders', refId))
      .filter(order => order?.lines.some(line => getQtyToPick(line) > 0));
    const numbers = await queryInChunks(shortOrders, orders =>
      trx('sales_orders')
        .where(query =>
          orders.forEach(order =>
            query.orWhereRaw('number LIKE ?', [
              `${escapeLikePattern(getBackorderPrefix(order))}%`,
            ]),
          ),
        )
        .pluck('number'),
    );
    return {orderNumbers: numbers.map(number => ({id: foldCase(number)}))};
  },
};
