import {posix} from 'node:path';
import {groupBy, keyBy, memoize} from 'es-toolkit';
import {createNumberConverter, getBuiltInFormat} from './numberFormats.js';
import XmlArchive from './XmlArchive.js';

const ESCAPED_CHARACTER = /_x([\dA-F]{4})_/g;

/** Collects the text of a value or a rich string, without its phonetic runs. */
function createTextCollector() {
  let collectedText = '';
  let isCollecting = false;
  let isPhonetic = false;
  return {
    onOpenTag(name) {
      isPhonetic ||= name === 'rPh';
      isCollecting = !isPhonetic && (name === 't' || name === 'v');
    },
    onText(text) {
      collectedText += isCollecting ? text : '';
    },
    onCloseTag(name) {
      isPhonetic &&= name !== 'rPh';
      isCollecting = false;
    },
    takeText() {
      const text = collectedText.replace(ESCAPED_CHARACTER, (match, code) =>
        String.fromCharCode(parseInt(code, 16)),
      );
      collectedText = '';
      return text.trim();
    },
  };
}

/** Returns the attributes of a small file's elements, grouped by `parent/name`. */
async function readElements(archive, path) {
  const elements = [];
  const openNames = [];
  if (archive.hasFile(path)) {
    await archive.parseFile(path, {
      onOpenTag(name, attributes) {
        elements.push({...attributes, key: `${openNames.at(-1)}/${name}`});
        openNames.push(name);
      },
      onCloseTag: () => openNames.pop(),
    });
  }
  return groupBy(elements, element => element.key);
}

async function readSharedStrings(archive, path) {
  const strings = [];
  const collector = createTextCollector();
  if (archive.hasFile(path)) {
    await archive.parseFile(path, {
      ...collector,
      onCloseTag: name =>
        name === 'si'
          ? strings.push(collector.takeText())
          : collector.onCloseTag(name),
    });
  }
  return strings;
}

/** Returns the number converter of each cell style. */
async function readNumberConverters(archive, path, options) {
  const {'numFmts/numFmt': formats = [], 'cellXfs/xf': styles = []} =
    await readElements(archive, path);
  const formatsById = keyBy(formats, format => format.numFmtId);
  const getConverter = memoize(id =>
    createNumberConverter(
      formatsById[id]?.formatCode ?? getBuiltInFormat(id),
      options,
    ),
  );
  return styles.map(style => getConverter(Number(style.numFmtId)));
}

/** Returns 27 for the cell reference AB7. */
function getColumnIndex(reference) {
  const [letters] = /^[A-Z]{1,3}/.exec(reference);
  return [...letters].reduce(
    (index, letter) => (index + 1) * 26 + letter.charCodeAt(0) - 65,
    -1,
  );
}

/** An error cell such as #N/A stays text, because an empty cell would clear a stored value. */
function convertCell(workbook, {t: type = 'n', s: styleIndex = 0}, text) {
  switch (type) {
    case 's':
      return workbook.sharedStrings[Number(text)];
    case 'b':
      return String(text === '1');
    case 'd':
      return new Date(text.slice(0, 10));
    case 'n':
      return Number.isFinite(Number(text))
        ? (workbook.numberConverters[Number(styleIndex)] ?? Number)(
            Number(text),
          )
        : text;
    default:
      return text;
  }
}

/** Returns the workbook for `readSheet`. Its `sheets` are `[{name, path, isHidden}]`, without chart sheets. */
export async function openWorkbook(content) {
  const archive = await XmlArchive.fromBuffer(content);
  const {'Relationships/Relationship': relationships} = await readElements(
    archive,
    '/xl/_rels/workbook.xml.rels',
  );
  const {'sheets/sheet': sheets, 'workbook/workbookPr': [properties] = []} =
    await readElements(archive, '/xl/workbook.xml');

  function findPath(type, id) {
    const relationship = relationships.find(
      ({Type, Id}) => Type.endsWith(`/${type}`) && (!id || Id === id),
    );
    return relationship && posix.resolve('/xl', relationship.Target);
  }

  return {
    archive,
    sharedStrings: await readSharedStrings(
      archive,
      findPath('sharedStrings') ?? '/xl/sharedStrings.xml',
    ),
    numberConverters: await readNumberConverters(
      archive,
      findPath('styles') ?? '/xl/styles.xml',
      {
        isDate1904: ['1', 'true'].includes(properties?.date1904),
      },
    ),
    sheets: sheets
      .map(sheet => ({
        name: sheet.name,
        path: findPath(
          'worksheet',
          sheet[Object.keys(sheet).find(name => name.endsWith(':id'))],
        ),
        isHidden: /hidden/i.test(sheet.state),
      }))
      .filter(sheet => sheet.path),
  };
}

/** Calls `onRow(rowNumber, cells)` for each row that has a value, until `isDone()`. `cells` is sparse. */
export function readSheet(workbook, {path}, {onRow, isDone}) {
  const collector = createTextCollector();
  let rowNumber = 0;
  let cells = [];
  let columnIndex = -1;
  let cellAttributes;
  return workbook.archive.parseFile(path, {
    isDone,
    onText: collector.onText,
    onOpenTag(name, attributes) {
      collector.onOpenTag(name);
      if (name === 'row') {
        rowNumber = Number(attributes.r) || rowNumber + 1;
        cells = [];
        columnIndex = -1;
      } else if (name === 'c') {
        cellAttributes = attributes;
        columnIndex = attributes.r
          ? getColumnIndex(attributes.r)
          : columnIndex + 1;
      }
    },
    onCloseTag(name) {
      collector.onCloseTag(name);
      const text = name === 'c' && collector.takeText();
      const cell = text ? convertCell(workbook, cellAttributes, text) : '';
      if (cell !== '') {
        cells[columnIndex] = cell;
      } else if (name === 'row' && cells.length > 0) {
        onRow(rowNumber, cells);
      }
    },
  });
}
