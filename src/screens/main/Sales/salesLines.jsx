import {
  getDefaultPrice,
  ORDER_LINE_NAMES,
  QUOTE_LINE_NAMES,
} from '@aisleworks/domain/features/pricing/linePrices.js';
import {getLinePricing} from '@aisleworks/domain/features/sales/totals.js';
import LineAvailability from '../../../components/lines/LineAvailability.jsx';
import {
  createAmountColumn,
  createPriceColumn,
  createPricingReader,
  createProgressColumn,
  createQtyColumn,
  INPUTS,
  UNIT_COLUMN,
} from '../../../components/lines/lineColumns.jsx';
import {
  createPackPriceColumn,
  listPackQtyColumns,
} from '../../../components/lines/packColumns.jsx';
import i18n from '../../../locales/i18n.js';
import {formatUnitPrice} from '../../../utils/format.js';

const getPricing = createPricingReader(getLinePricing);

const AVAILABILITY_COLUMN = {
  name: 'availability',
  labelKey: 'sales:order.availability',
  width: 230,
  render: line => <LineAvailability line={line} />,
};

const PRICE_OPTIONS = {
  labelKey: 'fields.unitPrice',
  getHint: ({listPrice, packQty}, currency) =>
    listPrice
      ? i18n.t('sales:lines.listPrice', {
          price: formatUnitPrice(getDefaultPrice(listPrice, packQty), currency),
        })
      : undefined,
};

function declareSalesLines(fieldNames) {
  return {
    itemField: 'itemId',
    qtyField: fieldNames.qty,
    fieldNames,
    getPricing,
    getDefaults: item => ({listPrice: item.unitPrice, followsDefault: true}),
    columns: [
      ...listPackQtyColumns(fieldNames),
      createProgressColumn('qtyPicked', ['picking', 'packing', 'packed']),
      AVAILABILITY_COLUMN,
      // A null `grossPrice` would mean that the line has no discount yet.
      createPackPriceColumn(fieldNames, {...PRICE_OPTIONS, emptyValue: ''}),
      {
        name: 'lineDiscountPct',
        labelKey: 'pricing:percentOff',
        width: 80,
        isNumeric: true,
        input: INPUTS.number,
        isVisible: values => values.hasLineDiscounts,
      },
      createAmountColumn(getPricing),
    ],
  };
}

export const OPPORTUNITY_LINES = {
  itemField: 'itemId',
  qtyField: 'qty',
  titleKey: 'sales:opportunity.products',
  getPricing,
  getDefaults: item => ({price: item.unitPrice, listPrice: item.unitPrice}),
  columns: [
    createQtyColumn('qty'),
    UNIT_COLUMN,
    AVAILABILITY_COLUMN,
    createPriceColumn('price', PRICE_OPTIONS),
    createAmountColumn(getPricing),
  ],
};
export const QUOTE_LINES = declareSalesLines(QUOTE_LINE_NAMES);
export const SALES_ORDER_LINES = {
  ...declareSalesLines(ORDER_LINE_NAMES),
  reservesStock: true,
};
