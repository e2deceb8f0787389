import scenario from '../../test/scenarios/renewal-engineer.json';

/** An engineer, his spouse and their child, with the ids 'an', 'mai' and 'minh'. */
export const TEST_MEMBERS = [scenario.applicant, ...scenario.relatives];

export const BLANK_CASE = { id: 'case-1', procedureCode: scenario.procedureCode, memberId: scenario.applicant.id };

/** The engineer's renewal with no errors. Its documents have no stored bytes. */
export const COMPLETE_CASE = {
  ...BLANK_CASE,
  answers: scenario.answers,
  documents: scenario.documents.map(({ path, ...properties }, position) => ({
    id: `document-${position}`,
    fileId: `file-${position}`,
    fileName: path.split('/').at(-1),
    mime: path.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg',
    pages: 1,
    byteCount: 1000,
    position,
    ...properties,
  })),
};
