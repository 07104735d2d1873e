import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import decodeQrCode from 'jsqr';
import { describe, expect, it } from 'vitest';
import { markLayout } from '../../src/workers/signing/drawMark.ts';
import { requireSuccess } from '../support/client.ts';
import { createTestOrganisation, getDocument } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  addSignature,
  buildPdf,
  createSigningDocument,
  downloadCurrentFile,
  postSignature,
  renderCurrentPage,
} from './support.ts';

const server = await startTestServer();
const organisation = await createTestOrganisation(server);
const { member: owner, director } = organisation;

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
    const { qrCode } = markLayout;
    const qrBounds = findDarkBounds(page, box.left + qrCode.x * scale);
    const toPixelX = x => box.left + x * scale;
    const toPixelY = y => box.top + box.height - y * scale;
    const deviations = [
      bounds.left - (toPixelX(drawing.x) - inkRadius),
      bounds.top - (toPixelY(drawing.y + drawing.height) - inkRadius),
      (qrBounds.left + qrBounds.right) / 2 - toPixelX(qrCode.x + qrCode.size / 2),
      (qrBounds.top + qrBounds.bottom) / 2 - toPixelY(qrCode.y + qrCode.size / 2),
    ];
    expect(Math.max(...deviations.map(Math.abs))).toBeLessThanOrEqual(2);
  });

  it('has a QR code that reads as the verification address', async () => {
    const document = await createSigningDocument(organisation, [director]);
    await addSignature(director, document);

    const { data, width, height } = await renderCurrentPage(owner, document, 'full');

    const { signRequest } = await getDocument(owner, document.documentId);
    expect(decodeQrCode(data, width, height).data).toBe(signRequest.verificationUrl);
  });
});

describe('a stamp that repeats the mark', () => {
  const needsAppearances = { AcroForm: { Fields: [], NeedAppearances: true } };
  const certification = { Perms: { DocMDP: { Reference: [{ TransformParams: { P: 2 } }] } } };

  it.each([
    ['is added to a form that sets NeedAppearances', needsAppearances, ['Stamp', 'Widget']],
    [
      'is not added to such a form if it is certified',
      { ...needsAppearances, ...certification },
      ['Widget'],
    ],
    ['is not added to another form', { AcroForm: { Fields: [] } }, ['Widget']],
  ])('%s', async (_name, catalogEntries, expectedSubtypes) => {
    const bytes = await buildPdf((_page, { catalog, context }) => {
      for (const [key, value] of Object.entries(catalogEntries))
        catalog.set(PDFName.of(key), context.obj(value));
    });
    const document = await createSigningDocument(organisation, [director], { bytes });

    await addSignature(director, document);

    const pdf = await PDFDocument.load(await downloadCurrentFile(owner, document));
    const annotations = pdf
      .getPage(0)
      .node.Annots()
      .asArray()
      .map(ref => pdf.context.lookup(ref));
    expect(
      annotations.map(annotation => annotation.get(PDFName.of('Subtype')).decodeText()),
    ).toEqual(expectedSubtypes);
  });
});
