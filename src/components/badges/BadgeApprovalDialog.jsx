import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import useScannedBadge from '../../hooks/scan/useScannedBadge.js';
import {approveWithBadge} from '../../redux/badges/badgeActions.js';
import {showSuccessToast} from '../../utils/toasts.js';
import AppDialog from '../base/AppDialog.jsx';
import BadgeForm from './BadgeForm.jsx';

/** Lets a supervisor approve the waiting transaction `transactionId`, which `children` describe. */
export default function BadgeApprovalDialog({
  transactionId,
  onClose,
  children,
}) {
  const {t} = useTranslation('badges', {keyPrefix: 'approval'});
  const dispatch = useDispatch();
  const badge = useScannedBadge();

  async function submitApproval(credentials) {
    await dispatch(approveWithBadge(transactionId, credentials));
    showSuccessToast(t('done'));
    onClose();
  }

  return (
    <AppDialog title={t('button')} onClose={onClose}>
      {children}
      <BadgeForm
        badge={badge}
        prompt={t('prompt')}
        submitLabel={t('submit')}
        onSubmit={submitApproval}
      />
    </AppDialog>
  );
}
