import {createSearchSource} from '../../records/searchSource.js';
import {rentalBookingRepository} from '../rentals/repository.js';

export default createSearchSource({
  repository: rentalBookingRepository,
  permission: 'rent',
  columns: ['number'],
  fields: ['status', 'customerName'],
});
