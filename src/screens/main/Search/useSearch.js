import {useNavigation} from '@react-navigation/native';
import {countBy, groupBy, sortBy} from 'es-toolkit';
import {useEffect, useState} from 'react';
import useHighlightedIndex from '../../../components/base/useHighlightedIndex.js';
import useCodeResolver from '../../../hooks/scan/useCodeResolver.js';
import useModuleContext from '../../../hooks/scan/useModuleContext.js';
import useLayout from '../../../hooks/session/useLayout.js';
import useModuleEntries from '../../../hooks/session/useModuleEntries.js';
import useSearchResults from './useSearchResults.js';

/** Groups `results` by kind, starting with the kind of the best match, and adds how each is shown and opened. */
function buildRows(results, kinds, context) {
  const resultsByKind = groupBy(results, result => result.kind);
  const matchedKinds = sortBy(
    kinds.filter(({kind}) => resultsByKind[kind]),
    [({kind}) => resultsByKind[kind][0].rank, 'position'],
  );
  return matchedKinds.flatMap(({kind, icon, describeRecord, getRoute}) =>
    resultsByKind[kind].map(({record, matchedText}, index) => ({
      key: `${kind}:${record.id}`,
      heading: index === 0 && context.t(`search:kinds.${kind}`),
      icon,
      matchedText,
      route: getRoute(record, context),
      ...describeRecord(record, context),
    })),
  );
}

/** The state of a search field and its SearchResults, with up to `limit` results per kind. */
export default function useSearch({initialText = '', limit}) {
  const navigation = useNavigation();
  const {isWide} = useLayout();
  const context = useModuleContext();
  const resolveCode = useCodeResolver();
  const kinds = useModuleEntries('searchKinds');
  const [text, setText] = useState(initialText);
  useEffect(() => setText(initialText), [initialText]);
  const search = text.trim();
  const {results, isLocal, isCurrent} = useSearchResults(search, kinds, limit);
  const rows = search ? buildRows(results, kinds, context) : [];
  const highlight = useHighlightedIndex({
    search,
    count: rows.length,
    isCurrent,
    // A phone's search key also hides its keyboard, so it opens only an unambiguous result.
    defaultIndex: isWide || rows.length === 1 ? 0 : -1,
    onChoose: index =>
      rows[index].route && navigation.push(...rows[index].route),
  });

  function getCodeRoute(resolution) {
    const kind = kinds.find(entry => entry.kind === resolution.collection);
    return kind
      ? kind.getRoute(resolution.record, context)
      : context.getScanRoute(resolution);
  }

  /** Opens the one record in the replica that has the scanned code, and returns whether there is one. */
  function openCode(scanEvent) {
    const route = getCodeRoute(resolveCode(scanEvent));
    if (route) {
      setText('');
      navigation.push(...route);
    }
    return Boolean(route);
  }

  // A sled types into the focused field, so Enter treats its text as a scan.
  function submitText({nativeEvent}) {
    const scanEvent = {source: 'manual', value: nativeEvent.text};
    const needsChoice =
      !isCurrent && resolveCode(scanEvent).kind === 'ambiguous';
    if (highlight.hasMoved || !(needsChoice || openCode(scanEvent))) {
      highlight.chooseHighlighted();
    }
  }

  return {
    text: search,
    setText,
    rows,
    isLocal,
    isCurrent,
    isTruncated: Object.values(
      countBy(results, result => result.kind),
    ).includes(limit),
    highlight,
    openCode,
    inputProps: {
      ...highlight.inputProps,
      value: text,
      submitBehavior: isWide ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: submitText,
    },
  };
}
