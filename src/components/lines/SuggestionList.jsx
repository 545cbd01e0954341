import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {formatQty} from '../../utils/format.js';
import {colors} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import Touchable from '../base/Touchable.jsx';
import {useRowHeight} from '../lists/TableRow.jsx';
import {OutlookContext} from './OutlookProvider.jsx';
import {formatArrivalDate} from './PromiseBadge.jsx';

function describeOutlook(t, {availableQty, supply: [arrival]}, today) {
  return availableQty === 0 && arrival
    ? t('lines.arriving', {
        qty: formatQty(arrival.qty),
        date: formatArrivalDate(arrival.date, today),
      })
    : t('lines.available', {qty: formatQty(availableQty)});
}

/** The popup of a SearchCell. A press on it leaves the focus in that cell. */
export default function SuggestionList({
  suggestions,
  highlightedIndex,
  onChoose,
  style,
}) {
  const {t} = useTranslation();
  const {today} = useWarehouse();
  const {outlooksByItemId} = useContext(OutlookContext);
  const height = useRowHeight();
  return (
    <View
      style={[styles.popup, style]}
      onMouseDown={event => event.preventDefault()}>
      {suggestions.map((match, index) => {
        const {id, sku, name} = match.item;
        return (
          <Touchable
            key={id}
            tabIndex={-1}
            aria-current={index === highlightedIndex}
            style={[
              styles.option,
              {height},
              index === highlightedIndex && styles.highlighted,
            ]}
            onPress={() => onChoose(match)}>
            <AppText numberOfLines={1} style={styles.name}>
              <AppText style={styles.sku}>{sku}</AppText> {name}
            </AppText>
            {outlooksByItemId[id] && (
              <AppText>
                {describeOutlook(t, outlooksByItemId[id], today)}
              </AppText>
            )}
          </Touchable>
        );
      })}
      {suggestions.length === 0 && (
        <View role="status" style={[styles.option, {height}]}>
          <AppText color={colors.muted}>{t('noMatches')}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  popup: {
    position: 'absolute',
    left: 8,
    marginVertical: 4,
    width: 460,
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 24px rgba(15, 23, 42, 0.18)',
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 12,
  },
  highlighted: {backgroundColor: colors.selection},
  name: {flex: 1},
  sku: {fontWeight: '700'},
});
