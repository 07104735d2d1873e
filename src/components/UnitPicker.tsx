import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnitTree } from '../hooks/useOrganisations';
import type { UnitNode } from '../services/unitTree';
import { spacing } from '../theme';
import { SelectField, type FieldProps } from './Field';
import { OptionRow } from './ListRow';
import { PickerSheet } from './PickerSheet';

export interface UnitChoice {
  id: string;
  name: string;
}

interface UnitPickerProps {
  title: string;
  selectedIds: string[];
  onSelect(unit: UnitChoice): void;
  onClose(): void;
  isMultiple?: boolean;
  /** A row above the units, such as "All units". */
  header?: ReactElement;
}

const MAXIMUM_INDENT_DEPTH = 5;

export function getUnitIndent({ depth }: UnitNode): number {
  return Math.min(depth, MAXIMUM_INDENT_DEPTH) * spacing.lg;
}

export function UnitPicker({ selectedIds, onSelect, header, ...props }: UnitPickerProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useUnitTree(search);

  return (
    <PickerSheet
      {...props}
      search={{ value: search, onChange: setSearch, placeholder: t('common.searchUnits') }}
      query={query}
      ListHeaderComponent={header}
      renderItem={unit => (
        <View style={{ paddingLeft: getUnitIndent(unit) }}>
          <OptionRow
            role={props.isMultiple ? 'checkbox' : 'radio'}
            title={unit.name}
            caption={unit.head?.displayName}
            isSelected={selectedIds.includes(unit.id)}
            onPress={() => onSelect({ id: unit.id, name: unit.name })}
          />
        </View>
      )}
    />
  );
}

interface UnitFieldProps extends FieldProps {
  label: string;
  value: UnitChoice | null;
  onChange(unit: UnitChoice): void;
}

/** A form field for one unit. */
export function UnitField({ value, onChange, ...field }: UnitFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  function selectUnit(unit: UnitChoice): void {
    setIsOpen(false);
    onChange(unit);
  }
  return (
    <>
      <SelectField
        {...field}
        icon="sitemap-outline"
        value={value?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <UnitPicker
          title={field.label}
          selectedIds={value ? [value.id] : []}
          onSelect={selectUnit}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
