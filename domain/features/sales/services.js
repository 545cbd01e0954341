export const isStockLine = line => !line.isService;

/** Returns true when the warehouse has nothing to do for `order`, so that the office completes it. */
export function hasOnlyServices({lines, pickedStock}) {
  return !lines.some(isStockLine) && pickedStock.length === 0;
}

/** Returns the lines of `order` once it ships. Its services then count as picked in full. */
export function deliverServices({lines}) {
  return lines.map(line =>
    line.isService ? {...line, qtyPicked: line.qtyOrdered} : line,
  );
}
