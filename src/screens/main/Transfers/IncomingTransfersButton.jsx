import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {
  getTransferRoute,
  hasFloorWork,
  isInbound,
  listOpenTransfers,
  TRANSFER_ICON,
} from './transferWork.js';

/** Leads from Receive to the transfers that are on their way to the device's warehouse. */
export default function IncomingTransfersButton() {
  const {t} = useTranslation('transfers');
  const navigation = useNavigation();
  const {state} = useWarehouse();
  const orders = listOpenTransfers(state).filter(
    order => isInbound(state, order) && hasFloorWork(state, order),
  );
  const route =
    orders.length === 1 ? getTransferRoute(state, orders[0]) : ['Transfers'];
  return (
    orders.length > 0 && (
      <AppButton
        isCompact
        icon={TRANSFER_ICON}
        label={t('incoming', {count: orders.length})}
        onPress={() => navigation.navigate(...route)}
      />
    )
  );
}
