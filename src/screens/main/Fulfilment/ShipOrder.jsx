import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {getQtyToPick} from '@aisleworks/domain/features/fulfilment/pick.js';
import {shipmentDetailsSchema} from '@aisleworks/domain/features/fulfilment/shipment.js';
import {assertTrackingNumber} from '@aisleworks/domain/features/fulfilment/trackingNumber.js';
import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import {useNavigation} from '@react-navigation/native';
import {uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import CheckboxField from '../../../components/form/CheckboxField.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import FormScreen from '../../../components/form/FormScreen.jsx';
import TextField from '../../../components/form/TextField.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import useUnsavedChangesGuard from '../../../hooks/records/useUnsavedChangesGuard.js';
import useZodForm from '../../../hooks/records/useZodForm.js';
import useCodeResolver from '../../../hooks/scan/useCodeResolver.js';
import useScanHandler, {
  rejectResolution,
} from '../../../hooks/scan/useScanHandler.js';
import useConfirm from '../../../hooks/session/useConfirm.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {confirmTransaction} from '../../../redux/queue/queueActions.js';
import {updateSettings} from '../../../redux/settingsSlice.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import {formatQty} from '../../../utils/format.js';
import {showSuccessToast} from '../../../utils/toasts.js';
import CarrierField from './CarrierField.jsx';
import CartonCard from './CartonCard.jsx';
import RestrictedStockNotice from './RestrictedStockNotice.jsx';

export default function ShipOrder({order}) {
  const {t} = useTranslation('fulfilment');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {state, today} = useWarehouse();
  const requestConfirmation = useConfirm();
  const resolveCode = useCodeResolver();
  const lastCarrier = useSelector(
    reduxState => reduxState.settings.lastCarrier,
  );
  const shortLines = order.lines.filter(line => getQtyToPick(line) > 0);

  const form = useZodForm({
    schema: shipmentDetailsSchema,
    initialValues: {
      carrier: order.carrier ?? lastCarrier ?? '',
      trackingNo: order.trackingNo ?? '',
      createBackorder: true,
    },
    async onSubmit(details) {
      // A sled types into the field while that has the focus.
      if (details.trackingNo) {
        assertTrackingNumber(
          resolveCode({source: 'manual', value: details.trackingNo}),
        );
      }

      await dispatch(
        confirmTransaction({type: 'shipment', refId: order.id, ...details}),
      );
      allowLeaving();
      dispatch(updateSettings({lastCarrier: details.carrier}));
      showSuccessToast(t('ship.confirmed', {number: order.number}));
      closeScreen(navigation);
    },
  });
  const allowLeaving = useUnsavedChangesGuard(
    form.values.trackingNo !== form.initialValues.trackingNo,
  );

  async function setTrackingNumber(value) {
    const {trackingNo} = form.values;
    const question = {
      title: t('ship.replaceTitle'),
      message: t('ship.replaceMessage', {trackingNo, value}),
      confirmLabel: t('ship.replace'),
    };
    if (
      !trackingNo ||
      (trackingNo !== value && (await requestConfirmation(question)))
    ) {
      form.setFieldValue('trackingNo', value);
    }
  }

  const scan = useScanHandler(resolution => {
    if (resolution.kind !== 'unknown') {
      return rejectResolution(resolution);
    }
    assertTrackingNumber(resolution);
    setTrackingNumber(resolution.value);
  });

  return (
    <FormScreen
      worksOffline
      form={form}
      title={order.number}
      subtitle={order.customerName}
      isSubmitDisabled={order.pickedStock.some(stock =>
        getStockRestriction(state, stock, today),
      )}
      submitLabel={t('ship.confirm')}>
      <RestrictedStockNotice order={order} />
      <ScanPanel scan={scan} prompt={t('ship.prompt')} />
      <FieldRow minWidth={220}>
        <CarrierField />
        <TextField
          isCode
          name="trackingNo"
          label={t('common:fields.trackingNo')}
        />
      </FieldRow>
      {shortLines.length > 0 && (
        <Card tone="warning" title={t('ship.shortTitle')}>
          {shortLines.map(line => (
            <KeyValueRow
              key={line.id}
              label={state.get('items', line.itemId).name}
              value={t('ship.shortBy', {qty: formatQty(getQtyToPick(line))})}
            />
          ))}
          <CheckboxField
            name="createBackorder"
            label={t('ship.createBackorder')}
            hint={t('ship.createBackorderHint')}
          />
        </Card>
      )}
      <Card
        title={t('common:fields.shipTo')}
        trailing={t('pack.kilograms', {
          weight: formatQty(
            sumDecimals(order.cartons, carton => carton.weightKg),
          ),
        })}>
        <AppText>
          {uniq([order.customerName, ...getAddressLines(order.shipTo)]).join(
            '\n',
          )}
        </AppText>
        <KeyValueRow
          label={t('common:fields.customerReference')}
          value={order.customerReference}
        />
        <KeyValueRow label={t('common:fields.note')} value={order.note} />
        <ModuleSlot name="shipActions" order={order} />
      </Card>
      <SectionTitle>{t('cartons')}</SectionTitle>
      {order.cartons.map(carton => (
        <CartonCard key={carton.id} order={order} carton={carton} />
      ))}
    </FormScreen>
  );
}
