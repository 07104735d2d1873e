import type { Language } from '../../src/schemas.ts';

/** The text of the sample conversations, in each language. The fake translator knows only these. */
export const samplePhrases = {
  agenda: {
    lo: 'ມື້ອື່ນພວກເຮົາຈະປະຊຸມເລື່ອງງົບປະມານ.',
    en: 'Tomorrow we will meet about the budget.',
    th: 'พรุ่งนี้เราจะประชุมเรื่องงบประมาณ',
    vi: 'Ngày mai chúng ta sẽ họp về ngân sách.',
    zh: '明天我们开会讨论预算。',
  },
  checkReport: {
    lo: 'ກະລຸນາກວດບົດລາຍງານກ່ອນກອງປະຊຸມ.',
    en: 'Please check the report before the meeting.',
    th: 'กรุณาตรวจรายงานก่อนการประชุม',
    vi: 'Vui lòng kiểm tra báo cáo trước cuộc họp.',
    zh: '请在会议前查看报告。',
  },
  figures: {
    lo: 'ຂອບໃຈ. ຕົວເລກໃນໜ້າ 2 ຖືກຕ້ອງແລ້ວ.',
    en: 'Thank you. The figures on page 2 look right.',
    th: 'ขอบคุณ ตัวเลขในหน้า 2 ถูกต้องแล้ว',
    vi: 'Cảm ơn. Số liệu ở trang 2 đúng rồi.',
    zh: '谢谢。第2页的数字没有问题。',
  },
  joining: {
    lo: 'ຂ້ອຍຈະເຂົ້າຮ່ວມຕອນເກົ້າໂມງ.',
    en: 'I will join at nine.',
    th: 'ฉันจะเข้าร่วมตอนเก้าโมง',
    vi: 'Tôi sẽ tham gia lúc chín giờ.',
    zh: '我九点参加。',
  },
  letter: {
    lo: 'ໜັງສືສະບັບນີ້ມາຮອດແລ້ວ.',
    en: 'This letter has arrived.',
    th: 'หนังสือฉบับนี้มาถึงแล้ว',
    vi: 'Công văn này đã đến.',
    zh: '这封公函已经到了。',
  },
  thanks: {
    lo: 'ຂອບໃຈຫຼາຍໆ.',
    en: 'Thank you very much.',
    th: 'ขอบคุณมาก',
    vi: 'Cảm ơn rất nhiều.',
    zh: '非常感谢。',
  },
  tables: {
    lo: 'ຕາຕະລາງສະຖິຕິແລ້ວຫຼືຍັງ?',
    en: 'Are the statistics tables ready?',
    th: 'ตารางสถิติเสร็จหรือยัง',
    vi: 'Các bảng thống kê đã xong chưa?',
    zh: '统计表做好了吗？',
  },
} satisfies Record<string, Record<Language, string>>;
