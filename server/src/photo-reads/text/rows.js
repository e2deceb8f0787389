import { fitBox, getCorners, getOffset, getWidestBox } from '../ocr/geometry.js';

/** @import { Box } from '../ocr/types.js' */

function getGap(leftBox, rightBox) {
  return rightBox.x - rightBox.width / 2 - (leftBox.x + leftBox.width / 2);
}

/**
 * Returns how far `box` lies below `referenceBox`. The wider of the two sets the baseline: its angle is more reliable.
 *
 * @param {Box} box
 * @param {Box} referenceBox
 * @returns {number}
 */
export function getBaselineOffset(box, referenceBox) {
  return box.width > referenceBox.width ? -getOffset(referenceBox, box).y : getOffset(box, referenceBox).y;
}

/**
 * Groups the boxes that continue each other on one baseline.
 *
 * @param {Box[]} boxes
 * @param {{ maxGap?: number, maxBaselineOffset?: number }} [tolerances] In line heights.
 * @returns {Box[][]} Rows from top to bottom, each from left to right.
 */
export function groupIntoRows(boxes, { maxGap = 4, maxBaselineOffset = 0.5 } = {}) {
  const rows = [];
  for (const box of boxes.toSorted((first, second) => first.x - second.x)) {
    const getDistance = (row) => Math.abs(getBaselineOffset(box, row.at(-1)));
    const [closestRow] = rows
      .filter((row) => {
        const height = Math.max(row.at(-1).height, box.height);
        const gap = getGap(row.at(-1), box) / height;
        return getDistance(row) < maxBaselineOffset * height && gap > -2 && gap < maxGap;
      })
      .sort((first, second) => getDistance(first) - getDistance(second));
    if (closestRow) closestRow.push(box);
    else rows.push([box]);
  }
  return rows.sort(([first], [second]) => first.y - second.y);
}

/**
 * @param {Box[]} boxes
 * @returns {Box} Their bounds, at the angle of the widest.
 */
export function mergeBoxes(boxes) {
  return boxes.length === 1 ? boxes[0] : fitBox(boxes.flatMap(getCorners), getWidestBox(boxes).angle);
}
