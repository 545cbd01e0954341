import {MANUAL_BIN_KINDS} from '@aisleworks/domain/ledger/bins.js';
import {useNavigation} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import GrowingList from '../../../components/scan/GrowingList.jsx';
import ReplicaRecordLoader from '../../../components/scan/ReplicaRecordLoader.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import useScanNavigation from '../../../hooks/scan/useScanNavigation.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import BalanceCard from './BalanceCard.jsx';

/** Each scan replaces `params`. Rows are keyed by index, so that they are updated and not mounted. */
function BinDetail({bin, params}) {
  const {t} = useTranslation('items');
  const navigation = useNavigation();
  const {isPermitted} = useSession();
  const {state} = useWarehouse();
  const scan = useScanNavigation();
  const balances = sortBy(state.find('balances', 'binId', bin.id), [
    balance => state.get('items', balance.itemId).sku,
    'id',
  ]);
  const taskScreens =
    isPermitted('moveStock') && MANUAL_BIN_KINDS.includes(bin.kind)
      ? ['Count', 'Move']
      : [];

  function renderBalance(balance) {
    const {id, sku, name} = state.get('items', balance.itemId);
    const {lotOrSerial} = balance;
    return (
      <BalanceCard
        balance={balance}
        title={name}
        detail={sku}
        onPress={() =>
          navigation.push('Item', {id, ...(lotOrSerial && {lotOrSerial})})
        }
      />
    );
  }

  return (
    <Screen
      hasList
      worksOffline
      title={bin.code}
      subtitle={t(`common:binKinds.${bin.kind}`)}
      toolbar={<ScanPanel scan={scan} prompt={t('scanPrompt')} />}>
      <GrowingList
        records={balances}
        scrollTrigger={params}
        getKey={(balance, index) => index}
        renderRecord={renderBalance}
        header={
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
        }
        empty={{icon: 'tray', title: t('inventory:emptyBin', {code: bin.code})}}
      />
    </Screen>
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
