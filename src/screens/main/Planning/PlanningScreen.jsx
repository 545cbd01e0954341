import {
  countPlanningRows,
  SUPPLY_TYPES,
} from '@aisleworks/domain/features/planning/shortfall.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import FilterChips from '../../../components/base/FilterChips.jsx';
import SearchField from '../../../components/base/SearchField.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useRouteSearch from '../../../hooks/records/useRouteSearch.js';
import useLayout from '../../../hooks/session/useLayout.js';
import useSession from '../../../hooks/session/useSession.js';
import {formatQty} from '../../../utils/format.js';
import DraftResultDialog from './DraftResultDialog.jsx';
import PlanningCard from './PlanningCard.jsx';
import PlanningFooter from './PlanningFooter.jsx';
import PlanningTable from './PlanningTable.jsx';
import usePlanningList, {
  getEmptyProps,
  getPlanningListName,
  usePlanningListNames,
} from './usePlanningList.js';

function listSupplyOptions(t, counts) {
  return [undefined, ...SUPPLY_TYPES].map(value => {
    const name = t(value ? `supply.${value}` : 'common:all');
    return {
      value,
      label: counts
        ? `${name} ${formatQty(countPlanningRows(counts, value))}`
        : name,
    };
  });
}

function PlanningList({list, onListChange}) {
  const {t} = useTranslation('planning');
  const [search, setSearch] = useRouteSearch();
  const [supplyType, setSupplyType] = useState(undefined);
  const filters = {search, supplyType};
  const planning = usePlanningList(list, filters);
  const {counts, result} = planning;
  const canOrder = useSession().isPermitted('purchase');
  const listNames = usePlanningListNames(list);
  const hasProduction = listNames.length > 0;
  const isNarrowed = Boolean(search || supplyType);
  return (
    <Screen
      hasList
      isFullWidth
      title={t('title')}
      toolbar={
        <>
          {hasProduction && (
            <FilterChips
              options={listNames.map(value => ({
                value,
                label: t(`lists.${value}.title`),
              }))}
              value={list}
              onChange={onListChange}
            />
          )}
          <SearchField
            label={t('search')}
            value={search}
            onChange={setSearch}
          />
        </>
      }
      footer={
        canOrder && <PlanningFooter planning={planning} filters={filters} />
      }>
      <CardList
        hasColumns
        query={planning.query}
        getKey={row => row.itemId}
        header={
          hasProduction &&
          (isNarrowed || planning.query.data?.length > 0) && (
            <FilterChips
              options={listSupplyOptions(t, counts)}
              value={supplyType}
              onChange={setSupplyType}
            />
          )
        }
        renderRecord={row => (
          <PlanningCard
            row={row}
            isSelected={planning.selectedIds.includes(row.itemId)}
            isDrafting={planning.isDrafting}
            onToggle={planning.toggleSelection}
            onDraft={planning.draftSuggestions}
          />
        )}
        empty={
          isNarrowed
            ? {icon: 'magnify', title: t('common:noMatches')}
            : getEmptyProps(t, list)
        }
      />
      {result && (
        <DraftResultDialog result={result} onClose={planning.clearResult} />
      )}
    </Screen>
  );
}

export default function PlanningScreen({navigation, route}) {
  const {isWide} = useLayout();
  const list = getPlanningListName(route);
  return isWide ? (
    <PlanningTable key={list} list={list} />
  ) : (
    <PlanningList
      key={list}
      list={list}
      onListChange={filter => navigation.setParams({filter})}
    />
  );
}
