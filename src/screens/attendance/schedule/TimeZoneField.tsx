import moment from 'moment';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/Field';
import { OptionRow } from '../../../components/ListRow';
import { PickerSheet } from '../../../components/PickerSheet';
import { useTimeZones } from '../../../hooks/useAttendanceAdmin';
import type { ScheduleValues } from './formValues';

const formatZoneName = (timeZone: string): string => timeZone.replaceAll('_', ' ');

interface TimeZonePickerProps {
  selectedId: string;
  onSelect(timeZone: string): void;
  onClose(): void;
}

/** Zones are ordered by how far their offset is from the selected one, which comes first. */
function TimeZonePicker({ selectedId, onSelect, onClose }: TimeZonePickerProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { data, error, refetch } = useTimeZones();
  const selectedOffset = data?.find(zone => zone.id === selectedId)?.offsetMinutes ?? 0;
  const getRank = (zone: { id: string; offsetMinutes: number }): number =>
    zone.id === selectedId ? -1 : Math.abs(zone.offsetMinutes - selectedOffset);
  const zones = data
    ?.filter(zone => formatZoneName(zone.id).toLowerCase().includes(search.trim().toLowerCase()))
    .sort((a, b) => getRank(a) - getRank(b));

  return (
    <PickerSheet
      title={t('attendance.schedule.timeZone')}
      search={{
        value: search,
        onChange: setSearch,
        placeholder: t('attendance.schedule.searchCities'),
      }}
      query={{ data: zones, error, refetch }}
      onClose={onClose}
      renderItem={({ id, offsetMinutes }) => (
        <OptionRow
          title={formatZoneName(id)}
          caption={moment().utcOffset(offsetMinutes).format('[UTC]Z')}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      )}
    />
  );
}

export function TimeZoneField({ control }: { control: Control<ScheduleValues> }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'timeZone' });
  function selectZone(timeZone: string): void {
    setIsOpen(false);
    field.onChange(timeZone);
  }
  return (
    <>
      <SelectField
        icon="earth"
        label={t('attendance.schedule.timeZone')}
        value={formatZoneName(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeZonePicker
          selectedId={field.value}
          onSelect={selectZone}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
