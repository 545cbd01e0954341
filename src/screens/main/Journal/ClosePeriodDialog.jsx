import {addDays, getMonthStart} from '@aisleworks/domain/common/dates.js';
import {periodInputSchema} from '@aisleworks/domain/features/journal/periods.js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppText from '../../../components/base/AppText.jsx';
import Notice from '../../../components/base/Notice.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import DateField from '../../../components/form/DateField.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {sendWrite} from '../../../redux/api.js';
import {formatDate} from '../../../utils/format.js';
import {showSuccessToast} from '../../../utils/toasts.js';
import DeviceRow from '../Overview/DeviceRow.jsx';

function UnsyncedDevices({params}) {
  const {t} = useTranslation('journal', {keyPrefix: 'periods'});
  const query = useResource('/periods/unsynced-devices', {
    params,
    skipsCache: true,
  });
  if (!query.data) {
    return <QueryStatus query={query} />;
  }
  const {data: devices, deviceCount} = query.data;
  return deviceCount === 0 ? (
    <Notice tone="success" message={t('allSynced')} />
  ) : (
    <>
      <Notice tone="warning" message={t('unsynced', {count: deviceCount})} />
      {devices.map(device => (
        <DeviceRow key={device.id} device={device} />
      ))}
    </>
  );
}

export default function ClosePeriodDialog({onClose}) {
  const {t} = useTranslation('journal', {keyPrefix: 'periods'});
  const dispatch = useDispatch();
  const {today} = useWarehouse();

  async function closePeriod(data) {
    await dispatch(sendWrite({url: '/periods/close', data}));
    showSuccessToast(t('closed', {date: formatDate(data.through)}));
  }

  return (
    <FormDialog
      title={t('close')}
      schema={periodInputSchema}
      initialValues={{through: addDays(getMonthStart(today), -1)}}
      submitLabel={t('confirm')}
      onSubmit={closePeriod}
      onClose={onClose}>
      {({values}) => (
        <>
          <AppText>{t('warning')}</AppText>
          <DateField name="through" label={t('lastDay')} />
          {periodInputSchema.safeParse(values).success && (
            <UnsyncedDevices params={values} />
          )}
        </>
      )}
    </FormDialog>
  );
}
