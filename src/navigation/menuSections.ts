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

const isMember: MenuItem['isVisible'] = membership => membership !== null;
const isAdmin: MenuItem['isVisible'] = membership => membership?.role === 'admin';

export const menuSections: Record<'work' | 'organisation' | 'account', MenuItem[]> = {
  work: [
    {
      route: 'Attendance',
      label: 'attendance.title',
      icon: 'clock-check-outline',
      isVisible: isMember,
    },
    {
      route: 'LawAssistant',
      label: 'laws.ask.title',
      icon: 'scale-balance',
      isVisible: () => true,
    },
  ],
  organisation: [
    {
      route: 'JoinRequests',
      label: 'joinRequests.title',
      icon: 'account-plus-outline',
      isVisible: isAdmin,
    },
    {
      route: 'Reports',
      label: 'reports.title',
      icon: 'chart-bar',
      isVisible: membership => isAdmin(membership) || membership?.isUnitHead === true,
    },
    {
      route: 'StaffAttendance',
      label: 'attendance.staff.title',
      icon: 'account-clock-outline',
      isVisible: isAdmin,
    },
    {
      route: 'WorkSchedule',
      label: 'attendance.workHours',
      icon: 'clock-edit-outline',
      isVisible: isAdmin,
    },
    { route: 'Holidays', label: 'holidays.title', icon: 'calendar-star', isVisible: isAdmin },
    {
      route: 'Organisations',
      label: 'menu.switchOrganisation',
      icon: 'swap-horizontal',
      isVisible: isMember,
    },
    { route: 'Rooms', label: 'rooms.title', icon: 'door-open', isVisible: isAdmin },
    { route: 'LawLibrary', label: 'laws.library.title', icon: 'bookshelf', isVisible: isAdmin },
  ],
  account: [
    { route: 'Outbox', label: 'queue.waiting', icon: 'progress-upload', isVisible: isMember },
    { route: 'Settings', label: 'settings.title', icon: 'cog-outline', isVisible: () => true },
  ],
};
