import {
  DEFAULT_IDLE_MINUTES,
  deviceEnrolmentRecord,
} from '@aisleworks/domain/features/sharedDevices/enrolments.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import AppText from '../../../components/base/AppText.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {enrolDevice} from '../../../redux/badges/badgeActions.js';
import {showSuccessToast} from '../../../utils/toasts.js';

export default function EnrolDeviceDialog({onClose}) {
  const {t} = useTranslation('badges', {keyPrefix: 'devices'});
  const dispatch = useDispatch();
  const {warehouse} = useWarehouse();
  // A retry after a lost response repeats the id, and so creates no second enrolment.
  const [id] = useState(createUuid);

  async function submitEnrolment(values) {
    await dispatch(enrolDevice({id, ...values}));
    showSuccessToast(t('enrolled'));
  }

  return (
    <FormDialog
      title={t('enrol')}
      schema={deviceEnrolmentRecord.inputSchema}
      initialValues={{name: '', idleMinutes: DEFAULT_IDLE_MINUTES}}
      submitLabel={t('submit')}
      onSubmit={submitEnrolment}
      onClose={onClose}>
      <AppText>{t('enrolMessage', {warehouseName: warehouse.name})}</AppText>
      <TextField name="name" label={t('name')} />
      <NumberField
        name="idleMinutes"
        label={t('idleMinutes')}
        inputMode="numeric"
      />
    </FormDialog>
  );
}
