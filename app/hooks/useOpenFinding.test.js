import { createTestServices } from '../test/createTestServices.js';
import { COMPLETE_CASE, TEST_MEMBERS } from '../test/fixtures.js';
import { getFindingRoute } from './useOpenFinding.js';

test.each([
  { finding: { fieldKey: 'postalCode' }, name: 'Form' },
  { finding: { fieldKey: 'workHistory' }, name: 'Form' },
  { finding: { docCode: 'passport' }, name: 'DocumentDetail', docCode: 'passport' },
  { finding: { fieldKey: 'documents.face-photo.issuedOn' }, name: 'DocumentDetail', docCode: 'face-photo' },
])('$finding opens $name', async ({ finding, name, docCode }) => {
  const { caseViews } = await createTestServices({ members: TEST_MEMBERS, cases: [COMPLETE_CASE] });

  const route = getFindingRoute(caseViews.getResolvedCase(COMPLETE_CASE.id), finding);

  expect(route).toEqual({ name, params: { fieldKey: finding.fieldKey, docCode } });
});
