import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ButtonProps } from '../../components/Button';
import { Field } from '../../components/Field';
import { OptionRow } from '../../components/ListRow';
import { ConfirmPrompt } from '../../components/Prompts';
import { TextField } from '../../components/TextField';
import { UnitField, type UnitChoice } from '../../components/UnitPicker';
import type { Assignment } from '../../hooks/useOrganisations';
import type { Schema } from '../../types/api';

const ROLES: Schema<'Role'>[] = ['member', 'approver', 'secretariat', 'admin'];

interface AssignmentFormProps {
  initialValues?: { unit: UnitChoice; role: Schema<'Role'>; position: string | null };
  button: Pick<ButtonProps, 'label' | 'icon' | 'variant'>;
  doneText: string;
  onSubmit(assignment: Assignment): Promise<unknown>;
  onDone(): void;
}

/** A member's unit, role and position title. */
export function AssignmentForm({ initialValues, onSubmit, ...prompt }: AssignmentFormProps) {
  const { t } = useTranslation();
  const [unit, setUnit] = useState(initialValues?.unit ?? null);
  const [role, setRole] = useState(initialValues?.role ?? 'member');
  const [position, setPosition] = useState(initialValues?.position ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);

  function validate(): boolean {
    setIsSubmitted(true);
    return unit !== null;
  }

  return (
    <>
      <UnitField
        label={t('joinRequests.unit')}
        value={unit}
        onChange={setUnit}
        error={isSubmitted && !unit ? t('errors.FIELD_REQUIRED') : undefined}
      />
      <Field label={t('joinRequests.role')}>
        <View role="radiogroup">
          {ROLES.map(option => (
            <OptionRow
              key={option}
              title={t(`roles.${option}`)}
              caption={t(`roles.descriptions.${option}`)}
              isSelected={option === role}
              onPress={() => setRole(option)}
            />
          ))}
        </View>
      </Field>
      <TextField label={t('joinRequests.position')} value={position} onChangeText={setPosition} />
      <ConfirmPrompt
        {...prompt}
        validate={validate}
        onConfirm={async () => unit && onSubmit({ unitId: unit.id, role, position })}
      />
    </>
  );
}
