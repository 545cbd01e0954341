import {findHandler} from '@aisleworks/domain/transactions.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Badge from '../../../components/base/Badge.jsx';
import ReasonDialog from '../../../components/form/ReasonDialog.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useTransactionWriter from '../../../hooks/records/useTransactionWriter.js';
import useLayout from '../../../hooks/session/useLayout.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeTransaction} from '../../../utils/describeStock.js';
import {showSuccessToast} from '../../../utils/toasts.js';

function ReversalDialog({entry, onClose}) {
  const {t} = useTranslation('items');
  const writeTransaction = useTransactionWriter();
  const {state} = useWarehouse();
  const {data: original} = useResource(`/stock-txns/${entry.txnId}`);

  async function reverseTransaction(reason) {
    await writeTransaction({type: 'reversal', refId: entry.txnId, reason});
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

/** A manager's button that reverses the transaction of a ledger `entry`, or the badge of a reversed one. */
export default function ReversalButton({entry}) {
  const {t} = useTranslation('items');
  const {isWide} = useLayout();
  const {isPermitted} = useSession();
  const [isReversing, setIsReversing] = useState(false);
  const canReverse =
    isPermitted('manage') &&
    findHandler(entry).isReversible &&
    entry.refType !== 'stockTxn' &&
    !entry.reversedById;
  return (
    <>
      {entry.reversedById ? (
        <Badge icon="undo" label={t('history.reversed')} />
      ) : null}
      {canReverse && (
        <AppButton
          isCompact
          variant={isWide ? 'text' : 'outline'}
          label={t('history.reverse')}
          onPress={() => setIsReversing(true)}
        />
      )}
      {isReversing && (
        <ReversalDialog entry={entry} onClose={() => setIsReversing(false)} />
      )}
    </>
  );
}
