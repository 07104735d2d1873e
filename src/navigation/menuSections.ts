import type { ParseKeys } from 'i18next';
import type { IconName } from '../components/Icon';
import type { Schema } from '../types/api';
import type { RootStackParams } from './routes';

type ParameterlessRoute = {
  [Name in keyof RootStackParams]: RootStackParams[Name] extends undefined ? Name : never;
}[keyof RootStackParams];

export interface MenuItem {
  route: ParameterlessRoute;
  label: ParseKeys;
  icon: IconName;
  isVisible(membership: Schema<'OwnMembership'> | null): boolean;
}

type MembershipTest = MenuItem['isVisible'];

const isAnyone: MembershipTest = () => true;
const isMember: MembershipTest = membership => membership !== null;
const canReadReports: MembershipTest = membership =>
  membership?.role === 'admin' || membership?.isUnitHead === true;

function hasRole(...roles: Schema<'Role'>[]): MembershipTest {
  return membership => membership !== null && roles.includes(membership.role);
}

export const menuSections: Record<'work' | 'organisation' | 'account', MenuItem[]> = {
  work: [
    {
      route: 'Attendance',
      label: 'attendance.title',
      icon: 'clock-check-outline',
      isVisible: isMember,
    },
    {
      route: 'NoContacts',
      label: 'tabs.Chat',
      icon: 'message-text-outline',
      isVisible: membership => !isMember(membership),
    },
    { route: 'LawAssistant', label: 'laws.ask.title', icon: 'scale-balance', isVisible: isAnyone },
    {
      route: 'Appointments',
      label: 'appointments.title',
      icon: 'account-switch-outline',
      isVisible: hasRole('approver', 'secretariat', 'admin'),
    },
    {
      route: 'RegisterBook',
      label: 'registers.bookTitle',
      icon: 'book-open-outline',
      isVisible: hasRole('secretariat', 'admin'),
    },
  ],
  organisation: [
    {
      route: 'Administration',
      label: 'admin.title',
      icon: 'shield-account-outline',
      isVisible: hasRole('admin'),
    },
    { route: 'Reports', label: 'reports.title', icon: 'chart-bar', isVisible: canReadReports },
    {
      route: 'Organisations',
      label: 'menu.switchOrganisation',
      icon: 'swap-horizontal',
      isVisible: isMember,
    },
  ],
  account: [
    { route: 'Outbox', label: 'queue.waiting', icon: 'progress-upload', isVisible: isMember },
    { route: 'SavedSignature', label: 'signing.savedTitle', icon: 'draw-pen', isVisible: isMember },
    { route: 'Settings', label: 'settings.title', icon: 'cog-outline', isVisible: isAnyone },
  ],
};
