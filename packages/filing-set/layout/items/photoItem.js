import { drawFrame } from '../drawOperations.js';
import { createCenteredBox, getCenter } from '../geometry.js';

export const STORED_PHOTO_SIZE = { width: 35, height: 45 };
export const IMMIGRATION_PHOTO_SIZE = { width: 30, height: 40 };

/** Returns the face photo slot of the person whom the form is about. */
function findPhotoSlot({ resolvedCase, instance }) {
  const memberId = instance?.memberId ?? resolvedCase.applicant.id;
  return resolvedCase.documentSlots.find((slot) => slot.template.captureShape === 'face' && slot.memberId === memberId);
}

/**
 * Draws the middle `photoSize` of a stored face photo at true size.
 *
 * @param {import('@sorotta/domain/cases/types.js').CaseDocument} document
 * @param {{ x: number, y: number }} center
 * @param {{ width: number, height: number }} photoSize
 * @returns {import('../types.js').ImageOperation}
 */
export function drawFacePhoto(document, center, photoSize) {
  const box = createCenteredBox(center, STORED_PHOTO_SIZE);
  return { type: 'image', document, box, clipBox: createCenteredBox(center, photoSize) };
}

/** @type {import('./layoutItem.js').ItemType} */
export const PHOTO_ITEM_TYPE = {
  drawBackground: (item) => [drawFrame(item.box)],
  layoutAnswers({ box, photoSize }, { reader }) {
    const slot = findPhotoSlot(reader);
    const document = slot?.files.findLast((file) => file.mime === 'image/jpeg');
    const image = drawFacePhoto(document, getCenter(box), photoSize);
    return [{ docCode: slot?.docCode, box: image.clipBox, operations: document ? [image] : [] }];
  },
};
