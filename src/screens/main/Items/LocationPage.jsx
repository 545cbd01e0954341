import {isCountableBin} from '@aisleworks/domain/features/counts/countProgrammes.js';
import {summarizeBalances} from '@aisleworks/domain/ledger/balanceSummaries.js';
import {MANUAL_BIN_KINDS} from '@aisleworks/domain/ledger/bins.js';
import {
  listPalletContents,
  mergePalletBalances,
} from '@aisleworks/domain/ledger/pallets.js';
import {useNavigation} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import {LINE_ITEM_COLUMNS} from '../../../components/pages/itemColumns.js';
import {getStockRoute} from '../../../components/pages/itemRoutes.js';
import PageLines from '../../../components/pages/PageLines.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import GrowingList from '../../../components/scan/GrowingList.jsx';
import useScanNavigation from '../../../hooks/scan/useScanNavigation.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeLastCount} from '../../../utils/describeLastCount.js';
import BalanceCard from './BalanceCard.jsx';
import {listBalanceColumns} from './balanceColumns.jsx';

const getBalanceRoute = ({itemId, lotOrSerial, palletCode}) =>
  palletCode
    ? ['Pallet', {code: palletCode}]
    : getStockRoute({itemId, lotOrSerial});

/**
 * The stock in `bin`, or on `palletCode` in it. An empty pallet has no bin. Each scan replaces `params`.
 * Rows are keyed by index, so that they are updated and not mounted. Other props go to RecordPage.
 */
export default function LocationPage({
  bin,
  palletCode,
  params,
  extraActions,
  empty,
  ...pageProps
}) {
  const {t} = useTranslation('items');
  const navigation = useNavigation();
  const {isPermitted} = useSession();
  const {state, today} = useWarehouse();
  const scan = useScanNavigation();
  const balances = sortBy(
    (palletCode
      ? mergePalletBalances(listPalletContents(state, palletCode))
      : summarizeBalances(state, 'binId', bin.id)
    ).map(balance => {
      const {sku, name} = state.get('items', balance.itemId);
      return {...balance, sku, itemName: name};
    }),
    ['sku', 'id'],
  );
  const taskScreens =
    isPermitted('moveStock') && MANUAL_BIN_KINDS.includes(bin?.kind)
      ? ['Count', 'Move']
      : [];

  return (
    <RecordPage
      worksOffline
      {...pageProps}
      scanProps={{scan, prompt: t('scanPrompt')}}
      secondaryActions={
        <ButtonRow>
          {taskScreens.map(screen => (
            <AppButton
              key={screen}
              isCompact
              variant="outline"
              label={t(`inventory:${screen}.title`, {
                context: palletCode && 'pallet',
              })}
              onPress={() =>
                navigation.navigate(screen, {
                  binId: bin.id,
                  ...(palletCode && {palletCode}),
                })
              }
            />
          ))}
          {extraActions}
        </ButtonRow>
      }>
      <PageLines
        List={GrowingList}
        title={t(palletCode ? 'pallet.contents' : 'binContents')}
        header={
          !palletCode &&
          isCountableBin(bin) && (
            <AppText variant="caption">
              {describeLastCount(state, bin.id)}
            </AppText>
          )
        }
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
        empty={empty}
      />
    </RecordPage>
  );
}
