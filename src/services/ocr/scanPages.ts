import type { LocalFile } from '../../device/types';

export interface ScanPage {
  file: LocalFile;
  /** Null until the page is read. Empty if it could not be. */
  text: string | null;
  isCorrected: boolean;
}

/** What a finished scan hands to the document form. */
export interface ScanResult {
  files: LocalFile[];
  text: string;
}

export function createScanPage(file: LocalFile): ScanPage {
  return { file, text: null, isCorrected: false };
}

export function isUnreadablePage({ text, isCorrected }: ScanPage): boolean {
  return text === '' && !isCorrected;
}

export function movePage(pages: ScanPage[], index: number, targetIndex: number): ScanPage[] {
  const movedPages = [...pages];
  movedPages.splice(targetIndex, 0, ...movedPages.splice(index, 1));
  return movedPages;
}

/** Joins the texts of pages with a blank line, omitting those that have none. */
export function joinTexts(texts: (string | null)[]): string {
  return texts
    .map(text => text?.trim())
    .filter(Boolean)
    .join('\n\n');
}
