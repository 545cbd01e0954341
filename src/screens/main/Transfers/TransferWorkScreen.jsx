import {partition} from 'es-toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import OrderListScreen from '../../../components/scan/OrderListScreen.jsx';
import OrderStatusBadge from '../../../components/scan/OrderStatusBadge.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import TransferCard from './TransferCard.jsx';
import {
  getTransferRoute,
  hasFloorWork,
  isInbound,
  listOpenTransfers,
  TRANSFER_ICON,
} from './transferWork.js';

/** The floor's list of transfers to send and to receive. */
export default function TransferWorkScreen({navigation}) {
  const {t} = useTranslation('transfers');
  const {isPermitted} = useSession();
  const {state} = useWarehouse();
  const orders = useMemo(
    () =>
      partition(listOpenTransfers(state), order =>
        hasFloorWork(state, order),
      ).flat(),
    [state],
  );
  const openOrder = order =>
    navigation.navigate(...getTransferRoute(state, order));
  return (
    <OrderListScreen
      title={t('work.title')}
      prompt={t('work.prompt')}
      collection="transferOrders"
      orders={orders}
      searchableOrders={state.list('transferOrders')}
      renderOrder={order => (
        <TransferCard
          order={order}
          trailing={
            <OrderStatusBadge
              order={order}
              taskName={isInbound(state, order) ? 'arrival' : 'send'}
            />
          }
          onPress={() => openOrder(order)}
        />
      )}
      onOpen={openOrder}
      footer={
        isPermitted('manage') && (
          <AppButton
            variant="outline"
            label={t('title')}
            onPress={() => navigation.navigate('TransferOrders')}
          />
        )
      }
      empty={{
        icon: TRANSFER_ICON,
        title: t('work.empty'),
        message: t('work.emptyMessage'),
      }}
    />
  );
}
