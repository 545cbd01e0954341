import {hasOpenApproval} from '@aisleworks/domain/features/exceptions/exceptions.js';
import {
  calculateTotalCost,
  getQtyToReceive,
  OPEN_PURCHASE_ORDER_STATUSES,
  PURCHASE_ORDER_ACTIONS,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import EditButton from '../../../components/records/EditButton.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import RecordLoader from '../../../components/records/RecordLoader.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import UndecidedWorkNotice from '../../../components/scan/UndecidedWorkNotice.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeUnitCount} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import PurchaseOrderCard from './PurchaseOrderCard.jsx';
import PurchaseProgress from './PurchaseProgress.jsx';

const COLLECTION_URL = '/purchase-orders';

function allowsAction(order, action) {
  return PURCHASE_ORDER_ACTIONS[action].includes(order.status);
}

function StatusButtons({order}) {
  const {t} = useTranslation('purchasing');
  const navigation = useNavigation();
  const {id, number} = order;
  const missingLines = order.lines
    .map(line => ({...line, qty: getQtyToReceive(line)}))
    .filter(line => line.qty > 0);
  const awaitsApproval = hasOpenApproval(useWarehouse().state, id);
  const closeKey =
    (awaitsApproval && 'closeUnapproved') ||
    (missingLines.length > 0 ? 'closeShort' : 'close');

  const renderAction = (action, status, props) =>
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
        <AppButton
          label={t('receive')}
          onPress={() => navigation.navigate('ReceiveOrder', {id})}
        />
      )}
    </>
  );
}

function PurchaseOrderDetail({order}) {
  const {t} = useTranslation('purchasing');
  const navigation = useNavigation();
  const formatAmount = useMoneyFormatter();

  const renderLine = line => (
    <Card
      title={line.itemName}
      subtitle={joinDetails(
        line.sku,
        t('costPerUnit', {
          cost: formatAmount(line.unitCost),
          uom: line.uom,
        }),
      )}
      trailing={formatAmount(calculateTotalCost([line]))}
      onPress={() => navigation.navigate('Item', {id: line.itemId})}>
      <PurchaseProgress lines={[line]} status={order.status} />
    </Card>
  );

  return (
    <Screen
      hasList
      title={order.number}
      subtitle={t('order')}
      footer={order.status !== 'closed' && <StatusButtons order={order} />}>
      <CardList
        records={order.lines}
        renderRecord={renderLine}
        header={
          <>
            <UndecidedWorkNotice refId={order.id} />
            <PurchaseOrderCard hasBreakdown order={order}>
              <KeyValueRow label={t('common:fields.note')} value={order.note} />
            </PurchaseOrderCard>
            <RecordActions
              url={COLLECTION_URL}
              record={order}
              name={order.number}
              deleteMessage={
                allowsAction(order, 'delete') && t('deleteMessage')
              }>
              {allowsAction(order, 'edit') && (
                <EditButton
                  isCompact
                  screen="PurchaseOrderForm"
                  id={order.id}
                />
              )}
              <ModuleSlot name="purchaseOrderActions" order={order} />
            </RecordActions>
            <SectionTitle>{t('common:lines.title')}</SectionTitle>
          </>
        }
      />
    </Screen>
  );
}

export default function PurchaseOrderScreen({route}) {
  const {t} = useTranslation('purchasing');
  return (
    <RecordLoader
      keepOffline
      isPolled
      title={t('order')}
      url={`${COLLECTION_URL}/${route.params?.id}`}>
      {order => <PurchaseOrderDetail order={order} />}
    </RecordLoader>
  );
}
