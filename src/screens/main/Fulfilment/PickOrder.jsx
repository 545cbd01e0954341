import {
  clearShortPick,
  isPickEmpty,
  listPickSteps,
  markStepShort,
  pickTask,
} from '@aisleworks/domain/features/fulfilment/pickTask.js';
import {createTaskError} from '@aisleworks/domain/scanning/errors.js';
import {useNavigation} from '@react-navigation/native';
import {uniq} from 'es-toolkit';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import ReasonDialog from '../../../components/form/ReasonDialog.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import PickRow, {listPickRows} from './PickRow.jsx';
import PickStepCard from './PickStepCard.jsx';
import usePickClaim from './usePickClaim.js';

function getScanPrompt(t, {state, draft}, step) {
  if (!step?.bin) {
    return t('pick.nothingToScan');
  }
  return draft.binId === step.bin.id
    ? t('pick.scanItem', {sku: state.get('items', step.itemId).sku})
    : t('pick.scanBin', {code: step.bin.code});
}

export default function PickOrder({order}) {
  const {t} = useTranslation('fulfilment');
  const navigation = useNavigation();
  const scan = useScanTask(pickTask, {name: 'pick', refId: order.id});
  const {state, draft} = scan.context;
  const releaseClaim = usePickClaim(order, draft.lines.length > 0);
  const [shortStep, setShortStep] = useState(null);
  const steps = listPickSteps(scan.context);
  const [step] = steps;
  const textContext = isPickEmpty(scan.context) ? 'empty' : undefined;
  const itemCount = uniq(order.lines.map(line => line.itemId)).length;
  const doneCount = itemCount - uniq(steps.map(({itemId}) => itemId)).length;

  function handleRowPress({section, key, itemId, line}, context) {
    if (section === 'picked') {
      return {item: context.state.get('items', itemId), line};
    }
    scan.changeDraft(
      () =>
        section === 'short'
          ? clearShortPick(context.draft, itemId)
          : {
              ...context.draft,
              prompt: null,
              lastScan: null,
              selectedStepKey: key,
            },
      null,
    );
  }

  function enterQuantity(stepKey) {
    const context = scan.getContext();
    const {bin, itemId, lotOrSerial, suggestedLotQty} =
      listPickSteps(context).find(({key}) => key === stepKey) ?? {};
    if (bin?.id === context.draft.binId) {
      scan.setEditor({
        asksLot: true,
        item: context.state.get('items', itemId),
        stock: {lotOrSerial, qty: suggestedLotQty},
      });
    } else if (bin) {
      scan.reportError(
        createTaskError('PICK_BIN_REQUIRED', {binCode: bin.code}),
      );
    }
  }

  async function confirmPick(completesStage) {
    if (
      await scan.confirmDraft(
        {completesStage},
        t(completesStage ? 'pick.completed' : 'pick.saved', {
          number: order.number,
          context: textContext,
        }),
      )
    ) {
      closeScreen(navigation);
    }
  }

  return (
    <ScanTaskScreen
      scan={scan}
      title={order.number}
      subtitle={
        step
          ? t('pick.progress', {index: doneCount + 1, count: itemCount})
          : order.customerName
      }
      prompt={getScanPrompt(t, scan.context, step)}
      footer={
        step ? (
          // The key cancels a press that was meant for the previous step.
          <Fragment key={step.key}>
            <AppButton
              variant="outline"
              label={t('pick.short')}
              onPress={() => setShortStep(step)}
            />
            <AppButton
              label={t('scan:enterQuantity')}
              disabled={!step.bin}
              onPress={() => enterQuantity(step.key)}
            />
          </Fragment>
        ) : (
          <AppButton
            label={t('pick.complete')}
            onPress={() => confirmPick(true)}
          />
        )
      }
      listRows={listPickRows}
      renderHeader={() =>
        step ? (
          <PickStepCard scan={scan} step={step} />
        ) : (
          !scan.draftError && (
            <Card
              isHighlighted
              title={t('pick.doneTitle', {context: textContext})}
              subtitle={t('pick.doneMessage', {context: textContext})}
            />
          )
        )
      }
      renderSectionTitle={section => (
        <SectionTitle>{t(`pick.sections.${section}`)}</SectionTitle>
      )}
      renderRow={(row, pressRow) => <PickRow row={row} onPress={pressRow} />}
      onRowPress={handleRowPress}
      onCleared={releaseClaim}
      actions={
        <>
          {step && draft.lines.length > 0 && (
            <AppButton
              isCompact
              variant="text"
              icon="content-save-outline"
              label={t('pick.saveProgress')}
              onPress={() => confirmPick(false)}
            />
          )}
          {order.pickedStock.length > 0 && (
            <AppButton
              isCompact
              variant="text"
              icon="undo"
              label={t('unpick.title')}
              onPress={() => navigation.navigate('UnpickOrder', {id: order.id})}
            />
          )}

          <ModuleSlot name="pickActions" order={order} />
        </>
      }>
      {shortStep && (
        <ReasonDialog
          title={t('pick.shortTitle', {
            name: state.get('items', shortStep.itemId).name,
          })}
          presets={t('pick.shortReasons', {returnObjects: true})}
          submitLabel={t('common:save')}
          onSubmit={reason =>
            scan.changeDraft(currentContext =>
              markStepShort(currentContext.draft, shortStep, reason),
            )
          }
          onClose={() => setShortStep(null)}
        />
      )}
    </ScanTaskScreen>
  );
}
