import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/Field';
import { OptionRow } from '../../../components/ListRow';
import { toggleItem } from '../../../components/PickerSheet';
import { UnitPicker } from '../../../components/UnitPicker';
import type { Access } from './formValues';

interface AccessFieldProps {
  value: Access;
  onChange(value: Access): void;
  error?: string;
}

export function AccessField({ value: { isAllUnits, units }, onChange, error }: AccessFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('documents.fields.access');

  return (
    <>
      <SelectField
        label={label}
        hint={t('documents.form.accessHint')}
        error={error}
        icon="eye-outline"
        value={isAllUnits ? t('documents.allUnits') : units.map(unit => unit.name).join(', ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <UnitPicker
          title={label}
          isMultiple
          header={
            <OptionRow
              role="checkbox"
              icon="account-group-outline"
              title={t('documents.allUnits')}
              isSelected={isAllUnits}
              onPress={() => onChange({ isAllUnits: !isAllUnits, units: [] })}
            />
          }
          selectedIds={units.map(unit => unit.id)}
          onSelect={unit => onChange({ isAllUnits: false, units: toggleItem(units, unit) })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
