import type { PDFPage } from '@cantoo/pdf-lib';
import type { Placement, Point } from './types.ts';

type Box = [left: number, bottom: number, right: number, top: number];

export interface WidgetGeometry {
  /** The widget's `/Rect`, in the page's user space. */
  rectangle: Box;
  /** The appearance's `/Matrix`, which cancels the page's rotation. */
  matrix: number[];
  /** The size in points as displayed. */
  width: number;
  height: number;
}

/** `unrotate` maps fractions of the displayed page to fractions of the unrotated page, y upward. */
const rotations: Record<number, { matrix: number[]; unrotate(point: Point): Point }> = {
  0: { matrix: [1, 0, 0, 1, 0, 0], unrotate: ({ x, y }) => ({ x, y: 1 - y }) },
  1: { matrix: [0, 1, -1, 0, 0, 0], unrotate: ({ x, y }) => ({ x: y, y: x }) },
  2: { matrix: [-1, 0, 0, -1, 0, 0], unrotate: ({ x, y }) => ({ x: 1 - x, y }) },
  3: { matrix: [0, -1, 1, 0, 0, 0], unrotate: ({ x, y }) => ({ x: 1 - y, y: 1 - x }) },
};

function createBox(a: Point, b: Point): Box {
  return [Math.min(a.x, b.x), Math.min(a.y, b.y), Math.max(a.x, b.x), Math.max(a.y, b.y)];
}

function normaliseBox({ x, y, width, height }: ReturnType<PDFPage['getMediaBox']>): Box {
  return createBox({ x, y }, { x: x + width, y: y + height });
}

/** A viewer shows the part of the CropBox that lies within the MediaBox. */
function getVisibleBox(page: PDFPage): Box {
  const media = normaliseBox(page.getMediaBox());
  const crop = normaliseBox(page.getCropBox());
  if (crop[0] === crop[2] || crop[1] === crop[3]) return media;
  return [
    Math.max(media[0], crop[0]),
    Math.max(media[1], crop[1]),
    Math.min(media[2], crop[2]),
    Math.min(media[3], crop[3]),
  ];
}

export function mapPlacement(page: PDFPage, { x, y, width, height }: Placement): WidgetGeometry {
  const { angle } = page.getRotation();
  const quarterTurns = ((Math.trunc(angle / 90) % 4) + 4) % 4;
  const rotation = rotations[quarterTurns];
  if (!rotation) throw new RangeError(`Page rotation ${angle} is not a finite number`);

  const [left, bottom, right, top] = getVisibleBox(page);
  const toUserSpace = (point: Point): Point => {
    const fractions = rotation.unrotate(point);
    return { x: left + fractions.x * (right - left), y: bottom + fractions.y * (top - bottom) };
  };
  const rectangle = createBox(toUserSpace({ x, y }), toUserSpace({ x: x + width, y: y + height }));
  const extentX = rectangle[2] - rectangle[0];
  const extentY = rectangle[3] - rectangle[1];
  const isSideways = quarterTurns % 2 === 1;
  return {
    rectangle,
    matrix: rotation.matrix,
    width: isSideways ? extentY : extentX,
    height: isSideways ? extentX : extentY,
  };
}
