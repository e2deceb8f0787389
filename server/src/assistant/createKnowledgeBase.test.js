import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PROCEDURES } from '@sorotta/domain/procedures/index.js';
import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import { createKnowledgeBase } from './createKnowledgeBase.js';
import { ENTRIES } from './entries/index.js';
import { CONCEPTS } from './lexicon/concepts.js';
import { LEXICONS } from './lexicon/index.js';
import { BUREAU_PASSAGES } from './passages/bureauPassages.js';
import { PROCEDURE_PATTERNS } from './passages/procedurePatterns.js';
import { UNCOVERED_PATTERNS } from './retrieval/uncoveredPatterns.js';

const { analyzeText, findPassage } = createKnowledgeBase();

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
  const passagePatterns = [...ENTRIES, ...BUREAU_PASSAGES].flatMap(({ patterns }) => patterns);
  const patterns = [...passagePatterns, ...Object.values(PROCEDURE_PATTERNS).flat(), ...UNCOVERED_PATTERNS];
  const patternConcepts = patterns.join(' ').match(/\w+/g);
  const lexiconConcepts = Object.values(LEXICONS).flatMap(({ termsByConcept }) => Object.keys(termsByConcept));

  assert.deepEqual(
    [...patternConcepts, ...lexiconConcepts].filter((concept) => !CONCEPTS[concept]),
    [],
  );
});

test('has patterns for every procedure', () => {
  assert.deepEqual(Object.keys(PROCEDURE_PATTERNS).sort(), PROCEDURES.map(({ code }) => code).sort());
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
  ['a stay that has yet to expire', 'en', 'My visa expires next month, what should I do?', 'renewal-steps'],
  ['a stay that has expired', 'en', 'My visa expired last month, what should I do?', 'overstay'],
  ['expiry after filing', 'ne', 'आवेदन दिएपछि भिसा सकियो भने के हुन्छ', 'grace-period'],
  ['the new status of a change', 'zh', '工签转家族滞在需要什么材料', 'dependent-documents'],
  ['a new status that is named first', 'en', 'Papers to change to engineer from dependent', 'student-to-work'],
  ['a detail of a procedure', 'en', 'Where do I get the tax certificate for my engineer renewal?', 'tax-certificates'],
  ['the date of a result', 'en', 'When will I get my engineer renewal result?', 'renewal-engineer:duration'],
  ['a sponsor’s status', 'en', 'I have PR. What papers do I need to bring my wife?', 'sponsor-spouse:documents'],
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
  ['a status that the nearest passage does not cover', 'en', 'Can a technical intern bring his wife?'],
  ['the extension of a visit', 'zh', '探亲签证可以延期吗'],
  ['another issuer’s card', 'vi', 'mất thẻ bảo hiểm'],
  ['punctuation alone', 'zh', '？*！'],
];

for (const [description, language, question] of DECLINED_CASES) {
  test(`retrieves nothing for ${description}`, () => {
    assert.equal(findPassageId(language, question), null);
  });
}
