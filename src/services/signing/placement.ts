import type { Schema } from '../../types/api';
import { clampValue, type Point } from './strokes';

/** A mark's top left corner and width, in fractions of the page. The height follows from the width. */
export interface MarkPosition extends Point {
  width: number;
}

export interface PageFrame {
  pageNumber: number;
  /** Width divided by height. */
  aspectRatio: number;
}

const MARK_ASPECT_RATIO = 2;

/** Widths as fractions of the page's shorter side. Below the minimum the QR code is hard to scan. */
const MINIMUM_WIDTH = 0.26;
const DEFAULT_WIDTH = 0.36;
const MAXIMUM_WIDTH = 0.7;

const SLOT_MARGIN = 0.07;
const SLOT_BOTTOM = 0.9;
const SLOT_GAP = 0.01;

function getHeight(width: number, { aspectRatio }: PageFrame): number {
  return (width * aspectRatio) / MARK_ASPECT_RATIO;
}

function convertToPageWidth(shorterSideFraction: number, { aspectRatio }: PageFrame): number {
  return shorterSideFraction / Math.max(1, aspectRatio);
}

function clampWidth(width: number, page: PageFrame): number {
  return clampValue(
    width,
    convertToPageWidth(MINIMUM_WIDTH, page),
    convertToPageWidth(MAXIMUM_WIDTH, page),
  );
}

/** Returns the nearest placement that lies on the page and has a permitted size. */
export function fitToPage(position: MarkPosition, page: PageFrame): Schema<'Placement'> {
  const width = clampWidth(position.width, page);
  const height = getHeight(width, page);
  return {
    pageNumber: page.pageNumber,
    x: clampValue(position.x, 0, 1 - width),
    y: clampValue(position.y, 0, 1 - height),
    width,
    height,
  };
}

export function centreMark(centre: Point, width: number, page: PageFrame): MarkPosition {
  const clampedWidth = clampWidth(width, page);
  return {
    x: centre.x - clampedWidth / 2,
    y: centre.y - getHeight(clampedWidth, page) / 2,
    width: clampedWidth,
  };
}

export function scaleMark(
  { x, y, width, height }: Schema<'Placement'>,
  factor: number,
  page: PageFrame,
): MarkPosition {
  return centreMark({ x: x + width / 2, y: y + height / 2 }, width * factor, page);
}

export function overlapsAny(mark: Schema<'Placement'>, others: Schema<'Placement'>[]): boolean {
  return others.some(
    other =>
      mark.pageNumber === other.pageNumber &&
      mark.x < other.x + other.width &&
      other.x < mark.x + mark.width &&
      mark.y < other.y + other.height &&
      other.y < mark.y + mark.height,
  );
}

/**
 * Slots run in two columns from the bottom right of the page. Each signer starts the search at
 * their own `slotIndex`, so parallel signers who cannot see each other's marks do not collide.
 */
export function findDefaultPlacement(
  slotIndex: number,
  page: PageFrame,
  occupiedPlacements: Schema<'Placement'>[],
): Schema<'Placement'> {
  const width = convertToPageWidth(DEFAULT_WIDTH, page);
  const rowHeight = getHeight(width, page) + SLOT_GAP;
  const slotCount = 2 * Math.floor(SLOT_BOTTOM / rowHeight);
  const getSlot = (offset: number): Schema<'Placement'> => {
    const index = (slotIndex + offset) % slotCount;
    const x = index % 2 === 0 ? 1 - SLOT_MARGIN - width : SLOT_MARGIN;
    return fitToPage({ x, y: SLOT_BOTTOM - rowHeight * (1 + Math.floor(index / 2)), width }, page);
  };
  const slots = Array.from({ length: slotCount }, (_, offset) => getSlot(offset));
  return slots.find(slot => !overlapsAny(slot, occupiedPlacements)) ?? getSlot(0);
}
