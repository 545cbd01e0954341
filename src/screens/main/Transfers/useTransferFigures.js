import {useTranslation} from 'react-i18next';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatTotalQty} from '../../../utils/describeStock.js';

/** Returns `listFigures(lines)`: the quantity strip of a transfer order's lines. */
export default function useTransferFigures() {
  const {t} = useTranslation('transfers');
  const {state} = useWarehouse();
  return lines =>
    ['qtyOrdered', 'qtyToSend', 'qtyInTransit', 'qtyReceived'].map(field => [
      t(`quantities.${field}`),
      formatTotalQty(lines, state, line => line[field]),
    ]);
}
