import {parcelSchema} from '@aisleworks/domain/features/fulfilment/packAndShip.js';
import {useTranslation} from 'react-i18next';
import KeyValueRow from '../../../../components/base/KeyValueRow.jsx';
import FormDialog from '../../../../components/form/FormDialog.jsx';
import NumberField from '../../../../components/form/NumberField.jsx';
import TextField from '../../../../components/form/TextField.jsx';
import useBarcodeGuard from '../../../../components/form/useBarcodeGuard.js';

function GuardedCarrierField({onSubmit, ...fieldProps}) {
  return (
    <TextField name="carrier" {...fieldProps} {...useBarcodeGuard(onSubmit)} />
  );
}

/** Asks for the carrier and the weight. With `isShipping`, submitting ships the order. */
export default function ParcelDialog({
  order,
  trackingNo,
  isShipping,
  details,
  ...dialogProps
}) {
  const {t} = useTranslation('fulfilment');
  const {weightKg} = details;
  const isUntracked = isShipping && !trackingNo;
  const carrier = isUntracked ? '' : (details.carrier ?? '');
  return (
    <FormDialog
      title={order.number}
      schema={parcelSchema}
      initialValues={{carrier, weightKg}}
      submitLabel={t(isShipping ? 'ship.confirm' : 'common:save')}
      {...dialogProps}>
      {form => (
        <>
          <KeyValueRow
            label={t('common:fields.trackingNo')}
            value={trackingNo}
          />
          <GuardedCarrierField
            label={t('common:fields.carrier')}
            hint={t(
              isUntracked
                ? 'packAndShip.untrackedHint'
                : 'packAndShip.carrierHint',
            )}
            autoFocus={!carrier}
            onSubmit={form.requestSubmit}
          />
          <NumberField
            name="weightKg"
            label={t('pack.weight')}
            hint={weightKg ? undefined : t('packAndShip.weightHint')}
            autoFocus={Boolean(carrier)}
            onSubmitEditing={form.requestSubmit}
          />
        </>
      )}
    </FormDialog>
  );
}
