import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import DeviceRow from './DeviceRow.jsx';
import FigureCard from './FigureCard.jsx';
import useFigure from './useFigure.js';

const PREVIEW_PARAMS = {limit: 4};

export default function DevicesCard() {
  const {t} = useTranslation('overview');
  const navigation = useNavigation();
  const query = useFigure('devices', PREVIEW_PARAMS);
  return (
    <FigureCard
      title={t('devices.title')}
      subtitle={t('devices.subtitle')}
      query={query}>
      {({data, deviceCount}) => (
        <>
          {data.map(device => (
            <DeviceRow key={device.id} device={device} />
          ))}
          <AppButton
            isCompact
            variant="outline"
            label={t('devices.showAll', {count: deviceCount})}
            onPress={() => navigation.navigate('Devices')}
          />
        </>
      )}
    </FigureCard>
  );
}
