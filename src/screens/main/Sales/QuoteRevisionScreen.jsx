import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import Notice from '../../../components/base/Notice.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ChangeRows from '../../../components/records/ChangeRows.jsx';
import RecordLoader from '../../../components/records/RecordLoader.jsx';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import LineCard from './LineCard.jsx';
import TermsRows from './TermsRows.jsx';

function RevisionDetail({quote}) {
  const {t} = useTranslation('sales');
  const {revision, currentRevision, changes} = quote;
  return (
    <Screen
      hasList
      title={quote.number}
      subtitle={t('quote.revision', {revision})}>
      <CardList
        records={quote.lines}
        renderRecord={line => <LineCard line={line} />}
        header={
          <>
            {revision < currentRevision && (
              <Notice
                message={t('quote.superseded', {revision: currentRevision})}
              />
            )}
            <Card
              title={quote.customerName}
              subtitle={joinDetails(
                quote.userName,
                formatTimestamp(quote.createdAt),
              )}
              actions={
                <ModuleSlot
                  name="quoteActions"
                  quote={{...quote, revision: currentRevision}}
                  revision={revision}
                />
              }>
              <TermsRows record={quote} />
            </Card>
            <SectionTitle>{t('common:lines.title')}</SectionTitle>
          </>
        }
        footer={
          changes.length > 0 && (
            <>
              <SectionTitle>
                {t('quote.changesSince', {revision: revision - 1})}
              </SectionTitle>
              <Card>
                <ChangeRows changes={changes} />
              </Card>
            </>
          )
        }
      />
    </Screen>
  );
}

export default function QuoteRevisionScreen({route}) {
  const {t} = useTranslation('sales');
  const {id, revision} = route.params ?? {};
  return (
    <RecordLoader
      keepOffline
      title={t('quote.revision', {revision})}
      url={`/quotes/${id}/revisions/${revision}`}>
      {quote => <RevisionDetail quote={quote} />}
    </RecordLoader>
  );
}
