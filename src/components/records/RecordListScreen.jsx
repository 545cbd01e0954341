import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import usePagedList from '../../hooks/records/usePagedList.js';
import usePollingInterval from '../../hooks/session/usePollingInterval.js';
import useSession from '../../hooks/session/useSession.js';
import AppButton from '../base/AppButton.jsx';
import FilterChips from '../base/FilterChips.jsx';
import SearchField from '../base/SearchField.jsx';
import CardList from '../layout/CardList.jsx';
import Screen from '../layout/Screen.jsx';

/**
 * The searchable, paged list of a list route. `filters` is `[{value, label, params, empty}]`, starting at
 * `initialFilter` or the first; `hasDeletedFilter` offers Active and Deleted instead. `createAction`
 * is `{label, onPress}`; `footer` adds other buttons. `isPolled` reloads the list while it is open.
 */
export default function RecordListScreen({
  title,
  subtitle,
  url,
  params,
  keepOffline,
  isPolled,
  isSearchable = true,
  searchLabel,
  filters: customFilters,
  hasDeletedFilter,
  initialFilter,
  createAction,
  footer,
  empty,
  ...listProps
}) {
  const {t} = useTranslation();
  const {isOnline} = useSession();
  const [search, setSearch] = useState('');
  const [filterValue, setFilterValue] = useState(initialFilter);
  const filters = hasDeletedFilter
    ? [
        {value: 'active', label: t('record.active')},
        {value: 'deleted', label: t('status.deleted'), params: {deleted: true}},
      ]
    : customFilters;
  const filter =
    filters?.find(({value}) => value === filterValue) ?? filters?.[0];
  const query = usePagedList(url, {
    params: {...params, ...filter?.params},
    search,
    keepOffline,
    pollingInterval: usePollingInterval(isPolled),
  });
  const filterEmpty = filter === filters?.[0] ? empty : filter.empty;
  return (
    <Screen
      hasList
      isWide
      title={title}
      subtitle={subtitle}
      toolbar={
        (isSearchable || filters) && (
          <>
            {isSearchable && (
              <SearchField
                label={searchLabel ?? t('search')}
                value={search}
                onChange={setSearch}
              />
            )}
            {filters && (
              <FilterChips
                options={filters}
                value={filter.value}
                onChange={setFilterValue}
              />
            )}
          </>
        )
      }
      footer={
        (createAction || footer) && (
          <>
            {footer}
            {createAction && (
              <AppButton icon="plus" disabled={!isOnline} {...createAction} />
            )}
          </>
        )
      }>
      <CardList
        hasColumns
        query={query}
        empty={
          (!search && filterEmpty) || {icon: 'magnify', title: t('noMatches')}
        }
        {...listProps}
      />
    </Screen>
  );
}
