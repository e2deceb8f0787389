import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import fc from 'fast-check';
import { changeCase, setFieldValue } from './scenarios.js';

const SAMPLE_VALUES = {
  text: ['Łódź 辽宁 𠮷田', '長い名称'.repeat(30), '=1+1, "x"'],
  longText: ['一行目。\n二行目。', '長い説明の文章です。'.repeat(150)],
  romanName: ["O'Brien", 'Wolfeschlegelsteinhausenbergerdorff Đặng Thị Hồng Nhung Mai'],
  katakana: ['グエン'],
  address: ['大阪府大阪市中央区大阪城1-1'],
  email: ['a@example.com'],
  date: ['2026-12-28', '2015-04-01', '2027-06-01'],
  yearMonth: ['2020-02'],
  integer: ['0', '30'],
  yen: ['0', '25万円'],
  digits: ['13011234567'],
  postalCode: ['5400002', '9070001'],
  phone: ['0612345678', '08011112222'],
  internationalPhone: ['+84912345678'],
  corporateNumber: ['7000012050002'],
  cardNumber: ['ZZ00000000ZZ'],
  passportNumber: ['X1234567'],
};

const MAX_COMPLETION_ROUNDS = 6;

const MALFORMED_VALUES = [
  '',
  ' ',
  '2052-03-32',
  '0000-00-00',
  '-1',
  '{name}',
  '__proto__',
  'a,b',
  'काठमाडौं😀',
  '\ud800',
  '9'.repeat(400),
  null,
  42,
  true,
];

export function listSampleValues({ field, options }) {
  return options?.map((option) => option.value) ?? SAMPLE_VALUES[field.type];
}

/** Returns a copy of `caseInput` with one more row in a resolved group, of which only the first cell is answered. */
export function addRow(caseInput, { fieldKey, group }) {
  const [field] = group.columns;
  const [value = 'x'] = listSampleValues({ field, options: field.options }) ?? [];
  return changeCase(caseInput, { answers: { [`${fieldKey}.999.${field.key}`]: value } });
}

function listFields(caseInput) {
  return [...resolveCase(caseInput).fields.values()];
}

/** Applies edits in two rounds, so that the second can reach the fields that the first reveals. */
function createEditedCaseArbitrary(caseInput, listValues, maxEditsPerRound) {
  const initialFields = listFields(caseInput);
  function applyEdits(input, fields, edits) {
    return edits.reduce((editedInput, [fieldIndex, valueIndex]) => {
      const field = fields[fieldIndex % fields.length];
      const values = listValues(field);
      return setFieldValue(editedInput, field, values[valueIndex % values.length]);
    }, input);
  }
  const editsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 1, maxLength: maxEditsPerRound });
  return fc.tuple(editsArbitrary, editsArbitrary).map(([firstEdits, secondEdits]) => {
    const editedInput = applyEdits(caseInput, initialFields, firstEdits);
    return applyEdits(editedInput, listFields(editedInput), secondEdits);
  });
}

/** Generates copies of `caseInput` with a few answers replaced by other well-formed ones. */
export function createVariedCaseArbitrary(caseInput) {
  return createEditedCaseArbitrary(caseInput, listSampleValues, 3);
}

/** Generates copies of `caseInput` with answers changed, cleared or malformed. */
export function createDamagedCaseArbitrary(caseInput) {
  return createEditedCaseArbitrary(
    caseInput,
    (field) => [...listSampleValues(field).slice(0, 8), ...MALFORMED_VALUES],
    6,
  );
}

/** Supplies the answer or document that `error` reports as missing. Any other error stays. */
function supplyMissingItem(caseInput, { code, fieldKey, docCode }, { fields, groups }) {
  if (code === 'field_required' && groups.has(fieldKey)) return addRow(caseInput, groups.get(fieldKey));
  if (code === 'field_required') {
    const field = fields.get(fieldKey);
    return setFieldValue(caseInput, field, listSampleValues(field)[0]);
  }
  if (code !== 'document_missing') return caseInput;
  return { ...caseInput, documents: [...caseInput.documents, { ...caseInput.documents.at(-1), id: docCode, docCode }] };
}

/** Returns `caseInput` completed until the check finds no error, or null if errors remain. */
function completeCase(caseInput, roundCount = MAX_COMPLETION_ROUNDS) {
  const resolvedCase = resolveCase(caseInput);
  const { errors } = checkCase(resolvedCase);
  if (errors.length === 0) return caseInput;
  const nextInput = errors.reduce((input, error) => supplyMissingItem(input, error, resolvedCase), caseInput);
  return nextInput === caseInput || roundCount === 0 ? null : completeCase(nextInput, roundCount - 1);
}

/** Generates varied copies of `caseInput` that pass the check, with the questions and documents they reveal supplied. */
export function createPassingCaseArbitrary(caseInput) {
  return createEditedCaseArbitrary(caseInput, listSampleValues, 8)
    .map((input) => completeCase(input))
    .filter(Boolean);
}
