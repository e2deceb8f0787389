import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCompletion, startModelServer } from '../../test/startModelServer.js';
import { requestModelAnswer } from './requestModelAnswer.js';

const REQUEST = { question: 'Phí bao nhiêu?', passageText: 'Lệ phí là 33.000 yên.', language: 'vi' };

test('posts the passage and the question to the chat completions endpoint', async (testContext) => {
  const { modelUrl, requests } = await startModelServer(testContext, { body: buildCompletion('33,000 yên.') });

  const answer = await requestModelAnswer({ modelUrl, modelName: 'local', timeoutMilliseconds: 30_000 }, REQUEST);

  const [{ path, body }] = requests;
  assert.equal(answer, '33,000 yên.');
  assert.equal(path, '/v1/chat/completions');
  assert.equal(body.model, 'local');
  assert.ok(body.messages[0].content.endsWith(REQUEST.passageText));
  assert.deepEqual(body.messages[1], { role: 'user', content: REQUEST.question });
});

const FAILURES = [
  ['an error status', { status: 503, body: {} }, /status 503/],
  ['a response without choices', { body: { choices: [] } }, { name: 'ZodError' }],
  ['a truncated completion', { body: buildCompletion('Lệ phí', 'length') }, { name: 'ZodError' }],
  ['a number that the passage lacks', { body: buildCompletion('4.000 yên.') }, /number that passageText lacks/],
];

for (const [description, response, expectedError] of FAILURES) {
  test(`rejects ${description}`, async (testContext) => {
    const { modelUrl } = await startModelServer(testContext, response);

    await assert.rejects(requestModelAnswer({ modelUrl, timeoutMilliseconds: 30_000 }, REQUEST), expectedError);
  });
}

test('rejects when the server does not respond within the timeout', async (testContext) => {
  const { modelUrl } = await startModelServer(testContext, {});

  await assert.rejects(requestModelAnswer({ modelUrl, timeoutMilliseconds: 200 }, REQUEST), { name: 'TimeoutError' });
});
