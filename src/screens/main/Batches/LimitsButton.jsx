import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import DialogButton from '../../../components/base/DialogButton.jsx';
import useSession from '../../../hooks/session/useSession.js';
import {sendWrite} from '../../../redux/api.js';
import {sendRequest} from '../../../redux/requests.js';
import {showSuccessToast} from '../../../utils/toasts.js';
import LimitsDialog from './LimitsDialog.jsx';

export default function LimitsButton() {
  const {t} = useTranslation('batches');
  const dispatch = useDispatch();
  const {user, isOnline} = useSession();

  async function saveLimits(batchLimits) {
    const url = `/warehouses/${user.warehouseId}`;
    const {version} = await dispatch(sendRequest({url}));
    await dispatch(
      sendWrite({method: 'PATCH', url, data: {version, batchLimits}}),
    );
    showSuccessToast(t('common:form.saved'));
  }

  return (
    <DialogButton
      isCompact
      variant="outline"
      icon="tune-variant"
      label={t('common:fields.batchLimits')}
      disabled={!isOnline}
      renderDialog={onClose => (
        <LimitsDialog
          title={t('common:fields.batchLimits')}
          message={t('limitsMessage')}
          submitLabel={t('common:save')}
          onSubmit={saveLimits}
          onClose={onClose}
        />
      )}
    />
  );
}
