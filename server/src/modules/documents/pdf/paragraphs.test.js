import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createFontFinder, openFontFile} from './fonts.js';
import {listUnprintableGraphemes} from './graphemes.js';
import {layoutParagraph} from './paragraphs.js';
import renderPdf from './worker.js';

const SAMPLES = {
  SC: '上海市浦东新区',
  KR: '서울특별시',
  Thai: 'กรุงเทพมหานคร',
  Arabic: 'شارع الملك فهد',
  Hebrew: 'רחוב הרצל',
  Math: '⌀',
};

const layoutLines = (text, maxWidth = 100) =>
  layoutParagraph(text, {
    maxWidth,
    findFont: createFontFinder(text),
    measureRun: run => run.text.length,
  }).lines;

const shapeRun = ({font, text}) =>
  openFontFile(font.files.normal).layout(text).glyphs;

/** Returns the characters of each line in the order in which their glyphs are drawn. */
const listDrawnLines = (text, maxWidth) =>
  layoutLines(text, maxWidth).map(runs =>
    String.fromCodePoint(
      ...runs.flatMap(shapeRun).flatMap(glyph => glyph.codePoints),
    ),
  );

const reverseText = text => [...text].reverse().join('');

test('right-to-left words are reversed around numbers and Latin text, with mirrored brackets', () => {
  const [street, city] = ['הרצל', 'חיפה'];
  assert.deepEqual(listDrawnLines(`${street} 125 (Gate B), ${city}`), [
    `${reverseText(city)} ,(Gate B) 125 ${reverseText(street)}`,
  ]);
  assert.deepEqual(listDrawnLines(`To ${street} ${city}.`), [
    `To ${reverseText(city)} ${reverseText(street)}.`,
  ]);
  const [word, digits] = ['ورد', '\u0661\u0662\u0663'];
  assert.deepEqual(listDrawnLines(`${word} ${digits}`), [
    `${digits} ${reverseText(word)}`,
  ]);
});

test('a wrapped right-to-left paragraph starts on its first line', () => {
  const lines = ['אחד שניים', 'שלושה'];
  assert.deepEqual(listDrawnLines(lines.join(' '), 10), lines.map(reverseText));
});

test('an Arabic letter has another glyph at the start, middle and end of a word, and alone', () => {
  const glyphIds = layoutLines('ععع ع')[0]
    .filter(run => run.text !== ' ')
    .flatMap(shapeRun)
    .map(glyph => glyph.id);
  assert.equal(new Set(glyphIds).size, 4);
});

test('Thai wraps between words, Chinese not before a full stop, and an overlong word anywhere', () => {
  const listTexts = (text, maxWidth) =>
    layoutLines(text, maxWidth).map(runs => runs.map(run => run.text).join(''));
  assert.deepEqual(listTexts('บริษัทสินค้า', 8), ['บริษัท', 'สินค้า']);
  assert.deepEqual(listTexts('上海市。', 3), ['上海', '市。']);
  assert.deepEqual(listTexts('ABCDE', 2), ['AB', 'CD', 'E']);
});

test('Han characters take their Japanese form in a document with kana', () => {
  assert.match(createFontFinder('直')('直').name, /-sc-/);
  assert.match(createFontFinder('直す')('直').name, /-jp-/);
});

test('only visible characters without a font are reported, once each', () => {
  const lines = [
    ...Object.values(SAMPLES),
    '臺灣 ねじ № ½ ≤ ✓\ufe0f',
    'a\tb\r\n\u200fc',
    'می\u200cشود',
  ];
  assert.deepEqual(listUnprintableGraphemes({lines}), []);
  assert.deepEqual(
    listUnprintableGraphemes({lines, tables: [{rows: [['ሀ 🦩', null, 'ሀ']]}]}),
    ['ሀ', '🦩'],
  );
});

test('every part of a document embeds the font of its script', async () => {
  const pdf = await renderPdf({
    company: {name: SAMPLES.SC},
    title: 'Quotation',
    number: SAMPLES.Math,
    addresses: [{label: 'Customer', lines: ['A', SAMPLES.Arabic]}],
    details: [['Reference', SAMPLES.KR]],
    tables: [{columns: [{label: 'Item'}], rows: [[['Pump', SAMPLES.Thai]]]}],
    note: SAMPLES.Hebrew,
  });
  const fontNames = pdf
    .toString('latin1')
    .match(/\/FontName \S+/g)
    .join();
  for (const family of Object.keys(SAMPLES)) {
    assert.match(fontNames, new RegExp(`NotoSans${family}`));
  }
});
