import { createHash, createPrivateKey, sign } from 'node:crypto';
import {
  Constructed,
  fromBER,
  Integer,
  ObjectIdentifier,
  OctetString,
  Primitive,
  Sequence,
  Set as Asn1Set,
  type BaseBlock,
} from 'asn1js';
import type { SigningCredentials } from './types.ts';

const objectIds = {
  data: '1.2.840.113549.1.7.1',
  signedData: '1.2.840.113549.1.7.2',
  contentType: '1.2.840.113549.1.9.3',
  messageDigest: '1.2.840.113549.1.9.4',
  signingCertificateV2: '1.2.840.113549.1.9.16.2.47',
  sha256: '2.16.840.1.101.3.4.2.1',
  ecdsaWithSha256: '1.2.840.10045.4.3.2',
};
const CONTEXT_SPECIFIC_CLASS = 3;

const createSequence = (...value: BaseBlock[]) => new Sequence({ value });
const createSet = (...value: BaseBlock[]) => new Asn1Set({ value });
const createOctets = (valueHex: Uint8Array) => new OctetString({ valueHex });
const createObjectId = (name: keyof typeof objectIds) =>
  new ObjectIdentifier({ value: objectIds[name] });
const createTagZero = (...value: BaseBlock[]) =>
  new Constructed({ idBlock: { tagClass: CONTEXT_SPECIFIC_CLASS, tagNumber: 0 }, value });

/** Embeds the certificates as they are, because decoding and encoding them would take most of the time. */
function createCertificateSet(...certificates: Uint8Array[]): BaseBlock {
  const block = new Primitive({
    idBlock: { tagClass: CONTEXT_SPECIFIC_CLASS, tagNumber: 0 },
    valueHex: Buffer.concat(certificates),
  });
  block.idBlock.isConstructed = true;
  return block;
}

function getChild(parent: BaseBlock, index: number): BaseBlock {
  const child = parent instanceof Constructed ? parent.valueBlock.value[index] : undefined;
  if (!child) throw new RangeError(`The ASN.1 value has no child at index ${index}`);
  return child as BaseBlock;
}

/** A version 3 TBSCertificate starts with version, serialNumber, signature and issuer (RFC 5280). */
function createIssuerAndSerialNumber(certificate: BaseBlock): Sequence {
  const tbsCertificate = getChild(certificate, 0);
  return createSequence(getChild(tbsCertificate, 3), getChild(tbsCertificate, 1));
}

/** The attributes of PAdES baseline B-B, in DER order. The signing time is in the PDF instead. */
function createSignedAttributes(digest: Uint8Array, certificate: Uint8Array): Sequence[] {
  const certificateId = createSequence(
    createOctets(createHash('sha256').update(certificate).digest()),
  );
  return [
    createSequence(createObjectId('contentType'), createSet(createObjectId('data'))),
    createSequence(createObjectId('messageDigest'), createSet(createOctets(digest))),
    createSequence(
      createObjectId('signingCertificateV2'),
      createSet(createSequence(createSequence(certificateId))),
    ),
  ];
}

/** Returns a detached CMS signature (RFC 5652) over the content whose SHA-256 is `digest`. */
export function createCmsSignature(digest: Uint8Array, credentials: SigningCredentials): Buffer {
  const certificate = fromBER(credentials.certificate).result;
  const attributes = createSignedAttributes(digest, credentials.certificate);
  const privateKey = createPrivateKey({
    key: Buffer.from(credentials.privateKey),
    format: 'der',
    type: 'pkcs8',
  });
  const signature = sign('sha256', Buffer.from(createSet(...attributes).toBER()), privateKey);
  const version = new Integer({ value: 1 });
  const digestAlgorithm = createSequence(createObjectId('sha256'));

  const signerInfo = createSequence(
    version,
    createIssuerAndSerialNumber(certificate),
    digestAlgorithm,
    createTagZero(...attributes),
    createSequence(createObjectId('ecdsaWithSha256')),
    createOctets(signature),
  );
  const signedData = createSequence(
    version,
    createSet(digestAlgorithm),
    createSequence(createObjectId('data')),
    createCertificateSet(credentials.certificate, credentials.rootCertificate),
    createSet(signerInfo),
  );
  return Buffer.from(
    createSequence(createObjectId('signedData'), createTagZero(signedData)).toBER(),
  );
}
