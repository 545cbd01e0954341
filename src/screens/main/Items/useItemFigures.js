import {
  subtractDecimals,
  sumDecimals,
} from '@aisleworks/domain/common/decimal.js';
import {
  getAvailableQty,
  isUsableBalance,
} from '@aisleworks/domain/ledger/availability.js';
import {useTranslation} from 'react-i18next';
import useResource from '../../../hooks/records/useResource.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

/** Returns the headline quantities of an item, or of one lot or serial. Only Incoming needs the server. */
export default function useItemFigures({item, lotOrSerial, balances}) {
  const {t} = useTranslation('items');
  const {state, today} = useWarehouse();
  const {data} = useResource(!lotOrSerial && '/availability', {
    params: {itemIds: item.id},
  });
  const usableStock = balances.filter(balance =>
    isUsableBalance(state, balance, today),
  );
  const onHand = [t('onHand'), sumDecimals(balances)];
  if (lotOrSerial) {
    return [onHand, [t('usable'), sumDecimals(usableStock)]];
  }

  const availableQty = getAvailableQty(state, {itemId: item.id}, today);
  const pickedStock = balances.filter(
    ({binId}) => state.get('bins', binId).kind === 'staging',
  );
  return [
    onHand,
    [
      t('common:fields.reservedQty'),
      subtractDecimals(
        sumDecimals([...usableStock, ...pickedStock]),
        availableQty,
      ),
    ],
    [t('common:fields.availableQty'), availableQty],
    [t('common:fields.incomingQty'), data?.data[0].incomingQty ?? '–'],
  ];
}
