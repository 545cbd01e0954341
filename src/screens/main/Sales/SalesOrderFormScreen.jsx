import {LINE_PACK_FIELDS} from '@aisleworks/domain/features/pricing/pricingFields.js';
import {
  SALES_ORDER_ACTIONS,
  salesOrderInputSchema,
} from '@aisleworks/domain/features/sales/salesOrders.js';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';
import Notice from '../../../components/base/Notice.jsx';
import CheckboxField from '../../../components/form/CheckboxField.jsx';
import RecordLoader from '../../../components/records/RecordLoader.jsx';
import {requirePrices} from './requirePrices.js';
import SalesDocumentForm from './SalesDocumentForm.jsx';
import {SALES_ORDER_LINES} from './salesLines.jsx';

const schema = requirePrices(
  salesOrderInputSchema.omit({number: true, paymentDays: true}),
);

/** The lines get today's prices as their defaults. */
function copyOrderValues(order) {
  return {
    ...pick(order, ['customerId', 'customerName', 'shipTo', 'shipComplete']),
    lines: order.lines.map(line => ({
      ...pick(line, [
        'itemId',
        'sku',
        'itemName',
        'uom',
        'qtyOrdered',
        ...Object.keys(LINE_PACK_FIELDS),
      ]),
      id: createUuid(),
      needsDefaults: true,
    })),
  };
}

function getCustomerValues({id, name, address}) {
  return {customerId: id, customerName: name, shipTo: address};
}

/** Edits the order `id`, or starts one: empty, for `customerId`, or as a copy of `copyOfId`. */
export default function SalesOrderFormScreen({route}) {
  const {t} = useTranslation('sales');
  const {id, copyOfId, customerId} = route.params ?? {};
  const title = t(id ? 'order.edit' : 'order.new');

  const renderForm = defaultValues => (
    <SalesDocumentForm
      id={id}
      title={title}
      url="/sales-orders"
      schema={schema}
      declaration={SALES_ORDER_LINES}
      defaultValues={defaultValues}
      editableStatuses={SALES_ORDER_ACTIONS.edit}
      detailScreen="SalesOrder"
      dateField="dueDate"
      renderNotice={({pickedStock}) =>
        pickedStock.length > 0 && <Notice message={t('order.amendmentHint')} />
      }>
      <CheckboxField
        name="shipComplete"
        label={t('common:fields.shipComplete')}
        hint={t('order.shipCompleteHint')}
      />
    </SalesDocumentForm>
  );

  if (id || !(copyOfId || customerId)) {
    return renderForm();
  }
  return (
    <RecordLoader
      skipsCache
      title={title}
      url={copyOfId ? `/sales-orders/${copyOfId}` : `/customers/${customerId}`}>
      {record =>
        renderForm(
          copyOfId ? copyOrderValues(record) : getCustomerValues(record),
        )
      }
    </RecordLoader>
  );
}
