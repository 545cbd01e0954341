import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildReplicaItem} from '../dev/testing/buildReplicaItem.js';
import {encodeSgtin} from '../dev/testing/encodeSgtin.js';
import RecordStore from './common/RecordStore.js';
import {listBinRows} from './features/inventory/binRows.js';
import {countTask} from './features/inventory/countTask.js';
import {applyScan} from './scanning/applyScan.js';
import {createDraft, removeLine} from './scanning/draft.js';
import {resolveScan} from './scanning/resolveScan.js';
import {encodeStockCode} from './scanning/stockCode.js';
import {summarizeTagReads} from './scanning/tagReads.js';

const ITEM_TAG = 'E28011700000020F00000001';
const UNKNOWN_TAG = {source: 'rfid', value: 'E28011700000020F00000002'};

const warehouseId = crypto.randomUUID();
const bin = {
  id: crypto.randomUUID(),
  warehouseId,
  kind: 'storage',
  code: 'A-1',
  barcode: 'A-1',
};
const plainItem = buildReplicaItem('4012345000030', {rfidEpc: ITEM_TAG});
const serialItem = buildReplicaItem('4012345000023', {tracking: 'serial'});
const lotItem = buildReplicaItem('4012345000016', {
  tracking: 'lot',
  barcodes: [{barcode: 'CASE', packQty: 12}],
});
const context = {
  state: RecordStore.from({
    warehouses: [{id: warehouseId, timeZone: 'UTC'}],
    items: [plainItem, serialItem, lotItem],
    bins: [bin],
  }),
  user: {id: crypto.randomUUID(), role: 'operator', warehouseId},
  warehouseId,
  now: '2027-01-01T08:00:00.000Z',
  today: '2027-01-01',
};
const emptyDraft = {...createDraft(crypto.randomUUID()), binId: bin.id};

function createTag(item, serial) {
  return {source: 'rfid', value: encodeSgtin(item.barcode, serial)};
}

function applyScans(initialDraft, ...scans) {
  return scans.reduce((draft, scan) => {
    const scanEvent = scan.source ? scan : {source: 'sled', value: scan};
    return applyScan(
      countTask,
      {...context, draft},
      resolveScan(context.state, scanEvent),
    ).draft;
  }, initialDraft);
}

const listLines = draft =>
  draft.lines.map(line => [line.lotOrSerial, line.qty]);

test('repeated tags leave the draft object unchanged, also after a restart', () => {
  const tags = [ITEM_TAG, createTag(plainItem, 1), UNKNOWN_TAG];
  const draft = JSON.parse(JSON.stringify(applyScans(emptyDraft, ...tags)));
  assert.deepEqual(listLines(draft), [[null, 2]]);
  assert.equal(applyScans(draft, ...tags, ITEM_TAG.toLowerCase()), draft);
});

test('a tag counts again after an undo or the removal of its line', () => {
  const draft = applyScans(emptyDraft, ITEM_TAG);
  for (const earlierDraft of [emptyDraft, removeLine(draft, draft.lines[0])]) {
    assert.deepEqual(listLines(applyScans(earlierDraft, ITEM_TAG)), [
      [null, 1],
    ]);
  }
});

test('a tag read before the bin asks for the bin', () => {
  assert.throws(() => applyScans({...emptyDraft, binId: null}, ITEM_TAG), {
    code: 'BIN_REQUIRED',
  });
});

test('a unit scanned by barcode is not counted again by its tag', () => {
  const draft = applyScans(emptyDraft, serialItem.barcode, '7');
  assert.equal(applyScans(draft, createTag(serialItem, 7)), draft);
});

test('one lot scan answers for all tags of an item, whatever is read in between', () => {
  const tags = [
    createTag(lotItem, 1),
    UNKNOWN_TAG,
    createTag(serialItem, 7),
    createTag(lotItem, 2),
  ];
  const draft = applyScans(emptyDraft, ...tags, ...tags, 'L1', ...tags);
  assert.deepEqual(listLines(draft), [
    ['7', 1],
    ['L1', 2],
  ]);
  assert.equal(draft.prompt, null);
  assert.deepEqual(summarizeTagReads(draft), {
    acceptedCount: 3,
    unexpected: [],
    unknown: [{epc: UNKNOWN_TAG.value}],
  });
});

test('tags of an abandoned lot prompt are unexpected until they are read again', () => {
  const tag = createTag(lotItem, 1);
  const draft = applyScans(emptyDraft, tag, plainItem.barcode);
  assert.equal(
    summarizeTagReads(draft).unexpected[0].refusal.code,
    'LOT_REQUIRED',
  );
  assert.deepEqual(
    summarizeTagReads(applyScans(draft, tag, 'L1')).unexpected,
    [],
  );
});

test('a serial that only resembles a tag is captured at the prompt', () => {
  const serial = 'AB'.repeat(12);
  assert.deepEqual(
    listLines(applyScans(emptyDraft, serialItem.barcode, serial)),
    [[serial, 1]],
  );
});

test('a lot label or a second GS1 barcode answers the prompt of a case', () => {
  const expiryDate = '2028-12-31';
  for (const value of [
    ']C11728123110L1',
    encodeStockCode({item: lotItem, lotOrSerial: 'L1', expiryDate}),
  ]) {
    const draft = applyScans(emptyDraft, 'CASE', value);
    assert.deepEqual(listLines(draft), [['L1', 12]]);
    assert.equal(draft.lines[0].expiryDate, expiryDate);
  }
});

test('the lot that was scanned last is the first row of its bin', () => {
  const draft = applyScans(emptyDraft, 'CASE', 'L1', 'CASE', 'L2');
  assert.deepEqual(
    listBinRows({...context, draft}).map(row => row.lotOrSerial),
    ['L2', 'L1'],
  );
});
