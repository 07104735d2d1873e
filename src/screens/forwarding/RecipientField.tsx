import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/Choices';
import { PersonField } from '../../components/PersonField';
import { UnitField } from '../../components/UnitPicker';
import { useAccount } from '../../hooks/useAccount';

const RECIPIENT_TYPES = ['person', 'unit'] as const;

export interface Recipient {
  type: (typeof RECIPIENT_TYPES)[number];
  id: string;
  name: string;
}

interface RecipientFieldProps {
  value: Recipient | null;
  error?: string;
  onChange(recipient: Recipient | null): void;
}

export function RecipientField({ value, error, onChange }: RecipientFieldProps) {
  const { t } = useTranslation();
  const userId = useAccount().data?.user.id;
  const [chosenType, setChosenType] = useState<Recipient['type']>('person');
  const type = value?.type ?? chosenType;
  const field = { label: t('forwarding.recipient'), error };

  function changeType(newType: Recipient['type']): void {
    setChosenType(newType);
    if (newType !== type) onChange(null);
  }

  return (
    <>
      <SegmentedControl
        options={RECIPIENT_TYPES.map(option => ({
          value: option,
          label: t(`forwarding.recipientTypes.${option}`),
        }))}
        value={type}
        onChange={changeType}
      />
      {type === 'unit' ? (
        <UnitField {...field} value={value} onChange={unit => onChange({ ...unit, type })} />
      ) : (
        <PersonField
          {...field}
          value={value && { id: value.id, displayName: value.name }}
          disabledIds={userId ? [userId] : []}
          onChange={({ id, displayName }) => onChange({ type, id, name: displayName })}
        />
      )}
    </>
  );
}
