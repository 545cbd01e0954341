import {occupiesTote} from '@aisleworks/domain/common/totes.js';
import {staysInBatch} from '@aisleworks/domain/features/batches/pickBatches.js';
import {getClaimId} from '@aisleworks/domain/features/fulfilment/claims.js';
import {
  countShortItems,
  getPickRestriction,
} from '@aisleworks/domain/features/fulfilment/pickDemands.js';
import {hasPutBacks} from '@aisleworks/domain/features/fulfilment/putBacks.js';
import {SALES_ORDER_ACTIONS} from '@aisleworks/domain/features/sales/salesOrders.js';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import DueDateText from '../../../components/base/DueDateText.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import OrderListScreen from '../../../components/scan/OrderListScreen.jsx';
import OrderStatusBadge from '../../../components/scan/OrderStatusBadge.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatTotalQty} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import {metrics} from '../../../utils/theme.js';
import {
  getStageRoutes,
  LIST_ICONS,
  listStageOrders,
  sortStageOrders,
} from './stages.js';

function StockCoverageBadge({order}) {
  const {t} = useTranslation('fulfilment');
  const {state, today} = useWarehouse();
  const restriction = getPickRestriction(state, order, today);
  if (restriction) {
    return (
      <Badge
        tone="warning"
        icon="pause"
        label={t(`restrictions.${restriction}.label`)}
      />
    );
  }
  const shortCount = countShortItems(state, order, today);
  return shortCount > 0 ? (
    <Badge
      tone="danger"
      icon="arrow-down"
      label={t('itemsShort', {count: shortCount})}
    />
  ) : (
    <Badge tone="success" icon="check" label={t('inStock')} />
  );
}

function PickerText({order}) {
  const {t} = useTranslation('fulfilment');
  const batch = useWarehouse()
    .state.find('pickBatches', 'orderId', order.id)
    .find(other => staysInBatch(order, other));
  const text = joinDetails(
    batch && t('inBatch', {number: batch.number}),
    occupiesTote(order) && order.toteCode,
    order.status === 'picking' &&
      order.pickerName &&
      t(getClaimId(order) ? 'pickedBy' : 'startedBy', {name: order.pickerName}),
  );
  return text ? <AppText variant="caption">{text}</AppText> : null;
}

function StageOrderCard({order, listName, onPress}) {
  const {t} = useTranslation('fulfilment');
  const {state} = useWarehouse();
  const isPickable = SALES_ORDER_ACTIONS.pick.includes(order.status);
  return (
    <Card
      title={order.number}
      subtitle={order.customerName}
      trailing={
        <OrderStatusBadge order={order} taskName={listName.toLowerCase()} />
      }
      onPress={onPress}>
      <QuantityStrip
        values={[
          [t('common:lines.title'), order.lines.length],
          [
            t('ordered'),
            formatTotalQty(order.lines, state, line => line.qtyOrdered),
          ],
          [t('picked'), formatTotalQty(order.pickedStock, state)],
          ...(listName === 'Pick'
            ? []
            : [[t('cartons'), order.cartons.length]]),
        ]}
      />
      <View style={styles.footer}>
        <View style={styles.notes}>
          {order.status === 'cancelled' ? (
            <AppText variant="caption">{t('putAwayNeeded')}</AppText>
          ) : (
            <DueDateText date={order.dueDate} />
          )}
          <PickerText order={order} />
        </View>
        {order.isPrioritized && (
          <Badge tone="info" icon="flag" label={t('prioritized')} />
        )}
        {hasPutBacks(order) ? (
          <Badge tone="warning" icon="undo" label={t('unpick.title')} />
        ) : (
          (isPickable || order.isHeld) && <StockCoverageBadge order={order} />
        )}
      </View>
    </Card>
  );
}

/** The Pick, Pack and Ship lists; the route's name selects the stage. */
export default function StageListScreen({navigation, route: {name}}) {
  const {t} = useTranslation('fulfilment');
  const {state} = useWarehouse();
  const orders = useMemo(
    () => sortStageOrders(listStageOrders(state, name)),
    [state, name],
  );
  const openOrder = order =>
    navigation.navigate(getStageRoutes(order)?.screen ?? 'ShipOrder', {
      id: order.id,
    });
  return (
    <OrderListScreen
      title={t(`lists.${name}.title`)}
      prompt={t(`lists.${name}.prompt`)}
      collection="salesOrders"
      orders={orders}
      renderOrder={order => (
        <StageOrderCard
          order={order}
          listName={name}
          onPress={() => openOrder(order)}
        />
      )}
      onOpen={openOrder}
      header={name === 'Pick' && <ModuleSlot name="pickListHeader" />}
      footer={name === 'Pick' && <ModuleSlot name="pickListActions" />}
      empty={{icon: LIST_ICONS[name], title: t(`lists.${name}.empty`)}}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: metrics.gap,
  },
  notes: {flexGrow: 1, flexBasis: 120},
});
