import { useMutation } from '@tanstack/react-query';
import { useController, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Column, Row } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { useServices } from '../../../hooks/useServices';
import { readLocation } from '../../../services/readLocation';
import { geofenceRanges, parseDecimal, type ScheduleValues } from './formValues';

/** The numeric keypad of iOS has no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const COORDINATE_DECIMAL_COUNT = 6;

function NumberField({
  control,
  name,
}: {
  control: Control<ScheduleValues>;
  name: keyof typeof geofenceRanges;
}) {
  const { t } = useTranslation();
  const { minimum, maximum } = geofenceRanges[name];
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name,
    rules: {
      validate: (text, { hasGeofence }) =>
        !hasGeofence ||
        (parseDecimal(text) >= minimum && parseDecimal(text) <= maximum) ||
        t('attendance.schedule.outOfRange', { minimum, maximum }),
    },
  });
  return (
    <TextField
      ref={ref}
      label={t(`attendance.schedule.fields.${name}`)}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      keyboardType={name === 'radiusM' ? 'number-pad' : SIGNED_KEYBOARD}
    />
  );
}

export function GeofenceCard({
  form: { control, setValue },
}: {
  form: UseFormReturn<ScheduleValues>;
}) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { value: hasGeofence, onChange } = useController({ control, name: 'hasGeofence' }).field;
  const readCoordinates = useMutation({
    mutationFn: () => readLocation(device),
    onSuccess(location) {
      if (location.status !== 'found') return;
      for (const name of ['lat', 'lng'] as const)
        setValue(name, location[name].toFixed(COORDINATE_DECIMAL_COUNT), { shouldValidate: true });
    },
  });
  const status = readCoordinates.data?.status;

  return (
    <Card>
      <SwitchRow
        icon="map-marker-radius-outline"
        title={t('attendance.schedule.geofence')}
        caption={t('attendance.schedule.geofenceText')}
        value={hasGeofence}
        onChange={onChange}
      />
      {hasGeofence && (
        <>
          <Button
            variant="tinted"
            icon="crosshairs-gps"
            label={t('attendance.schedule.useMyLocation')}
            isLoading={readCoordinates.isPending}
            onPress={readCoordinates.mutate}
          />
          {status && status !== 'found' && (
            <Notice
              tone="warning"
              icon="map-marker-off-outline"
              text={t(`attendance.schedule.locationErrors.${status}`)}
            />
          )}
          {status === 'denied' && (
            <Button
              variant="outline"
              label={t('common.openSettings')}
              onPress={device.openSystemSettings}
            />
          )}
          <Row align="flex-start">
            <Column fill>
              <NumberField control={control} name="lat" />
            </Column>
            <Column fill>
              <NumberField control={control} name="lng" />
            </Column>
          </Row>
          <NumberField control={control} name="radiusM" />
        </>
      )}
    </Card>
  );
}
