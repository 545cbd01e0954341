import {partition} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../utils/format.js';
import {metrics} from '../../utils/theme.js';
import AppButton from '../base/AppButton.jsx';
import AppText from '../base/AppText.jsx';
import Card from '../base/Card.jsx';
import IconButton from '../base/IconButton.jsx';
import Notice from '../base/Notice.jsx';
import FieldRow from '../form/FieldRow.jsx';
import {getColumnField, getColumnLabel} from './lineColumns.jsx';

/** The line at `index` on a phone: a field for each column with an input, then the other columns. */
function LineFormCard({
  line,
  index,
  listField,
  itemField,
  columns,
  itemError,
  onChooseItem,
  onRemove,
}) {
  const {t} = useTranslation();
  const {currency} = useWarehouse().company;
  const [inputColumns, otherColumns] = partition(
    columns.filter(column => !column.isGridOnly),
    column => column.input,
  );

  function renderValue(column) {
    const content = column.render(line, currency);
    return typeof content === 'string' ? (
      <AppText variant="caption">
        {getColumnLabel(column)} <AppText variant="strong">{content}</AppText>
      </AppText>
    ) : (
      content
    );
  }

  return (
    <Card
      title={line.itemName ?? t('lines.unknown')}
      subtitle={joinDetails(line.sku, line.uom)}
      tone={line[itemField] ? undefined : 'danger'}
      trailing={
        <IconButton
          icon="delete-outline"
          label={t('lines.remove', {sku: line.sku})}
          onPress={() => onRemove(line.id)}
        />
      }>
      {!line[itemField] && (
        <AppButton
          isCompact
          variant="outline"
          label={t('lines.chooseItem')}
          onPress={() => onChooseItem(index)}
        />
      )}
      {line[itemField] && itemError ? (
        <Notice tone="danger" message={itemError} />
      ) : null}
      <FieldRow minWidth={110}>
        {inputColumns.map(column => (
          <column.input.Field
            key={column.name}
            name={`${listField}.${index}.${getColumnField(column, line)}`}
            label={column.getCardLabel?.(line) || getColumnLabel(column)}
            hint={column.getHint?.(line, currency)}
            emptyValue={column.emptyValue}
          />
        ))}
      </FieldRow>
      {otherColumns.length > 0 && (
        <View style={styles.values}>
          {otherColumns.map(column => (
            <View key={column.name} style={styles.value}>
              {renderValue(column)}
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

export default memo(LineFormCard);

const styles = StyleSheet.create({
  value: {maxWidth: '100%'},
  // As high as a badge's button, so that the card keeps its size when the availability loads.
  values: {
    minHeight: metrics.touchTarget,
    marginVertical: -8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: metrics.gap,
  },
});
