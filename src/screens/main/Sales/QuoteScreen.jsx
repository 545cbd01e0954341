import {hasOpportunityAccess} from '@aisleworks/domain/features/sales/opportunities.js';
import {
  isQuoteExpired,
  QUOTE_ACTIONS,
} from '@aisleworks/domain/features/sales/quotes.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Notice from '../../../components/base/Notice.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import RecordLinkRow from '../../../components/pages/RecordLinkRow.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import {buildCustomerLink} from '../../../components/pages/subjects.js';
import {createRecordScreen} from '../../../components/records/createRecordScreen.jsx';
import EditButton from '../../../components/records/EditButton.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import TotalRows from '../../../components/records/TotalRows.jsx';
import useWrite from '../../../hooks/records/useWrite.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDate} from '../../../utils/format.js';
import ConvertQuoteDialog from './ConvertQuoteDialog.jsx';
import PricedLines from './PricedLines.jsx';
import {QUOTE_STAGES} from './stages.js';
import TermsRows from './TermsRows.jsx';

const STATUS_ACTIONS = ['send', 'accept', 'convert', 'reject'];
const STATUS_BY_ACTION = {send: 'sent', accept: 'accepted', reject: 'rejected'};

function QuoteLinks({quote}) {
  const {t} = useTranslation('sales');
  const {user} = useSession();
  return (
    <>
      <RecordLinkRow
        screen="SalesOrder"
        id={quote.salesOrderId}
        label={t('order.title')}
        value={quote.salesOrderNumber}
      />
      <RecordLinkRow
        screen="Opportunity"
        id={
          hasOpportunityAccess(user, quote.opportunityOwnerId) &&
          quote.opportunityId
        }
        label={t('opportunity.title')}
        value={quote.opportunityName}
      />
      <RecordLinkRow
        screen="QuoteRevisions"
        id={quote.id}
        label={t('quote.revisions')}
        value={quote.revision}
      />
    </>
  );
}

function QuoteDetail({quote}) {
  const {t} = useTranslation('sales');
  const {isOnline, isPermitted} = useSession();
  const {today} = useWarehouse();
  const {runWrite, isWriting} = useWrite();
  const [isConverting, setIsConverting] = useState(false);
  const isAllowed = action => QUOTE_ACTIONS[action].includes(quote.status);
  const [mainAction, ...otherActions] = STATUS_ACTIONS.filter(isAllowed);

  function runAction(action) {
    if (action === 'convert') {
      setIsConverting(true);
    } else {
      runWrite({
        url: `/quotes/${quote.id}/${action}`,
        data: {revision: quote.revision},
        expectedValues: {
          status: STATUS_BY_ACTION[action],
          revision: quote.revision,
        },
      });
    }
  }

  function renderActionButton(action, props) {
    return (
      <AppButton
        key={action}
        label={t(`quote.actions.${action}`)}
        disabled={!isOnline || isWriting}
        onPress={() => runAction(action)}
        {...props}
      />
    );
  }

  return (
    <RecordPage
      title={quote.number}
      subtitle={t('quote.title')}
      notices={
        isQuoteExpired(quote, today) && (
          <Notice
            tone="warning"
            message={t('quote.expired', {date: formatDate(quote.validUntil)})}
          />
        )
      }
      subject={buildCustomerLink(quote)}
      caption={t('quote.revision', {revision: quote.revision})}
      badge={<StatusBadge status={quote.status} />}
      stages={{stages: QUOTE_STAGES, current: quote.status}}
      details={<TermsRows record={quote} />}
      totals={<TotalRows record={quote} />}
      links={<QuoteLinks quote={quote} />}
      actionPermission="sell"
      secondaryActions={
        <RecordActions url="/quotes" record={quote} name={quote.number}>
          {isPermitted('sell') &&
            otherActions.map(action =>
              renderActionButton(action, {
                isCompact: true,
                variant: 'outline',
              }),
            )}
          <ModuleSlot
            name="quoteActions"
            quote={quote}
            revision={quote.revision}
          />
        </RecordActions>
      }
      actions={
        isAllowed('edit') && (
          <>
            <EditButton screen="QuoteForm" id={quote.id} />
            {mainAction && renderActionButton(mainAction)}
          </>
        )
      }>
      <PricedLines records={quote.lines} />
      {isConverting && (
        <ConvertQuoteDialog
          quote={quote}
          onClose={() => setIsConverting(false)}
        />
      )}
    </RecordPage>
  );
}

export default createRecordScreen(
  {titleKey: 'sales:quote.title', url: '/quotes', keepOffline: true},
  quote => <QuoteDetail quote={quote} />,
);
