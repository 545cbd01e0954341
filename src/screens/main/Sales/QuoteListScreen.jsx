import {
  isQuoteExpired,
  OPEN_QUOTE_STATUSES,
  QUOTE_STATUSES,
} from '@aisleworks/domain/features/sales/quotes.js';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import {
  createCreatedAtColumn,
  createStatusColumn,
} from '../../../components/lists/columns.jsx';
import {listDateRangeFilters} from '../../../components/lists/commonFilters.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDate, joinDetails} from '../../../utils/format.js';
import {tones} from '../../../utils/theme.js';
import SalesDocumentList from './SalesDocumentList.jsx';
import {QUOTE_STAGES} from './stages.js';

function listColumns(t, today) {
  return [
    {name: 'number', label: t('quote.title'), type: 'code', isSortable: true},
    {name: 'customerName', width: 200, isSortable: true},
    {
      name: 'opportunityName',
      label: t('opportunity.title'),
      width: 180,
      isSecondary: true,
    },
    {
      name: 'customerReference',
      label: t('theirReference'),
      width: 120,
      isSortable: true,
      isHidden: true,
    },
    createStatusColumn(QUOTE_STATUSES),
    {
      name: 'validUntil',
      type: 'date',
      width: 160,
      isSortable: true,
      render: quote =>
        isQuoteExpired(quote, today) ? (
          <AppText numberOfLines={1} color={tones.danger.text}>
            {joinDetails(formatDate(quote.validUntil), t('lists:expired'))}
          </AppText>
        ) : (
          formatDate(quote.validUntil)
        ),
    },
    createCreatedAtColumn(),
    {
      name: 'salesOrderNumber',
      label: t('order.column'),
      width: 110,
      isSecondary: true,
    },
    {name: 'revision', type: 'number', isSortable: true, isSecondary: true},
    {name: 'total', type: 'money', isSortable: true},
  ];
}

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
      columns={listColumns(t, today)}
      describeCount={values => t('lists:counts.quotes', values)}
      extraFilters={listDateRangeFilters('created', 'expiry')}
      extraPresets={[
        {
          value: 'open',
          label: t('common:status.open'),
          params: {status: OPEN_QUOTE_STATUSES.join()},
        },
      ]}
      renderDetails={renderDetails}
      createPermission="sell"
      createAction={{
        label: t('quote.new'),
        onPress: () => navigation.navigate('QuoteForm'),
      }}
      empty={{icon: 'file-document-outline', title: t('quote.empty')}}
    />
  );
}
