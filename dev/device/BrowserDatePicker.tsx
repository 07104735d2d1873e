import moment from 'moment';
import { useState } from 'react';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import type { DatePickerProps } from '../../src/device/types';
import { CLOCK_TIME, ISO_DATE } from '../../src/i18n/formats';

export function BrowserDatePicker({ mode, value, labels, onConfirm, onCancel }: DatePickerProps) {
  const pattern = mode === 'date' ? ISO_DATE : CLOCK_TIME;
  const [text, setText] = useState(moment(value).format(pattern));
  return (
    <Sheet title={labels.title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={labels.title}
        value={text}
        onChange={event => setText(event.target.value)}
        style={{ padding: 12, fontSize: 18 }}
      />
      <Button
        label={labels.confirm}
        disabled={!text}
        onPress={() => onConfirm(moment(text, pattern).toDate())}
      />
    </Sheet>
  );
}
