import { useCallback, useState } from 'react';
import { A4_ASPECT_RATIO } from '../../components/files/PageImage';
import {
  findDefaultPlacement,
  fitToPage,
  overlapsAny,
  type MarkPosition,
  type PageFrame,
} from '../../services/signing/placement';
import type { Schema } from '../../types/api';
import type { MoveMark } from './PlacementCanvas';

export interface MarkPlacement {
  page: PageFrame;
  /** Null until the page has loaded, so nobody signs a page that they cannot see. */
  placement: Schema<'Placement'> | null;
  isOverlapping: boolean;
  showPage(pageNumber: number): void;
  recordPageLoad(aspectRatio: number): void;
  moveMark: MoveMark;
}

/** The chosen page, which starts as the last one, and the mark's position on it. */
export function useMarkPlacement(
  pageCount: number,
  slotIndex: number,
  occupiedPlacements: Schema<'Placement'>[],
): MarkPlacement {
  const [pageNumber, showPage] = useState(pageCount);
  const [loadedPage, setLoadedPage] = useState<PageFrame>();
  const [position, setPosition] = useState<MarkPosition>();
  const recordPageLoad = useCallback(
    (aspectRatio: number) => setLoadedPage({ pageNumber, aspectRatio }),
    [pageNumber],
  );

  const page = { pageNumber, aspectRatio: loadedPage?.aspectRatio ?? A4_ASPECT_RATIO };
  const resolvePlacement = (current: MarkPosition | undefined): Schema<'Placement'> =>
    current ? fitToPage(current, page) : findDefaultPlacement(slotIndex, page, occupiedPlacements);
  const placement = loadedPage?.pageNumber === pageNumber ? resolvePlacement(position) : null;

  return {
    page,
    placement,
    isOverlapping: placement !== null && overlapsAny(placement, occupiedPlacements),
    showPage,
    recordPageLoad,
    moveMark(update) {
      if (placement) setPosition(current => update(resolvePlacement(current)));
    },
  };
}
