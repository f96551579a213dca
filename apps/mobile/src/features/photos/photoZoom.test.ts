import { clampOffset, INITIAL_ZOOM, scaleAroundPoint } from './photoZoom';

const VIEWPORT = { width: 400, height: 800 };
const CENTRE = { x: 200, y: 400 };

it('keeps the content under the fingers in place', () => {
  const zoom = scaleAroundPoint(INITIAL_ZOOM, 2, { x: 300, y: 200 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: -100, y: 200 });
});

it.each([
  [0.1, 1],
  [100, 5],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleAroundPoint(INITIAL_ZOOM, factor, CENTRE, VIEWPORT).scale).toBe(expectedScale);
});

it('stops a drag at the edges', () => {
  expect(clampOffset({ scale: 2, x: 900, y: -900 }, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: -400,
  });
});
