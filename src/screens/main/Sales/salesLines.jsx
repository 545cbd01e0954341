import {getLinePricing} from '@aisleworks/domain/features/sales/totals.js';
import LineAvailability from '../../../components/lines/LineAvailability.jsx';
import {
  createAmountColumn,
  createPriceColumn,
  createPricingReader,
  createProgressColumn,
  createQtyColumn,
  UNIT_COLUMN,
} from '../../../components/lines/lineColumns.jsx';
import i18n from '../../../locales/i18n.js';
import {formatUnitPrice} from '../../../utils/format.js';

const getPricing = createPricingReader(getLinePricing);

function declareSalesLines(qtyField, priceField) {
  return {
    itemField: 'itemId',
    qtyField,
    getPricing,
    getDefaults: item => ({
      [priceField]: item.unitPrice,
      listPrice: item.unitPrice,
    }),
    columns: [
      createQtyColumn(qtyField),
      UNIT_COLUMN,
      createProgressColumn('qtyPicked', ['picking', 'packing', 'packed']),
      {
        name: 'availability',
        labelKey: 'sales:order.availability',
        width: 230,
        render: line => <LineAvailability line={line} />,
      },
      createPriceColumn(priceField, {
        labelKey: 'fields.unitPrice',
        getHint: ({listPrice}, currency) =>
          listPrice
            ? i18n.t('sales:lines.listPrice', {
                price: formatUnitPrice(listPrice, currency),
              })
            : undefined,
      }),
      createAmountColumn(getPricing),
    ],
  };
}

export const OPPORTUNITY_LINES = {
  ...declareSalesLines('qty', 'price'),
  titleKey: 'sales:opportunity.products',
};
export const QUOTE_LINES = declareSalesLines('qty', 'unitPrice');
export const SALES_ORDER_LINES = {
  ...declareSalesLines('qtyOrdered', 'unitPrice'),
  reservesStock: true,
};
