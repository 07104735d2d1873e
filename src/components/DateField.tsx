import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../hooks/useFormats';
import { useServices } from '../hooks/useServices';
import { CLOCK_TIME, ISO_DATE } from '../i18n/formats';
import { SelectField, type FieldProps } from './Field';

interface DateFieldProps extends FieldProps {
  label: string;
  /** A date has the form YYYY-MM-DD, and a time HH:mm. */
  mode?: 'date' | 'time';
  value: string | null;
  onChange(value: string): void;
  onClear?(): void;
}

export function DateField({ mode = 'date', value, onChange, ...props }: DateFieldProps) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices().device;
  const { formatDate } = useFormats();
  const [isOpen, setIsOpen] = useState(false);
  const pattern = mode === 'date' ? ISO_DATE : CLOCK_TIME;

  function confirm(date: Date): void {
    setIsOpen(false);
    onChange(moment(date).format(pattern));
  }

  return (
    <>
      <SelectField
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        value={value && mode === 'date' ? formatDate(value, 'date') : value}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={(value ? moment(value, pattern) : moment()).toDate()}
          labels={{ title: props.label, confirm: t('common.done'), language: i18n.language }}
          onConfirm={confirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
