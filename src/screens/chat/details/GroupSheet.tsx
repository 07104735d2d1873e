import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmPrompt } from '../../../components/Prompts';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useGroupMutations } from '../../../hooks/useConversations';
import { useAccountServices } from '../../../hooks/useServices';
import type { Schema } from '../../../types/api';
import { MembersField } from '../MembersField';

export type GroupAction =
  { name: 'rename' | 'add' | 'leave' } | { name: 'remove'; member: Schema<'Person'> };

interface PromptProps {
  group: Schema<'Conversation'>;
  onClose(): void;
}

function RenamePrompt({ group, onClose }: PromptProps) {
  const { t } = useTranslation();
  const { rename } = useGroupMutations(group.id);
  const [name, setName] = useState(group.title);
  const isBlank = name.trim() === '';
  return (
    <>
      <TextField
        label={t('chat.groupName')}
        value={name}
        onChangeText={setName}
        error={isBlank ? t('errors.FIELD_REQUIRED') : undefined}
        autoFocus
      />
      <ConfirmPrompt
        button={{ label: t('common.save') }}
        validate={() => !isBlank}
        onConfirm={() => rename.mutateAsync(name)}
        onDone={onClose}
        doneText={t('common.saved')}
      />
    </>
  );
}

function AddPrompt({ group, memberIds, onClose }: PromptProps & { memberIds: string[] }) {
  const { t } = useTranslation();
  const { addMembers } = useGroupMutations(group.id);
  const [people, setPeople] = useState<Schema<'Person'>[]>([]);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  function validate(): boolean {
    setWasSubmitted(true);
    return people.length > 0;
  }

  return (
    <>
      <MembersField
        people={people}
        onChange={setPeople}
        disabledIds={memberIds}
        error={wasSubmitted && people.length === 0 ? t('chat.membersRequired') : undefined}
      />
      <ConfirmPrompt
        text={t('chat.addText')}
        button={{ label: t('chat.addToGroup') }}
        validate={validate}
        onConfirm={() => addMembers.mutateAsync(people.map(person => person.id))}
        onDone={onClose}
        doneText={t('chat.added')}
      />
    </>
  );
}

export function GroupSheet({
  action,
  memberIds,
  ...props
}: PromptProps & { action: GroupAction; memberIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccountServices();
  const { removeMember } = useGroupMutations(props.group.id);
  const title = t(`chat.groupActions.${action.name}`);

  return (
    <Sheet title={title} onClose={props.onClose}>
      {action.name === 'rename' && <RenamePrompt {...props} />}
      {action.name === 'add' && <AddPrompt {...props} memberIds={memberIds} />}
      {action.name === 'remove' && (
        <ConfirmPrompt
          text={t('chat.removeText', { name: action.member.displayName })}
          button={{ label: title, variant: 'danger' }}
          onConfirm={() => removeMember.mutateAsync(action.member.id)}
          onDone={props.onClose}
          doneText={t('chat.removed')}
        />
      )}
      {action.name === 'leave' && (
        <ConfirmPrompt
          text={t('chat.leaveText')}
          button={{ label: title, variant: 'danger' }}
          onConfirm={() => removeMember.mutateAsync(userId)}
          onDone={() => navigation.navigate('Main', undefined, { pop: true })}
          doneText={t('chat.left')}
        />
      )}
    </Sheet>
  );
}
