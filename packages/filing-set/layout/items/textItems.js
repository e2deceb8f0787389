import { drawCaption } from '../drawCaption.js';
import { drawFrame, drawRule } from '../drawOperations.js';
import { fitText } from '../fitText.js';
import { getCenter, getSize, MILLIMETERS_PER_POINT } from '../geometry.js';
import { getItemFieldKey, getItemLabel, readItemText, readItemValue } from './readItem.js';

const DEFAULT_ANSWER_SIZE = 10;
const DEFAULT_LINE_HEIGHT = 6.6;
const LINE_CLEARANCE = 0.35;
const HORIZONTAL_PADDING = 0.6;
const YEAR_WIDTH = 11;
const DATE_ASCENT = 3.4;
const DATE_DESCENT = 1;
const DATE_UNITS = [
  { property: 'yearX', ja: '年', en: 'Year' },
  { property: 'monthX', ja: '月', en: 'Month' },
  { property: 'dayX', ja: '日', en: 'Day' },
];

function layoutText(text, item, { sheet, fontSet, reader }) {
  const { box, align, verticalAlign, ruledLineCount } = item;
  const fieldKey = getItemFieldKey(item, reader);
  if (!text) {
    return { fieldKey, box, operations: [] };
  }
  const { operations, hasOverflow } = fitText(text, {
    box: { ...box, left: box.left + HORIZONTAL_PADDING, right: box.right - HORIZONTAL_PADDING },
    maxSize: item.size ?? sheet.answerSize ?? DEFAULT_ANSWER_SIZE,
    fontSet,
    align,
    verticalAlign,
    ruledLineCount,
  });
  const overflow = hasOverflow ? { fieldKey, label: getItemLabel(item, reader), text } : undefined;
  return { fieldKey, box, operations, overflow };
}

function listDateUnits({ units }, sheet) {
  const width = sheet.captionStyles.ja.size * MILLIMETERS_PER_POINT;
  return DATE_UNITS.filter(({ property }) => property in units).map(({ property, ja, en }) => ({
    ja,
    en,
    left: units[property],
    right: units[property] + width,
  }));
}

function listCells({ box, cellCount, separatorIndexes = [] }) {
  const cellWidth = getSize(box).width / cellCount;
  return Array.from({ length: cellCount }, (_, index) => ({
    box: { ...box, left: box.left + index * cellWidth, right: box.left + (index + 1) * cellWidth },
    isSeparator: separatorIndexes.includes(index),
  }));
}

function drawHyphen(box, context) {
  const { x, y } = getCenter(box);
  return drawCaption({ text: '-', centerX: x, y: y + 1 }, context);
}

/** @type {Record<string, import('./layoutItem.js').ItemType>} */
export const TEXT_ITEM_TYPES = {
  textLine: {
    drawBackground: (item) => [drawRule(item.line)],
    layoutAnswers(item, context) {
      const { line, height = DEFAULT_LINE_HEIGHT } = item;
      const box = { left: line.left, top: line.y - height, right: line.right, bottom: line.y - LINE_CLEARANCE };
      return [layoutText(readItemText(item, context.reader), { ...item, box, verticalAlign: 'bottom' }, context)];
    },
  },

  textBox: {
    drawBackground: (item) => (item.hasBorder ? [drawFrame(item.box)] : []),
    layoutAnswers: (item, context) => [layoutText(readItemText(item, context.reader), item, context)],
  },

  date: {
    drawBackground(item, context) {
      const { y, englishY } = item.units;
      const captions = listDateUnits(item, context.sheet).flatMap(({ ja, en, left, right }) => [
        { text: ja, x: left, y },
        ...(englishY ? [{ text: en, centerX: (left + right) / 2, y: englishY }] : []),
      ]);
      return [...captions.map((caption) => drawCaption(caption, context)), ...(item.line ? [drawRule(item.line)] : [])];
    },
    layoutAnswers(item, context) {
      const numbers = readItemValue(item, context.reader).split('-');
      return listDateUnits(item, context.sheet).map((unit, index, units) => {
        const box = {
          left: index === 0 ? unit.left - YEAR_WIDTH : units[index - 1].right,
          top: item.units.y - DATE_ASCENT,
          right: unit.left - HORIZONTAL_PADDING,
          bottom: item.units.y + DATE_DESCENT,
        };
        return layoutText(numbers[index]?.replace(/^0+(?=\d)/, ''), { ...item, box, align: 'right' }, context);
      });
    },
  },

  digitBoxes: {
    drawBackground(item, context) {
      if (item.hasBorder === false) {
        return [];
      }
      const cells = listCells(item);
      return [
        drawFrame(item.box),
        ...cells.slice(1).map(({ box }) => drawRule({ x: box.left, top: box.top, bottom: box.bottom })),
        ...cells.filter((cell) => cell.isSeparator).map(({ box }) => drawHyphen(box, context)),
      ];
    },
    layoutAnswers(item, context) {
      const value = readItemValue(item, context.reader);
      const cells = listCells(item).filter((cell) => !cell.isSeparator);
      if (value.length > cells.length) {
        return [layoutText(value, item, context)];
      }
      const operations = [...value].flatMap(
        (character, index) =>
          layoutText(character, { ...item, box: cells[index].box, align: 'center' }, context).operations,
      );
      return [{ fieldKey: getItemFieldKey(item, context.reader), box: item.box, operations }];
    },
  },
};
