import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import fc from 'fast-check';
import { setFieldValue } from './scenarios.js';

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

function createEditedCaseArbitrary(caseInput, listValues, maxEditCount) {
  const applyEdit = (input, [fieldIndex, valueIndex]) => {
    const fields = [...resolveCase(input).fields.values()];
    const field = fields[fieldIndex % fields.length];
    const values = listValues(field);
    return setFieldValue(input, field, values[valueIndex % values.length]);
  };
  return fc
    .array(fc.tuple(fc.nat(), fc.nat()), { minLength: 1, maxLength: maxEditCount })
    .map((edits) => edits.reduce(applyEdit, caseInput));
}

/** Generates copies of `caseInput` with a few answers replaced by other well-formed ones. */
export function createVariedCaseArbitrary(caseInput) {
  return createEditedCaseArbitrary(caseInput, listSampleValues, 4);
}

/** Generates copies of `caseInput` with answers changed, cleared or malformed. */
export function createDamagedCaseArbitrary(caseInput) {
  return createEditedCaseArbitrary(
    caseInput,
    (field) => [...listSampleValues(field).slice(0, 8), ...MALFORMED_VALUES],
    12,
  );
}
