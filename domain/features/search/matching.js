import {deburr, uniq} from 'es-toolkit';
import {foldCase} from '../../common/codes.js';

/** How well a result matches: a value equals the search text, starts with it, or contains its words. */
export const RANKS = {exact: 0, prefix: 1, partial: 2};

export function foldText(text) {
  return foldCase(/[^ -~]/.test(text) ? deburr(text) : text);
}

/**
 * Returns `matchTexts(texts)` for a non-empty `search`. Its result is `{rank, matchedText}` when every
 * word occurs in one of `texts`, ignoring case and accents, and otherwise null.
 */
export function createTextMatcher(search) {
  const phrase = foldText(search.trim());
  const words = uniq(phrase.split(/\s+/));
  const predicatesByRank = [
    key => key === phrase,
    key => key.startsWith(phrase),
    key => key.includes(words[0]),
  ];
  return texts => {
    const keys = texts.map(text => foldText(text ?? ''));
    if (!words.every(word => keys.some(key => key.includes(word)))) {
      return null;
    }
    const rank = predicatesByRank.findIndex(isMatch => keys.some(isMatch));
    return {rank, matchedText: texts[keys.findIndex(predicatesByRank[rank])]};
  };
}
