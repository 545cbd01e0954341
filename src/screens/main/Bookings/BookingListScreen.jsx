import {addDays} from '@aisleworks/domain/common/dates.js';
import {
  BOOKING_STATUSES,
  getDisplayedBookingStatus,
  PICK_UP_STATUSES,
} from '@aisleworks/domain/features/rentals/bookings.js';
import {useTranslation} from 'react-i18next';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import {createStatusColumn} from '../../../components/lists/columns.jsx';
import {
  createCustomerFilter,
  createItemFilter,
  listDateRangeFilters,
} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {createStatusFilter} from '../../../components/lists/statusFilters.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

export default function BookingListScreen({navigation}) {
  const {t} = useTranslation('bookings');
  const {today} = useWarehouse();
  const pickUpStatuses = PICK_UP_STATUSES.join();
  const presets = {
    upcoming: {
      params: {status: pickUpStatuses, endFrom: today},
      sort: 'startDate',
    },
    out: {params: {status: 'partial,rented'}, sort: 'endDate'},
    missed: {params: {status: pickUpStatuses, endTo: addDays(today, -1)}},
    all: {},
  };
  return (
    <RecordListScreen
      keepOffline
      title={t('views.Bookings')}
      url="/rental-bookings"
      searchLabel={t('search')}
      presets={Object.entries(presets).map(([value, preset]) => ({
        value,
        label: t(`presets.${value}`),
        ...preset,
      }))}
      columns={[
        {name: 'number', label: t('booking'), type: 'code', isSortable: true},
        {name: 'customerName', width: 220, isSortable: true},
        ...['startDate', 'endDate'].map(name => ({
          name,
          type: 'date',
          isSortable: true,
        })),
        createStatusColumn(BOOKING_STATUSES, {
          render: booking => (
            <StatusBadge status={getDisplayedBookingStatus(booking)} />
          ),
        }),
        {name: 'depositAmount', type: 'money', isHidden: true},
        {name: 'total', type: 'money', isSortable: true},
      ]}
      filters={[
        createStatusFilter(BOOKING_STATUSES),
        createCustomerFilter(),
        createItemFilter(),
        ...listDateRangeFilters('start'),
      ]}
      describeCount={values => t('count', values)}
      getRoute={({id}) => ['RentalBooking', {id}]}
      createPermission="rent"
      createAction={{
        label: t('new'),
        onPress: () => navigation.navigate('BookingForm'),
      }}
      empty={{icon: 'calendar-check-outline', title: t('empty')}}
    />
  );
}
