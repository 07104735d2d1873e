import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/DateField';
import { Notice } from '../../components/Notice';
import { PersonField } from '../../components/PersonField';
import { ScrollBody } from '../../components/QueryView';
import { RestoredDraftNotice } from '../../components/RestoredDraftNotice';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { showToast } from '../../components/Toast';
import { useAccount } from '../../hooks/useAccount';
import { useCreateAppointment } from '../../hooks/useAppointments';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormats } from '../../hooks/useFormats';
import { useMembership } from '../../hooks/useMembership';
import type { RootScreenProps } from '../../navigation/routes';
import type { Schema } from '../../types/api';

interface AppointmentValues {
  principal: Schema<'Person'> | null;
  deputy: Schema<'Person'> | null;
  startDate: string;
  endDate: string;
}

export function NewAppointmentScreen({ navigation }: RootScreenProps<'NewAppointment'>) {
  const { t } = useTranslation();
  const { orgId, role } = useMembership();
  const user = useAccount().data?.user;
  const today = useFormats().getDate();
  const createAppointment = useCreateAppointment();
  const draftForm = useDraftForm<AppointmentValues>(`newAppointment:${orgId}`, {
    principal: user ?? null,
    deputy: null,
    startDate: today,
    endDate: '',
  });
  const { control } = draftForm.form;
  const principalId = useWatch({ control, name: 'principal' })?.id;
  const rules = { required: t('errors.FIELD_REQUIRED') };

  async function submitAppointment({
    principal,
    deputy,
    ...dates
  }: AppointmentValues): Promise<void> {
    if (!principal || !deputy) return;
    await createAppointment.mutateAsync({
      ...dates,
      principalId: principal.id,
      deputyId: deputy.id,
    });
    navigation.goBack();
    showToast(t('appointments.created'));
  }

  function renderPersonField(name: 'principal' | 'deputy', disabledIds: string[]) {
    return (
      <Controller
        control={control}
        name={name}
        rules={rules}
        render={({ field, fieldState }) => (
          <PersonField
            label={t(`appointments.${name}`)}
            value={field.value}
            disabledIds={disabledIds}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    );
  }

  function renderDateField(name: 'startDate' | 'endDate') {
    return (
      <Controller
        control={control}
        name={name}
        rules={rules}
        render={({ field, fieldState }) => (
          <DateField
            label={t(`appointments.${name}`)}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    );
  }

  return (
    <Screen
      title={t('appointments.new')}
      leading="close"
      footer={
        <SubmitButton
          draftForm={draftForm}
          icon="check"
          label={t('appointments.appoint')}
          onSubmit={submitAppointment}
        />
      }
    >
      <ScrollBody>
        <RestoredDraftNotice {...draftForm} />
        <Notice tone="violet" icon="account-switch-outline" text={t('appointments.intro')} />
        {role === 'admin' && renderPersonField('principal', [])}
        {renderPersonField('deputy', principalId ? [principalId] : [])}
        {renderDateField('startDate')}
        {renderDateField('endDate')}
      </ScrollBody>
    </Screen>
  );
}
