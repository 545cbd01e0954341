import {summarizeBalances} from '@aisleworks/domain/ledger/balanceSummaries.js';
import {getSystemBin} from '@aisleworks/domain/ledger/bins.js';
import {formatLotCode} from '../../utils/describeStock.js';

/** Returns the rows and columns of a WorkPanel for the stock in the system bin of `kind`. */
export function defineBinStockPanel(kind) {
  return {
    listRecords: ({state, warehouseId}) =>
      summarizeBalances(
        state,
        'binId',
        getSystemBin(state, warehouseId, kind).id,
      ),
    listColumns({t, state}) {
      const getItem = balance => state.get('items', balance.itemId);
      return [
        {name: 'sku', type: 'code', render: balance => getItem(balance).sku},
        {name: 'itemName', render: balance => getItem(balance).name},
        {
          name: 'lotOrSerial',
          label: t('home:columns.lotOrSerial'),
          width: 120,
          render: formatLotCode,
        },
        {name: 'qty', type: 'number'},
      ];
    },
  };
}
