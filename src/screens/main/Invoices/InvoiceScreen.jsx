import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {summarizeAmounts} from '@aisleworks/domain/features/sales/totals.js';
import {upperFirst} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import RecordLinkRow from '../../../components/pages/RecordLinkRow.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import {buildCustomerLink} from '../../../components/pages/subjects.js';
import {createRecordScreen} from '../../../components/records/createRecordScreen.jsx';
import PdfButton from '../../../components/records/PdfButton.jsx';
import TotalRows from '../../../components/records/TotalRows.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useSession from '../../../hooks/session/useSession.js';
import {formatDate, joinDetails} from '../../../utils/format.js';
import EmailButton from '../Documents/EmailButton.jsx';
import PricedLines from '../Sales/PricedLines.jsx';
import TermsRows from '../Sales/TermsRows.jsx';
import CreditNoteDialog from './CreditNoteDialog.jsx';
import InvoiceKindBadge from './InvoiceKindBadge.jsx';

function InvoiceDetails({invoice}) {
  const {t} = useTranslation('invoices');
  const {occurredOn, invoiceDate, periodStart, periodEnd} = invoice;
  return (
    <>
      <KeyValueRow
        label={t(`occurredOn.${invoice.kind}`)}
        value={occurredOn === invoiceDate ? null : formatDate(occurredOn)}
      />
      <KeyValueRow label={t('periodStart')} value={formatDate(periodStart)} />
      <KeyValueRow label={t('periodEnd')} value={formatDate(periodEnd)} />
      <KeyValueRow
        label={t('billTo')}
        value={getAddressLines(invoice.billTo).join('\n')}
      />
      <TermsRows record={invoice} />
      {!invoice.exportId && (
        <KeyValueRow label={t('accounting')} value={t('notExported')} />
      )}
    </>
  );
}

/** The source's screen is named after its `sourceType`. */
function InvoiceLinks({invoice}) {
  const {t} = useTranslation('invoices');
  const formatAmount = useMoneyFormatter();
  return (
    <>
      <RecordLinkRow
        screen={upperFirst(invoice.sourceType ?? '')}
        id={invoice.sourceId}
        label={t('source')}
        value={invoice.sourceNumber}
      />
      <RecordLinkRow
        screen="Invoice"
        id={invoice.creditedInvoiceId}
        label={t('creditedInvoice')}
        value={invoice.creditedInvoiceNumber}
      />
      {invoice.creditNotes.map(({id, number, grandTotal}) => (
        <RecordLinkRow
          key={id}
          screen="Invoice"
          id={id}
          label={t('kinds.creditNote')}
          value={joinDetails(number, formatAmount(grandTotal))}
        />
      ))}
      <RecordLinkRow
        screen="AccountingExportFiles"
        id={invoice.exportId}
        label={t('accounting')}
        value={t('exported')}
      />
    </>
  );
}

function InvoicePage({invoice}) {
  const {t} = useTranslation('invoices');
  const {isOnline, isPermitted} = useSession();
  const [isCrediting, setIsCrediting] = useState(false);
  const {id, kind, number, lines} = invoice;
  return (
    <RecordPage
      title={number}
      subtitle={t(`kinds.${kind}`)}
      subject={buildCustomerLink(invoice)}
      caption={t('dated', {date: formatDate(invoice.invoiceDate)})}
      badge={<InvoiceKindBadge kind={kind} />}
      details={<InvoiceDetails invoice={invoice} />}
      totals={
        <TotalRows
          record={invoice}
          totals={summarizeAmounts(invoice)}
          totalLabel={invoice.taxes.length === 0 && t('amounts.grandTotal')}
        />
      }
      links={<InvoiceLinks invoice={invoice} />}
      secondaryActions={
        <ButtonRow>
          <PdfButton
            url={`/invoices/${id}/pdf`}
            name={`${t(`kinds.${kind}`)} ${number}`}
          />
          {isPermitted('sell') && (
            <EmailButton url={`/invoices/${id}/email`} record={invoice} />
          )}
        </ButtonRow>
      }
      actions={
        invoice.creditableTotal > 0 &&
        isPermitted('account') && (
          <AppButton
            variant="outline"
            icon="undo"
            label={t('credit.button')}
            disabled={!isOnline}
            onPress={() => setIsCrediting(true)}
          />
        )
      }>
      <PricedLines
        records={lines.map(line => ({...line, itemName: line.description}))}
        empty={{icon: 'truck-outline', title: t('onlyFreight')}}
      />
      {isCrediting && (
        <CreditNoteDialog
          invoice={invoice}
          onClose={() => setIsCrediting(false)}
        />
      )}
    </RecordPage>
  );
}

export default createRecordScreen(
  {titleKey: 'invoices:kinds.invoice', url: '/invoices', keepOffline: true},
  invoice => <InvoicePage invoice={invoice} />,
);
