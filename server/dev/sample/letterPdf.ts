import { createRequire } from 'node:module';
import { Readable } from 'node:stream';
import { PDFDocument, PageSizes, StandardFonts, type PDFPage } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import type { MemberContext } from '../../src/context.ts';
import type { FileRow } from '../../src/modules/files/tables.ts';
import { uploadFile } from '../../src/modules/files/uploadFile.ts';

const laoFontPath = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-sans-lao/400Regular/NotoSansLao_400Regular.ttf',
);

const MARGIN = 64;
const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const TEXT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const SCAN_DPI = 170;
const POINTS_PER_PIXEL = 72 / SCAN_DPI;

const LAO_HEADING = 'ສາທາລະນະລັດ ປະຊາທິປະໄຕ ປະຊາຊົນລາວ\nສັນຕິພາບ ເອກະລາດ ປະຊາທິປະໄຕ ເອກະພາບ ວັດທະນະຖາວອນ';
const LAO_BODY = [
  'ອີງຕາມແຜນວຽກປະຈຳປີ ຂອງກະຊວງຕົວຢ່າງ ແລະ ຜົນການປຶກສາຫາລືຂອງບັນດາກົມທີ່ກ່ຽວຂ້ອງ.',
  'ຂໍໃຫ້ທຸກພາກສ່ວນ ກວດກາຂໍ້ມູນ, ປະກອບຄຳເຫັນ ແລະ ສົ່ງບົດລາຍງານໃຫ້ຫ້ອງການກະຊວງ ຕາມກຳນົດເວລາ. ຖ້າມີຂໍ້ຫຍຸ້ງຍາກ ໃຫ້ປະສານງານກັບພະແນກບໍລິຫານໂດຍກົງ.',
  'ດັ່ງນັ້ນ, ຈຶ່ງຮຽນມາຍັງທ່ານ ເພື່ອຊາບ ແລະ ພິຈາລະນາຕາມທາງຄວນດ້ວຍ.',
  'ເອກະສານຕົວຢ່າງ ສຳລັບການທົດລອງເທົ່ານັ້ນ.',
].join('\n\n');
const ENGLISH_BODY = [
  'This letter follows the annual work plan of the Sample Ministry and the consultation held with the departments concerned.',
  'Each unit is asked to check its figures, add its comments and send its report to the Cabinet by the due date. Questions go to the Planning Office.',
  'It is submitted for your information and consideration.',
  'This is a sample document for testing only.',
].join('\n\n');

/** Draws Lao text as an image, as on a scan, because pdf-lib cannot shape Lao. Returns the next `y`. */
async function drawLaoText(
  page: PDFPage,
  text: string,
  y: number,
  fontSize: number,
  align: 'left' | 'centre',
): Promise<number> {
  const { data, info } = await sharp({
    text: {
      text,
      align,
      font: `Noto Sans Lao ${fontSize}`,
      fontfile: laoFontPath,
      dpi: SCAN_DPI,
      width: Math.round(TEXT_WIDTH / POINTS_PER_PIXEL),
      spacing: 6,
    },
  })
    .negate()
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  const width = info.width * POINTS_PER_PIXEL;
  const height = info.height * POINTS_PER_PIXEL;
  const x = align === 'centre' ? (PAGE_WIDTH - width) / 2 : MARGIN;
  page.drawImage(await page.doc.embedJpg(new Uint8Array(data)), {
    x,
    y: y - height,
    width,
    height,
  });
  return y - height - 30;
}

async function drawEnglishLetter(page: PDFPage, title: string, y: number): Promise<void> {
  const font = await page.doc.embedFont(StandardFonts.TimesRoman);
  const boldFont = await page.doc.embedFont(StandardFonts.TimesRomanBold);
  page.drawText(title, {
    x: MARGIN,
    y: y - 15,
    size: 15,
    font: boldFont,
    maxWidth: TEXT_WIDTH,
    lineHeight: 20,
  });
  page.drawText(ENGLISH_BODY, {
    x: MARGIN,
    y: y - 60,
    size: 12,
    font,
    maxWidth: TEXT_WIDTH,
    lineHeight: 18,
  });
}

function isLaoText(text: string): boolean {
  return /\p{sc=Lao}/u.test(text);
}

/** Returns a PDF letter, in Lao if `title` is Lao and otherwise in English. */
export async function createSampleLetter(title: string, pageCount = 1): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const page = pdf.addPage(PageSizes.A4);
    const y = await drawLaoText(page, LAO_HEADING, PAGE_HEIGHT - MARGIN, 12, 'centre');
    if (isLaoText(title))
      await drawLaoText(
        page,
        LAO_BODY,
        await drawLaoText(page, title, y, 15, 'centre'),
        12,
        'left',
      );
    else await drawEnglishLetter(page, title, y);
  }
  return pdf.save();
}

export async function uploadSampleLetter(
  context: MemberContext,
  title: string,
  pageCount = 1,
): Promise<FileRow> {
  const name = isLaoText(title) ? title : title.toLowerCase().split(/\W+/).slice(0, 4).join('-');
  return uploadFile(
    context,
    `${name}.pdf`,
    Readable.from([await createSampleLetter(title, pageCount)]),
  );
}
