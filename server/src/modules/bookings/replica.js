import {OPEN_BOOKING_STATUSES} from '@aisleworks/domain/features/rentals/bookings.js';
import {createReplicaSource} from '../../records/replicaSource.js';
import {rentalBookingRepository} from '../rentals/repository.js';

export default createReplicaSource({
  repository: rentalBookingRepository,
  lookupIndexes: ['customerId'],
  applyFilter: query => query.whereIn('status', OPEN_BOOKING_STATUSES),
});
