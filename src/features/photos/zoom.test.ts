import { applyTouchMove, NO_ZOOM } from './zoom';

const VIEWPORT = { width: 400, height: 800 };

function createTouches(...xValues) {
  return xValues.map((x) => ({ x, y: 400 }));
}

it('keeps the content under the midpoint of a pinch in place', () => {
  const zoom = applyTouchMove(
    NO_ZOOM,
    { previous: createTouches(80, 120), current: createTouches(60, 140) },
    VIEWPORT,
  );

  expect(zoom).toEqual({ scale: 2, x: 100, y: 0 });
});

it('stops a drag at the edge of the content', () => {
  const move = { previous: createTouches(0), current: createTouches(390) };

  expect(applyTouchMove({ scale: 2, x: 0, y: 0 }, move, VIEWPORT).x).toBe(200);
});

it('does not scale below the size of the viewport', () => {
  const move = { previous: createTouches(0, 400), current: createTouches(150, 250) };

  expect(applyTouchMove(NO_ZOOM, move, VIEWPORT).scale).toBe(1);
});

it('does not jump when a finger is lifted', () => {
  const zoom = { scale: 2, x: 10, y: 0 };

  expect(
    applyTouchMove(zoom, { previous: createTouches(100, 300), current: createTouches(100) }, VIEWPORT),
  ).toBe(zoom);
});
