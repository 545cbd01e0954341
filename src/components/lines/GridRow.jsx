import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {colors, tones} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import Badge from '../base/Badge.jsx';
import IconButton from '../base/IconButton.jsx';
import TableCell from '../lists/TableCell.jsx';
import {tableStyles, useRowHeight} from '../lists/TableRow.jsx';
import {getColumnField, ITEM_NAME_COLUMN, SKU_COLUMN} from './lineColumns.jsx';
import SearchCell from './SearchCell.jsx';
import ValueCell from './ValueCell.jsx';

function InputFrame({column, children}) {
  return (
    <View role="cell" style={[styles.inputCell, {flex: column.width}]}>
      <View style={styles.input}>{children}</View>
    </View>
  );
}

/** The line at `index` of a LineGrid. `target` is set while it names this line. */
function GridRow({line, index, itemField, columns, errors, target, handlers}) {
  const {t} = useTranslation();
  const {currency} = useWarehouse().company;
  const height = useRowHeight();
  const getFocusRequest = field =>
    target?.field === field ? target : undefined;

  return (
    <View
      role="row"
      aria-rowindex={index + 2}
      style={[tableStyles.row, styles.row, {height, top: index * height}]}>
      {line[itemField] ? (
        <TableCell column={SKU_COLUMN}>{line.sku}</TableCell>
      ) : (
        <InputFrame column={SKU_COLUMN}>
          <SearchCell
            hasError
            aria-label={t('fields.sku')}
            index={index}
            value={line.sku}
            focusRequest={getFocusRequest(itemField)}
            handlers={handlers}
          />
        </InputFrame>
      )}
      <TableCell column={ITEM_NAME_COLUMN}>
        {line[itemField] ? (
          <AppText
            numberOfLines={1}
            color={errors?.[itemField] && tones.danger.text}>
            {line.itemName}
          </AppText>
        ) : (
          <Badge
            tone="danger"
            icon="alert-outline"
            label={t('lines.unknown')}
          />
        )}
      </TableCell>
      {columns.map(column =>
        column.input ? (
          <InputFrame key={column.name} column={column}>
            <ValueCell
              column={column}
              name={getColumnField(column, line)}
              value={line[getColumnField(column, line)]}
              index={index}
              hasError={Boolean(
                errors?.[column.name] ?? errors?.[getColumnField(column, line)],
              )}
              focusRequest={
                getFocusRequest(column.name) ??
                getFocusRequest(getColumnField(column, line))
              }
              handlers={handlers}
            />
          </InputFrame>
        ) : (
          <TableCell key={column.name} column={column}>
            {column.render(line, currency)}
          </TableCell>
        ),
      )}
      <View role="cell" style={{width: height}}>
        <IconButton
          icon="close"
          color={colors.muted}
          label={t('lines.remove', {sku: line.sku})}
          onPress={() => handlers.removeLine(index)}
        />
      </View>
    </View>
  );
}

export default memo(GridRow);

const styles = StyleSheet.create({
  row: {position: 'absolute', left: 0, right: 0},
  inputCell: {justifyContent: 'center', paddingHorizontal: 8},
  // The input's text lines up with that of its heading.
  input: {flexDirection: 'row', marginHorizontal: -8},
});
