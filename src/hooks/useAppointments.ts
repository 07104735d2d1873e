import type { RequestBody, Schema } from '../types/api';
import { useOrganisationMutation } from './useAdministration';
import { useApiQuery, usePagedQuery } from './useApi';
import { useMembership } from './useMembership';
import { useAccountServices } from './useServices';

export function useAppointments() {
  const { orgId } = useMembership();
  return usePagedQuery([orgId, 'members', 'appointments'], (api, cursor) =>
    api.GET('/orgs/{orgId}/appointments', { params: { path: { orgId }, query: { cursor } } }),
  );
}

/** Who acts for whom today, in the whole organisation. Empty until it has loaded. */
export function useActiveAppointments(): Schema<'Appointment'>[] {
  const { orgId } = useMembership();
  const query = useApiQuery([orgId, 'members', 'activeAppointments'], api =>
    api.GET('/orgs/{orgId}/appointments/active', { params: { path: { orgId } } }),
  );
  return query.data ?? [];
}

/** The active appointments in which the user is the principal or the deputy. */
export function useOwnAppointments(): Schema<'Appointment'>[] {
  const { userId } = useAccountServices();
  return useActiveAppointments().filter(
    ({ principal, deputy }) => principal.id === userId || deputy.id === userId,
  );
}

export function useCreateAppointment() {
  return useOrganisationMutation(
    (api, orgId, body: RequestBody<'/orgs/{orgId}/appointments', 'post'>) =>
      api.POST('/orgs/{orgId}/appointments', { params: { path: { orgId } }, body }),
  );
}

export function useRevokeAppointment(appointmentId: string) {
  return useOrganisationMutation((api, orgId) =>
    api.POST('/orgs/{orgId}/appointments/{appointmentId}/revoke', {
      params: { path: { orgId, appointmentId } },
    }),
  );
}
