import { useState } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Caption, Heading, Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useFormats } from '../../hooks/useFormats';
import { extractLetterFields, type LetterFields } from '../../services/ocr/letterFields';
import type { DocumentFormValues } from '../documents/form/formValues';

interface FormProps {
  form: UseFormReturn<DocumentFormValues>;
}

const INCOMING_FIELDS = ['title', 'senderRefNo', 'senderDate'] as const;

/** Offers what the scanned letter says for each empty field. Nothing is filled in unconfirmed. */
export function LetterSuggestions({ form }: FormProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const values = useWatch({ control: form.control });
  const letter = extractLetterFields(values.ocrText ?? '');
  const names: readonly (keyof LetterFields)[] =
    values.direction === 'incoming' ? INCOMING_FIELDS : ['title'];
  const suggestions = names.flatMap(name => {
    const value = letter[name];
    return value && !values[name] ? [{ name, value, label: t(`documents.fields.${name}`) }] : [];
  });
  if (suggestions.length === 0) return null;

  return (
    <Card>
      <Column>
        <Heading>{t('scan.suggestions')}</Heading>
        <Caption>{t('scan.suggestionsHint')}</Caption>
      </Column>
      {suggestions.map(({ name, value, label }) => (
        <Row key={name} role="group" aria-label={t('scan.suggestionFor', { label })}>
          <Column fill>
            <Caption>{label}</Caption>
            <Text variant="label">{name === 'senderDate' ? formatDate(value, 'date') : value}</Text>
          </Column>
          <Button
            variant="tinted"
            icon="check"
            label={t('scan.useSuggestion')}
            onPress={() => form.setValue(name, value, { shouldValidate: true })}
          />
        </Row>
      ))}
    </Card>
  );
}

/** Appears once the document has text, and stays while the user clears it. */
export function ScannedTextField({ form }: FormProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'ocrText' });
  const [isEdited, setIsEdited] = useState(false);
  if (field.value === '' && !isEdited) return null;
  return (
    <TextField
      multiline
      autoCorrect={false}
      label={t('scan.text')}
      hint={t('scan.reviewHint')}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={text => {
        setIsEdited(true);
        field.onChange(text);
      }}
    />
  );
}
