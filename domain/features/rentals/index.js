import {rentalBookingRecord} from './bookings.js';
import rentalIn from './rentalIn.js';
import rentalOut from './rentalOut.js';
import {rentalCheckoutRecord, rentalUnitRecord} from './units.js';

export default {
  records: [rentalUnitRecord, rentalCheckoutRecord, rentalBookingRecord],
  handlers: [rentalOut, rentalIn],
};
