import { INITIAL_ZOOM, scaleZoom, translateZoom } from './zoom';

const VIEWPORT = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };

it('keeps the focal point in place while scaling', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 100, y: 400 }, VIEWPORT)).toEqual({
    scale: 2,
    x: 100,
    y: -100,
  });
});

it.each([
  [0.1, 1],
  [100, 5],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

it('stops a translation at the edge of the content', () => {
  const zoom = translateZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -300 });
});
