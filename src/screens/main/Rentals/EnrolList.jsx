import {getLotId} from '@aisleworks/domain/common/codes.js';
import {
  findEnrollableBalance,
  listEnrollableBalances,
  listSerialItemIds,
} from '@aisleworks/domain/features/rentals/enrolment.js';
import {hasManySerials} from '@aisleworks/domain/ledger/balanceSummaries.js';
import {partition, sortBy} from 'es-toolkit';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import Card from '../../../components/base/Card.jsx';
import Checkbox from '../../../components/base/Checkbox.jsx';
import Notice from '../../../components/base/Notice.jsx';
import ClearDraftButton from '../../../components/scan/ClearDraftButton.jsx';
import ScanList from '../../../components/scan/ScanList.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../../utils/format.js';
import {filterBySearch} from '../../../utils/search.js';

/** Returns the balances of those of the draft's `lines` that can still join the fleet. */
export function findLineBalances(state, warehouseId, lines) {
  return lines.flatMap(
    line => findEnrollableBalance(state, getLotId(line), warehouseId) ?? [],
  );
}

function listTexts(state, balance) {
  const {name, sku} = state.get('items', balance.itemId);
  return [name, sku, state.get('bins', balance.binId).code];
}

const buildRow = balance => ({key: balance.id, balance});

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

/** The serials that can join the fleet, with those of `draft` ticked. Without a search, scanned ones come first. */
function EnrolList({itemId, search, draft, outcome, onChange, onClear}) {
  const {t} = useTranslation('rentals');
  const {state, warehouse} = useWarehouse();
  const warehouseId = warehouse.id;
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
  const matchRows = useMemo(
    () =>
      filterBySearch(balances, search, balance => [
        balance.lotOrSerial,
        ...listTexts(state, balance),
      ]).map(buildRow),
    [state, balances, search],
  );
  const lines = draft?.lines ?? [];
  const selectedIds = new Set(lines.map(getLotId));
  const scannedBalances = new Set(
    findLineBalances(
      state,
      warehouseId,
      search ? [] : lines.filter(line => line.isScanned),
    ),
  );

  return (
    <ScanList
      outcome={outcome}
      header={
        hasUnlistedItems &&
        balances.length > 0 && (
          <Notice tone="neutral" message={t('enrol.unlisted')} />
        )
      }
      footer={
        <ButtonRow>
          <ClearDraftButton draft={draft} onClear={onClear} />
        </ButtonRow>
      }
      rows={Array.from(scannedBalances, buildRow).concat(
        matchRows.filter(row => !scannedBalances.has(row.balance)),
      )}
      renderRow={({balance}) => (
        <SerialCard
          balance={balance}
          isSelected={selectedIds.has(getLotId(balance))}
          onChange={onChange}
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
  );
}

export default memo(EnrolList);
