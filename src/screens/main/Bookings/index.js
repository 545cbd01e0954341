import {foldCase} from '@aisleworks/domain/common/codes.js';
import {hasFleet} from '@aisleworks/domain/features/company/featureUsage.js';
import {PICK_UP_STATUSES} from '@aisleworks/domain/features/rentals/bookings.js';
import {planRentalDay} from '@aisleworks/domain/features/rentals/dayPlan.js';
import {createOrderSearchKind} from '../../../utils/orderSearchKind.js';
import BookingFormScreen from './BookingFormScreen.jsx';
import BookingListScreen from './BookingListScreen.jsx';
import BookingScreen from './BookingScreen.jsx';
import PickUpScreen from './PickUpScreen.jsx';
import RentalDayScreen from './RentalDayScreen.jsx';
import RentalDeskScreen from './RentalDeskScreen.jsx';

const permission = 'viewRentals';
const icon = 'calendar-check-outline';

function findScannedBooking({kind, value}, state) {
  return kind === 'unknown'
    ? state.find('rentalBookings', 'number', foldCase(value))[0]
    : undefined;
}

/** The agreement's barcode leads to the pick-up, which works offline. */
function getPickUpRoute(resolution, state) {
  const booking = findScannedBooking(resolution, state);
  return (
    PICK_UP_STATUSES.includes(booking?.status) && ['PickUp', {id: booking.id}]
  );
}

function getBookingRoute(resolution, state) {
  const booking = findScannedBooking(resolution, state);
  return booking && ['RentalBooking', {id: booking.id}];
}

export default {
  screens: [
    {name: 'RentalDesk', component: RentalDeskScreen},
    {name: 'RentalDay', component: RentalDayScreen, parentScreen: 'RentalDesk'},
    {
      name: 'Bookings',
      component: BookingListScreen,
      parentScreen: 'RentalDesk',
    },
    {
      name: 'BookingForm',
      component: BookingFormScreen,
      parentScreen: 'RentalDesk',
      permission: 'rent',
    },
    {
      name: 'RentalBooking',
      component: BookingScreen,
      fallbackScreen: 'RentalDesk',
    },
    {
      name: 'PickUp',
      component: PickUpScreen,
      fallbackScreen: 'RentalDesk',
      permission: 'rent',
    },
  ].map(screen => ({permission, ...screen})),
  menuEntries: [
    {
      section: 'sell',
      position: 61,
      label: 'bookings:title',
      icon,
      screen: 'RentalDesk',
      permission,
      isVisible: hasFleet,
      getCount({state, today}) {
        const {pickUps, endangeredBookings} = planRentalDay(state, today);
        return pickUps.length + endangeredBookings.length;
      },
    },
  ],
  scanTargets: [
    {permission: 'rent', getRoute: getPickUpRoute},
    {permission, getRoute: getBookingRoute},
  ],
  searchKinds: [
    createOrderSearchKind({
      kind: 'rentalBookings',
      position: 72,
      icon,
      permission,
      screen: 'RentalBooking',
      screenPermission: permission,
      detailField: 'customerName',
    }),
  ],
};
