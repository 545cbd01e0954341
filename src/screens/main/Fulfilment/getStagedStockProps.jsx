import {addDecimals} from '@aisleworks/domain/common/decimal.js';
import {addRemainingStagedStock} from '@aisleworks/domain/features/fulfilment/stagingTasks.js';
import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import {
  findLine,
  getDraftLineKey,
  isLastScannedStock,
  sortLastItemFirst,
} from '@aisleworks/domain/scanning/draft.js';
import {isEqual, partition} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import RestrictionBadge from '../../../components/base/RestrictionBadge.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import {describeLot} from '../../../utils/describeStock.js';
import {formatQty, joinDetails} from '../../../utils/format.js';

const StockCard = memo(
  ({row: {key, stock, line}, item, toBinCode, restrictionCode, onPress}) => {
    const {t} = useTranslation('receive');
    return (
      <Card
        title={item.name}
        subtitle={joinDetails(
          item.sku,
          describeLot(item, stock),
          toBinCode && t('into', {code: toBinCode}),
        )}
        trailing={formatQty(stock.qty)}
        tone={line && 'success'}
        onPress={() => onPress(key)}>
        <RestrictionBadge code={restrictionCode} />
      </Card>
    );
  },
  isEqual,
);

/** A scan scrolls the list to its top, so the scanned line comes first, then what remains of its item. */
function listRows(task, context) {
  const {draft} = context;
  const [lastLines, otherLines] = partition(draft.lines, line =>
    isLastScannedStock(draft, line),
  );
  const remainingLines = sortLastItemFirst(
    task.listRemainingLines(context),
    draft,
  );
  const buildScannedRows = (section, lines) =>
    lines.map(line => ({
      key: getDraftLineKey(line),
      section,
      stock: line,
      line,
    }));
  return [
    ...buildScannedRows('lastScan', lastLines.reverse()),
    ...remainingLines.map(stock => ({
      key: `remaining|${getDraftLineKey(stock)}`,
      section: 'remaining',
      stock,
    })),
    ...buildScannedRows('scanned', otherLines),
  ];
}

function buildEditor({stock, line}, {state, draft}) {
  const item = state.get('items', stock.itemId);
  const scannedQty = findLine(draft, stock)?.qty ?? 0;
  return line
    ? {item, line}
    : {
        item,
        scannedQty,
        line: {...stock, qty: addDecimals(scannedQty, stock.qty)},
        onRemove: undefined,
      };
}

/**
 * Returns the ScanTaskScreen props that list the staged stock which a pack or unpick has yet to scan,
 * then the scanned lines. `labels` has the section titles `lastScan`, `remaining` and `scanned`, and `addAll`.
 */
export default function getStagedStockProps(scan, labels) {
  const {task, context} = scan;
  const {state, today} = context;
  return {
    scan,
    listRows: currentContext => listRows(task, currentContext),
    renderSectionTitle: section => (
      <View style={styles.sectionRow}>
        <SectionTitle>{labels[section]}</SectionTitle>
        {section === 'remaining' && (
          <AppButton
            isCompact
            variant="text"
            icon="check-all"
            label={labels.addAll}
            onPress={() =>
              scan.changeDraft(currentContext =>
                addRemainingStagedStock(task, currentContext),
              )
            }
            style={styles.addAll}
          />
        )}
      </View>
    ),
    renderRow(row, pressRow) {
      return (
        <StockCard
          row={row}
          item={state.get('items', row.stock.itemId)}
          toBinCode={state.get('bins', row.stock.toBinId)?.code}
          restrictionCode={getStockRestriction(state, row.stock, today)}
          onPress={pressRow}
        />
      );
    },
    onRowPress: buildEditor,
  };
}

const styles = StyleSheet.create({
  // Level with the title and flush with the cards.
  addAll: {marginTop: 6, paddingRight: 0},
  sectionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
