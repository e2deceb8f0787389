import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findConsensus } from './consensus.js';

function countVotes(votes) {
  return findConsensus(async (variantIndex) => votes[variantIndex]);
}

test('accepts a value that leads by two votes', async () => {
  assert.equal(await countVotes(['3', '8', undefined, '8', '8']), '8');
});

test('rejects a value that only one variant read', async () => {
  assert.equal(await countVotes(['8']), undefined);
});

test('rejects a narrow majority', async () => {
  assert.equal(await countVotes(['8', '3', undefined, '8', undefined]), undefined);
});

test('accepts a value that only the last two variants read', async () => {
  assert.equal(await countVotes([undefined, undefined, undefined, '8', '8']), '8');
});

test('skips the last variant when the first four are tied', async (context) => {
  const readValue = context.mock.fn(async (variantIndex) => ['8', '3', '8', '3', '8'][variantIndex]);

  await findConsensus(readValue);

  assert.equal(readValue.mock.callCount(), 4);
});
