import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {selectEnrolment} from '../../../redux/auth/authSlice.js';
import {formatTimestamp} from '../../../utils/format.js';
import EnrolDeviceDialog from './EnrolDeviceDialog.jsx';

export default function SharedDeviceListScreen() {
  const {t} = useTranslation('badges', {keyPrefix: 'devices'});
  const {warehouse} = useWarehouse();
  const ownEnrolment = useSelector(selectEnrolment);
  const [isEnrolling, setIsEnrolling] = useState(false);

  const renderDevice = ({id, name, idleMinutes, createdAt}) => (
    <Card
      title={name}
      trailing={
        id === ownEnrolment?.id && (
          <Badge tone="info" icon="cellphone" label={t('thisDevice')} />
        )
      }
      actions={
        <WriteButton
          isCompact
          variant="danger"
          label={t('revoke')}
          request={{url: `/device-enrolments/${id}/revoke`}}
          question={{
            title: t('revokeTitle', {name}),
            message: t('revokeMessage'),
          }}
          successMessage={t('revoked', {name})}
        />
      }>
      <KeyValueRow label={t('enrolledAt')} value={formatTimestamp(createdAt)} />
      <KeyValueRow
        label={t('locksAfter')}
        value={t('minutes', {count: idleMinutes})}
      />
    </Card>
  );

  return (
    <>
      <RecordListScreen
        title={t('title')}
        subtitle={warehouse.name}
        url="/device-enrolments"
        params={{active: true}}
        searchLabel={t('search')}
        renderRecord={renderDevice}
        createAction={
          !ownEnrolment && {
            label: t('enrol'),
            onPress: () => setIsEnrolling(true),
          }
        }
        empty={{
          icon: 'cellphone-key',
          title: t('empty'),
          message: t('emptyMessage'),
        }}
      />
      {isEnrolling && (
        <EnrolDeviceDialog onClose={() => setIsEnrolling(false)} />
      )}
    </>
  );
}
