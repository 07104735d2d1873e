// @peculiar/x509 needs this polyfill to be loaded first.
import 'reflect-metadata';
import {
  AuthorityKeyIdentifierExtension,
  BasicConstraintsExtension,
  KeyUsageFlags,
  KeyUsagesExtension,
  Name,
  SubjectKeyIdentifierExtension,
  X509Certificate,
  X509CertificateGenerator,
} from '@peculiar/x509';

export interface IssuedCertificate {
  certificatePem: string;
  /** PKCS #8. */
  privateKey: Uint8Array;
}

export interface CertificateFields {
  commonName: string;
  organisationName: string;
  notBefore: Date;
  notAfter: Date;
}

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
/** The upper bound that X.520 sets on a common name and an organisation name. */
const MAXIMUM_NAME_LENGTH = 64;

function encodeNameValue(text: string): { utf8String: string }[] {
  return [{ utf8String: [...text].slice(0, MAXIMUM_NAME_LENGTH).join('') }];
}

/** Creates a key pair and its certificate: a signer's under `root`, or a self-signed root without it. */
export async function issueCertificate(
  { commonName, organisationName, notBefore, notAfter }: CertificateFields,
  root?: IssuedCertificate,
): Promise<IssuedCertificate> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(KEY_ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const subject = new Name([
    { O: encodeNameValue(organisationName) },
    { CN: encodeNameValue(commonName) },
  ]);
  const rootCertificate = root && new X509Certificate(root.certificatePem);
  const keyUsages = root
    ? KeyUsageFlags.digitalSignature | KeyUsageFlags.nonRepudiation
    : KeyUsageFlags.keyCertSign | KeyUsageFlags.cRLSign;

  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: rootCertificate?.subjectName ?? subject,
    notBefore,
    notAfter,
    publicKey,
    signingAlgorithm: KEY_ALGORITHM,
    signingKey: root
      ? await crypto.subtle.importKey(
          'pkcs8',
          new Uint8Array(root.privateKey),
          KEY_ALGORITHM,
          false,
          ['sign'],
        )
      : privateKey,
    extensions: [
      root
        ? new BasicConstraintsExtension(false, undefined, true)
        : new BasicConstraintsExtension(true, 0, true),
      new KeyUsagesExtension(keyUsages, true),
      await SubjectKeyIdentifierExtension.create(publicKey),
      await AuthorityKeyIdentifierExtension.create(rootCertificate?.publicKey ?? publicKey),
    ],
  });
  return {
    certificatePem: certificate.toString('pem'),
    privateKey: new Uint8Array(await crypto.subtle.exportKey('pkcs8', privateKey)),
  };
}

export function convertPemToDer(certificatePem: string): Buffer {
  return Buffer.from(certificatePem.replace(/-----[A-Z ]+-----/g, ''), 'base64');
}
