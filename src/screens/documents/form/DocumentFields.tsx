import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/Choices';
import { DateField } from '../../../components/DateField';
import { Field } from '../../../components/Field';
import { FormFilesField } from '../../../components/files/FilesField';
import { Notice } from '../../../components/Notice';
import { FormTextField } from '../../../components/TextField';
import { useIsRegistrar, useMembership } from '../../../hooks/useMembership';
import type { Schema } from '../../../types/api';
import { LetterSuggestions, ScannedTextField } from '../../scan/ScannedTextFields';
import { useOpenScan } from '../../scan/useScanResult';
import { useDirectionOptions } from '../useDirectionOptions';
import { AccessField } from './AccessField';
import { getDefaultAccess, type DocumentFormValues } from './formValues';

const URGENCIES: Schema<'Urgency'>[] = ['normal', 'urgent', 'most_urgent'];

interface DocumentFieldsProps {
  form: UseFormReturn<DocumentFormValues>;
  /** A registered document keeps its direction. */
  isRegistered?: boolean;
  /** A signed document keeps its files. */
  isSigned?: boolean;
}

export function DocumentFields({ form, isRegistered, isSigned }: DocumentFieldsProps) {
  const { t } = useTranslation();
  const membership = useMembership();
  const isRegistrar = useIsRegistrar();
  const directionOptions = useDirectionOptions().filter(
    ({ value }) => isRegistrar || value !== 'incoming',
  );
  const openScan = useOpenScan();
  const { control } = form;
  const direction = useWatch({ control, name: 'direction' });

  function changeDirection(value: Schema<'Direction'>): void {
    const hasDefaultAccess =
      JSON.stringify(form.getValues('accessUnitIds')) ===
      JSON.stringify(getDefaultAccess(direction, membership));
    if (hasDefaultAccess) form.setValue('accessUnitIds', getDefaultAccess(value, membership));
    form.setValue('direction', value);
  }

  const renderDateField = (name: 'senderDate' | 'dueDate') => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <DateField
          label={t(`documents.fields.${name}`)}
          value={field.value}
          onChange={field.onChange}
          onClear={() => field.onChange(null)}
          error={fieldState.error?.message}
        />
      )}
    />
  );

  return (
    <>
      {!isRegistered && (
        <SegmentedControl options={directionOptions} value={direction} onChange={changeDirection} />
      )}
      {isSigned ? (
        <Notice icon="lock-outline" text={t('errors.FILES_FROZEN')} />
      ) : (
        <FormFilesField
          form={form}
          name="fileIds"
          label={t('documents.fields.attachments')}
          onScan={openScan}
        />
      )}
      <LetterSuggestions form={form} />
      <FormTextField
        control={control}
        name="title"
        isRequired
        label={t('documents.fields.title')}
        multiline
        submitBehavior="blurAndSubmit"
      />
      {direction !== 'internal' && (
        <FormTextField
          control={control}
          name="counterparty"
          label={t(`documents.fields.counterparty.${direction}`)}
        />
      )}
      {direction === 'incoming' && (
        <>
          <FormTextField
            control={control}
            name="senderRefNo"
            label={t('documents.fields.senderRefNo')}
            autoCorrect={false}
          />
          {renderDateField('senderDate')}
        </>
      )}
      <Controller
        control={control}
        name="accessUnitIds"
        render={({ field, fieldState }) => (
          <AccessField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="urgency"
        render={({ field }) => (
          <Field label={t('documents.fields.urgency')}>
            <SegmentedControl
              options={URGENCIES.map(value => ({
                value,
                label: t(`documents.urgencies.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      {renderDateField('dueDate')}
      {isRegistrar && (
        <FormTextField
          control={control}
          name="refNo"
          label={t('documents.fields.refNo')}
          hint={isRegistered ? undefined : t('documents.form.refNoHint')}
          autoCorrect={false}
        />
      )}
      <ScannedTextField form={form} />
    </>
  );
}
