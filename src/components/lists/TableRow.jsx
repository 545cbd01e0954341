import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {colors, metrics} from '../../utils/theme.js';
import RowFrame from './RowFrame.jsx';
import SelectionCell from './SelectionCell.jsx';
import TableCell from './TableCell.jsx';

export function useRowHeight() {
  return useLayout().isDense ? metrics.denseRowHeight : metrics.touchTarget;
}

/**
 * The row of `record`. It opens `route` or calls `onPress`, and has a checkbox with `onToggle`.
 * With `wrapsText`, it grows to show long values in full.
 */
export default function TableRow({
  columns,
  record,
  route,
  onPress,
  isSelected,
  onToggle,
  wrapsText,
}) {
  const {t} = useTranslation('lists');
  const height = useRowHeight();

  return (
    <RowFrame
      role="row"
      route={route}
      onPress={onPress}
      hoverStyle={!isSelected && styles.hovered}
      style={[
        tableStyles.row,
        wrapsText ? {minHeight: height} : {height},
        isSelected && styles.selected,
      ]}>
      {onToggle && (
        <SelectionCell
          label={t('selectRow', {name: record[columns[0].name]})}
          isChecked={isSelected}
          onToggle={onToggle}
        />
      )}
      {columns.map(column => (
        <TableCell key={column.name} column={column} wrapsText={wrapsText}>
          {column.renderValue(record)}
        </TableCell>
      ))}
    </RowFrame>
  );
}

export const tableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
    outlineOffset: -2,
  },
});

const styles = StyleSheet.create({
  hovered: {backgroundColor: colors.inset},
  selected: {backgroundColor: colors.selection},
});
