// Conditions read these to decide which members a form lists and which questions each one gets.
const STRUCTURAL_MEMBER_PROPERTIES = [
  'id',
  'relation',
  'kinship',
  'familyName',
  'givenName',
  'sex',
  'birthDate',
  'nationality',
  'livesAbroad',
  'status',
];

function freezeMember(member, resolvedFields) {
  const boundFields = resolvedFields.filter(({ binding }) => binding.memberId === member.id);
  return { ...member, ...Object.fromEntries(boundFields.map(({ binding, rawValue }) => [binding.property, rawValue])) };
}

function pickStructuralProperties(member) {
  return Object.fromEntries(Object.entries(member).filter(([key]) => STRUCTURAL_MEMBER_PROPERTIES.includes(key)));
}

/**
 * Returns a self-contained CaseInput that resolves to the same answers whatever the account holds later.
 * It leaves out what the case does not use: hidden answers, files of hidden documents, and relatives' other details.
 *
 * @param {import('./types.js').ResolvedCase} resolvedCase
 * @returns {import('./types.js').CaseInput}
 */
export function freezeCase({ input, procedure, fields, documentSlots }) {
  const resolvedFields = [...fields.values()];
  const answerFields = resolvedFields.filter(({ binding }) => binding.entity === 'answer');
  const unlistedAnswers = Object.entries(input.answers).filter(([fieldKey]) =>
    procedure.unlistedAnswerPrefixes?.some((prefix) => fieldKey.startsWith(prefix)),
  );
  return {
    today: input.today,
    language: input.language,
    procedureCode: input.procedureCode,
    applicant: freezeMember(input.applicant, resolvedFields),
    sponsor: input.sponsor ? freezeMember(input.sponsor, resolvedFields) : null,
    relatives: (input.relatives ?? [])
      .filter(({ id }) => resolvedFields.some(({ memberId, value }) => memberId === id || value === id))
      .map((member) => freezeMember(pickStructuralProperties(member), resolvedFields)),
    answers: Object.fromEntries([
      ...unlistedAnswers,
      ...answerFields.map(({ fieldKey, rawValue }) => [fieldKey, rawValue]),
    ]),
    documents: documentSlots.flatMap((slot) => slot.files),
  };
}
