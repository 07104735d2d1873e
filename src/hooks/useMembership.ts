import { createContext, use } from 'react';
import type { Schema } from '../types/api';

/** The active membership of the organisation on screen, or null for a user who has none. */
export const MembershipContext = createContext<Schema<'OwnMembership'> | null>(null);

export function useOptionalMembership(): Schema<'OwnMembership'> | null {
  return use(MembershipContext);
}

export function useMembership(): Schema<'OwnMembership'> {
  const membership = useOptionalMembership();
  if (!membership) throw new Error('useMembership requires an active membership');
  return membership;
}

export function useIsRegistrar(): boolean {
  const { role } = useMembership();
  return role === 'secretariat' || role === 'admin';
}
