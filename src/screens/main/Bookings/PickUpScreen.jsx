import {createReplicaScreen} from '../../../components/scan/createReplicaScreen.jsx';
import CheckOutScreen from '../Rentals/CheckOutScreen.jsx';

export default createReplicaScreen(
  {titleKey: 'rentals:checkOut.title', collection: 'rentalBookings'},
  (booking, {navigation}) => (
    <CheckOutScreen
      key={booking.id}
      navigation={navigation}
      booking={booking}
    />
  ),
);
