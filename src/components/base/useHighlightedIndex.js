import {clamp} from 'es-toolkit';
import {useEffect, useRef, useState} from 'react';
import useStableCallback from '../../hooks/session/useStableCallback.js';

const STEPS_BY_KEY = {ArrowDown: 1, ArrowUp: -1};

/**
 * Moves a highlight through the `count` results of the text `search` with the arrow keys, from
 * `defaultIndex` (-1 for none), and calls `onChoose(index)` for Enter. While `isCurrent` is false the
 * results belong to an earlier text, so Enter sets `isChoicePending` and waits for the new ones. Another `search` cancels it.
 * Spread `inputProps` on the TextInput, and `listProps` on a FlatList that should follow the highlight.
 */
export default function useHighlightedIndex({
  search,
  count,
  isCurrent = true,
  defaultIndex = 0,
  onChoose,
}) {
  const initialState = {search, movedIndex: null, isChoicePending: false};
  const [state, setState] = useState(initialState);
  if (state.search !== search) {
    setState(initialState);
  }
  const highlightedIndex = Math.min(
    state.movedIndex ?? defaultIndex,
    count - 1,
  );

  const hasMoved = state.movedIndex !== null;
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [search]);
  useEffect(() => {
    if (hasMoved && highlightedIndex >= 0) {
      listRef.current?.scrollToIndex({
        index: highlightedIndex,
        viewPosition: 0.5,
        animated: false,
      });
    }
  }, [hasMoved, highlightedIndex]);

  const chooseHighlighted = useStableCallback(() => {
    setState({...state, isChoicePending: !isCurrent});
    if (isCurrent && highlightedIndex >= 0) {
      onChoose(highlightedIndex);
    }
  });
  useEffect(() => {
    if (state.isChoicePending && isCurrent) {
      chooseHighlighted();
    }
  }, [state.isChoicePending, isCurrent, chooseHighlighted]);

  function handleKeyPress(event) {
    const step = STEPS_BY_KEY[event.nativeEvent.key];
    if (step && count > 0 && !event.nativeEvent.isComposing) {
      event.preventDefault();
      setState({
        ...initialState,
        movedIndex: clamp(highlightedIndex + step, 0, count - 1),
      });
    }
  }

  return {
    highlightedIndex,
    hasMoved,
    isChoicePending: state.isChoicePending,
    chooseHighlighted,
    handleKeyPress,
    listProps: {
      ref: listRef,
      onScrollToIndexFailed: ({index, averageItemLength}) =>
        listRef.current.scrollToOffset({offset: index * averageItemLength}),
    },
    inputProps: {
      submitBehavior: 'submit',
      onKeyPress: handleKeyPress,
      onSubmitEditing: chooseHighlighted,
    },
  };
}
