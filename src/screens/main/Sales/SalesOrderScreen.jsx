import {getQtyToPick} from '@aisleworks/domain/features/fulfilment/pick.js';
import {listTrackingNumbers} from '@aisleworks/domain/features/fulfilment/trackingNumber.js';
import {SALES_ORDER_ACTIONS} from '@aisleworks/domain/features/sales/salesOrders.js';
import {hasOnlyServices} from '@aisleworks/domain/features/sales/services.js';
import {useTranslation} from 'react-i18next';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import RecordLinkRow from '../../../components/pages/RecordLinkRow.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import {buildCustomerLink} from '../../../components/pages/subjects.js';
import {createRecordScreen} from '../../../components/records/createRecordScreen.jsx';
import EditButton from '../../../components/records/EditButton.jsx';
import OrderAgainButton from '../../../components/records/OrderAgainButton.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import TotalRows from '../../../components/records/TotalRows.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import {formatTimestamp} from '../../../utils/format.js';
import CompleteOrderButton from './CompleteOrderButton.jsx';
import OrderItemStockTable from './OrderItemStockTable.jsx';
import SalesOrderLines from './SalesOrderLines.jsx';
import ShipmentSections from './ShipmentSections.jsx';
import {SALES_ORDER_STAGES} from './stages.js';
import TermsRows from './TermsRows.jsx';

function OrderDetails({order}) {
  const {t} = useTranslation('sales');
  return (
    <>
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
        value={listTrackingNumbers(order).join(', ')}
      />
      <KeyValueRow
        label={t('fulfilment:shipmentEmail.label')}
        value={
          order.shipmentEmailState &&
          t(`fulfilment:shipmentEmail.states.${order.shipmentEmailState}`)
        }
      />
      <TermsRows record={order} />
    </>
  );
}

function OrderLinks({order}) {
  const {t} = useTranslation('sales');
  return (
    <>
      <RecordLinkRow
        screen="Quote"
        id={order.quoteId}
        label={t('quote.title')}
        value={order.quoteNumber}
      />
      <RecordLinkRow
        screen="SalesOrder"
        id={order.backorderOfId}
        label={t('order.original')}
        value={order.backorderOfNumber}
      />
      <RecordLinkRow
        screen="SalesOrder"
        id={order.backorderId}
        label={t('order.backorder')}
        value={order.backorderNumber}
      />
    </>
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

function OrderPage({order}) {
  const {t} = useTranslation('sales');
  const {id, number, status} = order;
  const isRemainderCancelled =
    status === 'shipped' &&
    !order.backorderId &&
    order.lines.some(line => getQtyToPick(line) > 0);
  return (
    <RecordPage
      title={number}
      subtitle={t('order.title')}
      notices={
        <>
          <ModuleSlot name="salesOrderNotices" order={order} />
          {isRemainderCancelled && (
            <Notice tone="warning" message={t('order.remainderCancelled')} />
          )}
        </>
      }
      subject={buildCustomerLink(order)}
      caption={t('common:createdAt', {time: formatTimestamp(order.createdAt)})}
      badge={<StatusBadge status={status} />}
      stages={{stages: SALES_ORDER_STAGES, current: status}}
      details={<OrderDetails order={order} />}
      totals={<TotalRows record={order} />}
      links={<OrderLinks order={order} />}
      actionPermission="sell"
      secondaryActions={
        <RecordActions url="/sales-orders" record={order} name={number}>
          <ModuleSlot name="salesOrderActions" order={order} />
          <OrderAgainButton isCompact variant="outline" orderId={id} />
        </RecordActions>
      }
      actions={
        SALES_ORDER_ACTIONS.cancel.includes(status) && (
          <>
            <CancelOrderButton order={order} />
            {SALES_ORDER_ACTIONS.edit.includes(status) && (
              <EditButton
                variant={hasOnlyServices(order) ? 'outline' : 'primary'}
                screen="SalesOrderForm"
                id={id}
              />
            )}
            {hasOnlyServices(order) && <CompleteOrderButton order={order} />}
          </>
        )
      }
      sections={
        <>
          <OrderItemStockTable order={order} />
          {status === 'shipped' && (
            <ModuleSlot name="invoiceTables" sourceId={id} />
          )}
          <ShipmentSections order={order} />
        </>
      }>
      <SalesOrderLines order={order} />
    </RecordPage>
  );
}

export default createRecordScreen(
  {
    titleKey: 'sales:order.title',
    url: '/sales-orders',
    keepOffline: true,
    isPolled: true,
  },
  order => <OrderPage order={order} />,
);
