import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ActingChip } from '../../components/PeoplePicker';
import { Column, Row } from '../../components/Stack';
import { useAccount } from '../../hooks/useAccount';
import { useActiveAppointments } from '../../hooks/useAppointments';
import { useFormats } from '../../hooks/useFormats';

/** Names the deputy who acts for `principalId` today, if there is one. */
export function DeputyChip({ principalId }: { principalId: string }) {
  const appointment = useActiveAppointments().find(({ principal }) => principal.id === principalId);
  return appointment && <ActingChip acting={appointment} />;
}

/** The user's own deputy, and the heads for whom the user acts today. */
export function OwnActingStatus() {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const userId = useAccount().data?.user.id;
  const appointments = useActiveAppointments().filter(
    ({ principal, deputy }) => principal.id === userId || deputy.id === userId,
  );
  if (appointments.length === 0) return null;
  return (
    <Column gap="xs">
      {appointments.map(appointment =>
        appointment.principal.id === userId ? (
          <ActingChip key={appointment.id} acting={appointment} />
        ) : (
          <Row key={appointment.id}>
            <Chip
              tone="violet"
              icon="account-switch-outline"
              label={t('approvals.actingForUntil', {
                name: appointment.principal.displayName,
                date: formatDate(appointment.endDate),
              })}
            />
          </Row>
        ),
      )}
    </Column>
  );
}
