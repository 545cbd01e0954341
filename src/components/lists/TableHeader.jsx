import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import Icon from '../base/Icon.jsx';
import Touchable from '../base/Touchable.jsx';
import SelectionCell from './SelectionCell.jsx';
import TableCell from './TableCell.jsx';
import {tableStyles, useRowHeight} from './TableRow.jsx';

function ColumnHeading({column, sort, onSort}) {
  const {name, label, isSortable} = column;
  const height = useRowHeight();
  const direction = {[name]: 'ascending', [`-${name}`]: 'descending'}[sort];
  const text = (
    <AppText
      variant="label"
      color={direction && colors.text}
      numberOfLines={1}
      style={styles.label}>
      {label}
    </AppText>
  );
  return (
    <TableCell role="columnheader" aria-sort={direction} column={column}>
      {isSortable && onSort ? (
        <Touchable
          onPress={() => onSort(sort === name ? `-${name}` : name)}
          style={[styles.button, {height}]}>
          {text}
          {direction && (
            <Icon name={sort === name ? 'arrow-up' : 'arrow-down'} size={13} />
          )}
        </Touchable>
      ) : (
        text
      )}
    </TableCell>
  );
}

/** `sort` is a column's name, with a leading minus for descending order. `selection`: see useSelection. */
export default function TableHeader({columns, sort, onSort, selection}) {
  const {t} = useTranslation('lists');
  const height = useRowHeight();
  return (
    <View role="row" style={[tableStyles.row, {height}]}>
      {selection && (
        <SelectionCell
          role="columnheader"
          label={t('selectAll')}
          isChecked={selection.isComplete}
          onToggle={selection.toggleAll}
        />
      )}
      {columns.map(column => (
        <ColumnHeading
          key={column.name}
          column={column}
          sort={sort}
          onSort={onSort}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {flexDirection: 'row', alignItems: 'center', gap: 3},
  label: {flexShrink: 1},
});
