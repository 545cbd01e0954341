import {
  codeField,
  dateField,
  decimalField,
  makeOptional,
  quantityField,
} from '@aisleworks/domain/common/fields.js';
import {findPack, formatLineQty} from '@aisleworks/domain/common/packs.js';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {describeLot} from '../../utils/describeStock.js';
import {formatQty, joinDetails} from '../../utils/format.js';
import AppButton from '../base/AppButton.jsx';
import AppText from '../base/AppText.jsx';
import DateField from '../form/DateField.jsx';
import FormDialog from '../form/FormDialog.jsx';
import NumberField from '../form/NumberField.jsx';
import TextField from '../form/TextField.jsx';
import PackChips, {getUnitQty} from './PackChips.jsx';

/**
 * Asks for the quantity of `stock` (`{qty, lotOrSerial, expiryDate}`) of `item`, and calls `onSubmit`
 * with `{itemId, qty, lotOrSerial, expiryDate}`. `asksLot` and `asksExpiry` add those fields for a
 * tracked item. `scannedQty` is the part of `stock.qty` that the draft already has.
 */
export default function QuantityDialog({
  item,
  stock,
  scannedQty,
  decodeLabel,
  asksLot,
  asksExpiry,
  allowsZero,
  onSubmit,
  onRemove,
  onClose,
}) {
  const {t} = useTranslation('scan');
  const {today} = useWarehouse();
  const isPastDate = date => dateField.safeParse(date).success && date < today;
  const isTracked = item.tracking !== 'none';
  const hasLotField = isTracked && asksLot;
  const hasQtyField = item.tracking !== 'serial' || allowsZero;
  const isLotFocused = hasLotField && !stock.lotOrSerial;
  const stockSchema = z.object({
    qty: allowsZero ? decimalField : quantityField,
    lotOrSerial: isTracked ? codeField : makeOptional(codeField),
    expiryDate: makeOptional(dateField),
  });
  const schema = z.preprocess(values => {
    const unitValues = {...values, qty: getUnitQty(item, values)};
    return hasLotField ? decodeLabel(unitValues) : unitValues;
  }, stockSchema);

  function describeUnit(values) {
    const pack = findPack(item, values.packName);
    const qty = getUnitQty(item, values);
    return pack && Number.isFinite(qty)
      ? formatLineQty(qty, {
          packName: pack.name,
          packQty: pack.qty,
          uom: item.uom,
        })
      : (pack?.name ?? item.uom);
  }

  /** A quantity that the label states is in base units. */
  function decodeValues(values) {
    const decodedValues = decodeLabel(values);
    return decodedValues.qty === values.qty
      ? decodedValues
      : {...decodedValues, packName: null};
  }

  function removeLine() {
    onRemove();
    onClose();
  }

  return (
    <FormDialog
      title={item.name}
      schema={schema}
      initialValues={{
        qty: hasQtyField ? stock.qty : 1,
        lotOrSerial: stock.lotOrSerial,
        expiryDate: stock.expiryDate,
      }}
      submitLabel={t('common:save')}
      actions={
        onRemove && (
          <AppButton
            isCompact
            variant="danger"
            label={t('common:remove')}
            onPress={removeLine}
          />
        )
      }
      onSubmit={values => onSubmit({itemId: item.id, ...values})}
      onClose={onClose}>
      {form => (
        <>
          <AppText variant="caption">
            {joinDetails(item.sku, !hasLotField && describeLot(item, stock))}
          </AppText>
          {hasLotField ? (
            <TextField
              isCode
              name="lotOrSerial"
              label={t(`lotField.${item.tracking}`)}
              autoFocus={isLotFocused}
              onBlur={() => form.setValues(decodeValues)}
              onSubmitEditing={hasQtyField ? undefined : form.requestSubmit}
            />
          ) : null}
          {item.tracking !== 'serial' && item.packs.length > 0 && (
            <PackChips item={item} />
          )}
          {hasQtyField ? (
            <NumberField
              name="qty"
              label={t('quantity')}
              hint={joinDetails(
                describeUnit(form.values),
                scannedQty &&
                  t('includesScanned', {qty: formatQty(scannedQty)}),
              )}
              autoFocus={!isLotFocused}
              onSubmitEditing={form.requestSubmit}
            />
          ) : null}
          {isTracked && asksExpiry ? (
            <DateField
              name="expiryDate"
              label={t('expiryDate')}
              warning={
                isPastDate(form.values.expiryDate)
                  ? t('alreadyExpired')
                  : undefined
              }
              onSubmitEditing={form.requestSubmit}
            />
          ) : null}
        </>
      )}
    </FormDialog>
  );
}
