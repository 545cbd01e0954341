import {
  MAX_PRICE_COUNT,
  priceListInputSchema,
} from '@aisleworks/domain/features/pricing/priceLists.js';
import {useTranslation} from 'react-i18next';
import TextField from '../../../components/form/TextField.jsx';
import DocumentFormScreen from '../../../components/lines/DocumentFormScreen.jsx';
import {
  createPriceColumn,
  createQtyColumn,
  UNIT_COLUMN,
} from '../../../components/lines/lineColumns.jsx';

const PRICE_LINES = {
  listField: 'prices',
  maxLineCount: MAX_PRICE_COUNT,
  itemField: 'itemId',
  qtyField: 'minQty',
  titleKey: 'fields.prices',
  getDefaults: ({unitPrice}) => ({unitPrice}),
  columns: [
    createQtyColumn('minQty', {
      labelKey: 'pricing:priceLists.minQty',
      width: 120,
      headings: [
        'min qty',
        'minimum quantity',
        'from quantity',
        'quantity',
        'qty',
      ],
    }),
    UNIT_COLUMN,
    createPriceColumn('unitPrice'),
  ],
};

export default function PriceListFormScreen({route}) {
  const {t} = useTranslation();
  const id = route.params?.id;
  return (
    <DocumentFormScreen
      id={id}
      title={t(id ? 'manage:priceLists.edit' : 'manage:priceLists.new')}
      url="/price-lists"
      schema={priceListInputSchema}
      declaration={PRICE_LINES}
      defaultValues={{name: '', prices: []}}
      renderHeader={({renderActions}) => (
        <>
          <TextField
            name="name"
            label={t('fields.name')}
            hint={t('pricing:priceLists.hint')}
          />
          {renderActions({
            deleteMessage: t('pricing:priceLists.deleteMessage'),
          })}
        </>
      )}
    />
  );
}
