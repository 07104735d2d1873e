import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ButtonProps } from '../../components/Button';
import { Field } from '../../components/Field';
import { OptionRow } from '../../components/ListRow';
import { RestoredDraftNotice } from '../../components/RestoredDraftNotice';
import { SubmitButton } from '../../components/SubmitButton';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { UnitField, type UnitChoice } from '../../components/UnitPicker';
import { useDraftForm } from '../../hooks/useDraftForm';
import type { Assignment } from '../../hooks/useOrganisations';
import type { Schema } from '../../types/api';

const ROLES: Schema<'Role'>[] = ['member', 'approver', 'secretariat', 'admin'];

interface AssignmentValues {
  unit: UnitChoice | null;
  role: Schema<'Role'>;
  position: string;
}

interface AssignmentFormProps {
  draftName: string;
  /** The member whose assignment is edited. Undefined for an applicant. */
  member?: Schema<'MemberDetail'>;
  button: Pick<ButtonProps, 'label' | 'icon' | 'variant'>;
  doneText: string;
  onSubmit(assignment: Assignment): Promise<unknown>;
  onDone(): void;
}

/** A member's unit, role and position title. */
export function AssignmentForm({
  draftName,
  member,
  button,
  doneText,
  onSubmit,
  onDone,
}: AssignmentFormProps) {
  const { t } = useTranslation();
  const draftForm = useDraftForm<AssignmentValues>(draftName, {
    unit: member?.unit ?? null,
    role: member?.role ?? 'member',
    position: member?.position ?? '',
  });
  const { control } = draftForm.form;
  const isHead = Boolean(member?.headedUnitNames.length);

  async function submitAssignment({ unit, ...fields }: AssignmentValues): Promise<void> {
    if (!unit) return;
    await onSubmit({ ...fields, unitId: unit.id });
    onDone();
    showToast(doneText);
  }

  return (
    <>
      <RestoredDraftNotice {...draftForm} />
      <Controller
        control={control}
        name="unit"
        rules={{ required: t('errors.FIELD_REQUIRED') }}
        render={({ field, fieldState }) => (
          <UnitField
            label={t('joinRequests.unit')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="role"
        render={({ field, fieldState }) => (
          <Field
            label={t('joinRequests.role')}
            hint={field.value === 'approver' && !isHead ? t('roles.approverHint') : undefined}
            error={fieldState.error?.message}
          >
            <View role="radiogroup">
              {ROLES.map(role => (
                <OptionRow
                  key={role}
                  title={t(`roles.${role}`)}
                  caption={t(`roles.descriptions.${role}`)}
                  isSelected={role === field.value}
                  onPress={() => field.onChange(role)}
                />
              ))}
            </View>
          </Field>
        )}
      />
      <FormTextField control={control} name="position" label={t('joinRequests.position')} />
      <SubmitButton {...button} draftForm={draftForm} onSubmit={submitAssignment} />
    </>
  );
}
