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
      renderRecord={device => (
        <Card>
          <DeviceRow device={device} />
        </Card>
      )}
      empty={{icon: 'cellphone', title: t('empty')}}
    />
  );
}
