import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { colors } from '../../theme';
import type { DatePickerProps } from '../types';

/** Android shows its own dialog. iOS has only an inline view, which is put in a sheet. */
export function NativeDatePicker({ mode, value, labels, onConfirm, onCancel }: DatePickerProps) {
  const [selection, setSelection] = useState(value);

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={selection}
        is24Hour
        onValueChange={(_event, date) => onConfirm(date)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet title={labels.title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        locale={`${labels.language}-u-ca-gregory-hc-h23`}
        themeVariant="light"
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelection(date)}
      />
      <Button label={labels.confirm} onPress={() => onConfirm(selection)} />
    </Sheet>
  );
}
