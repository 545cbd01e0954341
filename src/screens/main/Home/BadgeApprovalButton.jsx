import {useTranslation} from 'react-i18next';
import BadgeApprovalDialog from '../../../components/badges/BadgeApprovalDialog.jsx';
import DialogButton from '../../../components/base/DialogButton.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import TransactionLines from '../../../components/records/TransactionLines.jsx';
import useSession from '../../../hooks/session/useSession.js';

export default function BadgeApprovalButton({
  transaction: {id, lines, reason},
}) {
  const {t} = useTranslation('badges');
  const {isOnline} = useSession();
  return (
    <DialogButton
      isCompact
      icon="badge-account-horizontal-outline"
      label={t('approval.button')}
      disabled={!isOnline}
      renderDialog={onClose => (
        <BadgeApprovalDialog transactionId={id} onClose={onClose}>
          <TransactionLines
            lines={lines.map(line => ({qty: line.countedQty, ...line}))}
          />
          <KeyValueRow label={t('common:fields.reason')} value={reason} />
        </BadgeApprovalDialog>
      )}
    />
  );
}
