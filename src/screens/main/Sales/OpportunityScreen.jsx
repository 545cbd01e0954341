import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import EditButton from '../../../components/records/EditButton.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import RecordLoader from '../../../components/records/RecordLoader.jsx';
import TotalBreakdown from '../../../components/records/TotalBreakdown.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import useResource from '../../../hooks/records/useResource.js';
import {joinDetails} from '../../../utils/format.js';
import LineCard from './LineCard.jsx';
import LinkRow from './LinkRow.jsx';
import OpportunityCard from './OpportunityCard.jsx';

function OpportunityDetail({opportunity}) {
  const {t} = useTranslation('sales');
  const navigation = useNavigation();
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
    <Screen
      hasList
      title={t('opportunity.title')}
      footer={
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
      <CardList
        records={lines}
        getKey={(line, index) => index}
        renderRecord={line => <LineCard line={line} />}
        header={
          <>
            <OpportunityCard opportunity={opportunity}>
              <TotalBreakdown lines={lines} />
              <KeyValueRow
                label={t('common:fields.externalId')}
                value={opportunity.externalId}
              />
              <KeyValueRow
                label={t('common:fields.note')}
                value={opportunity.note}
              />
              {quotes?.map(quote => (
                <LinkRow
                  key={quote.id}
                  screen="Quote"
                  id={quote.id}
                  label={t('quote.title')}
                  value={joinDetails(
                    quote.number,
                    t(`common:status.${quote.status}`),
                  )}
                />
              ))}
            </OpportunityCard>
            <RecordActions
              url="/opportunities"
              record={opportunity}
              name={name}
              deleteMessage={
                quotes?.length === 0 && t('opportunity.deleteMessage')
              }
            />
            <SectionTitle>{t('opportunity.products')}</SectionTitle>
            {lines.length === 0 && (
              <Notice message={t('opportunity.noProducts')} />
            )}
          </>
        }
      />
    </Screen>
  );
}

export default function OpportunityScreen({route}) {
  const {t} = useTranslation('sales');
  return (
    <RecordLoader
      keepOffline
      title={t('opportunity.title')}
      url={`/opportunities/${route.params?.id}`}>
      {opportunity => <OpportunityDetail opportunity={opportunity} />}
    </RecordLoader>
  );
}
