import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/Field';
import { PeoplePicker } from '../../../components/PeoplePicker';
import { toggleItem } from '../../../components/PickerSheet';
import { UnitPicker } from '../../../components/UnitPicker';
import { useAccount } from '../../../hooks/useAccount';
import type { MeetingFormValues } from './formValues';

interface InviteeFieldProps {
  control: Control<MeetingFormValues>;
}

export function InvitedPeopleField({ control }: InviteeFieldProps) {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value: people, onChange },
    fieldState,
  } = useController({ control, name: 'inviteeIds' });
  const label = t('meetings.fields.invitees');
  // The organiser always attends.
  const organiserIds = account ? [account.user.id] : [];
  return (
    <>
      <SelectField
        label={label}
        icon="account-multiple-plus-outline"
        value={people.map(person => person.displayName).join(', ')}
        hint={people.length > 0 ? t('meetings.peopleCount', { count: people.length }) : undefined}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange([])}
      />
      {isOpen && (
        <PeoplePicker
          title={label}
          isMultiple
          selectedIds={[...organiserIds, ...people.map(person => person.id)]}
          disabledIds={organiserIds}
          onSelect={({ id, displayName }) => onChange(toggleItem(people, { id, displayName }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function InvitedUnitsField({ control }: InviteeFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value: units, onChange },
    fieldState,
  } = useController({ control, name: 'unitIds' });
  const label = t('meetings.fields.units');
  return (
    <>
      <SelectField
        label={label}
        icon="sitemap-outline"
        value={units.map(unit => unit.name).join(', ')}
        hint={t('meetings.unitsHint')}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange([])}
      />
      {isOpen && (
        <UnitPicker
          title={label}
          isMultiple
          selectedIds={units.map(unit => unit.id)}
          onSelect={unit => onChange(toggleItem(units, unit))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
