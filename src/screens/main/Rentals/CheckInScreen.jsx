import {RETURN_CHARGE_FIELDS} from '@aisleworks/domain/features/rentals/rentalIn.js';
import {checkInTask} from '@aisleworks/domain/features/rentals/tasks.js';
import {isUnitOut} from '@aisleworks/domain/features/rentals/units.js';
import {findFleetUnit} from '@aisleworks/domain/ledger/availability.js';
import {updateLine} from '@aisleworks/domain/scanning/scanTask.js';
import {omit, pick} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/base/Notice.jsx';
import BinChoiceDialog from '../../../components/scan/BinChoiceDialog.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import ConditionDialog from './ConditionDialog.jsx';
import useUnitTaskProps from './useUnitTaskProps.jsx';

export default function CheckInScreen() {
  const {t} = useTranslation('rentals');
  const scan = useScanTask(checkInTask, {name: 'checkIn'});
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  const {state, draft} = scan.context;
  const bin = state.get('bins', draft.binId);
  const hasSeveralBins = draft.lines.some(
    line => line.toBinId && line.toBinId !== draft.binId,
  );
  const linesWithoutNote = draft.lines.filter(line => !line.conditionNote);

  function confirmCheckIn(defaultCondition) {
    scan.extendDraft({defaultCondition});
    const charges = pick(defaultCondition, RETURN_CHARGE_FIELDS);
    const lines = scan
      .getContext()
      .draft.lines.map(line =>
        line.conditionNote ? line : {...line, ...charges},
      );
    return scan.confirmDraft(
      {...omit(defaultCondition, RETURN_CHARGE_FIELDS), lines},
      t('checkIn.confirmed', {count: draft.lines.length}),
    );
  }

  const screenProps = useUnitTaskProps(scan, {
    name: 'checkIn',
    isEligible: isUnitOut,
    onEditCondition: line => setDialog({name: 'line', line}),
    onConfirm: () =>
      linesWithoutNote.length > 0
        ? setDialog({name: 'confirm'})
        : confirmCheckIn({conditionNote: null}),
  });
  return (
    <>
      <ScanTaskScreen
        {...screenProps}
        renderHeader={() => (
          <Notice
            tone="neutral"
            message={
              bin
                ? t(
                    hasSeveralBins
                      ? 'checkIn.intoSeveralBins'
                      : 'checkIn.intoBin',
                    {code: bin.code},
                  )
                : t('checkIn.intoOwnBins')
            }
            action={{
              label: t('checkIn.changeBin'),
              onPress: () => setDialog({name: 'bin'}),
            }}
          />
        )}
      />
      {dialog?.name === 'bin' && (
        <BinChoiceDialog onChoose={scan.redirectToBin} onClose={closeDialog} />
      )}
      {dialog?.name === 'line' && (
        <ConditionDialog
          units={[findFleetUnit(state, dialog.line)]}
          initialCondition={dialog.line}
          title={t('checkIn.conditionOf', {
            count: 1,
            serial: dialog.line.lotOrSerial,
          })}
          submitLabel={t('common:save')}
          onSubmit={condition =>
            scan.changeDraft(context =>
              updateLine(checkInTask, context, dialog.line, condition),
            )
          }
          onClose={closeDialog}
        />
      )}
      {dialog?.name === 'confirm' && (
        <ConditionDialog
          title={t('checkIn.conditionOf', {
            count: linesWithoutNote.length,
            serial: linesWithoutNote[0]?.lotOrSerial,
          })}
          units={linesWithoutNote.map(line => findFleetUnit(state, line))}
          initialCondition={draft.defaultCondition}
          onSubmit={confirmCheckIn}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
