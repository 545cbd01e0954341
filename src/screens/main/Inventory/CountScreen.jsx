import {subtractDecimals} from '@aisleworks/domain/common/decimal.js';
import {listBinRows} from '@aisleworks/domain/features/inventory/binRows.js';
import {
  buildCountLines,
  listUncountedRows,
  summarizeCount,
} from '@aisleworks/domain/features/inventory/countSummary.js';
import {countTask} from '@aisleworks/domain/features/inventory/countTask.js';
import {zip} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import AppDialog from '../../../components/base/AppDialog.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import {formatTotalQty} from '../../../utils/describeStock.js';
import {
  formatQty,
  formatQtyChange,
  joinDetails,
} from '../../../utils/format.js';
import useCountProps from './useCountProps.js';

const MAX_LISTED_ROW_COUNT = 8;

function CountSummary({context}) {
  const {t} = useTranslation('inventory');
  return (
    <Card>
      <QuantityStrip
        values={Object.entries(summarizeCount(context)).map(
          ([name, stocks]) => [
            t(`Count.${name}`),
            formatTotalQty(stocks, context.state),
          ],
        )}
      />
    </Card>
  );
}

export default function CountScreen() {
  const {t} = useTranslation('inventory');
  const scan = useScanTask(countTask, {name: 'count'});
  // Kept from when the question was asked, so that stock which arrives meanwhile is never zeroed.
  const [uncountedRows, setUncountedRows] = useState(null);
  const {context, draft} = scan;

  function confirmCount(missingRows) {
    setUncountedRows(null);
    scan.confirmDraft(
      {lines: buildCountLines(scan.getContext(), missingRows)},
      t('Count.confirmed'),
    );
  }

  function finishCount() {
    const rows = listUncountedRows(scan.getContext());
    if (rows.length > 0) {
      setUncountedRows(rows);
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

  const screenProps = useCountProps(scan, {
    getValues,
    footer: (
      <AppButton
        label={t('Count.confirm')}
        disabled={listBinRows(context).length === 0}
        onPress={finishCount}
      />
    ),
  });
  return (
    <>
      <ScanTaskScreen
        {...screenProps}
        renderHeader={() =>
          draft.lines.length > 0 && <CountSummary context={context} />
        }
      />
      {uncountedRows && (
        <AppDialog
          title={t('Count.uncountedTitle', {count: uncountedRows.length})}
          closeLabel={t('Count.keepCounting')}
          onClose={() => setUncountedRows(null)}
          actions={
            <>
              <AppButton
                isCompact
                variant="danger"
                label={t('Count.setToZero')}
                onPress={() => confirmCount(uncountedRows)}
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
          {uncountedRows.slice(0, MAX_LISTED_ROW_COUNT).map(row => (
            <KeyValueRow
              key={row.key}
              label={joinDetails(row.item.name, row.lotOrSerial)}
              value={formatQty(row.binQty)}
            />
          ))}
          {uncountedRows.length > MAX_LISTED_ROW_COUNT && (
            <AppText variant="caption">
              {t('Count.moreRows', {
                count: uncountedRows.length - MAX_LISTED_ROW_COUNT,
              })}
            </AppText>
          )}
        </AppDialog>
      )}
    </>
  );
}
