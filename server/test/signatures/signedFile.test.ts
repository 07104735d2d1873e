import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { eq } from 'drizzle-orm';
import decodeQrCode from 'jsqr';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { notifications } from '../../src/modules/notifications/tables.ts';
import { markLayout } from '../../src/workers/signing/drawMark.ts';
import { requireSuccess } from '../support/client.ts';
import {
  createPdf,
  createRegisteredDocument,
  createTestOrganisation,
  getDocument,
  uploadTestFile,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  addSignature,
  createDocumentWithFile,
  createSigningDocument,
  downloadCurrentFile,
  getCurrentFile,
  openSignRequest,
  postSignature,
  postSignRequest,
  renderCurrentPage,
  verifySignatures,
} from './support.ts';

const server = await startTestServer();
const organisation = await createTestOrganisation(server);
const { member: owner, director, minister, admin } = organisation;

async function buildPdf(editPdf, saveOptions = {}) {
  const pdf = await PDFDocument.create();
  editPdf(pdf.addPage([600, 800]), pdf);
  return Buffer.from(await pdf.save(saveOptions));
}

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

/** Returns the bounds of the dark pixels in the columns from `fromX`. */
function findDarkBounds({ data, width, height }, fromX) {
  const bounds = { left: width, top: height, right: 0, bottom: 0 };
  for (let y = 0; y < height; y += 1) {
    for (let x = Math.round(fromX); x < width; x += 1) {
      if (data[(y * width + x) * 4] > 128) continue;
      bounds.left = Math.min(bounds.left, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.right = Math.max(bounds.right, x + 1);
      bounds.bottom = Math.max(bounds.bottom, y + 1);
    }
  }
  return bounds;
}

const setRotation = (page, degrees) =>
  page.node.set(PDFName.of('Rotate'), page.doc.context.obj(degrees));

describe('the mark', () => {
  it.each([
    ['an upright page', () => {}],
    ...[90, 180, 270, -90].map(degrees => [
      `a page rotated ${degrees}°`,
      page => setRotation(page, degrees),
    ]),
    ['an offset CropBox', page => page.setCropBox(100, 150, 400, 500)],
    ['a CropBox that exceeds the MediaBox', page => page.setCropBox(-100, 100, 900, 900)],
    ['an offset MediaBox', page => page.setMediaBox(-200, 300, 600, 800)],
    [
      'a rotated page with an offset CropBox',
      page => {
        page.setCropBox(100, 150, 400, 500);
        setRotation(page, 270);
      },
    ],
    [
      'a MediaBox inherited from /Pages',
      (page, pdf) => {
        page.node.delete(PDFName.of('MediaBox'));
        pdf.catalog.Pages().set(PDFName.of('MediaBox'), pdf.context.obj([0, 0, 420, 595]));
      },
    ],
    ['mixed page sizes', (_page, pdf) => pdf.insertPage(0, [842, 595])],
  ])('is upright and within 2 px of its placement on %s', async (_name, editPdf) => {
    const document = await createSigningDocument(organisation, [director], {
      bytes: await buildPdf(editPdf),
    });
    const { width, height } = await renderCurrentPage(owner, document);
    const box = { left: 150, top: 220, width: 600, height: 300 };
    const placement = {
      pageNumber: 1,
      x: box.left / width,
      y: box.top / height,
      width: box.width / width,
      height: box.height / height,
    };
    // The diagonal spans the drawing's box, so it sets the left and top of the dark pixels.
    const { drawing } = markLayout;
    const strokes = [
      [
        { x: 0, y: 0 },
        { x: drawing.width, y: drawing.height },
      ],
    ];

    await requireSuccess(postSignature(director, document, { placement, strokes }));

    const page = await renderCurrentPage(owner, document);
    const scale = box.width / markLayout.width;
    const inkRadius = 0.7 * scale;
    const bounds = findDarkBounds(page, 0);
    expect(Math.abs(bounds.left - (box.left + drawing.x * scale - inkRadius))).toBeLessThanOrEqual(
      2,
    );
    expect(
      Math.abs(
        bounds.top - (box.top + box.height - (drawing.y + drawing.height) * scale - inkRadius),
      ),
    ).toBeLessThanOrEqual(2);
    const qrBounds = findDarkBounds(page, box.left + markLayout.qrCode.x * scale);
    const qrCentre = markLayout.qrCode.size / 2;
    expect(
      Math.abs(
        (qrBounds.left + qrBounds.right) / 2 -
          (box.left + (markLayout.qrCode.x + qrCentre) * scale),
      ),
    ).toBeLessThanOrEqual(2);
    expect(
      Math.abs(
        (qrBounds.top + qrBounds.bottom) / 2 -
          (box.top + box.height - (markLayout.qrCode.y + qrCentre) * scale),
      ),
    ).toBeLessThanOrEqual(2);
  });

  it('has a QR code that reads as the verification address', async () => {
    const document = await createSigningDocument(organisation, [director]);
    await addSignature(director, document);

    const { data, width, height } = await renderCurrentPage(owner, document, 'full');

    const { signRequest } = await getDocument(owner, document.documentId);
    expect(decodeQrCode(data, width, height).data).toBe(signRequest.verificationUrl);
  });
});

describe('the file to be signed', () => {
  it('can be photos, which become one PDF in the chosen order', async () => {
    const uploadPhoto = async (width, height) =>
      (
        await uploadTestFile(
          owner,
          'page.png',
          await sharp({ create: { width, height, channels: 3, background: 'white' } })
            .png()
            .toBuffer(),
        )
      ).id;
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
      const document = await createDocumentWithFile(organisation, {
        name,
        bytes: await createBytes(),
      });

      expect((await postSignRequest(owner, document, [director])).body.code).toBe(expectedCode);
      expect(
        await server.database
          .select()
          .from(notifications)
          .where(eq(notifications.documentId, document.documentId))
          .orderBy(notifications.kind),
      ).toMatchObject([{ kind: 'draft_received' }, { kind: 'draft_registered' }]);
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
