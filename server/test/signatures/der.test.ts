import { OctetString, Sequence } from 'asn1js';
import { describe, expect, it } from 'vitest';
import { derTags, encodeDer, getDerChild } from '../../src/workers/signing/der.ts';

const toBuffer = value => Buffer.from(value.toBER());

describe.each([1, 127, 128, 255, 256, 65_535, 65_536])('a value of %i bytes', length => {
  const contents = Buffer.alloc(length, 7);
  const value = new OctetString({ valueHex: contents });

  it('is encoded as asn1js encodes it', () => {
    expect(encodeDer(derTags.octetString, contents).equals(toBuffer(value))).toBe(true);
  });

  it('is skipped to reach the next child', () => {
    const nextValue = new OctetString({ valueHex: Buffer.from('next') });
    const sequence = new Sequence({ value: [value, nextValue] });

    expect(getDerChild(toBuffer(sequence), 1)).toEqual(toBuffer(nextValue));
  });
});
