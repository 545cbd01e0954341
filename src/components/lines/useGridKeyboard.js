import {mapValues} from 'es-toolkit';
import {useMemo, useState} from 'react';
import useStableCallback from '../../hooks/session/useStableCallback.js';
import useHighlightedIndex from '../base/useHighlightedIndex.js';
import useItemMatcher from './useItemMatcher.js';
import usePastedRows from './usePastedRows.js';

/** The `field` of a target, and the index, that stand for the row in which a new line is typed. */
export const ENTRY_FIELD = 'entry';
export const ENTRY_INDEX = -1;

const ROW_STEPS_BY_KEY = {ArrowDown: 1, ArrowUp: -1};

/** A shorter number is a quantity, even when an item has it as its code. */
const SHORT_NUMBER_PATTERN = /^[\d.,]{1,5}$/;

/** The keyboard behaviour of a LineGrid. `handlers` keep their identity, so that rows can be memoized. */
export default function useGridKeyboard(declaration, editor) {
  const {itemField, qtyField} = declaration;
  const {lines, showLine} = editor;
  const {listSuggestions, findByCode} = useItemMatcher();
  const pasteRows = usePastedRows(declaration, editor);
  const [entryText, setEntryText] = useState('');
  const [searchIndex, setSearchIndex] = useState(null);

  const search =
    searchIndex === ENTRY_INDEX ? entryText : (lines[searchIndex]?.sku ?? '');
  const suggestions = useMemo(
    () => listSuggestions(search),
    [listSuggestions, search],
  );
  const highlight = useHighlightedIndex({search, count: suggestions.length});

  const focusEntry = index => showLine({index, field: ENTRY_FIELD});

  /** Text without a match still becomes a line, so that the quantity typed next is not taken for a search. */
  function chooseMatch(match) {
    if (searchIndex === ENTRY_INDEX) {
      setEntryText('');
      showLine({
        index: match
          ? editor.addItem(match)
          : editor.addLines([{code: search.trim()}]),
        field: match?.isScan ? ENTRY_FIELD : qtyField,
      });
      return;
    }
    if (match) {
      editor.assignItem(searchIndex, match.item);
    }
    setSearchIndex(null);
    showLine({index: searchIndex, field: qtyField});
  }

  function changeSearch(index, text) {
    if (index !== ENTRY_INDEX) {
      editor.updateLine(index, {sku: text});
    } else if (/[\t\n]/.test(text)) {
      setEntryText('');
      pasteRows(text);
    } else {
      setEntryText(text);
    }
  }

  function submitSearch() {
    const isDelimitedRow =
      searchIndex === ENTRY_INDEX &&
      suggestions.length === 0 &&
      findByCode(search.split(/[;,|]/)[0].trim());
    if (isDelimitedRow) {
      changeSearch(ENTRY_INDEX, `${search}\n`);
    } else if (search.trim()) {
      chooseMatch(suggestions[highlight.highlightedIndex]);
    }
  }

  function submitCell({index, name, typedText, previousValue}) {
    // A sled types into whichever cell has the focus.
    const match =
      !SHORT_NUMBER_PATTERN.test(typedText) && findByCode(typedText);
    const unknownIndex = lines.findIndex(
      (line, otherIndex) => otherIndex > index && !line[itemField],
    );
    if (match) {
      editor.updateLine(index, {[name]: previousValue});
      showLine({
        index: editor.addItem({...match, isScan: true}),
        field: qtyField,
      });
    } else if (unknownIndex >= 0) {
      showLine({index: unknownIndex, field: itemField});
    } else {
      focusEntry(index);
    }
  }

  function removeLine(index) {
    setSearchIndex(current => (current === ENTRY_INDEX ? current : null));
    editor.removeLine(lines[index].id);
    if (index < lines.length - 1) {
      showLine({index, field: qtyField});
    } else {
      focusEntry(index - 1);
    }
  }

  function handleCellKey(event, index, field) {
    const {key, ctrlKey, metaKey} = event.nativeEvent;
    const nextIndex =
      (index === ENTRY_INDEX ? lines.length : index) + ROW_STEPS_BY_KEY[key];
    if (key === 'Delete' && (ctrlKey || metaKey) && index !== ENTRY_INDEX) {
      event.preventDefault();
      removeLine(index);
    } else if (nextIndex >= 0 && nextIndex <= lines.length) {
      event.preventDefault();
      showLine(
        nextIndex < lines.length
          ? {index: nextIndex, field}
          : {index, field: ENTRY_FIELD},
      );
    }
  }

  function handleSearchKey(event, index) {
    if (event.nativeEvent.key === 'Escape') {
      setEntryText('');
    } else if (suggestions.length > 0) {
      highlight.handleKeyPress(event);
    }
    if (!event.isDefaultPrevented()) {
      handleCellKey(event, index, qtyField);
    }
  }

  const currentHandlers = {
    updateLine: editor.updateLine,
    setSearchIndex,
    changeSearch,
    submitSearch,
    submitCell,
    removeLine,
    handleCellKey,
    handleSearchKey,
  };
  const callHandler = useStableCallback((name, args) =>
    currentHandlers[name](...args),
  );
  const [handlers] = useState(() =>
    mapValues(
      currentHandlers,
      (handler, name) =>
        (...args) =>
          callHandler(name, args),
    ),
  );

  return {
    handlers,
    entryText,
    searchIndex,
    search,
    suggestions,
    highlightedIndex: highlight.highlightedIndex,
    chooseMatch,
  };
}
