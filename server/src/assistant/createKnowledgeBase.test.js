import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import { createKnowledgeBase } from './createKnowledgeBase.js';
import { ENTRIES } from './entries/index.js';
import { CONCEPTS } from './lexicon/concepts.js';
import { LEXICONS } from './lexicon/index.js';
import { BUREAU_PASSAGES } from './passages/bureauPassages.js';

const { analyzeText, findPassage, conceptsByProcedure } = createKnowledgeBase();

function findPassageId(language, question) {
  return findPassage(analyzeText(question, language))?.id ?? null;
}

test('has at least 110 sourced entries', () => {
  assert.ok(ENTRIES.filter(({ source }) => URL.canParse(source?.url)).length >= 110);
});

test('omits a source only from entries about the app and the refusal to predict', () => {
  const unsourcedIds = ENTRIES.filter(({ id, source }) => !source && !id.startsWith('app-')).map(({ id }) => id);

  assert.deepEqual(unsourcedIds, ['approval-prediction']);
});

test('uses only declared concepts in patterns and lexicons', () => {
  const patternConcepts = [...ENTRIES, ...BUREAU_PASSAGES].flatMap(({ patterns }) => patterns.join(' ').match(/\w+/g));
  const lexiconConcepts = Object.values(LEXICONS).flatMap(({ termsByConcept }) => Object.keys(termsByConcept));

  assert.deepEqual(
    [...patternConcepts, ...lexiconConcepts].filter((concept) => !CONCEPTS[concept]),
    [],
  );
});

test('derives at least one concept for every procedure', () => {
  assert.deepEqual(
    [...conceptsByProcedure].filter(([, concepts]) => concepts.length === 0),
    [],
  );
});

for (const language of LANGUAGES) {
  test(`resolves every suggested question to its own entry in ${language}`, () => {
    const unreachableEntries = ENTRIES.filter(({ id, question }) => findPassageId(language, question[language]) !== id);

    assert.deepEqual(
      unreachableEntries.map(({ id }) => id),
      [],
    );
  });
}

const RETRIEVAL_CASES = [
  ['a paraphrase', 'en', 'My company let me go. How long can I remain in Japan?', 'unemployment'],
  ['transposed letters', 'en', 'whats the pohto size', 'photo-size'],
  ['a misspelling', 'en', 'how long does an extention take', 'renewal-processing'],
  ['Vietnamese without accents', 'vi', 'mat the ngoai kieu thi phai lam sao', 'card-lost'],
  ['decomposed Vietnamese', 'vi', 'Lệ phí gia hạn là bao nhiêu?'.normalize('NFD'), 'fee-amount'],
  ['romanised Nepali', 'ne', 'visa thapna k k document chahinxa', 'renewal-documents'],
  ['traditional Chinese', 'zh', '續簽簽證要多少錢？', 'fee-amount'],
  ['half-width katakana', 'ja', 'ﾊﾞｲﾄは週に何時間まで？', 'part-time-hours'],
  ['a Japanese term in Vietnamese', 'vi', 'xin 納税証明書 o dau', 'tax-certificates'],
  ['a language other than the account’s', 'ja', 'Gia hạn visa mất bao lâu?', 'renewal-processing'],
  ['a prefecture', 'en', 'Which immigration office covers Hyogo?', 'bureau:kobe'],
  ['a procedure and a topic', 'en', 'Where do I file an engineer renewal?', 'renewal-engineer:where'],
];

for (const [description, language, question, expectedId] of RETRIEVAL_CASES) {
  test(`retrieves the answer for ${description}`, () => {
    assert.equal(findPassageId(language, question), expectedId);
  });
}

const DECLINED_CASES = [
  ['an unrelated subject', 'vi', 'Cách nấu bún bò Huế'],
  ['a shared verb', 'ja', '運転免許の更新はどこでできますか'],
  ['a shared noun', 'en', 'How long does it take to cook rice?'],
  ['an uncovered procedure', 'en', 'How do I apply for Japanese citizenship?'],
  ['an uncovered fact about a covered subject', 'en', 'Is there parking at the immigration bureau?'],
  ['punctuation alone', 'zh', '？*！'],
];

for (const [description, language, question] of DECLINED_CASES) {
  test(`retrieves nothing for ${description}`, () => {
    assert.equal(findPassageId(language, question), null);
  });
}
