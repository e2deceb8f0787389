import { MAX_FILE_BYTES, MAX_MEMBER_COUNT } from '@sorotta/domain/limits.js';
import { createTestServices } from '../../test/createTestServices.js';

const MEMBER = { id: 'an', relation: 'self', familyName: 'Nguyễn', birthDate: '1994-05-12', nationality: 'VNM' };
const DRAFT = { id: 'draft', procedureCode: 'renewal-engineer', memberId: 'an' };

function startWithCase(caseProperties) {
  return createTestServices({ members: [MEMBER], cases: [{ ...DRAFT, ...caseProperties }] });
}

function listMutations({ accountStore }) {
  return accountStore.getState().outbox.map(({ mutation }) => mutation);
}

test('coalesces the keystrokes of one field into one mutation', async () => {
  const services = await startWithCase();

  ['S', 'Sa', 'Sak'].forEach((employerName) => services.actions.setAnswers('draft', { employerName }));

  expect(listMutations(services)).toMatchObject([{ key: 'employerName', value: 'Sak' }]);
});

test('does not move a later edit in front of a filing', async () => {
  const services = await startWithCase();
  services.actions.saveMember({ id: 'an', address: 'before' });
  services.actions.changeCaseState('draft', 'filed');

  services.actions.saveMember({ id: 'an', address: 'after' });

  expect(listMutations(services)).toMatchObject([{ value: 'before' }, { state: 'filed' }, { value: 'after' }]);
});

test('writes only the properties of a member that differ', async () => {
  const services = await startWithCase();

  services.actions.saveMember({ ...MEMBER, cardNumber: 'AB12345678CD' }, { source: 'photoRead' });

  expect(listMutations(services)).toMatchObject([{ key: 'cardNumber', source: 'photoRead' }]);
});

test('stores the value of a member-bound field on the member', async () => {
  const { actions, caseViews, accountStore } = await startWithCase();

  actions.setFieldValue('draft', caseViews.getResolvedCase('draft').fields.get('postalCode'), '1600023');

  expect(accountStore.getState().members[0].postalCode).toBe('1600023');
});

test('keeps a pasted 3 MB text readable by Android, and reports it as too long', async () => {
  const { actions, caseViews, accountStore, platform } = await startWithCase();

  actions.setFieldValue('draft', caseViews.getResolvedCase('draft').fields.get('address'), 'あ'.repeat(1_000_000));
  await accountStore.flush();

  expect([...platform.disk.items.values()].join().length).toBeLessThan(100_000);
  expect(caseViews.getResolvedCase('draft').fields.get('address').errorCode).toBe('text_too_long');
});

test.each([
  ['ready', true],
  ['cancelled', false],
])('startCase resumes a %s case: %s', async (state, isResumed) => {
  const { actions } = await startWithCase({ state });

  expect(actions.startCase({ procedureCode: 'renewal-engineer', memberId: 'an' }) === 'draft').toBe(isResumed);
});

test('refuses an edit of a filed case', async () => {
  const { actions } = await startWithCase({ state: 'filed' });

  expect(() => actions.setAnswers('draft', { salary: '1' })).toThrow(expect.objectContaining({ code: 'case_locked' }));
});

test('refuses the member after MAX_MEMBER_COUNT', async () => {
  const members = Array.from({ length: MAX_MEMBER_COUNT }, (_, index) => ({ ...MEMBER, id: `member-${index}` }));
  const { actions } = await createTestServices({ members });

  expect(() => actions.saveMember({ familyName: 'Lê' })).toThrow(expect.objectContaining({ code: 'member_limit' }));
});

test('refuses a file over MAX_FILE_BYTES before writing it', async () => {
  const { actions, platform } = await startWithCase();
  const newDocument = { docCode: 'passport', mime: 'image/jpeg', bytes: new Uint8Array(MAX_FILE_BYTES + 1) };

  await expect(actions.addDocument('draft', newDocument)).rejects.toMatchObject({ code: 'file_too_large' });

  expect(platform.disk.files.size).toBe(0);
});
