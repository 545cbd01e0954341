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

const MIN_SEARCHABLE_COUNT = 8;

/**
 * Lets the user choose one of `options` (`[{value, label, description}]`), or a record of the list
 * route `url`, which `buildOption` converts. `onChoose` receives the option. Scanning a bin or item
 * chooses the option whose value is its id, with `isScanned` set.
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

  function chooseOption(option) {
    onClose();
    onChoose(option);
  }

  function chooseScannedOption(scanEvent) {
    const {bin, item} = resolveCode(scanEvent);
    const id = (bin ?? item)?.id;
    const option =
      id && (options ?? visibleOptions)?.find(other => other.value === id);
    if (option) {
      chooseOption({...option, isScanned: true});
    }
    return Boolean(option);
  }

  function renderOption({item: option}) {
    return (
      <Touchable style={styles.option} onPress={() => chooseOption(option)}>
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
      onScan={chooseScannedOption}
      onClose={onClose}>
      {url || options.length >= MIN_SEARCHABLE_COUNT ? (
        <SearchField
          autoFocus
          label={t('search')}
          value={search}
          onChange={setSearch}
          onSubmitEditing={({nativeEvent: {text}}) =>
            chooseScannedOption({source: 'manual', value: text})
          }
        />
      ) : null}
      <FlatList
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
  list: {flexGrow: 0, maxHeight: 380},
  option: {
    minHeight: metrics.fieldHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  texts: {flex: 1},
});
