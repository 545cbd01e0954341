import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import RecordLinkRow from '../../../components/pages/RecordLinkRow.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import {buildCustomerLink} from '../../../components/pages/subjects.js';
import {createRecordScreen} from '../../../components/records/createRecordScreen.jsx';
import EditButton from '../../../components/records/EditButton.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import TotalRows from '../../../components/records/TotalRows.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useSession from '../../../hooks/session/useSession.js';
import {joinDetails} from '../../../utils/format.js';
import OpportunityCard, {OpportunityBadge} from './OpportunityCard.jsx';
import PricedLines from './PricedLines.jsx';

function OpportunityDetail({opportunity}) {
  const {t} = useTranslation('sales');
  const navigation = useNavigation();
  const formatAmount = useMoneyFormatter();
  const {isPermitted} = useSession();
  const {id, name, lines} = opportunity;
  const quotes = useResource('/quotes', {params: {opportunityId: id}}).data
    ?.data;
  // The id makes a retry after a lost response open the quote instead of creating a second one.
  const [quoteId, setQuoteId] = useState(createUuid);

  function openQuote(quote) {
    setQuoteId(createUuid());
    navigation.push('Quote', {id: quote.id});
  }

  return (
    <RecordPage
      title={t('opportunity.title')}
      subtitle={name}
      subject={buildCustomerLink(opportunity)}
      caption={joinDetails(
        opportunity.ownerName,
        formatAmount(opportunity.amount),
      )}
      badge={<OpportunityBadge opportunity={opportunity} />}
      renderPhoneSummary={rows => (
        <OpportunityCard opportunity={opportunity}>{rows}</OpportunityCard>
      )}
      details={
        <>
          <KeyValueRow
            label={t('common:fields.externalId')}
            value={opportunity.externalId}
          />
          <KeyValueRow
            label={t('common:fields.note')}
            value={opportunity.note}
          />
        </>
      }
      totals={lines.length > 0 && <TotalRows record={opportunity} />}
      links={quotes?.map(quote => (
        <RecordLinkRow
          key={quote.id}
          screen="Quote"
          id={quote.id}
          label={t('quote.title')}
          value={joinDetails(quote.number, t(`common:status.${quote.status}`))}
        />
      ))}
      actionPermission="sell"
      secondaryActions={
        <RecordActions
          url="/opportunities"
          record={opportunity}
          name={name}
          deleteMessage={
            isPermitted('sell') &&
            quotes?.length === 0 &&
            t('opportunity.deleteMessage')
          }
        />
      }
      actions={
        <>
          <EditButton screen="OpportunityForm" id={id} />
          <WriteButton
            label={t('opportunity.createQuote')}
            disabled={lines.length === 0}
            request={{url: `/opportunities/${id}/quote`, data: {id: quoteId}}}
            successMessage={t('opportunity.quoteCreated')}
            onSuccess={openQuote}
          />
        </>
      }>
      <PricedLines
        title={t('opportunity.products')}
        records={lines}
        empty={{icon: 'cube-outline', title: t('opportunity.noProducts')}}
      />
    </RecordPage>
  );
}

export default createRecordScreen(
  {
    titleKey: 'sales:opportunity.title',
    url: '/opportunities',
    keepOffline: true,
  },
  opportunity => <OpportunityDetail opportunity={opportunity} />,
);
