import assert from 'node:assert/strict';
import {test} from 'node:test';
import RecordStore from '../../common/RecordStore.js';
import {suggestItems} from './itemSearch.js';
import {parsePastedRows} from './pastedRows.js';

const columns = [
  {name: 'qty', headings: ['qty', 'quantity']},
  {name: 'price', headings: ['unit price', 'price']},
];
const isKnownCode = code => ['A-1', 'PIPE 40', '4006381333931'].includes(code);

for (const [description, text, expectedRows] of [
  [
    'tabs',
    'A-1\t2\t$1,200.50\r\n\r\nB-2\t3\r\n',
    ['A-1|2|$1,200.50', 'B-2|3|'],
  ],
  ['semicolons and decimal commas', 'A-1;2,5;1,20', ['A-1|2,5|1,20']],
  ['a quoted name', 'A-1,"Seal; 25, red",2\nB-2,Hose 2",3', ['A-1|2', 'B-2|3']],
  ['inch marks', 'A-1\tHose 2"\t4\nB-2\tHose 3"\t5', ['A-1|4', 'B-2|5']],
  ['spaces', 'PIPE 40 6\nNO SUCH 2 9.5', ['PIPE 40|6|', 'NO SUCH|2|9.5']],
  ['only codes', 'SKU\nA-1\n4006381333931', ['A-1', '4006381333931']],
  ['an empty quantity column', 'A-1\t\t9.50', ['A-1||9.50']],
  [
    'headings in any order',
    'Price (USD)\tItem\tQty\tEAN\n4\tSeal\t2\t4006381333931',
    ['4006381333931|2|4'],
  ],
  ['unknown headings', 'Artikel;Menge\nA-1;2', ['A-1|2']],
  ['an unknown first code', 'X-9\tfive\nA-1\t2', ['X-9|five', 'A-1|2']],
  ['no content', '\t\n', []],
]) {
  test(`reads pasted rows with ${description}`, () => {
    const rows = parsePastedRows(text, {columns, isKnownCode});
    assert.deepEqual(
      rows.map(({code, cells}) => [code, ...Object.values(cells)].join('|')),
      expectedRows,
    );
  });
}

test('suggestions rank codes before SKU prefixes, words and other text, and omit deleted items', () => {
  const state = RecordStore.from({
    items: [
      {sku: 'AAA', name: 'Diesel can'},
      {sku: 'BBB', name: 'Flow sélector'},
      {sku: 'SEL-10', name: 'Ring'},
      {sku: 'SEL-1', name: 'Ring', barcodes: [{barcode: 'CAN', packQty: 6}]},
      {sku: 'SEL-0', name: 'Ring', deleted: true},
    ].map(item => ({id: item.sku, barcodes: [], ...item})),
  });
  const listSuggestions = (text, limit = 9) =>
    suggestItems(state, text, {limit}).map(
      ({item, qty}) => `${qty} ${item.sku}`,
    );

  assert.deepEqual(listSuggestions('sel'), [
    '1 SEL-1',
    '1 SEL-10',
    '1 BBB',
    '1 AAA',
  ]);
  assert.deepEqual(listSuggestions('sel', 2), ['1 SEL-1', '1 SEL-10']);
  assert.deepEqual(listSuggestions('CAN'), ['6 SEL-1', '1 AAA']);
  assert.deepEqual(listSuggestions('sel-0'), []);
});
