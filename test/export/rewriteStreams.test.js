import assert from 'node:assert/strict';
import { test } from 'node:test';

import { inlineStreamLengths, removeStreamContents } from '@sorotta/filing-set/pdf/rewriteStreams.js';

function createStreamObject(entries, data, lineBreak = '\n') {
  return ['4 0 obj', `<<${entries}>>`, 'stream', data, 'endstream', 'endobj', ''].join(lineBreak);
}

async function rewriteText(rewriteBytes, text) {
  return Buffer.from(await rewriteBytes(Buffer.from(text, 'latin1'))).toString('latin1');
}

const STREAMS = [
  { name: 'binary data', data: '\xff\xd8\x00\x80' },
  { name: 'no data', data: '' },
  { name: 'CRLF line breaks', data: 'q Q', lineBreak: '\r\n' },
  { name: 'data that ends in CR', data: 'q Q\r' },
  { name: 'the word "stream" in its data', data: '(Bitstream\n) Tj' },
  { name: 'an embedded PDF', data: createStreamObject('/Length 9 0 R', 'q Q') },
];

for (const { name, data, lineBreak } of STREAMS) {
  test(`inlines the length of a stream with ${name}`, async () => {
    const createFile = (length) => createStreamObject(`/Length1 7/Length ${length}`, data, lineBreak).repeat(2);

    assert.equal(await rewriteText(inlineStreamLengths, createFile('5 0 R')), createFile(data.length));
  });
}

test('does not copy a file whose lengths are direct', async () => {
  const bytes = Buffer.from(createStreamObject('/Length 3', 'q Q'));

  assert.equal(await inlineStreamLengths(bytes), bytes);
});

test('removes the data of an image and keeps that of an object stream', async () => {
  const objectStream = createStreamObject('/Type/ObjStm/Length 7', 'objects');

  const text = await rewriteText(removeStreamContents, createStreamObject('/Length 6', 'pixels') + objectStream);

  assert.equal(text, createStreamObject('/Length 0', '') + objectStream);
});
