import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Schema } from '../types/api';
import { useAccountServices, useServices } from './useServices';

/** Downloads `path` unless the phone has it. `data` is a local URI. */
export function useCachedFile(path: string, enabled = true) {
  const { files } = useAccountServices();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: ['file', path],
    queryFn: async () => (await files.download(path, { onProgress: setProgress })).uri,
    enabled,
    meta: { isTransient: true },
    staleTime: Infinity,
    gcTime: 0,
  });
  return { query, progress };
}

export interface FileExport {
  destination: 'share' | 'save';
  file: Pick<Schema<'LinkedFile'>, 'fileUrl' | 'name' | 'mime'>;
  /** The server generates the file on each request, so a cached copy would be stale. */
  isGenerated?: boolean;
}

/** Downloads a file and hands it to the share sheet or the save dialog. `data` is true once saved. */
export function useExportFile() {
  const { device } = useServices();
  const { files } = useAccountServices();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    async mutationFn({ destination, file, isGenerated }: FileExport) {
      setProgress(0);
      const download = isGenerated ? files.downloadFresh : files.download;
      const { key } = await download(file.fileUrl, { onProgress: setProgress });
      const localFile = { key, name: file.name, mime: file.mime, sizeBytes: 0 };
      if (destination === 'save') return device.files.save(localFile);
      await device.files.share(localFile);
      return false;
    },
  });
  return { mutation, progress };
}
