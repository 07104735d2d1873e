const START_OF_IMAGE = 0xffd8;
const EXIF_SEGMENT = 0xffe1;
const EXIF_IDENTIFIER = 0x45786966;
const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;
const DIRECTORY_ENTRY_BYTES = 12;
const UPRIGHT = 1;

function readTiffOrientation(view: DataView, start: number): number {
  const isLittleEndian = view.getUint16(start) === LITTLE_ENDIAN_MARK;
  const directory = start + view.getUint32(start + 4, isLittleEndian);
  for (let index = 0; index < view.getUint16(directory, isLittleEndian); index += 1) {
    const entry = directory + 2 + index * DIRECTORY_ENTRY_BYTES;
    if (view.getUint16(entry, isLittleEndian) === ORIENTATION_TAG)
      return view.getUint16(entry + 8, isLittleEndian);
  }
  return UPRIGHT;
}

/** Returns the EXIF orientation in the first bytes of a JPEG, or 1 if they hold none. */
export function readExifOrientation(header: Uint8Array): number {
  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  try {
    if (view.getUint16(0) !== START_OF_IMAGE) return UPRIGHT;
    for (let offset = 2; view.getUint8(offset) === 0xff; offset += 2 + view.getUint16(offset + 2)) {
      if (view.getUint16(offset) === EXIF_SEGMENT && view.getUint32(offset + 4) === EXIF_IDENTIFIER)
        return readTiffOrientation(view, offset + 10);
    }
  } catch (error) {
    // An offset beyond `header` means that the metadata is absent or damaged.
    if (!(error instanceof RangeError)) throw error;
  }
  return UPRIGHT;
}
