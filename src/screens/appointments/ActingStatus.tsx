import { ActingChip } from '../../components/PeoplePicker';
import { Column, Row } from '../../components/Stack';
import { useActiveAppointments, useOwnAppointments } from '../../hooks/useAppointments';
import { useAccountServices } from '../../hooks/useServices';
import { ActingForChip } from '../approvals/ActingForChip';

/** Names the deputy who acts for `principalId` today, if there is one. */
export function DeputyChip({ principalId }: { principalId: string }) {
  const appointment = useActiveAppointments().find(({ principal }) => principal.id === principalId);
  return appointment && <ActingChip acting={appointment} />;
}

/** The user's own deputy, and the heads for whom the user acts today. */
export function OwnActingStatus() {
  const { userId } = useAccountServices();
  const appointments = useOwnAppointments();
  if (appointments.length === 0) return null;
  return (
    <Column gap="xs">
      {appointments.map(appointment =>
        appointment.principal.id === userId ? (
          <ActingChip key={appointment.id} acting={appointment} />
        ) : (
          <Row key={appointment.id}>
            <ActingForChip principal={appointment.principal} endDate={appointment.endDate} />
          </Row>
        ),
      )}
    </Column>
  );
}
