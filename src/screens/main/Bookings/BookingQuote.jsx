import {bookingInputSchema} from '@aisleworks/domain/features/rentals/bookings.js';
import {hasRentalRates} from '@aisleworks/domain/features/rentals/rates.js';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import useDebouncedValue from '../../../hooks/records/useDebouncedValue.js';
import useResource from '../../../hooks/records/useResource.js';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {formatDateRange, joinDetails} from '../../../utils/format.js';

const requestSchema = bookingInputSchema.pick({
  startDate: true,
  endDate: true,
  lines: true,
});

function buildQuoteUrl(values) {
  const {data} = requestSchema.safeParse(values);
  if (!data) {
    return null;
  }
  const listValues = field => data.lines.map(line => line[field]).join();
  const url = `/rental-availability?startDate=${data.startDate}&endDate=${data.endDate}&itemIds=${listValues('itemId')}&quantities=${listValues('qty')}`;
  return values.id ? `${url}&bookingId=${values.id}` : url;
}

/** The free units and the price for the form's values, and the first free dates when the fleet is short. */
export default function BookingQuote() {
  const {t} = useTranslation('bookings');
  const formatAmount = useMoneyFormatter();
  const {values, setValues, setStatus} = useFormikContext();
  const url = useDebouncedValue(buildQuoteUrl(values));
  const {data: quote, error} = useResource(url);
  if (error) {
    return <Notice tone="warning" message={getErrorMessage(error)} />;
  }
  if (!quote) {
    return (
      <AppText variant="caption">
        {t(url ? 'quote.checking' : 'quote.hint')}
      </AppText>
    );
  }

  const {freeDates} = quote;
  function applyFreeDates() {
    setStatus(undefined);
    setValues({...values, ...freeDates});
  }

  return (
    <>
      {!quote.isAvailable && (
        <Notice
          tone="warning"
          title={t('quote.short')}
          message={
            freeDates
              ? t('quote.freeDates', {
                  dates: formatDateRange(
                    freeDates.startDate,
                    freeDates.endDate,
                  ),
                })
              : t('quote.noDates')
          }
          action={
            freeDates && {label: t('quote.useDates'), onPress: applyFreeDates}
          }
        />
      )}
      {quote.lines.map(line => (
        <KeyValueRow
          key={line.itemId}
          label={joinDetails(line.sku, t('quote.free', line))}
          value={
            hasRentalRates(line)
              ? formatAmount(line.amount)
              : t('quote.noRates')
          }
        />
      ))}
      <KeyValueRow
        isEmphasized
        label={t('quote.total', {count: quote.dayCount})}
        value={formatAmount(quote.total)}
      />
    </>
  );
}
