import {SALES_ORDER_ACTIONS} from '@aisleworks/domain/features/sales/salesOrders.js';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import WriteButton from '../../../components/records/WriteButton.jsx';
import {sendRequest} from '../../../redux/requests.js';
import {formatQty} from '../../../utils/format.js';

const MAX_LISTED_LOSS_COUNT = 30;

export default function PrioritizeButton({
  order: {id, number, status, isPrioritized},
}) {
  const {t} = useTranslation('reservations');
  const dispatch = useDispatch();
  const url = `/sales-orders/${id}`;

  async function buildQuestion() {
    const {data: losses} = await dispatch(
      sendRequest({url: `${url}/priority-impact`}),
    );
    const unlistedCount = losses.length - MAX_LISTED_LOSS_COUNT;
    const messageLines = [
      t(losses.length > 0 ? 'lossesIntro' : 'noLosses'),
      ...losses
        .slice(0, MAX_LISTED_LOSS_COUNT)
        .map(({refNumber, sku, qty}) =>
          t('loss', {refNumber, sku, qty: formatQty(qty)}),
        ),
      unlistedCount > 0 && t('moreLosses', {count: unlistedCount}),
    ];
    return {
      title: t('prioritizeTitle', {number}),
      message: compact(messageLines).join('\n'),
    };
  }

  return SALES_ORDER_ACTIONS.prioritize.includes(status) ? (
    <WriteButton
      isCompact
      variant="outline"
      icon={isPrioritized ? 'flag-off-outline' : 'flag-outline'}
      label={t(isPrioritized ? 'deprioritize' : 'prioritize')}
      request={{url: `${url}/${isPrioritized ? 'deprioritize' : 'prioritize'}`}}
      question={!isPrioritized && buildQuestion}
    />
  ) : null;
}
