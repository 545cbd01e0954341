import {useTranslation} from 'react-i18next';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import Card from '../../../components/base/Card.jsx';
import Notice from '../../../components/base/Notice.jsx';
import DetailGrid from '../../../components/layout/DetailGrid.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import RecordLinkRow from '../../../components/pages/RecordLinkRow.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import {buildCustomerLink} from '../../../components/pages/subjects.js';
import ChangeRows from '../../../components/records/ChangeRows.jsx';
import RecordLoader from '../../../components/records/RecordLoader.jsx';
import TotalRows from '../../../components/records/TotalRows.jsx';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import PricedLines from './PricedLines.jsx';
import TermsRows from './TermsRows.jsx';

function RevisionDetail({quote}) {
  const {t} = useTranslation('sales');
  const {revision, currentRevision, changes} = quote;
  return (
    <RecordPage
      title={quote.number}
      subtitle={t('quote.revision', {revision})}
      notices={
        revision < currentRevision && (
          <Notice
            message={t('quote.superseded', {revision: currentRevision})}
          />
        )
      }
      subject={buildCustomerLink(quote)}
      caption={joinDetails(quote.userName, formatTimestamp(quote.createdAt))}
      details={<TermsRows record={quote} />}
      totals={<TotalRows record={quote} />}
      links={
        <RecordLinkRow
          screen="Quote"
          id={quote.id}
          label={t('quote.title')}
          value={quote.number}
        />
      }
      secondaryActions={
        <ButtonRow>
          <ModuleSlot
            name="quoteActions"
            quote={{...quote, revision: currentRevision}}
            revision={revision}
          />
        </ButtonRow>
      }
      sections={
        changes.length > 0 && (
          <Card title={t('quote.changesSince', {revision: revision - 1})}>
            <DetailGrid>
              <ChangeRows changes={changes} />
            </DetailGrid>
          </Card>
        )
      }>
      <PricedLines records={quote.lines} />
    </RecordPage>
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
