import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createPlanner} from './requirements.js';

const ITEM_COUNT = 8;

const createDecimalArbitrary = min =>
  fc.integer({min, max: 60}).map(tenths => tenths / 10);

const itemsArbitrary = fc.array(
  fc.record({
    onHand: createDecimalArbitrary(0),
    reorderPoint: createDecimalArbitrary(0),
    tracking: fc.constantFrom('none', 'serial'),
    sortKey: fc.nat(),
    lines: fc.uniqueArray(
      fc.record({
        index: fc.nat(ITEM_COUNT - 1),
        qtyPer: createDecimalArbitrary(1),
      }),
      {
        selector: line => line.index,
      },
    ),
  }),
  {minLength: ITEM_COUNT, maxLength: ITEM_COUNT},
);

/** Keeps only lines that point to a later item, which makes the graph acyclic. */
function buildInput(items) {
  const graph = new Map();
  const positions = items.map(({lines, ...fields}, index) => {
    const itemId = `item${index}`;
    const bomLines = lines
      .filter(line => line.index > index)
      .map(line => ({
        componentItemId: `item${line.index}`,
        qtyPer: line.qtyPer,
      }));
    graph.set(itemId, bomLines);
    return {
      ...fields,
      itemId,
      currentRevision: Math.min(bomLines.length, 1),
      leadTimeDays: 2,
      openPoQty: 0,
      openWoQty: 0,
      openSoQty: 0,
      draftPoQty: 0,
      transferInQty: 0,
      transferOutQty: 0,
      draftWoQty: 0,
    };
  });
  positions.sort((left, right) => left.sortKey - right.sortKey);
  return {
    assemblies: positions.map(position => ({
      position,
      sources: [...graph].flatMap(([parentId, lines]) =>
        lines
          .filter(line => line.componentItemId === position.itemId)
          .map(line => ({parentId, qty: line.qtyPer})),
      ),
    })),
    graph,
    workOrders: [],
    today: '2028-03-30',
  };
}

const planRequirements = input =>
  input.assemblies.map(createPlanner(input).planItem).filter(Boolean);

test('drafting every suggestion once leaves no suggestion on any BOM level', () => {
  const property = fc.property(itemsArbitrary, items => {
    const input = buildInput(items);
    const rows = planRequirements(input);
    for (const {position, supplyType, suggestedQty} of rows) {
      const {itemId} = position;
      if (supplyType === 'make') {
        position.draftWoQty = suggestedQty;
        input.workOrders.push({
          id: itemId,
          itemId,
          status: 'draft',
          qtyPlanned: suggestedQty,
        });
      } else {
        position.draftPoQty = suggestedQty;
      }
    }
    assert.deepEqual(
      planRequirements(input).map(row => [
        row.position.itemId,
        row.shortfall,
        row.suggestedQty,
      ]),
      rows.map(row => [row.position.itemId, row.shortfall, 0]),
    );
  });
  fc.assert(property, {seed: 1, numRuns: 300});
});
