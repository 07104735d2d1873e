import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createPdf,
  createRegisteredDocument,
  createTestOrganisation,
  uploadTestFile,
} from '../support/factories.ts';
import { listNotifiedIds } from '../support/notifications.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  addSignature,
  buildPdf,
  createDocumentToSign,
  downloadCurrentFile,
  getCurrentFile,
  openSignRequest,
  postSignRequest,
} from './support.ts';

const server = await startTestServer();
const organisation = await createTestOrganisation(server);
const { member: owner, director } = organisation;

describe('the file to be signed', () => {
  it('can be photos, which become one PDF in the chosen order', async () => {
    async function uploadPhoto(width, height) {
      const photo = sharp({ create: { width, height, channels: 3, background: 'white' } });
      return (await uploadTestFile(owner, 'page.png', await photo.png().toBuffer())).id;
    }
    const [portraitId, landscapeId] = [await uploadPhoto(300, 400), await uploadPhoto(400, 300)];
    const { id: documentId } = await createRegisteredDocument(organisation, {
      fileIds: [portraitId, landscapeId],
    });

    const document = await openSignRequest(owner, { documentId }, [director], {
      fileIds: [landscapeId, portraitId],
    });
    await addSignature(director, document);

    expect(await getCurrentFile(owner, document)).toMatchObject({ name: 'page.pdf', pageCount: 2 });
    const pages = (await PDFDocument.load(await downloadCurrentFile(owner, document))).getPages();
    expect(pages.map(page => page.getWidth() > page.getHeight())).toEqual([true, false]);
  });

  it('is refused at upload if it needs a password', async () => {
    const bytes = await buildPdf((_page, pdf) =>
      pdf.encrypt({ userPassword: 'secret', ownerPassword: 'secret' }),
    );

    expect((await owner.upload('locked.pdf', bytes)).body.code).toBe('PDF_PASSWORD_REQUIRED');
  });

  const certifyAgainstChanges = (_page, { catalog, context }) =>
    catalog.set(
      PDFName.of('Perms'),
      context.obj({ DocMDP: { Reference: [{ TransformParams: { P: 1 } }] } }),
    );
  const createDamagedPdf = async () =>
    Buffer.from(
      (await buildPdf(() => {}, { useObjectStreams: false }))
        .toString('latin1')
        .replace(/startxref\s+\d+/, 'startxref\n3'),
      'latin1',
    );

  it.each([
    [
      'has an owner password',
      'PDF_ENCRYPTED',
      'letter.pdf',
      () => buildPdf((_page, pdf) => pdf.encrypt({ ownerPassword: 'secret' })),
    ],
    [
      'is certified against changes',
      'PDF_CERTIFIED',
      'letter.pdf',
      () => buildPdf(certifyAgainstChanges),
    ],
    ['has a damaged cross-reference offset', 'PDF_NOT_SIGNABLE', 'letter.pdf', createDamagedPdf],
    [
      'is neither a PDF nor a photo',
      'SIGNING_NEEDS_PDF',
      'letter.txt',
      () => Buffer.from('Dear Minister'),
    ],
  ])(
    'is refused before anyone is notified if it %s',
    async (_name, expectedCode, name, createBytes) => {
      const document = await createDocumentToSign(organisation, {
        name,
        bytes: await createBytes(),
      });

      expect((await postSignRequest(owner, document, [director])).body.code).toBe(expectedCode);
      expect(await listNotifiedIds(server, document, 'signature_requested')).toEqual([]);
    },
  );

  it('cannot be two PDFs', async () => {
    const fileIds = [
      (await uploadTestFile(owner)).id,
      (await uploadTestFile(owner, 'annex.pdf', await createPdf(2))).id,
    ];
    const { id: documentId } = await createRegisteredDocument(organisation, { fileIds });

    expect((await postSignRequest(owner, { documentId }, [director], { fileIds })).body.code).toBe(
      'SIGNING_NEEDS_PDF',
    );
  });
});
