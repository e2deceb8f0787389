// Prepares a file for pdf-lib's parser, which reads objects in sequence and so needs no valid cross-reference offsets.
import { strFromU8, strToU8 } from 'fflate';

import { concatenateBytes, findSignature } from '../bytes.js';
import { yieldToEventLoop } from '../timeSlices.js';

const KEYWORD = 'stream';
const KEYWORD_CONTEXT_BYTES = 16;
const LENGTH_ENTRY_PATTERN = /\/Length\s+\d+(\s+\d+\s+R)?/g;
const STRUCTURAL_TYPE_PATTERN = /\/(ObjStm|XRef)\b/;

function readText(bytes, start, end) {
  return strFromU8(bytes.subarray(Math.max(0, start), end), true);
}

/** Returns where each stream's data starts and ends. The streams of an embedded file count as data. */
async function findDataRanges(bytes) {
  const ranges = [];
  const openStreams = [];
  for (let offset = findSignature(bytes, KEYWORD); offset >= 0; offset = findSignature(bytes, KEYWORD, offset + 1)) {
    const keywordEnd = offset + KEYWORD.length;
    const precedingText = readText(bytes, offset - KEYWORD_CONTEXT_BYTES, offset);
    const [lineBreak] = readText(bytes, keywordEnd, keywordEnd + 2).match(/^\r?\n/) ?? [];
    if (lineBreak && />>\s*$/.test(precedingText)) {
      openStreams.push({ dataStart: keywordEnd + lineBreak.length, lineBreak });
    } else if (precedingText.endsWith('end') && openStreams.length > 0) {
      const stream = openStreams.pop();
      // In a file with LF line breaks, a CR before the last one is data.
      const [terminator] = precedingText.match(`(${stream.lineBreak}|[\r\n])?end$`);
      if (openStreams.length === 0) {
        ranges.push({ dataStart: stream.dataStart, dataEnd: Math.max(stream.dataStart, offset - terminator.length) });
      }
    }
    await yieldToEventLoop();
  }
  return ranges;
}

/** Lists the streams whose dictionary has one Length entry. Any other is left for pdf-lib to interpret. */
async function findStreams(bytes) {
  const ranges = await findDataRanges(bytes);
  return ranges.flatMap((range, index) => {
    const precedingText = readText(bytes, ranges[index - 1]?.dataEnd ?? 0, range.dataStart);
    const header = precedingText.slice(Math.max(0, precedingText.lastIndexOf('endobj')));
    const lengthEntries = header.match(LENGTH_ENTRY_PATTERN);
    return lengthEntries?.length === 1 ? { ...range, header, hasIndirectLength: lengthEntries[0].endsWith('R') } : [];
  });
}

function rewriteStreams(bytes, streams, isDataKept) {
  const chunks = [];
  let offset = 0;
  for (const { header, dataStart, dataEnd } of streams) {
    const data = bytes.subarray(dataStart, isDataKept(header) ? dataEnd : dataStart);
    const headerBytes = strToU8(header.replace(LENGTH_ENTRY_PATTERN, `/Length ${data.length}`), true);
    chunks.push(bytes.subarray(offset, dataStart - header.length), headerBytes, data);
    offset = dataEnd;
  }
  return streams.length > 0 ? concatenateBytes([...chunks, bytes.subarray(offset)]) : bytes;
}

/**
 * Replaces each indirect stream length, such as `/Length 5 0 R`, with a number. Many writers store lengths that way,
 * and pdf-lib then searches for the end of the data byte by byte, at 1.6 s a megabyte without a JIT.
 *
 * @param {Uint8Array} bytes
 * @returns {Promise<Uint8Array>}
 */
export async function inlineStreamLengths(bytes) {
  const streams = (await findStreams(bytes)).filter((stream) => stream.hasIndirectLength);
  return rewriteStreams(bytes, streams, () => true);
}

/**
 * Empties every stream that holds content and not the file's structure, so that pdf-lib does not copy or decrypt it.
 *
 * @param {Uint8Array} bytes
 * @returns {Promise<Uint8Array>}
 */
export async function removeStreamContents(bytes) {
  return rewriteStreams(bytes, await findStreams(bytes), (header) => STRUCTURAL_TYPE_PATTERN.test(header));
}
