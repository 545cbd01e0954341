import {useRoute} from '@react-navigation/native';
import {isEqual} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useResource from '../../hooks/records/useResource.js';
import useLayout from '../../hooks/session/useLayout.js';
import {formatQty} from '../../utils/format.js';
import ButtonRow from '../base/ButtonRow.jsx';
import FilterChips from '../base/FilterChips.jsx';
import ActiveFilterChip from './ActiveFilterChip.jsx';
import ColumnsDialog from './ColumnsDialog.jsx';
import ExportButton from './ExportButton.jsx';
import FilterDialog from './FilterDialog.jsx';
import ListSearchField from './ListSearchField.jsx';
import SaveViewButton from './SaveViewButton.jsx';
import ToolbarButton from './ToolbarButton.jsx';

/** The controls of a list's `view` (useListView). `actions` are its buttons in a wide window. */
export default function ListToolbar({
  view,
  searchLabel,
  presets,
  filters,
  columns,
  exportProps,
  actions,
}) {
  const {t} = useTranslation('lists');
  const {isWide} = useLayout();
  const [dialogName, setDialogName] = useState(null);
  const hasColumns = columns.length > 0;
  const screen = useRoute().name;
  const savedViews =
    useResource(hasColumns && '/saved-views', {params: {screen}}).data?.data ??
    [];
  const savedView = savedViews.find(({params}) => isEqual(params, view.params));
  const sortColumns = isWide ? [] : columns.filter(column => column.isSortable);
  const hasFilters = Object.keys(view.filterParams).length > 0;

  const options = [
    ...presets
      .filter(
        preset =>
          !(isWide && hasColumns && preset.isSecondary) ||
          preset === view.preset,
      )
      .map(({value, label, count}) => ({
        value,
        label: count > 0 ? `${label} ${formatQty(count)}` : label,
      })),
    ...savedViews.map(({id, name}) => ({
      value: id,
      label: name,
      icon: 'bookmark-outline',
    })),
  ];

  function chooseOption(value) {
    view.replaceView(
      savedViews.find(({id}) => id === value)?.params ?? {
        ...(!savedView && view.params),
        filter: value,
      },
    );
  }

  const chips = options.length > 0 && (
    <FilterChips
      options={options}
      value={savedView?.id ?? view.preset?.value}
      onChange={chooseOption}
    />
  );

  return (
    <>
      <ButtonRow
        style={[styles.row, isWide ? styles.wideRow : styles.narrowRow]}>
        {isWide && chips}
        {searchLabel ? (
          <View style={[styles.search, isWide && styles.wideSearch]}>
            <ListSearchField label={searchLabel} />
          </View>
        ) : (
          !isWide && <View style={styles.inlineChips}>{chips}</View>
        )}
        {filters.length + sortColumns.length > 0 && (
          <ToolbarButton
            icon="filter-variant"
            label={t('filter')}
            onPress={() => setDialogName('filter')}
          />
        )}
        {isWide && hasColumns && (
          <SaveViewButton params={view.params} savedView={savedView} />
        )}
        {isWide && <View style={styles.spacer} />}
        {isWide && hasColumns && (
          <ToolbarButton
            icon="view-column-outline"
            label={t('columns')}
            onPress={() => setDialogName('columns')}
          />
        )}
        {hasColumns && <ExportButton columns={view.columns} {...exportProps} />}
        {actions ? <ButtonRow style={styles.row}>{actions}</ButtonRow> : null}
      </ButtonRow>
      {!isWide && searchLabel ? chips : null}
      {hasFilters ? (
        <ButtonRow style={styles.row}>
          {filters.map(filter => (
            <ActiveFilterChip key={filter.name} view={view} filter={filter} />
          ))}
        </ButtonRow>
      ) : null}
      {dialogName === 'filter' && (
        <FilterDialog
          view={view}
          filters={filters}
          sortColumns={sortColumns}
          onClose={() => setDialogName(null)}
        />
      )}
      {dialogName === 'columns' && (
        <ColumnsDialog
          view={view}
          columns={columns}
          onClose={() => setDialogName(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inlineChips: {flex: 1, overflow: 'hidden'},
  row: {alignItems: 'center', gap: 8},
  narrowRow: {gap: 0},
  wideRow: {justifyContent: 'flex-end'},
  search: {flex: 1, minWidth: 130},
  wideSearch: {flexGrow: 100, maxWidth: 300},
  spacer: {flexGrow: 1, marginLeft: -8},
});
