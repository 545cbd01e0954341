import {sumBy} from 'es-toolkit';
import {useContext} from 'react';
import {FlatList, ScrollView, StyleSheet, View} from 'react-native';
import {colors, metrics} from '../../utils/theme.js';
import {cardStyles} from '../base/Card.jsx';
import EmptyState from '../base/EmptyState.jsx';
import QueryStatus from '../base/QueryStatus.jsx';
import {ListStyleContext} from '../layout/CardList.jsx';
import TableHeader from './TableHeader.jsx';
import TableRow, {useRowHeight} from './TableRow.jsx';
import useFittedColumns from './useFittedColumns.js';

/** Plain text can be truncated, so its columns give way first. */
function addMinWidth(column) {
  const {width, render, formatValue, minWidth = 0} = column;
  return {
    ...column,
    minWidth: Math.max(minWidth, width * (render || formatValue ? 0.85 : 0.55)),
  };
}

/**
 * The virtualized table of a `usePagedList` `query`, which fills the screen. It scrolls sideways when
 * its columns do not fit. `footer` is pinned below the rows.
 */
export default function PagedTable({
  label,
  columns: chosenColumns,
  query,
  getKey,
  getRoute,
  onRowPress,
  selection,
  empty,
  footer,
  ...headerProps
}) {
  const screenStyle = useContext(ListStyleContext);
  const columns = useFittedColumns(chosenColumns, query.data).map(addMinWidth);
  const rowHeight = useRowHeight();
  const hasRows = query.data?.length > 0;

  const renderRow = ({item: record}) => (
    <TableRow
      columns={columns}
      record={record}
      route={getRoute?.(record)}
      onPress={onRowPress && (() => onRowPress(record))}
      isSelected={selection?.hasRecord(record)}
      onToggle={selection && (() => selection.toggleRecord(record))}
    />
  );

  return (
    <View style={[screenStyle, styles.frame]}>
      <View style={[cardStyles.card, styles.card]}>
        {hasRows ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            horizontal
            contentContainerStyle={styles.fill}>
            <View
              role="table"
              aria-label={label}
              style={[
                styles.fill,
                {
                  width:
                    sumBy(columns, column => column.minWidth) +
                    metrics.gutter +
                    (selection ? rowHeight : 0),
                },
              ]}>
              <FlatList
                data={query.data}
                keyExtractor={record => String(getKey(record))}
                renderItem={renderRow}
                ListHeaderComponent={
                  <TableHeader
                    columns={columns}
                    selection={selection}
                    {...headerProps}
                  />
                }
                ListHeaderComponentStyle={styles.header}
                stickyHeaderIndices={[0]}
                getItemLayout={(data, index) => ({
                  index,
                  length: rowHeight,
                  offset: rowHeight * (index + 1),
                })}
                initialNumToRender={24}
                windowSize={3}
                onEndReached={query.loadNextPage}
                keyboardShouldPersistTaps="handled"
              />
            </View>
          </ScrollView>
        ) : null}
        {!hasRows && query.data && !query.error ? (
          <EmptyState {...empty} />
        ) : null}
        {!query.data || query.error ? <QueryStatus query={query} /> : null}
        {hasRows ? footer : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    paddingHorizontal: metrics.gutter,
    paddingTop: 7,
    paddingBottom: 12,
  },
  card: {flex: 1, overflow: 'hidden'},
  fill: {flexGrow: 1},
  header: {backgroundColor: colors.surface},
});
