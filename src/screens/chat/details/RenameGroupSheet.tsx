import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmPrompt } from '../../../components/Prompts';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useGroupMutations } from '../../../hooks/useConversations';

interface RenameGroupSheetProps {
  groupId: string;
  currentName: string;
  onClose(): void;
}

export function RenameGroupSheet({ groupId, currentName, onClose }: RenameGroupSheetProps) {
  const { t } = useTranslation();
  const { rename } = useGroupMutations(groupId);
  const [name, setName] = useState(currentName);
  const isBlank = name.trim() === '';

  return (
    <Sheet title={t('chat.groupActions.rename')} onClose={onClose}>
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
    </Sheet>
  );
}
