import {
  calculateTotalCost,
  OPEN_PURCHASE_ORDER_STATUSES,
  PURCHASE_ORDER_ACTIONS,
  sumPurchaseQuantities,
} from '@aisleworks/domain/purchasing/purchaseOrders.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import Card from '../../../components/Card.jsx';
import CardList from '../../../components/CardList.jsx';
import KeyValueRow from '../../../components/KeyValueRow.jsx';
import ModuleSlot from '../../../components/ModuleSlot.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import RecordLoader from '../../../components/records/RecordLoader.jsx';
import Screen from '../../../components/Screen.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';
import useConfirm from '../../../hooks/useConfirm.js';
import useSession from '../../../hooks/useSession.js';
import useWarehouse from '../../../hooks/useWarehouse.js';
import useWrite from '../../../hooks/useWrite.js';
import {formatMoney, formatQty, joinDetails} from '../../../utils/format.js';
import PurchaseOrderCard from './PurchaseOrderCard.jsx';
import PurchaseProgress from './PurchaseProgress.jsx';

const COLLECTION_URL = '/purchase-orders';

function allowsAction(order, action) {
  return PURCHASE_ORDER_ACTIONS[action].includes(order.status);
}

function StatusButtons({order}) {
  const {t} = useTranslation('purchasing');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {isOnline} = useSession();
  const {runWrite, isWriting} = useWrite();
  const {id, number} = order;
  const runAction = action =>
    runWrite(
      {url: `${COLLECTION_URL}/${id}/${action}`},
      {successMessage: t(`${action}.done`, {number})},
    );

  async function closeOrder() {
    const {qtyRemaining} = sumPurchaseQuantities(order.lines);
    const key = qtyRemaining > 0 ? 'closeShort' : 'close';
    const question = {
      title: t(`${key}.title`, {number}),
      message: t(`${key}.message`, {
        count: qtyRemaining,
        qty: formatQty(qtyRemaining),
      }),
      confirmLabel: t(`${key}.action`),
      isDestructive: qtyRemaining > 0,
    };
    if (await confirm(question)) {
      runAction('close');
    }
  }

  return (
    <>
      {allowsAction(order, 'close') && (
        <AppButton
          variant="outline"
          label={t('close.action')}
          disabled={!isOnline}
          isLoading={isWriting}
          onPress={closeOrder}
        />
      )}
      {allowsAction(order, 'open') && (
        <AppButton
          label={t('open.action')}
          disabled={!isOnline}
          isLoading={isWriting}
          onPress={() => runAction('open')}
        />
      )}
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
  const {isOnline} = useSession();
  const {currency} = useWarehouse().company;

  const renderLine = line => (
    <Card
      title={line.itemName}
      subtitle={joinDetails(
        line.sku,
        t('costPerUnit', {
          cost: formatMoney(line.unitCost, currency),
          uom: line.uom,
        }),
      )}
      trailing={formatMoney(calculateTotalCost([line]), currency)}
      onPress={() => navigation.navigate('Item', {id: line.itemId})}>
      <PurchaseProgress lines={[line]} status={order.status} />
    </Card>
  );

  return (
    <Screen
      hasList
      title={t('order')}
      subtitle={order.number}
      footer={order.status !== 'closed' && <StatusButtons order={order} />}>
      <CardList
        records={order.lines}
        renderRecord={renderLine}
        header={
          <>
            <PurchaseOrderCard order={order}>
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
                <AppButton
                  isCompact
                  variant="outline"
                  icon="pencil-outline"
                  label={t('common:edit')}
                  disabled={!isOnline}
                  onPress={() =>
                    navigation.navigate('PurchaseOrderForm', {id: order.id})
                  }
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
