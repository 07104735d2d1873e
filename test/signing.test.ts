import {
  findDefaultPlacement,
  fitToPage,
  overlapsAny,
  scaleMark,
} from '../src/services/signing/placement';
import {
  convertToPadPoint,
  extendStroke,
  isLargeEnough,
  PAD_WIDTH,
  startStroke,
} from '../src/services/signing/strokes';

const portraitPage = { pageNumber: 1, aspectRatio: 210 / 297 };

describe.each([0.34, 210 / 297, 297 / 210, 4])('on a page with aspect ratio %d', aspectRatio => {
  const page = { pageNumber: 1, aspectRatio };

  it.each([
    { x: -3, y: -3, width: 0 },
    { x: 3, y: 3, width: 5 },
  ])('keeps the mark %o on the page', position => {
    const { x, y, width, height } = fitToPage(position, page);

    expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
    expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1);
  });

  it('gives eight parallel signers separate default placements', () => {
    const placements = Array.from({ length: 8 }, (_, index) =>
      findDefaultPlacement(index, page, []),
    );

    expect(
      placements.filter((placement, index) => overlapsAny(placement, placements.slice(0, index))),
    ).toEqual([]);
  });
});

it('skips a default placement that another signature occupies', () => {
  const occupied = [findDefaultPlacement(0, portraitPage, [])];

  expect(overlapsAny(findDefaultPlacement(0, portraitPage, occupied), occupied)).toBe(false);
});

it('scales a mark about its centre', () => {
  const placement = fitToPage({ x: 0.3, y: 0.3, width: 0.4 }, portraitPage);

  const { x, width } = scaleMark(placement, 1.5, portraitPage);

  expect(x + width / 2).toBeCloseTo(0.5);
});

it('keeps a stroke that leaves the pad on its edge', () => {
  expect(convertToPadPoint({ x: 400, y: -20 }, 300)).toEqual({ x: PAD_WIDTH, y: 0 });
});

it('drops jitter from a stroke', () => {
  const strokes = startStroke([], { x: 10, y: 10 });

  expect(extendStroke(strokes, { x: 11, y: 11 })).toEqual(strokes);
});

it.each([[[]], [[[{ x: 10, y: 10 }]]]])('does not accept the drawing %j', strokes => {
  expect(isLargeEnough(strokes)).toBe(false);
});
