import {
  addBookingProgress,
  getDisplayedBookingStatus,
} from '@aisleworks/domain/features/rentals/bookings.js';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDateRange, joinDetails} from '../../../utils/format.js';

/** The progress of each line of a replica's `booking`, including the units in `draftLines`. Other props go to the Card. */
export default function PickUpCard({booking, draftLines = [], ...cardProps}) {
  const {t} = useTranslation('bookings');
  const {state} = useWarehouse();
  const {lines} = addBookingProgress(booking, 'qtyPickedUp', draftLines);
  return (
    <Card
      title={booking.customerName}
      subtitle={joinDetails(
        booking.number,
        formatDateRange(booking.startDate, booking.endDate),
      )}
      trailing={<StatusBadge status={getDisplayedBookingStatus(booking)} />}
      {...cardProps}>
      {lines.map(line => (
        <KeyValueRow
          key={line.itemId}
          label={state.get('items', line.itemId)?.name}
          value={t('progress', line)}
        />
      ))}
      {booking.note ? (
        <AppText variant="caption">{booking.note}</AppText>
      ) : null}
    </Card>
  );
}
