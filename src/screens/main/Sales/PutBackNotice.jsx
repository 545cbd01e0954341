import {
  hasPutBacks,
  listPutBacks,
} from '@aisleworks/domain/features/fulfilment/putBacks.js';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/base/Notice.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatQty} from '../../../utils/format.js';

/** Lists what the warehouse has yet to put back since `order` was amended. */
export default function PutBackNotice({order}) {
  const {t} = useTranslation('sales');
  const {state} = useWarehouse();
  return hasPutBacks(order) ? (
    <Notice
      tone="warning"
      title={t('order.awaitsPutBack')}
      message={listPutBacks(order)
        .map(
          ({itemId, qty}) =>
            `${formatQty(qty)} × ${state.get('items', itemId)?.name ?? t('common:lines.deletedItem')}`,
        )
        .join(', ')}
    />
  ) : null;
}
