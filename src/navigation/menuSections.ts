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
      route: 'NoContacts',
      label: 'tabs.Chat',
      icon: 'message-text-outline',
      isVisible: membership => membership === null,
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
      route: 'Organisations',
      label: 'menu.switchOrganisation',
      icon: 'swap-horizontal',
      isVisible: isMember,
    },
  ],
  account: [
    { route: 'Settings', label: 'settings.title', icon: 'cog-outline', isVisible: () => true },
  ],
};
