/** @typedef {import('../types.js').Sheet} Sheet */

/**
 * Builds one applicant's sheet V for a change and for a renewal. The two official sheets have the same items at the
 * same positions.
 *
 * @param {object} definition
 * @param {number} definition.sheetNumber
 * @param {number} definition.blankPageNumber
 * @param {Sheet['captionStyles']} definition.captionStyles
 * @param {import('../types.js').ItemBackground} definition.purposeHeading As on the change form.
 * @param {Sheet['items']} definition.items
 * @param {Sheet['items']} [definition.changeItems] Only on the change form.
 * @param {Sheet['items']} [definition.renewalItems] Only on the renewal form.
 * @returns {Sheet[]}
 */
export function createSheetVariants({
  sheetNumber,
  blankPageNumber,
  captionStyles,
  purposeHeading: { ja, en },
  items,
  changeItems = [],
  renewalItems = [],
}) {
  const title = `申請人等作成用${sheetNumber}`;
  const renewalHeading = {
    type: 'static',
    ja: { ...ja, text: '在留期間更新用' },
    en: { text: 'For extension of status', x: en.x, y: en.y },
  };
  return [
    {
      id: `change-v-applicant-${sheetNumber}`,
      title,
      blank: { id: 'converted/isa-change-v-specified-skilled-libreoffice', pageNumber: blankPageNumber },
      captionStyles,
      items: [{ type: 'static', ja, en }, ...items, ...changeItems],
    },
    {
      id: `extension-v-applicant-${sheetNumber}`,
      title,
      blank: { id: 'converted/isa-extension-v-specified-skilled-libreoffice', pageNumber: blankPageNumber },
      captionStyles,
      items: [renewalHeading, ...items, ...renewalItems],
    },
  ];
}
