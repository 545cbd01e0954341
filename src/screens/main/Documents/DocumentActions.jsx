import {useTranslation} from 'react-i18next';
import Permitted from '../../../components/base/Permitted.jsx';
import PdfButton from '../../../components/records/PdfButton.jsx';
import EmailButton from './EmailButton.jsx';

export function QuoteActions({quote, revision = quote.revision}) {
  const {t} = useTranslation('documents');
  const name = t('quoteName', {number: quote.number, revision});
  return (
    <>
      <PdfButton
        url={`/quotes/${quote.id}/pdf?revision=${revision}`}
        name={name}
      />
      {revision === quote.revision && (
        <Permitted permission="sell">
          <EmailButton
            url={`/quotes/${quote.id}/email`}
            documentType="quote"
            record={quote}
          />
        </Permitted>
      )}
    </>
  );
}

export function PurchaseOrderActions({order}) {
  return (
    <>
      <PdfButton url={`/purchase-orders/${order.id}/pdf`} name={order.number} />
      <Permitted permission="purchase">
        <EmailButton
          url={`/purchase-orders/${order.id}/email`}
          documentType="purchaseOrder"
          record={order}
        />
      </Permitted>
    </>
  );
}

export function ConfirmationEmailButton({order}) {
  return <EmailButton url={`/sales-orders/${order.id}/email`} record={order} />;
}

/** Returns the slot component for the sales order PDF at `path`, shown for orders in `statuses`. */
export function createOrderPdfButton(labelKey, path, statuses) {
  return function OrderPdfButton({order}) {
    const {t} = useTranslation('documents');
    return statuses.includes(order.status) ? (
      <PdfButton
        url={`/sales-orders/${order.id}/${path}`}
        name={`${t(labelKey)} ${order.number}`}
        label={t(labelKey)}
      />
    ) : null;
  };
}
