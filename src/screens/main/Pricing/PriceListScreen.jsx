import {useTranslation} from 'react-i18next';
import ColumnLines from '../../../components/pages/ColumnLines.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import {createRecordScreen} from '../../../components/records/createRecordScreen.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

const COLLECTION_URL = '/price-lists';

function PriceListPage({priceList}) {
  const {t} = useTranslation('pricing', {keyPrefix: 'priceLists'});
  const {state} = useWarehouse();
  const lines = priceList.prices.map(price => {
    const item = state.get('items', price.itemId);
    return {
      id: `${price.itemId}:${price.minQty}`,
      sku: item?.sku,
      itemName: item?.name,
      ...price,
    };
  });

  return (
    <RecordPage
      title={priceList.name}
      subtitle={t('title')}
      secondaryActions={
        <RecordActions
          url={COLLECTION_URL}
          record={priceList}
          name={priceList.name}
        />
      }>
      <ColumnLines
        lines={lines}
        columns={[
          {name: 'minQty', label: t('minQty'), type: 'number', width: 130},
          {name: 'unitPrice', type: 'price'},
        ]}
      />
    </RecordPage>
  );
}

/** The read-only view of a price list, for users who may not edit it. */
export default createRecordScreen(
  {titleKey: 'pricing:priceLists.title', url: COLLECTION_URL},
  priceList => <PriceListPage priceList={priceList} />,
);
