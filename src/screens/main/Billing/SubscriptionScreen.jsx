import {calculateTotal} from '@aisleworks/domain/common/decimal.js';
import {applyKindSign} from '@aisleworks/domain/features/invoices/invoices.js';
import {useTranslation} from 'react-i18next';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import {createPeriodColumn} from '../../../components/lists/columns.jsx';
import ColumnLines from '../../../components/pages/ColumnLines.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import RelatedTable from '../../../components/pages/RelatedTable.jsx';
import {buildCustomerLink} from '../../../components/pages/subjects.js';
import CancelRecordButton from '../../../components/records/CancelRecordButton.jsx';
import {createRecordScreen} from '../../../components/records/createRecordScreen.jsx';
import EditButton from '../../../components/records/EditButton.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useSession from '../../../hooks/session/useSession.js';
import {formatDate, joinDetails} from '../../../utils/format.js';

const COLLECTION_URL = '/subscriptions';

function SubscriptionPage({subscription}) {
  const {t} = useTranslation('billing');
  const formatAmount = useMoneyFormatter();
  const {isPermitted} = useSession();
  const {id, number, status} = subscription;
  return (
    <RecordPage
      title={number}
      subtitle={t('sources.subscription')}
      subject={buildCustomerLink(subscription)}
      caption={t('subscriptions.every', {count: subscription.intervalMonths})}
      badge={<StatusBadge status={status} />}
      details={
        <>
          <KeyValueRow
            label={t('common:fields.startDate')}
            value={formatDate(subscription.startDate)}
          />
          <KeyValueRow
            label={t('common:fields.cancelDate')}
            value={formatDate(subscription.cancelDate)}
          />
          <KeyValueRow
            label={t('common:fields.serial')}
            value={joinDetails(
              subscription.serial,
              subscription.serialItemName,
            )}
          />
          <KeyValueRow
            label={t('common:fields.note')}
            value={subscription.note}
          />
        </>
      }
      figures={[
        [t('subscriptions.perPeriod'), formatAmount(subscription.total)],
        [
          t('subscriptions.invoicedUntil'),
          formatDate(subscription.invoicedUntil) ?? '–',
        ],
        [
          t('common:fields.nextBillingDate'),
          formatDate(subscription.nextBillingDate) ?? '–',
        ],
      ]}
      secondaryActions={
        <RecordActions url={COLLECTION_URL} record={subscription} name={number}>
          {status === 'active' && isPermitted('sell') && (
            <>
              <EditButton isCompact screen="SubscriptionForm" id={id} />
              <CancelRecordButton
                url={COLLECTION_URL}
                record={subscription}
                textKey="billing:subscriptions.cancel"
                expectedValues={{status: 'cancelled'}}
              />
            </>
          )}
          {status === 'cancelled' &&
            Boolean(subscription.nextBillingDate) &&
            isPermitted('sell') && (
              <CancelRecordButton
                url={COLLECTION_URL}
                record={subscription}
                action="waive"
                textKey="billing:subscriptions.waive"
                expectedValues={{nextBillingDate: null}}
              />
            )}
        </RecordActions>
      }
      sections={
        <RelatedTable
          title={t('bookings:invoices.title')}
          url="/invoices"
          params={{sourceId: id}}
          screen="Invoice"
          columns={[
            {name: 'number', type: 'code'},
            createPeriodColumn(),
            {
              name: 'total',
              type: 'money',
              render: invoice =>
                formatAmount(applyKindSign(invoice, invoice.grandTotal)),
            },
          ]}
          emptyMessage={t('subscriptions.noInvoices')}
        />
      }>
      <ColumnLines
        lines={subscription.lines.map(line => ({
          ...line,
          amount: calculateTotal([line]),
        }))}
        columns={[
          {name: 'qty', type: 'number'},
          {name: 'unitPrice', type: 'price'},
          {name: 'amount', type: 'money'},
        ]}
      />
    </RecordPage>
  );
}

export default createRecordScreen(
  {
    titleKey: 'billing:sources.subscription',
    url: COLLECTION_URL,
    keepOffline: true,
  },
  subscription => <SubscriptionPage subscription={subscription} />,
);
