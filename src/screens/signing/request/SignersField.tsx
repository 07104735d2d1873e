import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button, IconButton } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { ListRow } from '../../../components/ListRow';
import { ActingChip, PeoplePicker } from '../../../components/PeoplePicker';
import { toggleItem } from '../../../components/PickerSheet';
import { Column, Row } from '../../../components/Stack';
import type { Schema } from '../../../types/api';

export type ChosenSigner = Schema<'Person'> &
  Partial<Pick<Schema<'Member'>, 'position' | 'acting'>>;

interface SignersFieldProps {
  signers: ChosenSigner[];
  isOrdered: boolean;
  error?: string;
  onChange(signers: ChosenSigner[]): void;
}

export function SignersField({ signers, isOrdered, error, onChange }: SignersFieldProps) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const signerIds = signers.map(signer => signer.id);

  function moveEarlier(signer: ChosenSigner, index: number): void {
    const others = signers.filter(other => other !== signer);
    onChange([...others.slice(0, index - 1), signer, ...others.slice(index - 1)]);
  }

  function renderSigner(signer: ChosenSigner, index: number) {
    const { displayName: name, position, acting } = signer;
    return (
      <View key={signer.id}>
        <ListRow
          leading={<Avatar name={name} />}
          title={isOrdered ? `${index + 1}. ${name}` : name}
          caption={position ?? undefined}
          trailing={
            <Row gap="xs">
              {isOrdered && index > 0 && (
                <IconButton
                  icon="arrow-up"
                  variant="plain"
                  label={t('signing.moveEarlier', { name })}
                  onPress={() => moveEarlier(signer, index)}
                />
              )}
              <IconButton
                icon="close"
                variant="plain"
                label={t('files.remove', { name })}
                onPress={() => onChange(toggleItem(signers, signer))}
              />
            </Row>
          }
        />
        {acting && <ActingChip acting={acting} />}
        {acting && !signerIds.includes(acting.deputy.id) && (
          <Button
            variant="plain"
            label={t('signing.askDeputy', { name: acting.deputy.displayName })}
            onPress={() =>
              onChange(signers.map(other => (other === signer ? acting.deputy : other)))
            }
          />
        )}
      </View>
    );
  }

  return (
    <Field label={t('signing.signers')} error={error}>
      <Column gap="md">
        {signers.length > 0 && <ListCard>{signers.map(renderSigner)}</ListCard>}
        <Button
          variant="outline"
          icon="account-plus-outline"
          label={t('signing.addSigners')}
          onPress={() => setIsPicking(true)}
        />
      </Column>
      {isPicking && (
        <PeoplePicker
          isMultiple
          title={t('signing.signers')}
          selectedIds={signerIds}
          onSelect={member => onChange(toggleItem(signers, member))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
