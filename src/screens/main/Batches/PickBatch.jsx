import {
  clearBatchShortPick,
  markBatchStepShort,
  removeOrderScans,
} from '@aisleworks/domain/features/batches/picking/batchDraft.js';
import {
  listBatchProblems,
  listWorkableOrders,
} from '@aisleworks/domain/features/batches/picking/batchProblems.js';
import {listBatchSteps} from '@aisleworks/domain/features/batches/picking/batchSteps.js';
import {needsBinScan} from '@aisleworks/domain/features/batches/picking/batchTask.js';
import {putInTote} from '@aisleworks/domain/features/batches/picking/toteScans.js';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import UndecidedWorkNotice from '../../../components/scan/UndecidedWorkNotice.jsx';
import {blockTaps} from '../../../utils/tapBlocking.js';
import getPickListProps from '../Fulfilment/getPickListProps.jsx';
import PickStepCard from '../Fulfilment/PickStepCard.jsx';
import ShortPickDialog from '../Fulfilment/ShortPickDialog.jsx';
import StepButtons from '../Fulfilment/StepButtons.jsx';
import ProblemCard from './ProblemCard.jsx';
import ToteTarget from './ToteTarget.jsx';
import useBatchTask from './useBatchTask.js';

function getScanPrompt(t, context, step) {
  if (!step) {
    return t('fulfilment:pick.nothingToScan');
  }
  if (step.remainingQty === 0) {
    const toteCode = context.draft.toteCodes?.[step.orderId];
    return t(toteCode ? 'task.scanTote' : 'task.scanEmptyTote', {toteCode});
  }
  return needsBinScan(context, step.bin, {itemId: step.itemId})
    ? t('fulfilment:pick.scanBin', {code: step.bin.code})
    : t('fulfilment:pick.scanItem', {
        sku: context.state.get('items', step.itemId).sku,
      });
}

export default function PickBatch({batch}) {
  const {t} = useTranslation('batches');
  const {scan, changeDraft, confirmFinishedOrders, finishLater, leaveBatch} =
    useBatchTask(batch);
  const [shortStep, setShortStep] = useState(null);
  const {context, draft} = scan;
  const [step] = listBatchSteps(context);
  const orderCount = listWorkableOrders(context).length;
  const acceptedTote = scan.outcome?.error?.acceptedTote;

  function putInUnlabelledTote() {
    const currentContext = scan.getContext();
    const [currentStep] = listBatchSteps(currentContext);
    if (currentStep?.key === step.key && currentStep.awaitsTote) {
      const result = putInTote(currentContext, currentStep);
      blockTaps();
      changeDraft(() => result.draft, result.outcome);
    }
  }

  function renderFooter() {
    if (!step) {
      return (
        orderCount > 0 && (
          <AppButton label={t('task.finish')} onPress={confirmFinishedOrders} />
        )
      );
    }
    return (
      <Fragment key={step.key}>
        {step.remainingQty > 0 ? (
          <StepButtons
            scan={scan}
            step={step}
            listSteps={listBatchSteps}
            onShort={setShortStep}
          />
        ) : (
          <AppButton
            variant="outline"
            label={t('task.withoutLabel', {toteNumber: step.toteNumber})}
            disabled={Boolean(draft.toteCodes?.[step.orderId])}
            onPress={putInUnlabelledTote}
          />
        )}
      </Fragment>
    );
  }

  return (
    <ScanTaskScreen
      {...getPickListProps(scan, {
        listSteps: listBatchSteps,
        clearShortPick: clearBatchShortPick,
      })}
      scan={{
        ...scan,
        errorAction: acceptedTote && {
          label: t('task.useTote'),
          onPress: () => scan.applyResolution(acceptedTote),
        },
      }}
      title={batch.number}
      subtitle={t('task.ordersLeft', {count: orderCount})}
      prompt={getScanPrompt(t, context, step)}
      footer={renderFooter()}
      renderHeader={() => (
        <>
          {step && (
            <PickStepCard scan={scan} step={step}>
              <ToteTarget
                order={context.state.get('salesOrders', step.orderId)}
                toteNumber={step.toteNumber}
                toteCode={draft.toteCodes?.[step.orderId]}
                isActive={step.remainingQty === 0}
              />
              <UndecidedWorkNotice refId={step.orderId} />
            </PickStepCard>
          )}
          {!step && orderCount > 0 && (
            <Card
              isHighlighted
              title={t('task.noStepsTitle')}
              subtitle={t('task.noStepsMessage')}
            />
          )}
          {listBatchProblems(context).map(problem => (
            <ProblemCard
              key={problem.orderId}
              problem={problem}
              toteName={
                draft.toteCodes?.[problem.orderId] ??
                t('scan:tote', {
                  toteNumber: batch.orderIds.indexOf(problem.orderId) + 1,
                })
              }
              onPutBack={() =>
                scan.changeDraft(current =>
                  removeOrderScans(current.draft, problem.orderId),
                )
              }
            />
          ))}
        </>
      )}
      onCleared={leaveBatch}
      actions={
        <>
          <AppButton
            isCompact
            variant="text"
            icon="content-save-outline"
            label={t('fulfilment:pick.saveProgress')}
            onPress={finishLater}
          />
          <ModuleSlot name="toteActions" />
        </>
      }>
      {shortStep && (
        <ShortPickDialog
          step={shortStep}
          onSubmit={reason =>
            changeDraft(current =>
              markBatchStepShort(current.draft, shortStep, reason),
            )
          }
          onClose={() => setShortStep(null)}
        />
      )}
    </ScanTaskScreen>
  );
}
