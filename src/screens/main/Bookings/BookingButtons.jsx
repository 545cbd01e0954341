import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Permitted from '../../../components/base/Permitted.jsx';
import useSession from '../../../hooks/session/useSession.js';

/** Links to the other views of bookings, `screens`, and the New booking button. */
export default function BookingButtons({screens}) {
  const {t} = useTranslation('bookings');
  const navigation = useNavigation();
  const {isOnline} = useSession();
  return (
    <>
      {screens.map(screen => (
        <AppButton
          key={screen}
          variant="outline"
          label={t(`views.${screen}`)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
      <Permitted permission="rent">
        <AppButton
          label={t('new')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('BookingForm')}
        />
      </Permitted>
    </>
  );
}
