import sharp from 'sharp';

export const LAO_LETTER = [
  'ສາທາລະນະລັດ ປະຊາທິປະໄຕ ປະຊາຊົນລາວ',
  'ພະແນກໂຍທາທິການ ແລະ ຂົນສົ່ງ',
  'ເລກທີ 482/ຍທຂ',
  'ວັນທີ 14 ມັງກອນ 2027',
  'ເລື່ອງ: ຂໍງົບປະມານສ້ອມແປງຂົວ',
  'ອີງຕາມແຜນວຽກປະຈຳປີ ຂອງແຂວງ.',
  'ຂົວໄດ້ຮັບຄວາມເສຍຫາຍຈາກໄພພິບັດ ໃນລະດູຝົນ.',
  'ດັ່ງນັ້ນ, ຈຶ່ງຮຽນມາຍັງທ່ານ ເພື່ອພິຈາລະນາ.',
];

export const ENGLISH_LETTER = [
  'Regional Water Association',
  'Ref: 57/RWA',
  'Date: 9 February 2027',
  'Subject: Invitation to the annual forum',
  'Dear Director,',
  'We would welcome a speaker on irrigation.',
];

const FONT = { font: 'Noto Sans Lao 32', fontfile: 'assets/fonts/NotoSansLao-Regular.ttf' };
const MARGIN = 110;
const SKEW_DEGREES = 2;

/** How a camera stores an upright scene under each EXIF orientation: mirrored first, then turned. */
const storedTransforms = {
  1: { angle: 0, isMirrored: false },
  2: { angle: 0, isMirrored: true },
  3: { angle: 180, isMirrored: false },
  4: { angle: 180, isMirrored: true },
  5: { angle: 270, isMirrored: true },
  6: { angle: 270, isMirrored: false },
  7: { angle: 90, isMirrored: true },
  8: { angle: 90, isMirrored: false },
};

/** A slightly skewed JPEG of `lines`, in the form that `pickFiles` takes. `angle` turns it untagged. */
export async function createLetterPhoto(lines, { orientation = 1, angle = 0, height = 1300 } = {}) {
  const text = await sharp({ text: { ...FONT, text: lines.join('\n'), spacing: 22, rgba: true } })
    .png()
    .toBuffer();
  const page = await sharp({ create: { width: 1000, height, channels: 3, background: 'ivory' } })
    .composite([{ input: text, left: MARGIN, top: MARGIN }])
    .png()
    .toBuffer();
  const scene = await sharp(page).rotate(SKEW_DEGREES, { background: 'tan' }).toBuffer();
  const stored = storedTransforms[orientation];
  const buffer = await sharp(scene)
    .flop(stored.isMirrored)
    .rotate(stored.angle + angle)
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}
