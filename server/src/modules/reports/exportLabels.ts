import type { Language } from '../../schemas.ts';

const labels = {
  month: { en: 'Month', lo: 'ເດືອນ', th: 'เดือน', vi: 'Tháng', zh: '月份' },
  unit: { en: 'Unit', lo: 'ໜ່ວຍງານ', th: 'หน่วยงาน', vi: 'Đơn vị', zh: '单位' },
  name: { en: 'Name', lo: 'ຊື່', th: 'ชื่อ', vi: 'Họ tên', zh: '姓名' },
  documentsProcessed: {
    en: 'Documents processed',
    lo: 'ເອກະສານທີ່ດຳເນີນການແລ້ວ',
    th: 'เอกสารที่ดำเนินการแล้ว',
    vi: 'Văn bản đã xử lý',
    zh: '已处理文件',
  },
  averageApprovalDays: {
    en: 'Average approval days',
    lo: 'ມື້ອະນຸມັດສະເລ່ຍ',
    th: 'วันอนุมัติเฉลี่ย',
    vi: 'Số ngày duyệt trung bình',
    zh: '平均审批天数',
  },
  onTimeRate: {
    en: 'On-time rate (%)',
    lo: 'ອັດຕາທັນກຳນົດ (%)',
    th: 'อัตราทันกำหนด (%)',
    vi: 'Tỷ lệ đúng hạn (%)',
    zh: '按时完成率 (%)',
  },
  attendanceRate: {
    en: 'Attendance rate (%)',
    lo: 'ອັດຕາມາວຽກ (%)',
    th: 'อัตราการมาทำงาน (%)',
    vi: 'Tỷ lệ chuyên cần (%)',
    zh: '出勤率 (%)',
  },
  noData: { en: 'No data', lo: 'ບໍ່ມີຂໍ້ມູນ', th: 'ไม่มีข้อมูล', vi: 'Không có dữ liệu', zh: '无数据' },
  overdue: {
    en: 'Overdue documents',
    lo: 'ເອກະສານກາຍກຳນົດ',
    th: 'เอกสารเกินกำหนด',
    vi: 'Văn bản quá hạn',
    zh: '逾期文件',
  },
  refNo: { en: 'Number', lo: 'ເລກທີ', th: 'เลขที่', vi: 'Số', zh: '文号' },
  title: { en: 'Title', lo: 'ເລື່ອງ', th: 'เรื่อง', vi: 'Trích yếu', zh: '标题' },
  overdueDays: {
    en: 'Days overdue',
    lo: 'ມື້ກາຍກຳນົດ',
    th: 'วันที่เกินกำหนด',
    vi: 'Số ngày quá hạn',
    zh: '逾期天数',
  },
  restricted: {
    en: 'Restricted document',
    lo: 'ເອກະສານຈຳກັດສິດ',
    th: 'เอกสารจำกัดสิทธิ์',
    vi: 'Văn bản hạn chế',
    zh: '受限文件',
  },
  workingDays: {
    en: 'Working days',
    lo: 'ມື້ລັດຖະການ',
    th: 'วันทำงาน',
    vi: 'Ngày làm việc',
    zh: '工作日',
  },
  onTime: { en: 'On time', lo: 'ທັນເວລາ', th: 'ตรงเวลา', vi: 'Đúng giờ', zh: '准时' },
  late: { en: 'Late', lo: 'ມາຊ້າ', th: 'มาสาย', vi: 'Đi muộn', zh: '迟到' },
  absent: { en: 'Absent', lo: 'ຂາດ', th: 'ขาด', vi: 'Vắng', zh: '缺勤' },
  forReview: { en: 'For review', lo: 'ລໍຖ້າກວດ', th: 'รอตรวจสอบ', vi: 'Chờ xem xét', zh: '待审核' },
} satisfies Record<string, Record<Language, string>>;

export type ExportLabels = Record<keyof typeof labels, string>;

export function getExportLabels(language: Language): ExportLabels {
  return Object.fromEntries(
    Object.entries(labels).map(([key, texts]) => [key, texts[language]]),
  ) as ExportLabels;
}

/** Converts a rate from 0 to 1 to a percentage with one decimal. */
export function formatRateCell(rate: number | null, { noData }: ExportLabels): number | string {
  return rate === null ? noData : Math.round(rate * 1000) / 10;
}
