import {clamp} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {joinDetails} from '../../utils/format.js';
import AppText from '../base/AppText.jsx';
import {cardStyles} from '../base/Card.jsx';
import Notice from '../base/Notice.jsx';
import TableCell from '../lists/TableCell.jsx';
import {tableStyles, useRowHeight} from '../lists/TableRow.jsx';
import GridRow from './GridRow.jsx';
import {
  getColumnField,
  getColumnLabel,
  ITEM_NAME_COLUMN,
  SKU_COLUMN,
} from './lineColumns.jsx';
import OutlookProvider from './OutlookProvider.jsx';
import SearchCell from './SearchCell.jsx';
import SuggestionList from './SuggestionList.jsx';
import useGridKeyboard, {ENTRY_FIELD, ENTRY_INDEX} from './useGridKeyboard.js';
import {MAX_SUGGESTION_COUNT} from './useItemMatcher.js';
import useRowWindow from './useRowWindow.js';

/** Returns the position of the suggestions: below their row, or above it near the bottom of the window. */
function getPopupPosition({offset, height, maxHeight}, searchIndex, rowHeight) {
  const rowTop =
    searchIndex === ENTRY_INDEX
      ? height
      : clamp(searchIndex * rowHeight - offset, 0, height);
  const popupHeight = MAX_SUGGESTION_COUNT * rowHeight;
  return rowTop >= popupHeight && rowTop + popupHeight > maxHeight
    ? {bottom: height - rowTop + rowHeight}
    : {top: rowTop + 2 * rowHeight};
}

function GridHeader({columns}) {
  const {t} = useTranslation();
  const height = useRowHeight();
  return (
    <View role="row" style={[tableStyles.row, {height}]}>
      {[SKU_COLUMN, ITEM_NAME_COLUMN, ...columns].map(column => (
        <TableCell key={column.name} role="columnheader" column={column}>
          <AppText variant="label" numberOfLines={1}>
            {getColumnLabel(column)}
          </AppText>
        </TableCell>
      ))}
      <View role="cell" aria-label={t('remove')} style={{width: height}} />
    </View>
  );
}

/** Names the first invalid field, because a cell has no room for its message. */
function FirstErrorNotice({itemField, columns, editor: {lines, lineErrors}}) {
  const {t} = useTranslation();
  const index = lineErrors.findIndex(
    (errors, lineIndex) => errors && lines[lineIndex]?.[itemField],
  );
  if (index < 0) {
    return null;
  }
  const [[field, message]] = Object.entries(lineErrors[index]);
  const column = columns.find(other =>
    [other.name, getColumnField(other, lines[index])].includes(field),
  );
  return (
    <Notice
      tone="danger"
      title={joinDetails(
        t('lines.number', {number: index + 1}),
        lines[index].sku,
        column && getColumnLabel(column),
      )}
      message={message}
    />
  );
}

/** The lines of a LinesField in a wide window. */
export default function LineGrid({title, declaration, editor}) {
  const {t} = useTranslation();
  const {isDense} = useLayout();
  const {itemField, columns} = declaration;
  const {lines, lineErrors, target} = editor;
  const rowHeight = useRowHeight();
  const rowWindow = useRowWindow(lines.length, target);
  const {handlers, suggestions, ...keyboard} = useGridKeyboard(
    declaration,
    editor,
  );
  const itemIds = [
    ...rowWindow.indexes.map(index => lines[index][itemField]),
    ...suggestions.map(({item}) => item.id),
  ];

  return (
    <OutlookProvider declaration={declaration} itemIds={itemIds}>
      <FirstErrorNotice
        itemField={itemField}
        columns={columns}
        editor={editor}
      />
      <View style={[cardStyles.card, styles.card]}>
        <View role="table" aria-label={title} aria-rowcount={lines.length + 2}>
          <GridHeader columns={columns} />
          <ScrollView
            nestedScrollEnabled
            role="rowgroup"
            keyboardShouldPersistTaps="handled"
            {...rowWindow.scrollProps}>
            {rowWindow.indexes.map(index => (
              <GridRow
                key={lines[index].id}
                line={lines[index]}
                index={index}
                itemField={itemField}
                columns={columns}
                errors={lineErrors[index]}
                target={target.index === index ? target : undefined}
                handlers={handlers}
              />
            ))}
          </ScrollView>
          <View role="row" style={[styles.entryRow, {height: rowHeight}]}>
            <View role="cell" style={styles.entryCell}>
              {/* A single-line input would drop the line breaks of pasted rows. */}
              <SearchCell
                multiline
                hasFrame
                aria-label={t('lines.add')}
                placeholder={t('lines.entryPlaceholder')}
                index={ENTRY_INDEX}
                value={keyboard.entryText}
                focusRequest={target.field === ENTRY_FIELD ? target : undefined}
                handlers={handlers}
              />
            </View>
            {isDense && (
              <AppText
                role="cell"
                variant="caption"
                numberOfLines={1}
                style={styles.hint}>
                {t('lines.keyHint')}
              </AppText>
            )}
          </View>
        </View>
        {(suggestions.length > 0 ||
          (keyboard.searchIndex === ENTRY_INDEX &&
            keyboard.search.trim() !== '')) && (
          <SuggestionList
            suggestions={suggestions}
            highlightedIndex={keyboard.highlightedIndex}
            onChoose={keyboard.chooseMatch}
            style={getPopupPosition(rowWindow, keyboard.searchIndex, rowHeight)}
          />
        )}
      </View>
    </OutlookProvider>
  );
}

const styles = StyleSheet.create({
  // The suggestions cover the fields below.
  card: {zIndex: 1},
  entryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    marginVertical: 3,
    paddingLeft: 8,
    paddingRight: 16,
  },
  entryCell: {flexDirection: 'row', width: 300},
  hint: {flex: 1, textAlign: 'right'},
});
