import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import AppButton from '../../components/base/AppButton.jsx';
import AppText from '../../components/base/AppText.jsx';
import QueryStatus from '../../components/base/QueryStatus.jsx';
import useServices from '../../hooks/session/useServices.js';
import {retireSession, selectWarehouse} from '../../redux/auth/authSlice.js';
import {formatQty} from '../../utils/format.js';
import {colors} from '../../utils/theme.js';
import AuthLayout from './AuthLayout.jsx';

export default function FirstSyncScreen() {
  const {t} = useTranslation('auth');
  const dispatch = useDispatch();
  const {syncEngine} = useServices();
  const {loadedRecordCount, error} = useSelector(state => state.sync);
  // Until the download completes, `user` and the replica are still those of the previous warehouse.
  const {user, selectedWarehouseId} = useSelector(state => state.auth);
  const isSwitchingWarehouse =
    Boolean(selectedWarehouseId) && selectedWarehouseId !== user.warehouseId;
  return (
    <AuthLayout title={t('firstSync.title')}>
      <AppText color={colors.muted}>{t('firstSync.message')}</AppText>
      <QueryStatus query={{error, refetch: syncEngine.requestSync}} />
      {loadedRecordCount > 0 && (
        <AppText role="status">
          {t('firstSync.progress', {qty: formatQty(loadedRecordCount)})}
        </AppText>
      )}
      {isSwitchingWarehouse && (
        <AppButton
          isCompact
          variant="outline"
          label={t('common:goBack')}
          onPress={() => dispatch(selectWarehouse(user.warehouseId))}
        />
      )}
      <AppButton
        isCompact
        variant="text"
        label={t('signOut')}
        onPress={() => dispatch(retireSession())}
      />
    </AuthLayout>
  );
}
