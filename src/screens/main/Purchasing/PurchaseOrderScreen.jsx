import {hasOpenApproval} from '@aisleworks/domain/features/exceptions/exceptions.js';
import {
  getNextDueDate,
  getQtyToReceive,
  OPEN_PURCHASE_ORDER_STATUSES,
  PURCHASE_ORDER_ACTIONS,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Permitted from '../../../components/base/Permitted.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import {buildSupplierLink} from '../../../components/pages/subjects.js';
import {createRecordScreen} from '../../../components/records/createRecordScreen.jsx';
import EditButton from '../../../components/records/EditButton.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import TotalRows from '../../../components/records/TotalRows.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import UndecidedWorkNotice from '../../../components/scan/UndecidedWorkNotice.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describePaymentTerms} from '../../../utils/describePrices.js';
import {describeUnitCount} from '../../../utils/describeStock.js';
import {formatDate, formatTimestamp} from '../../../utils/format.js';
import {listStages} from './PurchaseOrderCard.jsx';
import PurchaseOrderLines from './PurchaseOrderLines.jsx';
import {usePurchaseFigures} from './PurchaseProgress.jsx';

const COLLECTION_URL = '/purchase-orders';

function allowsAction(order, action) {
  return PURCHASE_ORDER_ACTIONS[action].includes(order.status);
}

function StatusButtons({order}) {
  const {t} = useTranslation('purchasing');
  const navigation = useNavigation();
  const {isPermitted} = useSession();
  const {id, number} = order;
  const missingLines = order.lines
    .map(line => ({...line, qty: getQtyToReceive(line)}))
    .filter(line => line.qty > 0);
  const awaitsApproval = hasOpenApproval(useWarehouse().state, id);
  const closeKey =
    (awaitsApproval && 'closeUnapproved') ||
    (missingLines.length > 0 ? 'closeShort' : 'close');

  const renderAction = (action, status, props) =>
    isPermitted('purchase') &&
    allowsAction(order, action) && (
      <WriteButton
        label={t(`${action}.action`)}
        request={{
          url: `${COLLECTION_URL}/${id}/${action}`,
          params: {version: order.version},
          expectedValues: {status},
        }}
        successMessage={t(`${action}.done`, {number})}
        {...props}
      />
    );

  return (
    <>
      {renderAction('close', 'closed', {
        variant: 'outline',
        question: {
          title: t(`${closeKey}.title`, {number}),
          message: t(`${closeKey}.message`, {
            count:
              missingLines.length === 1
                ? missingLines[0].qty
                : missingLines.length,
            units: describeUnitCount(missingLines),
          }),
          confirmLabel: t(`${closeKey}.action`),
          isDestructive: missingLines.length > 0,
        },
      })}
      {renderAction('open', 'open')}
      {OPEN_PURCHASE_ORDER_STATUSES.includes(order.status) && (
        <Permitted permission="receive">
          <AppButton
            label={t('receive')}
            onPress={() => navigation.navigate('ReceiveOrder', {id})}
          />
        </Permitted>
      )}
    </>
  );
}

function PurchaseOrderDetail({order}) {
  const {t} = useTranslation('purchasing');
  const {isPermitted} = useSession();

  return (
    <RecordPage
      title={order.number}
      subtitle={t('order')}
      notices={<UndecidedWorkNotice refId={order.id} />}
      subject={buildSupplierLink(order)}
      caption={t('common:createdAt', {time: formatTimestamp(order.createdAt)})}
      badge={<StatusBadge status={order.status} />}
      stages={{stages: listStages(order), current: order.status}}
      figures={usePurchaseFigures(order)}
      details={
        <>
          <KeyValueRow
            label={t('common:fields.dueDate')}
            value={
              order.status !== 'closed' && formatDate(getNextDueDate(order))
            }
          />
          <KeyValueRow
            label={t('pricing:paymentTerms')}
            value={describePaymentTerms(order)}
          />
          <KeyValueRow label={t('common:fields.note')} value={order.note} />
        </>
      }
      totals={
        <TotalRows
          record={order}
          totalLabel={
            !order.freightAmount && t('lineTotal', {count: order.lines.length})
          }
        />
      }
      secondaryActions={
        <RecordActions
          url={COLLECTION_URL}
          record={order}
          name={order.number}
          deleteMessage={
            isPermitted('purchase') &&
            allowsAction(order, 'delete') &&
            t('deleteMessage')
          }>
          {allowsAction(order, 'edit') && (
            <EditButton isCompact screen="PurchaseOrderForm" id={order.id} />
          )}
          <ModuleSlot name="purchaseOrderActions" order={order} />
        </RecordActions>
      }
      actions={
        order.status !== 'closed' &&
        ['purchase', 'receive'].some(isPermitted) && (
          <StatusButtons order={order} />
        )
      }>
      <PurchaseOrderLines order={order} />
    </RecordPage>
  );
}

export default createRecordScreen(
  {
    titleKey: 'purchasing:order',
    url: COLLECTION_URL,
    keepOffline: true,
    isPolled: true,
  },
  order => <PurchaseOrderDetail order={order} />,
);
