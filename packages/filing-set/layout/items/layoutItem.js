import { CHOICE_ITEM_TYPES } from './choiceItems.js';
import { drawStaticParts } from './drawStaticParts.js';
import { PHOTO_ITEM_TYPE } from './photoItem.js';
import { TEXT_ITEM_TYPES } from './textItems.js';

/**
 * @typedef {import('../../sheets/types.js').SheetItem} SheetItem
 * @typedef {import('./readItem.js').ItemContext} ItemContext
 */

/**
 * @typedef {object} ItemType
 * @property {(item: SheetItem, context: ItemContext) => import('../types.js').DrawOperation[]} [drawBackground]
 * @property {(item: SheetItem, context: ItemContext) => import('../types.js').Answer[]} [layoutAnswers]
 */

/** @type {Record<string, ItemType>} */
const ITEM_TYPES = { static: {}, photo: PHOTO_ITEM_TYPE, ...TEXT_ITEM_TYPES, ...CHOICE_ITEM_TYPES };

function getItemType(item, sheet) {
  if (!ITEM_TYPES[item.type]) {
    throw new RangeError(`sheet ${sheet.id} has an item of unknown type ${item.type}`);
  }
  return ITEM_TYPES[item.type];
}

/**
 * @param {SheetItem} item Any item but a table.
 * @param {ItemContext} context
 * @returns {import('../types.js').DrawOperation[]}
 */
export function drawItemBackground(item, context) {
  const { drawBackground } = getItemType(item, context.sheet);
  return [...drawStaticParts(item, context), ...(drawBackground?.(item, context) ?? [])];
}

/**
 * @param {SheetItem} item Any item but a table.
 * @param {ItemContext} context
 * @returns {import('../types.js').Answer[]}
 */
export function layoutItemAnswers(item, context) {
  return getItemType(item, context.sheet).layoutAnswers?.(item, context) ?? [];
}
