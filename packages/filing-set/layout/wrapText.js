/**
 * @typedef {import('../fonts/createFontSet.js').Cluster} Cluster
 * @typedef {{ clusters: Cluster[], width: number, visibleWidth: number }} Word Clusters with no break opportunity
 *   between them. `visibleWidth` omits trailing spaces. Widths are in ems.
 */

// Japanese line-breaking rules (kinsoku shori).
const PROHIBITED_AT_LINE_START =
  /[、。，．・：；？！ー～々ゝゞヽヾ）］｝」』】〉》〕”’ぁぃぅぇぉっゃゅょゎァィゥェォッャュョヮヵヶ,.:;!?)\]}%％]/;
const PROHIBITED_AT_LINE_END = /[（［｛「『【〈《〔“‘([{〒¥￥]/;
const FULL_WIDTH_CHARACTER = /[\u3000-\u9fff\uf900-\ufaff\uff00-\uffef\u{20000}-\u{3ffff}]/u;
const DIGIT = /\d/;
const COUNTER = /[年月日円名歳号番丁]/;

function isSpace(cluster) {
  return cluster.text === ' ' || cluster.text === '\u3000';
}

function canBreakBetween(previous, next) {
  if (isSpace(next) || PROHIBITED_AT_LINE_START.test(next.text) || PROHIBITED_AT_LINE_END.test(previous.text)) {
    return false;
  }
  if (DIGIT.test(previous.text) && COUNTER.test(next.text)) {
    return false;
  }
  return isSpace(previous) || FULL_WIDTH_CHARACTER.test(previous.text) || FULL_WIDTH_CHARACTER.test(next.text);
}

function splitWords(clusters) {
  const words = [];
  clusters.forEach((cluster, index) => {
    if (index === 0 || canBreakBetween(clusters[index - 1], cluster)) {
      words.push({ clusters: [cluster], width: 0, visibleWidth: 0 });
    } else {
      words.at(-1).clusters.push(cluster);
    }
    const word = words.at(-1);
    word.width += cluster.advance;
    word.visibleWidth = isSpace(cluster) ? word.visibleWidth : word.width;
  });
  return words;
}

function trimTrailingSpaces(clusters) {
  return clusters.slice(0, clusters.findLastIndex((cluster) => !isSpace(cluster)) + 1);
}

function wrapParagraph(words, maxWidth) {
  const segments = words.flatMap((word) =>
    word.visibleWidth > maxWidth ? word.clusters.flatMap((cluster) => splitWords([cluster])) : word,
  );
  const lines = [[]];
  const appendCluster = (cluster) => lines.at(-1).push(cluster);
  let lineWidth = 0;
  for (const segment of segments) {
    if (lineWidth > 0 && segment.visibleWidth > 0 && lineWidth + segment.visibleWidth > maxWidth) {
      lines.push([]);
      lineWidth = 0;
    }
    segment.clusters.forEach(appendCluster);
    lineWidth += segment.width;
  }
  return lines.map(trimTrailingSpaces);
}

/**
 * Splits `text` into paragraphs at line breaks, and each paragraph into words.
 *
 * @param {string} text
 * @param {import('../fonts/typefaces.js').Typeface} typeface
 * @param {import('../fonts/createFontSet.js').FontSet} fontSet
 * @returns {Word[][]}
 */
export function shapeParagraphs(text, typeface, fontSet) {
  return text.split(/\r\n|\r|\n/).map((paragraph) => splitWords(fontSet.shapeText(paragraph, typeface)));
}

/**
 * Fills lines greedily. A word that is wider than `maxWidth` is broken between its clusters.
 *
 * @param {Word[][]} paragraphs
 * @param {number} maxWidth In ems.
 * @returns {Cluster[][]}
 */
export function wrapParagraphs(paragraphs, maxWidth) {
  return paragraphs.flatMap((words) => wrapParagraph(words, maxWidth));
}
