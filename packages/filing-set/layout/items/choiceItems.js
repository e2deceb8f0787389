import { drawFrame } from '../drawOperations.js';
import { createCenteredBox, getSize, MILLIMETERS_PER_POINT } from '../geometry.js';
import { drawStaticParts } from './drawStaticParts.js';
import { getItemFieldKey, readItemValue } from './readItem.js';

const CIRCLE_WIDTH = 5.2;
const CIRCLE_HEIGHT = 4.6;
const CIRCLE_THICKNESS = 0.3;
const TICK_THICKNESS = 0.45;
const EM_BOX_CENTER_HEIGHT = 0.37;
// Fractions of the check box's width and height.
const TICK_POINTS = [
  { x: 0.18, y: 0.48 },
  { x: 0.42, y: 0.78 },
  { x: 0.95, y: 0.08 },
];

function getCheckBox(choice, sheet) {
  if (choice.box) {
    return choice.box;
  }
  const { x, y, size = sheet.captionStyles.ja.size } = choice.ja ?? choice.en;
  const emSize = size * MILLIMETERS_PER_POINT;
  return createCenteredBox(
    { x: x + emSize / 2, y: y - emSize * EM_BOX_CENTER_HEIGHT },
    { width: emSize, height: emSize },
  );
}

function drawTick(box) {
  const { width, height } = getSize(box);
  const points = TICK_POINTS.map(({ x, y }) => ({ x: box.left + x * width, y: box.top + y * height }));
  return { type: 'polyline', points, thickness: TICK_THICKNESS };
}

function layoutChoices(item, reader, { getBox, drawMark }) {
  const fieldKey = getItemFieldKey(item, reader);
  const selectedValues = readItemValue(item, reader).split(',');
  return item.choices.map((choice) => {
    const box = getBox(choice);
    return { fieldKey, box, operations: selectedValues.includes(choice.value) ? [drawMark(box)] : [] };
  });
}

/** @type {Record<string, import('./layoutItem.js').ItemType>} */
export const CHOICE_ITEM_TYPES = {
  circledChoice: {
    layoutAnswers: (item, { reader }) =>
      layoutChoices(item, reader, {
        getBox: ({ x, y, width = CIRCLE_WIDTH, height = CIRCLE_HEIGHT }) =>
          createCenteredBox({ x, y }, { width, height }),
        drawMark: (box) => ({ type: 'ellipse', box, thickness: CIRCLE_THICKNESS }),
      }),
  },

  checkBoxes: {
    drawBackground: (item, context) =>
      item.choices.flatMap((choice) => [
        ...drawStaticParts(choice, context),
        ...(choice.box ? [drawFrame(choice.box)] : []),
      ]),
    layoutAnswers: (item, { reader, sheet }) =>
      layoutChoices(item, reader, { getBox: (choice) => getCheckBox(choice, sheet), drawMark: drawTick }),
  },
};
