import assert from 'node:assert/strict';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import fc from 'fast-check';
import {createInstance} from 'i18next';
import {
  decodeLabelImage,
  renderLabelImage,
} from '../../../dev/fakes/fakePrinterImages.js';
import {formatDate, formatQty} from '../../../src/utils/format.js';
import RecordStore from '../../common/RecordStore.js';
import {resolveScan} from '../../scanning/resolveScan.js';
import {createLabelBuilders, getBinRange, sortBins} from './labelContent.js';
import {layoutLabel} from './layoutLabel.js';
import {
  DEFAULT_LABEL_FORMAT,
  LABEL_SIZES,
  parsePrinterAddress,
  RESOLUTIONS,
} from './printerSettings.js';
import {assertLabelCount, countLabels} from './printJobs.js';
import {renderZpl} from './renderZpl.js';

const FORMATS = Object.keys(LABEL_SIZES).flatMap(labelSize =>
  RESOLUTIONS.map(dpi => ({labelSize, dpi})),
);
const LONG_NAME =
  'WMW heavy-duty submersible wastewater pump with float switch, 25 m cable, stainless steel housing & BRONZE IMPELLER (230 V, 50 Hz)';

function createItem(sku, name, fields) {
  return {
    id: crypto.randomUUID(),
    sku,
    name,
    barcode: sku,
    barcodes: [],
    tracking: 'none',
    ...fields,
  };
}

const items = {
  plain: createItem('BLT-M8-40', 'Hex bolt M8 × 40', {
    barcode: '0050000463916',
    unitCost: 7.31,
    unitPrice: 19.87,
  }),
  special: createItem('A>B_^~\\1', 'Crème 3/4" ^~'),
  long: createItem('PMP-SUBMERSIBLE-230V-50HZ-STAINLESS-25M', LONG_NAME),
  lot: createItem('SEA-050', 'Thread sealant 50 ml', {
    tracking: 'lot',
    barcode: '09506000134352',
  }),
  longLot: createItem('GRS-400', LONG_NAME, {tracking: 'lot'}),
  serial: createItem('MTR-750', 'Pump motor 750 W', {tracking: 'serial'}),
};
const bins = ['A-10', 'Ö-1', 'A-2', 'A-1'].map(code => ({
  id: code,
  code,
  barcode: code,
  kind: 'storage',
  warehouseId: 'north',
}));
const carton = {
  id: 'carton',
  number: 'C-7K2M9WXQ4',
  weightKg: 12.5,
  lines: Object.values(items).map(item => ({itemId: item.id, qty: 2})),
};
const order = {
  id: 'order',
  number: 'SO-01042',
  status: 'packed',
  customerName: 'Cedar Valley Irrigation and Agricultural Drainage Cooperative',
  shipTo: {
    name: 'Goods inward',
    line1: '1204 County Road 9',
    line2: 'Gate 4',
    city: 'Waverly',
    region: 'IA',
    postalCode: '50677',
    country: 'US',
  },
  cartons: [carton],
};
const state = RecordStore.from({
  items: Object.values(items),
  bins,
  salesOrders: [order],
  warehouses: [{id: 'north', name: 'North warehouse'}],
});
const {content} = JSON.parse(
  readFileSync(new URL('../../../src/locales/en/labels.json', import.meta.url)),
);
const translate = await createInstance().init({
  lng: 'en',
  interpolation: {escapeValue: false},
  resources: {en: {translation: content}},
});
const {
  buildStockLabel,
  buildLineLabels,
  buildBinLabel,
  buildCartonLabel,
  buildToteLabel,
} = createLabelBuilders({state, translate, formatDate, formatQty});

/** The expected scan resolution of each label, which is also the input of its builder. */
const LABEL_CASES = {
  item: {item: items.plain},
  specialCharacters: {item: items.special},
  longItem: {item: items.long},
  lot: {item: items.lot, lotOrSerial: 'L2291', expiryDate: '2028-03-30'},
  sameLotOfOtherItem: {
    item: items.longLot,
    lotOrSerial: 'L2291',
    expiryDate: '2028-03-30',
  },
  serial: {item: items.serial, lotOrSerial: 'SN/Ö_77~1'},
  bin: {bin: bins[0]},
  nonAsciiBin: {bin: bins[1]},
  carton: {order, carton},
  tote: {kind: 'tote'},
};

function buildLabel(record) {
  if (record.kind === 'tote') {
    return buildToteLabel(7);
  }
  if (record.item) {
    return buildStockLabel(record);
  }
  return record.bin
    ? buildBinLabel(record.bin)
    : buildCartonLabel(record.order, record.carton);
}

const renderLabel = (label, format = DEFAULT_LABEL_FORMAT) =>
  renderZpl({labels: [label], copyCount: 1}, format)[0];
const joinTexts = lines =>
  lines
    .map(line => line.text)
    .join('')
    .replaceAll(' ', '');

for (const format of FORMATS) {
  const {labelSize, dpi} = format;
  test(`every ${labelSize} label at ${dpi} dpi has its full text and scans back to its record`, async () => {
    for (const [name, expected] of Object.entries(LABEL_CASES)) {
      const label = buildLabel(expected);
      const image = await renderLabelImage(renderLabel(label, format));
      if (process.env.SCREENSHOT_DIRECTORY) {
        writeFileSync(
          join(
            process.env.SCREENSHOT_DIRECTORY,
            `label-${labelSize}-${dpi}-${name}.png`,
          ),
          image,
        );
      }

      const value = await decodeLabelImage(image);

      assert.equal(value, label.code, name);
      const resolution = resolveScan(state, {source: 'camera', value});
      assert.deepEqual(resolution, {...resolution, ...expected}, name);
      assert.equal(
        joinTexts(layoutLabel(label, format).textLines),
        joinTexts(
          label.fields.filter(
            ({minHeight = 0, maxHeight = 6}) =>
              minHeight <= LABEL_SIZES[labelSize].height &&
              maxHeight >= LABEL_SIZES[labelSize].height,
          ),
        ),
      );
    }
  });
}

test('a 4-inch carton label has the whole address once', () => {
  for (const labelSize of ['4x2', '4x6']) {
    const {textLines} = layoutLabel(buildCartonLabel(order, carton), {
      labelSize,
      dpi: 203,
    });
    assert.equal(
      joinTexts(textLines).match(/1204CountyRoad9,?Gate4,?WaverlyIA50677,?US/g)
        .length,
      1,
    );
  }
});

test('ZPL command characters are printed literally, and prices are not printed', () => {
  assert.match(
    renderLabel(buildLabel(LABEL_CASES.specialCharacters)),
    /\^FH\^FDCrème 3\/4" _5E_7E\^FS/,
  );
  assert.doesNotMatch(
    renderLabel(buildLabel(LABEL_CASES.item)),
    /7\.31|19\.87/,
  );
});

test('a code with ^, > or ~ at any index decodes whole', async () => {
  const codes = [
    'A^B~C_1>2',
    'A^B~C_1>23',
    '>8AB',
    '^^^AB',
    'AB>',
    'AB~1',
    'AB^1',
  ];
  for (const code of codes) {
    const zpl = renderLabel({...buildLabel(LABEL_CASES.item), code});
    assert.equal(await decodeLabelImage(await renderLabelImage(zpl)), code);
  }
  assert.match(
    renderLabel({...buildLabel(LABEL_CASES.item), code: 'A^B~C_1>23'}),
    /\^BC.*\^FDA><B>=C_5F1>023\^FS/,
  );
});

test('any text stays inside one label and clear of its barcode', () => {
  const unit = fc.constantFrom('W', 'i', ' ', '^XZ', '~JR', '\n', '倉', '😀');
  const text = fc.string({unit, minLength: 1, maxLength: 255, size: 'max'});
  fc.assert(
    fc.property(
      text,
      text,
      fc.constantFrom(...FORMATS),
      (firstText, secondText, format) => {
        const shipTo = {
          name: firstText,
          line1: secondText,
          line2: firstText,
          city: secondText,
          country: firstText,
        };
        for (const label of [
          buildStockLabel({
            item: {...items.lot, sku: firstText, name: secondText},
            lotOrSerial: 'W'.repeat(128),
          }),
          buildCartonLabel({...order, customerName: firstText, shipTo}, carton),
        ]) {
          const {textLines, barcode, height} = layoutLabel(label, format);
          const bottom = barcode.x === textLines[0].x ? barcode.y : height;
          assert.ok(textLines.at(-1).y < bottom);
          assert.deepEqual(renderLabel(label, format).match(/\^X[AZ]|~/g), [
            '^XA',
            '^XZ',
          ]);
        }
      },
    ),
    {seed: 9100, numRuns: 60},
  );
});

test('an expiry date is the same day in every time zone', () => {
  for (const timeZone of ['Asia/Qatar', 'Pacific/Honolulu']) {
    process.env.TZ = timeZone;
    assert.match(
      renderLabel(buildLabel(LABEL_CASES.lot)),
      /Expires 30 Mar 2028/,
    );
  }
});

test('a code that would be unreadably dense is refused on a small label', () => {
  const label = buildStockLabel({
    item: items.lot,
    lotOrSerial: 'Ö'.repeat(128),
  });
  assert.throws(() => renderLabel(label, {labelSize: '2x1', dpi: 203}), {
    code: 'CODE_EXCEEDS_LABEL',
  });
  assert.match(renderLabel(label, {labelSize: '4x6', dpi: 203}), /\^BQ/);
});

test('a receipt gives one label per item and lot, or one per unit up to the limit', () => {
  const lines = [
    {itemId: items.plain.id, toBinId: 'A-1', qty: 10},
    {itemId: items.plain.id, toBinId: 'A-2', qty: 2},
    {itemId: items.lot.id, lotOrSerial: 'L1', qty: 2.5},
    {itemId: items.lot.id, lotOrSerial: 'L2', qty: 3},
  ];
  const labels = buildLineLabels(lines, {isPerUnit: true});
  assert.equal(countLabels({labels: buildLineLabels(lines), copyCount: 2}), 6);
  assert.equal(countLabels({labels, copyCount: 1}), 16);
  assert.throws(() => assertLabelCount({labels, copyCount: 500}), {
    code: 'TOO_MANY_LABELS',
  });
});

test('a bin range follows natural order in either direction', () => {
  const range = getBinRange(sortBins(bins), {
    firstBinId: 'A-10',
    lastBinId: 'A-1',
  });
  assert.deepEqual(
    range.map(bin => bin.code),
    ['A-1', 'A-2', 'A-10'],
  );
});

test('a printer address defaults to port 9100, and a malformed one is refused', () => {
  assert.deepEqual(parsePrinterAddress('192.0.2.50'), {
    host: '192.0.2.50',
    port: 9100,
  });
  assert.deepEqual(parsePrinterAddress('dock.test:6101'), {
    host: 'dock.test',
    port: 6101,
  });
  assert.deepEqual(parsePrinterAddress('[::1]'), {host: '::1', port: 9100});
  for (const address of [
    undefined,
    '',
    '192.0.2',
    '192.0.2.256',
    'dock 1',
    'dock:0',
    'dock:70000',
    'http://dock',
  ]) {
    assert.equal(parsePrinterAddress(address), null, address);
  }
});
