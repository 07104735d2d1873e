import { X509Certificate } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClient, requireSuccess } from '../support/client.ts';
import { createTestMember, createTestOrganisation, getDocument } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  addSignature,
  createSigningDocument,
  downloadCurrentFile,
  getSha256,
  postDecline,
  verifySignatures,
} from './support.ts';

const server = await startTestServer();
const organisation = await createTestOrganisation(server, 'Ministry of Tests');
const { member: owner, director, minister } = organisation;
const visitor = createClient(server);

/** A document that `firstSigner` has signed and that waits for the minister. */
async function createPartlySignedDocument(firstSigner = director) {
  const document = await createSigningDocument(organisation, [firstSigner, minister], {
    title: 'Confidential title',
    name: 'confidential-name.pdf',
  });
  await addSignature(firstSigner, document);
  const { signRequest } = await getDocument(owner, document.documentId);
  return { ...document, path: new URL(signRequest.verificationUrl).pathname };
}

const getPageHtml = async ({ path }) => (await visitor.get(path)).bytes.toString();

describe('the public page', () => {
  it('names the organisation and who has signed', async () => {
    const html = await getPageHtml(await createPartlySignedDocument());

    expect(html).toContain('Ministry of Tests');
    expect(html).toContain('Director');
  });

  it('shows no title, file name or pending signer', async () => {
    expect(await getPageHtml(await createPartlySignedDocument())).not.toMatch(
      /confidential|Minister\b/i,
    );
  });

  it("escapes a signer's name", async () => {
    const signer = await createTestMember(server, {
      orgId: organisation.orgId,
      unitId: organisation.unitIds.finance,
      displayName: '<img src=x>',
    });

    expect(await getPageHtml(await createPartlySignedDocument(signer))).not.toContain('<img');
  });

  it.each([
    ['Signing is not finished', () => {}],
    ['Fully signed', document => addSignature(minister, document, 1)],
    [
      'Signing was cancelled',
      ({ documentId }) => requireSuccess(owner.post(`/documents/${documentId}/cancel-signing`)),
    ],
    ['no longer stand', document => requireSuccess(postDecline(minister, document))],
  ])('says "%s" when that is so', async (expectedText, changeState) => {
    const document = await createPartlySignedDocument();

    await changeState(document);

    expect(await getPageHtml(document)).toContain(expectedText);
  });

  it('does not restore signatures when a rejected document is revised', async () => {
    const document = await createPartlySignedDocument();
    await requireSuccess(postDecline(minister, document));

    await requireSuccess(owner.post(`/documents/${document.documentId}/revise`));

    expect(await getPageHtml(document)).toContain('no longer stand');
  });

  it('holds the hash of each signed version in order', async () => {
    const document = await createPartlySignedDocument();
    const firstHash = getSha256(await downloadCurrentFile(owner, document));
    await addSignature(minister, document, 1);
    const secondHash = getSha256(await downloadCurrentFile(owner, document));

    expect(await getPageHtml(document)).toContain(`data-hashes="${firstHash} ${secondHash}"`);
  });

  it.each(['unknown', '%00'])('answers 404 with a page for the code "%s"', async code => {
    const { status, bytes } = await visitor.get(`/verify/${code}`);

    expect(status).toBe(404);
    expect(bytes.toString()).toContain('No signature has this address');
  });

  it("offers the root certificate that issued the signer's", async () => {
    const document = await createPartlySignedDocument();
    const [{ certificates }] = await verifySignatures(await downloadCurrentFile(owner, document));

    const root = new X509Certificate((await visitor.get(`${document.path}/root.crt`)).bytes);

    const certificate = certificates.map(der => new X509Certificate(der)).find(({ ca }) => !ca);
    expect(certificate.subject).toContain('CN=Director');
    expect(certificate.checkIssued(root) && certificate.verify(root.publicKey)).toBe(true);
  });
});
