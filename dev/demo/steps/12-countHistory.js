import {mapAsync, sumBy} from 'es-toolkit';

const COUNTED_SKUS = [
  'BLT-M8-40',
  'NUT-M8',
  'CLP-040',
  'HOS-200',
  'GSK-200',
  'CPL-040',
  'BRG-6205',
  'VLV-040',
];

// The missing quantities of each weekly count, oldest first.
const WEEKLY_LOSSES = [
  {'BLT-M8-40': 40, 'HOS-200': 6, 'VLV-040': 3, 'GSK-200': 5},
  {'CLP-040': 12, 'CPL-040': 9, 'BRG-6205': 8},
  {'NUT-M8': 30, 'HOS-200': 4, 'VLV-040': 3},
  {'CPL-040': 6, 'BRG-6205': 6},
  {'BLT-M8-40': 25, 'HOS-200': 5},
  {'VLV-040': 2},
  {'CLP-040': 10, 'CPL-040': 7},
  {'BRG-6205': 5},
  {},
  {'HOS-200': 1},
  {'GSK-200': 4},
];

/** Counts some bins every week. The stock starts higher by what goes missing, and so ends as in the catalog. */
export default async function loadCountHistory({
  clients: {manager},
  items,
  getDate,
  fixtures,
  openingDayOffset,
  pastMovements,
}) {
  const getTime = dayOffset => `${getDate(dayOffset)}T15:00:00Z`;
  const sumLosses = (sku, firstIndex) =>
    sumBy(WEEKLY_LOSSES.slice(firstIndex), losses => losses[sku] ?? 0);
  const stocks = await mapAsync(COUNTED_SKUS, async sku => ({
    ...items[sku],
    finalQty: await fixtures.getOnHand(items[sku]),
  }));
  await manager.postTransaction({
    type: 'adjust',
    reason: 'Opening stock',
    createdAt: getTime(openingDayOffset + 1),
    lines: stocks.map(({id, sku, binId}) => ({
      itemId: id,
      toBinId: binId,
      qty: sumLosses(sku, 0),
    })),
  });
  for (const index of WEEKLY_LOSSES.keys()) {
    const dayOffset = 7 * (index - WEEKLY_LOSSES.length);
    await manager.postTransaction({
      type: 'count',
      createdAt: getTime(dayOffset),
      lines: stocks.map(({id, sku, binId, finalQty}) => {
        const baseQty =
          finalQty -
          sumBy(pastMovements, movement =>
            movement.sku === sku && movement.time > getTime(dayOffset)
              ? movement.qty
              : 0,
          );
        return {
          itemId: id,
          binId,
          expectedQty: baseQty + sumLosses(sku, index),
          countedQty: baseQty + sumLosses(sku, index + 1),
        };
      }),
    });
  }
}
