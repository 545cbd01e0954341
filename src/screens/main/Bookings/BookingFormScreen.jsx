import {
  bookingInputSchema,
  EDITABLE_BOOKING_STATUSES,
} from '@aisleworks/domain/features/rentals/bookings.js';
import {useTranslation} from 'react-i18next';
import DateField from '../../../components/form/DateField.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import PartnerField from '../../../components/form/PartnerField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import DocumentFormScreen from '../../../components/lines/DocumentFormScreen.jsx';
import {createQtyColumn} from '../../../components/lines/lineColumns.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import BookingQuote from './BookingQuote.jsx';

const BOOKING_LINES = {
  itemField: 'itemId',
  qtyField: 'qty',
  hasUniqueItems: true,
  columns: [createQtyColumn('qty')],
};

export default function BookingFormScreen({route}) {
  const {t} = useTranslation();
  const {today} = useWarehouse();
  const id = route.params?.id;
  return (
    <DocumentFormScreen
      id={id}
      title={t(id ? 'bookings:edit' : 'bookings:new')}
      url="/rental-bookings"
      schema={bookingInputSchema}
      declaration={BOOKING_LINES}
      defaultValues={{
        customerId: null,
        startDate: today,
        endDate: null,
        lines: [],
      }}
      editableStatuses={EDITABLE_BOOKING_STATUSES}
      detailScreen="RentalBooking"
      renderHeader={() => (
        <FieldRow minWidth={175}>
          <PartnerField isFirst kind="customer" />
          <DateField name="startDate" label={t('fields.startDate')} />
          <DateField name="endDate" label={t('fields.endDate')} />
          <NumberField name="depositAmount" label={t('fields.depositAmount')} />
        </FieldRow>
      )}
      renderTerms={() => (
        <>
          <BookingQuote />
          <TextField multiline name="note" label={t('fields.note')} />
        </>
      )}
    />
  );
}
