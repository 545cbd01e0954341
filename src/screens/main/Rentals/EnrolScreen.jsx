import {getLotId} from '@aisleworks/domain/codes.js';
import {
  getEnrolmentError,
  listEnrollableBalances,
} from '@aisleworks/domain/rentals/enrolment.js';
import {sortBy, union, without} from 'es-toolkit';
import {memo, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import Card from '../../../components/Card.jsx';
import Checkbox from '../../../components/Checkbox.jsx';
import ScanList from '../../../components/scan/ScanList.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import Screen from '../../../components/Screen.jsx';
import SearchField from '../../../components/SearchField.jsx';
import useScanHandler, {
  rejectResolution,
} from '../../../hooks/useScanHandler.js';
import useSession from '../../../hooks/useSession.js';
import useWarehouse from '../../../hooks/useWarehouse.js';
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
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const warehouseId = warehouse.id;
  const itemId = route.params?.itemId;
  const balances = useMemo(
    () =>
      sortBy(listEnrollableBalances(state, {warehouseId, itemId}), [
        'lotOrSerial',
      ]),
    [state, warehouseId, itemId],
  );
  const balancesByLotId = useMemo(
    () => new Map(balances.map(balance => [getLotId(balance), balance])),
    [balances],
  );
  const matches = useMemo(
    () =>
      filterBySearch(balances, search, balance => [
        balance.lotOrSerial,
        ...listTexts(state, balance),
      ]),
    [state, balances, search],
  );
  const selectedBalances = selectedIds.flatMap(
    lotId => balancesByLotId.get(lotId) ?? [],
  );

  const setSelected = useCallback((stock, isChecked) => {
    const lotId = getLotId(stock);
    setSelectedIds(ids =>
      isChecked ? union(ids, [lotId]) : without(ids, lotId),
    );
  }, []);

  const scan = useScanHandler(resolution => {
    const {kind, item, lotOrSerial} = resolution;
    if (kind !== 'item') {
      return rejectResolution(resolution);
    }
    if (item.tracking === 'serial' && !lotOrSerial) {
      return setSearch(item.sku);
    }
    const error = getEnrolmentError(state, {
      itemId: item.id,
      serial: lotOrSerial,
      warehouseId,
    });
    if (error) {
      throw error;
    }
    const stock = {itemId: item.id, lotOrSerial, qty: 1};
    setSelected(stock, true);
    return {kind: 'stock', item, stock};
  });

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
        listRecords={() => matches}
        getKey={getLotId}
        renderRecord={balance => (
          <SerialCard
            balance={balance}
            isSelected={selectedIds.includes(getLotId(balance))}
            onChange={setSelected}
          />
        )}
        empty={
          search
            ? {icon: 'magnify', title: t('common:noMatches')}
            : {
                icon: 'pound',
                title: t('enrol.empty'),
                message: t('enrol.emptyHint'),
              }
        }
      />
      {isConfirming && (
        <EnrolDialog
          stocks={selectedBalances}
          onEnrolled={navigation.goBack}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
