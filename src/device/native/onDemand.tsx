// These adapters import libraries that set up native bindings as they load. Start-up does not wait for them.
import { lazy, Suspense } from 'react';
import type { DeviceImages, LoadModel } from '../ocrTypes';
import type { PdfViewProps } from '../types';

const importImages = async (): Promise<DeviceImages> => (await import('./images')).images;

export const images: DeviceImages = {
  readPixels: async (...parameters) => (await importImages()).readPixels(...parameters),
  rotate: async (...parameters) => (await importImages()).rotate(...parameters),
  compress: async (...parameters) => (await importImages()).compress(...parameters),
};

export const loadModel: LoadModel = async name => (await import('./loadModel')).loadModel(name);

const LazyPdfView = lazy(async () => ({
  default: (await import('./NativePdfView')).NativePdfView,
}));

export function PdfView(props: PdfViewProps) {
  return (
    <Suspense>
      <LazyPdfView {...props} />
    </Suspense>
  );
}
