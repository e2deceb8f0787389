import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listDocumentQuestions } from '@sorotta/domain/documents/documentQuestions.js';
import { BLACKED_OUT_QUESTION } from '@sorotta/domain/documents/templates/municipalDocuments.js';
import { FIELD_TYPES } from '@sorotta/domain/fields/normalizeValue.js';
import { PROCEDURES } from '@sorotta/domain/procedures/index.js';
import { LETTER_TOPICS } from '@sorotta/domain/letters/reasonLetter.js';
import { CERTIFICATE_ITEMS } from '@sorotta/domain/translations/certificateItems.js';
import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import { listProcedureFields } from './support/exploreFields.js';

function collectLocalizedTexts(value, texts = new Set(), visited = new Set()) {
  if (value === null || typeof value !== 'object' || visited.has(value)) return texts;
  visited.add(value);
  if (typeof value.ja === 'string' || typeof value.en === 'string') texts.add(value);
  for (const child of Object.values(value)) collectLocalizedTexts(child, texts, visited);
  return texts;
}

const findDuplicates = (keys) => keys.filter((key, index) => keys.indexOf(key) !== index);

const allFields = PROCEDURES.flatMap(listProcedureFields);
const documentQuestions = PROCEDURES.flatMap(({ documents }) => documents).flatMap((template) =>
  [true, false].flatMap((hasFiles) => listDocumentQuestions(template, { hasFiles, isRequired: true })),
);
const allTexts = [...collectLocalizedTexts([PROCEDURES, documentQuestions, LETTER_TOPICS, CERTIFICATE_ITEMS])];

test('every text has five translations', () => {
  assert.deepEqual(
    allTexts.filter((text) => !LANGUAGES.every((language) => text[language]?.trim())),
    [],
  );
});

test('no translation names a parameter that the English text lacks', () => {
  const listParameters = (text) => text.match(/\{\w+\}/g) ?? [];
  const hasUnknownParameter = (text) =>
    LANGUAGES.some((language) => listParameters(text[language]).some((name) => !text.en.includes(name)));

  assert.deepEqual(allTexts.filter(hasUnknownParameter), []);
});

test('no section or rule title addresses the reader, who may be an office or a relative', () => {
  const titles = new Set(
    PROCEDURES.flatMap(({ sections, rules }) => [...sections, ...rules]).map(({ title }) => title),
  );

  assert.deepEqual(
    [...titles].flatMap(Object.values).filter((text) => /\byour?\b|あなた|bạn|您|तपाईं/i.test(text)),
    [],
  );
});

test('every field has a known type', () => {
  assert.deepEqual(
    allFields.filter(({ type }) => !FIELD_TYPES.includes(type)),
    [],
  );
});

test('a key that pre-fills other cases has one type', () => {
  const reusableFields = PROCEDURES.flatMap(({ sections }) => sections.flatMap(({ fields }) => fields))
    .flatMap((item) => (item.type === 'members' ? item.columns : [item]))
    .filter((field) => !field.isCaseSpecific);
  const keysWithTypes = [...new Set(reusableFields.map(({ key, type }) => `${key} ${type}`))];

  assert.deepEqual(findDuplicates(keysWithTypes.map((entry) => entry.split(' ')[0])), []);
});

for (const procedure of PROCEDURES) {
  describe(procedure.code, () => {
    test('names its source and the date it was checked', () => {
      assert.match(procedure.sourceUrl, /^https:\/\//);
      assert.match(procedure.sourceCheckedAt, /^\d{4}-\d{2}(-\d{2})?$/);
    });

    test('repeats no section, field or document', () => {
      const fieldKeys = procedure.sections.flatMap(({ person = 'applicant', fields }) =>
        fields.map(({ key }) => `${person}.${key}`),
      );

      assert.deepEqual(findDuplicates(procedure.sections.map(({ key }) => key)), []);
      assert.deepEqual(findDuplicates(fieldKeys), []);
      assert.deepEqual(findDuplicates(procedure.documents.map(({ code }) => code)), []);
    });

    test('says when each conditional attachment applies', () => {
      const unexplainedTemplates = procedure.documents.filter(
        ({ kind, isVisible, conditionText }) => kind === 'attachment' && isVisible && !conditionText,
      );

      assert.deepEqual(
        unexplainedTemplates.map(({ code }) => code),
        [],
      );
    });

    test('never waives the form, the photo or the residence card', () => {
      const essentialTemplates = procedure.documents.filter(
        ({ kind, captureShape, code }) => kind === 'form' || captureShape === 'face' || code === 'residence-card',
      );

      assert.deepEqual(
        essentialTemplates.filter(({ isWaivable }) => isWaivable),
        [],
      );
    });
  });
}

test('every template that asks about blacked-out photos also confirms a PDF at import', () => {
  const unconfirmedCodes = PROCEDURES.flatMap(({ documents }) => documents)
    .filter(({ questions, mayShowMyNumber }) => questions?.includes(BLACKED_OUT_QUESTION) && !mayShowMyNumber)
    .map(({ code }) => code);

  assert.deepEqual(unconfirmedCodes, []);
});
