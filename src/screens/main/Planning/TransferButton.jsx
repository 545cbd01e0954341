import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import WriteButton from '../../../components/records/WriteButton.jsx';
import {formatQty} from '../../../utils/format.js';
import {showSuccessToast} from '../../../utils/toasts.js';
import {buildDraftRequest} from './usePlanningDrafts.js';
import {getPlanningListName} from './usePlanningList.js';

export function describeSuggestedTransfer(t, {suggestedTransfer: transfer}) {
  return (
    transfer &&
    t('planning:transfer.source', {
      qty: formatQty(transfer.qty),
      name: transfer.warehouseName,
    })
  );
}

/** Orders the suggested transfers of `itemIds`. The server calculates them again, so a repeat orders nothing twice. */
export default function TransferButton({itemIds, onOrdered, ...buttonProps}) {
  const {t} = useTranslation('planning');
  const list = getPlanningListName(useRoute());

  function reportOrders({transferOrders}) {
    showSuccessToast(
      t('transfer.ordered', {
        count: transferOrders.length,
        number: transferOrders[0]?.number,
      }),
    );
    onOrdered?.();
  }

  return (
    <WriteButton
      isCompact
      variant="outline"
      icon="home-switch-outline"
      request={{
        ...buildDraftRequest(list, {itemIds}),
        url: '/planning/transfers',
      }}
      onSuccess={reportOrders}
      {...buttonProps}
    />
  );
}
