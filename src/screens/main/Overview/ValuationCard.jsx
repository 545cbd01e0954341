import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import {formatQty, joinDetails} from '../../../utils/format.js';
import useValueFormatter from './useValueFormatter.js';

export const VALUATION_PARTS = ['opening', 'in', 'out', 'closing'];

/** Shows the totals of a period, or one item's values with their quantities. */
export default function ValuationCard({valuation, ...cardProps}) {
  const {t} = useTranslation('overview');
  const formatValue = useValueFormatter();
  return (
    <Card {...cardProps}>
      <View style={styles.rows}>
        {VALUATION_PARTS.map(part => (
          <KeyValueRow
            key={part}
            isEmphasized={part === 'closing'}
            label={joinDetails(
              t(`valuation.${part}`),
              valuation.uom &&
                `${formatQty(valuation[`${part}Qty`])} ${valuation.uom}`,
            )}
            value={formatValue(valuation[`${part}Value`])}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({rows: {gap: 4}});
