import {useNavigation} from '@react-navigation/native';
import {useEffect, useId, useLayoutEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, useWindowDimensions, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Icon from '../../../components/base/Icon.jsx';
import {SEARCH_INPUT_PROPS} from '../../../components/base/SearchField.jsx';
import useDebouncedValue from '../../../hooks/records/useDebouncedValue.js';
import useLayout from '../../../hooks/session/useLayout.js';
import useServices from '../../../hooks/session/useServices.js';
import useShortcut, {SEARCH_KEY} from '../../../hooks/session/useShortcut.js';
import useStableCallback from '../../../hooks/session/useStableCallback.js';
import {colors, metrics} from '../../../utils/theme.js';
import ResultRow from './ResultRow.jsx';
import SearchResults from './SearchResults.jsx';
import useSearch from './useSearch.js';

const RESULT_LIMIT = 5;

/** A screen mounts its header again when its record has loaded, which must not interrupt typing. */
const focusedTextByNavigation = new WeakMap();

/** The search field of a wide header. It also takes the scans that the screen has no use for. */
export default function HeaderSearch() {
  const {t} = useTranslation('search');
  const {scanner, platform} = useServices();
  const {isDense} = useLayout();
  const {height} = useWindowDimensions();
  const inputRef = useRef(null);
  const rowIdPrefix = useId();
  const navigation = useNavigation();
  const [initialText] = useState(() => focusedTextByNavigation.get(navigation));
  const search = useSearch({initialText, limit: RESULT_LIMIT});
  const [hasFocus, setHasFocus] = useState(initialText !== undefined);
  // The results must stay mounted while the focus moves from the field to one of them.
  const hadFocus = useDebouncedValue(hasFocus);
  const isOpen = Boolean(search.text) && (hasFocus || hadFocus);
  const {highlightedIndex} = search.highlight;

  useLayoutEffect(() => {
    focusedTextByNavigation.set(
      navigation,
      hasFocus ? search.inputProps.value : undefined,
    );
    return () => focusedTextByNavigation.delete(navigation);
  });

  useShortcut(SEARCH_KEY, () => {
    search.setText('');
    inputRef.current.focus();
  });

  const handleScan = useStableCallback(scanEvent => {
    if (!scanEvent.isRepeat && !search.openCode(scanEvent)) {
      search.setText(scanEvent.value);
      inputRef.current.focus();
    }
  });
  useEffect(
    () => scanner.addListener(handleScan, {isFallback: true}),
    [scanner, handleScan],
  );

  function closeOnEscape({nativeEvent}) {
    if (nativeEvent.key === 'Escape') {
      search.setText('');
      inputRef.current.blur();
    }
  }

  return (
    <View
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      onKeyDown={closeOnEscape}
      style={styles.frame}>
      <View style={[styles.field, hasFocus && styles.focusedField]}>
        <Icon name="magnify" size={18} color={colors.onPrimary} />
        <TextInput
          {...SEARCH_INPUT_PROPS}
          {...search.inputProps}
          ref={inputRef}
          autoFocus={initialText !== undefined}
          aria-label={t('prompt')}
          aria-activedescendant={
            isOpen && highlightedIndex >= 0
              ? rowIdPrefix + highlightedIndex
              : undefined
          }
          placeholder={t('prompt')}
          placeholderTextColor={colors.onPrimary}
          onChangeText={search.setText}
          style={[styles.input, isDense && styles.denseInput]}
        />
        {isDense && (
          <AppText
            variant="label"
            color={colors.onPrimary}
            style={styles.shortcut}>
            {hasFocus
              ? t('escapeKey')
              : `${platform.shortcutModifier} ${SEARCH_KEY.toUpperCase()}`}
          </AppText>
        )}
      </View>
      {isOpen && (
        <SearchResults
          search={search}
          rowIdPrefix={rowIdPrefix}
          footer={
            <ResultRow
              row={{
                icon: 'arrow-right',
                title: t('showMore'),
                route: ['Search', {search: search.text}],
              }}
            />
          }
          style={[styles.results, {maxHeight: height * 0.8}]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: '36%', maxWidth: 380},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.onPrimaryFill,
  },
  focusedField: {borderColor: colors.onPrimary},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.touchTarget - 2,
    padding: 0,
    color: colors.onPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  denseInput: {minHeight: metrics.denseControlHeight},
  shortcut: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.onMenuMuted,
  },
  results: {
    position: 'absolute',
    top: '100%',
    right: 0,
    width: 600,
    marginTop: 6,
    boxShadow: '0 12px 32px rgba(0, 0, 0, 0.28)',
  },
});
