import { createPrivateKey, X509Certificate } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/transaction.ts';
import { loadMemberContext } from '../../src/modules/organisations/memberContext.ts';
import { getSigningCredentials } from '../../src/modules/signatures/certificateAuthority.ts';
import { decryptPrivateKey } from '../../src/modules/signatures/keyEncryption.ts';
import { signingCertificates } from '../../src/modules/signatures/tables.ts';
import { createTestOrganisation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const organisation = await createTestOrganisation(server);

describe('certificates', () => {
  async function getCredentials(
    { orgId, director },
    { signerName = 'Director', ...overrides } = {},
  ) {
    const context = await loadMemberContext(
      { ...server.context, ...overrides },
      orgId,
      director.userId,
    );
    const { certificateId, credentials } = await runInTransaction(context, context =>
      getSigningCredentials(context, signerName),
    );
    return {
      certificateId,
      certificate: new X509Certificate(credentials.certificate),
      root: new X509Certificate(credentials.rootCertificate),
    };
  }

  it('are issued once to concurrent first requests', async () => {
    const newOrganisation = await createTestOrganisation(server);

    const [first, second] = await Promise.all([
      getCredentials(newOrganisation),
      getCredentials(newOrganisation),
    ]);

    expect(second.certificateId).toBe(first.certificateId);
  });

  it('have a separate root for each organisation', async () => {
    const { certificate } = await getCredentials(organisation);
    const { root: otherRoot } = await getCredentials(await createTestOrganisation(server));

    expect(certificate.verify(otherRoot.publicKey)).toBe(false);
  });

  it.each([6, 21])('are renewed before they expire, %i years on', async years => {
    const newOrganisation = await createTestOrganisation(server);
    await getCredentials(newOrganisation);
    const later = DateTime.now().plus({ years });
    server.clock.set(later.toJSDate());

    const { certificate, root } = await getCredentials(newOrganisation);

    expect(Date.parse(certificate.validTo)).toBeGreaterThan(later.plus({ years: 5 }).toMillis());
    expect(Date.parse(root.validTo)).toBeGreaterThanOrEqual(Date.parse(certificate.validTo));
  });

  it('follow a change of name', async () => {
    expect(
      (await getCredentials(organisation, { signerName: 'ນາງ ນ້ຳທິບ' })).certificate.subject,
    ).toContain('CN=ນາງ ນ້ຳທິບ');
  });

  it("are issued anew after a change of the server's secret", async () => {
    const { root } = await getCredentials(organisation);

    const renewed = await getCredentials(organisation, {
      secret: 'another-secret-of-at-least-32-characters',
    });

    expect(renewed.root.fingerprint256).not.toBe(root.fingerprint256);
  });

  it("have private keys that only the server's secret opens", async () => {
    const { certificateId } = await getCredentials(organisation);

    const [row] = await server.database
      .select()
      .from(signingCertificates)
      .where(eq(signingCertificates.id, certificateId));

    expect(() =>
      createPrivateKey({
        key: Buffer.from(row.encryptedPrivateKey, 'base64'),
        format: 'der',
        type: 'pkcs8',
      }),
    ).toThrow();
    expect(() => decryptPrivateKey('another secret', row)).toThrow();
  });
});
