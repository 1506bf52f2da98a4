import fc from 'fast-check';

import { zSignaturePointRequest } from '../services/api/generated/zod.gen';
import { buildStrokePath, findSignatureProblem, normalizePoint } from './signature';

const PAD_SIZE = { width: 300, height: 150 };
const POINT = { x: 0.1, y: 0.2 };
const LINE = [POINT, { x: 0.9, y: 0.8 }];

describe('normalizePoint', () => {
  it('returns rounded fractions of the pad', () => {
    expect(normalizePoint({ x: 100, y: 75 }, PAD_SIZE)).toEqual({ x: 0.3333, y: 0.5 });
  });

  it('returns a point that the server accepts for any position', () => {
    const coordinate = fc.double({ min: -5000, max: 5000, noNaN: true });

    fc.assert(
      fc.property(fc.record({ x: coordinate, y: coordinate }), position => {
        const result = zSignaturePointRequest.safeParse(normalizePoint(position, PAD_SIZE));
        expect(result.success).toBe(true);
      }),
    );
  });
});

describe('findSignatureProblem', () => {
  it.each([
    ['no strokes', 'empty', []],
    ['a tap', 'empty', [[POINT, POINT]]],
    ['a line and a dot', null, [LINE, [POINT]]],
    ['500 strokes', null, Array(500).fill(LINE)],
    ['501 strokes', 'too_large', Array(501).fill(LINE)],
    ['10,001 points', 'too_large', [LINE, Array(9999).fill(POINT)]],
  ])('for %s returns %s', (_name, expectedProblem, strokes) => {
    expect(findSignatureProblem(strokes)).toBe(expectedProblem);
  });
});

describe('buildStrokePath', () => {
  it('draws a single point as a segment of zero length', () => {
    expect(buildStrokePath([POINT])).toBe('M100.0 100.0L100.0 100.0');
  });
});
