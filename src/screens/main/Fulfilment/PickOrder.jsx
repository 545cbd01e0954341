import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {occupiesTote} from '@aisleworks/domain/common/totes.js';
import {listUnpickedItems} from '@aisleworks/domain/features/fulfilment/pickDemands.js';
import {
  clearShortPick,
  isPickEmpty,
  listPickSteps,
  markStepShort,
  pickTask,
} from '@aisleworks/domain/features/fulfilment/pickTask.js';
import {useNavigation} from '@react-navigation/native';
import {uniq} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import getPickListProps from './getPickListProps.jsx';
import PickRestrictionNotice from './PickRestrictionNotice.jsx';
import PickStepCard from './PickStepCard.jsx';
import ShortPickDialog from './ShortPickDialog.jsx';
import StepButtons from './StepButtons.jsx';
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
  const {draft} = scan;
  const releaseClaim = usePickClaim(
    order,
    Boolean(draft.binId) || draft.lines.length > 0,
  );
  const [shortStep, setShortStep] = useState(null);
  const steps = listPickSteps(scan.context);
  const [step] = steps;
  const textContext = isPickEmpty(scan.context) ? 'empty' : undefined;
  const itemCount = uniq(order.lines.map(line => line.itemId)).length;
  const doneCount = itemCount - uniq(steps.map(({itemId}) => itemId)).length;

  const canPack =
    !textContext &&
    !(
      order.shipComplete &&
      sumDecimals(draft.lines) < sumDecimals(listUnpickedItems(order))
    );

  async function confirmPick(completesStage, nextScreen) {
    if (
      await scan.confirmDraft(
        {completesStage},
        t(completesStage ? 'pick.completed' : 'pick.saved', {
          number: order.number,
          context: textContext,
        }),
      )
    ) {
      if (nextScreen && navigation.isFocused()) {
        navigation.replace(nextScreen, {id: order.id});
      } else {
        closeScreen(navigation);
      }
    }
  }

  return (
    <ScanTaskScreen
      {...getPickListProps(scan, {listSteps: listPickSteps, clearShortPick})}
      title={order.number}
      subtitle={
        step
          ? t('pick.progress', {index: doneCount + 1, count: itemCount})
          : order.customerName
      }
      prompt={getScanPrompt(t, scan.context, step)}
      footer={
        step ? (
          <StepButtons
            key={step.key}
            scan={scan}
            step={step}
            listSteps={listPickSteps}
            onShort={setShortStep}
          />
        ) : (
          <>
            {canPack && (
              <AppButton
                variant="outline"
                label={t('continueTo.PackOrder')}
                onPress={() => confirmPick(true, 'PackOrder')}
              />
            )}
            <AppButton
              label={t('pick.complete')}
              onPress={() => confirmPick(true)}
            />
          </>
        )
      }

      renderHeader={() =>
        step ? (
          <>
            <PickRestrictionNotice order={order} />
            <PickStepCard scan={scan} step={step}>
              <KeyValueRow
                label={t('common:fields.toteCode')}
                value={
                  draft.toteCode ?? (occupiesTote(order) && order.toteCode)
                }
              />
            </PickStepCard>
          </>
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
        <ShortPickDialog
          step={shortStep}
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
