import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../services/createServices';
import type { AccountServices } from '../services/openAccount';
import type { SessionState } from '../services/session/createSession';

export const ServicesContext = createContext<Services | null>(null);
export const AccountContext = createContext<AccountServices | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext');
  return services;
}

export function useSessionState<Selection>(select: (state: SessionState) => Selection): Selection {
  return useStore(useServices().session.store, select);
}

export function useAccountServices(): AccountServices {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccountServices requires a signed-in user');
  return account;
}

export function useIsOnline(): boolean {
  return useStore(useAccountServices().connection.store, state => state.isOnline);
}
