import { extractLetterFields } from '../../src/services/ocr/letterFields';

it.each([
  ['ກະຊວງການເງິນ\tເລກທີ 0482 /ກງ.ຫກ', '0482/ກງ.ຫກ'],
  ['ເລກທີ: ໔໘໒/ຍທຂ.', '482/ຍທຂ'],
  ['Ref. No. 57/RWA', '57/RWA'],
  ['Our ref: UN/2027/14', 'UN/2027/14'],
])('finds the number in %s', (text, senderRefNo) => {
  expect(extractLetterFields(text).senderRefNo).toBe(senderRefNo);
});

it.each([
  'ນະຄອນຫຼວງວຽງຈັນ, ວັນທີ 4 ກຸມພາ 2027',
  'ວັນທີ 04 ເດືອນກຸມພາ ປີ 2027',
  'ວັນທີ ໐໔/໐໒/໒໐໒໗',
  'ລົງວັນທີ 4.2.2027',
  'Vientiane, 4th February 2027',
  'Date: 04 FEB 2027',
  'February 4, 2027',
])('finds the date in %s', text => {
  expect(extractLetterFields(text).senderDate).toBe('2027-02-04');
});

it.each([
  ['ເລື່ອງ: ຂໍງົບປະມານ.', 'ຂໍງົບປະມານ'],
  ['ຂໍ້ຕົກລົງ\nວ່າດ້ວຍການແຕ່ງຕັ້ງ', 'ວ່າດ້ວຍການແຕ່ງຕັ້ງ'],
  ['Dear Director,\nRe: Annual forum', 'Annual forum'],
])('finds the subject in %s', (text, title) => {
  expect(extractLetterFields(text).title).toBe(title);
});

it('suggests no date that the calendar lacks', () => {
  expect(extractLetterFields('ວັນທີ 31/02/2027').senderDate).toBeUndefined();
});

it('ignores the number and date of a cited document', () => {
  expect(extractLetterFields('- ອີງຕາມດຳລັດ ເລກທີ 12/ລບ, ລົງວັນທີ 3 ມີນາ 2020')).toEqual({});
});

it('takes no subject from a wrapped citation', () => {
  expect(extractLetterFields('ອີງຕາມກົດໝາຍ\nວ່າດ້ວຍງົບປະມານ').title).toBeUndefined();
});
