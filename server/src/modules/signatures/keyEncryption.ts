import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

function deriveBytes(secret: string, purpose: string, byteCount: number): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', `champa-office ${purpose}`, byteCount));
}

function deriveEncryptionKey(secret: string): Buffer {
  return deriveBytes(secret, 'signing key encryption', 32);
}

export function getEncryptionKeyId(secret: string): string {
  return deriveBytes(secret, 'signing key id', 8).toString('hex');
}

/** `certificatePem` is authenticated too, so the result cannot be moved to another certificate's row. */
export function encryptPrivateKey(
  secret: string,
  privateKey: Uint8Array,
  certificatePem: string,
): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveEncryptionKey(secret), iv).setAAD(
    Buffer.from(certificatePem),
  );
  return Buffer.concat([
    iv,
    cipher.update(privateKey),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64');
}

export function decryptPrivateKey(
  secret: string,
  { encryptedPrivateKey, certificatePem }: { encryptedPrivateKey: string; certificatePem: string },
): Buffer {
  const bytes = Buffer.from(encryptedPrivateKey, 'base64');
  const decipher = createDecipheriv(
    ALGORITHM,
    deriveEncryptionKey(secret),
    bytes.subarray(0, IV_BYTES),
    { authTagLength: TAG_BYTES },
  )
    .setAAD(Buffer.from(certificatePem))
    .setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]);
}
