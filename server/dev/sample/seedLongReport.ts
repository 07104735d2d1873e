import { Readable } from 'node:stream';
import { createDocument } from '../../src/modules/documents/createDocument.ts';
import { newDocumentSchema } from '../../src/modules/documents/schemas.ts';
import { uploadFile } from '../../src/modules/files/uploadFile.ts';
import { createDocx } from './docx.ts';
import type { SampleMinistry } from './seedMinistry.ts';

const TITLE = 'ບົດລາຍງານການສ້ອມແປງຊົນລະປະທານຫຼັງນ້ຳຖ້ວມ';
const PARAGRAPHS = [
  'ສາທາລະນະລັດ ປະຊາທິປະໄຕ ປະຊາຊົນລາວ',
  'ສັນຕິພາບ ເອກະລາດ ປະຊາທິປະໄຕ ເອກະພາບ ວັດທະນະຖາວອນ',
  TITLE,
  'ນ້ຳຖ້ວມໃນລະດູຝົນຜ່ານມາ ໄດ້ເຮັດໃຫ້ລະບົບຊົນລະປະທານ 12 ແຫ່ງ ໃນສາມເມືອງເສຍຫາຍ. ຄອງເໝືອງຖືກດິນເຈື່ອນຖົມຍາວ 8 ກິໂລແມັດ. ຊາວນາ 640 ຄອບຄົວ ຍັງບໍ່ມີນ້ຳສຳລັບເຮັດນາແຊງ.',
  'ຄະນະວິຊາການໄດ້ລົງກວດກາພາກສະໜາມເປັນເວລາຫ້າວັນ. ການເດີນທາງໄປບາງບ້ານຕ້ອງໃຊ້ເຮືອ. ນາຍບ້ານໄດ້ໃຫ້ການຮ່ວມມືເປັນຢ່າງດີ.',
  'ມາຮອດປັດຈຸບັນ ການສ້ອມແປງຊົນລະປະທານສຳເລັດແລ້ວ 7 ແຫ່ງ ໂດຍໃຊ້ງົບປະມານຂອງແຂວງ. ປະຊາຊົນໄດ້ປະກອບແຮງງານຂຸດລອກຄອງເໝືອງ. ຈັກສູບນ້ຳສອງໜ່ວຍຍັງລໍຖ້າອາໄຫຼ່.',
  'ຂໍສະເໜີໃຫ້ກະຊວງອະນຸມັດງົບປະມານເພີ່ມ 2,4 ຕື້ກີບ ເພື່ອສ້ອມແປງຊົນລະປະທານ 5 ແຫ່ງທີ່ຍັງເຫຼືອ ໃຫ້ທັນລະດູນາແຊງ.',
  'ເອກະສານຕົວຢ່າງ ສຳລັບການທົດລອງເທົ່ານັ້ນ.',
];

/** A Lao document with real text to search and summarise. The other Lao samples are scans. */
export async function seedLongReport(ministry: SampleMinistry): Promise<void> {
  ministry.setClock(0, '07:30');
  const context = ministry.getContext('secretariat');
  const file = await uploadFile(context, 'ບົດລາຍງານ.docx', Readable.from([createDocx(PARAGRAPHS)]));
  await createDocument(
    context,
    newDocumentSchema.parse({
      direction: 'incoming',
      title: TITLE,
      counterparty: 'ພະແນກກະສິກຳແຂວງຕົວຢ່າງ',
      isVisibleToAllUnits: true,
      fileIds: [file.id],
    }),
  );
}
