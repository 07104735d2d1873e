import { Controller, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/DateField';
import { Column, Row } from '../../../components/Stack';
import type { TimeSlot } from '../../../hooks/useRooms';
import { shiftEndTime, type MeetingFormValues } from './formValues';
import { RoomField } from './RoomField';

interface ScheduleFieldsProps {
  form: UseFormReturn<MeetingFormValues>;
  meetingId?: string;
}

/** The date, times and room, whose errors depend on each other. */
export function ScheduleFields({ form, meetingId }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const [date, startTime, endTime] = useWatch({ control, name: ['date', 'startTime', 'endTime'] });
  const { errors } = useFormState({ control });
  const slot = { date, startTime, endTime };

  function changeSlot(name: keyof TimeSlot, value: string): void {
    if (name === 'startTime') form.setValue('endTime', shiftEndTime(slot, value));
    form.setValue(name, value);
    form.clearErrors(['date', 'startTime', 'roomId']);
    void form.trigger('endTime');
  }

  const endTimeRules = {
    validate: (_: unknown, values: MeetingFormValues) =>
      values.endTime > values.startTime || t('errors.MEETING_END_BEFORE_START'),
  };

  const renderSlotField = (name: keyof TimeSlot) => (
    <Controller
      control={control}
      name={name}
      rules={name === 'endTime' ? endTimeRules : undefined}
      render={() => (
        <DateField
          mode={name === 'date' ? 'date' : 'time'}
          label={t(`meetings.fields.${name}`)}
          value={slot[name]}
          onChange={value => changeSlot(name, value)}
          error={errors[name]?.message}
        />
      )}
    />
  );

  return (
    <>
      {renderSlotField('date')}
      <Row gap="md" align="flex-start">
        <Column fill>{renderSlotField('startTime')}</Column>
        <Column fill>{renderSlotField('endTime')}</Column>
      </Row>
      <Controller
        control={control}
        name="roomId"
        render={({ field, fieldState }) => (
          <RoomField
            slot={slot}
            meetingId={meetingId}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
