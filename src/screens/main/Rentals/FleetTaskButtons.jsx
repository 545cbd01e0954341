import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';

export default function FleetTaskButtons() {
  const {t} = useTranslation('rentals');
  const navigation = useNavigation();
  return (
    <>
      <AppButton
        variant="outline"
        label={t('checkIn.title')}
        onPress={() => navigation.navigate('CheckIn')}
      />
      <AppButton
        label={t('checkOut.title')}
        onPress={() => navigation.navigate('CheckOut')}
      />
    </>
  );
}
