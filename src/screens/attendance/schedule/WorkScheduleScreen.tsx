import { useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/DateField';
import { getVisibleData, QueryBody, ScrollBody } from '../../../components/QueryView';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Screen } from '../../../components/Screen';
import { Column, Row } from '../../../components/Stack';
import { SubmitButton } from '../../../components/SubmitButton';
import { Caption } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import {
  useAttendanceSettings,
  useSaveAttendanceSettings,
  type AttendanceSettings,
} from '../../../hooks/useAttendanceAdmin';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useMembership } from '../../../hooks/useMembership';
import { spacing } from '../../../theme';
import { convertToScheduleValues, convertToSettings, type ScheduleValues } from './formValues';
import { GeofenceCard } from './GeofenceCard';
import { TimeZoneField } from './TimeZoneField';
import { WeekdaysField } from './WeekdaysField';

interface WorkScheduleFormProps {
  settings: AttendanceSettings;
  dataUpdatedAt: number;
}

function WorkScheduleForm({ settings, dataUpdatedAt }: WorkScheduleFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveSettings = useSaveAttendanceSettings();
  const draftForm = useDraftForm(
    `workSchedule:${useMembership().orgId}`,
    convertToScheduleValues(settings),
  );
  const { control } = draftForm.form;

  async function saveValues(values: ScheduleValues): Promise<void> {
    await saveSettings.mutateAsync(convertToSettings(values));
    showToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('attendance.workHours')}
      dataUpdatedAt={dataUpdatedAt}
      footer={<SubmitButton draftForm={draftForm} label={t('common.save')} onSubmit={saveValues} />}
    >
      <ScrollBody>
        <RestoredDraftNotice {...draftForm} />
        <Card style={styles.card}>
          <Column gap="xs">
            <Row align="flex-start">
              {(['workStart', 'workEnd'] as const).map(name => (
                <Column key={name} fill>
                  <Controller
                    control={control}
                    name={name}
                    render={({ field, fieldState }) => (
                      <DateField
                        mode="time"
                        label={t(`attendance.schedule.fields.${name}`)}
                        value={field.value}
                        onChange={field.onChange}
                        error={fieldState.error?.message}
                      />
                    )}
                  />
                </Column>
              ))}
            </Row>
            <Caption>{t('attendance.schedule.lateText')}</Caption>
          </Column>
          <WeekdaysField control={control} />
          <TimeZoneField control={control} />
        </Card>
        <GeofenceCard form={draftForm.form} />
      </ScrollBody>
    </Screen>
  );
}

export function WorkScheduleScreen() {
  const { t } = useTranslation();
  const query = useAttendanceSettings();
  const settings = getVisibleData(query);
  // The form reads its initial values once, so it waits for the refresh of a cached copy.
  if (settings && query.isFetchedAfterMount)
    return <WorkScheduleForm settings={settings} dataUpdatedAt={query.dataUpdatedAt} />;
  return (
    <Screen title={t('attendance.workHours')}>
      <QueryBody query={{ data: undefined, error: query.error, refetch: query.refetch }}>
        {() => null}
      </QueryBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
