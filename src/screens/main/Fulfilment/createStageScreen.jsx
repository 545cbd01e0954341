import {hasPutBacks} from '@aisleworks/domain/features/fulfilment/putBacks.js';
import {SALES_ORDER_ACTIONS} from '@aisleworks/domain/features/sales/salesOrders.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../../components/base/EmptyState.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import OrphanedDraftNotice from '../../../components/scan/OrphanedDraftNotice.jsx';
import ReplicaRecordLoader from '../../../components/scan/ReplicaRecordLoader.jsx';
import {getStageRoutes} from './stages.js';

function OtherStageScreen({order}) {
  const {t} = useTranslation('fulfilment');
  const navigation = useNavigation();
  const screen = getStageRoutes(order)?.screen;
  const action = screen
    ? {
        label: t(`continueTo.${screen}`),
        onPress: () => navigation.replace(screen, {id: order.id}),
      }
    : {label: t('common:goBack'), onPress: navigation.goBack};
  return (
    <Screen
      worksOffline
      title={order.number}
      subtitle={order.customerName}
      footer={
        order.status === 'shipped' && (
          <ModuleSlot name="shipActions" order={order} />
        )
      }>
      <OrphanedDraftNotice collection="salesOrders" id={order.id} />
      <EmptyState
        icon="clipboard-check-outline"
        title={t(`otherStage.${hasPutBacks(order) ? 'amended' : order.status}`)}
        action={action}
      />
    </Screen>
  );
}

/** Returns a screen that renders `Stage` while the order's status allows `transactionType`. */
export default function createStageScreen(
  transactionType,
  Stage,
  statuses = SALES_ORDER_ACTIONS[transactionType],
) {
  return function StageScreen({route}) {
    const {t} = useTranslation();
    return (
      <ReplicaRecordLoader
        title={t(`transactionTypes.${transactionType}`)}
        collection="salesOrders"
        id={route.params?.id}>
        {order =>
          statuses.includes(order.status) &&
          !(transactionType === 'pack' && hasPutBacks(order)) ? (
            <Stage order={order} />
          ) : (
            <OtherStageScreen order={order} />
          )
        }
      </ReplicaRecordLoader>
    );
  };
}
