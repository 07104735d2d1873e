import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { ListRow } from '../../components/ListRow';
import { PeoplePicker } from '../../components/PeoplePicker';
import { toggleItem } from '../../components/PickerSheet';
import type { Schema } from '../../types/api';

interface MembersFieldProps {
  people: Schema<'Person'>[];
  onChange(people: Schema<'Person'>[]): void;
  disabledIds: string[];
  error?: string;
}

export function MembersField({ people, onChange, disabledIds, error }: MembersFieldProps) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const togglePerson = ({ id, displayName }: Schema<'Person'>): void =>
    onChange(toggleItem(people, { id, displayName }));

  return (
    <Field label={t('chat.members')} error={error}>
      <Card>
        {people.map(person => (
          <ListRow
            key={person.id}
            leading={<Avatar name={person.displayName} />}
            title={person.displayName}
            trailing={
              <IconButton
                icon="close"
                variant="plain"
                label={t('chat.removeName', { name: person.displayName })}
                onPress={() => togglePerson(person)}
              />
            }
          />
        ))}
        <Button
          variant="tinted"
          icon="account-plus-outline"
          label={t('chat.choosePeople')}
          onPress={() => setIsPicking(true)}
        />
      </Card>
      {isPicking && (
        <PeoplePicker
          isMultiple
          title={t('chat.choosePeople')}
          selectedIds={people.map(person => person.id)}
          disabledIds={disabledIds}
          onSelect={togglePerson}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
