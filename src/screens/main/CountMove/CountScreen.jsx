import {
  addDecimals,
  getRemainder,
  subtractDecimals,
  sumDecimals,
} from '@aisleworks/domain/decimal.js';
import {countTask, listBinRows} from '@aisleworks/domain/tasks/binTasks.js';
import {setStock} from '@aisleworks/domain/tasks/scanTask.js';
import {summarizeTagReads} from '@aisleworks/domain/tasks/tagReads.js';
import {zip} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import AppDialog from '../../../components/AppDialog.jsx';
import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import KeyValueRow from '../../../components/KeyValueRow.jsx';
import QuantityStrip from '../../../components/QuantityStrip.jsx';
import useScanTask from '../../../hooks/useScanTask.js';
import {
  formatQty,
  formatQtyChange,
  joinDetails,
} from '../../../utils/format.js';
import BinTaskScreen from './BinTaskScreen.jsx';
import useMoveSerialAction from './useMoveSerialAction.js';

const MAX_LISTED_ROW_COUNT = 8;

/** Unexpected units are those above the bin's balance, and tagged units that the count refused. */
function CountSummary({context}) {
  const {t} = useTranslation('countMove');
  const rows = listBinRows(context);
  const sumRows = getQty =>
    sumDecimals(rows, row => getQty(row.binQty, row.line?.qty ?? 0));
  return (
    <Card>
      <QuantityStrip
        values={[
          [t('Count.found'), sumRows(Math.min)],
          [t('Count.missing'), sumRows(getRemainder)],
          [
            t('Count.unexpected'),
            addDecimals(
              sumRows((expectedQty, countedQty) =>
                getRemainder(countedQty, expectedQty),
              ),
              summarizeTagReads(context.draft).unexpected.length,
            ),
          ],
        ]}
      />
    </Card>
  );
}

export default function CountScreen({route}) {
  const {t} = useTranslation('countMove');
  const scan = useScanTask(countTask, {name: 'count'});
  const errorAction = useMoveSerialAction(scan);
  // Kept from when the question was asked, so that stock which arrives meanwhile is never zeroed.
  const [questionedRows, setQuestionedRows] = useState(null);
  const {context, draft} = scan;

  function confirmCount(zeroedRows) {
    setQuestionedRows(null);
    const zeroedLines = zeroedRows.map(({itemId, lotOrSerial, binQty}) => ({
      itemId,
      lotOrSerial,
      binId: draft.binId,
      expectedQty: binQty,
      countedQty: 0,
    }));
    scan.confirmDraft(
      {lines: [...countTask.buildTransaction(context).lines, ...zeroedLines]},
      t('Count.confirmed'),
    );
  }

  function finishCount() {
    const uncountedRows = listBinRows(context).filter(row => !row.line);
    if (uncountedRows.length > 0) {
      setQuestionedRows(uncountedRows);
    } else {
      confirmCount([]);
    }
  }

  const valueLabels = useMemo(
    () => [t('Count.expected'), t('Count.counted'), t('Count.difference')],
    [t],
  );
  const getValues = ({binQty, line}) =>
    zip(valueLabels, [
      binQty,
      line?.qty ?? '–',
      line ? formatQtyChange(subtractDecimals(line.qty, binQty)) : '–',
    ]);

  return (
    <>
      <BinTaskScreen
        acceptsOtherItems
        screenName="Count"
        scan={{...scan, errorAction}}
        initialBinId={route.params?.binId}
        getValues={getValues}
        // A typed quantity is a new count of the line, so it also renews the expected quantity.
        dialogProps={{
          allowsZero: true,
          onSubmit: stock =>
            scan.changeDraft(current => setStock(countTask, current, stock)),
        }}
        header={draft.lines.length > 0 && <CountSummary context={context} />}
        footer={
          <AppButton
            label={t('Count.confirm')}
            disabled={
              draft.lines.length === 0 && listBinRows(context).length === 0
            }
            onPress={finishCount}
          />
        }
      />
      {questionedRows && (
        <AppDialog
          title={t('Count.uncountedTitle', {count: questionedRows.length})}
          closeLabel={t('Count.keepCounting')}
          onClose={() => setQuestionedRows(null)}
          actions={
            <>
              <AppButton
                isCompact
                variant="danger"
                label={t('Count.setToZero')}
                onPress={() => confirmCount(questionedRows)}
              />
              {draft.lines.length > 0 && (
                <AppButton
                  isCompact
                  label={t('Count.leaveUnchanged')}
                  onPress={() => confirmCount([])}
                />
              )}
            </>
          }>
          {questionedRows.slice(0, MAX_LISTED_ROW_COUNT).map(row => (
            <KeyValueRow
              key={row.key}
              label={joinDetails(row.item.name, row.lotOrSerial)}
              value={formatQty(row.binQty)}
            />
          ))}
          {questionedRows.length > MAX_LISTED_ROW_COUNT && (
            <AppText variant="caption">
              {t('Count.moreRows', {
                count: questionedRows.length - MAX_LISTED_ROW_COUNT,
              })}
            </AppText>
          )}
        </AppDialog>
      )}
    </>
  );
}
