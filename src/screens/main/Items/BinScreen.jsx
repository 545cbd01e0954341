import {MANUAL_BIN_KINDS} from '@aisleworks/domain/ledger/bins.js';
import {useNavigation} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import {LINE_ITEM_COLUMNS} from '../../../components/pages/itemColumns.js';
import PageLines from '../../../components/pages/PageLines.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import GrowingList from '../../../components/scan/GrowingList.jsx';
import ReplicaRecordLoader from '../../../components/scan/ReplicaRecordLoader.jsx';
import useScanNavigation from '../../../hooks/scan/useScanNavigation.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import BalanceCard from './BalanceCard.jsx';
import {listBalanceColumns} from './balanceColumns.jsx';

const getBalanceRoute = ({itemId, lotOrSerial}) => [
  'Item',
  {id: itemId, ...(lotOrSerial && {lotOrSerial})},
];

/** Each scan replaces `params`. Rows are keyed by index, so that they are updated and not mounted. */
function BinDetail({bin, params}) {
  const {t} = useTranslation('items');
  const navigation = useNavigation();
  const {isPermitted} = useSession();
  const {state, today} = useWarehouse();
  const scan = useScanNavigation();
  const balances = sortBy(
    state.find('balances', 'binId', bin.id).map(balance => {
      const {sku, name} = state.get('items', balance.itemId);
      return {...balance, sku, itemName: name};
    }),
    ['sku', 'id'],
  );
  const taskScreens =
    isPermitted('moveStock') && MANUAL_BIN_KINDS.includes(bin.kind)
      ? ['Count', 'Move']
      : [];

  return (
    <RecordPage
      worksOffline
      title={bin.code}
      subtitle={t(`common:binKinds.${bin.kind}`)}
      scanProps={{scan, prompt: t('scanPrompt')}}
      secondaryActions={
        <ButtonRow>
          {taskScreens.map(screen => (
            <AppButton
              key={screen}
              isCompact
              variant="outline"
              label={t(`inventory:${screen}.title`)}
              onPress={() => navigation.navigate(screen, {binId: bin.id})}
            />
          ))}
          <ModuleSlot key={bin.id} name="binActions" bins={[bin]} />
        </ButtonRow>
      }>
      <PageLines
        List={GrowingList}
        title={t('binContents')}
        records={balances}
        columns={[
          ...LINE_ITEM_COLUMNS,
          ...listBalanceColumns({state, today}, balances),
        ]}
        scrollTrigger={params}
        getKey={(balance, index) => index}
        getRoute={getBalanceRoute}
        renderRecord={balance => (
          <BalanceCard
            balance={balance}
            title={balance.itemName}
            detail={balance.sku}
            onPress={() => navigation.push(...getBalanceRoute(balance))}
          />
        )}
        empty={{icon: 'tray', title: t('inventory:emptyBin', {code: bin.code})}}
      />
    </RecordPage>
  );
}

export default function BinScreen({route: {params}}) {
  const {t} = useTranslation('items');
  return (
    <ReplicaRecordLoader title={t('lookup')} collection="bins" id={params?.id}>
      {bin => <BinDetail bin={bin} params={params} />}
    </ReplicaRecordLoader>
  );
}
