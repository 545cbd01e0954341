import {getLotId} from '@aisleworks/domain/common/codes.js';
import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import RestrictionBadge from '../../../components/base/RestrictionBadge.jsx';
import {formatLotCode} from '../../../utils/describeStock.js';
import {formatDate, formatQtyWithUnit} from '../../../utils/format.js';

/** Returns the pallet, lot, expiry and restriction columns that `balances` have values for, and the quantity column. */
export function listBalanceColumns({state, today}, balances) {
  const getExpiryDate = balance =>
    balance.expiryDate ?? state.get('lots', getLotId(balance))?.expiryDate;
  const getRestriction = balance => getStockRestriction(state, balance, today);
  return [
    balances.some(balance => balance.palletCode) && {
      name: 'palletCode',
      width: 170,
    },
    balances.some(balance => balance.lotOrSerial) && {
      name: 'lotOrSerial',
      width: balances.some(balance => balance.otherSerialCount) ? 250 : 130,
      render: formatLotCode,
    },
    balances.some(getExpiryDate) && {
      name: 'expiryDate',
      width: 130,
      render: balance => formatDate(getExpiryDate(balance)),
    },
    balances.some(getRestriction) && {
      name: 'status',
      width: 150,
      render: balance => <RestrictionBadge code={getRestriction(balance)} />,
    },
    {
      name: 'qty',
      type: 'number',
      width: 110,
      render: ({qty, itemId}) =>
        formatQtyWithUnit(qty, state.get('items', itemId).uom),
    },
  ];
}
