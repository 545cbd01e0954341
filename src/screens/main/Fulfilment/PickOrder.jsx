import {createTaskError} from '@aisleworks/domain/tasks/errors.js';
import {listPickSteps, pickTask} from '@aisleworks/domain/tasks/pickTask.js';
import {useNavigation} from '@react-navigation/native';
import {uniq} from 'es-toolkit';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import ButtonRow from '../../../components/ButtonRow.jsx';
import Card from '../../../components/Card.jsx';
import ReasonDialog from '../../../components/form/ReasonDialog.jsx';
import ModuleSlot from '../../../components/ModuleSlot.jsx';
import ClearDraftButton from '../../../components/scan/ClearDraftButton.jsx';
import DraftQuantityDialog from '../../../components/scan/DraftQuantityDialog.jsx';
import ScanList from '../../../components/scan/ScanList.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import Screen from '../../../components/Screen.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';
import usePickClaim from '../../../hooks/usePickClaim.js';
import useScanTask from '../../../hooks/useScanTask.js';
import useStableCallback from '../../../hooks/useStableCallback.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import PickRow, {listPickRows} from './PickRow.jsx';
import PickStepCard from './PickStepCard.jsx';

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
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const steps = listPickSteps(scan.context);
  const [step] = steps;
  const itemCount = uniq(order.lines.map(line => line.itemId)).length;
  const doneCount = itemCount - uniq(steps.map(({itemId}) => itemId)).length;

  const handleRowPress = useStableCallback(({section, key, itemId, line}) => {
    if (section === 'picked') {
      setDialog({name: 'quantity', itemId, line});
    } else if (section === 'short') {
      const {[itemId]: removedReason, ...shortReasons} = draft.shortReasons;
      scan.changeDraft(current => ({...current.draft, shortReasons}), null);
    } else {
      scan.changeDraft(
        current => ({...current.draft, prompt: null, selectedStepKey: key}),
        null,
      );
    }
  });

  function enterQuantity() {
    if (draft.binId !== step.bin.id) {
      scan.reportError(
        createTaskError('PICK_BIN_REQUIRED', {binCode: step.bin.code}),
      );
      return;
    }
    setDialog({
      name: 'quantity',
      itemId: step.itemId,
      stock: {lotOrSerial: step.lotOrSerial, qty: step.suggestedLotQty},
    });
  }

  async function confirmPick(completesStage) {
    if (
      await scan.confirmDraft(
        {completesStage},
        t(completesStage ? 'pick.completed' : 'pick.saved', {
          number: order.number,
        }),
      )
    ) {
      closeScreen(navigation);
    }
  }

  return (
    <Screen
      hasList
      worksOffline
      title={order.number}
      subtitle={
        step
          ? t('pick.progress', {index: doneCount + 1, count: itemCount})
          : order.customerName
      }
      toolbar={
        <ScanPanel scan={scan} prompt={getScanPrompt(t, scan.context, step)} />
      }
      footer={
        step ? (
          // The key cancels a press that was meant for the previous item.
          <Fragment key={step.itemId}>
            <AppButton
              variant="outline"
              label={t('pick.short')}
              onPress={() => setDialog({name: 'short', itemId: step.itemId})}
            />
            <AppButton
              label={t('scan:enterQuantity')}
              disabled={!step.bin}
              onPress={enterQuantity}
            />
          </Fragment>
        ) : (
          <AppButton
            label={t('pick.complete')}
            onPress={() => confirmPick(true)}
          />
        )
      }>
      <ScanList
        outcome={scan.outcome}
        listRecords={() => listPickRows(steps, draft)}
        getKey={row => row.key}
        renderHeader={() =>
          step ? (
            <PickStepCard scan={scan} step={step} />
          ) : (
            !scan.draftError && (
              <Card
                isHighlighted
                title={t('pick.doneTitle')}
                subtitle={t('pick.doneMessage')}
              />
            )
          )
        }
        renderSectionTitle={section => (
          <SectionTitle>{t(`pick.sections.${section}`)}</SectionTitle>
        )}
        renderRecord={row => <PickRow row={row} onPress={handleRowPress} />}
        footer={
          <ButtonRow>
            {step && draft.lines.length > 0 && (
              <AppButton
                isCompact
                variant="text"
                icon="content-save-outline"
                label={t('pick.saveProgress')}
                onPress={() => confirmPick(false)}
              />
            )}
            {order.allocations.length > 0 && (
              <AppButton
                isCompact
                variant="text"
                icon="undo"
                label={t('unpick.title')}
                onPress={() =>
                  navigation.navigate('UnpickOrder', {id: order.id})
                }
              />
            )}
            <ClearDraftButton scan={scan} onCleared={releaseClaim} />
            <ModuleSlot name="pickActions" order={order} />
          </ButtonRow>
        }
      />
      {dialog?.name === 'quantity' && (
        <DraftQuantityDialog
          scan={scan}
          item={state.get('items', dialog.itemId)}
          line={dialog.line}
          stock={dialog.stock}
          asksLot={!dialog.line}
          onClose={closeDialog}
        />
      )}
      {dialog?.name === 'short' && (
        <ReasonDialog
          title={t('pick.shortTitle', {
            name: state.get('items', dialog.itemId).name,
          })}
          presets={t('pick.shortReasons', {returnObjects: true})}
          submitLabel={t('common:save')}
          onSubmit={reason =>
            scan.changeDraft(current => ({
              ...current.draft,
              prompt: null,
              shortReasons: {...draft.shortReasons, [dialog.itemId]: reason},
            }))
          }
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
