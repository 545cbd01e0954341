import {
  createNoStockError,
  issueTask,
  listComponentRows,
} from '@aisleworks/domain/features/production/issueTask.js';
import {useTranslation} from 'react-i18next';
import ConfirmDraftButton from '../../../components/scan/ConfirmDraftButton.jsx';
import DemandTaskScreen from '../../../components/scan/DemandTaskScreen.jsx';
import ComponentCard from './ComponentCard.jsx';
import useWorkOrderTask from './useWorkOrderTask.js';

const isExcess = row => row.draftQty > 0 && row.totalQty > row.qtyRequired;

const listRows = context =>
  listComponentRows(context, context.state.get('workOrders', context.refId));

export default function IssueComponents({order}) {
  const {t} = useTranslation('production');
  const scan = useWorkOrderTask(issueTask, 'issue', order);

  return (
    <DemandTaskScreen
      scan={scan}
      title={t('issue.title')}
      subtitle={order.number}
      prompt={t('issue.prompt')}
      listRows={listRows}
      createNoStockError={createNoStockError}
      addUntrackedLabel={t('issue.addUntracked')}
      renderRow={(row, pressRow) => (
        <ComponentCard
          row={row}
          isHighlighted={row.itemId === scan.draft.lastItemId}
          onEdit={pressRow}
        />
      )}

      footer={
        <ConfirmDraftButton
          scan={scan}
          label={t('issue.confirm')}
          onPress={context =>
            scan.submitDraft({hasExcess: listRows(context).some(isExcess)})
          }
        />
      }
    />
  );
}
