import {clamp} from 'es-toolkit';
import {createContext, useContext} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import useLayout, {useContentWidth} from '../../hooks/session/useLayout.js';
import {metrics} from '../../utils/theme.js';
import {CardGridContext, cardStyles} from '../base/Card.jsx';
import EmptyState from '../base/EmptyState.jsx';
import QueryStatus from '../base/QueryStatus.jsx';

const MIN_CARD_WIDTH = 370;
/** In a lower window, five list heights can be less than two cards, and FlatList then renders no more. */
const SHORT_WINDOW_HEIGHT = 500;

/** The style that Screen gives its list's content, while the list itself spans the window. */
export const ListStyleContext = createContext(null);

/**
 * A virtualized list of `records`, or of the pages of a `usePagedList` `query`. `empty` holds the
 * props of its EmptyState. `hasColumns` uses as many columns as fit. Other props go to FlatList.
 */
export default function CardList({
  records,
  query,
  renderRecord,
  getKey = record => record.id,
  header,
  footer,
  empty,
  hasColumns,
  ...listProps
}) {
  const {height} = useWindowDimensions();
  const width = useContentWidth();
  const {isWide} = useLayout();
  const screenStyle = useContext(ListStyleContext);
  const columnCount = hasColumns
    ? clamp(Math.floor(width / MIN_CARD_WIDTH), 1, 4)
    : 1;
  const data = records ?? query.data;
  const isIncomplete = query && (!data || query.error || query.hasNextPage);
  return (
    <FlatList
      key={columnCount}
      tabIndex={0}
      data={data}
      numColumns={columnCount}
      keyExtractor={(record, index) => String(getKey(record, index))}
      renderItem={({item, index}) => (
        <View
          style={[
            styles.cell,
            columnCount > 1 && {width: `${100 / columnCount}%`},
          ]}>
          <CardGridContext value={columnCount > 1}>
            {renderRecord(item, index)}
          </CardGridContext>
        </View>
      )}
      ListHeaderComponent={
        header ? <View style={styles.cell}>{header}</View> : null
      }
      ListEmptyComponent={
        empty && !isIncomplete ? (
          <View
            style={isWide ? [cardStyles.card, styles.emptyCard] : styles.fill}>
            <EmptyState {...empty} />
          </View>
        ) : null
      }
      ListFooterComponent={
        isIncomplete ? (
          <QueryStatus query={query} />
        ) : (
          <View style={styles.cell}>{footer}</View>
        )
      }
      ListFooterComponentStyle={!data?.length && isIncomplete && styles.fill}
      onEndReached={query?.loadNextPage}
      initialNumToRender={8}
      windowSize={height < SHORT_WINDOW_HEIGHT ? 21 : 5}
      keyboardShouldPersistTaps="handled"
      style={isWide && styles.wideList}
      contentContainerStyle={[styles.content, screenStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: metrics.gutter - metrics.gap / 2,
    paddingVertical: metrics.gap / 2,
  },
  cell: {padding: metrics.gap / 2, gap: metrics.gap},
  wideList: {flexBasis: 0},
  emptyCard: {flexGrow: 1, margin: metrics.gap / 2},
  fill: {flexGrow: 1},
});
