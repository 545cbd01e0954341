import {AWAITING_APPROVAL} from '@aisleworks/domain/ledger/records.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import ReasonDialog from '../../../components/form/ReasonDialog.jsx';
import RecordListScreen from '../../../components/records/RecordListScreen.jsx';
import {sendWrite} from '../../../redux/api.js';
import {showSuccessToast} from '../../../utils/toasts.js';
import {MENU_ICONS} from '../Manage/menuEntries.js';
import ApprovalCard from './ApprovalCard.jsx';

function DeclineDialog({receipt, order, onClose}) {
  const {t} = useTranslation('manage', {keyPrefix: 'approvals'});
  const dispatch = useDispatch();

  async function declineReceipt(reason) {
    await dispatch(
      sendWrite({
        url: `/stock-txns/${receipt.id}/decline`,
        data: {reason},
        expectedValues: {status: 'declined'},
      }),
    );
    showSuccessToast(t('declinedToast', {number: order.number}));
  }

  return (
    <ReasonDialog
      title={t('declineTitle')}
      message={t('declineMessage', {name: receipt.userName})}
      presets={t('declinePresets', {returnObjects: true})}
      submitLabel={t('decline')}
      onSubmit={declineReceipt}
      onClose={onClose}
    />
  );
}

export default function ApprovalListScreen() {
  const {t} = useTranslation('manage', {keyPrefix: 'approvals'});
  // The dialog is outside the list, whose cards remount when a tablet is rotated.
  const [declineTarget, setDeclineTarget] = useState(null);
  const icon = MENU_ICONS.approvals;
  return (
    <>
      <RecordListScreen
        isPolled
        isSearchable={false}
        title={t('title')}
        url="/stock-txns"
        filters={[
          {
            value: 'awaitingApproval',
            label: t('awaitingApproval'),
            params: {status: AWAITING_APPROVAL},
          },
          {
            value: 'declined',
            label: t('declined'),
            params: {status: 'declined'},
            empty: {icon, title: t('noneDeclined')},
          },
        ]}
        renderRecord={receipt => (
          <ApprovalCard receipt={receipt} onDecline={setDeclineTarget} />
        )}
        empty={{icon, title: t('empty'), message: t('emptyHint')}}
      />
      {declineTarget && (
        <DeclineDialog
          {...declineTarget}
          onClose={() => setDeclineTarget(null)}
        />
      )}
    </>
  );
}
