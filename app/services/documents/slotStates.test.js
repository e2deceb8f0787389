import { getSlotState } from './slotStates.js';

const EMPTY_SLOT = { docCode: 'passport', files: [], fields: [], isRequired: true, isWaived: false };
const FILES = [{ id: 'file-1' }];
const FINDINGS = [{ docCode: 'passport' }];

test.each([
  ['missing', {}, {}],
  ['optional', { isRequired: false }, {}],
  ['waived', { isWaived: true }, { warnings: FINDINGS }],
  ['unanswered', { isWaived: true, fields: [{ fieldKey: 'reason', isRequired: true }] }, {}],
  ['invalid', { files: FILES }, { errors: FINDINGS }],
  ['doubtful', { files: FILES }, { warnings: FINDINGS }],
  ['added', { files: FILES }, { errors: [{ docCode: 'face-photo' }] }],
])('the state is %s for %j with %j', (expectedState, slotProperties, findings) => {
  expect(getSlotState({ ...EMPTY_SLOT, ...slotProperties }, { errors: [], warnings: [], ...findings })).toBe(
    expectedState,
  );
});
