import {
  QUOTE_ACTIONS,
  quoteInputSchema,
} from '@aisleworks/domain/features/sales/quotes.js';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/base/Notice.jsx';
import {requirePrices} from './requirePrices.js';
import SalesDocumentForm from './SalesDocumentForm.jsx';
import {QUOTE_LINES} from './salesLines.jsx';

const schema = requirePrices(quoteInputSchema.omit({paymentDays: true}));

export default function QuoteFormScreen({route}) {
  const {t} = useTranslation('sales');
  const id = route.params?.id;
  return (
    <SalesDocumentForm
      id={id}
      title={t(id ? 'quote.edit' : 'quote.new')}
      url="/quotes"
      schema={schema}
      declaration={QUOTE_LINES}
      editableStatuses={QUOTE_ACTIONS.edit}
      detailScreen="Quote"
      dateField="validUntil"
      renderNotice={({number, revision, status}) => (
        <Notice
          message={t(
            status === 'draft'
              ? 'quote.nextRevision'
              : 'quote.nextRevisionAsDraft',
            {
              number,
              revision: revision + 1,
            },
          )}
        />
      )}
    />
  );
}
