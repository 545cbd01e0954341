import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import usePagedList from '../../hooks/usePagedList.js';
import usePollingInterval from '../../hooks/usePollingInterval.js';
import useSession from '../../hooks/useSession.js';
import AppButton from '../AppButton.jsx';
import CardList from '../CardList.jsx';
import FilterChips from '../FilterChips.jsx';
import Screen from '../Screen.jsx';
import SearchField from '../SearchField.jsx';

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
