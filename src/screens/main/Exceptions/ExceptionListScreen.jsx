import {createError} from '@aisleworks/domain/common/errors.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import ReasonDialog from '../../../components/form/ReasonDialog.jsx';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {sendWrite} from '../../../redux/api.js';
import {showSuccessToast} from '../../../utils/toasts.js';
import {buildResolveRequest} from './ExceptionActions.jsx';
import ExceptionCard from './ExceptionCard.jsx';
import ReplacementOrderDialog from './ReplacementOrderDialog.jsx';

export const EXCEPTIONS_ICON = 'account-alert-outline';

function DeclineDialog({exception, onClose}) {
  const {t} = useTranslation('exceptions');
  const dispatch = useDispatch();
  const context = exception.transaction.type;

  async function declineApproval(reason) {
    const {transaction} = await dispatch(
      sendWrite(buildResolveRequest(exception, {action: 'decline', reason})),
    );
    if (transaction.declineReason !== reason) {
      throw createError('ALREADY_DONE');
    }
    showSuccessToast(
      t('declinedToast', {
        context,
        number: exception.refNumber ?? t('unorderedGoods'),
      }),
    );
  }

  return (
    <ReasonDialog
      title={t('declineTitle', {context})}
      message={t('declineMessage', {context, name: exception.userName})}
      presets={t('declinePresets', {context, returnObjects: true})}
      submitLabel={t('actions.decline')}
      onSubmit={declineApproval}
      onClose={onClose}
    />
  );
}

export default function ExceptionListScreen() {
  const {t} = useTranslation('exceptions');
  // The dialogs are outside the list, whose cards remount when a tablet is rotated.
  const [declineTarget, setDeclineTarget] = useState(null);
  const [replacementTarget, setReplacementTarget] = useState(null);
  return (
    <>
      <RecordListScreen
        isPolled
        isSearchable={false}
        title={t('title')}
        url="/stock-exceptions"
        presets={[
          {value: 'open', label: t('open')},
          {
            value: 'resolved',
            label: t('resolved'),
            params: {status: 'resolved'},
            empty: {icon: EXCEPTIONS_ICON, title: t('noneResolved')},
          },
        ]}
        renderRecord={exception => (
          <ExceptionCard
            exception={exception}
            onDecline={setDeclineTarget}
            onReplaceOrder={setReplacementTarget}
          />
        )}
        empty={{
          icon: EXCEPTIONS_ICON,
          title: t('empty'),
          message: t('emptyHint'),
        }}
      />
      {replacementTarget && (
        <ReplacementOrderDialog
          exception={replacementTarget}
          onClose={() => setReplacementTarget(null)}
        />
      )}
      {declineTarget && (
        <DeclineDialog
          exception={declineTarget}
          onClose={() => setDeclineTarget(null)}
        />
      )}
    </>
  );
}
