// Model-written word lists, not yet checked by a native speaker. Only questions pass through them,
// so an edit needs no new import.

/** Lao question words, pronouns and particles, which say nothing about the subject. */
export const laoStopPhrases = `
  ຫຍັງ ແມ່ນຫຍັງ ເປັນຫຍັງ ອັນໃດ ໃຜ ຜູ້ໃດ ໃດ ແດ່ ແນວໃດ ຈັ່ງໃດ ແບບໃດ ຄືແນວໃດ ເຮັດແນວໃດ ເທົ່າໃດ ປານໃດ ດົນປານໃດ ຈັກ ຢູ່ໃສ ໃສ ບ່ອນໃດ ເມື່ອໃດ ຕອນໃດ ຍາມໃດ
  ບໍ່ ບໍ່ມີ ບໍ່ໄດ້ ຢູ່ໃນ ບໍ ຫຼືບໍ່ ໄດ້ ແມ່ນ ເປັນ ມີ ຈະ ຊິ ສິ ຕ້ອງ ຄວນ ຢາກ ຢາກຮູ້ ສາມາດ ແລ້ວ ຈຶ່ງ ຈິ່ງ ກໍ ກໍ່ ແລະ ຫຼື ແຕ່ ຖ້າ ຖ້າວ່າ ເມື່ອ ຍາມ ຍ້ອນ ເພາະ ເພື່ອ ວ່າ ຖືວ່າ ເອີ້ນວ່າ
  ຂອງ ໃນ ຢູ່ ທີ່ ກັບ ໃຫ້ ຈາກ ໂດຍ ຕາມ ສຳລັບ ກ່ຽວກັບ ເລື່ອງ ນີ້ ນັ້ນ ໄວ້ ໄປ ມາ ເອົາ ຖືກ ເຮັດ ຫາ ເປັນຄົນ ເປັນຜູ້
  ຂ້ອຍ ຂ້າພະເຈົ້າ ເຮົາ ພວກເຮົາ ເຂົາ ເພິ່ນ ມັນ ກະລຸນາ ຊ່ວຍບອກ ເດີ ນໍ
  ໝາຍເຖິງ ໝາຍຄວາມວ່າ ຄວາມໝາຍ ນິຍາມ ຜິດກົດໝາຍບໍ່ ຜິດບໍ່`
  .trim()
  .split(/\s+/);

/** Each line gives everyday words, then the words that legislation uses for them. */
const synonymLines = `
  ມື້, ຈັກມື້, ຈັກວັນ = ວັນ
  ຈັກເດືອນ = ເດືອນ
  ຈັກປີ = ປີ
  ຄົນອື່ນ = ຜູ້ອື່ນ, ບຸກຄົນອື່ນ
  ຂັ້ນຕອນ = ວິທີການ
  ເທື່ອ, ຈັກເທື່ອ, ຈັກຄັ້ງ = ຄັ້ງ
  ຄັ້ງ = ເທື່ອ
  ດິນ = ທີ່ດິນ
  ເຮືອນ = ທີ່ຢູ່ອາໄສ, ເຄຫະສະຖານ
  ໃຊ້ = ນຳໃຊ້
  ຈ່າຍ = ເສຍ, ຊຳລະ, ມອບ
  ພາສີ = ອາກອນ
  ບິນ, ໃບບິນ = ໃບເກັບເງິນ
  ລາຍໄດ້ = ລາຍຮັບ
  ຄ່າຈ້າງ = ຄ່າແຮງງານ, ເງິນເດືອນ
  ນາຍຈ້າງ = ຜູ້ໃຊ້ແຮງງານ
  ລູກຈ້າງ, ຄົນງານ = ຜູ້ອອກແຮງງານ, ກຳມະກອນ
  ໄລ່ອອກ = ຍົກເລີກສັນຍາ, ໃຫ້ອອກຈາກ
  ລູກຄ້າ = ຜູ້ຊື້, ຜູ້ຊົມໃຊ້
  ບໍລິສັດ, ຮ້ານຄ້າ = ວິສາຫະກິດ, ທຸລະກິດ
  ຄຸກ, ຕິດຄຸກ, ຈຳຄຸກ = ຕັດອິດສະລະພາບ
  ປັບ = ປັບໃໝ
  ຟ້ອງ = ຮ້ອງຟ້ອງ
  ຜິດຖຽງ, ຜິດກັນ = ຂັດແຍ່ງ
  ຕັ້ງໃຈ = ເຈດຕະນາ
  ຍຶດ = ຮິບ, ເສຍສິດ
  ຕົວະ, ບໍ່ຈິງ = ບໍ່ມີຄວາມຈິງ, ຕົວະຍົວະ
  ປອມ = ປອມແປງ
  ຄຸ້ມກັນ = ປົກປ້ອງ
  ແກ້ = ແກ້ໄຂ, ດັດແກ້, ປ່ຽນແປງ
  ປ່ຽນ = ປ່ຽນແປງ, ຫັນປ່ຽນ
  ປິດ, ເຊົາ = ຢຸດເຊົາ, ຍຸບເລີກ
  ຕັ້ງ = ສ້າງຕັ້ງ
  ເລືອກ = ເລືອກຕັ້ງ
  ກວດ = ກວດກາ
  ປະຊຸມ = ກອງປະຊຸມ
  ເຊັນ = ລົງລາຍເຊັນ
  ກາ, ຈ້ຳກາ = ຕາປະທັບ, ປະທັບຕາ
  ກັອບປີ, ກ໊ອບປີ້ = ສຳເນົາ
  ຕົ້ນສະບັບ = ສະບັບຕົ້ນ
  ເຈ້ຍ, ໜັງສື = ເອກະສານ
  ອອນລາຍ, ດິຈິຕອນ = ເອເລັກໂຕຣນິກ, ອິນເຕີເນັດ
  ເນັດ = ອິນເຕີເນັດ, ຄອມພິວເຕີ
  ຄອມ = ຄອມພິວເຕີ
  ເຟສບຸກ, ໂຊຊຽວ = ສື່ສັງຄົມອອນລາຍ
  ໂພສ, ແຊ = ເຜີຍແຜ່
  ແຮັກ = ເຂົ້າເຖິງລະບົບ
  ຕາຍ = ເສຍຊີວິດ
  ມູນ, ມູນມໍລະດົກ = ສືບທອດ
  ແຕ່ງງານ, ແຕ່ງດອງ = ສົມລົດ
  ປະກັນເງິນ = ຄ້ຳປະກັນ
  ຮຽນ, ຮຽນໜັງສື = ສຶກສາ
  ປ່ວຍ, ເຈັບປ່ວຍ, ບໍ່ສະບາຍ = ເຈັບເປັນ, ປ່ວຍ
  ຄົນລາວ = ພົນລະເມືອງລາວ
  ຕ່າງຊາດ = ຕ່າງປະເທດ, ຕ່າງດ້າວ
  ພໍ່ບ້ານ = ນາຍບ້ານ
  ນາຍົກ = ນາຍົກລັດຖະມົນຕີ
  ban, banned, forbidden, illegal = prohibited, forbidden
  compulsory, mandatory, obligatory = required
  jail, jailed, prison = imprisonment, sentenced
  fine, penalty, punishment = fine, sanction, penalty
  firm, business = enterprise, company
  close, shut = dissolve, dissolution
  set, found = establish, incorporation
  sell = transfer
  buy = purchase
  owner = shareholder, proprietor
  boss = manager, employer
  staff, worker = employee
  fire, sack, dismiss = remove, removal, terminate
  elect, choose, pick = select, appoint, elect
  agreement, deal = contract
  change = amend, alter
  cancel = repeal, revoke, terminate
  check = review, inspect, examine
  approve = approval, adopt
  rule = regulation
  start, begin = commence, effective
  publish, post = publish, post, publication
  die, dead = death
  money = cash, fund, capital
  complain = petition, claim
  holiday, vacation = leave`;

export const synonyms = synonymLines
  .trim()
  .split('\n')
  .flatMap(line => {
    const [phrases = [], alternatives = []] = line.split('=').map(side => side.split(','));
    return phrases.map(phrase => ({ phrase, alternatives }));
  });

/** Lets "Article 12 of the land law" find a law whose title is in the other language. */
export const subjectTranslations = Object.entries({
  constitution: 'ລັດຖະທຳມະນູນ',
  land: 'ທີ່ດິນ',
  tax: 'ອາກອນ',
  customs: 'ພາສີ',
  labour: 'ແຮງງານ',
  labor: 'ແຮງງານ',
  enterprise: 'ວິສາຫະກິດ',
  investment: 'ລົງທຶນ',
  budget: 'ງົບປະມານ',
  accounting: 'ບັນຊີ',
  bank: 'ທະນາຄານ',
  insurance: 'ປະກັນໄພ',
  civil: 'ແພ່ງ',
  penal: 'ອາຍາ',
  criminal: 'ອາຍາ',
  family: 'ຄອບຄົວ',
  nationality: 'ສັນຊາດ',
  education: 'ສຶກສາ',
  health: 'ສຸຂະພາບ',
  environment: 'ສິ່ງແວດລ້ອມ',
  forestry: 'ປ່າໄມ້',
  water: 'ນ້ຳ',
  mining: 'ແຮ່ທາດ',
  electricity: 'ໄຟຟ້າ',
  traffic: 'ຈະລາຈອນ',
  government: 'ລັດຖະບານ',
  local: 'ທ້ອງຖິ່ນ',
  administration: 'ປົກຄອງ',
  legislation: 'ນິຕິກຳ',
  corruption: 'ສໍ້ລາດບັງຫຼວງ',
  document: 'ເອກະສານ',
  electronic: 'ເອເລັກໂຕຣນິກ',
  data: 'ຂໍ້ມູນ',
  protection: 'ປົກປ້ອງ',
  transaction: 'ທຸລະກຳ',
  signature: 'ລາຍເຊັນ',
  cybercrime: 'ອາຊະຍາກຳທາງລະບົບຄອມພິວເຕີ',
  union: 'ກຳມະບານ',
});
