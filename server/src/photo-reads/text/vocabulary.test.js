import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NATIONALITY_OPTIONS } from '@sorotta/domain/fields/options/nationalities.js';
import { STATUS_OPTIONS } from '@sorotta/domain/fields/options/statuses.js';
import { matchNationality, matchStatus } from './vocabulary.js';

test('matches every nationality and status by its Japanese name', () => {
  for (const { value, label } of NATIONALITY_OPTIONS) assert.equal(matchNationality(label.ja), value);
  for (const { value, label } of STATUS_OPTIONS) assert.equal(matchStatus(label.ja), value);
});

test('ignores misread voicing marks and homoglyphs', () => {
  assert.equal(matchNationality('ネバ一ル'), 'NPL');
});

test('omits a term that fits two options equally', () => {
  assert.equal(matchStatus('特定技能号'), undefined);
  assert.equal(matchNationality('アイランド'), undefined);
});
