import {getLotId} from '@aisleworks/domain/codes.js';
import {isLastScannedStock} from '@aisleworks/domain/tasks/binTasks.js';
import {
  componentReturnTask,
  listIssuedRows,
} from '@aisleworks/domain/tasks/componentReturnTask.js';
import {isEqual, sortBy} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card.jsx';
import QuantityStrip from '../../../components/QuantityStrip.jsx';
import DraftLineList from '../../../components/scan/DraftLineList.jsx';
import useWarehouse from '../../../hooks/useWarehouse.js';
import {describeLot} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import TaskLayout from './TaskLayout.jsx';
import useWorkOrderTask from './useWorkOrderTask.js';

const IssuedStockCard = memo(({row, onEdit}) => {
  const {t} = useTranslation('production');
  const item = useWarehouse().state.get('items', row.itemId);
  const editLine = line => onEdit({item, line, stock: row});
  return (
    <Card
      title={item.name}
      subtitle={joinDetails(item.sku, describeLot(item, row))}
      isHighlighted={row.draftQty > 0}
      onPress={() => editLine(row.draftLines.at(-1))}
      actions={
        row.draftQty > 0 && (
          <DraftLineList item={item} lines={row.draftLines} onEdit={editLine} />
        )
      }>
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

export default function ReturnComponents({order}) {
  const {t} = useTranslation('production');
  const scan = useWorkOrderTask(componentReturnTask, 'return', order);
  const {draft} = scan;
  const listRows = () =>
    sortBy(listIssuedRows(scan.context), [
      row => row.draftQty === 0,
      row => !isLastScannedStock(draft, row),
    ]);

  return (
    <TaskLayout
      scan={scan}
      prompt={t('return.prompt')}
      listRecords={listRows}
      hasTallRows
      getKey={getLotId}
      renderRecord={row => (
        <IssuedStockCard row={row} onEdit={scan.setEdited} />
      )}
      empty={{icon: 'keyboard-return', title: t('return.empty')}}
    />
  );
}
