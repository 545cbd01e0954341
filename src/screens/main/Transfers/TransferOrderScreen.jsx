import {
  hasStockToSend,
  OPEN_TRANSFER_STATUSES,
} from '@aisleworks/domain/features/transfers/transferOrders.js';
import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import CancelRecordButton from '../../../components/records/CancelRecordButton.jsx';
import {createRecordScreen} from '../../../components/records/createRecordScreen.jsx';
import EditButton from '../../../components/records/EditButton.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import UndecidedWorkNotice from '../../../components/scan/UndecidedWorkNotice.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDate, formatTimestamp} from '../../../utils/format.js';
import DeliveryNoteButton from './DeliveryNoteButton.jsx';
import SentStockTable from './SentStockTable.jsx';
import SettleTransitButton from './SettleTransitButton.jsx';
import TransferOrderLines from './TransferOrderLines.jsx';
import {describeTransferRoute, getTaskScreen} from './transferWork.js';
import useTransferFigures from './useTransferFigures.js';

const COLLECTION_URL = '/transfer-orders';

function TransferOrderDetail({order}) {
  const {t} = useTranslation('transfers');
  const navigation = useNavigation();
  const {isPermitted} = useSession();
  const {state} = useWarehouse();
  const listFigures = useTransferFigures();
  const {id, status} = order;
  const taskScreen = getTaskScreen(state, order);
  return (
    <RecordPage
      title={order.number}
      subtitle={t('order')}
      notices={<UndecidedWorkNotice refId={id} />}
      subject={{value: describeTransferRoute(order)}}
      caption={t('common:createdAt', {time: formatTimestamp(order.createdAt)})}
      badge={<StatusBadge status={status} />}
      stages={{
        stages: compact([
          'open',
          'in_transit',
          status === 'partial' && status,
          status === 'closed' ? status : 'received',
        ]),
        current: status,
      }}
      figures={listFigures(order.lines)}
      details={
        <>
          <KeyValueRow label={t('dueDate')} value={formatDate(order.dueDate)} />
          <KeyValueRow label={t('common:fields.note')} value={order.note} />
        </>
      }
      actionPermission="transfer"
      secondaryActions={
        <RecordActions url={COLLECTION_URL} record={order} name={order.number}>
          <DeliveryNoteButton order={order} />
          {isPermitted('manage') && (
            <>
              {OPEN_TRANSFER_STATUSES.includes(status) &&
                !order.isCancelled && (
                  <EditButton isCompact screen="TransferOrderForm" id={id} />
                )}
              <SettleTransitButton order={order} type="transferReturn" />
              <SettleTransitButton order={order} type="transferWriteOff" />
              {hasStockToSend(order) && (
                <CancelRecordButton
                  url={COLLECTION_URL}
                  record={order}
                  textKey={
                    order.sentStock.length > 0
                      ? 'transfers:cancelRest'
                      : 'transfers:cancel'
                  }
                  expectedValues={{isCancelled: true}}
                />
              )}
            </>
          )}
        </RecordActions>
      }
      actions={
        taskScreen && (
          <AppButton
            label={t(`actions.${taskScreen}`)}
            onPress={() => navigation.navigate(taskScreen, {id})}
          />
        )
      }
      sections={<SentStockTable order={order} />}>
      <TransferOrderLines order={order} />
    </RecordPage>
  );
}

export default createRecordScreen(
  {
    titleKey: 'transfers:order',
    url: COLLECTION_URL,
    keepOffline: true,
    isPolled: true,
  },
  order => <TransferOrderDetail order={order} />,
);
