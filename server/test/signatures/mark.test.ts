import { PDFName } from '@cantoo/pdf-lib';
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
