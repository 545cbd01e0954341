import {getReorderPoint} from '@aisleworks/domain/features/planning/reorderRules.js';
import {listStockBalances} from '@aisleworks/domain/ledger/balanceSummaries.js';
import {getBinSortKey} from '@aisleworks/domain/ledger/bins.js';
import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {createReplicaScreen} from '../../../components/scan/createReplicaScreen.jsx';
import useScanNavigation from '../../../hooks/scan/useScanNavigation.js';
import useLayout from '../../../hooks/session/useLayout.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import PhoneItemPage from './PhoneItemPage.jsx';
import WideItemPage from './WideItemPage.jsx';

const getLocationRoute = ({binId, palletCode}) =>
  palletCode ? ['Pallet', {code: palletCode}] : ['Bin', {id: binId}];

function ItemDetail({item, params}) {
  const {lotOrSerial} = params;
  const {t} = useTranslation('items');
  const {state} = useWarehouse();
  const scan = useScanNavigation();
  const Page = useLayout().isWide ? WideItemPage : PhoneItemPage;
  const balances = sortBy(
    listStockBalances(state, {itemId: item.id, lotOrSerial}).map(balance => ({
      ...balance,
      binCode: state.get('bins', balance.binId).code,
    })),
    [balance => getBinSortKey(state.get('bins', balance.binId)), 'id'],
  );
  const getBalanceRoute = balance =>
    balance.lotOrSerial && !balance.otherSerialCount && !lotOrSerial
      ? ['Item', {id: item.id, lotOrSerial: balance.lotOrSerial}]
      : getLocationRoute(balance);
  return (
    <Page
      item={{...item, reorderPoint: getReorderPoint(state, item)}}
      params={params}
      balances={balances}
      getBalanceRoute={getBalanceRoute}
      scanProps={{scan, prompt: t('scanPrompt')}}
    />
  );
}

export default createReplicaScreen(
  {titleKey: 'items:lookup', collection: 'items'},
  (item, {route: {params}}) => <ItemDetail item={item} params={params} />,
);
