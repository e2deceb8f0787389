/** @type {import('../types.js').Option[]} */
export const YES_NO_OPTIONS = [
  { value: 'yes', printedText: '有', label: { ja: 'はい', en: 'Yes', vi: 'Có', zh: '是', ne: 'हो / छ' } },
  { value: 'no', printedText: '無', label: { ja: 'いいえ', en: 'No', vi: 'Không', zh: '否', ne: 'होइन / छैन' } },
];

const PRESENCE_OPTIONS = YES_NO_OPTIONS.map((option) => ({
  ...option,
  label: { ...option.label, ja: option.printedText },
}));

/**
 * @param {import('../types.js').Field} field
 * @returns {import('../types.js').Option[]} A Japanese label that ends in 有無 is answered with 有 or 無, as on the form.
 */
export function getYesNoOptions({ label }) {
  return label?.ja?.endsWith('有無') ? PRESENCE_OPTIONS : YES_NO_OPTIONS;
}
