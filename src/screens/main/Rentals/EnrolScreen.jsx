import {getLotId} from '@aisleworks/domain/common/codes.js';
import {
  findEnrollableBalance,
  getEnrolmentError,
  listEnrollableBalances,
  listSerialItemIds,
} from '@aisleworks/domain/features/rentals/enrolment.js';
import {hasManySerials} from '@aisleworks/domain/ledger/balanceSummaries.js';
import {createStockError} from '@aisleworks/domain/ledger/errors.js';
import {isSameLot} from '@aisleworks/domain/scanning/draft.js';
import {partition, pick, sortBy} from 'es-toolkit';
import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import Card from '../../../components/base/Card.jsx';
import Checkbox from '../../../components/base/Checkbox.jsx';
import Notice from '../../../components/base/Notice.jsx';
import SearchField from '../../../components/base/SearchField.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ClearDraftButton from '../../../components/scan/ClearDraftButton.jsx';
import ScanList from '../../../components/scan/ScanList.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import useCodeResolver from '../../../hooks/scan/useCodeResolver.js';
import useScanHandler, {
  rejectResolution,
} from '../../../hooks/scan/useScanHandler.js';
import useStoredDraft from '../../../hooks/scan/useStoredDraft.js';
import useSession from '../../../hooks/session/useSession.js';
import useStableCallback from '../../../hooks/session/useStableCallback.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeUnitCount} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import {filterBySearch} from '../../../utils/search.js';
import EnrolDialog from './EnrolDialog.jsx';

function listTexts(state, balance) {
  const {name, sku} = state.get('items', balance.itemId);
  return [name, sku, state.get('bins', balance.binId).code];
}

const SerialCard = memo(({balance, isSelected, onChange}) => {
  const {state} = useWarehouse();
  return (
    <Card isHighlighted={isSelected}>
      <Checkbox
        label={balance.lotOrSerial}
        hint={joinDetails(...listTexts(state, balance))}
        isChecked={isSelected}
        onChange={isChecked => onChange(balance, isChecked)}
      />
    </Card>
  );
});

export default function EnrolScreen({navigation, route}) {
  const {t} = useTranslation('rentals');
  const {isOnline} = useSession();
  const {state, warehouse} = useWarehouse();
  const resolveCode = useCodeResolver();
  const [search, setSearch] = useState('');
  const {storedDraft, readDraft, storeDraft} = useStoredDraft('enrol');
  const lines = storedDraft?.lines ?? [];
  const selectedIds = new Set(lines.map(getLotId));
  const [isConfirming, setIsConfirming] = useState(false);
  const warehouseId = warehouse.id;
  const itemId = route.params?.itemId;
  const isSearching = Boolean(search);
  const {balances, hasUnlistedItems} = useMemo(() => {
    const [unlistedIds, itemIds] = partition(
      listSerialItemIds(state, itemId),
      id => !isSearching && hasManySerials(state, id),
    );
    return {
      balances: sortBy(listEnrollableBalances(state, warehouseId, itemIds), [
        'lotOrSerial',
      ]),
      hasUnlistedItems: unlistedIds.length > 0,
    };
  }, [state, warehouseId, itemId, isSearching]);
  const matches = useMemo(
    () =>
      filterBySearch(balances, search, balance => [
        balance.lotOrSerial,
        ...listTexts(state, balance),
      ]),
    [state, balances, search],
  );
  const findBalances = lotIds =>
    lotIds.flatMap(
      lotId => findEnrollableBalance(state, lotId, warehouseId) ?? [],
    );
  const selectedBalances = findBalances([...selectedIds]);
  const readLines = () => readDraft()?.lines ?? [];

  const setSelected = useStableCallback((stock, isChecked) => {
    const line = pick(stock, ['itemId', 'lotOrSerial', 'qty', 'isScanned']);
    const otherLines = readLines().filter(other => !isSameLot(other, line));
    const newLines = isChecked ? [line, ...otherLines] : otherLines;
    storeDraft(newLines.length > 0 ? {lines: newLines} : null);
  });

  const scan = useScanHandler(resolution => {
    const {kind, item, lotOrSerial} = resolution;
    if (kind !== 'item') {
      return rejectResolution(resolution);
    }
    if (item.tracking === 'serial' && !lotOrSerial) {
      return setSearch(item.sku);
    }
    const stock = {itemId: item.id, lotOrSerial, qty: 1};
    const error = readLines().some(line => isSameLot(line, stock))
      ? createStockError('DUPLICATE_SERIAL', stock)
      : getEnrolmentError(state, {
          itemId: item.id,
          serial: lotOrSerial,
          warehouseId,
        });
    if (error) {
      throw error;
    }
    setSearch('');
    setSelected({...stock, isScanned: true}, true);
    return {kind: 'stock', item, stock};
  });

  /** A sled types into the search field while that has the focus. */
  function submitSearch() {
    const resolution = resolveCode({source: 'manual', value: search});
    if (resolution.lotOrSerial) {
      setSearch('');
      scan.applyResolution(resolution);
    }
  }

  /** Without a search, scanned serials come first. */
  function listRows() {
    const scannedBalances = new Set(
      search
        ? []
        : findBalances(lines.filter(line => line.isScanned).map(getLotId)),
    );
    return [...scannedBalances].concat(
      matches.filter(balance => !scannedBalances.has(balance)),
    );
  }

  function clearSelection() {
    storeDraft(null);
    scan.setOutcome(null);
  }

  function leaveScreen() {
    storeDraft(null);
    navigation.goBack();
  }

  return (
    <Screen
      hasList
      title={t('enrol.title')}
      subtitle={state.get('items', itemId)?.name}
      toolbar={
        <>
          <ScanPanel scan={scan} prompt={t('enrol.prompt')} />
          <SearchField
            label={t('enrol.search')}
            value={search}
            onChange={setSearch}
            onSubmitEditing={submitSearch}
          />
        </>
      }
      footer={
        <AppButton
          label={joinDetails(
            t('enrol.title'),
            selectedBalances.length > 0 && describeUnitCount(selectedBalances),
          )}
          disabled={!isOnline || selectedBalances.length === 0}
          onPress={() => setIsConfirming(true)}
        />
      }>
      <ScanList
        outcome={scan.outcome}
        header={
          hasUnlistedItems &&
          balances.length > 0 && (
            <Notice tone="neutral" message={t('enrol.unlisted')} />
          )
        }
        footer={
          <ButtonRow>
            <ClearDraftButton draft={storedDraft} onClear={clearSelection} />
          </ButtonRow>
        }
        rows={listRows().map(balance => ({key: balance.id, balance}))}
        renderRow={({balance}) => (
          <SerialCard
            balance={balance}
            isSelected={selectedIds.has(getLotId(balance))}
            onChange={setSelected}
          />
        )}
        empty={
          search
            ? {icon: 'magnify', title: t('common:noMatches')}
            : {
                icon: 'pound',
                title: t(hasUnlistedItems ? 'enrol.prompt' : 'enrol.empty'),
                message: t(
                  hasUnlistedItems ? 'enrol.unlisted' : 'enrol.emptyHint',
                ),
              }
        }
      />
      {isConfirming && (
        <EnrolDialog
          stocks={selectedBalances}
          onEnrolled={leaveScreen}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
