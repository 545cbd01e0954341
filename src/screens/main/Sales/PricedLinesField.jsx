import {decimalField} from '@aisleworks/domain/common/fields.js';
import {discountField} from '@aisleworks/domain/features/sales/discount.js';
import {
  calculateTotals,
  getLinePricing,
} from '@aisleworks/domain/features/sales/totals.js';
import {memoize} from 'es-toolkit';
import {useFormikContext} from 'formik';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import ItemLinesField from '../../../components/records/ItemLinesField.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import LineAvailability from './LineAvailability.jsx';

const isPriced = memoize(
  line =>
    Object.values(getLinePricing(line)).every(
      value => decimalField.safeParse(value).success,
    ),
  {cache: new WeakMap()},
);

function LineSummary({line, orderId}) {
  const formatAmount = useMoneyFormatter();
  const {data: demand} = useResource('/sales-demand', {
    params: {itemId: line.itemId, excludedOrderId: orderId},
  });
  return (
    <LineAvailability line={line} demand={demand}>
      {isPriced(line) && (
        <AppText variant="strong" style={styles.amount}>
          {formatAmount(calculateTotals({lines: [line]}).total)}
        </AppText>
      )}
    </LineAvailability>
  );
}

/** The form's total as it is typed. It shows a dash while a quantity, price or discount is invalid. */
export function LiveTotal() {
  const {t} = useTranslation();
  const formatAmount = useMoneyFormatter();
  const {lines, discountPct = 0} = useFormikContext().values;
  const isComplete =
    lines.every(isPriced) && discountField.safeParse(discountPct).success;
  const totals = isComplete ? calculateTotals({lines, discountPct}) : null;
  const text = totals ? formatAmount(totals.total) : '–';
  return (
    <View
      accessible
      role="group"
      aria-label={`${t('fields.total')} ${text}`}
      style={styles.total}>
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
}

/**
 * The lines of a sales form, with list prices and the stock that no order has claimed. `orderId`
 * names the edited sales order, whose own lines claim nothing.
 */
export default function PricedLinesField({
  title,
  qtyField = 'qty',
  priceField = 'unitPrice',
  orderId,
}) {
  const {t} = useTranslation('sales');
  const formatAmount = useMoneyFormatter();

  const renderFields = useCallback(
    (path, line) => (
      <>
        <FieldRow minWidth={110}>
          <NumberField
            name={`${path}.${qtyField}`}
            label={t('common:fields.qty')}
          />
          <NumberField
            name={`${path}.${priceField}`}
            label={t('common:fields.unitPrice')}
            hint={
              line.listPrice
                ? t('lines.listPrice', {price: formatAmount(line.listPrice)})
                : undefined
            }
          />
        </FieldRow>
        <LineSummary line={line} orderId={orderId} />
      </>
    ),
    [t, formatAmount, orderId, qtyField, priceField],
  );

  return (
    <ItemLinesField
      title={title}
      qtyField={qtyField}
      createLine={item => ({
        [priceField]: item.unitPrice,
        listPrice: item.unitPrice,
      })}
      renderFields={renderFields}
    />
  );
}

const styles = StyleSheet.create({
  amount: {flexGrow: 1, textAlign: 'right'},
  total: {flexGrow: 1, flexShrink: 1, justifyContent: 'center'},
});
