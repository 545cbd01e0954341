import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import {formatQty, joinDetails} from '../../../utils/format.js';

export const VALUATION_PARTS = ['opening', 'in', 'out', 'moved', 'closing'];

/** Shows the totals of a period, or one item's values with their quantities. */
export default function ValuationCard({valuation, ...cardProps}) {
  const {t} = useTranslation('overview');
  const formatAmount = useMoneyFormatter();
  return (
    <Card {...cardProps}>
      <View style={styles.rows}>
        {VALUATION_PARTS.filter(
          part =>
            part !== 'moved' || valuation.movedQty || valuation.movedValue,
        ).map(part => (
          <KeyValueRow
            key={part}
            isEmphasized={part === 'closing'}
            label={joinDetails(
              t(`valuation.${part}`),
              valuation.uom &&
                `${formatQty(valuation[`${part}Qty`])} ${valuation.uom}`,
            )}
            value={formatAmount(valuation[`${part}Value`])}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({rows: {gap: 4}});
