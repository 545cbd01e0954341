import {MAX_DATE} from '@aisleworks/domain/common/dates.js';
import {
  getNextDueDate,
  OPEN_PURCHASE_ORDER_STATUSES,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {sortBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import DueDateText from '../../../components/base/DueDateText.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import OrderListScreen from '../../../components/scan/OrderListScreen.jsx';
import OrderStatusBadge from '../../../components/scan/OrderStatusBadge.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatTotalQty} from '../../../utils/describeStock.js';

export function listOpenPurchaseOrders(state) {
  return state
    .list('purchaseOrders')
    .filter(order => OPEN_PURCHASE_ORDER_STATUSES.includes(order.status));
}

export default function ReceiveListScreen({navigation}) {
  const {t} = useTranslation('receive');
  const {isPermitted} = useSession();
  const {state} = useWarehouse();
  const orders = useMemo(
    () =>
      sortBy(listOpenPurchaseOrders(state), [
        order => getNextDueDate(order) ?? MAX_DATE,
        'number',
      ]),
    [state],
  );
  const openOrder = order =>
    navigation.navigate('ReceiveOrder', {id: order.id});

  function renderOrder(order) {
    const formatTotal = getQty => formatTotalQty(order.lines, state, getQty);
    return (
      <Card
        title={order.number}
        subtitle={order.supplierName}
        trailing={<OrderStatusBadge order={order} taskName="receive" />}
        onPress={() => openOrder(order)}>
        <QuantityStrip
          values={[
            [t('common:lines.title'), order.lines.length],
            [t('ordered'), formatTotal(line => line.qtyOrdered)],
            [t('received'), formatTotal(line => line.qtyReceived)],
          ]}
        />
        <DueDateText date={getNextDueDate(order)} />
      </Card>
    );
  }

  return (
    <OrderListScreen
      title={t('title')}
      prompt={t('scanOrder')}
      collection="purchaseOrders"
      orders={orders}
      searchableOrders={state.list('purchaseOrders')}
      renderOrder={renderOrder}
      onOpen={openOrder}
      actions={<ModuleSlot isCompact name="receiveActions" />}
      empty={{
        icon: 'truck-delivery-outline',
        title: t('empty'),
        action: isPermitted('manage') && {
          label: t('openPlanning'),
          onPress: () => navigation.navigate('Planning'),
        },
      }}
    />
  );
}
