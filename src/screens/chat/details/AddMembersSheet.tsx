import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { ListRow, OptionRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { PickerSheet, toggleItem } from '../../../components/PickerSheet';
import { ConfirmPrompt } from '../../../components/Prompts';
import { useGroupMutations } from '../../../hooks/useConversations';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useMembers } from '../../../hooks/useOrganisations';
import { joinCaption } from '../../../i18n/formats';
import type { Schema } from '../../../types/api';

interface AddMembersSheetProps {
  groupId: string;
  memberIds: string[];
  onClose(): void;
}

export function AddMembersSheet({ groupId, memberIds, onClose }: AddMembersSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useMembers({ search: useDebouncedValue(searchText.trim()) });
  const { addMembers } = useGroupMutations(groupId);
  const [chosenPeople, setChosenPeople] = useState<Schema<'Person'>[]>([]);
  const chosenIds = chosenPeople.map(person => person.id);

  return (
    <PickerSheet
      title={t('chat.groupActions.add')}
      search={{ value: searchText, onChange: setSearchText, placeholder: t('common.searchPeople') }}
      query={query}
      onClose={onClose}
      ListHeaderComponent={
        <>
          <Notice text={t('chat.addText')} />
          {/* The prompt pins its button to the sheet's footer. */}
          {chosenIds.length > 0 && (
            <ConfirmPrompt
              button={{ label: t('chat.addToGroup', { count: chosenIds.length }) }}
              onConfirm={() => addMembers.mutateAsync(chosenIds)}
              onDone={onClose}
              doneText={t('chat.added')}
            />
          )}
        </>
      }
      renderItem={colleague => {
        const { id, displayName, position, unitName } = colleague;
        const person = { leading: <Avatar name={displayName} />, title: displayName };
        return memberIds.includes(id) ? (
          <ListRow {...person} caption={t('chat.alreadyMember')} disabled />
        ) : (
          <OptionRow
            {...person}
            role="checkbox"
            caption={joinCaption(position, unitName)}
            isSelected={chosenIds.includes(id)}
            onPress={() => setChosenPeople(toggleItem(chosenPeople, colleague))}
          />
        );
      }}
    />
  );
}
