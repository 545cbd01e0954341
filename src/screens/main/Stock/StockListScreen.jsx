import {getBalanceId} from '@aisleworks/domain/common/codes.js';
import {hasPallets} from '@aisleworks/domain/features/pallets/palletList.js';
import {useTranslation} from 'react-i18next';
import {createUnitColumn} from '../../../components/lists/columns.jsx';
import {
  createBinFilter,
  createCategoryFilter,
  createItemFilter,
} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {getStockRoute} from '../../../components/pages/itemRoutes.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {createLotStatusColumn} from '../Lots/LotBadge.jsx';

export default function StockListScreen() {
  const {t} = useTranslation('items', {keyPrefix: 'stockList'});
  const {state, warehouse} = useWarehouse();
  return (
    <RecordListScreen
      title={t('title')}
      subtitle={warehouse.name}
      url="/stock-balances"
      searchLabel={t('search')}
      defaultSort="binCode"
      columns={[
        {name: 'binCode', type: 'code', width: 115, isSortable: true},
        ...(hasPallets(state) ? [{name: 'palletCode', width: 170}] : []),
        {name: 'itemName', width: 190},
        {name: 'sku', width: 100, isSortable: true},
        {name: 'category', width: 110, isHidden: true},
        {name: 'lotOrSerial', width: 120},
        {name: 'expiryDate', type: 'date', isSecondary: true},
        createLotStatusColumn(),
        {name: 'qty', type: 'number', isSortable: true},
        createUnitColumn({isSecondary: true}),
      ]}
      filters={[createItemFilter(), createBinFilter(), createCategoryFilter()]}
      getKey={getBalanceId}
      getRoute={getStockRoute}
      empty={{icon: 'view-grid-outline', title: t('empty')}}
    />
  );
}
