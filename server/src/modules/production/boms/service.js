import {createValidationError} from '@aisleworks/domain/common/errors.js';
import {assertOrderQuantity} from '@aisleworks/domain/features/items/orderQuantity.js';
import {sortBomGraph} from '@aisleworks/domain/features/production/bomGraph.js';
import {
  assertDraftBom,
  compareBomLines,
} from '@aisleworks/domain/features/production/boms.js';
import {createProductionError} from '@aisleworks/domain/features/production/errors.js';
import {assertStockItem} from '@aisleworks/domain/ledger/tracking.js';
import {keyBy} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {lockCounter} from '../../../database/counters.js';
import {assignLineIds} from '../../../records/lineIds.js';
import {loadRecordsById, loadReferences} from '../../../records/references.js';
import {
  createRecord,
  deleteRecord,
  saveRecords,
  updateRecord,
} from '../../../records/saveRecords.js';
import {itemRepository} from '../../items/repository.js';
import {
  bomRepository,
  findLatestRevisionNumbers,
  findReleasedBoms,
  loadGraphBelow,
} from './repository.js';

const MAX_LISTED_CYCLE_LENGTH = 12;

/** Serializes numbering and releases, because two releases that are valid alone can form a cycle. */
function lockBoms(trx) {
  return lockCounter(trx, bomRepository.table);
}

function loadBomItems(db, boms) {
  return loadReferences(
    db,
    itemRepository,
    boms.flatMap(({itemId, lines}) => [
      itemId,
      ...lines.map(line => line.componentItemId),
    ]),
  );
}

function assignBomLineIds(db, lines, previousLines) {
  return assignLineIds(db, bomRepository, {
    lines,
    previousLines,
    itemField: 'componentItemId',
  });
}

function buildLines(lines, getItem) {
  return lines.map(({id = createUuid(), componentItemId, qtyPer}, index) => {
    const item = getItem(componentItemId, `lines.${index}.componentItemId`);
    assertStockItem(item, `lines.${index}.componentItemId`);
    assertOrderQuantity(item, qtyPer, `lines.${index}.qtyPer`);
    return {id, componentItemId, qtyPer, sku: item.sku};
  });
}

/** Returns the next revision of each input's item, unsaved. The caller holds the BOM lock. */
async function buildDrafts(trx, inputs) {
  const getItem = await loadBomItems(trx, inputs);
  inputs.forEach(input =>
    assertStockItem(getItem(input.itemId, 'itemId'), 'itemId'),
  );
  const latestNumbers = await findLatestRevisionNumbers(
    trx,
    inputs.map(input => input.itemId),
  );
  return inputs.map(input => ({
    ...input,
    sku: getItem(input.itemId, 'itemId').sku,
    revision: (latestNumbers.get(input.itemId) ?? 0) + 1,
    status: 'draft',
    lines: buildLines(input.lines, getItem),
  }));
}

/**
 * Returns `{graph, sortedIds}` for `boms` and the released revisions below them. A cycle throws
 * BOM_CYCLE, whose `details.path` lists its SKUs and `details.itemIds` its item ids.
 */
export async function loadAcyclicGraph(db, boms) {
  const graph = await loadGraphBelow(db, boms);
  const {cycle, sortedIds} = sortBomGraph(graph);
  if (cycle) {
    const itemsById = await loadRecordsById(db, itemRepository, cycle);
    const path = cycle.map(id => itemsById[id].sku);
    throw createProductionError('BOM_CYCLE', {
      itemIds: cycle,
      path,
      pathText: (path.length > MAX_LISTED_CYCLE_LENGTH
        ? [
            ...path.slice(0, MAX_LISTED_CYCLE_LENGTH - 3),
            '…',
            ...path.slice(-2),
          ]
        : path
      ).join(' → '),
    });
  }
  return {graph, sortedIds};
}

/** Releases `drafts`, saved or not, in place of `currentBoms`. The caller holds the BOM lock. */
async function releaseDrafts(trx, user, drafts, currentBoms) {
  await loadAcyclicGraph(trx, drafts);
  const draftsByItemId = keyBy(drafts, draft => draft.itemId);
  const items = await itemRepository.findByIds(
    trx,
    Object.keys(draftsByItemId),
    {lock: true},
  );
  const buildRevision = (record, changes) => ({
    before: record.version ? record : null,
    after: {...record, ...changes},
    user,
  });
  const releasedAt = new Date().toISOString();
  await saveRecords(trx, bomRepository, [
    ...drafts
      .flatMap(draft => currentBoms.get(draft.itemId) ?? [])
      .map(bom => buildRevision(bom, {status: 'obsolete'})),
    ...drafts.map(draft =>
      buildRevision(draft, {status: 'released', releasedAt}),
    ),
  ]);
  await saveRecords(
    trx,
    itemRepository,
    items.map(item =>
      buildRevision(item, {currentRevision: draftsByItemId[item.id].revision}),
    ),
  );
}

/** Creates a draft. Without `lines`, it starts from the item's released revision. */
export async function createBomDraft(trx, user, input) {
  await lockBoms(trx);
  const lines = await assignBomLineIds(
    trx,
    input.lines ??
      (await findReleasedBoms(trx, [input.itemId])).get(input.itemId)?.lines ??
      [],
  );
  const [draft] = await buildDrafts(trx, [{...input, lines}]);
  if (lines.length === 0) {
    throw createProductionError('NO_RELEASED_BOM', {sku: draft.sku});
  }
  return createRecord(trx, user, bomRepository, draft);
}

export async function updateBomDraft(trx, user, bom, changes) {
  assertDraftBom(bom);
  const draft = {...bom, ...changes};
  if (draft.itemId !== bom.itemId) {
    throw createValidationError([
      {path: ['itemId'], message: 'The item of a revision cannot change.'},
    ]);
  }
  const lines = buildLines(
    await assignBomLineIds(trx, draft.lines, bom.lines),
    await loadBomItems(trx, [draft]),
  );
  return updateRecord(trx, user, bomRepository, bom, {...changes, lines});
}

export function deleteBomDraft(trx, user, bom) {
  assertDraftBom(bom);
  return deleteRecord(trx, user, bomRepository, bom);
}

export async function releaseBomDraft(trx, user, bom) {
  assertDraftBom(bom);
  await lockBoms(trx);
  const getItem = await loadBomItems(trx, [bom]);
  const {sku, currentRevision} = getItem(bom.itemId, 'itemId');
  if (currentRevision > bom.revision) {
    throw createProductionError('BOM_SUPERSEDED', {sku, currentRevision});
  }
  bom.lines.forEach(line => getItem(line.componentItemId, 'lines'));
  await releaseDrafts(
    trx,
    user,
    [bom],
    await findReleasedBoms(trx, [bom.itemId]),
  );
}

/**
 * Creates and releases a revision for each of `inputs` (`bomInputSchema`, one per item) whose lines
 * differ from the item's released revision. Returns the item ids by outcome.
 */
export async function createReleasedBoms(trx, user, inputs) {
  await lockBoms(trx);
  const currentBoms = await findReleasedBoms(
    trx,
    inputs.map(input => input.itemId),
  );
  const itemIds = {created: [], updated: [], unchanged: []};
  const changedInputs = [];
  for (const input of inputs) {
    const currentBom = currentBoms.get(input.itemId);
    if (
      currentBom &&
      compareBomLines(currentBom.lines, input.lines).length === 0
    ) {
      itemIds.unchanged.push(input.itemId);
    } else {
      itemIds[currentBom ? 'updated' : 'created'].push(input.itemId);
      changedInputs.push(input);
    }
  }
  await releaseDrafts(
    trx,
    user,
    await buildDrafts(trx, changedInputs),
    currentBoms,
  );
  return itemIds;
}
