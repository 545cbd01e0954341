import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {
  addExpectedStock,
  listArrivalRows,
  receiveTransferTask,
} from '@aisleworks/domain/features/transfers/arrivalTask.js';
import {
  findLineByKey,
  sortLastItemFirst,
} from '@aisleworks/domain/scanning/draft.js';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Notice from '../../../components/base/Notice.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import {describeLineBin} from '../../../utils/describeLineBin.js';
import TransferItemCard from './TransferItemCard.jsx';
import useTransferTask from './useTransferTask.jsx';

const listRows = context =>
  sortLastItemFirst(listArrivalRows(context), context.draft);

function buildEditor(
  {itemId, draftLines, expectedStock: [stock]},
  {state},
  lineKey,
) {
  const item = state.get('items', itemId);
  const line =
    findLineByKey(draftLines, lineKey) ?? (!stock && draftLines.at(-1));
  return line
    ? {item, line}
    : {
        item,
        asksLot: true,
        stock: pick(stock ?? {qty: 1}, ['lotOrSerial', 'qty']),
      };
}

export default function ReceiveTransfer({order}) {
  const {t} = useTranslation('transfers');
  const screenProps = useTransferTask(receiveTransferTask, 'arrival', order);
  const {scan} = screenProps;
  const hasEarlyReceipt = scan.context.state
    .find('stockExceptions', 'refId', order.id)
    .some(({kind}) => kind === 'earlyReceipt');
  const renderHeader = rows => (
    <>
      {hasEarlyReceipt && (
        <Notice
          tone="warning"
          message={t('arrival.earlyReceipt', {name: order.warehouseName})}
        />
      )}
      {rows.some(row => row.expectedStock.length > 0) && (
        <AppButton
          isCompact
          variant="outline"
          icon="check-all"
          label={t('arrival.addAll')}
          onPress={() => scan.changeDraft(addExpectedStock)}
        />
      )}
    </>
  );
  return (
    <ScanTaskScreen
      {...screenProps}
      hasTallRows
      getDetail={({state, draft}) =>
        describeLineBin(state, {toBinId: draft.binId})
      }
      listRows={listRows}
      renderHeader={renderHeader}
      renderRow={(row, pressRow) => (
        <TransferItemCard
          {...pick(row, ['itemId', 'draftLines'])}
          quantities={{
            ...pick(row, ['qtyOrdered', 'qtyReceived', 'qtyInTransit']),
            draftQty: sumDecimals(row.draftLines),
          }}
          hints={row.expectedStock}
          isHighlighted={row.itemId === scan.draft.lastItemId}
          onEdit={pressRow}
        />
      )}
      onRowPress={buildEditor}
    />
  );
}
