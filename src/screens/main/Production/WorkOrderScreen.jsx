import {isBackflushedComponent} from '@aisleworks/domain/features/production/backflush.js';
import {WORK_ORDER_STATUSES} from '@aisleworks/domain/features/production/workOrders.js';
import {useTranslation} from 'react-i18next';
import DueDateText from '../../../components/base/DueDateText.jsx';
import StageTrack from '../../../components/base/StageTrack.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import {buildItemLink} from '../../../components/pages/subjects.js';
import RecordQueryStatus from '../../../components/records/RecordQueryStatus.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import OrderStatusBadge from '../../../components/scan/OrderStatusBadge.jsx';
import OrphanedDraftNotice from '../../../components/scan/OrphanedDraftNotice.jsx';
import UndecidedWorkNotice from '../../../components/scan/UndecidedWorkNotice.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import ComponentLines from './ComponentLines.jsx';
import {getLineItem} from './getLineItem.js';
import TaskButtons from './TaskButtons.jsx';
import useComponentRows from './useComponentRows.js';
import WorkOrderActions from './WorkOrderActions.jsx';
import WorkOrderCard, {listOutputFigures} from './WorkOrderCard.jsx';
import WorkOrderDetails from './WorkOrderDetails.jsx';

function ReleaseButton({order: {id, number, version, components}}) {
  const {t} = useTranslation('production');
  return (
    <WriteButton
      label={t('release')}
      disabled={components.length === 0}
      request={{
        url: `/work-orders/${id}/release`,
        params: {version},
        expectedValues: {status: 'released'},
      }}
      successMessage={t('released', {number})}
    />
  );
}

function WorkOrder({order, serverOrder}) {
  const {t} = useTranslation('production');
  const {isPermitted} = useSession();
  const {state} = useWarehouse();
  const rows = useComponentRows(order);
  const item = getLineItem(state, order);
  const stages = {stages: WORK_ORDER_STATUSES, current: order.status};
  const isDraft = order.status === 'draft';
  const isClosed = order.status === 'completed';
  return (
    <RecordPage
      worksOffline={!isDraft}
      title={order.number}
      subtitle={item.name}
      notices={
        <>
          <OrphanedDraftNotice collection="workOrders" id={order.id} />
          <UndecidedWorkNotice refId={order.id} />
        </>
      }
      subject={buildItemLink(item)}
      caption={
        <>
          {item.sku}
          {!isClosed && order.dueDate ? (
            <>
              {' · '}
              <DueDateText date={order.dueDate} />
            </>
          ) : null}
        </>
      }
      badge={<OrderStatusBadge order={order} taskName="issue" />}
      stages={stages}
      figures={listOutputFigures(t, order)}
      details={<WorkOrderDetails order={order} serverOrder={serverOrder} />}
      renderPhoneSummary={details => (
        <WorkOrderCard order={order}>
          <StageTrack {...stages} />
          {details}
        </WorkOrderCard>
      )}
      secondaryActions={<WorkOrderActions order={order} />}
      actionPermission="produce"
      actions={
        isDraft
          ? isPermitted('manage') && <ReleaseButton order={order} />
          : !isClosed && (
              <TaskButtons
                order={order}
                isIssued={rows.every(
                  row =>
                    row.remainingQty === 0 ||
                    isBackflushedComponent(state, order, row),
                )}
              />
            )
      }>
      <ComponentLines rows={rows} isClosed={isClosed} />
    </RecordPage>
  );
}

/** Prefers the replica's order, which includes queued work. Drafts and old orders come from the server. */
export default function WorkOrderScreen({route}) {
  const {t} = useTranslation('production');
  const {isPermitted} = useSession();
  const id = route.params?.id;
  const replicaOrder = useWarehouse().state.get('workOrders', id);
  const query = useResource(
    (!replicaOrder || isPermitted('viewCosts')) && `/work-orders/${id}`,
  );
  const order = replicaOrder ?? query.data;
  return order ? (
    <WorkOrder order={order} serverOrder={query.data} />
  ) : (
    <Screen title={t('title')}>
      <RecordQueryStatus query={query} />
    </Screen>
  );
}
