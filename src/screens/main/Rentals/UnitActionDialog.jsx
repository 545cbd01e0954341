import {getLaterDate} from '@aisleworks/domain/common/dates.js';
import {RETURN_CHARGE_FIELDS} from '@aisleworks/domain/features/rentals/rentalIn.js';
import {
  COVERAGE_FIELDS,
  UNIT_ACTIONS,
} from '@aisleworks/domain/features/rentals/units.js';
import {omit, pick} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import FormDialog from '../../../components/form/FormDialog.jsx';
import TextField from '../../../components/form/TextField.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {confirmWithFeedback} from '../../../redux/feedback.js';
import {confirmTransaction} from '../../../redux/queue/queueActions.js';
import {showSuccessToast} from '../../../utils/toasts.js';
import CheckOutDialog from './CheckOutDialog.jsx';
import ConditionDialog from './ConditionDialog.jsx';
import CoverageFields from './CoverageFields.jsx';
import DueDateField from './DueDateField.jsx';
import {sendUnitAction} from './unitRequests.js';

/** The dialog of one unit's `action`: `checkOut` or `checkIn`, which are queued, or a UNIT_ACTIONS key. */
export default function UnitActionDialog({unit: currentUnit, action, onClose}) {
  const {t} = useTranslation('rentals');
  const dispatch = useDispatch();
  const {state, today} = useWarehouse();
  // The action applies to the unit as the clerk saw it, not as a later sync leaves it.
  const [unit] = useState(currentUnit);

  async function queueTransaction(fields, successMessage) {
    const {itemId, serial, checkoutId} = unit;
    const lines = [
      {
        itemId,
        lotOrSerial: serial,
        checkoutId,
        ...pick(fields, RETURN_CHARGE_FIELDS),
      },
    ];
    const entry = await dispatch(
      confirmWithFeedback(
        confirmTransaction({...omit(fields, RETURN_CHARGE_FIELDS), lines}),
      ),
    );
    showSuccessToast(
      entry.isConfirmedWhileBlocked
        ? t('common:savedButWaiting')
        : successMessage,
    );
  }

  function checkOutUnit(terms) {
    const {name} = state.get('customers', terms.customerId);
    return queueTransaction(
      {type: 'rentalOut', ...terms},
      t('checkOut.confirmed', {name}),
    );
  }

  function checkInUnit(condition) {
    return queueTransaction(
      {type: 'rentalIn', ...condition},
      t('checkIn.confirmed', {count: 1}),
    );
  }

  async function sendAction(values, {unconfirmedValues}) {
    await dispatch(sendUnitAction(unit, action, values, unconfirmedValues));
    showSuccessToast(t('common:form.saved'));
  }

  if (action === 'checkOut') {
    return <CheckOutDialog onSubmit={checkOutUnit} onClose={onClose} />;
  }
  if (action === 'checkIn') {
    return (
      <ConditionDialog
        units={[unit]}
        onSubmit={checkInUnit}
        onClose={onClose}
      />
    );
  }
  const repairForm = {
    initialValues: {conditionNote: ''},
    children: (
      <TextField
        autoFocus
        name="conditionNote"
        label={t('common:fields.conditionNote')}
      />
    ),
  };
  const formsByAction = {
    startRepair: repairForm,
    finishRepair: repairForm,
    extend: {
      initialValues: pick(unit, ['dueDate']),
      children: <DueDateField startDate={getLaterDate(unit.dueDate, today)} />,
    },
    renew: {
      initialValues: pick(unit, COVERAGE_FIELDS),
      children: <CoverageFields />,
    },
  };
  return (
    <FormDialog
      title={t(`actions.${action}`)}
      schema={UNIT_ACTIONS[action].schema}
      submitLabel={t('common:save')}
      onSubmit={sendAction}
      onClose={onClose}
      {...formsByAction[action]}
    />
  );
}
