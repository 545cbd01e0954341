import {OPEN_WORK_ORDER_STATUSES} from '@aisleworks/domain/features/production/workOrders.js';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../../components/base/EmptyState.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import OrphanedDraftNotice from '../../../components/scan/OrphanedDraftNotice.jsx';
import ReplicaRecordLoader from '../../../components/scan/ReplicaRecordLoader.jsx';

/** Returns a screen that renders `Task` while the work order `id` is open. */
export default function createTaskScreen(Task) {
  return function TaskScreen({navigation, route}) {
    const {t} = useTranslation('production');
    return (
      <ReplicaRecordLoader
        title={t('title')}
        collection="workOrders"
        id={route.params?.id}>
        {order =>
          OPEN_WORK_ORDER_STATUSES.includes(order.status) ? (
            <Task order={order} />
          ) : (
            <Screen worksOffline title={order.number}>
              <OrphanedDraftNotice collection="workOrders" id={order.id} />
              <EmptyState
                icon="clipboard-check-outline"
                title={t('complete.isCompleted')}
                action={{label: t('common:goBack'), onPress: navigation.goBack}}
              />
            </Screen>
          )
        }
      </ReplicaRecordLoader>
    );
  };
}
