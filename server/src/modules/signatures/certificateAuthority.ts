import { and, desc, eq, gt, isNull, lte } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { MemberContext } from '../../context.ts';
import { acquireTransactionLock, getOnlyRow } from '../../database/queries.ts';
import type { SigningCredentials } from '../../workers/signing/types.ts';
import { organisations } from '../organisations/tables.ts';
import { convertPemToDer, issueCertificate } from './issueCertificate.ts';
import { decryptPrivateKey, encryptPrivateKey, getEncryptionKeyId } from './keyEncryption.ts';
import { signingCertificates, type CertificateRow } from './tables.ts';

/** A root is replaced while it can still outlast every certificate that it issues. */
const policies = {
  root: { lifetime: { years: 30 }, renewalMargin: { years: 10 } },
  signer: { lifetime: { years: 10 }, renewalMargin: { years: 5 } },
};
/** Lets a verifier whose clock is slow accept a new certificate. */
const BACKDATING = { days: 1 };

/** The subject of a certificate. It is the organisation's root if `root` is absent. */
interface Subject {
  subjectName: string;
  organisationName: string;
  root?: CertificateRow;
}

async function findUsableCertificate(
  context: MemberContext,
  { subjectName, root }: Subject,
): Promise<CertificateRow | undefined> {
  const { database, clock, secret, orgId, userId } = context;
  const { renewalMargin } = policies[root ? 'signer' : 'root'];
  const table = signingCertificates;
  const [certificate] = await database
    .select()
    .from(table)
    .where(
      and(
        eq(table.orgId, orgId),
        root ? and(eq(table.userId, userId), eq(table.issuerId, root.id)) : isNull(table.userId),
        eq(table.subjectName, subjectName),
        eq(table.encryptionKeyId, getEncryptionKeyId(secret)),
        lte(table.notBefore, clock.now()),
        gt(table.notAfter, DateTime.fromJSDate(clock.now()).plus(renewalMargin).toJSDate()),
      ),
    )
    .orderBy(desc(table.notAfter))
    .limit(1);
  return certificate;
}

async function createCertificate(
  context: MemberContext,
  { subjectName, organisationName, root }: Subject,
): Promise<CertificateRow> {
  const { database, clock, secret, orgId, userId } = context;
  const now = DateTime.fromJSDate(clock.now());
  const validity = {
    notBefore: now.minus(BACKDATING).toJSDate(),
    notAfter: now.plus(policies[root ? 'signer' : 'root'].lifetime).toJSDate(),
  };
  const { certificatePem, privateKey } = await issueCertificate(
    { ...validity, organisationName, commonName: subjectName },
    root && { certificatePem: root.certificatePem, privateKey: decryptPrivateKey(secret, root) },
  );
  return getOnlyRow(
    await database
      .insert(signingCertificates)
      .values({
        ...validity,
        orgId,
        userId: root && userId,
        issuerId: root?.id,
        subjectName,
        certificatePem,
        encryptedPrivateKey: encryptPrivateKey(secret, privateKey, certificatePem),
        encryptionKeyId: getEncryptionKeyId(secret),
      })
      .returning(),
  );
}

async function findOrCreateCertificate(
  context: MemberContext,
  subject: Subject,
): Promise<CertificateRow> {
  const certificate = await findUsableCertificate(context, subject);
  if (certificate) return certificate;
  await acquireTransactionLock(context.database, `certificates:${context.orgId}`);
  // Another transaction may have issued it while this one waited for the lock.
  return (await findUsableCertificate(context, subject)) ?? createCertificate(context, subject);
}

/**
 * Returns the caller's key and certificates, within a transaction. A certificate is issued on first
 * use, and again when it nears expiry, its subject's name changes or the server's secret changes.
 */
export async function getSigningCredentials(
  context: MemberContext,
  signerName: string,
): Promise<{ certificateId: string; credentials: SigningCredentials }> {
  const { organisationName } = getOnlyRow(
    await context.database
      .select({ organisationName: organisations.name })
      .from(organisations)
      .where(eq(organisations.id, context.orgId)),
  );
  const root = await findOrCreateCertificate(context, {
    organisationName,
    subjectName: `Root CA: ${organisationName}`,
  });
  const certificate = await findOrCreateCertificate(context, {
    organisationName,
    subjectName: signerName,
    root,
  });
  return {
    certificateId: certificate.id,
    credentials: {
      privateKey: decryptPrivateKey(context.secret, certificate),
      certificate: convertPemToDer(certificate.certificatePem),
      rootCertificate: convertPemToDer(root.certificatePem),
    },
  };
}
