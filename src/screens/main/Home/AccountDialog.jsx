import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';
import AppDialog from '../../../components/base/AppDialog.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import useCanSwitchWarehouse from '../../../hooks/session/useCanSwitchWarehouse.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {retireSession} from '../../../redux/auth/authSlice.js';
import {selectOpenEntries} from '../../../redux/queue/queueSlice.js';
import {describeRoles} from '../../../utils/describeRoles.js';
import WarehouseDialog from './WarehouseDialog.jsx';

export default function AccountDialog({onClose}) {
  const {t} = useTranslation('home');
  const dispatch = useDispatch();
  const {user, isOnline} = useSession();
  const canSwitchWarehouse = useCanSwitchWarehouse();
  const {warehouse} = useWarehouse();
  const [isChoosingWarehouse, setIsChoosingWarehouse] = useState(false);
  const unsentCount = useSelector(selectOpenEntries).filter(
    entry => entry.user.id === user.id,
  ).length;

  if (isChoosingWarehouse) {
    return <WarehouseDialog onClose={onClose} />;
  }
  return (
    <AppDialog
      title={t('account.title')}
      closeLabel={t('common:close')}
      onClose={onClose}
      actions={
        <AppButton
          isCompact
          icon="logout"
          label={t('auth:signOut')}
          onPress={() => dispatch(retireSession())}
        />
      }>
      <KeyValueRow label={t('common:fields.email')} value={user.email} />
      <KeyValueRow
        label={t('common:fields.role')}
        value={describeRoles(user)}
      />
      <KeyValueRow
        label={t('common:fields.warehouseName')}
        value={warehouse.name}
      />
      {canSwitchWarehouse && (
        <AppButton
          isCompact
          variant="outline"
          icon="warehouse"
          label={t('account.switchWarehouse')}
          disabled={!isOnline}
          onPress={() => setIsChoosingWarehouse(true)}
        />
      )}
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          message={t('account.unsent', {count: unsentCount})}
        />
      )}
      {!isOnline && !user.badgeId && (
        <Notice tone="warning" message={t('account.offline')} />
      )}
    </AppDialog>
  );
}
