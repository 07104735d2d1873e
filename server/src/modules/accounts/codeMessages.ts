import type { Language } from '../../schemas.ts';

export const codeMessages: Record<Language, { subject: string; formatText(code: string): string }> =
  {
    lo: {
      subject: 'ລະຫັດເຂົ້າສູ່ລະບົບ Champa Office',
      formatText: code => `ລະຫັດ Champa Office: ${code}. ໃຊ້ໄດ້ 10 ນາທີ. ຢ່າບອກຜູ້ອື່ນ.`,
    },
    en: {
      subject: 'Your Champa Office sign-in code',
      formatText: code =>
        `Champa Office code: ${code}. It is valid for 10 minutes. Do not share it.`,
    },
    th: {
      subject: 'รหัสเข้าสู่ระบบ Champa Office',
      formatText: code => `รหัส Champa Office: ${code} ใช้ได้ 10 นาที ห้ามบอกผู้อื่น`,
    },
    vi: {
      subject: 'Mã đăng nhập Champa Office',
      formatText: code => `Mã Champa Office: ${code}. Có hiệu lực 10 phút. Không chia sẻ mã này.`,
    },
    zh: {
      subject: 'Champa Office 登录验证码',
      formatText: code => `Champa Office 验证码：${code}，10 分钟内有效，请勿告知他人。`,
    },
  };
