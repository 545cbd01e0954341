import {getNaturalSortKey} from '@aisleworks/domain/common/codes.js';
import {MAX_DATE} from '@aisleworks/domain/common/dates.js';
import {
  createUnitFilters,
  getHandoverNumber,
  isUnitOut,
} from '@aisleworks/domain/features/rentals/units.js';
import {groupBy, sortBy} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import ChoiceDialog from '../../../components/base/ChoiceDialog.jsx';
import FilterChips from '../../../components/base/FilterChips.jsx';
import SearchField from '../../../components/base/SearchField.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import useRouteSearch from '../../../hooks/records/useRouteSearch.js';
import useScanNavigation from '../../../hooks/scan/useScanNavigation.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatQty} from '../../../utils/format.js';
import {filterBySearch} from '../../../utils/search.js';
import FleetTaskButtons from './FleetTaskButtons.jsx';
import UnitCard from './UnitCard.jsx';

/** Returns the fleet with the earliest due date first, then by serial. */
function listSortedUnits(state) {
  const entries = state.list('rentalUnits').map(unit => ({
    unit,
    sortKey: (unit.dueDate ?? MAX_DATE) + getNaturalSortKey(unit.serial),
  }));
  return sortBy(entries, ['sortKey']).map(entry => entry.unit);
}

function listCustomerOptions(t, units) {
  const groups = groupBy(units.filter(isUnitOut), unit => unit.customerId);
  const options = Object.entries(groups).map(([value, group]) => ({
    value,
    label: group[0].customerName,
    description: t('outCount', {count: group.length}),
  }));
  return sortBy(options, ['label']);
}

/** The fleet as the device holds it. */
export default function FleetCardList({navigation, route: {params}}) {
  const {t} = useTranslation('rentals');
  const {state, today} = useWarehouse();
  const canRent = useSession().isPermitted('rent');
  const scan = useScanNavigation();
  const [search, setSearch] = useRouteSearch();
  const [isChoosingCustomer, setIsChoosingCustomer] = useState(false);
  const {itemId, customerId} = params ?? {};
  const units = useMemo(
    () =>
      listSortedUnits(state).filter(unit => !itemId || unit.itemId === itemId),
    [state, itemId],
  );
  const predicates = {
    all: () => true,
    ...createUnitFilters(today),
    customer: unit => unit.customerId === customerId,
  };
  const filterNames = Object.keys(predicates);
  const filter = customerId
    ? 'customer'
    : (filterNames.find(name => name === params?.filter) ?? 'all');
  const visibleUnits = filterBySearch(
    units.filter(predicates[filter]),
    search,
    unit => {
      const {sku, name} = state.get('items', unit.itemId);
      return [
        unit.serial,
        unit.customerName,
        sku,
        name,
        getHandoverNumber(unit.checkoutId),
      ];
    },
  );

  function getFilterLabel(name) {
    if (name === 'customer') {
      return state.get('customers', customerId)?.name ?? t('filters.customer');
    }
    const unitCount = units.filter(predicates[name]).length;
    return `${t(`filters.${name}`)} ${formatQty(unitCount)}`;
  }

  function selectFilter(name) {
    if (name === 'customer') {
      setIsChoosingCustomer(true);
    } else {
      navigation.setParams({filter: name, customerId: undefined});
    }
  }

  return (
    <Screen
      hasList
      isFullWidth
      worksOffline
      title={t('title')}
      subtitle={state.get('items', itemId)?.name}
      toolbar={<ScanPanel scan={scan} prompt={t('scanPrompt')} />}
      footer={canRent && units.length > 0 && <FleetTaskButtons />}>
      <CardList
        hasColumns
        records={visibleUnits}
        header={
          <>
            <ButtonRow>
              {canRent && (
                <AppButton
                  isCompact
                  variant="outline"
                  icon="plus"
                  label={t('enrol.title')}
                  onPress={() => navigation.navigate('EnrolUnits')}
                />
              )}
              <AppButton
                isCompact
                variant="outline"
                icon="account-multiple-outline"
                label={t('customers')}
                onPress={() => navigation.navigate('Customers')}
              />
            </ButtonRow>
            {units.length > 0 && (
              <>
                <SearchField
                  label={t('search')}
                  value={search}
                  onChange={setSearch}
                />
                <FilterChips
                  options={filterNames.map(value => ({
                    value,
                    label: getFilterLabel(value),
                  }))}
                  value={filter}
                  onChange={selectFilter}
                />
              </>
            )}
          </>
        }
        renderRecord={unit => (
          <UnitCard
            unit={unit}
            onPress={() => navigation.navigate('RentalUnit', {id: unit.id})}
          />
        )}
        empty={
          search
            ? {icon: 'magnify', title: t('common:noMatches')}
            : {icon: 'calendar-clock-outline', title: t(`empty.${filter}`)}
        }
      />
      {isChoosingCustomer && (
        <ChoiceDialog
          title={t('filters.customer')}
          options={listCustomerOptions(t, units)}
          emptyMessage={t('empty.out')}
          onChoose={option =>
            navigation.setParams({filter: undefined, customerId: option.value})
          }
          onClose={() => setIsChoosingCustomer(false)}
        />
      )}
    </Screen>
  );
}
