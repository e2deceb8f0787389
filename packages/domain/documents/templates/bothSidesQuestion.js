import { CARD_ASPECT_RATIO } from '../cardSize.js';
import { FILE_QUESTION } from '../../fields/sections/situationSection.js';

// Narrow enough to exclude an uncropped 3:2 or 16:9 photo, and an A4 scan.
const ASPECT_RATIO_TOLERANCE = 0.07;

function isCroppedToCard({ pixelWidth, pixelHeight }) {
  const aspectRatio = Math.max(pixelWidth, pixelHeight) / Math.min(pixelWidth, pixelHeight);
  return Math.abs(aspectRatio - CARD_ASPECT_RATIO) <= ASPECT_RATIO_TOLERANCE;
}

/**
 * Asked about a two-sided card that has one page. An image with the card's own shape holds only one side.
 *
 * @type {import('../../fields/types.js').Field}
 */
export const BOTH_SIDES_QUESTION = {
  ...FILE_QUESTION,
  key: 'showsBothSides',
  isRequired: false,
  label: {
    ja: 'この1枚にカードの表と裏の両方が写っていますか',
    en: 'Does this one page show both sides of the card?',
    vi: 'Trang này có cả hai mặt của thẻ không?',
    zh: '这一页上是否同时有卡的正反两面？',
    ne: 'यो एउटै पानामा कार्डको अगाडि र पछाडि दुवै देखिन्छ?',
  },
  isVisible: ({ files }) => files.length === 1 && files[0].pages === 1,
  getSuggestedValue: ({ files }) => (isCroppedToCard(files[0]) ? 'no' : undefined),
};
