import {subtractDecimals} from '@aisleworks/domain/common/decimal.js';
import {findHandler} from '@aisleworks/domain/transactions.js';
import {memoize} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import ReasonDialog from '../../../components/form/ReasonDialog.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {sendWrite} from '../../../redux/api.js';
import {
  describeLot,
  describeTransaction,
} from '../../../utils/describeStock.js';
import {
  formatQtyChange,
  formatTimestamp,
  joinDetails,
} from '../../../utils/format.js';
import {showSuccessToast} from '../../../utils/toasts.js';

function ReversalDialog({entry, onClose}) {
  const {t} = useTranslation('items');
  const dispatch = useDispatch();
  const {state} = useWarehouse();
  const {data: original} = useResource(`/stock-txns/${entry.txnId}`);
  // A retry repeats its id. A corrected reason gets another, so it is not taken for a replay.
  const [getTransactionId] = useState(() => memoize(() => createUuid()));

  async function reverseTransaction(reason) {
    await dispatch(
      sendWrite({
        url: '/stock-txns',
        data: {
          id: getTransactionId(reason),
          type: 'reversal',
          refId: entry.txnId,
          reason,
        },
      }),
    );
    showSuccessToast(t('history.reversed'));
  }

  const message = t('history.reverseMessage', {
    action: describeTransaction(state, original ?? {type: entry.type}).title,
  });
  return (
    <ReasonDialog
      title={t('history.reverseTitle')}
      message={message}
      submitLabel={t('history.reverse')}
      onSubmit={reverseTransaction}
      onClose={onClose}
    />
  );
}

export default function LedgerEntryCard({item, entry}) {
  const {t} = useTranslation('items');
  const {isPermitted} = useSession();
  const [isReversing, setIsReversing] = useState(false);
  const canReverse =
    isPermitted('manage') &&
    findHandler(entry).isReversible &&
    entry.refType !== 'stockTxn' &&
    !entry.reversedById;
  return (
    <Card
      title={joinDetails(
        t(`common:transactionTypes.${entry.type}`),
        entry.refNumber,
      )}
      subtitle={joinDetails(formatTimestamp(entry.occurredAt), entry.userName)}
      trailing={
        entry.reversedById ? (
          <Badge icon="undo" label={t('history.reversed')} />
        ) : (
          canReverse && (
            <AppButton
              isCompact
              variant="outline"
              label={t('history.reverse')}
              onPress={() => setIsReversing(true)}
            />
          )
        )
      }>
      <QuantityStrip
        values={[
          [
            t('history.before'),
            subtractDecimals(entry.balanceAfter, entry.qtyChange),
          ],
          entry.qtyChange === 0
            ? [t('history.moved'), entry.qty]
            : [t('history.change'), formatQtyChange(entry.qtyChange)],
          [t('history.balance'), entry.balanceAfter],
        ]}
      />
      <AppText variant="caption">
        {joinDetails(
          [entry.fromBinCode, entry.toBinCode].filter(Boolean).join(' → '),
          describeLot(item, entry),
          entry.qty === 0 && t('history.costOnly'),
          entry.reason,
        )}
      </AppText>
      {isReversing && (
        <ReversalDialog entry={entry} onClose={() => setIsReversing(false)} />
      )}
    </Card>
  );
}
