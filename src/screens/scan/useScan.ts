import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { limits } from '../../config/limits';
import type { LocalFile } from '../../device/types';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useMembership } from '../../hooks/useMembership';
import { usePageReading } from '../../hooks/useOcr';
import { useAccountServices, useServices } from '../../hooks/useServices';
import { createScanPage, movePage, type ScanPage } from '../../services/ocr/scanPages';

export type PhotoSource = 'camera' | 'photos';
export type Scan = ReturnType<typeof useScan>;

/** The pages of the scan in progress, which survive a restart, and the actions on them. */
export function useScan() {
  const { device } = useServices();
  const { files } = useAccountServices();
  const draftForm = useDraftForm<{ pages: ScanPage[] }>(`scan:${useMembership().orgId}`, {
    pages: [],
  });
  const { form } = draftForm;
  const pages = useWatch({ control: form.control, name: 'pages' });
  const [requestedIndex, selectPage] = useState(0);
  const selectedIndex = Math.max(0, Math.min(requestedIndex, pages.length - 1));

  function updatePages(update: (current: ScanPage[]) => ScanPage[]): void {
    form.setValue('pages', update(form.getValues('pages')));
  }

  function updatePage(key: string, changes: Partial<ScanPage>): void {
    updatePages(current =>
      current.map(page => (page.file.key === key ? { ...page, ...changes } : page)),
    );
  }

  async function addPages(source: PhotoSource): Promise<void> {
    const photos = await files.pick(source);
    if (photos.length === 0) return;
    selectPage(pages.length);
    updatePages(current => [...current, ...photos.map(createScanPage)]);
  }

  async function retakePage({ file }: ScanPage): Promise<void> {
    const [photo] = await files.pick('camera');
    if (!photo) return;
    updatePage(file.key, createScanPage(photo));
    await device.files.remove(file.key);
  }

  /** The page is read again unless the user has corrected its text. */
  async function rotatePage({ file, isCorrected }: ScanPage): Promise<void> {
    const key = files.createKey();
    const sizeBytes = await device.images.rotate(file.key, key);
    const rotatedFile: LocalFile = { ...file, key, sizeBytes, mime: 'image/jpeg' };
    updatePage(file.key, isCorrected ? { file: rotatedFile } : createScanPage(rotatedFile));
    await device.files.remove(file.key);
  }

  async function deletePage({ file }: ScanPage): Promise<void> {
    await device.files.remove(file.key);
    updatePages(current => current.filter(page => page.file.key !== file.key));
  }

  const photoAction = useMutation({ mutationFn: (action: () => Promise<void>) => action() });
  const readingIndex = pages.findIndex(page => page.text === null);
  const progress = usePageReading({
    pageId: pages[readingIndex]?.file.key,
    loadImage: async key => key,
    onText: (key, text) => updatePage(key, { text }),
    onError: key => updatePage(key, { text: '' }),
  });

  return {
    draftForm,
    pages,
    selectedIndex,
    selectPage,
    /** The index of the page that is being read, or -1. */
    readingIndex,
    progress,
    excessPageCount: Math.max(0, pages.length - limits.filesPerDocument),
    isChangingPhoto: photoAction.isPending,
    photoError: photoAction.error,
    addPages: (source: PhotoSource) => photoAction.mutate(() => addPages(source)),
    retakePage: (page: ScanPage) => photoAction.mutate(() => retakePage(page)),
    rotatePage: (page: ScanPage) => photoAction.mutate(() => rotatePage(page)),
    deletePage,
    readAgain: ({ file }: ScanPage) => updatePage(file.key, { text: null }),
    correctText: ({ file }: ScanPage, text: string) =>
      updatePage(file.key, { text, isCorrected: true }),
    moveSelectedPage(targetIndex: number) {
      updatePages(current => movePage(current, selectedIndex, targetIndex));
      selectPage(targetIndex);
    },
  };
}
