import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {listUsableStock} from '@aisleworks/domain/ledger/availability.js';
import {useTranslation} from 'react-i18next';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

/** Returns the headline quantities of an item, or of one lot or serial, from the replica. */
export default function useItemFigures({item, lotOrSerial, balances}) {
  const {t} = useTranslation('items');
  const {state, today} = useWarehouse();
  const availableStock = listUsableStock(state, item.id, today).filter(
    stock => !lotOrSerial || stock.lotOrSerial === lotOrSerial,
  );
  return [
    [t('onHand'), sumDecimals(balances)],
    [t('available'), sumDecimals(availableStock)],
    [t('common:fields.reorderPoint'), item.reorderPoint],
  ];
}
