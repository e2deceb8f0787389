import { findNearestAnswer, FITTED_VIEWPORT, getVisibleOrigin, moveViewport } from './viewport.js';

const PAGE = { width: 200, height: 300 };
const LAYOUT = { stage: { width: 400, height: 600 }, fitted: { width: 400, height: 600 } };
const ANSWERS = [
  { fieldKey: 'upper', box: { left: 0, top: 0, right: 50, bottom: 6 } },
  { fieldKey: 'lower', box: { left: 0, top: 10, right: 50, bottom: 16 } },
];

test('a pinch keeps the point between the fingers still', () => {
  const viewport = moveViewport(FITTED_VIEWPORT, { scaleChange: 2, focus: { x: 100, y: 100 } }, LAYOUT);

  const { x, y, scale } = getVisibleOrigin(PAGE, viewport, LAYOUT);
  expect([x + 100 * scale, y + 100 * scale]).toEqual([50, 50]);
});

test('a drag stops at the edge of the page', () => {
  const viewport = moveViewport({ ...FITTED_VIEWPORT, zoom: 2 }, { changeX: 5000, changeY: 5000 }, LAYOUT);

  expect(getVisibleOrigin(PAGE, viewport, LAYOUT)).toMatchObject({ x: 0, y: 0 });
});

test('a tap between two answers selects the nearer one', () => {
  expect(findNearestAnswer(ANSWERS, { x: 20, y: 9 }, 5).fieldKey).toBe('lower');
});

test('a tap far from every answer selects none', () => {
  expect(findNearestAnswer(ANSWERS, { x: 20, y: 30 }, 5)).toBeUndefined();
});
