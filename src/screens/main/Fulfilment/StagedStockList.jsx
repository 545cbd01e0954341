import {getStockRestriction} from '@aisleworks/domain/stock/availability.js';
import {
  addDraftLines,
  getDraftLineKey,
} from '@aisleworks/domain/tasks/scanTask.js';
import {listRemainingStagedStock} from '@aisleworks/domain/tasks/stagingTasks.js';
import {isEqual} from 'es-toolkit';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../../components/AppButton.jsx';
import Card from '../../../components/Card.jsx';
import RestrictionBadge from '../../../components/RestrictionBadge.jsx';
import DraftQuantityDialog from '../../../components/scan/DraftQuantityDialog.jsx';
import ScanList from '../../../components/scan/ScanList.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';
import {describeLot} from '../../../utils/describeStock.js';
import {formatQty, joinDetails} from '../../../utils/format.js';

const StockCard = memo(
  ({item, stock, line, toBinCode, restrictionCode, onEdit}) => {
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
        onPress={() => onEdit({item, stock, line})}>
        <RestrictionBadge code={restrictionCode} />
      </Card>
    );
  },
  isEqual,
);

/**
 * The staged stock that a pack or unpick has yet to scan, then the scanned lines. `labels` has the
 * section titles `remaining` and `scanned` and the button text `addAll`.
 */
export default function StagedStockList({scan, labels, header, footer}) {
  const [edited, setEdited] = useState(null);
  const {task, context, draft} = scan;
  const {state, today} = context;
  const listRows = () => [
    ...listRemainingStagedStock(context).map(stock => ({
      section: 'remaining',
      stock,
    })),
    ...draft.lines.map(line => ({section: 'scanned', stock: line, line})),
  ];

  function addAllStock() {
    scan.changeDraft(current => {
      const addedLines = listRemainingStagedStock(current).map(stock => ({
        ...stock,
        ...task.getLineFields(current, stock),
      }));
      return addDraftLines(current.draft, addedLines);
    });
  }

  const renderSectionTitle = section => (
    <View style={styles.sectionRow}>
      <SectionTitle>{labels[section]}</SectionTitle>
      {section === 'remaining' && (
        <AppButton
          isCompact
          variant="text"
          icon="check-all"
          label={labels.addAll}
          onPress={addAllStock}
          style={styles.addAll}
        />
      )}
    </View>
  );

  function renderRow({stock, line}) {
    const {toBinId} = line ?? task.getLineFields(context, stock);
    return (
      <StockCard
        item={state.get('items', stock.itemId)}
        stock={stock}
        line={line}
        toBinCode={state.get('bins', toBinId)?.code}
        restrictionCode={getStockRestriction(state, stock, today)}
        onEdit={setEdited}
      />
    );
  }

  return (
    <>
      <ScanList
        listRecords={listRows}
        getKey={row => row.section + getDraftLineKey(row.stock)}
        renderSectionTitle={renderSectionTitle}
        renderRecord={renderRow}
        renderHeader={() => header}
        footer={footer}
      />
      {edited && (
        <DraftQuantityDialog
          scan={scan}
          {...edited}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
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
