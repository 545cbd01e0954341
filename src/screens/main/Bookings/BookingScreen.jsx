import {applyKindSign} from '@aisleworks/domain/features/invoices/invoices.js';
import {
  EDITABLE_BOOKING_STATUSES,
  getDisplayedBookingStatus,
  PICK_UP_STATUSES,
} from '@aisleworks/domain/features/rentals/bookings.js';
import {RATE_FIELDS} from '@aisleworks/domain/features/rentals/rates.js';
import {isUnitOut} from '@aisleworks/domain/features/rentals/units.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import Permitted from '../../../components/base/Permitted.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import {
  createDueDateColumn,
  createPeriodColumn,
} from '../../../components/lists/columns.jsx';
import RecordTable from '../../../components/lists/RecordTable.jsx';
import ColumnLines from '../../../components/pages/ColumnLines.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import {buildCustomerLink} from '../../../components/pages/subjects.js';
import CancelRecordButton from '../../../components/records/CancelRecordButton.jsx';
import {createRecordScreen} from '../../../components/records/createRecordScreen.jsx';
import EditButton from '../../../components/records/EditButton.jsx';
import PdfButton from '../../../components/records/PdfButton.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useRouteBuilder from '../../../hooks/session/useRouteBuilder.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDateRange, formatQty} from '../../../utils/format.js';

const COLLECTION_URL = '/rental-bookings';

function BookingSections({booking}) {
  const {t} = useTranslation('bookings');
  const {state} = useWarehouse();
  const buildRoute = useRouteBuilder();
  const units = booking.lines
    .flatMap(({itemId}) => state.find('rentalUnits', 'itemId', itemId))
    .filter(unit => unit.bookingId === booking.id);
  return (
    <>
      {units.length > 0 && (
        <RecordTable
          title={t('unitsOut')}
          records={units}
          columns={[
            {name: 'serial', type: 'code'},
            {name: 'itemName'},
            createDueDateColumn(isUnitOut, {isSortable: false}),
          ]}
          getRoute={({id}) => ['RentalUnit', {id}]}
        />
      )}
      <RecordTable
        title={t('invoices.title')}
        records={booking.invoices.map(invoice => ({
          ...invoice,
          total: applyKindSign(invoice, invoice.grandTotal),
        }))}
        columns={[
          {name: 'number', type: 'code'},
          createPeriodColumn(),
          {name: 'total', type: 'money'},
        ]}
        getRoute={({id}) => buildRoute('Invoice', {id})}
        emptyMessage={t('invoices.empty')}
      />
    </>
  );
}

function BookingPage({booking}) {
  const {t} = useTranslation('bookings');
  const navigation = useNavigation();
  const formatAmount = useMoneyFormatter();
  const {state} = useWarehouse();
  const {id, number, status, shortQty} = booking;
  const hasPickUp = PICK_UP_STATUSES.includes(status);
  return (
    <RecordPage
      title={number}
      subtitle={t('booking')}
      notices={
        shortQty > 0 && (
          <Notice
            tone="danger"
            title={t('timeline.short', {count: shortQty})}
            message={t('endangered')}
          />
        )
      }
      subject={buildCustomerLink(booking)}
      caption={formatDateRange(booking.startDate, booking.endDate)}
      badge={<StatusBadge status={getDisplayedBookingStatus(booking)} />}
      details={
        <KeyValueRow label={t('common:fields.note')} value={booking.note} />
      }
      figures={[
        [t('dayCount'), formatQty(booking.dayCount)],
        [t('beforeTax'), formatAmount(booking.total)],
        [
          t('common:fields.depositAmount'),
          formatAmount(booking.depositAmount ?? 0),
        ],
      ]}
      secondaryActions={
        <RecordActions url={COLLECTION_URL} record={booking} name={number}>
          <PdfButton
            url={`${COLLECTION_URL}/${id}/pdf`}
            name={number}
            label={t('agreement')}
          />
          {EDITABLE_BOOKING_STATUSES.includes(status) && (
            <EditButton isCompact screen="BookingForm" id={id} />
          )}
          {hasPickUp && (
            <Permitted permission="rent">
              <CancelRecordButton
                url={COLLECTION_URL}
                record={booking}
                textKey={
                  status === 'partial'
                    ? 'bookings:cancelRest'
                    : 'bookings:cancel'
                }
                expectedValues={{isCancelled: true}}
              />
            </Permitted>
          )}
        </RecordActions>
      }
      actionPermission="rent"
      actions={
        hasPickUp && (
          <AppButton
            label={t('rentals:checkOut.title')}
            disabled={!state.get('rentalBookings', id)}
            onPress={() => navigation.navigate('PickUp', {id})}
          />
        )
      }
      sections={<BookingSections booking={booking} />}>
      <ColumnLines
        lines={booking.lines}
        columns={[
          ...['qty', 'qtyPickedUp', 'qtyReturned'].map(name => ({
            name,
            type: 'number',
          })),
          ...[...RATE_FIELDS, 'amount'].map(name => ({name, type: 'money'})),
        ]}
      />
    </RecordPage>
  );
}

export default createRecordScreen(
  {
    titleKey: 'bookings:booking',
    url: COLLECTION_URL,
    keepOffline: true,
    isPolled: true,
  },
  booking => <BookingPage booking={booking} />,
);
