import {useTranslation} from 'react-i18next';
import ReplicaRecordLoader from '../../../components/scan/ReplicaRecordLoader.jsx';
import CheckOutScreen from '../Rentals/CheckOutScreen.jsx';

export default function PickUpScreen({navigation, route}) {
  const {t} = useTranslation('rentals');
  return (
    <ReplicaRecordLoader
      title={t('checkOut.title')}
      collection="rentalBookings"
      id={route.params?.id}>
      {booking => (
        <CheckOutScreen
          key={booking.id}
          navigation={navigation}
          booking={booking}
        />
      )}
    </ReplicaRecordLoader>
  );
}
