import {
  componentReturnTask,
  listIssuedRows,
} from '@aisleworks/domain/features/production/componentReturnTask.js';
import {returnsConsumedStock} from '@aisleworks/domain/features/production/workOrders.js';
import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import {
  findLineByKey,
  isLastScannedStock,
} from '@aisleworks/domain/scanning/draft.js';
import {isEqual, sortBy} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import RestrictionBadge from '../../../components/base/RestrictionBadge.jsx';
import ConfirmDraftButton from '../../../components/scan/ConfirmDraftButton.jsx';
import DraftLineList from '../../../components/scan/DraftLineList.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeLot} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import useWorkOrderTask from './useWorkOrderTask.js';

const IssuedStockCard = memo(({row, onEdit}) => {
  const {t} = useTranslation('production');
  const {state, today} = useWarehouse();
  const item = state.get('items', row.itemId);
  const editLine = lineKey => onEdit(row.key, lineKey);
  return (
    <Card
      title={item.name}
      subtitle={joinDetails(item.sku, describeLot(item, row))}
      isHighlighted={row.draftQty > 0}
      onPress={editLine}
      actions={
        row.draftQty > 0 && (
          <DraftLineList item={item} lines={row.draftLines} onEdit={editLine} />
        )
      }>
      <RestrictionBadge code={getStockRestriction(state, row, today)} />
      <QuantityStrip
        values={[
          [t('issued'), row.qty],
          [t('return.returning'), row.draftQty],
          [t('return.kept'), row.remainingQty],
        ]}
      />
    </Card>
  );
}, isEqual);

function listRows(context) {
  return sortBy(listIssuedRows(context), [
    row => row.draftQty === 0,
    row => !isLastScannedStock(context.draft, row),
  ]);
}

function buildEditor(row, {state}, lineKey) {
  return {
    item: state.get('items', row.itemId),
    line: findLineByKey(row.draftLines, lineKey) ?? row.draftLines.at(-1),
    stock: row,
  };
}

export default function ReturnComponents({order}) {
  const {t} = useTranslation('production');
  const scan = useWorkOrderTask(componentReturnTask, 'return', order);
  return (
    <ScanTaskScreen
      scan={scan}
      title={t('return.title')}
      subtitle={order.number}
      prompt={t('return.prompt')}
      listRows={listRows}
      hasTallRows
      renderRow={(row, pressRow) => (
        <IssuedStockCard row={row} onEdit={pressRow} />
      )}
      onRowPress={buildEditor}
      empty={{icon: 'keyboard-return', title: t('return.empty')}}
      footer={
        <ConfirmDraftButton
          scan={scan}
          label={t('return.confirm')}
          onPress={({draft}) =>
            scan.submitDraft({
              hasExcess: returnsConsumedStock(order, draft.lines),
            })
          }
        />
      }
    />
  );
}
