import {
  getHandoverNumber,
  isUnitOverdue,
} from '@aisleworks/domain/features/rentals/units.js';
import {findFleetUnit} from '@aisleworks/domain/ledger/availability.js';
import CheckInScreen from './CheckInScreen.jsx';
import CheckOutScreen from './CheckOutScreen.jsx';
import EnrolItemButton from './EnrolItemButton.jsx';
import EnrolScreen from './EnrolScreen.jsx';
import FleetSerialButton from './FleetSerialButton.jsx';
import homeEntries from './homeEntries.js';
import RentalsScreen from './RentalsScreen.jsx';
import RentalUnitScreen from './RentalUnitScreen.jsx';

const permission = 'viewRentals';

function getUnitRoute({kind, item, lotOrSerial}, state) {
  const unit =
    kind === 'item' && findFleetUnit(state, {itemId: item.id, lotOrSerial});
  return unit && ['RentalUnit', {id: unit.id}];
}

function getHandoverRoute({kind, value}, state) {
  const isHandoverNumber =
    kind === 'unknown' &&
    state
      .list('rentalUnits')
      .some(unit => getHandoverNumber(unit.checkoutId) === value);
  return isHandoverNumber && ['Rentals', {search: value}];
}

export default {
  ...homeEntries,
  screens: [
    {name: 'Rentals', component: RentalsScreen, permission},
    {
      name: 'RentalUnit',
      component: RentalUnitScreen,
      permission,
      fallbackScreen: 'Rentals',
    },
    {
      name: 'CheckOut',
      component: CheckOutScreen,
      parentScreen: 'Rentals',
      permission: 'rent',
    },
    {
      name: 'CheckIn',
      component: CheckInScreen,
      parentScreen: 'Rentals',
      permission: 'rent',
    },
    {
      name: 'EnrolUnits',
      component: EnrolScreen,
      parentScreen: 'Rentals',
      permission: 'rent',
    },
  ],
  menuEntries: [
    {
      section: 'sell',
      feature: 'rentals',
      position: 60,
      label: 'rentals:title',
      icon: 'calendar-clock-outline',
      screen: 'Rentals',
      permission,
      isCountUrgent: true,
      getCount: ({state, today}) =>
        state.list('rentalUnits').filter(unit => isUnitOverdue(unit, today))
          .length,
    },
  ],
  scanTargets: [
    {permission, getRoute: getUnitRoute},
    {permission, getRoute: getHandoverRoute},
  ],
  itemActions: [{permission: 'rent', component: EnrolItemButton}],
  lotActions: [{permission, component: FleetSerialButton}],
};
