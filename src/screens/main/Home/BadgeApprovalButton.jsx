import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import BadgeApprovalDialog from '../../../components/badges/BadgeApprovalDialog.jsx';
import AppButton from '../../../components/base/AppButton.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import TransactionLines from '../../../components/records/TransactionLines.jsx';
import useSession from '../../../hooks/session/useSession.js';

export default function BadgeApprovalButton({
  transaction: {id, lines, reason},
}) {
  const {t} = useTranslation('badges');
  const {isOnline} = useSession();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppButton
        isCompact
        icon="badge-account-horizontal-outline"
        label={t('approval.button')}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BadgeApprovalDialog
          transactionId={id}
          onClose={() => setIsOpen(false)}>
          <TransactionLines
            lines={lines.map(line => ({qty: line.countedQty, ...line}))}
          />
          <KeyValueRow label={t('common:fields.reason')} value={reason} />
        </BadgeApprovalDialog>
      )}
    </>
  );
}
