import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { colors } from '../../theme';
import type { DatePickerProps } from '../types';

/** Opens the dialog once. The library's component would reopen it, at `value`, on every render. */
function AndroidDatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps) {
  const confirmDate = useEffectEvent(onConfirm);
  const cancelDialog = useEffectEvent(onCancel);
  const [initialValue] = useState(value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      is24Hour: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, initialValue]);

  return null;
}

/** iOS has only an inline view, which is put in a sheet. */
function IosDatePicker({ mode, value, labels, onConfirm, onCancel }: DatePickerProps) {
  const [selection, setSelection] = useState(value);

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

export function NativeDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
