import {FREIGHT_FIELD} from '@aisleworks/domain/features/pricing/pricingFields.js';
import {discountField} from '@aisleworks/domain/features/sales/discount.js';
import {calculateTotals} from '@aisleworks/domain/features/sales/totals.js';
import {pick} from 'es-toolkit';
import {useFormikContext} from 'formik';
import {memo, useContext, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import useMoneyFormatter from '../../hooks/session/useMoneyFormatter.js';
import {formatQty} from '../../utils/format.js';
import AppText from '../base/AppText.jsx';
import Card from '../base/Card.jsx';
import KeyValueRow from '../base/KeyValueRow.jsx';
import TotalRows from '../records/TotalRows.jsx';
import {LinePricingContext} from './lineContexts.js';

const TERM_FIELDS = [
  'discountPct',
  'freightAmount',
  'priorValue',
  'priorTaxBases',
];

/** Returns the priced `document` of the form's values and its `totals`, or neither while a value is invalid. */
function priceValues({lines, ...terms}, getPricing, {applyTaxes}) {
  const {discountPct = 0, freightAmount} = terms;
  if (
    !lines.every(line => getPricing(line)) ||
    !discountField.safeParse(discountPct).success ||
    !FREIGHT_FIELD.schema.safeParse(freightAmount).success
  ) {
    return {};
  }
  const document = applyTaxes({
    ...terms,
    lines: lines.map(line => ({...getPricing(line), itemId: line.itemId})),
  });
  return {document, totals: calculateTotals(document)};
}

const Totals = memo(({getPricing, ...values}) => {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const formatAmount = useMoneyFormatter();
  const {document, totals} = priceValues(
    values,
    getPricing,
    useContext(LinePricingContext),
  );
  const text = totals ? formatAmount(totals.grandTotal) : '–';
  const groupProps = {
    accessible: true,
    role: 'group',
    'aria-label': `${t('fields.total')} ${text}`,
  };

  return isWide ? (
    <Card style={styles.card}>
      <KeyValueRow
        label={t('lines.title')}
        value={formatQty(values.lines.length)}
      />
      <View style={styles.rows} {...groupProps}>
        {document ? (
          <TotalRows record={document} totals={totals} />
        ) : (
          <KeyValueRow isEmphasized label={t('fields.total')} value={text} />
        )}
      </View>
    </Card>
  ) : (
    <View style={styles.footer} {...groupProps}>
      <AppText variant="label">{t('fields.total')}</AppText>
      <AppText variant="title">{text}</AppText>
      {totals?.rounding ? (
        <AppText variant="caption">
          {t('documents:totals.includedRounding', {
            amount: formatAmount(totals.rounding),
          })}
        </AppText>
      ) : null}
    </View>
  );
});

/** The form's totals: a card in a wide window, and a figure for the footer on a phone. Keystrokes do not wait for them. */
export default function DocumentTotals({getPricing}) {
  const values = useDeferredValue(useFormikContext().values);
  return (
    <Totals
      lines={values.lines}
      {...pick(values, TERM_FIELDS)}
      getPricing={getPricing}
    />
  );
}

const styles = StyleSheet.create({
  card: {width: 300},
  rows: {gap: 8},
  footer: {flexGrow: 1, flexShrink: 1, justifyContent: 'center'},
});
