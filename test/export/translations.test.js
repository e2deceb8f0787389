import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { CERTIFICATE_LAYOUTS } from '@sorotta/domain/translations/certificateLayouts.js';
import { listEntryIds, readEntryLines } from '../support/manifestEntries.js';
import { registerRuleExamples } from '../support/ruleExamples.js';
import { changeCase, listFindings, loadScenario, toCaseRecord } from '../support/scenarios.js';

const DOC_CODE = 'kinship-certificate';
const ENTRY_ID = `translation:${DOC_CODE}`;
const KEY_PREFIX = `documents.${DOC_CODE}.`;

const ISSUE_ANSWERS = {
  certificateIssuer: '人民委員会',
  certificateIssueDate: '2026-11-02',
  certificateStatement: '上記のとおり証明する。',
};

const { caseInput } = await loadScenario('family-visit');

function answerQuestions(answers) {
  const entries = Object.entries({ translationMethod: 'inApp', certificateType: 'birth', ...answers });
  return { answers: Object.fromEntries(entries.map(([key, value]) => [KEY_PREFIX + key, value])) };
}

const buildTranslatedCase = (answers) => changeCase(caseInput, answerQuestions(answers));
const readTranslation = async (answers) => (await readEntryLines(buildTranslatedCase(answers), ENTRY_ID)).join('\n');

test('a translation follows its source in the set', () => {
  const entryIds = listEntryIds(buildTranslatedCase());

  assert.equal(entryIds[entryIds.indexOf(DOC_CODE) + 1], ENTRY_ID);
});

test('a parent’s proof of kinship is pre-filled as the child’s birth certificate', () => {
  const { values } = resolveCase(buildTranslatedCase());

  assert.deepEqual(
    ['childName', 'fatherName', 'motherName'].map((key) => values[KEY_PREFIX + key]),
    ['NGUYEN VAN AN', 'NGUYEN VAN HUNG', 'DANG THI HONG'],
  );
});

test('a birth certificate names both parents when Family lacks their sex', () => {
  const translatedCase = buildTranslatedCase();
  const relatives = translatedCase.relatives.map((member) => ({ ...member, sex: undefined }));

  const { values } = resolveCase(changeCase(translatedCase, { applicant: { sex: undefined }, relatives }));

  assert.deepEqual(
    ['fatherName', 'motherName'].map((key) => values[KEY_PREFIX + key]),
    ['NGUYEN VAN HUNG', 'DANG THI HONG'],
  );
});

test('the account holder’s spouse is the other parent when Family lacks their sex', async () => {
  const { caseInput: child } = await loadScenario('renewal-dependent-child');
  const relatives = child.relatives.map((member) => ({ ...member, sex: undefined }));
  const answers = { 'documents.birth-certificate.translationMethod': 'inApp' };

  const { values } = resolveCase(changeCase(child, { relatives, answers }));

  assert.equal(values['documents.birth-certificate.motherName'], 'TRAN THI MAI');
});

test('a kinship certificate names the child and both parents', () => {
  const { values } = resolveCase(buildTranslatedCase({ certificateType: 'kinship' }));

  assert.deepEqual(
    ['subjectName', 'relativeName', 'secondRelativeName'].map((key) => values[KEY_PREFIX + key]).sort(),
    ['DANG THI HONG', 'NGUYEN VAN AN', 'NGUYEN VAN HUNG'],
  );
});

test('a person whose name is cleared has no rows', async () => {
  assert.doesNotMatch(await readTranslation({ certificateType: 'kinship', secondRelativeName: '' }), /関係者2/);
});

test('an office typed in Vietnamese is printed in Japanese', async () => {
  assert.match(await readTranslation({ certificateRegistrationPlace: 'UBND thành phố Đà Nẵng' }), /ダナン市人民委員会/);
});

test('a translation without its office or date is incomplete', () => {
  assert.deepEqual(
    listFindings(buildTranslatedCase({ certificateRegistrationPlace: '', certificateRegistrationDate: '' })),
    [
      `error field_required ${KEY_PREFIX}certificateRegistrationPlace`,
      `error field_required ${KEY_PREFIX}certificateRegistrationDate`,
    ],
  );
});

test('a marriage certificate’s date is pre-filled from the form', async () => {
  const { values } = resolveCase((await loadScenario('renewal-dependent')).caseInput);

  assert.ok(values.marriageForeignDate);
  assert.equal(values['documents.marriage-certificate.certificateRegistrationDate'], values.marriageForeignDate);
});

test('a blank row is not printed', async () => {
  assert.doesNotMatch(await readTranslation(), /民族/);
});

test('an added row is printed', async () => {
  assert.match(
    await readTranslation({ 'addedRows.001.rowLabel': '登録簿番号', 'addedRows.001.rowText': '01/1994' }),
    /登録簿番号\n01\/1994/,
  );
});

test('a document reused in another case brings its translation along', () => {
  const earlierCase = toCaseRecord(buildTranslatedCase({ certificateNumber: '123/1994' }), 'decided');

  const { values } = resolveCase({ ...buildTranslatedCase(), otherCases: [earlierCase] });

  assert.equal(values[`${KEY_PREFIX}certificateNumber`], '123/1994');
});

for (const [certificateType, layouts] of Object.entries(CERTIFICATE_LAYOUTS)) {
  for (const certificateCountry of Object.keys(layouts)) {
    test(`the ${certificateCountry} ${certificateType} layout needs only its office and date, and ends with the translator’s statement`, async () => {
      const answers = { certificateType, certificateCountry, ...ISSUE_ANSWERS };

      assert.deepEqual(listFindings(buildTranslatedCase(answers)), []);
      assert.match(await readTranslation(answers), /正確に日本語へ翻訳したものです/);
    });
  }
}

await registerRuleExamples('family-visit', [
  {
    name: 'a missing translation',
    expected: `error translation_missing ${DOC_CODE}`,
    trigger: answerQuestions({ translationMethod: 'missing' }),
    nearMiss: answerQuestions({ translationMethod: 'notNeeded' }),
  },
  {
    name: 'a translation that names no translator',
    expected: `error translator_details_missing ${DOC_CODE}`,
    trigger: answerQuestions({ translationMethod: 'attached', hasTranslatorDetails: 'no' }),
    nearMiss: answerQuestions({ translationMethod: 'attached', hasTranslatorDetails: 'yes' }),
  },
  {
    name: 'a misspelled name in a translation',
    expected: `warning translated_name_differs ${KEY_PREFIX}motherName`,
    trigger: answerQuestions({ motherName: 'DANG THI HUONG' }),
    nearMiss: answerQuestions({ motherName: 'Đặng Thị Hồng' }),
  },
  {
    name: 'swapped parents in a translation',
    expected: `warning translated_names_swapped ${KEY_PREFIX}fatherName`,
    trigger: answerQuestions({ fatherName: 'DANG THI HONG' }),
    nearMiss: answerQuestions({ fatherName: 'Nguyễn Văn Hùng' }),
  },
]);
