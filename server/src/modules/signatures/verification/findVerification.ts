import { and, desc, eq, gt, inArray } from 'drizzle-orm';
import type { AppContext } from '../../../context.ts';
import { documents, type DocumentRow } from '../../documents/tables.ts';
import { organisations } from '../../organisations/tables.ts';
import { listFileSignatures, type FileSignature } from '../signRequestQueries.ts';
import { signingCertificates, signRequests, type SignRequestRow } from '../tables.ts';

export type Standing = 'complete' | 'in_progress' | 'incomplete' | 'withdrawn';

/** Everything that the public page may use. It holds nothing of the document's title or content. */
export interface Verification {
  organisationName: string;
  timeZone: string;
  standing: Standing;
  signatures: FileSignature[];
  rootCertificatePems: string[];
}

function getStanding(request: SignRequestRow, document: Pick<DocumentRow, 'rejectedAt'>): Standing {
  if (request.voidedAt || document.rejectedAt) return 'withdrawn';
  if (request.status === 'completed') return 'complete';
  return request.status === 'open' ? 'in_progress' : 'incomplete';
}

/** Returns null unless a signature carries `verificationCode`. */
export async function findVerification(
  context: AppContext,
  verificationCode: string,
): Promise<Verification | null> {
  const { database } = context;
  const [row] = await database
    .select({
      request: signRequests,
      document: { id: documents.id, rejectedAt: documents.rejectedAt },
      organisationName: organisations.name,
      timeZone: organisations.timeZone,
    })
    .from(signRequests)
    .innerJoin(documents, eq(documents.id, signRequests.documentId))
    .innerJoin(organisations, eq(organisations.id, documents.orgId))
    .where(
      and(eq(signRequests.verificationCode, verificationCode), gt(signRequests.signedCount, 0)),
    )
    .orderBy(desc(signRequests.round))
    .limit(1);
  if (!row) return null;

  const signatures = await listFileSignatures(context, verificationCode);
  const rootCertificates = await database
    .select({ pem: signingCertificates.certificatePem })
    .from(signingCertificates)
    .where(
      inArray(
        signingCertificates.id,
        signatures.map(signature => signature.rootCertificateId),
      ),
    )
    .orderBy(signingCertificates.notBefore);
  return {
    organisationName: row.organisationName,
    timeZone: row.timeZone,
    standing: getStanding(row.request, row.document),
    signatures,
    rootCertificatePems: rootCertificates.map(certificate => certificate.pem),
  };
}
