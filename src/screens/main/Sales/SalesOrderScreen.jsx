import {getQtyToPick} from '@aisleworks/domain/features/fulfilment/pick.js';
import {SALES_ORDER_ACTIONS} from '@aisleworks/domain/features/sales/salesOrders.js';
import {groupBy, keyBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import StageTrack from '../../../components/base/StageTrack.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import EditButton from '../../../components/records/EditButton.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import RecordLoader from '../../../components/records/RecordLoader.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import useResource from '../../../hooks/records/useResource.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';
import useSession from '../../../hooks/session/useSession.js';
import {formatQty, formatTimestamp} from '../../../utils/format.js';
import LineAvailability from './LineAvailability.jsx';
import LineCard from './LineCard.jsx';
import LinkRow from './LinkRow.jsx';
import OrderStockCard, {TrackingText} from './OrderStockCard.jsx';
import {SALES_ORDER_STAGES} from './stages.js';
import TermsRows from './TermsRows.jsx';

function OrderSummary({order}) {
  const {t} = useTranslation('sales');
  const isRemainderCancelled =
    order.status === 'shipped' &&
    !order.backorderId &&
    order.lines.some(line => getQtyToPick(line) > 0);
  return (
    <Card
      title={order.customerName}
      trailing={<StatusBadge status={order.status} />}>
      <StageTrack stages={SALES_ORDER_STAGES} current={order.status} />
      {isRemainderCancelled && (
        <Notice tone="warning" message={t('order.remainderCancelled')} />
      )}
      <KeyValueRow
        label={t('common:fields.pickerName')}
        value={order.pickerName}
      />
      <KeyValueRow
        label={t('common:fields.shippedAt')}
        value={order.shippedAt && formatTimestamp(order.shippedAt)}
      />
      <KeyValueRow label={t('common:fields.carrier')} value={order.carrier} />
      <KeyValueRow
        label={t('common:fields.trackingNo')}
        value={order.trackingNo}
      />
      <TermsRows record={order} />
      <LinkRow
        screen="Quote"
        id={order.quoteId}
        label={t('quote.title')}
        value={order.quoteNumber}
      />
      <LinkRow
        screen="SalesOrder"
        id={order.backorderOfId}
        label={t('order.original')}
        value={order.backorderOfNumber}
      />
      <LinkRow
        screen="SalesOrder"
        id={order.backorderId}
        label={t('order.backorder')}
        value={order.backorderNumber}
      />
    </Card>
  );
}

function OrderLineCard({line, status, demand, pickedStock = []}) {
  const {t} = useTranslation('sales');
  const isShipped = status === 'shipped';
  return (
    <LineCard line={line}>
      {demand && <LineAvailability line={line} demand={demand} />}
      {!['open', 'cancelled'].includes(status) && (
        <QuantityStrip
          values={[
            [t('common:fields.qtyOrdered'), line.qtyOrdered],
            [
              t(
                isShipped ? 'common:status.shipped' : 'common:fields.qtyPicked',
              ),
              line.qtyPicked,
            ],
            [
              t(status === 'picking' ? 'order.toPick' : 'order.short'),
              getQtyToPick(line),
            ],
          ]}
        />
      )}
      <TrackingText stock={pickedStock} />
      <KeyValueRow
        label={t('common:fields.shortReason')}
        value={line.shortReason}
      />
    </LineCard>
  );
}

function CancelOrderButton({order: {id, number, pickedStock}}) {
  const {t} = useTranslation('sales');
  return (
    <WriteButton
      variant="danger"
      label={t('order.cancel')}
      request={{
        url: `/sales-orders/${id}/cancel`,
        expectedValues: {status: 'cancelled'},
      }}
      question={{
        title: t('order.cancelTitle', {number}),
        message: t(
          pickedStock.length > 0
            ? 'order.cancelPickedMessage'
            : 'order.cancelMessage',
        ),
        cancelLabel: t('order.keep'),
      }}
      successMessage={t('order.cancelled', {number})}
    />
  );
}

function OrderDetail({order}) {
  const {t} = useTranslation('sales');
  const {id, number, status, lines, cartons, returns} = order;
  const {user} = useSession();
  const {data: demand} = useResource(
    status === 'open' &&
      order.warehouseId === user.warehouseId &&
      '/sales-demand',
    {
      params: {excludedOrderId: id, itemsOfOrderId: id},
      pollingInterval: usePollingInterval(true),
    },
  );
  const linesByItemId = keyBy(lines, line => line.itemId);
  const pickedStockByItemId = groupBy(order.pickedStock, stock => stock.itemId);

  function renderCarton(carton) {
    return (
      <>
        {carton === cartons[0] && (
          <SectionTitle>{t('fulfilment:cartons')}</SectionTitle>
        )}
        <OrderStockCard
          title={carton.number}
          trailing={t('fulfilment:pack.kilograms', {
            weight: formatQty(carton.weightKg),
          })}
          stock={carton.lines}
          linesByItemId={linesByItemId}
        />
      </>
    );
  }

  // Picked stock is per item, so an item on several lines shows it once.
  function renderLine(line) {
    const isLastOfItem = linesByItemId[line.itemId] === line;
    return (
      <OrderLineCard
        line={line}
        status={status}
        demand={demand}
        pickedStock={isLastOfItem ? pickedStockByItemId[line.itemId] : []}
      />
    );
  }

  return (
    <Screen
      hasList
      title={number}
      subtitle={t('order.title')}
      footer={
        SALES_ORDER_ACTIONS.cancel.includes(status) && (
          <>
            <CancelOrderButton order={order} />
            {SALES_ORDER_ACTIONS.edit.includes(status) && (
              <EditButton variant="primary" screen="SalesOrderForm" id={id} />
            )}
          </>
        )
      }>
      <CardList
        records={[...lines, ...cartons]}
        renderRecord={(record, index) =>
          index < lines.length ? renderLine(record) : renderCarton(record)
        }
        header={
          <>
            <OrderSummary order={order} />
            <RecordActions url="/sales-orders" record={order} name={number}>
              <ModuleSlot name="salesOrderActions" order={order} />
            </RecordActions>
            <SectionTitle>{t('common:lines.title')}</SectionTitle>
          </>
        }
        footer={
          returns.length > 0 && (
            <>
              <SectionTitle>{t('order.returns')}</SectionTitle>
              <OrderStockCard stock={returns} linesByItemId={linesByItemId} />
            </>
          )
        }
      />
    </Screen>
  );
}

export default function SalesOrderScreen({route}) {
  const {t} = useTranslation('sales');
  return (
    <RecordLoader
      keepOffline
      isPolled
      title={t('order.title')}
      url={`/sales-orders/${route.params?.id}`}>
      {order => <OrderDetail order={order} />}
    </RecordLoader>
  );
}
