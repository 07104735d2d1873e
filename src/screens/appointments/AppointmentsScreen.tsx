import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { ConfirmPrompt } from '../../components/Prompts';
import { QueryList } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { EmptyState } from '../../components/States';
import { Caption } from '../../components/Text';
import { useAppointments, useRevokeAppointment } from '../../hooks/useAppointments';
import { useFormats } from '../../hooks/useFormats';
import { useMembership } from '../../hooks/useMembership';
import type { RootScreenProps } from '../../navigation/routes';
import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';

type Appointment = Schema<'Appointment'>;

const statusTones: Record<Appointment['status'], Tone> = {
  active: 'violet',
  upcoming: 'info',
  ended: 'neutral',
  revoked: 'neutral',
};

function AppointmentCard({
  appointment,
  onRevoke,
}: {
  appointment: Appointment;
  onRevoke(): void;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { principal, deputy, startDate, endDate, status, canRevoke } = appointment;
  return (
    <Card label={deputy.displayName}>
      <ListRow
        leading={<Avatar name={deputy.displayName} />}
        title={deputy.displayName}
        caption={t('approvals.actingFor', { name: principal.displayName })}
        chip={<Chip tone={statusTones[status]} label={t(`appointments.statuses.${status}`)} />}
      >
        <Caption weight="medium">{`${formatDate(startDate)} – ${formatDate(endDate)}`}</Caption>
      </ListRow>
      {canRevoke && (
        <Button
          variant="dangerOutline"
          icon="close"
          label={t('appointments.revoke')}
          onPress={onRevoke}
        />
      )}
    </Card>
  );
}

function RevokeSheet({ appointment, onClose }: { appointment: Appointment; onClose(): void }) {
  const { t } = useTranslation();
  const revokeAppointment = useRevokeAppointment(appointment.id);
  return (
    <Sheet title={appointment.deputy.displayName} onClose={onClose}>
      <ConfirmPrompt
        text={t('appointments.revokeText', { name: appointment.principal.displayName })}
        button={{ label: t('appointments.revoke'), icon: 'close', variant: 'danger' }}
        doneText={t('appointments.revoked')}
        onConfirm={revokeAppointment.mutateAsync}
        onDone={onClose}
      />
    </Sheet>
  );
}

export function AppointmentsScreen({ navigation }: RootScreenProps<'Appointments'>) {
  const { t } = useTranslation();
  const { role } = useMembership();
  const query = useAppointments();
  const [appointmentToRevoke, setAppointmentToRevoke] = useState<Appointment | null>(null);
  return (
    <Screen
      title={t('appointments.title')}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        role !== 'member' && (
          <Button
            icon="plus"
            label={t('appointments.new')}
            onPress={() => navigation.navigate('NewAppointment')}
          />
        )
      }
    >
      <QueryList
        query={query}
        emptyState={
          <EmptyState
            icon="account-switch-outline"
            tone="violet"
            title={t('appointments.emptyTitle')}
            text={t('appointments.intro')}
          />
        }
        renderItem={appointment => (
          <AppointmentCard
            appointment={appointment}
            onRevoke={() => setAppointmentToRevoke(appointment)}
          />
        )}
      />
      {appointmentToRevoke && (
        <RevokeSheet
          appointment={appointmentToRevoke}
          onClose={() => setAppointmentToRevoke(null)}
        />
      )}
    </Screen>
  );
}
