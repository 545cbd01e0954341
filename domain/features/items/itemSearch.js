import {memoize, partition, pick, uniqBy} from 'es-toolkit';
import {foldCase} from '../../common/codes.js';
import {resolveScan} from '../../scanning/resolveScan.js';
import {foldText} from '../search/matching.js';

const getSearchKeys = memoize(
  ({sku, name, supplierCode}) => ({
    skuKey: foldText(sku),
    textKey: foldText(` ${name} ${sku} ${supplierCode ?? ''}`),
  }),
  {cache: new WeakMap()},
);

function getRank({skuKey, textKey}, phrase) {
  if (skuKey.startsWith(phrase)) {
    return 0;
  }
  return textKey.includes(` ${phrase}`) ? 1 : 2;
}

/** Returns the best `limit` items that contain every word of `search`: by the start of the SKU, then of a word, then anywhere. */
function searchItems(state, search, limit) {
  const phrase = foldText(search);
  const words = phrase.split(/\s+/);
  const matches = [];
  for (const item of state.list('items')) {
    const keys = getSearchKeys(item);
    if (!item.deleted && words.every(word => keys.textKey.includes(word))) {
      // One letter can match every item, so only the best matches are kept in order.
      const sortKey = getRank(keys, phrase) + keys.skuKey;
      if (matches.length < limit || sortKey < matches.at(-1).sortKey) {
        const index = matches.findLastIndex(match => match.sortKey < sortKey);
        matches.splice(index + 1, 0, {item, sortKey});
        matches.splice(limit);
      }
    }
  }
  return matches.map(({item}) => item);
}

/**
 * Returns `[{item, qty, isScan, isLotMatch}]` for the active items that `code` names exactly: as a SKU, or else as
 * a scan. `options` are those of `resolveScan`.
 */
export function matchItemCode(state, code, options) {
  const [item] = state.find('items', 'sku', foldCase(code));
  if (item && !item.deleted) {
    return [{item, qty: 1, isScan: false}];
  }
  const resolution = resolveScan(
    state,
    {source: 'manual', value: code},
    options,
  );
  return (resolution.matches ?? [resolution])
    .filter(match => match.item && !match.item.deleted)
    .map(match => ({
      ...pick(match, ['item', 'qty', 'isLotMatch']),
      isScan: true,
    }));
}

/** Returns at most `limit` matches for typed or scanned `text`, best first. A lot comes last, because it can be any short text. */
export function suggestItems(state, text, {limit, scanOptions}) {
  const search = text.trim();
  if (!search) {
    return [];
  }
  const [lotMatches, codeMatches] = partition(
    matchItemCode(state, search, scanOptions),
    match => match.isLotMatch,
  );
  const textMatches = searchItems(state, search, limit).map(item => ({
    item,
    qty: 1,
    isScan: false,
  }));
  return uniqBy(
    [...codeMatches, ...textMatches, ...lotMatches],
    match => match.item.id,
  ).slice(0, limit);
}
