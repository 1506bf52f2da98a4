import { clampNumber, type Point, type Size } from './geometry';

/** Coordinates are fractions of the pad's width and height, from its top left. */
export type Stroke = Point[];

/** The dimensions of the PNG that the server draws, in pixels. */
export const SIGNATURE_IMAGE = { width: 1000, height: 500, strokeWidth: 6 };
export const SIGNATURE_ASPECT_RATIO = SIGNATURE_IMAGE.width / SIGNATURE_IMAGE.height;

const COORDINATE_DECIMALS = 4;
/** The server's limit. */
const MAX_STROKE_COUNT = 500;
/** The server's limit for one stroke. Applied to the total, it also keeps a request under 1 MiB. */
const MAX_POINT_COUNT = 10_000;

function toFraction(offset: number, length: number): number {
  return Number(clampNumber(offset / length, 0, 1).toFixed(COORDINATE_DECIMALS));
}

/** A `position` outside the pad moves to its edge, since the server rejects it otherwise. */
export function normalizePoint(position: Point, padSize: Size): Point {
  return { x: toFraction(position.x, padSize.width), y: toFraction(position.y, padSize.height) };
}

/** Dots alone count as `empty`: an accidental tap is not a signature. */
export function findSignatureProblem(strokes: Stroke[]): 'empty' | 'too_large' | null {
  const hasLine = strokes.some(stroke =>
    stroke.some(({ x, y }) => x !== stroke[0]?.x || y !== stroke[0]?.y),
  );
  if (!hasLine) {
    return 'empty';
  }
  const isWithinLimits =
    strokes.flat().length <= MAX_POINT_COUNT && strokes.length <= MAX_STROKE_COUNT;
  return isWithinLimits ? null : 'too_large';
}

/** Returns SVG path data in the coordinates of `SIGNATURE_IMAGE`. */
export function buildStrokePath(stroke: Stroke): string {
  const pixels = stroke.map(
    ({ x, y }) =>
      `${(x * SIGNATURE_IMAGE.width).toFixed(1)} ${(y * SIGNATURE_IMAGE.height).toFixed(1)}`,
  );
  // The first point is repeated, so that a stroke with one point is drawn as a dot.
  return `M${pixels[0]}L${pixels.join('L')}`;
}
