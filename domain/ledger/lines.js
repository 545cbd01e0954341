import {addDecimals, subtractDecimals} from '../common/decimal.js';

/**
 * Splits `qty` over `targets` in order, giving each at most `getCapacity(target)`.
 *
 * @returns `{portions: [{target, qty}], excessQty}`
 */
export function distributeQty(qty, targets, getCapacity) {
  const portions = [];
  let excessQty = qty;
  for (const target of targets) {
    if (excessQty === 0) {
      break;
    }
    const portionQty = Math.min(excessQty, getCapacity(target));
    if (portionQty > 0) {
      portions.push({target, qty: portionQty});
      excessQty = subtractDecimals(excessQty, portionQty);
    }
  }
  return {portions, excessQty};
}

/** Subtracts `qty` from the `qty` of `sources`, in their order, and returns the portions. Mutates `sources`. */
export function deductQty(qty, sources) {
  const {portions} = distributeQty(qty, sources, source => source.qty);
  for (const portion of portions) {
    portion.target.qty = subtractDecimals(portion.target.qty, portion.qty);
  }
  return portions;
}

/** Removes the `targets` before the last of their `portions`, which are used up, so that a later distribution skips them. */
export function dropExhaustedTargets(targets, portions) {
  targets.splice(0, targets.indexOf(portions.at(-1)?.target));
}

function getLineKey(line) {
  const {itemId, fromBinId, toBinId, expiryDate, palletCode, lotOrSerial} =
    line;
  return [itemId, fromBinId, toBinId, expiryDate, palletCode, lotOrSerial].join(
    '|',
  );
}

/** Sums the `qty` of lines with equal keys, keeps first-seen order and drops zero sums. */
export function mergeLines(lines, getKey = getLineKey) {
  const linesByKey = new Map();
  for (const line of lines) {
    const key = getKey(line);
    const existingLine = linesByKey.get(key);
    linesByKey.set(
      key,
      existingLine
        ? {...existingLine, qty: addDecimals(existingLine.qty, line.qty)}
        : line,
    );
  }
  return [...linesByKey.values()].filter(line => line.qty !== 0);
}

/** Returns a Map from `getKey(line)` to the sum of `qty`. */
export function sumQtyBy(lines, getKey) {
  return new Map(
    mergeLines(lines, getKey).map(line => [getKey(line), line.qty]),
  );
}

/** Returns a copy of `order` whose lines a handler can modify. */
export function copyOrder(order) {
  return {...order, lines: order.lines.map(line => ({...line}))};
}
