import {
  isQuoteExpired,
  OPEN_QUOTE_STATUSES,
  QUOTE_STATUSES,
} from '@aisleworks/domain/features/sales/quotes.js';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDate, joinDetails} from '../../../utils/format.js';
import {tones} from '../../../utils/theme.js';
import SalesDocumentList from './SalesDocumentList.jsx';
import {QUOTE_STAGES} from './stages.js';

export default function QuoteListScreen({navigation}) {
  const {t} = useTranslation('sales');
  const {today} = useWarehouse();

  function renderDetails(quote) {
    const isExpired = isQuoteExpired(quote, today);
    return (
      <AppText
        variant="caption"
        color={isExpired ? tones.danger.text : undefined}>
        {joinDetails(
          t('quote.revision', {revision: quote.revision}),
          isExpired
            ? t('quote.expired', {date: formatDate(quote.validUntil)})
            : quote.opportunityName,
        )}
      </AppText>
    );
  }

  return (
    <SalesDocumentList
      title={t('lists.Quotes')}
      url="/quotes"
      detailScreen="Quote"
      searchLabel={t('quote.search')}
      stages={QUOTE_STAGES}
      statuses={QUOTE_STATUSES}
      extraPresets={[
        {
          value: 'open',
          label: t('common:status.open'),
          params: {status: OPEN_QUOTE_STATUSES.join()},
        },
      ]}
      renderDetails={renderDetails}
      createAction={{
        label: t('quote.new'),
        onPress: () => navigation.navigate('QuoteForm'),
      }}
      empty={{icon: 'file-document-outline', title: t('quote.empty')}}
    />
  );
}
