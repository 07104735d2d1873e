import { createHash, createPrivateKey, sign } from 'node:crypto';
import { ObjectIdentifier } from 'asn1js';
import { derTags, encodeDer, getDerChild } from './der.ts';
import type { SigningCredentials } from './types.ts';

const encodeSequence = (...values: Uint8Array[]) => encodeDer(derTags.sequence, ...values);
const encodeSet = (...values: Uint8Array[]) => encodeDer(derTags.set, ...values);
const encodeTagZero = (...values: Uint8Array[]) => encodeDer(derTags.contextZero, ...values);
const encodeOctets = (bytes: Uint8Array) => encodeDer(derTags.octetString, bytes);
const encodeObjectId = (value: string) => Buffer.from(new ObjectIdentifier({ value }).toBER());

const objectIds = {
  data: encodeObjectId('1.2.840.113549.1.7.1'),
  signedData: encodeObjectId('1.2.840.113549.1.7.2'),
  contentType: encodeObjectId('1.2.840.113549.1.9.3'),
  messageDigest: encodeObjectId('1.2.840.113549.1.9.4'),
  signingCertificateV2: encodeObjectId('1.2.840.113549.1.9.16.2.47'),
  sha256: encodeObjectId('2.16.840.1.101.3.4.2.1'),
  ecdsaWithSha256: encodeObjectId('1.2.840.10045.4.3.2'),
};
const VERSION = encodeDer(derTags.integer, Uint8Array.of(1));
const DIGEST_ALGORITHM = encodeSequence(objectIds.sha256);

/** A version 3 TBSCertificate starts with version, serialNumber, signature and issuer (RFC 5280). */
function encodeIssuerAndSerialNumber(certificate: Uint8Array): Buffer {
  const tbsCertificate = getDerChild(Buffer.from(certificate), 0);
  return encodeSequence(getDerChild(tbsCertificate, 3), getDerChild(tbsCertificate, 1));
}

/** The attributes of PAdES baseline B-B, in DER order. The signing time is in the PDF instead. */
function encodeSignedAttributes(digest: Uint8Array, certificate: Uint8Array): Buffer[] {
  const certificateId = encodeSequence(
    encodeOctets(createHash('sha256').update(certificate).digest()),
  );
  return [
    encodeSequence(objectIds.contentType, encodeSet(objectIds.data)),
    encodeSequence(objectIds.messageDigest, encodeSet(encodeOctets(digest))),
    encodeSequence(
      objectIds.signingCertificateV2,
      encodeSet(encodeSequence(encodeSequence(certificateId))),
    ),
  ];
}

/** Returns a detached CMS signature (RFC 5652) over the content whose SHA-256 is `digest`. */
export function createCmsSignature(
  digest: Uint8Array,
  { privateKey, certificate, rootCertificate }: SigningCredentials,
): Buffer {
  const attributes = encodeSignedAttributes(digest, certificate);
  const key = createPrivateKey({ key: Buffer.from(privateKey), format: 'der', type: 'pkcs8' });

  const signerInfo = encodeSequence(
    VERSION,
    encodeIssuerAndSerialNumber(certificate),
    DIGEST_ALGORITHM,
    encodeTagZero(...attributes),
    encodeSequence(objectIds.ecdsaWithSha256),
    encodeOctets(sign('sha256', encodeSet(...attributes), key)),
  );
  const signedData = encodeSequence(
    VERSION,
    encodeSet(DIGEST_ALGORITHM),
    encodeSequence(objectIds.data),
    encodeTagZero(certificate, rootCertificate),
    encodeSet(signerInfo),
  );
  return encodeSequence(objectIds.signedData, encodeTagZero(signedData));
}
