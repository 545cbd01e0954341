import {memoize, pick, sum} from 'es-toolkit';
import {openFontFile} from './fonts.js';
import {isDefaultFontText, normalizeText} from './graphemes.js';
import {layoutParagraph} from './paragraphs.js';

const INHERITED_PROPERTIES = ['width', 'fontSize', 'bold'];

/** Returns `measureText(text)`, the shaped width in em. */
function createTextMeasurer(fontPath) {
  const font = openFontFile(fontPath);
  return memoize(text => font.layout(text).advanceWidth / font.unitsPerEm);
}

function typesetParagraph(
  paragraph,
  {width, fontSize, bold, findFont, getTextMeasurer},
) {
  const {isRightToLeft, lines} = layoutParagraph(paragraph, {
    maxWidth: width / fontSize,
    findFont,
    measureRun: ({font, text}) =>
      getTextMeasurer(bold ? font.files.bold : font.files.normal)(text),
  });
  if (lines.flat().length === 0) {
    return [{text: ' '}];
  }
  return lines.map(runs => ({
    text: runs.map(({font, text}) => ({text, font: font.name})),
    noWrap: true,
    // A single line stays under its left-aligned label.
    ...(isRightToLeft && lines.length > 1 && {alignment: 'right'}),
  }));
}

function typesetTable(table, context) {
  const widths = table.widths.map(width =>
    width === '*' ? context.width : width,
  );
  const typesetCell = (cell, index) =>
    typesetNode(cell, {
      ...context,
      width: sum(widths.slice(index, index + (cell.colSpan ?? 1))),
    });
  return {...table, body: table.body.map(row => row.map(typesetCell))};
}

function typesetNode(node, parentContext) {
  const context = {
    ...parentContext,
    ...pick(
      {...parentContext.styles[node.style], ...node},
      INHERITED_PROPERTIES,
    ),
  };
  const listKey = ['stack', 'columns'].find(key => node[key]);
  if (listKey) {
    return {
      ...node,
      [listKey]: node[listKey].map(child => typesetNode(child, context)),
    };
  }
  if (node.table) {
    return {...node, table: typesetTable(node.table, context)};
  }
  if (typeof node.text !== 'string') {
    return node;
  }
  const {text: rawText, ...properties} = node;
  const text = normalizeText(rawText);
  return isDefaultFontText(text)
    ? {...properties, text}
    : {
        ...properties,
        stack: text
          .split('\n')
          .flatMap(paragraph => typesetParagraph(paragraph, context)),
      };
}

/**
 * Replaces each text of a pdfmake `definition` that Roboto cannot print with finished lines in the
 * fonts of `findFont`. Texts must be strings, and their columns must have a width in points.
 */
export function typesetDefinition(definition, findFont) {
  const {pageSize, pageMargins, defaultStyle, styles, content, footer} =
    definition;
  const context = {
    width: pageSize.width - pageMargins[0] - pageMargins[2],
    fontSize: defaultStyle.fontSize,
    styles,
    findFont,
    getTextMeasurer: memoize(createTextMeasurer),
  };
  return {
    ...definition,
    content: content.map(node => typesetNode(node, context)),
    footer: (pageNumber, pageCount) =>
      typesetNode(footer(pageNumber, pageCount), context),
  };
}
