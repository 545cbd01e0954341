// pdfmake has neither font fallback nor bidirectional text. Text must be wrapped before it is
// reordered, so both happen here; fontkit then shapes each run.
import createBidi from 'bidi-js';
import {dropRightWhile, sortBy, sumBy} from 'es-toolkit';
import {LineBreaker} from 'linebreak';
import {splitGraphemes} from './graphemes.js';

const RIGHT_TO_LEFT_SCRIPT_PATTERN = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;
const THAI_TEXT_PATTERN = /\p{sc=Thai}+/gu;

const bidi = createBidi();
const thaiSegmenter = new Intl.Segmenter('th', {granularity: 'word'});

const isRightToLeft = level => level % 2 === 1;
const trimTrailingSpaces = graphemes =>
  dropRightWhile(graphemes, ({text}) => text === ' ');

function splitBefore(elements, isBoundary) {
  const groups = [];
  elements.forEach((element, index) => {
    if (index === 0 || isBoundary(element, elements[index - 1])) {
      groups.push([]);
    }
    groups.at(-1).push(element);
  });
  return groups;
}

/** Returns the indexes at which a line may start. Thai has no spaces, so its words come from ICU. */
function findBreakIndexes(paragraph) {
  const indexes = new Set();
  const breaker = new LineBreaker(paragraph);
  for (let lineBreak; (lineBreak = breaker.nextBreak());) {
    indexes.add(lineBreak.position);
  }
  for (const match of paragraph.matchAll(THAI_TEXT_PATTERN)) {
    for (const {index} of [...thaiSegmenter.segment(match[0])].slice(1)) {
      indexes.add(match.index + index);
    }
  }
  return indexes;
}

/** Joins graphemes of one font and embedding level into `{index, font, text}`, in logical order. */
function buildRuns(graphemes) {
  return splitBefore(
    graphemes,
    ({font, level}, previous) =>
      font !== previous.font || level !== previous.level,
  ).map(run => {
    const [{index, font, level}] = run;
    const texts = run.map(
      ({text}) =>
        (isRightToLeft(level) && bidi.getMirroredCharacter(text)) || text,
    );
    // fontkit takes the direction from the script: it reverses Arabic digits, but no punctuation.
    if (
      isRightToLeft(level) !== RIGHT_TO_LEFT_SCRIPT_PATTERN.test(texts.join(''))
    ) {
      texts.reverse();
    }
    return {index, font, text: texts.join('')};
  });
}

function wrapWords(words, maxWidth, measureWidth) {
  const segments = words.flatMap(word =>
    measureWidth(trimTrailingSpaces(word)) > maxWidth
      ? word.map(grapheme => [grapheme])
      : [word],
  );
  const lines = [];
  let lineWidth = Infinity;
  for (const segment of segments) {
    if (lineWidth + measureWidth(trimTrailingSpaces(segment)) > maxWidth) {
      lines.push([]);
      lineWidth = 0;
    }
    lines.at(-1).push(...segment);
    lineWidth += measureWidth(segment);
  }
  return lines.map(trimTrailingSpaces);
}

/**
 * Wraps `paragraph` at `maxWidth`, in the unit of `measureRun({font, text})`. Returns
 * `{isRightToLeft, lines}`, where a line lists its runs from left to right.
 */
export function layoutParagraph(paragraph, {maxWidth, findFont, measureRun}) {
  const embedding = bidi.getEmbeddingLevels(paragraph);
  const graphemes = splitGraphemes(paragraph, findFont).map(grapheme => ({
    ...grapheme,
    level: embedding.levels[grapheme.index],
  }));
  const breakIndexes = findBreakIndexes(paragraph);
  const lines = wrapWords(
    splitBefore(graphemes, ({index}) => breakIndexes.has(index)),
    maxWidth,
    segment => sumBy(buildRuns(segment), measureRun),
  );
  // Without its trailing spaces, a line's characters keep the visual order of the unwrapped text.
  const visualIndexes = new Map(
    bidi
      .getReorderedIndices(paragraph, embedding)
      .map((logicalIndex, visualIndex) => [logicalIndex, visualIndex]),
  );
  return {
    isRightToLeft: isRightToLeft(embedding.paragraphs[0]?.level),
    lines: lines.map(line =>
      sortBy(buildRuns(line), [run => visualIndexes.get(run.index)]),
    ),
  };
}
