import {
  OPEN_WORK_ORDER_STATUSES,
  WORK_ORDER_ACTIONS,
} from '@aisleworks/domain/features/production/workOrders.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import EditButton from '../../../components/records/EditButton.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import useSession from '../../../hooks/session/useSession.js';
import BomButton from './BomButton.jsx';
import ScrapButton from './ScrapButton.jsx';

export default function WorkOrderActions({order}) {
  const {t} = useTranslation('production');
  const navigation = useNavigation();
  const {isPermitted} = useSession();
  const {id, number} = order;
  const isAllowed = action =>
    isPermitted('manage') && WORK_ORDER_ACTIONS[action].includes(order.status);
  return (
    <RecordActions
      url="/work-orders"
      record={order}
      name={number}
      deleteMessage={isAllowed('delete') && t('deleteMessage')}>
      {isPermitted('produce') &&
        order.status === 'in_progress' &&
        order.issues.length > 0 && (
          <AppButton
            isCompact
            variant="outline"
            icon="keyboard-return"
            label={t('return.title')}
            onPress={() => navigation.navigate('ReturnComponents', {id})}
          />
        )}
      {isPermitted('produce') &&
        OPEN_WORK_ORDER_STATUSES.includes(order.status) && (
          <ScrapButton order={order} />
        )}
      <ModuleSlot name="workOrderActions" order={order} />
      {isAllowed('edit') && (
        <EditButton isCompact screen="WorkOrderForm" id={id} />
      )}
      <BomButton item={{id: order.itemId}} revisionId={order.bomRevisionId} />
      {isAllowed('unrelease') && (
        <WriteButton
          isCompact
          variant="outline"
          icon="undo"
          label={t('unrelease')}
          request={{
            url: `/work-orders/${id}/unrelease`,
            expectedValues: {status: 'draft'},
          }}
          successMessage={t('unreleased', {number})}
        />
      )}
    </RecordActions>
  );
}
