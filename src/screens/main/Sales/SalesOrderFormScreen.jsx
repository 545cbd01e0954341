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

/** Edits the order `id`, or starts one: empty, for `customerId`, or as a copy of `copyOfId`. */
export default function SalesOrderFormScreen({route}) {
  const {t} = useTranslation('sales');
  const {id, copyOfId} = route.params ?? {};
  return (
    <SalesDocumentForm
      id={id}
      title={t(id ? 'order.edit' : 'order.new')}
      url="/sales-orders"
      schema={schema}
      declaration={SALES_ORDER_LINES}
      source={
        copyOfId && {
          url: `/sales-orders/${copyOfId}`,
          getValues: copyOrderValues,
        }
      }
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
}
