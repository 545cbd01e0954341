import {cartonSchema} from '@aisleworks/domain/features/fulfilment/pack.js';
import {
  calculateWeight,
  canPackAndShip,
} from '@aisleworks/domain/features/fulfilment/packAndShip.js';
import {
  listRemainingStagedStock,
  packTask,
} from '@aisleworks/domain/features/fulfilment/stagingTasks.js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Notice from '../../../components/base/Notice.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import ConfirmDraftButton from '../../../components/scan/ConfirmDraftButton.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import CartonCard from './CartonCard.jsx';
import getStagedStockProps from './getStagedStockProps.jsx';
import RestrictedStockNotice from './RestrictedStockNotice.jsx';

const weightSchema = cartonSchema.pick({weightKg: true});

export default function PackOrder({order}) {
  const {t} = useTranslation('fulfilment');
  const navigation = useNavigation();
  const scan = useScanTask(packTask, {name: 'pack', refId: order.id});
  const [isWeighing, setIsWeighing] = useState(false);
  const {draft} = scan;
  const isPacked = order.status === 'packed';
  const completesStage = listRemainingStagedStock(scan.context).length === 0;
  const isCartonEmpty = draft.lines.length === 0;
  // Until the next carton is started, the closed one stays on top, so that its label can be printed.
  const lastCarton = isCartonEmpty && !isPacked && order.cartons.at(-1);
  const otherCartons = order.cartons
    .filter(carton => carton !== lastCarton)
    .reverse();

  function confirmPack(carton) {
    return scan.confirmDraft(
      {carton, completesStage},
      completesStage
        ? t('pack.completed', {number: order.number})
        : t('pack.cartonClosed'),
    );
  }

  // A reopened draft has a new id, but its carton keeps the one that is on its printed label.
  function closeCarton({weightKg}) {
    const carton = {id: draft.carton?.id ?? draft.id, weightKg};
    scan.extendDraft({carton});
    return confirmPack(carton);
  }

  function renderFooter() {
    if (isPacked) {
      return (
        <>
          <AppButton
            variant="outline"
            label={t('common:done')}
            onPress={navigation.goBack}
          />
          <AppButton
            label={t('continueTo.ShipOrder')}
            onPress={() => navigation.replace('ShipOrder', {id: order.id})}
          />
        </>
      );
    }
    return isCartonEmpty && completesStage ? (
      <AppButton label={t('pack.complete')} onPress={confirmPack} />
    ) : (
      <ConfirmDraftButton
        scan={scan}
        label={t('pack.closeCarton')}
        onPress={() => setIsWeighing(true)}
      />
    );
  }

  return (
    <ScanTaskScreen
      {...getStagedStockProps(scan, t('pack.list', {returnObjects: true}))}
      title={order.number}
      subtitle={order.customerName}
      prompt={t('pack.prompt', {index: order.cartons.length + 1})}
      toolbar={
        isPacked && <Notice tone="success" title={t('otherStage.packed')} />
      }
      renderHeader={() => (
        <>
          <RestrictedStockNotice order={order} />
          {isCartonEmpty && canPackAndShip(order) && (
            <AppButton
              isCompact
              variant="outline"
              icon="truck-fast-outline"
              label={t('packAndShip.oneCarton')}
              onPress={() => navigation.popTo('PackAndShip', {id: order.id})}
            />
          )}
          {lastCarton && <CartonCard order={order} carton={lastCarton} />}
        </>
      )}
      listFooter={
        otherCartons.length > 0 && (
          <>
            <SectionTitle>{t('cartons')}</SectionTitle>
            {otherCartons.map(carton => (
              <CartonCard key={carton.id} order={order} carton={carton} />
            ))}
          </>
        )
      }
      actions={
        !completesStage && (
          <AppButton
            isCompact
            variant="text"
            icon="undo"
            label={t('unpick.title')}
            onPress={() => navigation.navigate('UnpickOrder', {id: order.id})}
          />
        )
      }
      footer={renderFooter()}>
      {isWeighing && (
        <FormDialog
          title={t('pack.weighTitle')}
          schema={weightSchema}
          initialValues={{
            weightKg:
              draft.carton?.weightKg ??
              calculateWeight(scan.context.state, draft.lines),
          }}
          submitLabel={t('pack.closeCarton')}
          onSubmit={closeCarton}
          onClose={() => setIsWeighing(false)}>
          {form => (
            <NumberField
              autoFocus
              name="weightKg"
              label={t('pack.weight')}
              onSubmitEditing={form.requestSubmit}
            />
          )}
        </FormDialog>
      )}
    </ScanTaskScreen>
  );
}
