import { PDFDocument } from '@cantoo/pdf-lib';
import { describe, expect, it } from 'vitest';
import { createTestOrganisation, getDocument, uploadTestFile } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  addSignature,
  buildPdf,
  createSigningDocument,
  downloadCurrentFile,
  verifySignatures,
} from './support.ts';

const server = await startTestServer();
const organisation = await createTestOrganisation(server);
const { member: owner, director, minister, admin } = organisation;

async function createSignedPdf(bytes = undefined) {
  const document = await createSigningDocument(organisation, [admin], { bytes });
  await addSignature(admin, document, 3);
  return downloadCurrentFile(owner, document);
}

async function listPageContents(bytes) {
  return (await PDFDocument.load(bytes)).getPages().map(page =>
    page.node
      .Contents()
      .asArray()
      .map(reference => page.doc.context.lookup(reference).toString()),
  );
}

describe('signed versions', () => {
  it('extend a file that arrived signed, and keep every signature valid', async () => {
    const original = await createSignedPdf();
    const document = await createSigningDocument(organisation, [director, minister], {
      bytes: original,
    });

    await addSignature(director, document, 0);
    const firstVersion = await downloadCurrentFile(owner, document);
    await addSignature(minister, document, 1);
    const secondVersion = await downloadCurrentFile(owner, document);

    expect(firstVersion.subarray(0, original.length)).toEqual(original);
    expect(secondVersion.subarray(0, firstVersion.length)).toEqual(firstVersion);
    expect(await verifySignatures(secondVersion)).toMatchObject([
      { isValid: true },
      { isValid: true },
      { isValid: true, coversWholeFile: true },
    ]);
  });

  it.each([true, false])(
    'leave page content unchanged (useObjectStreams: %s)',
    async useObjectStreams => {
      const original = await buildPdf(page => page.drawText('Letter'), { useObjectStreams });

      expect(await listPageContents(await createSignedPdf(original))).toEqual(
        await listPageContents(original),
      );
    },
  );

  it('link to the true cross-reference table if startxref is slightly short', async () => {
    const text = (await buildPdf(() => {}, { useObjectStreams: false })).toString('latin1');
    const offset = Number(text.match(/startxref\s+(\d+)/)[1]);
    const original = Buffer.from(
      text.replace(/startxref\s+\d+/, `startxref\n${offset - 4}`),
      'latin1',
    );

    expect((await createSignedPdf(original)).toString('latin1')).toContain(`/Prev ${offset}`);
  });

  it('fail verification after a change of one byte', async () => {
    const signedPdf = await createSignedPdf();

    signedPdf[40] ^= 1;

    expect(await verifySignatures(signedPdf)).toMatchObject([{ isValid: false }]);
  });

  it('are kept beside the original, each at its own address', async () => {
    const document = await createSigningDocument(organisation, [director, minister]);
    await addSignature(director, document, 0);
    await addSignature(minister, document, 1);

    const { attachments } = await getDocument(owner, document.documentId);

    expect(new Set(attachments.map(file => file.fileUrl)).size).toBe(3);
    expect(attachments.filter(file => !file.isSuperseded)).toMatchObject([{ hasSignatures: true }]);
  });

  it('are recognised at upload', async () => {
    expect((await uploadTestFile(owner, 'signed.pdf', await createSignedPdf())).hasSignatures).toBe(
      true,
    );
    expect((await uploadTestFile(owner)).hasSignatures).toBe(false);
  });
});
