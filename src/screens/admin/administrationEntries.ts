import type { ParseKeys } from 'i18next';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';

type Overview = Schema<'AdministrationOverview'>;

export type AdministrationRoute =
  | 'JoinRequests'
  | 'Members'
  | 'Units'
  | 'RoutingRules'
  | 'Appointments'
  | 'Numbering'
  | 'StaffAttendance'
  | 'WorkSchedule'
  | 'Holidays'
  | 'Rooms'
  | 'LawLibrary';

export interface AdministrationEntry {
  route: AdministrationRoute;
  label: ParseKeys;
  caption: ParseKeys;
  icon: IconName;
  tone: Tone;
  getCount?(overview: Overview): number;
}

export const administrationSections: { title: ParseKeys; entries: AdministrationEntry[] }[] = [
  {
    title: 'admin.sections.people',
    entries: [
      {
        route: 'JoinRequests',
        label: 'joinRequests.title',
        caption: 'admin.captions.joinRequests',
        icon: 'account-plus-outline',
        tone: 'success',
      },
      {
        route: 'Members',
        label: 'members.title',
        caption: 'admin.captions.members',
        icon: 'account-group-outline',
        tone: 'primary',
        getCount: overview => overview.memberCount,
      },
      {
        route: 'Units',
        label: 'units.title',
        caption: 'admin.captions.units',
        icon: 'sitemap-outline',
        tone: 'info',
        getCount: overview => overview.unitCount,
      },
      {
        route: 'Appointments',
        label: 'appointments.title',
        caption: 'admin.captions.appointments',
        icon: 'account-switch-outline',
        tone: 'violet',
      },
    ],
  },
  {
    title: 'admin.sections.documents',
    entries: [
      {
        route: 'RoutingRules',
        label: 'routing.title',
        caption: 'admin.captions.routing',
        icon: 'routes',
        tone: 'warning',
        getCount: overview => overview.routingRuleCount,
      },
      {
        route: 'Numbering',
        label: 'registers.numberingTitle',
        caption: 'admin.captions.numbering',
        icon: 'counter',
        tone: 'info',
      },
      {
        route: 'LawLibrary',
        label: 'laws.library.title',
        caption: 'admin.captions.laws',
        icon: 'bookshelf',
        tone: 'violet',
      },
    ],
  },
  {
    title: 'admin.sections.office',
    entries: [
      {
        route: 'StaffAttendance',
        label: 'attendance.staff.title',
        caption: 'admin.captions.staffAttendance',
        icon: 'account-clock-outline',
        tone: 'success',
      },
      {
        route: 'WorkSchedule',
        label: 'attendance.workHours',
        caption: 'admin.captions.workHours',
        icon: 'clock-edit-outline',
        tone: 'warning',
      },
      {
        route: 'Holidays',
        label: 'holidays.title',
        caption: 'admin.captions.holidays',
        icon: 'calendar-star',
        tone: 'danger',
      },
      {
        route: 'Rooms',
        label: 'rooms.title',
        caption: 'admin.captions.rooms',
        icon: 'door-open',
        tone: 'primary',
      },
    ],
  },
];

interface SetupStep {
  route: AdministrationRoute;
  label: ParseKeys;
  isDone(overview: Overview): boolean;
}

/** The set-up checklist. A new organisation starts with one member, who heads its one unit. */
export const setupSteps: SetupStep[] = [
  { route: 'Units', label: 'admin.setup.units', isDone: overview => overview.unitCount > 1 },
  {
    route: 'JoinRequests',
    label: 'admin.setup.members',
    isDone: overview => overview.memberCount > 1,
  },
  { route: 'Units', label: 'admin.setup.heads', isDone: overview => overview.headedUnitCount > 1 },
  {
    route: 'RoutingRules',
    label: 'admin.setup.routing',
    isDone: overview => overview.routingRuleCount > 0,
  },
  {
    route: 'Numbering',
    label: 'admin.setup.numbering',
    isDone: overview => overview.registerCount > 0,
  },
];
