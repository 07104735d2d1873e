import type { Role } from '../../src/modules/organisations/tables.ts';

export const SAMPLE_ORGANISATION_NAME = 'ກະຊວງຕົວຢ່າງ (Sample Ministry)';

/** Parents come before their children. `ministry` is the root unit. */
export const sampleUnits = {
  cabinet: { name: 'ຫ້ອງການກະຊວງ (Cabinet)', parent: 'ministry' },
  planning: { name: 'ກົມແຜນການ (Planning)', parent: 'ministry' },
  finance: { name: 'ກົມການເງິນ (Finance)', parent: 'ministry' },
  records: { name: 'ພະແນກຂາເຂົ້າ-ຂາອອກ (Records)', parent: 'cabinet' },
  planningOffice: { name: 'ພະແນກບໍລິຫານ (Planning Office)', parent: 'planning' },
  statistics: { name: 'ພະແນກສະຖິຕິ (Statistics)', parent: 'planning' },
  budget: { name: 'ພະແນກງົບປະມານ (Budget)', parent: 'finance' },
} as const;
export type SampleUnit = keyof typeof sampleUnits | 'ministry';

export interface SampleLogin {
  email: string;
  displayName: string;
  role: Role;
  position: string;
  unit: SampleUnit;
  isHead?: boolean;
}

/** Every person is fictional. */
export const samplePeople = {
  secretariat: {
    email: 'secretariat@example.la',
    displayName: 'Malaythong P.',
    role: 'secretariat',
    position: 'Records officer',
    unit: 'records',
  },
  cabinetChief: {
    email: 'cabinet@example.la',
    displayName: 'Bounmy P.',
    role: 'approver',
    position: 'Chief of Cabinet',
    unit: 'cabinet',
    isHead: true,
  },
  minister: {
    email: 'minister@example.la',
    displayName: 'Khamla S.',
    role: 'approver',
    position: 'Minister',
    unit: 'ministry',
    isHead: true,
  },
  member: {
    email: 'member@example.la',
    displayName: 'Noy T.',
    role: 'member',
    position: 'Statistician',
    unit: 'statistics',
  },
  divisionHead: {
    email: 'division@example.la',
    displayName: 'Somchai K.',
    role: 'approver',
    position: 'Head of Statistics',
    unit: 'statistics',
    isHead: true,
  },
  director: {
    email: 'director@example.la',
    displayName: 'Manivanh V.',
    role: 'approver',
    position: 'Director of Planning',
    unit: 'planning',
    isHead: true,
  },
  assistant: {
    email: 'assistant@example.la',
    displayName: 'ນາງ ນ້ຳທິບ ແກ້ວມະນີ',
    role: 'secretariat',
    position: 'Office assistant',
    unit: 'planningOffice',
  },
  financeDirector: {
    email: 'finance@example.la',
    displayName: 'ທ້າວ ວິໄລສັກ ຈັນທະວົງ',
    role: 'approver',
    position: 'Director of Finance',
    unit: 'finance',
    isHead: true,
  },
  budgetOfficer: {
    email: 'budget@example.la',
    displayName: 'Linh N.',
    role: 'member',
    position: 'Budget officer',
    unit: 'budget',
  },
  admin: {
    email: 'admin@example.la',
    displayName: 'Anousone D.',
    role: 'admin',
    position: 'IT administrator',
    unit: 'cabinet',
  },
} satisfies Record<string, SampleLogin>;
export type SamplePerson = keyof typeof samplePeople;

export const sampleApplicants = [
  { email: 'applicant@example.la', displayName: 'Keo S.' },
  { email: 'applicant2@example.la', displayName: 'ນາງ ດາວວອນ ສີສົມບັດ' },
];
