import { useEffect, useEffectEvent } from 'react';
import { subscribeToServerEvent, type ServerEvents } from '../services/api/socket';
import { invalidateAreas, invalidateDocument } from '../services/cache/invalidation';
import { accountKeys } from './useAccount';
import { invalidateMeeting } from './useMeetings';
import { useAccountServices } from './useServices';

export function useServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): void {
  const { socket } = useAccountServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => subscribeToServerEvent(socket, name, payload => handleEvent(payload)),
    [socket, name],
  );
}

/** Turns server events into refreshes of the affected queries. */
export function useLiveUpdates(): void {
  const { queryClient } = useAccountServices();

  useServerEvent('document:status', ({ orgId, documentId }) =>
    invalidateDocument(queryClient, orgId, documentId),
  );

  useServerEvent('notification:changed', ({ orgId }) =>
    invalidateAreas(queryClient, orgId, ['notifications', 'home']),
  );

  useServerEvent('membership:changed', ({ orgId }) => {
    void queryClient.invalidateQueries({ queryKey: accountKeys.account });
    void queryClient.invalidateQueries({ queryKey: [orgId] });
  });

  useServerEvent('meeting:changed', ({ orgId, meetingId }) =>
    invalidateMeeting(queryClient, orgId, meetingId),
  );
}
