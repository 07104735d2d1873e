// The few DER operations (ITU-T X.690) that a CMS signature needs. Building and parsing asn1js's
// object tree instead takes a quarter of the time of signing a letter.

export const derTags = {
  integer: 0x02,
  octetString: 0x04,
  sequence: 0x30,
  set: 0x31,
  contextZero: 0xa0,
};

/** From this value on, the first length byte holds the count of the length bytes that follow. */
const LONG_FORM = 0x80;

function encodeLength(length: number): number[] {
  if (length < LONG_FORM) return [length];
  const lengthBytes: number[] = [];
  for (let rest = length; rest > 0; rest >>>= 8) lengthBytes.unshift(rest & 0xff);
  return [LONG_FORM + lengthBytes.length, ...lengthBytes];
}

export function encodeDer(tag: number, ...contents: Uint8Array[]): Buffer {
  const length = contents.reduce((total, content) => total + content.length, 0);
  return Buffer.concat([Buffer.from([tag, ...encodeLength(length)]), ...contents]);
}

/** Returns the offsets at which the contents of the value at `offset` start and end. */
function locateContents(der: Buffer, offset: number): { start: number; end: number } {
  const firstLengthByte = der.readUInt8(offset + 1);
  const lengthByteCount = firstLengthByte < LONG_FORM ? 0 : firstLengthByte - LONG_FORM;
  const length = lengthByteCount ? der.readUIntBE(offset + 2, lengthByteCount) : firstLengthByte;
  const start = offset + 2 + lengthByteCount;
  return { start, end: start + length };
}

/** Returns the encoded child at `index` of a constructed value. Throws RangeError if it has none. */
export function getDerChild(der: Buffer, index: number): Buffer {
  let offset = locateContents(der, 0).start;
  for (let skippedCount = 0; skippedCount < index; skippedCount += 1)
    offset = locateContents(der, offset).end;
  return der.subarray(offset, locateContents(der, offset).end);
}
