import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatQty} from '../../utils/format.js';
import {colors, metrics} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import ButtonRow from '../base/ButtonRow.jsx';
import ModuleSlot from '../layout/ModuleSlot.jsx';

/** The buttons of the slot `bulkSlotName` while records are selected, and the list's `totals`. */
export default function TableFooter({
  columns,
  totals,
  describeCount,
  selection,
  bulkSlotName,
}) {
  const {t} = useTranslation('lists');
  const countValues = totals?.count !== undefined && {
    count: totals.count,
    qty: formatQty(totals.count),
  };
  const countText =
    countValues && (describeCount?.(countValues) ?? t('rowCount', countValues));
  return (
    <View style={styles.footer}>
      <ButtonRow style={styles.actions}>
        {selection?.count > 0 && (
          <>
            <AppText style={styles.bold}>
              {t('selected', {qty: formatQty(selection.count)})}
            </AppText>
            <ModuleSlot name={bulkSlotName} selection={selection} />
          </>
        )}
      </ButtonRow>
      {totals && (
        <AppText>
          {countText}
          {columns
            .filter(({name}) => name in totals)
            .map(({name, label, formatCell}, index) => (
              <AppText key={name}>
                {`${countText || index > 0 ? ' · ' : ''}${label} `}
                <AppText style={styles.bold}>
                  {formatCell(totals[name])}
                </AppText>
              </AppText>
            ))}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: 47,
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    paddingHorizontal: metrics.gutter,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  actions: {flex: 1, alignItems: 'center', gap: 8},
  bold: {fontWeight: '700'},
});
