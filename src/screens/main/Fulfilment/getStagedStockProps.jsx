import {
  addRemainingStagedStock,
  listRemainingStagedStock,
} from '@aisleworks/domain/features/fulfilment/stagingTasks.js';
import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import {getDraftLineKey} from '@aisleworks/domain/scanning/scanTask.js';
import {isEqual} from 'es-toolkit';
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

function listRows(context) {
  const buildRow = (section, stock, line) => ({
    key: section + getDraftLineKey(stock),
    section,
    stock,
    line,
  });
  return [
    ...listRemainingStagedStock(context).map(stock =>
      buildRow('remaining', stock),
    ),
    ...context.draft.lines.map(line => buildRow('scanned', line, line)),
  ];
}

/**
 * Returns the ScanTaskScreen props that list the staged stock which a pack or unpick has yet to scan,
 * then the scanned lines. `labels` has the section titles `remaining` and `scanned`, and `addAll`.
 */
export default function getStagedStockProps(scan, labels) {
  const {task, context} = scan;
  const {state, today} = context;
  return {
    scan,
    listRows,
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
      const {toBinId} = row.line ?? task.getLineFields(context, row.stock);
      return (
        <StockCard
          row={row}
          item={state.get('items', row.stock.itemId)}
          toBinCode={state.get('bins', toBinId)?.code}
          restrictionCode={getStockRestriction(state, row.stock, today)}
          onPress={pressRow}
        />
      );
    },
    onRowPress: ({stock, line}) => ({
      item: state.get('items', stock.itemId),
      stock,
      line,
    }),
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
