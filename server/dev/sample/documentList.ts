import type { Direction, DocumentRow } from '../../src/modules/documents/tables.ts';
import type { SamplePerson } from './people.ts';

/** `in_review` waits for the first head and `second_step` for the second. */
export type SampleStage =
  | 'draft'
  | 'to_register'
  | 'registered'
  | 'in_review'
  | 'second_step'
  | 'approved'
  | 'rejected'
  | 'sent'
  | 'archived';

export type SampleDocument = [
  ageDays: number,
  owner: SamplePerson,
  stage: SampleStage,
  title: string,
  details?: {
    counterparty?: string;
    dueInDays?: number;
    urgency?: DocumentRow['urgency'];
    isRestricted?: boolean;
  },
];

/** Oldest first, so that register numbers rise with time. */
export const sampleDocuments: Record<Direction, SampleDocument[]> = {
  incoming: [
    [
      150,
      'secretariat',
      'archived',
      'ແຈ້ງການກ່ຽວກັບການສຳຫຼວດຊັບສິນ',
      { counterparty: 'ຫ້ອງການແຂວງຕົວຢ່າງ' },
    ],
    [
      118,
      'secretariat',
      'approved',
      'Invitation to the regional statistics forum',
      { counterparty: 'Statistics Centre', dueInDays: -110 },
    ],
    [
      85,
      'secretariat',
      'approved',
      'ຂໍຂໍ້ມູນໂຄງການລົງທຶນຂອງລັດ',
      { counterparty: 'ສະຖາບັນຄົ້ນຄວ້າຕົວຢ່າງ', dueInDays: -84 },
    ],
    [
      52,
      'secretariat',
      'approved',
      'Annual audit schedule',
      { counterparty: 'Sample Audit Office', dueInDays: -40 },
    ],
    [
      24,
      'secretariat',
      'rejected',
      'Vehicle purchase proposal',
      { counterparty: 'Procurement Office' },
    ],
    [
      12,
      'secretariat',
      'approved',
      'Training plan for district staff',
      { counterparty: 'Civil Service Academy', dueInDays: 11 },
    ],
    [
      8,
      'secretariat',
      'registered',
      'ຂໍຄຳເຫັນຕໍ່ຮ່າງລະບຽບການເກັບຮັກສາເອກະສານ',
      { counterparty: 'ກົມສຳເນົາຕົວຢ່າງ', dueInDays: -2 },
    ],
    [
      6,
      'secretariat',
      'second_step',
      'ບົດລາຍງານການຈັດຕັ້ງປະຕິບັດແຜນ ໄຕມາດ 4',
      { counterparty: 'ສູນສະຖິຕິຕົວຢ່າງ', dueInDays: 7 },
    ],
    [
      3,
      'secretariat',
      'in_review',
      'Request for road survey data, phase 2',
      { counterparty: 'Transport Institute', dueInDays: 4 },
    ],
    [
      1,
      'secretariat',
      'registered',
      'ໜັງສືເຊີນເຂົ້າຮ່ວມກອງປະຊຸມປະຈຳປີ',
      { counterparty: 'ຫ້ອງການແຂວງຕົວຢ່າງ', dueInDays: 0, urgency: 'urgent' },
    ],
    [
      0,
      'secretariat',
      'draft',
      'Letter on flood relief supplies',
      { counterparty: 'Sample Relief Committee' },
    ],
  ],
  internal: [
    [160, 'member', 'approved', 'ແຜນເກັບກຳຂໍ້ມູນສະຖິຕິກາງປີ', { dueInDays: -150 }],
    [
      130,
      'budgetOfficer',
      'approved',
      'Mid-year budget review',
      { dueInDays: -129, isRestricted: true },
    ],
    [100, 'member', 'archived', 'Inventory of office computers'],
    [92, 'budgetOfficer', 'approved', 'ສະຫຼຸບລາຍຈ່າຍບໍລິຫານ ໄຕມາດ 3', { dueInDays: -80 }],
    [66, 'member', 'approved', 'Survey methods handbook, second edition', { dueInDays: -55 }],
    [40, 'budgetOfficer', 'approved', 'ກອງປະຊຸມງົບປະມານປະຈຳປີ', { dueInDays: -30 }],
    [31, 'member', 'approved', 'Field visit to the northern districts', { dueInDays: -20 }],
    [9, 'member', 'rejected', 'Proposal to rent a second storage room'],
    [
      7,
      'budgetOfficer',
      'in_review',
      'Salary adjustment worksheet',
      { dueInDays: 5, isRestricted: true },
    ],
    [6, 'member', 'second_step', 'Leave plan for Lao New Year', { dueInDays: 9 }],
    [5, 'member', 'second_step', 'ໃບສະເໜີຂໍງົບປະມານຝຶກອົບຮົມ', { dueInDays: 0, urgency: 'urgent' }],
    [4, 'member', 'second_step', 'Office equipment request'],
    [
      3,
      'member',
      'in_review',
      'ບົດສະເໜີປັບປຸງຖານຂໍ້ມູນສະຖິຕິ ແລະ ການເຊື່ອມໂຍງຂໍ້ມູນລະຫວ່າງບັນດາກົມ, ພະແນກ ແລະ ຫ້ອງການຂັ້ນແຂວງ ໃນໄລຍະຫ້າປີຕໍ່ໜ້າ',
      { dueInDays: 14 },
    ],
    [2, 'member', 'registered', 'Monthly statistics bulletin', { dueInDays: 6 }],
    [1, 'budgetOfficer', 'to_register', 'ໃບສະເໜີສ້ອມແປງຫ້ອງປະຊຸມ'],
    [0, 'member', 'draft', 'Notes for the data quality workshop'],
  ],
  outgoing: [
    [
      140,
      'secretariat',
      'sent',
      'ໜັງສືຕອບກ່ຽວກັບແຜນຮ່ວມມື',
      { counterparty: 'ສະຖາບັນຄົ້ນຄວ້າຕົວຢ່າງ', dueInDays: -130 },
    ],
    [
      75,
      'member',
      'sent',
      'Reply on the household survey sample',
      { counterparty: 'Statistics Centre', dueInDays: -60 },
    ],
    [45, 'secretariat', 'sent', 'ແຈ້ງການວັນພັກທາງລັດຖະການ', { counterparty: 'ບັນດາຫ້ອງການແຂວງ' }],
    [
      20,
      'budgetOfficer',
      'sent',
      'Quarterly spending return',
      { counterparty: 'Sample Treasury', dueInDays: -10 },
    ],
    [
      10,
      'secretariat',
      'approved',
      'Notice on the budget plan review',
      { counterparty: 'Provincial Finance Office', dueInDays: 2, urgency: 'urgent' },
    ],
    [
      4,
      'secretariat',
      'in_review',
      'ໜັງສືສະເໜີຂໍວິຊາການຊ່ວຍວຽກ',
      { counterparty: 'ສະຖາບັນການປົກຄອງຕົວຢ່າງ', dueInDays: 1, urgency: 'most_urgent' },
    ],
    [
      2,
      'secretariat',
      'registered',
      'Thank-you letter to the training team',
      { counterparty: 'Civil Service Academy' },
    ],
    [
      1,
      'member',
      'to_register',
      'Request for district population figures',
      { counterparty: 'Provincial Office', dueInDays: 10 },
    ],
  ],
};
