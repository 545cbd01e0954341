import {foldCase} from '@aisleworks/domain/common/codes.js';
import {listIncomingSerials} from '@aisleworks/domain/features/serials/shippedSerials.js';
import {findHandler} from '@aisleworks/domain/transactions.js';
import {findShippingOrders} from './repository.js';

export default {
  /** Loads the orders that shipped an incoming serial. A serial without a lot record is new, and costs no query. */
  async loadRecords(trx, {state, transactions}) {
    const lines = transactions
      .filter(
        transaction =>
          findHandler(transaction).schema.shape.shippedSerialsConfirmed,
      )
      .flatMap(transaction => transaction.lines);
    const lots = listIncomingSerials(state, lines).flatMap(line =>
      state.find('lots', 'foldedCode', foldCase(line.lotOrSerial)),
    );
    return lots.length > 0
      ? {salesOrders: await findShippingOrders(trx, lots, state)}
      : {};
  },
};
