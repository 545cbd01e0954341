import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import DeviceRow from './DeviceRow.jsx';

export default function DeviceListScreen() {
  const {t} = useTranslation('overview', {keyPrefix: 'devices'});
  return (
    <RecordListScreen
      title={t('title')}
      subtitle={t('subtitle')}
      url="/overview/devices"
      searchLabel={t('search')}
      columns={[
        {name: 'deviceName', label: t('name'), type: 'code', width: 240},
        {name: 'userName', width: 200},
        {name: 'lastSyncAt', label: t('lastSync'), type: 'timestamp'},
        {name: 'unsentCount', label: t('unsentCount'), type: 'number'},
      ].map(column => ({...column, isSortable: true}))}
      renderRecord={device => (
        <Card>
          <DeviceRow device={device} />
        </Card>
      )}
      empty={{icon: 'cellphone', title: t('empty')}}
    />
  );
}
