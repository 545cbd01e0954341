import {sumBy} from 'es-toolkit';
import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {colors, metrics} from '../../utils/theme.js';
import AppButton from '../base/AppButton.jsx';
import AppText from '../base/AppText.jsx';
import {CardGridContext, cardStyles} from '../base/Card.jsx';
import {useColumns} from './columns.jsx';
import RecordSummary from './RecordSummary.jsx';
import RowFrame from './RowFrame.jsx';
import TableHeader from './TableHeader.jsx';
import TableRow from './TableRow.jsx';
import useFittedColumns from './useFittedColumns.js';

const MAX_ADDED_ROW_COUNT = 100;
const MIN_TEXT_COLUMN_WIDTH = 80;

/** Scrolls sideways when the figures leave the other `columns` too little room. */
function Table({title, columns, children}) {
  const minWidth = sumBy(
    columns,
    column => column.minWidth ?? Math.min(column.width, MIN_TEXT_COLUMN_WIDTH),
  );
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}>
      <View role="table" aria-label={title} style={[styles.table, {minWidth}]}>
        <TableHeader columns={columns} />
        {children}
      </View>
    </ScrollView>
  );
}

/**
 * A card of `records` within a page: a table in a wide window, and rows of RecordSummary on a phone.
 * It starts with `initialRowCount` rows. `action` is `{label, onPress}`, beside the title.
 */
export default function RecordTable({
  title,
  action,
  columns: declaredColumns,
  records,
  getKey = (record, index) => record.id ?? index,
  getRoute,
  onRowPress,
  selectedKey,
  wrapsText,
  emptyMessage,
  initialRowCount = 20,
  footer,
}) {
  const {t} = useTranslation('lists');
  const {isWide} = useLayout();
  const isInGrid = useContext(CardGridContext);
  const columns = useFittedColumns(useColumns(declaredColumns), records);
  const [rowCount, setRowCount] = useState(initialRowCount);
  const addedRowCount = Math.min(
    records.length - rowCount,
    MAX_ADDED_ROW_COUNT,
  );

  function renderRow(record, index) {
    const key = getKey(record, index);
    const route = getRoute?.(record);
    const onPress = onRowPress && (() => onRowPress(record));
    if (isWide) {
      return (
        <TableRow
          key={key}
          columns={columns}
          record={record}
          route={route}
          onPress={onPress}
          isSelected={key === selectedKey}
          wrapsText={wrapsText}
        />
      );
    }
    return (
      <RowFrame key={key} route={route} onPress={onPress} style={styles.row}>
        <RecordSummary columns={columns} record={record} />
      </RowFrame>
    );
  }

  const rows = records.slice(0, rowCount).map(renderRow);
  return (
    <View style={[cardStyles.card, styles.card, isInGrid && styles.fill]}>
      {title ? (
        <View style={styles.heading}>
          <AppText
            role="heading"
            aria-level={2}
            variant="strong"
            style={styles.title}>
            {title}
          </AppText>
          {action ? (
            <AppButton
              isCompact
              variant="text"
              style={styles.centered}
              {...action}
            />
          ) : null}
        </View>
      ) : null}
      {records.length > 0 ? (
        <View style={styles.rows}>
          {isWide ? (
            <Table title={title} columns={columns}>
              {rows}
            </Table>
          ) : (
            rows
          )}
        </View>
      ) : (
        <AppText color={colors.muted} style={styles.message}>
          {emptyMessage}
        </AppText>
      )}
      {addedRowCount > 0 && (
        <AppButton
          isCompact
          variant="text"
          label={t('showMore', {count: addedRowCount})}
          style={styles.centered}
          onPress={() => setRowCount(rowCount + addedRowCount)}
        />
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  fill: {flexGrow: 1},
  table: {width: 0, flexGrow: 1},
  heading: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: metrics.gutter,
    paddingRight: 4,
  },
  title: {flex: 1},
  centered: {alignSelf: 'center'},
  // Hides the last row's border under the card's own.
  rows: {marginBottom: -1},
  row: {
    minHeight: metrics.touchTarget,
    paddingHorizontal: metrics.gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  message: {paddingHorizontal: metrics.gutter, paddingBottom: metrics.gutter},
  footer: {padding: metrics.gutter, gap: 6},
});
