import { Readable } from 'node:stream';
import { PDFDocument } from '@cantoo/pdf-lib';
import contentDisposition from 'content-disposition';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { limits } from '../../src/limits.ts';
import {
  createPdf,
  createTestDocument,
  createTestOrganisation,
  getDocument,
  uploadTestFile,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { secretariat } = await createTestOrganisation(server);

async function attachFile(name, bytes) {
  const file = await uploadTestFile(secretariat, name, bytes);
  const { id } = await createTestDocument(secretariat, { fileIds: [file.id] });
  return { ...file, documentId: id, path: `/documents/${id}/files/${file.id}` };
}

async function createEncryptedPdf(passwords) {
  const pdf = await PDFDocument.load(await createPdf());
  pdf.encrypt(passwords);
  return pdf.save();
}

function createBlankImage(width, height, background = 'white') {
  return sharp({ create: { width, height, channels: 3, background }, limitInputPixels: false });
}

describe('download', () => {
  it.each(['ແຈ້ງການ ເລກທີ 12’ຫວ.pdf', 'ບົດລາຍງານ 100% #1.pdf'])(
    'keeps the bytes and the name of %s',
    async name => {
      const bytes = await createPdf();
      const { path } = await attachFile(name, bytes);

      const response = await secretariat.get(path);

      expect(response.bytes.equals(bytes)).toBe(true);
      expect(
        contentDisposition.parse(response.headers['content-disposition']).parameters.filename,
      ).toBe(name);
    },
  );

  it.each([
    ['page.html', '<html><body>Text</body></html>'],
    ['logo.svg', '<svg xmlns="http://www.w3.org/2000/svg"></svg>'],
  ])('serves %s only as a download', async (name, text) => {
    const { path } = await attachFile(name, Buffer.from(text));

    expect((await secretariat.get(path)).headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment/),
      'x-content-type-options': 'nosniff',
    });
  });

  it('keeps a replaced file as an earlier version', async () => {
    const oldFile = await attachFile('old.pdf');
    const newFile = await uploadTestFile(secretariat, 'new.pdf');

    await secretariat.put(`/documents/${oldFile.documentId}`, {
      direction: 'internal',
      title: 'Letter',
      revision: 1,
      fileIds: [newFile.id],
    });

    expect((await getDocument(secretariat, oldFile.documentId)).attachments).toMatchObject([
      { name: 'old.pdf', isSuperseded: true },
      { name: 'new.pdf', isSuperseded: false },
    ]);
  });
});

describe('page images', () => {
  it('renders a page of a PDF', async () => {
    const { path } = await attachFile('letter.pdf', await createPdf(2));

    const image = sharp((await secretariat.get(`${path}/pages/2`)).bytes);

    expect(await image.metadata()).toMatchObject({ format: 'webp', width: 1240 });
    expect((await image.stats()).channels[0].min).toBeLessThan(50);
  });

  it('answers 404 past the last page', async () => {
    const { path } = await attachFile('letter.pdf', await createPdf(2));

    expect((await secretariat.get(`${path}/pages/3`)).status).toBe(404);
  });

  it('renders a PDF that has only an owner password', async () => {
    const { path } = await attachFile(
      'locked.pdf',
      await createEncryptedPdf({ ownerPassword: 'owner' }),
    );

    expect((await secretariat.get(`${path}/pages/1`)).status).toBe(200);
  });
});

describe('photos', () => {
  // The stored corner that each EXIF orientation displays at the top left.
  const markCorners = [
    'northwest',
    'northeast',
    'southeast',
    'southwest',
    'northwest',
    'southwest',
    'southeast',
    'northeast',
  ];

  it.each([1, 2, 3, 4, 5, 6, 7, 8])('stores EXIF orientation %i upright', async orientation => {
    const mark = await createBlankImage(16, 16, 'black').png().toBuffer();
    const photo = await (orientation <= 4 ? createBlankImage(96, 48) : createBlankImage(48, 96))
      .composite([{ input: mark, gravity: markCorners[orientation - 1] }])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const { path } = await attachFile('photo.jpg', photo);

    const { data, info } = await sharp((await secretariat.get(path)).bytes)
      .raw()
      .toBuffer({ resolveWithObject: true });

    expect(info).toMatchObject({ width: 96, height: 48 });
    expect(data[0]).toBeLessThan(50);
  });

  it('removes location metadata', async () => {
    const photo = await createBlankImage(32, 32)
      .withExif({ IFD3: { GPSLatitude: '17/1 58/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { path } = await attachFile('photo.jpg', photo);

    expect((await sharp((await secretariat.get(path)).bytes).metadata()).exif).toBeUndefined();
  });
});

describe('refusals', () => {
  function createOversizedDocx() {
    const contentTypes =
      '<Types><Override ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>';
    return zipSync(
      {
        '[Content_Types].xml': Buffer.from(contentTypes),
        'word/document.xml': new Uint8Array(limits.unzippedBytes),
      },
      { level: 1 },
    );
  }

  it.each([
    ['HEIC_UNSUPPORTED', 'photo.jpg', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['FILE_EMPTY', 'empty.pdf', () => Buffer.alloc(0)],
    ['FILE_TOO_LARGE', 'large.bin', () => Buffer.alloc(limits.fileBytes + 1)],
    ['FILE_DAMAGED', 'broken.pdf', () => Buffer.from('%PDF-1.7 and nothing else')],
    ['FILE_DAMAGED', 'text.jpg', () => Buffer.from('not an image')],
    [
      'PDF_PASSWORD_REQUIRED',
      'secret.pdf',
      () => createEncryptedPdf({ userPassword: 'user', ownerPassword: 'owner' }),
    ],
    ['PDF_TOO_MANY_PAGES', 'long.pdf', () => createPdf(limits.pdfPageCount + 1)],
    ['IMAGE_TOO_LARGE', 'huge.jpg', () => createBlankImage(10_000, 10_001).jpeg().toBuffer()],
    ['ARCHIVE_TOO_LARGE', 'large.docx', createOversizedDocx],
  ])('answers %s for %s', async (expectedCode, name, createBytes) => {
    expect((await secretariat.upload(name, await createBytes())).body.code).toBe(expectedCode);
  });

  it('refuses an oversized body that declares no length', async () => {
    const body = Readable.from([Buffer.alloc(limits.fileBytes), Buffer.alloc(1)]);

    const response = await secretariat.send('POST', '/files?name=large.bin', body, {
      'content-type': 'application/octet-stream',
    });

    expect(response.body.code).toBe('FILE_TOO_LARGE');
  });

  it('accepts a file exactly at the limit', async () => {
    expect(
      (await secretariat.upload('large.bin', Buffer.alloc(limits.fileBytes))).body.sizeBytes,
    ).toBe(limits.fileBytes);
  });
});

it('closes the spooled file if storage fails before reading it', async () => {
  const write = vi.spyOn(server.dependencies.fileStorage, 'write');
  write.mockRejectedValueOnce(new Error('ENOSPC'));

  await secretariat.upload('note.txt', 'Text');

  const [, content] = write.mock.lastCall;
  expect(content.destroyed).toBe(true);
});
