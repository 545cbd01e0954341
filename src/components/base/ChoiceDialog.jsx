import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import usePagedList from '../../hooks/records/usePagedList.js';
import useCodeResolver from '../../hooks/scan/useCodeResolver.js';
import {filterBySearch} from '../../utils/search.js';
import {colors, metrics} from '../../utils/theme.js';
import AppDialog from './AppDialog.jsx';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import QueryStatus from './QueryStatus.jsx';
import SearchField from './SearchField.jsx';
import Touchable from './Touchable.jsx';
import useHighlightedIndex from './useHighlightedIndex.js';

const MIN_SEARCHABLE_COUNT = 8;

/**
 * Lets the user choose one of `options` (`[{value, label, description}]`), or a record of the list
 * route `url`, which `buildOption` converts. `onChoose` receives the option. Scanning a bin or item
 * chooses the option whose value is its id, with `isScanned` set. Arrow keys and Enter choose too.
 */
export default function ChoiceDialog({
  title,
  options,
  url,
  params,
  buildOption,
  value,
  emptyMessage,
  actions,
  closeLabel,
  onChoose,
  onClose,
}) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const resolveCode = useCodeResolver();
  const query = usePagedList(url, {params, search});
  const visibleOptions = url
    ? query.data?.map(record => ({
        record,
        value: record.id,
        ...buildOption(record),
      }))
    : filterBySearch(options, search, option => [
        option.label,
        option.description,
      ]);

  const highlight = useHighlightedIndex({
    search,
    count: visibleOptions?.length ?? 0,
    isCurrent: !url || query.isCurrent,
    defaultIndex: getDefaultIndex(),
    onChoose: index => chooseOption(visibleOptions[index]),
  });
  const {highlightedIndex, hasMoved} = highlight;

  function getScannedId(scanEvent) {
    const {bin, item} = resolveCode(scanEvent);
    return (bin ?? item)?.id;
  }

  // A sled types into the search field, so the code of one record must not choose a similar one.
  function getDefaultIndex() {
    const expectedValue = search.trim()
      ? getScannedId({source: 'manual', value: search})
      : value;
    return search.trim() && !expectedValue
      ? 0
      : visibleOptions?.findIndex(option => option.value === expectedValue);
  }

  function chooseOption(option) {
    onClose();
    onChoose(option);
  }

  function chooseScannedOption(scanEvent) {
    const id = getScannedId(scanEvent);
    const option =
      id && (options ?? visibleOptions)?.find(other => other.value === id);
    if (option) {
      chooseOption({...option, isScanned: true});
    }
    return Boolean(option);
  }

  // Keys that follow Enter are not part of the search, and must not cancel its choice.
  function changeSearch(text) {
    if (!highlight.isChoicePending) {
      setSearch(text);
    }
  }

  function submitSearch({nativeEvent: {text}}) {
    const isChosen =
      !hasMoved && chooseScannedOption({source: 'manual', value: text});
    if (!isChosen && text === search) {
      highlight.chooseHighlighted();
    }
  }

  // Without a search field, the dialog itself has the focus.
  function handleDialogKey(event) {
    if (event.target !== event.currentTarget) {
      return;
    }
    if (event.nativeEvent.key === 'Enter' && !event.nativeEvent.repeat) {
      // The key would otherwise press the button that gets the focus back.
      event.preventDefault();
      highlight.chooseHighlighted();
    } else {
      highlight.handleKeyPress(event);
    }
  }

  function renderOption({item: option, index}) {
    const isHighlighted = index === highlightedIndex;
    return (
      <Touchable
        aria-current={isHighlighted}
        style={[styles.option, isHighlighted && styles.highlighted]}
        onPress={() => chooseOption(option)}>
        <View style={styles.texts}>
          <AppText variant="strong">{option.label}</AppText>
          {option.description ? (
            <AppText variant="caption">{option.description}</AppText>
          ) : null}
        </View>
        {option.value === value && <Icon name="check" />}
      </Touchable>
    );
  }

  return (
    <AppDialog
      hasList
      title={title}
      actions={actions}
      closeLabel={closeLabel}
      onScan={chooseScannedOption}
      onKeyDown={handleDialogKey}
      onClose={onClose}>
      {url || options.length >= MIN_SEARCHABLE_COUNT ? (
        <SearchField
          autoFocus
          label={t('search')}
          value={search}
          onChange={changeSearch}
          {...highlight.inputProps}
          onSubmitEditing={submitSearch}
        />
      ) : null}
      <FlatList
        {...highlight.listProps}
        data={visibleOptions}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        onEndReached={query.loadNextPage}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={
          visibleOptions ? (
            <AppText color={colors.muted}>
              {(!search && emptyMessage) || t('noMatches')}
            </AppText>
          ) : (
            <QueryStatus query={query} />
          )
        }
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, maxHeight: 380, marginHorizontal: -8},
  option: {
    minHeight: metrics.fieldHeight,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  highlighted: {backgroundColor: colors.selection},
  texts: {flex: 1},
});
