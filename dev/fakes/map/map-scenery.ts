import { clampNumber, toRadians, type Point } from '../../../src/domain/geometry';
import { getRange, type MapCamera } from './map-camera';

const GRID_ANGLE_RADIANS = toRadians(8);
const BLOCK_SIZE_M = 50;
const MIN_BLOCK_POINTS = 36;
const BLOCKS_PER_DISTRICT = 4;
const RIVER_SPACING_M = 1600;
const RIVER_WIDTH_M = 70;

/** SVG path data, in view coordinates. */
interface Scenery {
  streets: string;
  mainRoads: string;
  parks: string;
  rivers: string;
  riverWidth: number;
}

function rotatePoint({ x, y }: Point, radians: number): Point {
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Lists the multiples of `step` that cover the range, including one beyond each end. */
function listMultiples([min, max]: [number, number], step: number): number[] {
  const firstIndex = Math.floor(min / step);
  const length = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

/** Returns a deterministic pseudorandom integer from 0 to 99. */
function hashPosition(x: number, y: number): number {
  return Math.floor(Math.abs(Math.sin(x * 12.9898 + y * 78.233)) * 43758) % 100;
}

/** Generates a town from coordinates alone, so that a location looks the same on every screen. */
export function generateScenery({
  width,
  height,
  originPoint,
  pointsPerMetre,
}: MapCamera): Scenery {
  const corners = [0, width].flatMap(x =>
    [0, height].map(y =>
      rotatePoint({ x: x - originPoint.x, y: y - originPoint.y }, -GRID_ANGLE_RADIANS),
    ),
  );
  const xRange = getRange(corners.map(({ x }) => x / pointsPerMetre));
  const yRange = getRange(corners.map(({ y }) => y / pointsPerMetre));
  const zoomOutLevel = Math.ceil(Math.log2(MIN_BLOCK_POINTS / (BLOCK_SIZE_M * pointsPerMetre)));
  const blockM = BLOCK_SIZE_M * 2 ** Math.max(zoomOutLevel, 0);
  const districtM = blockM * BLOCKS_PER_DISTRICT;

  function buildPath(gridPoints: Point[]): string {
    const viewPoints = gridPoints
      .map(point => rotatePoint(point, GRID_ANGLE_RADIANS))
      .map(({ x, y }) => [originPoint.x + x * pointsPerMetre, originPoint.y + y * pointsPerMetre]);
    return `M${viewPoints.map(point => point.map(value => value.toFixed(1))).join('L')}`;
  }

  function buildGrid(spacingM: number): string {
    return [
      ...listMultiples(xRange, spacingM).map(x => buildPath(yRange.map(y => ({ x, y })))),
      ...listMultiples(yRange, spacingM).map(y => buildPath(xRange.map(x => ({ x, y })))),
    ].join('');
  }

  function buildPark(x: number, y: number): string {
    const hash = hashPosition(x, y);
    if (hash >= 36) {
      return '';
    }
    const right = x + blockM * (1 + (hash % 3));
    const bottom = y + blockM * (1 + (hash % 2));
    return `${buildPath([
      { x, y },
      { x: right, y },
      { x: right, y: bottom },
      { x, y: bottom },
    ])}Z`;
  }

  function buildRiver(x: number): string {
    const getMeanderM = (y: number): number =>
      70 * Math.sin(y / 170) + 240 * Math.sin((x + y) / 610);
    return buildPath(listMultiples(yRange, blockM / 6).map(y => ({ x: x + getMeanderM(y), y })));
  }

  return {
    streets: buildGrid(blockM),
    mainRoads: buildGrid(districtM * 2),
    parks: listMultiples(xRange, districtM)
      .flatMap(x => listMultiples(yRange, districtM).map(y => buildPark(x, y)))
      .join(''),
    rivers: listMultiples(xRange, Math.max(RIVER_SPACING_M, districtM * 4))
      .map(buildRiver)
      .join(''),
    riverWidth: clampNumber(RIVER_WIDTH_M * pointsPerMetre, 12, 30),
  };
}
