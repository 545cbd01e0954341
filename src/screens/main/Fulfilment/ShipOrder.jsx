import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {getQtyToPick} from '@aisleworks/domain/features/fulfilment/pick.js';
import {shipmentDetailsSchema} from '@aisleworks/domain/features/fulfilment/shipment.js';
import {
  assertTrackingNumber,
  isUnassignedCode,
  listTrackingNumbers,
} from '@aisleworks/domain/features/fulfilment/trackingNumber.js';
import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {z} from 'zod';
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
import {confirmWithFeedback} from '../../../redux/feedback.js';
import {confirmTransaction} from '../../../redux/queue/queueActions.js';
import {updateSettings} from '../../../redux/settingsSlice.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import {formatQty} from '../../../utils/format.js';
import {showSuccessToast} from '../../../utils/toasts.js';
import CarrierField from './CarrierField.jsx';
import CartonCard from './CartonCard.jsx';
import RestrictedStockNotice from './RestrictedStockNotice.jsx';
import ShipToCard from './ShipToCard.jsx';

/** `trackingNumbers` is keyed by carton id. */
const formSchema = shipmentDetailsSchema
  .pick({carrier: true, createBackorder: true})
  .extend({
    trackingNumbers: z.record(
      z.string(),
      shipmentDetailsSchema.shape.trackingNo,
    ),
  });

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
    schema: formSchema,
    initialValues: {
      carrier: order.carrier ?? lastCarrier ?? '',
      trackingNumbers: {},
      createBackorder: true,
    },
    async onSubmit({trackingNumbers, ...details}) {
      const cartons = order.cartons.map(({id}) => ({
        id,
        trackingNo: trackingNumbers[id],
      }));
      const numbers = listTrackingNumbers({cartons});
      // A sled types into a field while that has the focus.
      numbers.forEach(value =>
        assertTrackingNumber(resolveCode({source: 'manual', value})),
      );
      await dispatch(
        confirmWithFeedback(
          confirmTransaction({
            type: 'shipment',
            refId: order.id,
            ...details,
            trackingNo: numbers[0],
            ...(cartons.length > 1 && {cartons}),
          }),
        ),
      );
      allowLeaving();
      dispatch(updateSettings({lastCarrier: details.carrier}));
      showSuccessToast(t('ship.confirmed', {number: order.number}));
      closeScreen(navigation);
    },
  });
  const allowLeaving = useUnsavedChangesGuard(
    Object.values(form.values.trackingNumbers).some(Boolean),
  );

  // Several scans can arrive between two renders.
  const trackingRef = useRef({carton: null, numbersById: {}});
  useEffect(() => {
    trackingRef.current.numbersById = form.values.trackingNumbers;
  }, [form.values.trackingNumbers]);

  /** Gives `value` to the carton whose label was scanned before it, or else to the first without a number. */
  async function setTrackingNumber(value) {
    const numbersById = trackingRef.current.numbersById;
    const {id} =
      trackingRef.current.carton ??
      order.cartons.find(carton => !numbersById[carton.id]) ??
      order.cartons.at(-1);
    const trackingNo = numbersById[id];
    trackingRef.current.carton = null;
    const question = {
      title: t('ship.replaceTitle'),
      message: t('ship.replaceMessage', {trackingNo, value}),
      confirmLabel: t('ship.replace'),
    };
    if (
      !Object.values(numbersById).includes(value) &&
      (!trackingNo || (await requestConfirmation(question)))
    ) {
      trackingRef.current.numbersById = {...numbersById, [id]: value};
      form.setFieldValue(`trackingNumbers.${id}`, value);
    }
  }

  const scan = useScanHandler(resolution => {
    if (resolution.kind === 'carton' && resolution.order.id === order.id) {
      trackingRef.current.carton = resolution.carton;
      return resolution;
    }
    if (!isUnassignedCode(resolution)) {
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
        <CarrierField onTrackingNumber={setTrackingNumber} />
        {order.cartons.map(({id, number}) => (
          <TextField
            key={id}
            isCode
            name={`trackingNumbers.${id}`}
            label={
              order.cartons.length > 1
                ? t('ship.cartonTrackingNo', {number})
                : t('common:fields.trackingNo')
            }
          />
        ))}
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
      <ShipToCard
        order={order}
        trailing={t('pack.kilograms', {
          weight: formatQty(
            sumDecimals(order.cartons, carton => carton.weightKg),
          ),
        })}>
        <ModuleSlot name="shipActions" order={order} />
      </ShipToCard>
      <SectionTitle>{t('cartons')}</SectionTitle>
      {order.cartons.map(carton => (
        <CartonCard key={carton.id} order={order} carton={carton} />
      ))}
    </FormScreen>
  );
}
