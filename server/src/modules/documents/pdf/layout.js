import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {buildBarcode} from './barcode.js';

const LETTER_CURRENCIES = ['USD', 'CAD', 'MXN'];
const LETTER_SIZE = {width: 612, height: 792};
const A4_SIZE = {width: 595.28, height: 841.89};
const PAGE_MARGIN = 44;
const COLUMN_GAP = 18;
const CELL_PADDING = 6;
const TITLE_WIDTH = 210;
const LOGO_BOX = [170, 52];
const SHORT_TEXT_PATTERN = /^.{0,255}$/;
const COLORS = {
  primary: '#1A1C22',
  text: '#1E293B',
  muted: '#556277',
  border: '#CBD5E1',
  inset: '#F3F4F6',
};

const STYLES = {
  title: {fontSize: 20, bold: true},
  heading: {fontSize: 12, bold: true},
  label: {fontSize: 8.5, bold: true, color: COLORS.muted},
  caption: {fontSize: 8.5, color: COLORS.muted},
};

const TABLE_LAYOUT = {
  hLineWidth: (index, {table}) => (index < table.headerRows ? 0 : 0.5),
  hLineColor: (index, {table}) =>
    index === table.headerRows ? COLORS.primary : COLORS.border,
  vLineWidth: () => 0,
  fillColor: (index, {table}) =>
    index === table.headerRows - 1 ? COLORS.inset : null,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 5,
  paddingBottom: () => 4,
};

// Every width is a number: pdfmake widens a '*' column beyond the page to fit a long word.
function buildColumns(stacks, totalWidth) {
  const width = (totalWidth + COLUMN_GAP) / stacks.length - COLUMN_GAP;
  return stacks.map(stack => ({stack, width}));
}

function buildLetterhead(
  {company, logo, title, number, barcode = number},
  width,
) {
  const contactLines = [
    ...getAddressLines(company.address),
    company.phone,
    company.email,
    company.taxNumber,
  ];
  return {
    columns: [
      {
        width: width - TITLE_WIDTH - COLUMN_GAP,
        stack: [
          ...(logo ? [{image: 'logo', fit: LOGO_BOX, marginBottom: 2}] : []),
          {text: company.name, fontSize: 14, bold: true, margin: [0, 5, 0, 4]},
          {text: contactLines.filter(Boolean).join('\n'), color: COLORS.muted},
        ],
      },
      {
        width: TITLE_WIDTH,
        alignment: 'right',
        stack: [
          {text: title, style: 'title'},
          {...buildBarcode(barcode), margin: [0, 6, 0, 8]},
          {text: number, style: 'heading'},
        ],
      },
    ],
  };
}

function buildKeyValueTable(pairs, isLastEmphasized) {
  const body = pairs.map(([label, value], index) => {
    const isEmphasized = isLastEmphasized && index === pairs.length - 1;
    const style = isEmphasized ? STYLES.heading : {};
    return [
      {text: label, color: isEmphasized ? COLORS.text : COLORS.muted, ...style},
      {text: value, alignment: 'right', ...style},
    ];
  });
  return {
    width: TITLE_WIDTH,
    layout: 'noBorders',
    table: {widths: [90, TITLE_WIDTH - 98], body},
  };
}

function buildSummary({addresses = [], details = []}, width) {
  const addressStacks = addresses
    .filter(({lines}) => lines.length > 0)
    .map(({label, lines: [name, ...otherLines]}) => [
      {text: label, style: 'label', margin: [0, 3, 0, 3]},
      {text: name, bold: true},
      {text: otherLines.join('\n')},
    ]);
  const pairs = details.filter(([, value]) => value);
  const addressWidth = width - TITLE_WIDTH - COLUMN_GAP;
  return {
    marginTop: 14,
    columns: [
      ...buildColumns(
        addressStacks.length > 0 ? addressStacks : [[]],
        addressWidth,
      ),
      ...(pairs.length > 0 ? [buildKeyValueTable(pairs)] : []),
    ],
  };
}

/** pdfmake wraps a word that exceeds its column in quadratic time, unless it may break anywhere. */
function buildText(text) {
  return {text, wordBreak: /\S{80}/.test(text) ? 'break-all' : 'normal'};
}

function buildCell(value, {alignment}) {
  const [text, ...captions] = [value].flat();
  const captionNodes = captions
    .filter(Boolean)
    .map(caption => ({...buildText(caption), style: 'caption'}));
  return {stack: [buildText(text ?? ''), ...captionNodes], alignment};
}

function buildTable({title, columns, rows}, width) {
  const flexibleWidth =
    columns.reduce(
      (freeWidth, column) => freeWidth - (column.width ?? 0) - 2 * CELL_PADDING,
      width,
    ) / columns.filter(column => !column.width).length;
  const titleRow = columns.map((column, index) =>
    index === 0
      ? {
          text: title,
          style: 'heading',
          colSpan: columns.length,
          marginLeft: -CELL_PADDING,
        }
      : {},
  );
  const headerRows = [
    ...(title ? [titleRow] : []),
    columns.map(({label, alignment}) => ({
      text: label,
      style: 'label',
      alignment,
    })),
  ];
  // pdfmake cannot place an unbreakable row that is taller than a page.
  const hasShortRows = rows
    .flat(2)
    .every(text => SHORT_TEXT_PATTERN.test(text));
  return {
    marginTop: 16,
    layout: TABLE_LAYOUT,
    table: {
      headerRows: headerRows.length,
      keepWithHeaderRows: hasShortRows ? Math.min(rows.length, 1) : 0,
      dontBreakRows: hasShortRows,
      widths: columns.map(column => column.width ?? flexibleWidth),
      body: [
        ...headerRows,
        ...rows.map(row =>
          columns.map((column, index) => buildCell(row[index], column)),
        ),
      ],
    },
  };
}

function buildSignatures(labels, width) {
  const stacks = labels.map(text => [
    {
      layout: {
        hLineWidth: index => (index === 0 ? 0.5 : 0),
        vLineWidth: () => 0,
        paddingLeft: () => 0,
      },
      table: {widths: ['*'], body: [[{text, style: 'caption'}]]},
    },
  ]);
  return {
    marginTop: 48,
    unbreakable: true,
    columns: buildColumns(stacks, width),
  };
}

/** Converts a document (see `renderDocument`) to a pdfmake document definition. */
export function buildDefinition(document) {
  const {
    company,
    title,
    number,
    tables = [],
    totals,
    note,
    signatures,
  } = document;
  const pageSize = LETTER_CURRENCIES.includes(company.currency)
    ? LETTER_SIZE
    : A4_SIZE;
  const width = pageSize.width - 2 * PAGE_MARGIN;
  return {
    pageSize,
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, 56],
    info: {
      title: `${title} ${number}`,
      author: company.name,
      creator: 'Aisleworks',
    },
    defaultStyle: {
      fontSize: 9.5,
      // By default the line height would follow the font, and Arabic lines would be twice as tall.
      lineHeightMode: 'css',
      lineHeight: 1.3,
      color: COLORS.text,
      columnGap: COLUMN_GAP,
    },
    styles: STYLES,
    // By name, a merged PDF embeds the logo once.
    images: document.logo ? {logo: document.logo} : {},
    content: [
      buildLetterhead(document, width),
      {
        marginTop: 12,
        canvas: [
          {type: 'rect', x: 0, y: 0, w: width, h: 1.5, color: COLORS.primary},
        ],
      },
      buildSummary(document, width),
      ...tables.map(table => buildTable(table, width)),
      totals && {
        ...buildKeyValueTable(totals, true),
        unbreakable: true,
        margin: [width - TITLE_WIDTH - CELL_PADDING, 10, 0, 0],
      },
      note && {
        marginTop: 18,
        stack: [{text: 'Note', style: 'label'}, {text: note}],
      },
      signatures && buildSignatures(signatures, width),
    ].filter(Boolean),
    footer: (pageNumber, pageCount) => ({
      margin: [PAGE_MARGIN, 16],
      style: 'caption',
      columns: [
        {text: `${title} · ${number}`, width: width - 100},
        {text: `Page ${pageNumber} of ${pageCount}`, alignment: 'right'},
      ],
    }),
  };
}
