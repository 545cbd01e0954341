import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import {cardStyles} from '../../../components/base/Card.jsx';
import EmptyState from '../../../components/base/EmptyState.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import ResultRow from './ResultRow.jsx';

/** The rows of a `useSearch` result, on a card. With `rowIdPrefix`, a row's id is that and its index. */
export default function SearchResults({search, rowIdPrefix, footer, style}) {
  const {t} = useTranslation('search');
  const {rows, highlight, isCurrent, isLocal, isTruncated} = search;
  const renderNote = name => (
    <AppText variant="caption" style={styles.note}>
      {t(name)}
    </AppText>
  );
  return (
    <FlatList
      {...highlight.listProps}
      role="region"
      aria-label={t('results')}
      tabIndex={0}
      data={rows}
      renderItem={({item, index}) => (
        <ResultRow
          row={item}
          id={rowIdPrefix && rowIdPrefix + index}
          isHighlighted={index === highlight.highlightedIndex}
        />
      )}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={isLocal ? renderNote('localOnly') : null}
      ListEmptyComponent={
        isCurrent ? (
          <EmptyState
            icon="magnify"
            title={t('common:noMatches')}
            message={t('hint')}
          />
        ) : (
          <QueryStatus query={{}} />
        )
      }
      ListFooterComponent={
        isTruncated ? (footer ?? renderNote('truncated')) : null
      }
      style={[cardStyles.card, styles.list, style]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0},
  content: {padding: 6},
  note: {padding: 10},
});
