import {getEnrolmentError} from '@aisleworks/domain/features/rentals/enrolment.js';
import {createStockError} from '@aisleworks/domain/ledger/errors.js';
import {isSameLot} from '@aisleworks/domain/scanning/draft.js';
import {pick} from 'es-toolkit';
import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import SearchField from '../../../components/base/SearchField.jsx';
import Screen from '../../../components/layout/Screen.jsx';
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
import EnrolDialog from './EnrolDialog.jsx';
import EnrolList, {findLineBalances} from './EnrolList.jsx';

export default function EnrolScreen({navigation, route}) {
  const {t} = useTranslation('rentals');
  const {isOnline} = useSession();
  const {state, warehouse} = useWarehouse();
  const resolveCode = useCodeResolver();
  const [search, setSearch] = useState('');
  const {storedDraft, readDraft, storeDraft} = useStoredDraft('enrol');
  const lines = storedDraft?.lines ?? [];
  const [isConfirming, setIsConfirming] = useState(false);
  const warehouseId = warehouse.id;
  const itemId = route.params?.itemId;
  const selectedBalances = findLineBalances(state, warehouseId, lines);
  // The feedback of a scan is painted before the list.
  const listedDraft = useDeferredValue(storedDraft);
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

  const listedOutcome = useDeferredValue(scan.outcome);
  const clearSelection = useStableCallback(() => {
    storeDraft(null);
    scan.setOutcome(null);
  });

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
      <EnrolList
        itemId={itemId}
        search={search}
        draft={listedDraft}
        outcome={listedOutcome}
        onChange={setSelected}
        onClear={clearSelection}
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
