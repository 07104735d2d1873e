import type { Device, PickFiles } from '../../src/device/types';
import { writeBlob } from './blobStore';

function createPicker(options: { accept: string; multiple: boolean }): PickFiles {
  return async createKey => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    await new Promise(resolve => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    return Promise.all(
      [...(input.files ?? [])].map(async file => {
        const key = createKey();
        await writeBlob(key, file);
        return {
          key,
          name: file.name,
          mime: file.type || 'application/octet-stream',
          sizeBytes: file.size,
        };
      }),
    );
  };
}

/** The camera is a file chooser for one image. */
export const pickers: Device['pickers'] = {
  camera: createPicker({ accept: 'image/*', multiple: false }),
  photos: createPicker({ accept: 'image/*', multiple: true }),
  files: createPicker({ accept: '', multiple: true }),
};
