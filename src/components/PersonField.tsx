import { useState } from 'react';
import type { Schema } from '../types/api';
import { SelectField, type SelectFieldProps } from './Field';
import { PeoplePicker } from './PeoplePicker';

interface PersonFieldProps extends Omit<SelectFieldProps, 'icon' | 'value' | 'onPress'> {
  value: Schema<'Person'> | null;
  onChange(person: Schema<'Person'>): void;
  disabledIds?: string[];
}

/** A form field for one member. */
export function PersonField({ value, onChange, disabledIds, ...field }: PersonFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  function selectMember({ id, displayName }: Schema<'Member'>): void {
    setIsOpen(false);
    onChange({ id, displayName });
  }
  return (
    <>
      <SelectField
        {...field}
        icon="account-outline"
        value={value?.displayName}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PeoplePicker
          title={field.label}
          selectedIds={value ? [value.id] : []}
          disabledIds={disabledIds}
          onSelect={selectMember}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
