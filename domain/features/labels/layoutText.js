import {maxBy, memoize, sumBy} from 'es-toolkit';

const LINE_HEIGHT = 1.15;
const ASCENT = 0.9;
const GROUP_GAP = 0.5;
const SHRINK_FACTOR = 0.92;
const MIN_ONE_LINE_SCALE = 0.8;
const ELLIPSIS = '...';

/** `scale` is relative to body text. Text that `prefersOneLine` shrinks before it wraps. */
const TEXT_STYLES = {
  display: {scale: 4, prefersOneLine: true},
  heading: {scale: 1.6, prefersOneLine: true},
  value: {scale: 1, prefersOneLine: true},
  body: {scale: 1},
  caption: {scale: 0.75},
};

/** Upper bounds of glyph widths in em, for ZPL font 0 and for condensed Arial Bold. */
const GLYPH_WIDTHS = [
  [/[ fijltI:;'/]/, 0.3],
  [/[.,!()]/, 0.34],
  [/[mwMW]/, 0.85],
  [/[a-z\d"]/, 0.51],
  [/[A-Z]/, 0.64],
];

const getGlyphWidth = memoize(character => {
  const [baseCharacter] = character.normalize('NFD');
  return (
    GLYPH_WIDTHS.find(([pattern]) => pattern.test(baseCharacter))?.[1] ?? 1
  );
});

function measureText(text) {
  return sumBy([...text], character => getGlyphWidth(character));
}

/** Breaks `text` into lines of at most `maxWidth` em, at a space or else a hyphen where possible. */
function wrapText(text, maxWidth) {
  const lines = [];
  let line = '';
  let lineWidth = 0;
  for (const character of text) {
    const glyphWidth = getGlyphWidth(character);
    if (character !== ' ' && line && lineWidth + glyphWidth > maxWidth) {
      const breakIndex =
        line.lastIndexOf(' ') + 1 || line.lastIndexOf('-') + 1 || line.length;
      lines.push(line.slice(0, breakIndex).trimEnd());
      line = line.slice(breakIndex);
      lineWidth = measureText(line);
    }
    line += character;
    lineWidth += glyphWidth;
  }
  return [...lines, line];
}

function wrapField(field, {width, bodyFontSize, minFontSize}) {
  const {text, textWidth} = field;
  const {scale, prefersOneLine} = TEXT_STYLES[field.style];
  const maxFontSize = prefersOneLine
    ? Math.max(width / textWidth, bodyFontSize * MIN_ONE_LINE_SCALE)
    : Infinity;
  const fontSize = Math.max(
    minFontSize,
    Math.floor(Math.min(bodyFontSize * scale, maxFontSize)),
  );
  return {
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT),
    gap: field.startsGroup ? Math.round(bodyFontSize * GROUP_GAP) : 0,
    lines: wrapText(text, width / fontSize),
  };
}

function measureHeight(blocks) {
  return sumBy(
    blocks,
    ({gap, lines, lineHeight}) => gap + lines.length * lineHeight,
  );
}

function truncateLongestBlock(blocks) {
  const {lines} = maxBy(blocks, block => block.lines.length);
  lines.pop();
  lines.push([...lines.pop()].slice(0, -ELLIPSIS.length).join('') + ELLIPSIS);
}

/**
 * Fits `fields` into `box` and returns the lines `{text, x, y, fontSize}`, where `y` is the baseline.
 * Text shrinks from `fontSize` to `minFontSize` before any of it is truncated. Lengths are in dots.
 */
export function layoutText(fields, box, {fontSize, minFontSize}) {
  const measuredFields = fields.map(field => {
    const text = field.text.normalize().replace(/[\s\p{Cc}]+/gu, ' ');
    return {...field, text, textWidth: measureText(text)};
  });
  const wrapFields = bodyFontSize =>
    measuredFields.map(field =>
      wrapField(field, {width: box.width, bodyFontSize, minFontSize}),
    );
  let bodyFontSize = fontSize;
  let blocks = wrapFields(bodyFontSize);
  while (measureHeight(blocks) > box.height) {
    if (blocks.some(block => block.fontSize > minFontSize)) {
      bodyFontSize *= SHRINK_FACTOR;
      blocks = wrapFields(bodyFontSize);
    } else {
      truncateLongestBlock(blocks);
    }
  }
  return blocks.flatMap((block, blockIndex) => {
    const top = box.y + measureHeight(blocks.slice(0, blockIndex)) + block.gap;
    return block.lines.map((text, lineIndex) => ({
      text,
      x: box.x,
      y:
        top +
        lineIndex * block.lineHeight +
        Math.round(block.fontSize * ASCENT),
      fontSize: block.fontSize,
    }));
  });
}
