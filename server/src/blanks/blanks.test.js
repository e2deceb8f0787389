import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { MAX_FILE_BYTES } from '@sorotta/domain/limits.js';
import { createLogRecorder } from '../../test/createLogRecorder.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';
import { HOUR } from '../time.js';
import { createHttpBlankSource } from './createHttpBlankSource.js';
import { downloadAllBlanks } from './downloadBlanks.js';

const blanks = [];
const agency = createServer((request, response) => {
  const blank = blanks.find(({ id }) => request.url === `/${id}`);
  blank.requestCount += 1;
  response.writeHead(blank.publishedBytes ? 200 : 503).end(blank.publishedBytes);
});
await once(agency.listen(0, '127.0.0.1'), 'listening');
after(() => agency.close());

const log = createLogRecorder();
const server = setUpTestServer({
  createOverrides: () => ({ blankSource: createHttpBlankSource(blanks), logger: log.logger }),
});

function publishBlank(id) {
  const bytes = Buffer.from(`%PDF-1.7 ${id}`);
  const url = `http://127.0.0.1:${agency.address().port}/${id}`;
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  blanks.push({ id, url, sha256, bytes, publishedBytes: bytes, requestCount: 0 });
  return blanks.at(-1);
}

async function getBlank({ sha256 }) {
  return (await server.signIn()).get(`/blanks/${sha256}`);
}

async function listHashes() {
  return (await (await server.signIn()).get('/blanks')).body.hashes;
}

function hasNewEditionEntry({ id }) {
  return log.entries.some(({ msg, blankId }) => blankId === id && msg === 'official blank has a new edition');
}

test('downloads a blank once for concurrent and later requests', async () => {
  const blank = publishBlank('current');

  const responses = await Promise.all([getBlank(blank), getBlank(blank)]);
  server.clock.advance(HOUR);
  responses.push(await getBlank(blank));

  responses.forEach(({ body }) => assert.deepEqual(body, blank.bytes));
  assert.equal(blank.requestCount, 1);
});

test('refuses a download whose hash differs, and logs a new edition', async () => {
  const blank = Object.assign(publishBlank('revised'), { publishedBytes: Buffer.from('%PDF-1.7 next edition') });

  assert.equal((await getBlank(blank)).body.error.code, 'blank_unavailable');
  assert.ok(hasNewEditionEntry(blank));
});

test('retries a failed download only after an interval', async () => {
  const blank = Object.assign(publishBlank('outage'), { publishedBytes: undefined });
  await getBlank(blank);
  blank.publishedBytes = blank.bytes;

  assert.equal((await getBlank(blank)).status, 404);
  server.clock.advance(HOUR);
  assert.equal((await getBlank(blank)).status, 200);
});

test('downloads again at once when the database failed to store a download', async (context) => {
  const blank = publishBlank('unstored');
  const user = await server.signIn();
  const failQuery = () => Promise.reject(new Error('Connection terminated'));
  context.mock.method(server.services.database, 'query', failQuery, { times: 1 });

  assert.equal((await user.get(`/blanks/${blank.sha256}`)).status, 503);
  assert.equal((await user.get(`/blanks/${blank.sha256}`)).status, 200);
});

test('keeps serving a stored blank after the daily download finds a new edition', async () => {
  const blank = publishBlank('superseded');
  await getBlank(blank);
  blank.publishedBytes = Buffer.from('%PDF-1.7 next edition');

  await downloadAllBlanks(server.services);

  assert.ok(hasNewEditionEntry(blank));
  assert.deepEqual((await getBlank(blank)).body, blank.bytes);
});

test('abandons a download past the file size limit', async () => {
  const blank = Object.assign(publishBlank('oversized'), { publishedBytes: Buffer.alloc(MAX_FILE_BYTES + 1) });

  await assert.rejects(server.services.blankSource.fetchBlank(blank), /exceeds MAX_FILE_BYTES/);
});

test('answers 404 for a hash that is not listed', async () => {
  assert.equal((await getBlank({ sha256: '0'.repeat(64) })).status, 404);
});

test('lists a blank without downloading it', async () => {
  const blank = publishBlank('listed');

  assert.ok((await listHashes()).includes(blank.sha256));
  assert.equal(blank.requestCount, 0);
});

test('lists a stored edition that the source no longer names', async () => {
  const blank = publishBlank('retired');
  await getBlank(blank);
  blanks.pop();

  assert.ok((await listHashes()).includes(blank.sha256));
});
