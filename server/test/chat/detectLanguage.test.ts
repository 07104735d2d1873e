import { expect, it } from 'vitest';
import { detectLanguage } from '../../src/modules/chat/detectLanguage.ts';

it.each([
  ['ສົ່ງໃຫ້ແລ້ວເດີ', 'lo'],
  ['ກະລຸນາສົ່ງ file Excel ມາແດ່', 'lo'],
  ['ເບິ່ງ https://example.la/reports/annual-budget-2027', 'lo'],
  ['ส่งให้แล้วครับ', 'th'],
  ['请发送 PDF', 'zh'],
  ['Tôi đã gửi rồi', 'vi'],
  ['Tôi đã gửi rồi'.normalize('NFD'), 'vi'],
  ['anh gui bao cao cho em nhe', 'vi'],
  ['Please ask Nguyễn Thị Hằng for the file', 'en'],
  ['Meeting moved, see ນ້ອຍ tomorrow', 'en'],
  ['OK', 'en'],
  ['10:30 👍', null],
  ['໑໒໓', null],
])('detects %s as %s', (text, expected) => {
  expect(detectLanguage(text)).toBe(expected);
});
