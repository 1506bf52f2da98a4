import { clampNumber, type Point, type Size } from './geometry';

/** `x` and `y` translate the scaled content from the centre of its viewport. */
interface Zoom extends Point {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 5;

/** Translates by `offset`, as far as the content still covers `viewport`. */
export function translateZoom({ scale, x, y }: Zoom, offset: Point, viewport: Size): Zoom {
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampNumber(x + offset.x, -maxX, maxX),
    y: clampNumber(y + offset.y, -maxY, maxY),
  };
}

/** Scales by `factor` about `focalPoint`, which is measured from the top left of `viewport`. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, viewport: Size): Zoom {
  const scale = clampNumber(zoom.scale * factor, 1, MAX_SCALE);
  const scaleChange = scale / zoom.scale - 1;
  const offset = {
    x: (viewport.width / 2 + zoom.x - focalPoint.x) * scaleChange,
    y: (viewport.height / 2 + zoom.y - focalPoint.y) * scaleChange,
  };
  return translateZoom({ ...zoom, scale }, offset, viewport);
}
