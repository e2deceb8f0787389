/**
 * Returns the first item with the lowest finite cost.
 *
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item) => number} getCost Infinity excludes an item.
 * @returns {Item | undefined}
 */
export function findMinimum(items, getCost) {
  let minimum;
  let minimumCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < minimumCost) {
      minimum = item;
      minimumCost = cost;
    }
  }
  return minimum;
}
