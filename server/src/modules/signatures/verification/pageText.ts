/** Every text of the public page, which shows Lao and English together. */
export const pageText = {
  title: { lo: 'ກວດສອບລາຍເຊັນ', en: 'Signature check' },
  signers: { lo: 'ຜູ້ລົງລາຍເຊັນ', en: 'Signed by' },
  check: { lo: 'ກວດໄຟລ໌ PDF', en: 'Check a PDF' },
  checkHint: {
    lo: 'ລະຫັດ QR ສາມາດຖືກສຳເນົາໄປໃສ່ເອກະສານອື່ນໄດ້. ເລືອກໄຟລ໌ເພື່ອກວດວ່າແມ່ນສະບັບທີ່ລົງລາຍເຊັນແທ້. ໄຟລ໌ຈະບໍ່ຖືກສົ່ງອອກຈາກເຄື່ອງຂອງທ່ານ.',
    en: 'A QR code can be copied onto any page. Choose the file to check that it is the one that was signed. The file stays on your device.',
  },
  choose: { lo: 'ເລືອກໄຟລ໌ PDF', en: 'Choose a PDF' },
  certificate: { lo: 'ໃບຢັ້ງຢືນຫຼັກຂອງການຈັດຕັ້ງ', en: "The organisation's root certificate" },
  certificateHint: {
    lo: 'ເພີ່ມໃບຢັ້ງຢືນນີ້ໃສ່ໂປຣແກຣມອ່ານ PDF ເພື່ອກວດລາຍເຊັນດ້ວຍຕົນເອງ.',
    en: 'Add it to your PDF reader to verify the signatures yourself.',
  },
  download: { lo: 'ດາວໂຫຼດໃບຢັ້ງຢືນ', en: 'Download the certificate' },
  disclaimer: {
    lo: 'ການຈັດຕັ້ງເປັນຜູ້ອອກໃບຢັ້ງຢືນເອງ, ບໍ່ແມ່ນຜູ້ໃຫ້ບໍລິການທີ່ໄດ້ຮັບອະນຸຍາດ. ໜ້ານີ້ບໍ່ໄດ້ຢັ້ງຢືນຜົນທາງກົດໝາຍ.',
    en: 'The organisation issues these certificates itself and is not a licensed issuer. This page makes no claim of legal effect.',
  },
};

export const standingNotices = {
  complete: {
    tone: 'success',
    symbol: '✓',
    lo: 'ລົງລາຍເຊັນຄົບແລ້ວ. ລາຍເຊັນຍັງໃຊ້ໄດ້.',
    en: 'Fully signed. The signatures stand.',
  },
  in_progress: {
    tone: 'warning',
    symbol: '…',
    lo: 'ຍັງລົງລາຍເຊັນບໍ່ຄົບ. ລາຍເຊັນທີ່ມີແລ້ວຍັງໃຊ້ໄດ້.',
    en: 'Signing is not finished. The signatures so far stand.',
  },
  incomplete: {
    tone: 'warning',
    symbol: '!',
    lo: 'ການລົງລາຍເຊັນຖືກຍົກເລີກ ກ່ອນທີ່ທຸກຄົນຈະເຊັນຄົບ.',
    en: 'Signing was cancelled before everyone had signed.',
  },
  withdrawn: {
    tone: 'danger',
    symbol: '✕',
    lo: 'ລາຍເຊັນເຫຼົ່ານີ້ໃຊ້ບໍ່ໄດ້ອີກແລ້ວ.',
    en: 'These signatures no longer stand.',
  },
  unknown: {
    tone: 'danger',
    symbol: '?',
    lo: 'ບໍ່ພົບລາຍເຊັນສຳລັບທີ່ຢູ່ນີ້. ກະລຸນາສະແກນລະຫັດ QR ອີກຄັ້ງ.',
    en: 'No signature has this address. Scan the QR code again.',
  },
};

/** The page's script reveals one of these by its `id`. */
export const checkNotices = [
  {
    id: 'latest',
    tone: 'success',
    symbol: '✓',
    lo: 'ໄຟລ໌ນີ້ກົງກັບສະບັບລົງລາຍເຊັນຫຼ້າສຸດທຸກປະການ.',
    en: 'This file is exactly the latest signed version.',
  },
  {
    id: 'earlier',
    tone: 'warning',
    symbol: '!',
    lo: 'ໄຟລ໌ນີ້ແມ່ນສະບັບລົງລາຍເຊັນກ່ອນໜ້າ ແລະ ຍັງຂາດລາຍເຊັນທີ່ເພີ່ມພາຍຫຼັງ.',
    en: 'This file is an earlier signed version. It lacks the later signatures.',
  },
  {
    id: 'different',
    tone: 'danger',
    symbol: '✕',
    lo: 'ໄຟລ໌ນີ້ບໍ່ແມ່ນສະບັບທີ່ລົງລາຍເຊັນ. ມັນຖືກແກ້ໄຂ ຫຼື ເປັນໄຟລ໌ອື່ນ.',
    en: 'This file is not a signed version. It was changed, or it is another file.',
  },
  {
    id: 'unreadable',
    tone: 'danger',
    symbol: '!',
    lo: 'ອ່ານໄຟລ໌ບໍ່ໄດ້. ກະລຸນາລອງໃໝ່.',
    en: 'The file could not be read. Please try again.',
  },
];
