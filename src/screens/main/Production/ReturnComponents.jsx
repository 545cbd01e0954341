import {getLotId} from '@aisleworks/domain/codes.js';
import {
  componentReturnTask,
  listIssuedRows,
} from '@aisleworks/domain/tasks/componentReturnTask.js';
import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card.jsx';
import QuantityStrip from '../../../components/QuantityStrip.jsx';
import DraftLineList from '../../../components/scan/DraftLineList.jsx';
import {describeLot} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import TaskLayout from './TaskLayout.jsx';
import useWorkOrderTask from './useWorkOrderTask.js';

export default function ReturnComponents({order}) {
  const {t} = useTranslation('production');
  const scan = useWorkOrderTask(componentReturnTask, 'return', order);
  const {state, draft} = scan.context;
  const listRows = () =>
    sortBy(listIssuedRows(scan.context), [
      row => row.draftQty === 0,
      row => row.itemId !== draft.lastItemId,
    ]);

  function renderRow(row) {
    const item = state.get('items', row.itemId);
    const editLine = line => scan.setEdited({item, line, stock: row});
    return (
      <Card
        title={item.name}
        subtitle={joinDetails(item.sku, describeLot(item, row))}
        isHighlighted={row.draftQty > 0}
        onPress={() => editLine(row.draftLines.at(-1))}
        actions={
          row.draftQty > 0 && (
            <DraftLineList
              item={item}
              lines={row.draftLines}
              onEdit={editLine}
            />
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
  }

  return (
    <TaskLayout
      scan={scan}
      prompt={t('return.prompt')}
      listRecords={listRows}
      getKey={getLotId}
      renderRecord={renderRow}
      empty={{icon: 'keyboard-return', title: t('return.empty')}}
    />
  );
}
