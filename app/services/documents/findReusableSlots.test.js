import { findReusableSlots } from './findReusableSlots.js';

function createSlot(sampleImage, memberId, properties) {
  return { template: { sampleImage }, memberId, files: [{ fileId: 'file-1' }], ...properties };
}

const findSlots = (targetSlot, ...sourceSlots) =>
  findReusableSlots(
    targetSlot,
    sourceSlots.map((slot) => ({ documentSlots: [slot] })),
  ).map(({ slot }) => slot);

test('offers a member’s own passport', () => {
  expect(findSlots(createSlot('passport', 'an'), createSlot('passport', 'an'))).toHaveLength(1);
});

test('does not offer another member’s passport', () => {
  expect(findSlots(createSlot('passport', 'mai'), createSlot('passport', 'an'))).toEqual([]);
});

test('offers a marriage certificate to the other spouse', () => {
  expect(findSlots(createSlot('marriage-certificate', 'mai'), createSlot('marriage-certificate', 'an'))).toHaveLength(
    1,
  );
});

test('does not offer the certificate of another year', () => {
  const [targetSlot, sourceSlot] = ['2026', '2025'].map((id) =>
    createSlot('tax-certificate', 'an', { instance: { id } }),
  );

  expect(findSlots(targetSlot, sourceSlot)).toEqual([]);
});

test('lists a file that two cases share once', () => {
  const slot = createSlot('passport', 'an');

  expect(findSlots(slot, slot, slot)).toHaveLength(1);
});
