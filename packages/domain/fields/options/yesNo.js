/** @type {import('../types.js').Option[]} */
export const YES_NO_OPTIONS = [
  { value: 'yes', printedText: '有', label: { ja: 'はい', en: 'Yes', vi: 'Có', zh: '是', ne: 'हो / छ' } },
  { value: 'no', printedText: '無', label: { ja: 'いいえ', en: 'No', vi: 'Không', zh: '否', ne: 'होइन / छैन' } },
];
